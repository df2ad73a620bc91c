import {prepareStatement, type SqlExecutor} from '#database/sql';

import type {TimelineEntry} from '#rooms/store/room';

export const EVENT_PAGE_SIZE = 50;
export const HISTORY_PAGE_SIZE = 500;

const MAX_UNREAD_ROOMS = 100;
const SAMPLED_EVENTS_PER_ROOM = 25;

/** Receipts with the order of their events. Given a plain join on the room too, the planner may read that room's whole history. */
export const RECEIPT_TARGETS = `
    receipts JOIN LATERAL (
        SELECT room_id, history_position, history_offset FROM events WHERE event_id = receipts.event_id LIMIT 1
    ) target USING (room_id)`;

/** The rooms that user $1 has joined or is invited to, each with the event and position at which that membership began. */
const WITH_MEMBERSHIPS = `
    WITH memberships AS (
        SELECT room_id, membership, latest.event_id, latest.position
        FROM room_members, LATERAL (
            SELECT event_id, position FROM membership_changes
            WHERE user_id = $1 AND room_id = room_members.room_id ORDER BY position DESC LIMIT 1
        ) latest
        WHERE user_id = $1 AND membership IN ('join', 'invite')
    )`;

const SELECT_NEW_EVENTS = prepareStatement(`${WITH_MEMBERSHIPS}
    SELECT event_id AS "eventId", position FROM memberships WHERE membership = 'invite' AND position > $2 AND position <= $3
    UNION ALL
    SELECT timeline.event_id, history_position FROM memberships, LATERAL (
        SELECT event_id, history_position FROM events
        WHERE room_id = memberships.room_id AND history_position > greatest($2, position) AND history_position <= $3 AND history_offset = 0
        ORDER BY history_position LIMIT ${EVENT_PAGE_SIZE}
    ) timeline WHERE membership = 'join'
    ORDER BY position LIMIT ${EVENT_PAGE_SIZE}`);

function buildEarlierEventsSql(lowerBound: string, limitPerRoom: number): string {
    return `
        SELECT timeline.event_id AS "eventId", history_position AS position FROM memberships, LATERAL (
            SELECT event_id, history_position FROM events
            WHERE room_id = memberships.room_id AND history_offset = 0
                AND history_position >= greatest(memberships.position + 1, ${lowerBound}) AND history_position < $2
            ORDER BY history_position DESC LIMIT ${limitPerRoom}
        ) timeline WHERE membership = 'join'
        ORDER BY history_position DESC LIMIT ${HISTORY_PAGE_SIZE}`;
}

// If a few events of each room fill a page, the real page starts no earlier, which saves reading a whole page of every room.
const SELECT_EARLIER_EVENTS = prepareStatement(`${WITH_MEMBERSHIPS}, sample AS (${buildEarlierEventsSql('0', SAMPLED_EVENTS_PER_ROOM)})
    ${buildEarlierEventsSql(`(SELECT min(position) FROM sample HAVING count(*) = ${HISTORY_PAGE_SIZE})`, HISTORY_PAGE_SIZE)}`);

const SELECT_UNREAD_EVENTS = prepareStatement(`${WITH_MEMBERSHIPS}
    SELECT event_id FROM memberships WHERE membership = 'invite'
    UNION ALL
    SELECT activity.event_id FROM memberships JOIN rooms USING (room_id), LATERAL (
        SELECT event_id FROM events WHERE room_id = rooms.room_id AND history_position = activity_position AND history_offset = 0 LIMIT 1
    ) activity
    WHERE membership = 'join' AND activity_position > greatest(
        position, (SELECT max(history_position) FROM ${RECEIPT_TARGETS} WHERE room_id = rooms.room_id AND user_id = $1)
    )
    LIMIT ${MAX_UNREAD_ROOMS}`);

/** Lists one page of the user's open invites and the events of their joined rooms, oldest first. */
export function listNewEvents(database: SqlExecutor, userId: string, after: number, upTo: number): Promise<TimelineEntry[]> {
    return database.query(SELECT_NEW_EVENTS, [userId, after, upTo]);
}

/** Lists one page of the events that the user's joined rooms have had since the join and before `before`, newest first. */
export function listEarlierEvents(database: SqlExecutor, userId: string, before: number): Promise<TimelineEntry[]> {
    return database.query(SELECT_EARLIER_EVENTS, [userId, before]);
}

/** Lists the user's open invites, and the last message of each joined room unless a receipt covers it. */
export async function listUnreadEventIds(database: SqlExecutor, userId: string): Promise<string[]> {
    return (await database.query<{event_id: string}>(SELECT_UNREAD_EVENTS, [userId])).map((row) => row.event_id);
}
