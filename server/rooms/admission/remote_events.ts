import {admitEvent} from './admit_event.ts';

import type {SerializedEvent, StateMap} from '#rooms/protocol/pdu';
import type {RoomVersion} from '#rooms/protocol/room_versions';
import type {RoomBatch} from '#rooms/store/room_batch';
import type {Admission, AdmissionResult} from './types.ts';

export type BackfilledEvent = {
    event: SerializedEvent;

    /** Required unless all of the event's `prev_events` have state or precede it in the same call. */
    stateBefore?: StateMap;
};

/** Admits events in the given order, in which each must follow the events that it depends on. */
export async function admitEvents(batch: RoomBatch, admissions: Admission[]): Promise<AdmissionResult[]> {
    await batch.prefetchEvents(admissions.map(({event}) => event.eventId));
    const results = [];
    for (const admission of admissions) {
        results.push(await admitEvent(batch, admission));
    }
    return results;
}

/** Inserts `events`, oldest first, at the start of the history that precedes the live event at `gapPosition`. */
export function admitBackfilledEvents(
    batch: RoomBatch,
    events: BackfilledEvent[],
    version: RoomVersion,
    gapPosition: number,
): Promise<AdmissionResult[]> {
    // Stream positions only increase, so their negation orders each event before all that were backfilled earlier.
    const admissions = events.toReversed().map((backfilled): Admission => (
        {...backfilled, version, origin: 'backfilled', order: {position: gapPosition, offset: -batch.transaction.allocatePosition()}}
    ));
    return admitEvents(batch, admissions.reverse());
}
