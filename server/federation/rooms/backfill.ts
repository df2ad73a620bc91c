import {z} from 'zod';

import {buildPath, FEDERATION_V1} from '#federation/transport/client';
import {InvalidResponseError} from '#federation/transport/errors';
import {admitBackfilledEvents, type BackfilledEvent} from '#rooms/admission/remote_events';
import {updateHistoryGaps} from '#rooms/admission/room_advance';

import {findIdsWithoutState, selectAncestors, sortByDependency} from './event_graph.ts';
import {checkEvents, selectVerifiedEvents, type CheckedEvent} from './event_verification.ts';
import {pduListSchema, requestFromAnyServer} from './peer_requests.ts';
import {completeAuthChains, fetchStateBefore} from './remote_state.ts';

import type {RoomEvent, SerializedEvent} from '#rooms/protocol/pdu';
import type {HistoryGap, Room} from '#rooms/store/room';
import type {RoomBatch} from '#rooms/store/room_batch';
import type {PeerContext, RoomFederationDependencies} from './types.ts';

const MAX_EVENTS_PER_REQUEST = 100;
const MAX_GAPS_PER_REQUEST = 20;

/** A client waits for the page. */
const BACKFILL_TIMEOUT_MS = 10_000;

async function requestHistory(peer: PeerContext, gapIds: string[]): Promise<CheckedEvent[]> {
    const {pdus} = await peer.client.sendRequest({
        destination: peer.peerName,
        method: 'GET',
        path: buildPath(`${FEDERATION_V1}/backfill`, peer.roomId),
        query: {v: gapIds, limit: MAX_EVENTS_PER_REQUEST},
        responseSchema: z.object({pdus: pduListSchema.max(MAX_EVENTS_PER_REQUEST + MAX_GAPS_PER_REQUEST)}),
        timeoutMs: BACKFILL_TIMEOUT_MS,
    });
    const events = await checkEvents(peer, pdus);
    if (!events.some(({eventId}) => gapIds.includes(eventId))) {
        throw new InvalidResponseError(peer.peerName, 'it holds none of the requested events');
    }

    const newIds = await findIdsWithoutState(peer.graph.events, events.map(({eventId}) => eventId));
    return selectAncestors(events.filter(({eventId}) => newIds.has(eventId)), gapIds);
}

/** Only the oldest events need their state fetched. Admission derives the others from them. */
async function attachStates(peer: PeerContext, events: SerializedEvent[]): Promise<BackfilledEvent[]> {
    const idsWithoutState = await findIdsWithoutState(peer.graph.events, events.flatMap(({pdu}) => pdu.prev_events));
    const missingIds = idsWithoutState.difference(new Set(events.map(({eventId}) => eventId)));
    const backfilledEvents = [];
    for (const event of events) {
        const followsGap = event.pdu.prev_events.some((eventId) => missingIds.has(eventId));
        backfilledEvents.push({event, stateBefore: followsGap ? await fetchStateBefore(peer, event.eventId) : undefined});
    }
    return backfilledEvents;
}

/** Moves the gaps at `skippedEvents` to their `prev_events`, so that paging continues past events that are never stored. */
async function skipEvents(batch: RoomBatch, skippedEvents: RoomEvent[], gapPosition: number): Promise<void> {
    for (const {eventId, roomId, pdu} of sortByDependency(skippedEvents).reverse()) {
        updateHistoryGaps(await batch.getRoom(roomId), eventId, [...await findIdsWithoutState(batch, pdu.prev_events)], gapPosition);
    }
}

async function backfillFromPeer(peer: PeerContext, gaps: HistoryGap[]): Promise<void> {
    const checkedEvents = await requestHistory(peer, gaps.slice(-MAX_GAPS_PER_REQUEST).map(({eventId}) => eventId));
    const events = selectVerifiedEvents(sortByDependency(checkedEvents));
    const backfilledEvents = await attachStates(peer, events);
    await completeAuthChains(peer, events);

    const gapPosition = Math.max(...gaps.map(({position}) => position));
    await peer.graph.write(async (batch) => {
        await admitBackfilledEvents(batch, backfilledEvents, peer.version, gapPosition);
        await skipEvents(batch, checkedEvents.filter(({hasValidSignatures}) => !hasValidSignatures), gapPosition);
    });
}

/** Fetches one page of the history that is missing at `gaps`, which all have the same position. */
export function backfillHistory(dependencies: RoomFederationDependencies, room: Room, gaps: HistoryGap[]): Promise<void> {
    return requestFromAnyServer(dependencies, [...room.states.listJoinedServers(room.currentStateId)], (peerName) => {
        return backfillFromPeer({...dependencies, peerName, roomId: room.roomId, version: room.head.version}, gaps);
    });
}
