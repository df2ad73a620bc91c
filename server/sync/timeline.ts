import {matchesEvent} from '#rooms/history/event_filter';
import {formatHistoryToken, getOrderAfter} from '#rooms/history/history_token';
import {isIgnoredEvent} from '#rooms/ignored_users';
import {getStateTuple} from '#rooms/protocol/pdu';
import {listLiveEntries} from '#rooms/store/history_queries';
import {canSeeEvent} from '#rooms/visibility';

import type {EventFilter} from '#rooms/history/event_filter';
import type {StoredEvent} from '#rooms/store/stored_event';
import type {Viewer} from '#rooms/visibility';
import type {RoomRange, SyncDependencies} from './types.ts';

const MAX_READS = 4;
const MIN_REPEATED_READ_SIZE = 50;

export type Timeline = {

    /** Oldest first. */
    events: StoredEvent[];
    limited: boolean;
};

/** Returns the newest events of the range. It stops at a hidden event or a gap in the graph, so that the result is contiguous. */
export async function loadTimeline(
    {database, graph}: SyncDependencies,
    {room, after, upTo}: RoomRange,
    viewer: Viewer,
    {filter, limit, ignoredUsers}: {filter: EventFilter; limit: number; ignoredUsers?: ReadonlySet<string>},
): Promise<Timeline> {
    const newestFirst: StoredEvent[] = [];
    const finishTimeline = (limited: boolean) => ({events: newestFirst.reverse(), limited});
    let cursor = upTo;
    for (let readCount = 0; readCount < MAX_READS; readCount++) {
        const readSize = Math.max(limit + 1, readCount === 0 ? 0 : MIN_REPEATED_READ_SIZE);
        const entries = await listLiveEntries(database, room, after, cursor, readSize);
        const events = await graph.events.getEvents(entries.map(({eventId}) => eventId));
        for (const {eventId, position} of entries) {
            const event = events.get(eventId);
            if (newestFirst.length >= limit || !event || !canSeeEvent(viewer, event)) {
                return finishTimeline(true);
            }
            if (matchesEvent(filter, event.pdu, room.roomId) && !(ignoredUsers && isIgnoredEvent(ignoredUsers, event.pdu))) {
                newestFirst.push(event);
            }
            if (event.followsGap) {
                return finishTimeline(true);
            }
            cursor = position - 1;
        }
        if (entries.length < readSize) {
            return finishTimeline(false);
        }
    }
    return finishTimeline(true);
}

/** Returns the history token for what precedes `events`, the timeline of `range`. */
export function formatPrevBatch(events: StoredEvent[], {upTo}: RoomRange): string {
    return formatHistoryToken(events[0]?.order ?? getOrderAfter({position: upTo, offset: 0}));
}

/**
 * A client without `state_after` applies every state event of the timeline. If one of them lost in state resolution, the
 * timeline starts after it, and the client reads it from the history instead.
 */
export function dropOverruledState(timeline: Timeline, {room, upTo}: RoomRange): Timeline {
    const endStateId = room.getStateIdAt(upTo);
    const laterTuples = new Set<string>();
    for (const [index, {eventId, pdu}] of [...timeline.events.entries()].reverse()) {
        const tuple = getStateTuple(pdu);
        if (tuple === undefined || laterTuples.has(tuple)) {
            continue;
        }
        if (room.states.getEntry(endStateId, tuple)?.eventId !== eventId) {
            return {events: timeline.events.slice(index + 1), limited: true};
        }
        laterTuples.add(tuple);
    }
    return timeline;
}
