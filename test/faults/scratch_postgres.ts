import {execFile, execFileSync} from 'node:child_process';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

import {Mutex} from 'async-mutex';

const ROLE = 'chancery';

/** It only names the socket file, because the cluster does not listen on TCP. */
const PORT = 5432;

type ScratchPostgres = {
    url: string;

    /** `immediate` skips the shutdown checkpoint, so the next start recovers as after a crash. */
    restart: (mode: 'fast' | 'immediate') => Promise<void>;
};

function readOutput(command: string, ...commandArguments: string[]): string {
    return execFileSync(command, commandArguments, {encoding: 'utf8'}).trim();
}

function findBinaryDirectory(): string {
    try {
        return process.env.POSTGRES_BIN_DIRECTORY ?? readOutput('pg_config', '--bindir');
    } catch (error) {
        throw new Error('Cannot run pg_config. Set POSTGRES_BIN_DIRECTORY to the directory of initdb and pg_ctl.', {cause: error});
    }
}

/** PostgreSQL refuses to run as root. */
function findUnprivilegedOwner() {
    const readId = (option: string) => Number(readOutput('id', option, 'nobody'));
    return process.getuid() === 0 ? {uid: readId('-u'), gid: readId('-g')} : undefined;
}

/** Starts a new cluster with default durability, on a Unix socket in a private directory. Disposing of `resources` deletes it. */
export async function startScratchPostgres(resources: AsyncDisposableStack): Promise<ScratchPostgres> {
    const binaryDirectory = findBinaryDirectory();
    const owner = findUnprivilegedOwner();
    const directory = await mkdtemp(path.join(tmpdir(), 'chancery-postgres-'));
    resources.defer(() => rm(directory, {recursive: true}));
    if (owner) {
        await chown(directory, owner.uid, owner.gid);
    }

    const runProgram = async (name: string, ...options: string[]) => {
        await promisify(execFile)(path.join(binaryDirectory, name), ['-D', 'data', ...options], {...owner, cwd: directory});
    };
    const startCluster = () => runProgram('pg_ctl', '-l', 'postgres.log', '-o', `-h '' -k '${directory}' -p ${PORT}`, 'start');
    const stopCluster = (mode: string) => runProgram('pg_ctl', '-m', mode, 'stop');
    const mutex = new Mutex();

    await runProgram('initdb', '--username', ROLE, '--auth', 'trust', '--encoding', 'UTF8', '--no-locale');
    await startCluster();
    resources.defer(() => mutex.runExclusive(() => stopCluster('immediate')));
    return {
        url: `postgresql://${ROLE}@${encodeURIComponent(directory)}:${PORT}/postgres`,
        restart: (mode) => mutex.runExclusive(() => stopCluster(mode).then(startCluster)),
    };
}
