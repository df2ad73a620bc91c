/**
 * Combines everything that a batch has buffered into one statement, which is one round trip and is atomic by itself.
 *
 * The statement first advances the counter by compare-and-set. Every other part reads its rows through the result of that
 * update, so it runs under the counter's lock, and has no rows if another process has advanced the counter.
 */
import {prepareStatement} from '#database/sql';

import {NOTIFICATION_CHANNEL} from './follower.ts';

import type {PreparedStatement} from '#database/sql';

const FIRST_ROWS_PARAMETER = 5;

/** Holds one entry for each combination of parts that occurs. */
const statementsByKey = new Map<string, PreparedStatement>();

function buildStatement(parts: PreparedStatement[]): PreparedStatement {
    const clauses = parts.map(({text}, index) => (
        `, part_${index} AS (${text.replace('$1', () => `(SELECT $${FIRST_ROWS_PARAMETER + index}::json FROM counter)`)})`
    ));
    return prepareStatement(`
        WITH counter AS (
            UPDATE stream_counter SET position = $3 WHERE id = 1 AND epoch = $1 AND position = $2 RETURNING position
        ), log AS (
            INSERT INTO stream_log (position, previous_position, changes) SELECT position, $2, $4 FROM counter
        )${clauses.join('')}
        SELECT pg_notify('${NOTIFICATION_CHANNEL}', position::text) FROM counter
    `);
}

/**
 * The parameters are the expected epoch and position, the new position, the changes, and the rows of each of `parts`.
 * The result has one row if the counter was as expected, and none otherwise.
 */
export function getBatchStatement(parts: PreparedStatement[]): PreparedStatement {
    const key = parts.map(({name}) => name).join();
    const statement = statementsByKey.get(key) ?? buildStatement(parts);
    statementsByKey.set(key, statement);
    return statement;
}
