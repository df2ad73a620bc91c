import {DatabaseQuery, reuseIfEqual} from '@queries/live_query';
import {STORED_COLUMNS, type StoredRow} from '@queries/message_rows';
import {toSenderFields} from '@queries/related_events';
import {buildExcerpt} from '@search/excerpt';
import {parseTerms} from '@search/terms';

import {SCOPE_SQL} from './coverage';
import {readMessageTexts} from './message_texts';

import type {Reader} from '@database/transaction';
import type {SearchResults} from '@search/types';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';

type SearchRequest = {
    query: string;

    /** Unset for all rooms. */
    roomId?: string;
    limit: number;

    /** Stops new messages from repeating the search. */
    isPaused?: boolean;
};

function buildSearchSql(termCount: number): string {
    const conditions = Array.from({length: termCount}, (_value, index) => `instr(text, ?${index + 3})`);
    return `
        SELECT ${STORED_COLUMNS}, (SELECT name FROM rooms WHERE room_id = events.room_id) AS room_name
        FROM events WHERE (room_id, event_id) IN (
            SELECT room_id, event_id FROM search_texts WHERE ${conditions.join(' AND ')} AND room_id IN ${SCOPE_SQL}
            ORDER BY origin_ts DESC LIMIT ?2
        )
        ORDER BY origin_ts DESC, position DESC
    `;
}

async function readSearchResults(reader: Reader, userId: string, {query, roomId, limit}: SearchRequest): Promise<SearchResults> {
    const terms = parseTerms(query);
    if (terms.length === 0) {
        return {hits: [], hasMore: false};
    }

    const rows = await reader.query<StoredRow & {room_name: string}>(buildSearchSql(terms.length), roomId ?? null, limit + 1, ...terms);
    const hits = (await readMessageTexts(reader, userId, rows.slice(0, limit))).map((row) => ({
        roomId: row.room_id,
        roomName: row.room_name,
        eventId: row.id,
        sender: toSenderFields(row).sender,
        timestamp: row.origin_ts,
        excerpt: buildExcerpt(row.text, terms),
    }));
    return {hits, hasMore: rows.length > limit};
}

/** The messages that contain every word and quoted phrase of the query, in any part of a word. */
export function observeSearchResults(session: SessionContext, request: SearchRequest): LiveQuery<SearchResults> {
    return new DatabaseQuery<SearchResults>(session, {
        tables: request.isPaused ? [] : ['search_texts'],
        roomId: request.roomId,
        load: async (reader, previous) => reuseIfEqual(previous, await readSearchResults(reader, session.account.userId, request)),
    });
}
