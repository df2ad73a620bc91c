import type {SqliteConnection} from '@typings/platform/sqlite';
import type {SQLiteDatabase} from 'expo-sqlite';

export function toSqliteConnection(database: SQLiteDatabase): SqliteConnection {
    return {
        executeScript: (sql) => database.execAsync(sql),
        executeQuery: (sql, parameters) => database.getAllAsync(sql, parameters),
        close: () => database.closeAsync(),
    };
}
