import {createDatabase} from '../../dev/server/databases.ts';

import {findFreePort} from './ports.ts';

import type {Environment} from './server_process.ts';

/** Creates the database, and returns the settings of a server on it that listens on loopback. */
export async function createServerEnvironment(databaseName: string, overrides: Environment = {}): Promise<Environment> {
    const port = overrides.PORT ?? String(await findFreePort());
    return {
        DATABASE_URL: await createDatabase(databaseName),
        HOST: '127.0.0.1',
        PORT: port,
        CHANCERY_SERVER_NAME: 'chancery.test',
        CHANCERY_PUBLIC_URL: `http://127.0.0.1:${port}`,
        CHANCERY_DATABASE_POOL_SIZE: '5',
        CHANCERY_RATE_LIMIT_FACTOR: '1000',
        ...overrides,
    };
}
