/** Confines guests to their own rooms and those rooms' members. */
import {filterRoomPeers, listMembershipChangesInRoom} from '#rooms/membership/membership_queries';
import {MatrixError} from '@chancery/protocol/errors';
import {isGuestUser} from '@chancery/protocol/guest_api';
import {isRoomId, isUserId} from '@chancery/protocol/identifiers';

import type {SqlExecutor} from '#database/sql';
import type {Membership} from '@chancery/protocol/events';

/**
 * - `open`: the handler touches only the guest's own data, or limits other users with `filterReachableUsers`.
 * - `own_rooms`: the guest is joined or invited to the room in the path.
 * - `room_peers`: the user in the path is the guest, or is in one of the guest's rooms.
 */
export type GuestScope = 'open' | 'own_rooms' | 'room_peers';

const CURRENT_MEMBERSHIPS: Membership[] = ['join', 'invite'];

/** The public keys of former members are needed to check the messages that they sent. */
export const CURRENT_AND_FORMER_MEMBERSHIPS: Membership[] = [...CURRENT_MEMBERSHIPS, 'leave', 'ban'];

export function createGuestForbiddenError(): MatrixError {
    return new MatrixError(403, 'M_GUEST_ACCESS_FORBIDDEN', 'This request is not available to guests');
}

/** For a guest, keeps their own entry and those of users with one of `memberships` in their rooms. For others, keeps all. */
export async function filterReachableUsers<Value>(
    database: SqlExecutor,
    requesterId: string,
    valuesByUser: Map<string, Value>,
    memberships = CURRENT_MEMBERSHIPS,
): Promise<Map<string, Value>> {
    if (!isGuestUser(requesterId)) {
        return valuesByUser;
    }

    const peerIds = await filterRoomPeers(database, requesterId, [...valuesByUser.keys()], CURRENT_MEMBERSHIPS, memberships);
    return new Map(valuesByUser.entries().filter(([userId]) => userId === requesterId || peerIds.has(userId)));
}

async function isOwnRoom(database: SqlExecutor, guestId: string, roomId: unknown): Promise<boolean> {
    const changes = isRoomId(roomId) ? await listMembershipChangesInRoom(database, guestId, roomId) : [];
    return CURRENT_MEMBERSHIPS.includes(changes.at(-1)?.membership ?? 'leave');
}

async function isRoomPeer(database: SqlExecutor, guestId: string, userId: unknown): Promise<boolean> {
    return isUserId(userId) && (await filterReachableUsers(database, guestId, new Map([[userId, undefined]]))).has(userId);
}

/** Rejects with a 403 unless the path parameters are within `scope`. Without a scope it always rejects. */
export async function assertWithinGuestScope(
    database: SqlExecutor,
    guestId: string,
    scope: GuestScope | undefined,
    {roomId, roomIdOrAlias, userId}: Record<string, unknown>,
): Promise<void> {
    const isAllowed = scope === 'open' ||
        (scope === 'own_rooms' && await isOwnRoom(database, guestId, roomId ?? roomIdOrAlias)) ||
        (scope === 'room_peers' && await isRoomPeer(database, guestId, userId));
    if (!isAllowed) {
        throw createGuestForbiddenError();
    }
}
