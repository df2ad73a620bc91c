import {CREATE_TUPLE, getStateTuple} from '#rooms/protocol/pdu';
import {resolveState} from '#rooms/protocol/state_resolution';
import {EMPTY_STATE_ID, toStateEntry} from '#rooms/store/state_history';
import {isAuthorised} from '#rooms/store/stored_event';
import {MatrixError} from '@chancery/protocol/errors';

import type {Pdu, StateMap} from '#rooms/protocol/pdu';
import type {RoomBatch} from '#rooms/store/room_batch';
import type {RoomDraft} from '#rooms/store/room_draft';
import type {StateChange} from '#rooms/store/state_history';

export type StateBefore = {
    stateId: number;

    /** The `prev_events` that are unknown or outliers. */
    missingEventIds: string[];
};

/** Entries of `stateMap` that name an unknown or rejected event, or an event of another room or tuple, are left out. */
async function diffStateMap(batch: RoomBatch, room: RoomDraft, parentId: number, stateMap: StateMap): Promise<StateChange[]> {
    const parentMap = room.states.getStateMap(parentId);
    const tuples = [...new Set([...stateMap.keys(), ...parentMap.keys()])].filter((tuple) => stateMap.get(tuple) !== parentMap.get(tuple));
    const events = await batch.getEvents(tuples.flatMap((tuple) => stateMap.get(tuple) ?? []));
    return tuples.map((tuple) => {
        const event = events.get(stateMap.get(tuple) ?? '');
        const isValid = event?.roomId === room.roomId && isAuthorised(event) && getStateTuple(event.pdu) === tuple;
        return isValid ? toStateEntry(tuple, event) : {tuple};
    });
}

/** Resolves `stateIds`, and returns the result as changes to `parentId`. */
export async function resolveToChanges(batch: RoomBatch, room: RoomDraft, stateIds: number[], parentId: number): Promise<StateChange[]> {
    const [firstId = EMPTY_STATE_ID, ...otherIds] = stateIds;
    if (otherIds.every((stateId) => room.states.diffStates(firstId, stateId).length === 0)) {
        return room.states.diffStates(parentId, firstId);
    }

    const resolved = await resolveState(stateIds.map((stateId) => room.states.getStateMap(stateId)), room.head.version, {
        getEvents: async (eventIds) => [...(await batch.getEvents(eventIds)).values()].filter(isAuthorised),
        getAuthChain: (eventIds) => batch.getAuthChain(eventIds),
    });
    return diffStateMap(batch, room, parentId, resolved);
}

/** True if the state before `pdu` is the room's current state by definition. */
export function citesAllExtremities({head: {extremities}}: RoomDraft, {prev_events: prevEventIds}: Pdu): boolean {
    return extremities.length === prevEventIds.length && extremities.every(({eventId}) => prevEventIds.includes(eventId));
}

function addStateIfChanged(room: RoomDraft, parentId: number, changes: StateChange[]): number {
    return changes.length > 0 ? room.addState(parentId, changes) : parentId;
}

/** Before room version 12, the server that named a room could sign a second create event for it. */
export function assertSameCreateEvent(room: RoomDraft, createEventId: string | undefined): void {
    const knownId = room.states.getEntry(room.currentStateId, CREATE_TUPLE)?.eventId;
    if (knownId !== undefined && knownId !== createEventId) {
        throw new MatrixError(403, 'M_FORBIDDEN', `The create event of ${room.roomId} is ${knownId}, not ${createEventId}`);
    }
}

/** The parent is the current state or the latest one, which during a backfill is the closer, so that the delta stays small. */
async function addSuppliedState(batch: RoomBatch, room: RoomDraft, stateMap: StateMap): Promise<number> {
    assertSameCreateEvent(room, stateMap.get(CREATE_TUPLE));

    const latestId = room.states.nextId - 1;
    const fromCurrent = await diffStateMap(batch, room, room.currentStateId, stateMap);
    const fromLatest = latestId === room.currentStateId ? fromCurrent : await diffStateMap(batch, room, latestId, stateMap);
    if (fromLatest.length < fromCurrent.length) {
        return addStateIfChanged(room, latestId, fromLatest);
    }
    return addStateIfChanged(room, room.currentStateId, fromCurrent);
}

/** `suppliedState` is used only if the state cannot be derived from the event's `prev_events`. */
export async function computeStateBefore(batch: RoomBatch, room: RoomDraft, pdu: Pdu, suppliedState?: StateMap): Promise<StateBefore> {
    if (citesAllExtremities(room, pdu)) {
        return {stateId: room.currentStateId, missingEventIds: []};
    }

    const prevEvents = await batch.getEvents(pdu.prev_events);
    const getStateAfter = (eventId: string) => {
        const event = prevEvents.get(eventId);
        return event?.roomId === room.roomId ? event.state?.after : undefined;
    };
    const missingEventIds = pdu.prev_events.filter((eventId) => getStateAfter(eventId) === undefined);
    if (missingEventIds.length > 0) {
        if (!suppliedState) {
            throw new MatrixError(400, 'M_INVALID_PARAM', `The state after prev_events ${missingEventIds.join(', ')} is unknown`);
        }
        return {stateId: await addSuppliedState(batch, room, suppliedState), missingEventIds};
    }

    const stateIds = [...new Set(pdu.prev_events.flatMap((eventId) => getStateAfter(eventId) ?? []))];
    const parentId = Math.max(EMPTY_STATE_ID, ...stateIds);
    return {stateId: addStateIfChanged(room, parentId, await resolveToChanges(batch, room, stateIds, parentId)), missingEventIds};
}
