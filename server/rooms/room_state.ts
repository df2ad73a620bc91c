import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';
import {parsePowerLevels} from '@chancery/protocol/power_levels';

import {CREATE_TUPLE, POWER_LEVELS_TUPLE, toMemberTuple, toStateTuple} from './protocol/pdu.ts';
import {isStateEntry} from './store/state_history.ts';

import type {EventDraft} from './protocol/pdu.ts';
import type {EventReader} from './store/event_store.ts';
import type {RoomView} from './store/room_draft.ts';
import type {StoredEvent} from './store/stored_event.ts';
import type {StrippedStateEvent} from '@chancery/protocol/events';
import type {PowerLevels} from '@chancery/protocol/power_levels';

export const ENCRYPTION_TUPLE = toStateTuple(EventType.Encryption, '');
export const HISTORY_VISIBILITY_TUPLE = toStateTuple(EventType.HistoryVisibility, '');

export const STRIPPED_STATE_TUPLES = [
    EventType.Create,
    EventType.Name,
    EventType.Avatar,
    EventType.Topic,
    EventType.JoinRules,
    EventType.CanonicalAlias,
    EventType.Encryption,
].map((type) => toStateTuple(type, ''));

/** Also answers for an unknown room, so that an error does not reveal which rooms exist. */
export function createNotInRoomError(userId: string): MatrixError {
    return new MatrixError(403, 'M_FORBIDDEN', `${userId} is not in the room`);
}

export function assertJoined(room: RoomView, userId: string): void {
    if (room.states.getMembership(room.currentStateId, userId) !== 'join') {
        throw createNotInRoomError(userId);
    }
}

/** Returns the events that a state holds for `tuples`, keyed by tuple. */
export async function loadStateEvents(
    reader: EventReader,
    room: RoomView,
    tuples: string[],
    stateId = room.currentStateId,
): Promise<Map<string, StoredEvent>> {
    const entries = tuples.map((tuple) => room.states.getEntry(stateId, tuple)).filter(isStateEntry);
    const events = await reader.getEvents(entries.map(({eventId}) => eventId));
    const eventsByTuple = new Map<string, StoredEvent>();
    for (const {tuple, eventId} of entries) {
        const event = events.get(eventId);
        if (event) {
            eventsByTuple.set(tuple, event);
        }
    }
    return eventsByTuple;
}

export async function loadStateEvent(reader: EventReader, room: RoomView, tuple: string): Promise<StoredEvent | undefined> {
    return (await loadStateEvents(reader, room, [tuple])).get(tuple);
}

export async function loadPowerLevels(reader: EventReader, room: RoomView, stateId = room.currentStateId): Promise<PowerLevels> {
    const events = await loadStateEvents(reader, room, [CREATE_TUPLE, POWER_LEVELS_TUPLE], stateId);
    const createEvent = events.get(CREATE_TUPLE);
    if (!createEvent) {
        throw new Error(`State ${stateId} of ${room.roomId} has no create event`);
    }
    return parsePowerLevels(createEvent.pdu, events.get(POWER_LEVELS_TUPLE)?.pdu.content);
}

/** Returns the events that describe a room to a user who is invited by `sender`, or who knocks. */
export async function loadStrippedStateEvents(
    reader: EventReader,
    room: RoomView,
    sender: string,
    stateId = room.currentStateId,
): Promise<StoredEvent[]> {
    return [...(await loadStateEvents(reader, room, [...STRIPPED_STATE_TUPLES, toMemberTuple(sender)], stateId)).values()];
}

export function stripStateEvent({type, state_key: stateKey = '', sender, content}: EventDraft): StrippedStateEvent {
    return {type, state_key: stateKey, sender, content};
}
