/**
 * State resolution v2 (room versions 6 to 11) and v2.1 (version 12).
 *
 * The events on which the states disagree are replayed through the auth rules: first those that can take power away, in
 * order of their senders' power, then the rest, in order of the power levels that they were sent under. Every server
 * derives the same order from the events alone, and so arrives at the same state.
 */
import {EventType} from '@chancery/protocol/events';

import {checkStateAuth} from './auth_rules.ts';
import {selectAuthTuples} from './auth_selection.ts';
import {CREATE_TUPLE, getStateTuple, JOIN_RULES_TUPLE, POWER_LEVELS_TUPLE, type RoomEvent, type StateMap} from './pdu.ts';
import {findConflicts, findFullConflictedSet, loadEventsById, type EventsById, type EventSource} from './state_conflicts.ts';
import {sortByMainline, sortByPower} from './state_ordering.ts';

import type {RoomVersion} from './room_versions.ts';

function isPowerEvent({pdu}: RoomEvent): boolean {
    if (pdu.type === EventType.Member) {
        return (pdu.content.membership === 'leave' || pdu.content.membership === 'ban') && pdu.sender !== pdu.state_key;
    }

    const tuple = getStateTuple(pdu);
    return tuple === POWER_LEVELS_TUPLE || tuple === JOIN_RULES_TUPLE || tuple === CREATE_TUPLE;
}

/** Returns the power events, and the conflicted events that they reach through other conflicted events. */
function selectPowerEvents(conflictedEvents: EventsById): Set<RoomEvent> {
    const selected = new Set(conflictedEvents.values().filter(isPowerEvent));
    for (const {pdu} of selected) {
        for (const authEvent of pdu.auth_events.flatMap((eventId) => conflictedEvents.get(eventId) ?? [])) {
            selected.add(authEvent);
        }
    }
    return selected;
}

/** The iterative auth checks: applies to `state` each event that the state so far allows. */
function applyAllowedEvents(state: Map<string, string>, events: readonly RoomEvent[], knownEvents: EventsById, version: RoomVersion): void {
    for (const {eventId, pdu} of events) {
        const authEvents = pdu.auth_events.flatMap((authEventId) => knownEvents.get(authEventId) ?? []);
        const getState = (tuple: string) => {
            return knownEvents.get(state.get(tuple) ?? '') ?? authEvents.find((authEvent) => getStateTuple(authEvent.pdu) === tuple);
        };
        const eventTuple = getStateTuple(pdu);
        if (eventTuple !== undefined && checkStateAuth(pdu, getState, version) === undefined) {
            state.set(eventTuple, eventId);
        }
    }
}

/** Loads what ordering and authorising `events` reads: their auth chains, and the entries of `baseState` that apply to them. */
async function loadAuthEvents(events: EventsById, baseState: StateMap, version: RoomVersion, source: EventSource): Promise<EventsById> {
    const tuples = new Set([CREATE_TUPLE, ...events.values().flatMap(({pdu}) => selectAuthTuples(pdu, version))]);
    const stateEventIds = [...tuples].flatMap((tuple) => baseState.get(tuple) ?? []);
    const eventIds = new Set([...stateEventIds, ...await source.getAuthChain([...events.keys(), ...stateEventIds])]);
    return new Map([...await loadEventsById(source, eventIds.difference(events)), ...events]);
}

export async function resolveState(stateMaps: readonly StateMap[], version: RoomVersion, source: EventSource): Promise<StateMap> {
    const conflicts = findConflicts(stateMaps);
    const {unconflictedState} = conflicts;
    if (conflicts.conflictedIdsByState.every((eventIds) => eventIds.length === 0)) {
        return unconflictedState;
    }

    // Version 12 events do not cite the create event, so it is the one entry that even the empty start of v2.1 needs.
    const createEventId = stateMaps.map((stateMap) => stateMap.get(CREATE_TUPLE)).find(Boolean) ?? '';
    const state = new Map(version.stateResolution === 'v2' ? unconflictedState : []).set(CREATE_TUPLE, createEventId);
    const conflictedEvents = await loadEventsById(source, await findFullConflictedSet(conflicts, version, source));
    const knownEvents = await loadAuthEvents(conflictedEvents, state, version, source);
    const createEvent = knownEvents.get(createEventId);
    if (!createEvent) {
        throw new Error('stateMaps must contain a known m.room.create event');
    }

    const powerEvents = selectPowerEvents(conflictedEvents);
    applyAllowedEvents(state, sortByPower([...powerEvents], createEvent, knownEvents), knownEvents, version);

    const otherEvents = conflictedEvents.values().filter((event) => !powerEvents.has(event)).toArray();
    const powerLevels = knownEvents.get(state.get(POWER_LEVELS_TUPLE) ?? '');
    applyAllowedEvents(state, sortByMainline(otherEvents, powerLevels, knownEvents), knownEvents, version);

    return new Map([...state, ...unconflictedState]);
}
