import {SEGMENT_POSITION_COUNT} from './search_index.ts';

import type {SqlExecutor} from '#database/sql';
import type {HistoryEntry} from './history_queries.ts';
import type {HistoryOrder} from './stored_event.ts';

export const MAX_WINDOW_MATCHES = 500;
export const MAX_WINDOW_SEGMENTS = 40;
export const SEARCH_KEYS = ['content.body', 'content.name', 'content.topic'] as const;

export type TextMatch = HistoryEntry & {rank: number};

type TextQuery = {roomIds: string[]; term: string; keys: readonly string[]; end: HistoryOrder};

type SearchWindow = {
    matches: TextMatch[];

    /** Absent if the window reaches the start of the history. */
    start?: HistoryOrder;
};

const SELECT_SEGMENT_MATCHES = `
    SELECT event_id AS "eventId", history_position AS position, history_offset AS offset, ts_rank(words, query) AS rank
    FROM (
        SELECT * FROM search_documents, plainto_tsquery('simple', $2) AS query
        WHERE scopes && $1 AND words @@ query AND key = ANY ($3) AND (history_position, history_offset) < ($4, $5)
        ORDER BY history_position DESC, history_offset DESC LIMIT $6
    ) newest
    ORDER BY history_position DESC, history_offset DESC
`;

/** Returns a bounded number of the events before `end` that have every word of `term` in one of `keys`, newest first. */
export async function searchWindow(database: SqlExecutor, {roomIds, term, keys, end}: TextQuery): Promise<SearchWindow> {
    const lastSegment = Math.floor(end.position / SEGMENT_POSITION_COUNT);
    const firstSegment = Math.max(lastSegment - MAX_WINDOW_SEGMENTS + 1, 0);
    const matches: TextMatch[] = [];
    for (let segment = lastSegment; segment >= firstSegment; segment--) {
        const scopes = roomIds.map((roomId) => `${segment}${roomId}`);
        const parameters = [scopes, term, keys, end.position, end.offset, MAX_WINDOW_MATCHES - matches.length];
        matches.push(...await database.query<TextMatch>(SELECT_SEGMENT_MATCHES, parameters));
        if (matches.length === MAX_WINDOW_MATCHES) {
            return {matches, start: matches.at(-1)};
        }
    }
    return {matches, start: firstSegment > 0 ? {position: (firstSegment * SEGMENT_POSITION_COUNT) - 1, offset: 1} : undefined};
}
