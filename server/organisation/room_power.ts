import {appendLocalEvent} from '#rooms/admission/local_events';
import {ACTIVE_MEMBERSHIPS} from '#rooms/membership/room_entry';
import {CREATE_TUPLE, POWER_LEVELS_TUPLE} from '#rooms/protocol/pdu';
import {loadPowerLevels, loadStateEvent} from '#rooms/room_state';
import {EventType} from '@chancery/protocol/events';
import {isGuestUser} from '@chancery/protocol/guest_api';
import {getServerName} from '@chancery/protocol/identifiers';
import {ADMIN_LEVEL, getRequiredLevel, getUserLevel} from '@chancery/protocol/power_levels';

import type {SqlExecutor} from '#database/sql';
import type {RoomBatch} from '#rooms/store/room_batch';
import type {RoomView} from '#rooms/store/room_draft';
import type {Membership} from '@chancery/protocol/events';
import type {PowerLevels} from '@chancery/protocol/power_levels';

const SELECT_FIRST_STAFF_MEMBER = `
    SELECT user_id FROM unnest($1::text[]) WITH ORDINALITY AS candidate (user_id, rank) JOIN users USING (user_id)
    WHERE locked_ts IS NULL AND deactivated_ts IS NULL
    ORDER BY rank LIMIT 1
`;

export type MemberAddress = {roomId: string; userId: string};

export function hasActiveMembership(room: RoomView, userId: string): boolean {
    return ACTIVE_MEMBERSHIPS.has(room.states.getMembership(room.currentStateId, userId));
}

/** Orders the users who have `membership` by descending power level. Equal levels keep the order of arrival. */
export function rankMembers(room: RoomView, levels: PowerLevels, membership: Membership = 'join'): string[] {
    const getRank = (userId: string) => Math.min(getUserLevel(levels, userId), Number.MAX_VALUE);
    return room.states.iterateMembers(room.currentStateId).
        filter(({value}) => value === membership).
        map(({userId}) => userId).
        toArray().
        sort((left, right) => getRank(right) - getRank(left));
}

/** Returns the most powerful joined user of `serverName`. */
export function findLocalSender(room: RoomView, levels: PowerLevels, serverName: string): string | undefined {
    return rankMembers(room, levels).find((userId) => getServerName(userId) === serverName);
}

/** A room's admin can change its power levels, for which a room may require more than `ADMIN_LEVEL`. */
export function getAdminLevel(levels: PowerLevels): number {
    return Math.max(ADMIN_LEVEL, getRequiredLevel(levels, EventType.PowerLevels, true));
}

export function listRoomAdmins(room: RoomView, levels: PowerLevels): string[] {
    return rankMembers(room, levels).filter((userId) => getUserLevel(levels, userId) >= getAdminLevel(levels));
}

export async function appendPowerLevel(batch: RoomBatch, room: RoomView, sender: string, userId: string, level: number): Promise<void> {
    const {users} = await loadPowerLevels(batch, room);
    const current = await loadStateEvent(batch, room, POWER_LEVELS_TUPLE);
    const content = {...current?.pdu.content, users: {...users, [userId]: level}};
    await appendLocalEvent(batch, room, {type: EventType.PowerLevels, state_key: '', sender, content});
}

/** A staff member is a local account that is neither a guest, locked nor deactivated. */
async function findFirstStaffMember(executor: SqlExecutor, userIds: string[]): Promise<string | undefined> {
    const [row] = await executor.query<{user_id: string}>(SELECT_FIRST_STAFF_MEMBER, [userIds.filter((userId) => !isGuestUser(userId))]);
    return row?.user_id;
}

async function findSuccessor(batch: RoomBatch, room: RoomView, levels: PowerLevels, leaverId: string): Promise<string | undefined> {
    const isLocal = (userId: string) => getServerName(userId) === batch.signingKey.serverName;
    const admins = listRoomAdmins(room, levels);
    const otherAdmins = admins.filter((userId) => userId !== leaverId);
    if (!admins.includes(leaverId) || await findFirstStaffMember(batch.transaction, otherAdmins) !== undefined) {
        return undefined;
    }

    const joinedIds = rankMembers(room, levels).filter((userId) => userId !== leaverId);
    const staffId = await findFirstStaffMember(batch.transaction, joinedIds);
    if (otherAdmins.length === 0) {
        return staffId ?? joinedIds[0] ?? rankMembers(room, levels, 'invite')[0];
    }
    if (otherAdmins.every(isLocal)) {
        return staffId;
    }

    // A remote admin remains. The organisation keeps control of its own rooms, and appoints nobody in a partner's.
    const createEvent = await loadStateEvent(batch, room, CREATE_TUPLE);
    return createEvent && isLocal(createEvent.pdu.sender) ? staffId : undefined;
}

/** If the room would lack an admin without the local user `leaverId`, promotes another member in that user's name. */
export async function promoteSuccessor(batch: RoomBatch, room: RoomView, leaverId: string): Promise<void> {
    const levels = await loadPowerLevels(batch, room);
    const successorId = await findSuccessor(batch, room, levels, leaverId);
    if (successorId !== undefined && getUserLevel(levels, successorId) < getAdminLevel(levels)) {
        await appendPowerLevel(batch, room, leaverId, successorId, getAdminLevel(levels));
    }
}
