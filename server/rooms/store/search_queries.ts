import {EVENT_JSON} from './event_json.ts';

import type {SqlExecutor} from '#database/sql';
import type {HistoryRange} from './history_queries.ts';
import type {HistoryOrder} from './stored_event.ts';

export const SEARCH_WINDOW_SIZE = 10_000;
export const SEARCH_KEYS = ['content.body', 'content.name', 'content.topic'] as const;

export type TextMatch = {eventId: string; rank: number};

type TextQuery = Pick<HistoryRange, 'start' | 'end'> & {term: string; keys: readonly string[]};

const SELECT_WINDOW_START = `
    SELECT history_position AS position, history_offset AS offset
    FROM unnest($1::text[]) AS room (id), LATERAL (
        SELECT history_position, history_offset FROM events
        WHERE room_id = room.id AND (history_position, history_offset) < ($2, $3)
        ORDER BY history_position DESC, history_offset DESC LIMIT ${SEARCH_WINDOW_SIZE}
    ) recent
    ORDER BY history_position DESC, history_offset DESC OFFSET ${SEARCH_WINDOW_SIZE - 1} LIMIT 1
`;

const SELECT_MATCHES = `
    WITH scanned AS MATERIALIZED (
        SELECT event_id, history_position, history_offset, pdu.type, pdu.content
        FROM events, json_to_record(${EVENT_JSON}) AS pdu (type text, content json)
        WHERE room_id = ANY ($1) AND (history_position, history_offset) >= ($2, $3) AND (history_position, history_offset) < ($4, $5)
    )
    SELECT event_id AS "eventId", ts_rank(document, query) AS rank
    FROM scanned
        JOIN (VALUES ('m.room.message', 'body'), ('m.room.name', 'name'), ('m.room.topic', 'topic')) AS searched (type, field) USING (type),
        to_tsvector('simple', content ->> field) AS document, plainto_tsquery('simple', $6) AS query
    WHERE 'content.' || field = ANY ($7) AND document @@ query
    ORDER BY history_position DESC, history_offset DESC
`;

/** Returns the start of the `SEARCH_WINDOW_SIZE` events of the rooms that precede `end`, or undefined if there are fewer. */
export async function findWindowStart(database: SqlExecutor, roomIds: string[], end: HistoryOrder): Promise<HistoryOrder | undefined> {
    const [start] = await database.query<HistoryOrder>(SELECT_WINDOW_START, [roomIds, end.position, end.offset]);
    return start;
}

/** Returns the events that have every word of `term` in one of `keys`, newest first. */
export function listTextMatches(database: SqlExecutor, roomIds: string[], {start, end, term, keys}: TextQuery): Promise<TextMatch[]> {
    return database.query(SELECT_MATCHES, [roomIds, start.position, start.offset, end.position, end.offset, term, keys]);
}
