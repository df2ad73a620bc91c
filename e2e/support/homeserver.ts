import {createServerEnvironment} from '@test/server/environment';
import {generateName} from '@test/server/names';
import {BUILT_ENTRY_PATH, runEntryPoint, startServerProcess, type Environment, type ServerProcess} from '@test/server/server_process';
import {logInDevice, type TestUser} from '@test/server/test_user';

import {dropDatabase} from '../../dev/server/databases';

/** An account with one API session, which has no encryption keys. */
export type Account = TestUser & {displayName: string};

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
        this.#environment = await createServerEnvironment(this.#databaseName, overrides);
        this.url = `http://127.0.0.1:${this.#environment.PORT}`;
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

    logIn(username: string, password: string): Promise<TestUser> {
        return logInDevice(this.url, username, password);
    }

    async createAccount(displayName: string): Promise<Account> {
        const username = generateName('user');
        const password = generateName('password');
        await this.admin.post('/admin/users', {username, password, displayName});
        return Object.assign(await this.logIn(username, password), {displayName});
    }
}
