import {EventType} from '@chancery/protocol/events';
import {getUserLevel, parsePowerLevels} from '@chancery/protocol/power_levels';

import {compareCodePoints} from './canonical_json.ts';
import {sortTopologically} from './topological_sort.ts';

import type {RoomEvent} from './pdu.ts';
import type {EventsById} from './state_conflicts.ts';

function findCitedPowerLevels({pdu}: RoomEvent, knownEvents: EventsById): RoomEvent | undefined {
    return pdu.auth_events.map((eventId) => knownEvents.get(eventId)).find((event) => event?.pdu.type === EventType.PowerLevels);
}

/** Returns a comparator for: higher rank first, then earlier timestamp, then smaller event ID. */
function createRankComparator(events: readonly RoomEvent[], getRank: (event: RoomEvent) => number) {
    const ranks = new Map(events.map((event) => [event, getRank(event)]));
    return (left: RoomEvent, right: RoomEvent): number => {
        const leftRank = ranks.get(left) ?? 0;
        const rightRank = ranks.get(right) ?? 0;
        if (leftRank !== rightRank) {
            return leftRank > rightRank ? -1 : 1;
        }
        return (left.pdu.origin_server_ts - right.pdu.origin_server_ts) || compareCodePoints(left.eventId, right.eventId);
    };
}

/** The reverse topological power ordering. `knownEvents` holds the auth events of `events`. */
export function sortByPower(events: readonly RoomEvent[], createEvent: RoomEvent, knownEvents: EventsById): RoomEvent[] {
    const compare = createRankComparator(events, (event) => {
        return getUserLevel(parsePowerLevels(createEvent.pdu, findCitedPowerLevels(event, knownEvents)?.pdu.content), event.pdu.sender);
    });
    return sortTopologically(events, ({pdu}) => pdu.auth_events, compare);
}

function* walkPowerLevels(start: RoomEvent | undefined, knownEvents: EventsById): Generator<string> {
    for (let event = start; event; event = findCitedPowerLevels(event, knownEvents)) {
        yield event.eventId;
    }
}

/** The mainline ordering. `knownEvents` holds the auth chains of `events` and of `powerLevels`. */
export function sortByMainline(events: readonly RoomEvent[], powerLevels: RoomEvent | undefined, knownEvents: EventsById): RoomEvent[] {
    const positions = new Map(walkPowerLevels(powerLevels, knownEvents).map((eventId, index) => [eventId, index]));
    return events.toSorted(createRankComparator(events, (event) => {
        const ancestorIds = walkPowerLevels(findCitedPowerLevels(event, knownEvents), knownEvents);
        return ancestorIds.map((eventId) => positions.get(eventId)).find((position) => position !== undefined) ?? Infinity;
    }));
}
