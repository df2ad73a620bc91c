import {prepareStatement, type SqlExecutor} from '#database/sql';

import type {BufferedRows} from '#stream/types';

/** Matrix allows 50 PDUs and 100 EDUs in a transaction, so any mix of 50 items is valid. */
const MAX_TRANSACTION_ITEMS = 50;
const LEASE_DURATION_MS = 10_000;

export type NewOutboxItem = {destination: string; eventId?: string; edu?: string; replacementKey?: string};
export type OutboxItem = {id: number; createdTs: number; pdu: string | null; edu: string | null};

export type OutboundTransaction = {
    destination: string;
    items: OutboxItem[];
    lastItem: OutboxItem;
    failureCount: number;
};

const INSERT_DESTINATIONS = prepareStatement(`
    INSERT INTO federation_destinations (server_name)
    SELECT name FROM json_array_elements_text($1) name WHERE NOT EXISTS (SELECT FROM federation_destinations WHERE server_name = name)`);

const DELETE_REPLACED_ITEMS = prepareStatement(`
    DELETE FROM federation_outbox
    WHERE (destination, replacement_key) IN (SELECT * FROM json_to_recordset($1) AS item (destination text, "replacementKey" text))
        AND id > (SELECT last_item_id FROM federation_destinations WHERE server_name = destination)`);

const INSERT_ITEMS = prepareStatement(`
    INSERT INTO federation_outbox (destination, event_id, edu, replacement_key, created_ts)
    SELECT * FROM json_to_recordset($1) AS item (destination text, "eventId" text, edu text, "replacementKey" text, "createdTs" bigint)`);

// As a join condition, the bound on `id` could become a filter over the destination's whole backlog.
const CLAIM_TRANSACTION = prepareStatement(`
    WITH bounds AS (
        SELECT min(id) AS first_id, max(id) AS last_id
        FROM (SELECT id FROM federation_outbox WHERE destination = $1 ORDER BY id LIMIT ${MAX_TRANSACTION_ITEMS}) oldest
    ), lease AS (
        UPDATE federation_destinations
        SET lease_expires_ts = $2::bigint + ${LEASE_DURATION_MS},
            last_item_id = CASE WHEN last_item_id >= first_id THEN last_item_id ELSE last_id END
        FROM bounds
        WHERE server_name = $1 AND last_id IS NOT NULL AND greatest(next_attempt_ts, lease_expires_ts) <= $2
        RETURNING last_item_id, failure_count
    )
    SELECT id, created_ts AS "createdTs", edu, failure_count AS "failureCount",
        (SELECT json FROM events WHERE events.event_id = item.event_id) AS pdu
    FROM lease, federation_outbox item WHERE destination = $1 AND id <= (SELECT last_item_id FROM lease)
    ORDER BY id`);

const REMOVE_ITEMS = prepareStatement(`
    WITH items AS (DELETE FROM federation_outbox WHERE destination = $1 AND id <= $2)
    UPDATE federation_destinations SET failure_count = 0, next_attempt_ts = 0, lease_expires_ts = 0 WHERE server_name = $1`);

const RESET_BACKOFF = prepareStatement(`
    UPDATE federation_destinations SET next_attempt_ts = 0 WHERE server_name = $1 AND next_attempt_ts > $2 RETURNING server_name`);

/** One index lookup. For `EXISTS`, the planner scans the backlog of every other destination. */
const FIRST_ITEM_ID = '(SELECT id FROM federation_outbox WHERE destination = server_name ORDER BY id LIMIT 1)';

const SELECT_DUE_DESTINATIONS = prepareStatement(`
    SELECT server_name FROM federation_destinations
    WHERE greatest(next_attempt_ts, lease_expires_ts) <= $1 AND ${FIRST_ITEM_ID} IS NOT NULL`);

const SELECT_IDLE_DESTINATIONS = `SELECT server_name FROM federation_destinations WHERE ${FIRST_ITEM_ID} IS NULL`;

/** The stream stores these rows under its counter lock, which makes item IDs ascend in commit order. */
export function buildItemRows(items: NewOutboxItem[]): BufferedRows[] {
    const createdTs = Date.now();
    return [
        {statement: INSERT_DESTINATIONS, rows: [...new Set(items.map(({destination}) => destination))]},
        {statement: DELETE_REPLACED_ITEMS, rows: items.filter(({replacementKey}) => replacementKey !== undefined)},
        {statement: INSERT_ITEMS, rows: items.map((item) => ({...item, createdTs}))},
    ];
}

/** Leases `destination` and returns its unacknowledged transaction, or else a new one. Returns undefined if nothing is due. */
export async function claimTransaction(database: SqlExecutor, destination: string): Promise<OutboundTransaction | undefined> {
    const items = await database.query<OutboxItem & {failureCount: number}>(CLAIM_TRANSACTION, [destination, Date.now()]);
    const lastItem = items.at(-1);
    return lastItem && {destination, items, lastItem, failureCount: lastItem.failureCount};
}

export async function removeTransaction(database: SqlExecutor, {destination, lastItem}: OutboundTransaction): Promise<void> {
    await database.query(REMOVE_ITEMS, [destination, lastItem.id]);
}

export async function removeItemsBefore(database: SqlExecutor, destination: string, cutoffTs: number): Promise<void> {
    await database.query('DELETE FROM federation_outbox WHERE destination = $1 AND created_ts < $2', [destination, cutoffTs]);
}

/** Releases the lease. The retry holds the items up to `lastItemId`. */
export async function scheduleRetry(database: SqlExecutor, destination: string, lastItemId: number, delayMs: number): Promise<void> {
    await database.query(`
        UPDATE federation_destinations
        SET failure_count = failure_count + 1, next_attempt_ts = $3, lease_expires_ts = 0, last_item_id = $2
        WHERE server_name = $1`, [destination, lastItemId, Date.now() + delayMs]);
}

/** Returns whether `destination` was waiting for a retry. */
export async function cancelRetryDelay(database: SqlExecutor, destination: string): Promise<boolean> {
    return (await database.query(RESET_BACKOFF, [destination, Date.now()])).length > 0;
}

export async function listDueDestinations(database: SqlExecutor): Promise<string[]> {
    return (await database.query<{server_name: string}>(SELECT_DUE_DESTINATIONS, [Date.now()])).map((row) => row.server_name);
}

export async function listIdleDestinations(database: SqlExecutor): Promise<string[]> {
    return (await database.query<{server_name: string}>(SELECT_IDLE_DESTINATIONS)).map((row) => row.server_name);
}
