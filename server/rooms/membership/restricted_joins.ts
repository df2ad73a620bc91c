import {JOIN_RULES_TUPLE} from '#rooms/protocol/pdu';
import {loadPowerLevels, loadStateEvent} from '#rooms/room_state';
import {MatrixError} from '@chancery/protocol/errors';
import {isJsonObject} from '@chancery/protocol/events';
import {getServerName, isRoomId} from '@chancery/protocol/identifiers';
import {getUserLevel} from '@chancery/protocol/power_levels';

import type {RoomGraph} from '#rooms/room_graph';
import type {EventReader} from '#rooms/store/event_store';
import type {RoomView} from '#rooms/store/room_draft';

export const MAX_ALLOWED_ROOMS = 100;

/** Returns the rooms whose members may join `room`, or undefined if its join rule is not a restricted one. */
export async function loadAllowedRoomIds(reader: EventReader, room: RoomView): Promise<string[] | undefined> {
    const {version} = room.head;
    const {join_rule: joinRule, allow} = (await loadStateEvent(reader, room, JOIN_RULES_TUPLE))?.pdu.content ?? {};
    const isRestricted = (joinRule === 'restricted' && version.hasRestrictedJoins) ||
        (joinRule === 'knock_restricted' && version.hasKnockRestrictedJoins);
    if (!isRestricted) {
        return undefined;
    }

    const conditions = Array.isArray(allow) ? allow.filter(isJsonObject) : [];
    const roomIds = conditions.filter(({type}) => type === 'm.room_membership').map((condition) => condition.room_id);
    return roomIds.filter(isRoomId).slice(0, MAX_ALLOWED_ROOMS);
}

/**
 * Returns the local member who vouches for the join of `userId`, or undefined if the join needs nobody to.
 * Throws the errors of `make_join` if the room is restricted and this server cannot or will not vouch.
 */
export async function findJoinAuthoriser(
    graph: RoomGraph,
    room: RoomView,
    userId: string,
    reader: EventReader = graph.events,
): Promise<string | undefined> {
    const {states, currentStateId} = room;
    const allowedRoomIds = await loadAllowedRoomIds(reader, room);
    if (!allowedRoomIds || ['join', 'invite', 'ban'].includes(states.getMembership(currentStateId, userId))) {
        return undefined;
    }

    const allowedRooms = await graph.rooms.getRooms(allowedRoomIds);
    const knownRooms = allowedRooms.filter(({isResident}) => isResident);
    const isLocal = (memberId: string) => getServerName(memberId) === graph.signingKey.serverName;
    if (!knownRooms.some((allowed) => allowed.states.getMembership(allowed.currentStateId, userId) === 'join')) {
        if (knownRooms.length < allowedRooms.length && !isLocal(userId)) {
            throw new MatrixError(400, 'M_UNABLE_TO_AUTHORISE_JOIN', 'This server is not in every room that the join rule allows');
        }
        throw new MatrixError(403, 'M_FORBIDDEN', `${userId} is in none of the rooms that the join rule allows`);
    }

    const levels = await loadPowerLevels(reader, room);
    const authoriser = states.iterateMembers(currentStateId).
        find((member) => member.value === 'join' && isLocal(member.userId) && getUserLevel(levels, member.userId) >= levels.invite);
    if (!authoriser) {
        throw new MatrixError(400, 'M_UNABLE_TO_GRANT_JOIN', 'No member on this server has the power to invite');
    }
    return authoriser.userId;
}
