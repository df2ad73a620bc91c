// Events are ordered by an integer position within their room. Sync appends at increasing positions. Where it omits
// events, it leaves a range of positions free and records a gap with the server's history token. Paging fills that
// range downwards until it meets a stored event or the start of the room, so it never moves an event.
//
// An event that is fetched by its ID, such as a quoted or pinned message, is detached: it has no position until paging reaches it.

import {toEventRow} from '@database/event_rows';
import {IGNORED_USER_IDS_SQL} from '@database/ignored_users';
import {VALUE_LIST} from '@database/transaction';

import {storeFormerProfiles, storeHistoricalMembers} from './members';
import {applyRedactions, eraseEvents} from './redactions';
import {updateRoomSummaries} from './room_summaries';
import {mergeEchoes} from './send_queue';

import type {HistoryPage} from '@client/rest/rooms';
import type {RoomUpdate} from '@client/sync_batch';
import type {EventRow, GapRow, SyncedRoomRow} from '@database/rows';
import type {SqlParameter, Transaction} from '@database/transaction';

type TimelineChunk = {
    gap?: GapRow;
    events: EventRow[];
    nextPosition: number;
};

const GAP_CAPACITY = 2 ** 28;

export function buildTimelineChunk(update: RoomUpdate, storedRoom: SyncedRoomRow | undefined): TimelineChunk {
    const {roomId, timelineEvents, historyToken} = update;
    const isContinuous = storedRoom?.membership === 'join' && !update.isLimited;
    const hasGap = !isContinuous && historyToken !== undefined && !update.isWholeTimeline;
    const firstPosition = (storedRoom?.next_position ?? 0) + (hasGap ? GAP_CAPACITY : 0);
    return {
        gap: hasGap ? {room_id: roomId, position: firstPosition - 1, token: historyToken} : undefined,
        events: timelineEvents.map((event, index) => toEventRow(roomId, firstPosition + index, event)),
        nextPosition: firstPosition + timelineEvents.length,
    };
}

export async function appendChunks(transaction: Transaction, userId: string, chunks: TimelineChunk[]): Promise<void> {
    const rows = await mergeEchoes(transaction, userId, chunks.flatMap((chunk) => chunk.events));
    await transaction.insertRows('gaps', chunks.flatMap((chunk) => chunk.gap ?? []));

    // An event that is repeated after a gap moves there, because the gap's token precedes it.
    await transaction.insertRows('events', rows, `
        ON CONFLICT DO UPDATE SET position = excluded.position
        WHERE events.position IS NULL OR EXISTS (SELECT 1 FROM gaps WHERE room_id = events.room_id AND position > events.position)
    `);
    await applyRedactions(transaction, rows);
}

/** The device may never receive the redaction of an event that it has deleted, so the event's text counts as erased. */
async function deleteEvents(transaction: Transaction, selectionSql: string, ...parameters: SqlParameter[]): Promise<void> {
    const roomIds = await transaction.mutate('events', `DELETE FROM ${selectionSql}`, ...parameters);
    transaction.hasErasedText ||= roomIds.length > 0;
}

export async function deleteTimelines(transaction: Transaction, roomIds: string[]): Promise<void> {
    await deleteEvents(transaction, `events WHERE room_id IN ${VALUE_LIST}`, roomIds);
    await transaction.mutate('gaps', `DELETE FROM gaps WHERE room_id IN ${VALUE_LIST}`, roomIds);
}

async function selectMissingEvents(transaction: Transaction, gap: GapRow, page: HistoryPage) {
    const storedRows = await transaction.query<Pick<EventRow, 'event_id' | 'position'>>(
        `SELECT event_id, position FROM events WHERE room_id = ? AND event_id IN ${VALUE_LIST} AND position IS NOT NULL`,
        gap.room_id,
        page.events.map((event) => event.event_id),
    );
    const positions = new Map(storedRows.map((row) => [row.event_id, row.position]));
    const endIndex = page.events.findIndex((event) => (positions.get(event.event_id) ?? Infinity) < gap.position);
    const gapEvents = endIndex === -1 ? page.events : page.events.slice(0, endIndex);
    return {events: gapEvents.filter((event) => !positions.has(event.event_id)), isGapClosed: endIndex !== -1};
}

/** Stores the page that `gap.token` returned. Does nothing if `gap` has changed since. */
export async function storeHistoryPage(transaction: Transaction, userId: string, gap: GapRow, page: HistoryPage): Promise<void> {
    const {room_id: roomId, position, token} = gap;
    const deleteGapSql = 'DELETE FROM gaps WHERE room_id = ? AND position = ? AND token = ?';
    if ((await transaction.mutate('gaps', deleteGapSql, roomId, position, token)).length === 0) {
        return;
    }

    const {events, isGapClosed} = await selectMissingEvents(transaction, gap, page);
    if (!isGapClosed && page.nextToken !== undefined && page.nextToken !== token) {
        await transaction.insertRows('gaps', [{room_id: roomId, position: position - events.length, token: page.nextToken}]);
    }

    const rows = await mergeEchoes(transaction, userId, events.map((event, index) => toEventRow(roomId, position - index, event)));
    await transaction.insertRows('events', rows, 'ON CONFLICT DO UPDATE SET position = excluded.position WHERE events.position IS NULL');
    await storeHistoricalMembers(transaction, roomId, page.members);
    await storeFormerProfiles(transaction, [{roomId, timelineEvents: events}]);
    await applyRedactions(transaction, rows);
    await updateRoomSummaries(transaction);
}

/** Stores the events of `page` that the device lacks, without positions. Resolves to a row for each event of `page`. */
export async function storeDetachedEvents(transaction: Transaction, roomId: string, page: HistoryPage): Promise<EventRow[]> {
    const rows = page.events.map((event) => toEventRow(roomId, null, event));
    await transaction.insertRows('events', rows, 'ON CONFLICT DO NOTHING');
    await storeHistoricalMembers(transaction, roomId, page.members);
    await applyRedactions(transaction, rows);
    await updateRoomSummaries(transaction);
    return rows;
}

/** `page` holds every event that was related to `eventId` when the room's `next_position` was `position`. */
export async function storeAllRelations(transaction: Transaction, roomId: string, eventId: string, page: HistoryPage, position: number) {
    await storeDetachedEvents(transaction, roomId, page);

    // The server omits a related event once it is redacted, and the redaction may lie in a gap. A detached event may also be
    // newer than `page`, so it is deleted, which lets sync store it again. The server also omits the events of ignored users.
    const omittedSql = `
        events WHERE room_id = ? AND related_event_id = ? AND category = 'hidden' AND relation_type IS NOT NULL
            AND event_id NOT IN ${VALUE_LIST} AND sender NOT IN ${IGNORED_USER_IDS_SQL}
    `;
    const parameters = [roomId, eventId, page.events.map((event) => event.event_id)];
    const redactedSql = `SELECT event_id FROM ${omittedSql} AND position < ?`;
    const redactedRows = await transaction.query<Pick<EventRow, 'event_id'>>(redactedSql, ...parameters, position);
    await eraseEvents(transaction, redactedRows.map((row) => [roomId, row.event_id]));
    await deleteEvents(transaction, `${omittedSql} AND position IS NULL`, ...parameters);
    await transaction.mutate('events', `
        UPDATE events SET relations_position = ? WHERE room_id = ? AND event_id = ?
    `, position, roomId, eventId);
}
