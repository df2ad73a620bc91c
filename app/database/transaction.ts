import {ChangeSet} from './change_set';

import type {TableName} from './change_set';
import type {SqliteConnection, SqlValue} from '@typings/platform/sqlite';

/** An array is bound as JSON text, for `json_each(?)`. One statement then handles any number of rows. */
export type SqlParameter = SqlValue | unknown[];

type BulkRow = Record<string, string | number | null>;

export type RoomKey = {room_id: string};

/** Matches a value against an array parameter: `room_id IN ${VALUE_LIST}`. */
export const VALUE_LIST = '(SELECT value FROM json_each(?))';

/** Matches two columns against an array parameter of pairs: `(room_id, event_id) IN ${PAIR_LIST}`. */
export const PAIR_LIST = '(SELECT value ->> 0, value ->> 1 FROM json_each(?))';

export class Reader {
    private readonly connection: SqliteConnection;

    constructor(connection: SqliteConnection) {
        this.connection = connection;
    }

    query<Row>(sql: string, ...parameters: SqlParameter[]): Promise<Row[]> {
        return this.connection.executeQuery(sql, parameters.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value)));
    }

    async queryFirst<Row>(sql: string, ...parameters: SqlParameter[]): Promise<Row | undefined> {
        const [row] = await this.query<Row>(sql, ...parameters);
        return row;
    }
}

export class Transaction extends Reader {
    readonly changes = new ChangeSet();

    /** Set by a writer that deletes text of which no copy may stay on disk. */
    hasErasedText = false;

    /** Runs a statement that writes to `table`, and records and returns the room of each changed row. */
    async mutate(table: TableName, sql: string, ...parameters: SqlParameter[]): Promise<string[]> {
        const rows = await this.query<RoomKey>(`${sql} RETURNING room_id`, ...parameters);
        const roomIds = [...new Set(rows.map((row) => row.room_id))];
        roomIds.forEach((roomId) => this.changes.add(table, roomId));
        return roomIds;
    }

    /** Inserts `rows`, whose keys are column names, with one statement. */
    async insertRows(table: TableName, rows: BulkRow[], conflictClause = ''): Promise<string[]> {
        if (!rows[0]) {
            return [];
        }

        const columns = Object.keys(rows[0]);

        // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
        return this.mutate(table, `
            INSERT INTO ${table} (${columns.join(', ')})
            SELECT ${columns.map((_column, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
            ${conflictClause}
        `, rows.map((row) => columns.map((column) => row[column])));
    }

    /** Inserts `rows`, or updates the given columns of the rows that exist and differ. */
    upsertRows(table: TableName, rows: BulkRow[]): Promise<string[]> {
        const columns = Object.keys(rows[0] ?? {});
        const current = `(${columns.join(', ')})`;
        const incoming = `(${columns.map((column) => `excluded.${column}`).join(', ')})`;
        return this.insertRows(table, rows, `ON CONFLICT DO UPDATE SET ${current} = ${incoming} WHERE ${current} IS NOT ${incoming}`);
    }
}
