import {TypeOverrides, types} from 'pg';
import {DataSource} from 'typeorm';

import {StartupError} from '#utils/startup_error';

import {describeConnectionError} from './connection_errors.ts';
import {migrateDatabase} from './migrate.ts';
import {ENTITIES, MIGRATIONS} from './schema.ts';
import {runQuery} from './sql.ts';

import type {Statement} from './sql.ts';
import type {Settings} from '#settings/schema';
import type {QueryResultRow} from 'pg';
import type {Logger} from 'pino';
import type {EntityManager} from 'typeorm';

const CONNECT_TIMEOUT_MS = 15_000;

/** Prepared statements live as long as their connection, so idle connections are kept for several minutes. */
const IDLE_TIMEOUT_MS = 300_000;

export class Database {
    readonly dataSource: DataSource;
    readonly manager: EntityManager;

    constructor(dataSource: DataSource) {
        this.dataSource = dataSource;
        this.manager = dataSource.manager;
    }

    /** Calls `runQuery` on a pooled connection. */
    query<Row extends QueryResultRow>(statement: Statement, values?: unknown[]): Promise<Row[]> {
        return runQuery<Row>(this.manager, statement, values);
    }

    close(): Promise<void> {
        return this.dataSource.destroy();
    }
}

function createDataSource(settings: Settings, logger: Logger): DataSource {
    // Stream positions, counts and millisecond timestamps all stay below 2^53.
    const typeOverrides = new TypeOverrides();
    typeOverrides.setTypeParser(types.builtins.INT8, Number);

    return new DataSource({
        type: 'postgres',
        applicationName: 'chancery',
        poolSize: settings.databasePoolSize,
        connectTimeoutMS: CONNECT_TIMEOUT_MS,
        installExtensions: false,
        entities: ENTITIES,
        migrations: MIGRATIONS,
        poolErrorHandler: (error: unknown) => logger.warn({err: error}, 'An idle database connection failed'),

        // pg parses the address itself, so that Unix socket addresses and libpq parameters work.
        extra: {connectionString: settings.databaseUrl, idleTimeoutMillis: IDLE_TIMEOUT_MS, keepAlive: true, types: typeOverrides},
    });
}

/** Connects and runs the pending migrations. */
export async function openDatabase(settings: Settings, logger: Logger): Promise<Database> {
    const dataSource = createDataSource(settings, logger);
    try {
        await dataSource.initialize();
    } catch (error) {
        throw new StartupError(describeConnectionError(error), {cause: error});
    }

    try {
        await migrateDatabase(dataSource, logger);
    } catch (error) {
        await dataSource.destroy();
        throw error;
    }
    return new Database(dataSource);
}
