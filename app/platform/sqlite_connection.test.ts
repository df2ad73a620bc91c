import {DatabaseSync} from 'node:sqlite';

import {describe, expect, it} from 'vitest';

import {MAX_IDLE_STATEMENTS, toSqliteConnection} from './sqlite_connection';

/** The part of expo-sqlite's API that the connection uses, on Node's SQLite. Like the original, a statement has one cursor. */
function openConnection() {
    const database = new DatabaseSync(':memory:');
    const counts = {prepared: 0, open: 0};
    const connection = toSqliteConnection({
        closeAsync: async () => database.close(),
        prepareAsync: async (sql) => {
            const statement = database.prepare(sql);
            let rows;
            counts.prepared++;
            counts.open++;
            return {
                executeAsync: async (parameters) => {
                    rows = statement.all(...parameters);
                    return {getAllAsync: async () => rows};
                },
                finalizeAsync: async () => counts.open--,
            };
        },
    });
    return {connection, counts};
}

describe('the statement cache', () => {
    it('prepares a repeated query once', async () => {
        const {connection, counts} = openConnection();

        await connection.executeQuery('SELECT ?', [1]);
        await connection.executeQuery('SELECT ?', [2]);

        expect(counts.prepared).toBe(1);
    });

    it('returns their own rows to concurrent callers of one query', async () => {
        const {connection} = openConnection();
        const selectValue = (value: number) => connection.executeQuery('SELECT ? AS value', [value]);
        await selectValue(0);

        expect(await Promise.all([selectValue(1), selectValue(2)])).toEqual([[{value: 1}], [{value: 2}]]);
    });

    it('finalizes a statement that fails', async () => {
        const {connection, counts} = openConnection();

        await expect(connection.executeQuery('SELECT json(?)', ['{'])).rejects.toThrow('malformed JSON');

        expect(counts.open).toBe(0);
    });

    it('keeps at most MAX_IDLE_STATEMENTS', async () => {
        const {connection, counts} = openConnection();

        await Promise.all(Array.from({length: MAX_IDLE_STATEMENTS + 5}, (_value, index) => connection.executeQuery(`SELECT ${index}`, [])));

        expect(counts.open).toBe(MAX_IDLE_STATEMENTS);
    });

    it('finalizes every statement when the connection closes', async () => {
        const {connection, counts} = openConnection();
        await connection.executeQuery('SELECT 1', []);

        await connection.close();

        expect(counts.open).toBe(0);
    });
});
