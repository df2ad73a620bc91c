/** Fetches the auth events and the states that admission needs and this server lacks. */
import {z} from 'zod';

import {buildPath, FEDERATION_V1} from '#federation/transport/client';
import {isInvalidInputError} from '#federation/transport/errors';
import {admitEvents} from '#rooms/admission/remote_events';
import {eventIdSchema} from '#rooms/protocol/event_format';
import {resolveState} from '#rooms/protocol/state_resolution';
import {isAuthorised} from '#rooms/store/stored_event';

import {buildStateMap, findIdsWithoutVerdict, sortByDependency} from './event_graph.ts';
import {verifyEvents} from './event_verification.ts';
import {pduListSchema, ROOM_STATE_LIMITS} from './peer_requests.ts';

import type {RoomEvent, SerializedEvent, StateMap} from '#rooms/protocol/pdu';
import type {PeerContext} from './types.ts';

/** Bounds the time for which a large room holds the stream's lock. */
const MAX_OUTLIERS_PER_WRITE = 500;

/** With more unknown events than this, one request for the whole state is cheaper than a request for each. */
const MAX_SINGLE_EVENT_REQUESTS = 10;

export async function storeOutliers({graph, version}: PeerContext, events: SerializedEvent[]): Promise<void> {
    const admissions = sortByDependency(events).map((event) => ({event, version, origin: 'outlier' as const}));
    for (let index = 0; index < admissions.length; index += MAX_OUTLIERS_PER_WRITE) {
        await graph.write((batch) => admitEvents(batch, admissions.slice(index, index + MAX_OUTLIERS_PER_WRITE)));
    }
}

/** Resolves to an empty list if the peer withholds the event or it cannot be verified. */
async function fetchEvent(peer: PeerContext, eventId: string): Promise<SerializedEvent[]> {
    try {
        const {pdus} = await peer.client.sendRequest({
            destination: peer.peerName,
            method: 'GET',
            path: buildPath(`${FEDERATION_V1}/event`, eventId),
            responseSchema: z.object({pdus: pduListSchema.max(1)}),
        });
        return (await verifyEvents(peer, pdus)).filter((event) => event.eventId === eventId);
    } catch (error) {
        if (isInvalidInputError(error)) {
            return [];
        }
        throw error;
    }
}

/** Stores the auth chains of those `events` that cite an auth event which is neither stored nor among `events`. */
export async function completeAuthChains(peer: PeerContext, events: RoomEvent[]): Promise<void> {
    const citedIds = new Set(events.flatMap(({pdu}) => pdu.auth_events)).difference(new Set(events.map(({eventId}) => eventId)));
    const missingIds = await findIdsWithoutVerdict(peer.graph.events, [...citedIds]);
    for (const {eventId, pdu} of events) {
        if (pdu.auth_events.some((authEventId) => missingIds.has(authEventId))) {
            const response = await peer.client.sendRequest({
                ...ROOM_STATE_LIMITS,
                destination: peer.peerName,
                method: 'GET',
                path: buildPath(`${FEDERATION_V1}/event_auth`, peer.roomId, eventId),
                responseSchema: z.object({auth_chain: pduListSchema}),
            });
            const authChain = await verifyEvents(peer, response.auth_chain);
            await storeOutliers(peer, authChain);
            [...pdu.auth_events, ...authChain.map((event) => event.eventId)].forEach((authEventId) => missingIds.delete(authEventId));
        }
    }
}

function requestState<Response>(peer: PeerContext, endpoint: string, eventId: string, responseSchema: z.ZodType<Response>) {
    const path = buildPath(`${FEDERATION_V1}/${endpoint}`, peer.roomId);
    const query = {event_id: eventId};
    return peer.client.sendRequest({...ROOM_STATE_LIMITS, destination: peer.peerName, method: 'GET', path, query, responseSchema});
}

async function fetchStateEvents(peer: PeerContext, eventId: string, missingIds: string[]): Promise<SerializedEvent[]> {
    if (missingIds.length <= MAX_SINGLE_EVENT_REQUESTS) {
        return (await Promise.all(missingIds.map((missingId) => fetchEvent(peer, missingId)))).flat();
    }

    const response = await requestState(peer, 'state', eventId, z.object({pdus: pduListSchema, auth_chain: pduListSchema}));
    return verifyEvents(peer, [...response.auth_chain, ...response.pdus]);
}

/** Returns the state that `eventIds` form, without the events that are unknown, rejected or of another room. */
export async function loadAuthorisedState({graph, roomId}: PeerContext, eventIds: string[]): Promise<StateMap> {
    const events = await graph.events.listEvents(eventIds);
    return buildStateMap(events.filter((event) => event.roomId === roomId && isAuthorised(event)));
}

/** Returns the peer's view of the state before an event, having stored its events. */
export async function fetchStateBefore(peer: PeerContext, eventId: string): Promise<StateMap> {
    const idListSchema = z.array(eventIdSchema);
    const response = await requestState(peer, 'state_ids', eventId, z.object({pdu_ids: idListSchema, auth_chain_ids: idListSchema}));
    const missingIds = await findIdsWithoutVerdict(peer.graph.events, [...response.pdu_ids, ...response.auth_chain_ids]);
    await storeOutliers(peer, await fetchStateEvents(peer, eventId, [...missingIds]));
    return loadAuthorisedState(peer, response.pdu_ids);
}

export async function fetchStateAfter(peer: PeerContext, eventId: string): Promise<StateMap> {
    const stateBefore = await fetchStateBefore(peer, eventId);
    const stateEvents = (await fetchEvent(peer, eventId)).filter(({pdu}) => pdu.state_key !== undefined);
    await completeAuthChains(peer, stateEvents);
    await storeOutliers(peer, stateEvents);
    return new Map([...stateBefore, ...await loadAuthorisedState(peer, [eventId])]);
}

/**
 * Resolves `suppliedStates`, which stand for the missing `prev_events` of `event`, with the states after the known ones.
 * Otherwise a peer could replace the room's state by citing all of our extremities and one event that only it has.
 */
export async function resolveWithKnownStates({graph, roomId, version}: PeerContext, event: RoomEvent, suppliedStates: StateMap[]) {
    const prevEvents = [...(await graph.events.getEvents(event.pdu.prev_events)).values()].filter((prev) => prev.roomId === roomId);
    const {states} = await graph.getLatestRoom(roomId);
    const knownStates = prevEvents.flatMap(({state}) => (state ? states.getStateMap(state.after) : []));
    return resolveState([...knownStates, ...suppliedStates], version, {
        getEvents: async (eventIds) => (await graph.events.getEvents(eventIds)).values().filter(isAuthorised),
        getAuthChain: (eventIds) => graph.events.expandAuthChain(eventIds),
    });
}
