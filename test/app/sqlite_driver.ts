import {rm} from 'node:fs/promises';
import path from 'node:path';
import {DatabaseSync, type StatementSync} from 'node:sqlite';

import type {SqliteDriver} from '@typings/platform/sqlite';

// Captured before a test installs fake timers.
const {setImmediate} = globalThis;

/** Real drivers answer from another thread, so other callbacks run between any two statements. */
function yieldToEventLoop(): Promise<void> {
    return new Promise((resolve) => setImmediate(resolve));
}

/** A commit without fsync still survives the end of a process, and no test simulates a loss of power. */
function disableFsync(script: string): string {
    return script.replace('PRAGMA synchronous = FULL', 'PRAGMA synchronous = OFF');
}

export function createNodeSqliteDriver(directory: string): SqliteDriver {
    return {
        openDatabase: async (name) => {
            const database = new DatabaseSync(path.join(directory, name));
            const statementsBySql = new Map<string, StatementSync>();
            return {
                executeScript: async (sql) => {
                    await yieldToEventLoop();
                    database.exec(disableFsync(sql));
                },
                executeQuery: async (sql, parameters) => {
                    await yieldToEventLoop();
                    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
                    statementsBySql.set(sql, statement);
                    return statement.all(...parameters) as never[];
                },
                close: async () => database[Symbol.dispose](),
            };
        },
        deleteDatabase: async (name) => {
            await Promise.all(['', '-wal', '-shm'].map((suffix) => rm(path.join(directory, name + suffix), {force: true})));
        },
    };
}
