import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {createDatabase, dropDatabase} from '../../dev/server/databases.ts';

import {runEntryPoint} from './server_process.ts';

import type {TestServer} from './test_server.ts';

const runProgram = promisify(execFile);

/** Runs pg_dump while `server` keeps serving. */
export async function dumpDatabase(server: TestServer): Promise<Buffer> {
    const options = {encoding: 'buffer', maxBuffer: Infinity} as const;
    return (await runProgram('pg_dump', ['--format=custom', server.databaseUrl], options)).stdout;
}

/** Shuts `server` down, and runs pg_restore into an empty database that replaces its own. */
export async function restoreDump(server: TestServer, dump: Buffer): Promise<void> {
    await server.shutDown();
    await dropDatabase(server.databaseName);
    await createDatabase(server.databaseName);

    const restoration = runProgram('pg_restore', ['--no-owner', '--single-transaction', '--dbname', server.databaseUrl]);
    restoration.child.stdin.end(dump);
    await restoration;
}

export async function finishRestoreAndStart(server: TestServer): Promise<void> {
    const {exitCode, stderr} = await runEntryPoint(['admin.ts', 'finish-restore'], server.environment);
    if (exitCode !== 0) {
        throw new Error(`finish-restore exited with code ${exitCode}: ${stderr}`);
    }
    await server.start();
}
