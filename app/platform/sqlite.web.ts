import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';

import {toSqliteConnection} from './sqlite_connection';

import type {SqliteDriver} from '@typings/platform/sqlite';

// The browser's file system has no shared memory, so SQLite accepts WAL mode only with an exclusive lock.
const LOCKING_PRAGMA = 'PRAGMA locking_mode = EXCLUSIVE';

// The files are not encrypted, and overwritten text such as a draft's stays in them until a checkpoint. 200 pages are about ten messages.
const CHECKPOINT_PRAGMAS = 'PRAGMA wal_autocheckpoint = 200; PRAGMA journal_size_limit = 0';

// A tab that closes leaves these files beside the database, and expo-sqlite does not delete them with it.
const JOURNAL_SUFFIXES = ['-wal', '-journal'];

export const sqlite: SqliteDriver = {
    async openDatabase(name) {
        const connection = toSqliteConnection(await openDatabaseAsync(name));
        await connection.executeScript(`${LOCKING_PRAGMA}; ${CHECKPOINT_PRAGMAS}`);
        return connection;
    },
    async deleteDatabase(name) {
        await deleteDatabaseAsync(name);
        await Promise.all(JOURNAL_SUFFIXES.map((suffix) => deleteDatabaseAsync(name + suffix)));
    },
};
