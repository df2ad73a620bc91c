/**
 * Lets the test servers of one Vitest worker reuse databases, because emptying one is much cheaper than creating and migrating it.
 * A database gets a new name for each use, so that no process of an earlier test can reach it.
 */
import pg from 'pg';

import {buildDatabaseUrl, dropDatabase, renameDatabase} from '../../dev/server/databases.ts';

import {generateName} from './names.ts';

const SELECT_SNAPSHOT = `
    SELECT (SELECT to_json(policy) FROM organisation_policy policy) AS policy, string_agg(name, ',' ORDER BY name) AS schema
    FROM (
        SELECT relname || '.' || attname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
        WHERE relnamespace = 'public'::regnamespace
        UNION ALL
        SELECT conname FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    ) object (name)
`;

const DELETE_ROWS = `
    DO $$ BEGIN
        ALTER TABLE audit_entries DISABLE TRIGGER USER;
        EXECUTE (
            SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM %I)', 'deleted_' || tablename, tablename), ', ') || ' SELECT'
            FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('migrations', 'stream_counter')
        );
        ALTER TABLE audit_entries ENABLE TRIGGER USER;
        UPDATE stream_counter SET position = 0, epoch = left(gen_random_uuid()::text, 8);
    END $$
`;

const INSERT_POLICY = 'INSERT INTO organisation_policy SELECT * FROM json_populate_record(NULL::organisation_policy, $1)';

/** Set by `global_setup.ts`, which also drops the idle databases. Without it, none is reused. */
const {IDLE_DATABASE_PREFIX} = process.env;

const idleNames: string[] = [];
let initialSnapshot: {policy: object; schema: string} | undefined;

async function withClient<Result>(name: string, callback: (client: pg.Client) => Promise<Result>): Promise<Result> {
    const client = new pg.Client(buildDatabaseUrl(name));
    await client.connect();
    return callback(client).finally(() => client.end());
}

async function readSnapshot(client: pg.Client) {
    return (await client.query(SELECT_SNAPSHOT)).rows[0];
}

/** Resolves to false, and changes nothing, if a test has altered the schema. */
async function tryResetRows(client: pg.Client): Promise<boolean> {
    if ((await readSnapshot(client)).schema !== initialSnapshot.schema) {
        return false;
    }
    await client.query(DELETE_ROWS);
    await client.query(INSERT_POLICY, [initialSnapshot.policy]);
    return true;
}

/** Gives `name` to an idle database, if there is one. */
export async function claimIdleDatabase(name: string): Promise<void> {
    if (idleNames.length > 0) {
        await renameDatabase(idleNames.pop(), name);
    }
}

/** Call it after a server has migrated the database, and before a test uses it. */
export async function recordInitialSnapshot(name: string): Promise<void> {
    initialSnapshot ??= await withClient(name, readSnapshot);
}

export async function releaseDatabase(name: string): Promise<void> {
    if (!IDLE_DATABASE_PREFIX) {
        await dropDatabase(name);
        return;
    }

    const idleName = generateName(IDLE_DATABASE_PREFIX);
    await renameDatabase(name, idleName);
    if (await withClient(idleName, tryResetRows)) {
        idleNames.push(idleName);
    } else {
        await dropDatabase(idleName);
    }
}
