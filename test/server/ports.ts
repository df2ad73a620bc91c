import {randomInt} from 'node:crypto';
import {createServer} from 'node:net';

// Below the ephemeral ranges of Linux and macOS, so that no outgoing connection takes the port during a restart.
const MIN_PORT = 20_000;
const RANGE_COUNT = 4;
const RANGE_SIZE = 3_000;

// Each worker of Vitest or Playwright has its own range, so none takes a port that another has found but not yet bound.
const WORKER_INDEX = Number(process.env.VITEST_POOL_ID ?? process.env.TEST_PARALLEL_INDEX ?? 0);
const RANGE_START = MIN_PORT + ((WORKER_INDEX % RANGE_COUNT) * RANGE_SIZE);

let portOffset = randomInt(RANGE_SIZE);

function isPortFree(port: number): Promise<boolean> {
    return new Promise((resolve) => {
        const server = createServer().once('error', () => resolve(false));
        server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
    });
}

/** Ports are taken in sequence. A repeated port would repeat a server name, whose keys other servers have cached. */
export async function findFreePort(): Promise<number> {
    portOffset = (portOffset + 1) % RANGE_SIZE;
    const port = RANGE_START + portOffset;
    return await isPortFree(port) ? port : findFreePort();
}
