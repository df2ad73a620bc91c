import type {DatabaseDescriptor, Mirror, RecordId, StoreChanges, StoreRecord} from '@chancery/crypto-engine/mirror/types';
import type {SqliteConnection, SqliteDriver} from '@typings/platform/sqlite';

// The server deletes a to-device message once it is acknowledged, so a commit must survive power loss: `synchronous` is FULL.
const SCHEMA = `
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    CREATE TABLE IF NOT EXISTS databases (
        name TEXT PRIMARY KEY,
        descriptor TEXT NOT NULL
    );
    CREATE TABLE IF NOT EXISTS records (
        database_name TEXT NOT NULL,
        object_store_name TEXT NOT NULL,
        record_key TEXT NOT NULL,
        record_value TEXT NOT NULL,
        PRIMARY KEY (database_name, object_store_name, record_key)
    );`;

const SELECT_RECORDS = `
    SELECT database_name AS databaseName, object_store_name AS objectStoreName, record_key AS key, record_value AS value
    FROM records
    WHERE (database_name, object_store_name, record_key) > (?, ?, ?)
    ORDER BY database_name, object_store_name, record_key
    LIMIT ?`;

/** In execution order. Each statement takes the JSON of one list of `StoreChanges`. */
const CHANGE_STATEMENTS: Array<{list: keyof StoreChanges; sql: string}> = [
    {
        list: 'databases',
        sql: `INSERT OR REPLACE INTO databases (name, descriptor)
            SELECT value ->> 'name', value FROM json_each(?)`,
    },
    {
        list: 'clearedObjectStores',
        sql: `DELETE FROM records WHERE (database_name, object_store_name) IN (
            SELECT value ->> 'databaseName', value ->> 'objectStoreName' FROM json_each(?))`,
    },
    {
        list: 'deletedRecords',
        sql: `DELETE FROM records WHERE (database_name, object_store_name, record_key) IN (
            SELECT value ->> 'databaseName', value ->> 'objectStoreName', value ->> 'key' FROM json_each(?))`,
    },
    {
        list: 'writtenRecords',
        sql: `INSERT OR REPLACE INTO records (database_name, object_store_name, record_key, record_value)
            SELECT value ->> 'databaseName', value ->> 'objectStoreName', value ->> 'key', value ->> 'value' FROM json_each(?)`,
    },
];

const LOWEST_RECORD_ID: RecordId = {databaseName: '', objectStoreName: '', key: ''};

async function commitChanges(connection: SqliteConnection, changes: StoreChanges): Promise<void> {
    await connection.executeScript('BEGIN IMMEDIATE');
    for (const {list, sql} of CHANGE_STATEMENTS) {
        if (changes[list].length > 0) {
            await connection.executeQuery(sql, [JSON.stringify(changes[list])]);
        }
    }
    await connection.executeScript('COMMIT');
}

/** A failed commit is rolled back by `close`, which is the only call that may follow it. */
export async function openSqliteMirror(sqlite: SqliteDriver, fileName: string): Promise<Mirror> {
    const connection = await sqlite.openDatabase(fileName);
    try {
        await connection.executeScript(SCHEMA);
    } catch (error) {
        await connection.close();
        throw error;
    }
    return {
        getDatabases: async () => {
            const rows = await connection.executeQuery<{descriptor: string}>('SELECT descriptor FROM databases', []);
            return rows.map(({descriptor}) => JSON.parse(descriptor) as DatabaseDescriptor);
        },
        getRecords: (after, limit) => {
            const {databaseName, objectStoreName, key} = after ?? LOWEST_RECORD_ID;
            return connection.executeQuery<StoreRecord>(SELECT_RECORDS, [databaseName, objectStoreName, key, limit]);
        },
        commitChanges: (changes) => commitChanges(connection, changes),
        close: () => connection.close(),
    };
}
