import {compareCodePoints} from '#rooms/protocol/canonical_json';
import {getStateTuple, type RoomEvent} from '#rooms/protocol/pdu';
import {sortTopologically} from '#rooms/protocol/topological_sort';
import {EventType} from '@chancery/protocol/events';

import type {EventReader} from '#rooms/store/event_store';

/** The create event is first because version 12 events depend on it without citing it. */
function compareByAge(left: RoomEvent, right: RoomEvent): number {
    return (Number(right.pdu.type === EventType.Create) - Number(left.pdu.type === EventType.Create)) ||
        (left.pdu.origin_server_ts - right.pdu.origin_server_ts) ||
        compareCodePoints(left.eventId, right.eventId);
}

/** Returns the distinct `events`, each after those that it cites, and otherwise oldest first. */
export function sortByDependency<Event extends RoomEvent>(events: Event[]): Event[] {
    const distinctEvents = [...new Map(events.map((event) => [event.eventId, event])).values()];
    return sortTopologically(distinctEvents, ({pdu}) => [...pdu.prev_events, ...pdu.auth_events], compareByAge);
}

/** Returns the events that `startIds` name or reach through `prev_events`, so that a peer cannot add unrelated ones. */
export function selectAncestors<Event extends RoomEvent>(events: Event[], startIds: string[]): Event[] {
    const eventsById = new Map(events.map((event) => [event.eventId, event]));
    const reachedIds = new Set(startIds);
    for (const eventId of reachedIds) {
        eventsById.get(eventId)?.pdu.prev_events.forEach((prevEventId) => reachedIds.add(prevEventId));
    }
    return events.filter(({eventId}) => reachedIds.has(eventId));
}

export function buildStateMap(events: Iterable<RoomEvent>): Map<string, string> {
    const stateMap = new Map<string, string>();
    for (const {eventId, pdu} of events) {
        const tuple = getStateTuple(pdu);
        if (tuple !== undefined) {
            stateMap.set(tuple, eventId);
        }
    }
    return stateMap;
}

/** Returns those of `eventIds` that cannot serve as `prev_events` yet: unknown events and outliers. */
export async function findIdsWithoutState(reader: EventReader, eventIds: string[]): Promise<Set<string>> {
    const events = await reader.getEvents(eventIds);
    return new Set(eventIds.filter((eventId) => !events.get(eventId)?.state));
}

/** Returns those of `eventIds` that have no final verdict. An outlier may have been rejected only because its auth events were missing. */
export async function findIdsWithoutVerdict(reader: EventReader, eventIds: string[]): Promise<Set<string>> {
    const events = await reader.getEvents(eventIds);
    return new Set(eventIds.filter((eventId) => !events.get(eventId)?.state && events.get(eventId)?.status !== 'accepted'));
}
