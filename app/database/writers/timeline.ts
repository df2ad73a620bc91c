// Events are ordered by an integer position within their room. Sync appends at increasing positions. Where it omits
// events, it leaves a range of positions free and records a gap with the server's history token. Paging fills that
// range downwards until it meets a stored event or the start of the room, so it never moves an event.

import {EventType} from '@chancery/protocol/events';
import {toEventRow} from '@database/event_rows';
import {VALUE_LIST} from '@database/transaction';

import {storeHistoricalMembers} from './members';
import {applyRedactions} from './redactions';
import {updateRoomSummaries} from './room_summaries';
import {mergeEchoes} from './send_queue';

import type {HistoryPage} from '@client/rest/rooms';
import type {RoomUpdate} from '@client/sync_batch';
import type {EventRow, GapRow, SyncedRoomRow} from '@database/rows';
import type {Transaction} from '@database/transaction';

export type TimelineChunk = {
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
        WHERE EXISTS (SELECT 1 FROM gaps WHERE room_id = events.room_id AND position > events.position)
    `);

    const redactions = rows.filter((row) => row.type === EventType.Redaction);
    await applyRedactions(transaction, redactions.map((row) => [row.room_id, row.related_event_id]));
}

export async function deleteTimelines(transaction: Transaction, roomIds: string[]): Promise<void> {
    await transaction.mutate('events', `DELETE FROM events WHERE room_id IN ${VALUE_LIST}`, roomIds);
    await transaction.mutate('gaps', `DELETE FROM gaps WHERE room_id IN ${VALUE_LIST}`, roomIds);
}

async function selectMissingEvents(transaction: Transaction, gap: GapRow, page: HistoryPage) {
    const storedRows = await transaction.query<Pick<EventRow, 'event_id' | 'position'>>(
        `SELECT event_id, position FROM events WHERE room_id = ? AND event_id IN ${VALUE_LIST}`,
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
    await transaction.insertRows('events', rows, 'ON CONFLICT DO NOTHING');
    await storeHistoricalMembers(transaction, roomId, page.members);

    // Sync may have delivered the redaction of an event of this page while the page was in flight.
    await applyRedactions(transaction, rows.map((row) => [roomId, row.type === EventType.Redaction ? row.related_event_id : row.event_id]));
    await updateRoomSummaries(transaction);
}
