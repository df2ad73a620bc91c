import {EventType} from '@chancery/protocol/events';
import {buildPredecessorIdSql} from '@database/room_creation';
import {PAIR_LIST, VALUE_LIST} from '@database/transaction';

import {addDirectRooms} from './account_data';
import {rememberEncryption} from './encrypted_rooms';
import {storeSyncedMembers} from './members';
import {updateRoomSummaries} from './room_summaries';
import {appendChunks, buildTimelineChunk, deleteTimelines} from './timeline';

import type {StateEvent} from '@client/schemas';
import type {RoomUpdate} from '@client/sync_batch';
import type {SyncedRoomRow} from '@database/rows';
import type {RoomKey, Transaction} from '@database/transaction';

const NAME_SOURCE_COLUMNS = ['hero_ids', 'joined_member_count', 'invited_member_count'] as const;

function findMemberEvent(update: RoomUpdate, userId: string): StateEvent | undefined {
    return update.stateEvents.findLast((event) => event.type === EventType.Member && event.state_key === userId);
}

function buildRoomRow(userId: string, update: RoomUpdate, stored: SyncedRoomRow | undefined, nextPosition: number): SyncedRoomRow {
    const ownEvent = findMemberEvent(update, userId);
    const inviterId = update.membership === 'invite' ? ownEvent?.sender : undefined;
    const heroIds = inviterId === undefined ? update.heroIds : [inviterId];

    // An invite or a knock describes the room afresh.
    const previous = update.membership === 'invite' || update.membership === 'knock' ? undefined : stored;
    return {
        room_id: update.roomId,
        membership: update.membership,
        membership_ts: previous?.membership === update.membership ? previous.membership_ts : ownEvent?.origin_server_ts ?? Date.now(),
        inviter_id: inviterId ?? null,
        hero_ids: heroIds ? JSON.stringify(heroIds) : previous?.hero_ids ?? '[]',
        joined_member_count: update.joinedMemberCount ?? previous?.joined_member_count ?? 0,
        invited_member_count: update.invitedMemberCount ?? previous?.invited_member_count ?? 0,
        external_member_count: update.externalMemberCount ?? previous?.external_member_count ?? 0,
        guest_member_count: update.guestMemberCount ?? previous?.guest_member_count ?? 0,
        next_position: nextPosition,
    };
}

/** After leaving and joining again between two syncs, only the timeline shows that the room is delivered afresh. */
function isNewJoin(update: RoomUpdate, stored: SyncedRoomRow): boolean {
    return update.membership === 'join' && (stored.membership !== 'join' || update.isWholeTimeline);
}

/** A join delivers the room afresh. It replaces the unauthenticated state of an invite and what an earlier stay left behind. */
async function clearJoinedRooms(transaction: Transaction, roomIds: string[]): Promise<void> {
    if (roomIds.length > 0) {
        await transaction.mutate('room_state', `DELETE FROM room_state WHERE room_id IN ${VALUE_LIST}`, roomIds);
        await transaction.mutate('members', `DELETE FROM members WHERE room_id IN ${VALUE_LIST}`, roomIds);
        await deleteTimelines(transaction, roomIds);
    }
}

async function storeRoomState(transaction: Transaction, updates: RoomUpdate[]): Promise<void> {
    const rows = updates.flatMap(({roomId, stateEvents}) => stateEvents.filter((event) => event.type !== EventType.Member).map((event) => ({
        room_id: roomId,
        type: event.type,
        state_key: event.state_key,
        event_id: event.event_id ?? null,
        sender: event.sender,
        content: JSON.stringify(event.content),
    })));
    await transaction.upsertRows('room_state', rows);

    const encryptionRows = rows.filter((row) => row.type === EventType.Encryption && row.state_key === '');
    await rememberEncryption(transaction, encryptionRows.map((row) => ({room_id: row.room_id, content: row.content})));
}

async function deleteRemovedState(transaction: Transaction, updates: RoomUpdate[]): Promise<void> {
    for (const {roomId, removedState} of updates.filter((update) => update.removedState.length > 0)) {
        const keys = removedState.map((entry) => [entry.type, entry.state_key]);
        const userIds = removedState.filter((entry) => entry.type === EventType.Member).map((entry) => entry.state_key);
        await transaction.mutate('room_state', `
            DELETE FROM room_state WHERE room_id = ? AND (type, state_key) IN ${PAIR_LIST}
        `, roomId, keys);
        await transaction.mutate('members', `
            UPDATE members SET membership = NULL WHERE room_id = ? AND user_id IN ${VALUE_LIST}
        `, roomId, userIds);
    }
}

async function storeDirectInvites(transaction: Transaction, userId: string, updates: RoomUpdate[]): Promise<void> {
    await addDirectRooms(transaction, updates.flatMap((update) => {
        const invite = update.membership === 'invite' ? findMemberEvent(update, userId) : undefined;
        return invite?.content.is_direct === true ? {room_id: update.roomId, user_id: invite.sender} : [];
    }));
}

/** Whether an upgraded room is listed depends on the account's membership in its successor. */
async function markPredecessorsChanged(transaction: Transaction, roomIds: string[]): Promise<void> {
    if (roomIds.length > 0) {
        const sql = `SELECT room_id FROM rooms WHERE room_id IN (SELECT ${buildPredecessorIdSql('value')} FROM json_each(?))`;
        (await transaction.query<RoomKey>(sql, roomIds)).forEach((room) => transaction.changes.add('rooms', room.room_id));
    }
}

/** Stores the rooms of one sync response. The number of statements does not depend on the number of rooms or events. */
export async function storeRoomUpdates(transaction: Transaction, userId: string, updates: RoomUpdate[]): Promise<void> {
    if (updates.length === 0) {
        return;
    }

    const roomIds = updates.map((update) => update.roomId);
    const storedRows = await transaction.query<SyncedRoomRow>(`SELECT * FROM rooms WHERE room_id IN ${VALUE_LIST}`, roomIds);
    const storedRooms = new Map(storedRows.map((row) => [row.room_id, row]));
    const rooms = updates.map((update) => {
        const stored = storedRooms.get(update.roomId);
        const chunk = buildTimelineChunk(update, stored);
        return {update, stored, chunk, row: buildRoomRow(userId, update, stored, chunk.nextPosition)};
    });

    for (const {stored, row} of rooms) {
        if (NAME_SOURCE_COLUMNS.some((column) => row[column] !== stored?.[column])) {
            transaction.changes.add('members', row.room_id);
        }
    }

    const changedRooms = rooms.filter(({stored, row}) => row.membership !== stored?.membership);
    const joinedRooms = rooms.filter(({update, stored}) => stored && isNewJoin(update, stored));
    await clearJoinedRooms(transaction, joinedRooms.map(({row}) => row.room_id));
    await transaction.upsertRows('rooms', rooms.map(({row}) => row));
    await deleteRemovedState(transaction, updates);
    await storeRoomState(transaction, updates);
    await markPredecessorsChanged(transaction, changedRooms.map(({row}) => row.room_id));
    await storeSyncedMembers(transaction, updates);
    await storeDirectInvites(transaction, userId, updates);
    await appendChunks(transaction, userId, rooms.map(({chunk}) => chunk));
    await updateRoomSummaries(transaction);
}
