// Sync loads members lazily, but a room key must reach every member. So the complete list is fetched on demand, kept
// current by sync, and marked incomplete whenever sync may have omitted a change.

import {EventType} from '@chancery/protocol/events';
import {isUserId, parseOpaqueId} from '@chancery/protocol/identifiers';
import {MAX_DISPLAY_NAME_LENGTH} from '@chancery/protocol/limits';
import {toMxcUri} from '@chancery/protocol/media_api';
import {VALUE_LIST} from '@database/transaction';
import {getNameKey, sanitizeLabel} from '@utils/untrusted_text';

import {requestKeyRotation} from './encrypted_rooms';
import {updateRoomSummaries} from './room_summaries';

import type {StateEvent} from '@client/schemas';
import type {RoomUpdate} from '@client/sync_batch';
import type {MemberRow} from '@database/rows';
import type {Transaction} from '@database/transaction';

function toMemberRows(roomId: string, events: StateEvent[]): MemberRow[] {
    return events.filter((event) => event.type === EventType.Member && isUserId(event.state_key)).map((event) => {
        const displayName = sanitizeLabel(event.content.displayname, MAX_DISPLAY_NAME_LENGTH);
        return {
            room_id: roomId,
            user_id: event.state_key,
            event_id: event.event_id ?? null,
            membership: parseOpaqueId(event.content.membership) ?? null,
            display_name: displayName ?? null,
            name_key: displayName === undefined ? null : getNameKey(displayName),
            avatar_url: toMxcUri(event.content.avatar_url) ?? null,
        };
    });
}

function mayOmitMemberChanges({membership, isLimited, isWholeTimeline, stateEvents, removedState, timelineEvents}: RoomUpdate): boolean {
    const reportedUserIds = new Set(stateEvents.filter((event) => event.type === EventType.Member).map((event) => event.state_key));
    const hasUnreportedChange = [...timelineEvents, ...removedState].some((event) => {
        return event.type === EventType.Member && event.state_key !== undefined && !reportedUserIds.has(event.state_key);
    });
    return isLimited || isWholeTimeline || membership !== 'join' || hasUnreportedChange;
}

function isDeparture(membership: unknown): boolean {
    return membership === 'leave' || membership === 'ban';
}

/** Other servers omit the profile from the event that ends a membership, so such a row keeps the stored one. */
async function storeMemberRows(transaction: Transaction, rows: MemberRow[]): Promise<string[]> {
    const keepsProfile = (row: MemberRow) => isDeparture(row.membership) && row.display_name === null;
    const partialRows = rows.filter(keepsProfile).map((row) => (
        {room_id: row.room_id, user_id: row.user_id, event_id: row.event_id, membership: row.membership}
    ));
    const changedRoomIds = await transaction.upsertRows('members', rows.filter((row) => !keepsProfile(row)));
    return [...changedRoomIds, ...await transaction.upsertRows('members', partialRows)];
}

/** Names the members who left before this device knew them, from the previous content of the timeline event of their departure. */
export async function storeFormerProfiles(transaction: Transaction, rooms: Array<Pick<RoomUpdate, 'roomId' | 'timelineEvents'>>) {
    const rows = rooms.flatMap(({roomId, timelineEvents}) => toMemberRows(roomId, timelineEvents.
        filter(({content, unsigned}) => isDeparture(content.membership) && !unsigned?.redacted_because).
        map((event) => ({...event, state_key: event.state_key ?? '', content: event.unsigned?.prev_content ?? {}}))));
    await transaction.insertRows('members', rows.map((row) => ({...row, membership: null})), `
        ON CONFLICT DO UPDATE SET display_name = excluded.display_name, name_key = excluded.name_key, avatar_url = excluded.avatar_url
        WHERE display_name IS NULL AND event_id = excluded.event_id
    `);
}

function hasDeparture({stateEvents, timelineEvents}: RoomUpdate): boolean {
    return [...stateEvents, ...timelineEvents].some(({type, content}) => {
        return type === EventType.Member && isDeparture(content.membership);
    });
}

export async function storeSyncedMembers(transaction: Transaction, updates: RoomUpdate[]): Promise<void> {
    const rows = updates.flatMap((update) => toMemberRows(update.roomId, update.stateEvents));
    const changedRoomIds = await storeMemberRows(transaction, rows);
    await storeFormerProfiles(transaction, updates);
    const incompleteRoomIds = updates.filter(mayOmitMemberChanges).map((update) => update.roomId);
    if (changedRoomIds.length === 0 && incompleteRoomIds.length === 0) {
        return;
    }

    await transaction.mutate('rooms', `
        UPDATE rooms SET members_version = members_version + 1, has_all_members = has_all_members AND room_id NOT IN ${VALUE_LIST}
        WHERE room_id IN ${VALUE_LIST}
    `, incompleteRoomIds, [...changedRoomIds, ...incompleteRoomIds]);
    await requestKeyRotation(transaction, [...incompleteRoomIds, ...updates.filter(hasDeparture).map((update) => update.roomId)]);
}

/** Stores the names of unknown senders. A page of history says nothing about current membership. */
export async function storeHistoricalMembers(transaction: Transaction, roomId: string, events: StateEvent[]): Promise<void> {
    const rows = toMemberRows(roomId, events).map((row) => ({...row, membership: null}));
    await transaction.insertRows('members', rows, 'ON CONFLICT DO NOTHING');
}

/** Stores a complete member list, unless sync has changed the members since it was requested at `membersVersion`. */
export async function storeAllMembers(transaction: Transaction, roomId: string, membersVersion: number, events: StateEvent[]) {
    const completeSql = 'UPDATE rooms SET has_all_members = 1 WHERE room_id = ? AND members_version = ? AND has_all_members = 0';
    if ((await transaction.mutate('rooms', completeSql, roomId, membersVersion)).length === 0) {
        return;
    }

    await transaction.mutate('members', 'UPDATE members SET membership = NULL WHERE room_id = ?', roomId);
    await storeMemberRows(transaction, toMemberRows(roomId, events));
    await updateRoomSummaries(transaction);
}
