/**
 * Decides who may see an event, for every read: sync, history, single events and federation.
 *
 * The rules are Matrix's ("Room History Visibility"), judged by the state before and after the event. In addition, someone
 * who has left sees nothing that arrived later, even on a fork of the graph in which they are still joined.
 */
import {EventType} from '@chancery/protocol/events';
import {getServerName} from '@chancery/protocol/identifiers';
import {parseHistoryVisibility} from '@chancery/protocol/room_settings';

import {toMemberTuple} from './protocol/pdu.ts';
import {createNotInRoomError, HISTORY_VISIBILITY_TUPLE} from './room_state.ts';

import type {MembershipChange} from '#rooms/membership/membership_queries';
import type {Room} from './store/room.ts';
import type {StoredEvent} from './store/stored_event.ts';
import type {HistoryVisibility} from '@chancery/protocol/events';

export type Viewer = {
    room: Room;

    /** Absent for a server. */
    userId?: string;

    /** The stream position at which the viewer last stopped being joined: infinite while joined, and 0 if it never was. */
    joinedUntil: number;
    getMembership: (stateId: number) => string | undefined;
};

export function getHistoryVisibility({states}: Room, stateId: number): HistoryVisibility {
    return parseHistoryVisibility(states.getEntry(stateId, HISTORY_VISIBILITY_TUPLE)?.value);
}

/** Computes `Viewer.joinedUntil` from a user's transitions in one room, oldest first. */
export function getJoinedUntil(changes: MembershipChange[]): number {
    const lastJoinIndex = changes.findLastIndex(({membership}) => membership === 'join');
    return lastJoinIndex === -1 ? 0 : changes[lastJoinIndex + 1]?.position ?? Infinity;
}

export function createUserViewer(room: Room, userId: string, joinedUntil: number): Viewer {
    const memberTuple = toMemberTuple(userId);
    return {room, userId, joinedUntil, getMembership: (stateId) => room.states.getEntry(stateId, memberTuple)?.value};
}

function findServerMembership(room: Room, serverName: string, stateId: number): string {
    let membership = 'leave';
    for (const {userId, value} of room.states.iterateMembers(stateId)) {
        if ((value === 'join' || value === 'invite') && getServerName(userId) === serverName) {
            membership = value;
        }
        if (membership === 'join') {
            break;
        }
    }
    return membership;
}

/** A server sees what any of its users may see. */
export function createServerViewer(room: Room, serverName: string): Viewer {
    const membershipsByState = new Map<number, string>();
    const getMembership = (stateId: number) => {
        const membership = membershipsByState.get(stateId) ?? findServerMembership(room, serverName, stateId);
        membershipsByState.set(stateId, membership);
        return membership;
    };
    return {room, joinedUntil: getMembership(room.currentStateId) === 'join' ? Infinity : 0, getMembership};
}

export function isStateVisible(viewer: Viewer, stateId: number, position: number): boolean {
    const visibility = getHistoryVisibility(viewer.room, stateId);
    if (visibility === 'world_readable') {
        return true;
    }

    // A server that has left still needs the events up to its leaving, to complete its copy of the graph.
    const wasJoinedLater = position <= viewer.joinedUntil;
    if (!wasJoinedLater && viewer.userId !== undefined) {
        return false;
    }
    if (visibility === 'shared' && wasJoinedLater) {
        return true;
    }

    const membership = viewer.getMembership(stateId);
    return membership === 'join' || (membership === 'invite' && visibility === 'invited');
}

export function canSeeEvent(viewer: Viewer, {roomId, pdu, status, state, order}: StoredEvent): boolean {
    // States beyond those loaded belong to a commit that this process has not observed yet.
    if (roomId !== viewer.room.roomId || status === 'rejected' || (state && state.after >= viewer.room.firstUncommittedStateId)) {
        return false;
    }

    const endsMembership = pdu.type === EventType.Member && (pdu.content.membership === 'leave' || pdu.content.membership === 'ban');
    if (endsMembership && pdu.state_key === viewer.userId && status !== 'soft_failed') {
        return true;
    }

    // Servers need soft-failed events to complete their graphs. Users see only the history.
    if (!state || (!order && viewer.userId !== undefined)) {
        return false;
    }
    const position = order?.position ?? Number.MAX_SAFE_INTEGER;
    return isStateVisible(viewer, state.after, position) || isStateVisible(viewer, state.before, position);
}

/** Returns the last stream position at which the viewer may read the room, or 0 if it may read nothing. */
export function findReadablePosition({room, joinedUntil}: Viewer): number {
    return getHistoryVisibility(room, room.currentStateId) === 'world_readable' ? Infinity : joinedUntil;
}

/** Like `findReadablePosition`, but throws a 403 if `viewer` may read nothing. */
export function getReadablePosition(viewer: Viewer): number {
    const position = findReadablePosition(viewer);
    if (position === 0) {
        throw createNotInRoomError(viewer.userId ?? 'The server');
    }
    return position;
}
