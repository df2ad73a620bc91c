import {getRandomBytesAsync} from 'expo-crypto';
import {File} from 'expo-file-system';
import {defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';

import {secureStore} from './secure_store';
import {createSqlcipherDriver} from './sqlcipher_driver';
import {toSqliteConnection} from './sqlite_connection';

import type {SqliteDriver} from '@typings/platform/sqlite';

const fileDriver: SqliteDriver = {
    openDatabase: async (name) => toSqliteConnection(await openDatabaseAsync(name)),
    async deleteDatabase(name) {
        // On phones, `deleteDatabaseAsync` rejects for a missing file.
        if (new File(`file://${defaultDatabaseDirectory}`, name).exists) {
            await deleteDatabaseAsync(name);
        }
    },
};

export const sqlite = createSqlcipherDriver({fileDriver, secureStore, getRandomBytes: getRandomBytesAsync});
