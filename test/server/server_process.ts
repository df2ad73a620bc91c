import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';

import manifest from '../../package.json' with {type: 'json'};

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../server');
const NODE_FLAGS = manifest.scripts.start.split(' ').filter((word) => word.startsWith('--'));

/** What `npm start` runs. It exists after `npm run build`. */
export const BUILT_ENTRY_PATH = 'dist/main.js';

export type Environment = Record<string, string | undefined>;

export type ServerProcess = {
    url: string;
    pid: number;

    /** Resolves to the exit code, which is null if the signal killed the process. */
    stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

function spawnEntryPoint([fileName, ...commandArguments]: string[], environment: Environment) {
    const nodeArguments = [...NODE_FLAGS, path.resolve(SERVER_DIRECTORY, fileName), ...commandArguments];
    return spawn(process.execPath, nodeArguments, {env: {...process.env, ...environment}});
}

/** Runs a shipped entry point until it exits. `command` is its file name followed by its arguments. */
export async function runEntryPoint(command: string[], environment: Environment, input = '') {
    const child = spawnEntryPoint(command, environment);
    child.stdin.end(input);
    const [stdout, stderr, [exitCode]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
    return {stdout, stderr, exitCode};
}

/** Starts the server as a child process and waits until it listens. Vitest and `npm run bench` set `SERVER_ENTRY_PATH` to a build. */
export async function startServerProcess(
    environment: Environment,
    entryPath = process.env.SERVER_ENTRY_PATH ?? 'main.ts',
): Promise<ServerProcess> {
    const child = spawnEntryPoint([entryPath], {...environment, CHANCERY_LOG_LEVEL: 'info'});
    const exit = once(child, 'exit');
    child.stderr.pipe(process.stderr);

    const url = await new Promise<string>((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            const entry = JSON.parse(line);
            if (entry.msg === 'Chancery is listening') {
                resolve(entry.url);
            }
        });
        child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode} before it listened`)));
    });
    return {
        url,
        pid: child.pid,
        async stop(signal = 'SIGTERM') {
            child.kill(signal);
            const [exitCode] = await exit;
            return exitCode;
        },
    };
}
