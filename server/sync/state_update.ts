import {getStateTuple, toMemberTuple} from '#rooms/protocol/pdu';
import {isStateEntry} from '#rooms/store/state_history';

import type {Room} from '#rooms/store/room';
import type {StateChange, StateEntry} from '#rooms/store/state_history';
import type {StoredEvent} from '#rooms/store/stored_event';
import type {RoomRange, SyncRequest} from './types.ts';
import type {SyncRoomSummary} from '@chancery/protocol/sync';

const HERO_COUNT = 5;

function listHeroes(room: Room, stateId: number, ownUserId: string, memberships: Array<string | undefined>): string[] {
    return room.states.iterateMembers(stateId).
        filter(({userId, value}) => userId !== ownUserId && memberships.includes(value)).
        take(HERO_COUNT).
        map(({userId}) => userId).
        toArray();
}

export function buildRoomSummary(room: Room, stateId: number, userId: string): SyncRoomSummary {
    const {joined, invited, external, guests} = room.states.getMemberCounts(stateId);
    return {
        'm.heroes': listHeroes(room, stateId, userId, joined + invited > 1 ? ['join', 'invite'] : ['leave', 'ban']),
        'm.joined_member_count': joined,
        'm.invited_member_count': invited,
        'app.chancery.external_member_count': external,
        'app.chancery.guest_member_count': guests,
    };
}

export function hasStateChanged({room, after, upTo}: RoomRange): boolean {
    return room.getStateIdAt(after) !== room.getStateIdAt(upTo);
}

/** Returns the changes from the state that the client has to `stateId`, and none for a room that is new to it. */
export function listStateChanges({room, after, upTo}: RoomRange, stateId = room.getStateIdAt(upTo)): StateChange[] {
    const startId = room.getStateIdAt(after);
    return after === 0 || startId === stateId ? [] : room.states.diffStates(startId, stateId);
}

/** Returns the entries of `stateId` that the client lacks. With lazy loading, those include the member events of `userIds`. */
function selectEntries(range: RoomRange, {filter, fullState}: SyncRequest, stateId: number, userIds: string[]): StateEntry[] {
    const {states} = range.room;
    const changes = listStateChanges(range, stateId);
    const needsFullState = range.after === 0 || fullState;
    if (!filter.room.state.lazy_load_members) {
        return needsFullState ? states.listEntries(stateId) : changes.filter(isStateEntry);
    }

    const entries = [
        ...needsFullState ? states.listNonMemberEntries(stateId) : [],
        ...changes,
        ...[...new Set(userIds)].map((userId) => states.getEntry(stateId, toMemberTuple(userId))),
    ];
    return [...new Set(entries)].filter(isStateEntry);
}

/** Returns the contents of `state_after`, or of `state`, which takes a client to the same state once it has applied `timeline`. */
export function selectStateUpdate(range: RoomRange, request: SyncRequest, timeline: StoredEvent[], heroes: string[]): StateEntry[] {
    const {room, after, upTo} = range;
    const ownUserIds = after === 0 || request.fullState ? [request.requester.userId] : [];
    const userIds = [...ownUserIds, ...heroes, ...timeline.map(({pdu}) => pdu.sender)];
    const endEntries = selectEntries(range, request, room.getStateIdAt(upTo), userIds);
    const firstPosition = timeline[0]?.order?.position;
    if (request.useStateAfter || timeline.every(({pdu}) => pdu.state_key === undefined) || firstPosition === undefined) {
        return endEntries;
    }

    const timelineTuples = new Set(timeline.map(({pdu}) => getStateTuple(pdu)));
    return [
        ...selectEntries(range, request, room.getStateIdAt(firstPosition - 1), userIds).filter(({tuple}) => timelineTuples.has(tuple)),
        ...endEntries.filter(({tuple}) => !timelineTuples.has(tuple)),
    ];
}
