import {hash} from 'node:crypto';

import type {PoolClient, QueryResultRow} from 'pg';
import type {EntityManager, QueryRunner} from 'typeorm';

export type PreparedStatement = {
    name: string;
    text: string;
};

/** The connection pool, one connection or one transaction. `bigint` columns are read as numbers. */
export type SqlExecutor = {
    manager: EntityManager;

    /** Resolves to the result rows, for `UPDATE` and `DELETE ... RETURNING` too. Rejects with pg's `DatabaseError`. */
    query<Row extends QueryResultRow>(statement: string | PreparedStatement, parameters?: unknown[]): Promise<Row[]>;
};

/** Names a statement so that PostgreSQL parses it once per connection. Call it at module level, with constant text. */
export function prepareStatement(text: string): PreparedStatement {
    return {name: hash('sha256', text, 'base64url'), text};
}

/** `QueryRunner.query` cannot name a statement, so statements run on the driver connection that the runner holds. */
export function createSqlExecutor(queryRunner: QueryRunner, client: PoolClient): SqlExecutor {
    return {
        manager: queryRunner.manager,
        async query<Row extends QueryResultRow>(statement: string | PreparedStatement, values?: unknown[]) {
            const config = typeof statement === 'string' ? {text: statement, values} : {name: statement.name, text: statement.text, values};
            return (await client.query<Row>(config)).rows;
        },
    };
}
