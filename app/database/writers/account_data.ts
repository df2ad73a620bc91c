import {EventType} from '@chancery/protocol/events';
import {isRoomId} from '@chancery/protocol/identifiers';
import {readIgnoredUserIds} from '@database/ignored_users';
import {GLOBAL_ROOM_ID} from '@database/rows';

import {applyIgnoreListChange} from './ignored_users';
import {updateRoomSummaries} from './room_summaries';

import type {BasicEvent, JsonObject} from '@chancery/protocol/events';
import type {SyncBatch} from '@client/sync_batch';
import type {DirectRoomRow} from '@database/rows';
import type {Transaction} from '@database/transaction';

type DirectRoom = Pick<DirectRoomRow, 'room_id' | 'user_id'>;

function toAccountDataRows(roomId: string, events: BasicEvent[]) {
    return events.map((event) => ({room_id: roomId, type: event.type, content: JSON.stringify(event.content)}));
}

/** Records direct rooms that `m.direct` does not list yet. */
export async function addDirectRooms(transaction: Transaction, rooms: DirectRoom[]): Promise<void> {
    await transaction.insertRows('direct_rooms', rooms.map((room) => ({...room, is_published: 0})), 'ON CONFLICT DO NOTHING');
}

export async function markDirectRoomsPublished(transaction: Transaction, rooms: DirectRoom[]): Promise<void> {
    await transaction.upsertRows('direct_rooms', rooms.map((room) => ({...room, is_published: 1})));
}

async function replacePublishedDirectRooms(transaction: Transaction, content: JsonObject): Promise<void> {
    const rooms = Object.entries(content).flatMap(([userId, roomIds]) => {
        return Array.isArray(roomIds) ? roomIds.filter(isRoomId).map((roomId) => ({room_id: roomId, user_id: userId})) : [];
    });
    await transaction.mutate('direct_rooms', 'DELETE FROM direct_rooms WHERE is_published = 1');
    await markDirectRoomsPublished(transaction, rooms);
}

export async function storeAccountData(transaction: Transaction, batch: SyncBatch): Promise<void> {
    const hasIgnoreList = batch.accountData.some((event) => event.type === EventType.IgnoredUserList);
    const previousIgnoredIds = hasIgnoreList ? await readIgnoredUserIds(transaction) : undefined;
    await transaction.upsertRows('account_data', [
        ...toAccountDataRows(GLOBAL_ROOM_ID, batch.accountData),
        ...batch.rooms.flatMap((room) => toAccountDataRows(room.roomId, room.accountData)),
    ]);

    if (previousIgnoredIds) {
        await applyIgnoreListChange(transaction, previousIgnoredIds);
        await updateRoomSummaries(transaction);
    }

    const directEvent = batch.accountData.findLast((event) => event.type === EventType.Direct);
    if (directEvent) {
        await replacePublishedDirectRooms(transaction, directEvent.content);
    }
}
