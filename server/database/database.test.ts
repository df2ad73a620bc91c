import pg from 'pg';
import {afterAll, beforeAll, describe, expect, it, onTestFinished} from 'vitest';

import {generateName} from '@test/server/names';
import {startTestServer} from '@test/server/test_server';

import {createDatabase, dropDatabase, resolveBaseDatabaseUrl} from '../../dev/server/databases.ts';

import {openDatabase} from './database.ts';
import {MIGRATIONS} from './schema.ts';

import type {TestServer} from '@test/server/test_server';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

async function openEmptyDatabase(connectionCount: number) {
    const name = generateName('chancery_test');
    const settings = {...server.services.settings, databaseUrl: await createDatabase(name)};
    onTestFinished(() => dropDatabase(name));

    const databases = await Promise.all(Array.from({length: connectionCount}, () => openDatabase(settings, server.services.logger)));
    onTestFinished(() => Promise.all(databases.map((database) => database.close())));
    return {database: databases[0], settings};
}

describe('migrations', () => {
    it('produce the schema that the entities declare', async () => {
        const {upQueries} = await server.services.database.dataSource.driver.createSchemaBuilder().log();

        expect(upQueries.map(({query}) => query)).toEqual([]);
    });

    it('create no table without an entity', async () => {
        const {database} = server.services;
        const tables = await database.query('SELECT tablename FROM pg_tables WHERE schemaname = current_schema()');

        expect(tables.map(({tablename}) => tablename).sort()).
            toEqual(['migrations', ...database.dataSource.entityMetadatas.map(({tableName}) => tableName)].sort());
    });

    it('create no account', async () => {
        expect(await server.services.database.query('SELECT user_id FROM users')).toEqual([]);
    });

    it('run once when several servers start together', async () => {
        const {database} = await openEmptyDatabase(3);

        expect(await database.query('SELECT name FROM migrations')).toHaveLength(MIGRATIONS.length);
    });

    it('can all be reverted', async () => {
        const {database} = await openEmptyDatabase(1);
        for (let index = 0; index < MIGRATIONS.length; index++) {
            await database.dataSource.undoLastMigration();
        }

        expect(await database.query('SELECT tablename FROM pg_tables WHERE schemaname = current_schema()')).
            toEqual([{tablename: 'migrations'}]);
    });

    it('of a newer version make an older server refuse the database', async () => {
        const {database, settings} = await openEmptyDatabase(1);
        await database.query("INSERT INTO migrations (timestamp, name) VALUES (9999999999999, 'Future9999999999999')");

        await expect(openDatabase(settings, server.services.logger)).rejects.toThrow('migrated by a newer version');
    });
});

describe('a statement that times out', () => {
    it('stops waiting for its lock', async () => {
        const {database, logger, settings} = server.services;
        const secondDatabase = await openDatabase({...settings, databaseTimeoutMs: 2_000}, logger);
        onTestFinished(() => secondDatabase.close());

        await database.runTransaction(async (transaction) => {
            await transaction.query('SELECT pg_advisory_xact_lock(1)');
            await expect(secondDatabase.query('SELECT pg_advisory_xact_lock(1)')).rejects.toThrow(/silent|lock timeout/);

            const selectBlocked = 'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
            await expect.poll(() => transaction.query(selectBlocked)).toEqual([]);
        });
    });
});

describe('GET /health', () => {
    it('fails while the database refuses connections, and recovers', async () => {
        const client = new pg.Client({connectionString: resolveBaseDatabaseUrl()});
        await client.connect();
        onTestFinished(() => client.end());

        await client.query(`ALTER DATABASE ${server.databaseName} ALLOW_CONNECTIONS false`);
        await client.query(
            'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
            [server.databaseName],
        );
        await expect.poll(() => server.request('GET', '/health')).toMatchObject({status: 503});

        await client.query(`ALTER DATABASE ${server.databaseName} ALLOW_CONNECTIONS true`);
        await expect.poll(() => server.request('GET', '/health')).toMatchObject({status: 200});
    });
});
