import {getStateTuple, toMemberTuple} from '#rooms/protocol/pdu';
import {isStateEntry} from '#rooms/store/state_history';

import type {Room} from '#rooms/store/room';
import type {StateEntry} from '#rooms/store/state_history';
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

/** Returns the entries of `stateId` that the client lacks. With lazy loading, those include the member events of `userIds`. */
function selectEntries({room, after}: RoomRange, {filter, fullState}: SyncRequest, stateId: number, userIds: string[]): StateEntry[] {
    const {states} = room;
    const changes = after === 0 ? [] : states.diffStates(room.getStateIdAt(after), stateId);
    const needsFullState = after === 0 || fullState;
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
    const timelineTuples = new Set(timeline.map(({pdu}) => getStateTuple(pdu)).filter((tuple) => tuple !== undefined));
    const firstPosition = timeline[0]?.order?.position;
    if (request.useStateAfter || timelineTuples.size === 0 || firstPosition === undefined) {
        return endEntries;
    }

    return [
        ...selectEntries(range, request, room.getStateIdAt(firstPosition - 1), userIds).filter(({tuple}) => timelineTuples.has(tuple)),
        ...endEntries.filter(({tuple}) => !timelineTuples.has(tuple)),
    ];
}
