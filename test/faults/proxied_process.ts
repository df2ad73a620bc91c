import {setTimeout} from 'node:timers/promises';

import pg from 'pg';

import {findFreePort} from '../server/ports.ts';

import {TcpProxy} from './tcp_proxy.ts';

import type {Environment, ServerProcess} from '../server/server_process.ts';
import type {TestServer} from '../server/test_server.ts';

export const DATABASE_TIMEOUT_SECONDS = 2;

/** A start fails while PostgreSQL is down, and a supervisor would then try again. */
const MAX_START_ATTEMPTS = 20;

async function startWithRetries(startProcess: () => Promise<ServerProcess>, attemptCount: number): Promise<ServerProcess> {
    try {
        return await startProcess();
    } catch (error) {
        if (attemptCount === 1) {
            throw error;
        }
        return startWithRetries(startProcess, attemptCount - 1);
    }
}

/** A server process with one proxy between it and its clients, and another between it and PostgreSQL. */
export class ProxiedProcess {
    url: string;
    clientProxy: TcpProxy;
    databaseProxy: TcpProxy;

    readonly #server: TestServer;
    #environment: Environment;
    #process: Promise<ServerProcess>;

    constructor(server: TestServer) {
        this.#server = server;
    }

    /** Disposing of `resources` kills the process and closes the proxies. */
    async start(resources: AsyncDisposableStack): Promise<void> {
        const {host, port} = new pg.Client({connectionString: this.#server.databaseUrl});
        const serverPort = await findFreePort();
        this.databaseProxy = resources.use(new TcpProxy(host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port}));
        this.clientProxy = resources.use(new TcpProxy({host: '127.0.0.1', port: serverPort}));
        this.url = `http://${await this.clientProxy.startListening()}`;

        // The proxy has to read the traffic.
        const databaseUrl = new URL('?sslmode=disable', this.#server.databaseUrl);
        databaseUrl.host = await this.databaseProxy.startListening();
        this.#environment = {
            DATABASE_URL: databaseUrl.href,
            PORT: String(serverPort),
            CHANCERY_DATABASE_TIMEOUT_SECONDS: String(DATABASE_TIMEOUT_SECONDS),
        };
        resources.defer(async () => {
            await (await this.#process).stop('SIGKILL');
        });
        await this.#startProcess();
    }

    /** Rejects if the process had crashed, or fails to shut down. */
    async stop(signal: 'SIGKILL' | 'SIGTERM'): Promise<void> {
        const exitCode = await (await this.#process).stop(signal);
        if (exitCode !== (signal === 'SIGKILL' ? null : 0)) {
            throw new Error(`A server process had exit code ${exitCode} after ${signal}`);
        }
    }

    async restart(signal: 'SIGKILL' | 'SIGTERM'): Promise<void> {
        await this.stop(signal);
        await this.#startProcess();
    }

    async suspend(durationMs: number): Promise<void> {
        const {pid} = await this.#process;
        process.kill(pid, 'SIGSTOP');
        await setTimeout(durationMs);
        process.kill(pid, 'SIGCONT');
    }

    async #startProcess(): Promise<void> {
        this.#process = startWithRetries(() => this.#server.startProcess(this.#environment), MAX_START_ATTEMPTS);
        await this.#process;
    }
}
