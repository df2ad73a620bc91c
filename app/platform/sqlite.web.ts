import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';

import {toSqliteConnection} from './sqlite_connection';

import type {SqliteDriver} from '@typings/platform/sqlite';

export const sqlite: SqliteDriver = {
    openDatabase: async (name) => toSqliteConnection(await openDatabaseAsync(name)),
    deleteDatabase: (name) => deleteDatabaseAsync(name),
};
