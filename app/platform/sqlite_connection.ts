// Each step of a statement is a round trip to SQLite's thread, and preparing one costs more than running most of them.
// So recently used statements stay prepared. A statement leaves the cache while it runs, so concurrent callers never share one.

import type {SqliteConnection, SqlValue} from '@typings/platform/sqlite';
import type {SQLiteDatabase, SQLiteStatement} from 'expo-sqlite';

export const MAX_IDLE_STATEMENTS = 200;

/** Finalizes a statement that fails, because SQLite would report its error again when it is next reset. */
async function readRows<Row>(statement: SQLiteStatement, parameters: SqlValue[]): Promise<Row[]> {
    try {
        return await (await statement.executeAsync<Row>(parameters)).getAllAsync();
    } catch (error) {
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
    }
}

export function toSqliteConnection(database: SQLiteDatabase): SqliteConnection {
    /** Least recently used first. */
    const idleStatements: Array<{sql: string; statement: SQLiteStatement}> = [];

    function takeStatement(sql: string): SQLiteStatement | undefined {
        const index = idleStatements.findLastIndex((entry) => entry.sql === sql);
        return index === -1 ? undefined : idleStatements.splice(index, 1)[0]?.statement;
    }

    async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
        idleStatements.push({sql, statement});
        if (idleStatements.length > MAX_IDLE_STATEMENTS) {
            await idleStatements.shift()?.statement.finalizeAsync();
        }
    }

    return {
        executeScript: (sql) => database.execAsync(sql),
        async executeQuery<Row>(sql: string, parameters: SqlValue[]) {
            const statement = takeStatement(sql) ?? await database.prepareAsync(sql);
            const rows = await readRows<Row>(statement, parameters);
            await releaseStatement(sql, statement);
            return rows;
        },
        async close() {
            await Promise.all(idleStatements.splice(0).map(({statement}) => statement.finalizeAsync()));
            await database.closeAsync();
        },
    };
}
