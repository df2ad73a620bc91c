import {randomUUID} from 'node:crypto';

import {hashPassword} from '@chancery/server/accounts/passwords';
import {parseSettings} from '@chancery/server/settings/parse_settings';
import {startServer} from '@chancery/server/start_server';
import {createLogger} from '@chancery/server/utils/logger';

import {dropDatabase} from '../../dev/server/databases.ts';

import {claimIdleDatabase, recordInitialSnapshot, releaseDatabase} from './database_pool.ts';
import {createServerEnvironment} from './environment.ts';
import {HttpClient} from './http_client.ts';
import {generateName} from './names.ts';
import {hashPasswordAtMinimumCost} from './passwords.ts';
import {startServerProcess} from './server_process.ts';
import {logInDevice, TestUser} from './test_user.ts';

import type {Environment, ServerProcess} from './server_process.ts';
import type {CreateUserBody} from '@chancery/protocol/account_api';
import type {Services} from '@chancery/server/services';
import type {RunningServer, ServerOptions} from '@chancery/server/start_server';

export type TestServerOptions = Partial<Omit<ServerOptions, 'settings'>> & {

    /** Overrides settings by their variable names. Rate limits are lifted unless this sets `CHANCERY_RATE_LIMIT_FACTOR`. */
    environment?: Environment;
};

/** A real server in the test's process, on a database of its own. Its inherited request methods send no access token. */
export class TestServer extends HttpClient {
    readonly url: string;
    readonly serverName: string;
    readonly databaseUrl: string;
    readonly databaseName: string;
    readonly environment: Environment;
    readonly #options: TestServerOptions;
    readonly #processes: ServerProcess[] = [];
    #server: RunningServer;

    constructor(databaseName: string, environment: Environment, options: TestServerOptions) {
        super(`http://127.0.0.1:${environment.PORT}`);
        this.url = this.baseUrl;
        this.serverName = environment.CHANCERY_SERVER_NAME;
        this.databaseUrl = environment.DATABASE_URL;
        this.databaseName = databaseName;
        this.environment = environment;
        this.#options = options;
    }

    get services(): Services {
        return this.#server.services;
    }

    /**
     * Creates an account, by default with a unique username and a random password, and signs one device in.
     * Only an explicit `password` is hashed at the shipped cost.
     */
    async createUser(account: Partial<CreateUserBody> = {}): Promise<TestUser> {
        const {database, logins, users} = this.services;
        const {username = generateName('user'), password = randomUUID()} = account;
        const passwordHash = await (account.password ? hashPassword(password) : hashPasswordAtMinimumCost(password));
        const userId = await database.runTransaction((transaction) => users.insertUser(transaction, {...account, username, passwordHash}));
        const credentials = await logins.issueCredentials({userId, clientAddress: '127.0.0.1'});
        return new TestUser(this.url, {...credentials, username, password});
    }

    /** Signs another device of `user` in. `fields` are added to the body of `POST /login`. */
    logIn({username, password}: Pick<TestUser, 'username' | 'password'>, fields: object = {}): Promise<TestUser> {
        return logInDevice(this.url, username, password, fields);
    }

    /** Starts the shipped entry point as another process on the same database. `stop` ends it too. */
    async startProcess(environment: Environment = {}): Promise<ServerProcess> {
        const serverProcess = await startServerProcess({...this.environment, PORT: '0', ...environment});
        this.#processes.push(serverProcess);
        return serverProcess;
    }

    async start(): Promise<void> {
        const settings = parseSettings(this.environment);
        this.#server = await startServer({settings, logger: createLogger(settings.logLevel, process.stderr), ...this.#options});
    }

    /** Stops serving and keeps the database, so that `start` resumes on the same port. */
    async shutDown(): Promise<void> {
        await this.#server.stop();
    }

    async restart(): Promise<void> {
        await this.shutDown();
        await this.start();
    }

    /** Stops every process and gives up the database. */
    async stop(): Promise<void> {
        await Promise.all([this.shutDown(), ...this.#processes.map((serverProcess) => serverProcess.stop())]);
        await releaseDatabase(this.databaseName);
    }
}

export async function startTestServer({environment, ...options}: TestServerOptions = {}): Promise<TestServer> {
    const databaseName = generateName('chancery_test');
    await claimIdleDatabase(databaseName);
    const serverEnvironment = await createServerEnvironment(databaseName, {CHANCERY_LOG_LEVEL: 'error', ...environment});
    const server = new TestServer(databaseName, serverEnvironment, options);

    try {
        await server.start();
    } catch (error) {
        await dropDatabase(databaseName);
        throw error;
    }
    await recordInitialSnapshot(databaseName);
    return server;
}
