import {prepareStatement} from '#database/sql';

import {RECENT_TIMELINE_LENGTH} from './room.ts';

import type {SqlExecutor} from '#database/sql';
import type {Room, TimelineEntry} from './room.ts';
import type {HistoryOrder} from './stored_event.ts';

export type HistoryEntry = HistoryOrder & {eventId: string};

export type HistoryRange = {

    /** Inclusive. */
    start: HistoryOrder;

    /** Exclusive. */
    end: HistoryOrder;

    /** Events that were admitted after this stream position are left out. */
    upTo: number;
    direction: 'b' | 'f';
    limit: number;
};

const SELECT_RANGE = `
    SELECT event_id AS "eventId", history_position AS position, history_offset AS offset
    FROM events
    WHERE room_id = $1 AND (history_position, history_offset) >= ($2, $3) AND (history_position, history_offset) < ($4, $5)
        AND greatest(history_position, -history_offset) <= $6
`;
const SELECT_BY_DIRECTION = {
    b: prepareStatement(`${SELECT_RANGE} ORDER BY history_position DESC, history_offset DESC LIMIT $7`),
    f: prepareStatement(`${SELECT_RANGE} ORDER BY history_position, history_offset LIMIT $7`),
};

const SELECT_LIVE_ENTRIES = prepareStatement(`
    SELECT event_id AS "eventId", history_position AS position
    FROM events
    WHERE room_id = $1 AND history_position > $2 AND history_position <= $3 AND history_offset = 0
    ORDER BY history_position DESC LIMIT $4
`);

export function listHistoryEntries(database: SqlExecutor, roomId: string, range: HistoryRange): Promise<HistoryEntry[]> {
    const {start, end, upTo, direction, limit} = range;
    return database.query(SELECT_BY_DIRECTION[direction], [roomId, start.position, start.offset, end.position, end.offset, upTo, limit]);
}

/** Returns the last `limit` live events in the positions `(after, upTo]`, newest first. Recent ones need no query. */
export async function listLiveEntries(
    database: SqlExecutor,
    room: Room,
    after: number,
    upTo: number,
    limit: number,
): Promise<TimelineEntry[]> {
    const {recentTimeline} = room;
    const entries = recentTimeline.filter(({position}) => position > after && position <= upTo);
    const coversRange = recentTimeline.length < RECENT_TIMELINE_LENGTH || recentTimeline.some(({position}) => position <= after);
    if (coversRange || entries.length >= limit) {
        return entries.slice(-limit).reverse();
    }
    return database.query(SELECT_LIVE_ENTRIES, [room.roomId, after, upTo, limit]);
}
