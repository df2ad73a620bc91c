import {userInfo} from 'node:os';

import {defaults, TypeOverrides, types} from 'pg';
import {DataSource} from 'typeorm';

import {StartupError} from '#utils/startup_error';

import {describeConnectionError} from './connection_errors.ts';
import {migrateDatabase} from './migrate.ts';
import {ENTITIES, MIGRATIONS} from './schema.ts';
import {buildSessionTimeouts, destroySilentConnections} from './silent_connections.ts';
import {createSqlExecutor} from './sql.ts';

import type {Settings} from '#settings/schema';
import type {PreparedStatement, SqlExecutor} from './sql.ts';
import type {Pool, PoolClient, QueryResultRow} from 'pg';
import type {Logger} from 'pino';
import type {EntityManager} from 'typeorm';
import type {PostgresDriver} from 'typeorm/driver/postgres/PostgresDriver.js';

const CONNECT_TIMEOUT_MS = 15_000;

/** Prepared statements live as long as their connection, so idle connections are kept for several minutes. */
const IDLE_TIMEOUT_MS = 300_000;

/**
 * Statements are short index lookups, for which JIT compilation costs more than it saves. The page cost of an SSD keeps a
 * statement that was prepared on a small table from scanning it sequentially once it has grown.
 */
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1';

export class Database implements SqlExecutor {
    readonly dataSource: DataSource;
    readonly manager: EntityManager;
    readonly pool: Pool;

    constructor(dataSource: DataSource) {
        this.dataSource = dataSource;
        this.manager = dataSource.manager;
        this.pool = (dataSource.driver as PostgresDriver).master as Pool;
    }

    query<Row extends QueryResultRow>(statement: string | PreparedStatement, parameters?: unknown[]): Promise<Row[]> {
        return this.withConnection((connection) => connection.query<Row>(statement, parameters));
    }

    /** Commits when `callback` resolves and rolls back when it rejects. */
    runTransaction<Result>(callback: (transaction: SqlExecutor) => Promise<Result>): Promise<Result> {
        return this.withConnection((connection) => connection.manager.transaction(() => callback(connection)));
    }

    /** Reserves one pooled connection for `callback`, which must not wait for a second one. */
    async withConnection<Result>(callback: (connection: SqlExecutor) => Promise<Result>): Promise<Result> {
        const queryRunner = this.dataSource.createQueryRunner();
        try {
            return await callback(createSqlExecutor(queryRunner, await queryRunner.connect() as PoolClient));
        } finally {
            await queryRunner.release();
        }
    }

    close(): Promise<void> {
        return this.dataSource.destroy();
    }
}

function createDataSource(settings: Settings, logger: Logger): DataSource {
    // Like psql, an address without a role means the operating system's user. pg reads $USER, which services often lack.
    if (!settings.databaseUrl.includes('@')) {
        defaults.user ??= userInfo().username;
    }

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
        extra: {
            connectionString: settings.databaseUrl,
            idleTimeoutMillis: IDLE_TIMEOUT_MS,
            keepAlive: true,
            options: PLANNER_OPTIONS,
            types: typeOverrides,
            ...buildSessionTimeouts(settings.databaseTimeoutMs),
        },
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

    // Only now, because a migration may run for longer than the timeout.
    const database = new Database(dataSource);
    destroySilentConnections(database.pool, settings.databaseTimeoutMs);
    return database;
}
