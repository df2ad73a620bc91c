import {randomInt} from 'node:crypto';
import {createServer} from 'node:net';

// Below the ephemeral ranges of Linux and macOS, so that no outgoing connection takes the port during a restart.
const MIN_PORT = 20_000;
const MAX_PORT = 32_000;

function isPortFree(port: number): Promise<boolean> {
    return new Promise((resolve) => {
        const server = createServer().once('error', () => resolve(false));
        server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
    });
}

export async function findFreePort(): Promise<number> {
    const port = randomInt(MIN_PORT, MAX_PORT);
    return await isPortFree(port) ? port : findFreePort();
}
