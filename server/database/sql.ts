import {hash} from 'node:crypto';

import type {PoolClient, QueryResultRow} from 'pg';
import type {EntityManager} from 'typeorm';

export type PreparedStatement = {
    name: string;
    text: string;
};

export type Statement = string | PreparedStatement;

/** Names a statement so that PostgreSQL parses it once per connection. Call it at module level, with constant text. */
export function prepareStatement(text: string): PreparedStatement {
    return {name: hash('sha256', text, 'base64url'), text};
}

/**
 * Runs a statement in the transaction of `manager`, or on a pooled connection if it has none. Resolves to the result rows, for
 * `UPDATE` and `DELETE ... RETURNING` too, with `bigint` columns as numbers. Rejects with pg's `DatabaseError`.
 */
export async function runQuery<Row extends QueryResultRow>(manager: EntityManager, statement: Statement, values?: unknown[]): Promise<Row[]> {
    const queryRunner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
    try {
        // `QueryRunner.query` cannot name a statement, so this uses the driver connection that the runner holds.
        const client = await queryRunner.connect() as PoolClient;
        const config = typeof statement === 'string' ? {text: statement, values} : {name: statement.name, text: statement.text, values};
        return (await client.query<Row>(config)).rows;
    } finally {
        if (!manager.queryRunner) {
            await queryRunner.release();
        }
    }
}
