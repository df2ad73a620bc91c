import {checkAuthEvents, checkStateAuth} from '#rooms/protocol/auth_rules';
import {selectAuthTuples} from '#rooms/protocol/auth_selection';
import {CREATE_TUPLE, toCreateEventId} from '#rooms/protocol/pdu';
import {loadStateEvents} from '#rooms/room_state';
import {isAuthorised} from '#rooms/store/stored_event';

import type {RejectionReason} from '#rooms/protocol/auth_context';
import type {PduTemplate} from '#rooms/protocol/pdu';
import type {EventReader} from '#rooms/store/event_store';
import type {RoomView} from '#rooms/store/room_draft';
import type {Admission, AdmissionResult} from './types.ts';

async function checkAgainstAuthEvents(reader: EventReader, {event, version}: Admission): Promise<RejectionReason> {
    const createEventId = toCreateEventId(event.roomId);
    const isCreateEventImplied = version.hasHashedRoomId && event.eventId !== createEventId;
    const events = await reader.getEvents(isCreateEventImplied ? [...event.pdu.auth_events, createEventId] : event.pdu.auth_events);
    const authorisedEvents = [...events.values()].filter(isAuthorised);
    return checkAuthEvents(event, authorisedEvents, authorisedEvents.find(({eventId}) => eventId === createEventId), version);
}

export async function checkAgainstState(reader: EventReader, room: RoomView, pdu: PduTemplate, stateId: number): Promise<RejectionReason> {
    const {version} = room.head;
    const state = await loadStateEvents(reader, room, [CREATE_TUPLE, ...selectAuthTuples(pdu, version)], stateId);
    return checkStateAuth(pdu, (tuple) => state.get(tuple), version);
}

/** Checks an event against its `auth_events`, the state before it (if known) and, if it is live, the current state. */
export async function authoriseEvent(
    reader: EventReader,
    room: RoomView,
    admission: Admission,
    stateBeforeId?: number,
): Promise<AdmissionResult> {
    const {origin, event: {pdu}} = admission;
    const rejection = await checkAgainstAuthEvents(reader, admission) ??
        (stateBeforeId === undefined ? undefined : await checkAgainstState(reader, room, pdu, stateBeforeId));
    if (rejection !== undefined) {
        return {status: 'rejected', reason: rejection};
    }

    const canSoftFail = (origin === 'local' || origin === 'submitted' || origin === 'received') && stateBeforeId !== room.currentStateId;
    const softFailure = canSoftFail ? await checkAgainstState(reader, room, pdu, room.currentStateId) : undefined;
    return softFailure === undefined ? {status: 'accepted'} : {status: 'soft_failed', reason: softFailure};
}
