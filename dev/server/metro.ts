import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {createRequire} from 'node:module';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';

import {startListening, stopListening} from '@chancery/server/api/http/listener';
import {StartupError} from '@chancery/server/utils/startup_error';

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 250;

export type Metro = AsyncDisposable & {
    exit: Promise<unknown>;

    /** Resolves once the web bundle is built, so that the first page load is quick. */
    waitForWebBundle: () => Promise<void>;
};

/** Without a terminal, Expo answers a port conflict by skipping the server, so the conflict is detected here. */
async function assertPortIsFree(port: number): Promise<void> {
    const server = createServer();
    await startListening(server, {host: '127.0.0.1', port, portSetting: 'RCT_METRO_PORT'});
    await stopListening(server);
}

async function fetchText(url: URL): Promise<string> {
    return (await fetch(url)).text();
}

/** Starts Expo's development server for the project in `dev/`. */
export async function startMetro(port: number, environment: Record<string, string>): Promise<Metro> {
    await assertPortIsFree(port);
    const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--dev-client', '--port', String(port)], {
        cwd: PROJECT_DIRECTORY,
        env: {...process.env, ...environment, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1'},
        stdio: ['ignore', 'inherit', 'inherit'],
    });
    const exit = once(child, 'exit');
    const pageUrl = new URL(`http://127.0.0.1:${port}/`);

    async function waitForPage(): Promise<string> {
        while (child.exitCode === null && child.signalCode === null) {
            const page = await fetchText(pageUrl).catch(() => undefined);
            if (page !== undefined) {
                return page;
            }
            await setTimeout(POLL_INTERVAL_MS);
        }
        throw new StartupError('The Expo development server exited before it was ready. Its output is above.');
    }

    return {
        exit,
        async waitForWebBundle() {
            for (const [, scriptPath = ''] of (await waitForPage()).matchAll(/<script src="([^"]+)"/g)) {
                await fetchText(new URL(scriptPath, pageUrl));
            }
        },
        async [Symbol.asyncDispose]() {
            child.kill();
            await exit;
        },
    };
}
