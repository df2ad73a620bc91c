import {randomBytes} from 'node:crypto';

import {HttpClient, V3} from '@test/server/http_client';
import {findFreePort} from '@test/server/ports';
import {BUILT_ENTRY_PATH, runEntryPoint, startServerProcess, type Environment, type ServerProcess} from '@test/server/server_process';
import {TestUser} from '@test/server/test_user';

import {createDatabase, dropDatabase} from '../../dev/server/databases';

/** An account with one API session, which has no encryption keys. */
export type Account = TestUser & {displayName: string};

function generateName(prefix: string): string {
    return `${prefix}_${randomBytes(6).toString('hex')}`;
}

/** The shipped server in a child process, on its own database. It serves the production build from dist/web. */
export class Homeserver {
    url: string;
    admin: TestUser;

    readonly #databaseName = generateName('chancery_e2e');
    #environment: Environment;
    #process?: ServerProcess;

    get databaseUrl(): string {
        return this.#environment.DATABASE_URL;
    }

    get pid(): number {
        return this.#process.pid;
    }

    async setUp(overrides: Environment = {}): Promise<void> {
        const port = overrides.PORT ?? String(await findFreePort());
        this.url = `http://127.0.0.1:${port}`;
        this.#environment = {
            DATABASE_URL: await createDatabase(this.#databaseName),
            HOST: '127.0.0.1',
            PORT: port,
            CHANCERY_SERVER_NAME: 'chancery.test',
            CHANCERY_PUBLIC_URL: this.url,
            CHANCERY_DATABASE_POOL_SIZE: '5',
            CHANCERY_RATE_LIMIT_FACTOR: '1000',
            ...overrides,
        };
        await this.start();
        const indexResponse = await fetch(`${this.url}/app/`);
        if (!indexResponse.ok) {
            throw new Error(`GET /app/ returned ${indexResponse.status}: ${await indexResponse.text()}`);
        }

        const password = generateName('password');
        const {exitCode, stderr} = await runEntryPoint(['admin.ts', 'create-user', 'admin', '--admin'], this.#environment, password);
        if (exitCode !== 0) {
            throw new Error(`create-user exited with code ${exitCode}: ${stderr}`);
        }
        this.admin = await this.logIn('admin', password);
    }

    async tearDown(): Promise<void> {
        await this.stop();
        await dropDatabase(this.#databaseName);
    }

    /** Starts the process unless it is running. */
    async start(): Promise<void> {
        this.#process ??= await startServerProcess(this.#environment, BUILT_ENTRY_PATH);
    }

    async stop(): Promise<void> {
        await this.#process?.stop();
        this.#process = undefined;
    }

    async logIn(username: string, password: string): Promise<TestUser> {
        const identifier = {type: 'm.id.user', user: username};
        const body = await new HttpClient(this.url).post(`${V3}/login`, {type: 'm.login.password', identifier, password});
        return new TestUser(this.url, {username, password, userId: body.user_id, deviceId: body.device_id, accessToken: body.access_token});
    }

    async createAccount(displayName: string): Promise<Account> {
        const username = generateName('user');
        const password = generateName('password');
        await this.admin.post('/admin/users', {username, password, displayName});
        return Object.assign(await this.logIn(username, password), {displayName});
    }
}
