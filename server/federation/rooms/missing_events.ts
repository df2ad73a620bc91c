/**
 * Admits a live event whose ancestors are missing.
 *
 * The peer that sent the event is asked for its ancestors until they join the known graph, and they are admitted in order,
 * so clients see them as new messages. The walk stops at history from before this server joined, and after
 * `MAX_MISSING_EVENTS`. There the peer supplies the state instead, and the rest stays a gap that paging backfills.
 */
import {z} from 'zod';

import {buildPath, FEDERATION_V1} from '#federation/transport/client';
import {admitEvents} from '#rooms/admission/remote_events';

import {findIdsWithoutState, selectAncestors, sortByDependency} from './event_graph.ts';
import {checkEvents, selectVerifiedEvents, type CheckedEvent} from './event_verification.ts';
import {pduListSchema} from './peer_requests.ts';
import {completeAuthChains, fetchStateAfter, resolveWithKnownStates} from './remote_state.ts';

import type {Admission} from '#rooms/admission/types';
import type {Pdu, SerializedEvent, StateMap} from '#rooms/protocol/pdu';
import type {Room} from '#rooms/store/room';
import type {PeerContext} from './types.ts';

const MAX_MISSING_EVENTS = 1_000;
const MAX_REQUESTS = 100;
const MAX_EVENTS_PER_REQUEST = 100;

/** Returns the depth of the live event that follows the latest gap. Anything below it is old history. */
async function findMinimumLiveDepth({database}: PeerContext, {roomId, head: {gaps}}: Room): Promise<number> {
    const [row] = await database.query<{json: string}>(
        'SELECT json FROM events WHERE room_id = $1 AND history_position = $2 AND history_offset = 0',
        [roomId, Math.max(0, ...gaps.map(({position}) => position))],
    );
    return row ? (JSON.parse(row.json) as Pdu).depth : 0;
}

async function requestAncestors(peer: PeerContext, room: Room, frontier: CheckedEvent[], minDepth: number): Promise<CheckedEvent[]> {
    const response = await peer.client.sendRequest({
        destination: peer.peerName,
        method: 'POST',
        path: buildPath(`${FEDERATION_V1}/get_missing_events`, peer.roomId),
        body: {
            earliest_events: room.head.extremities.slice(-MAX_EVENTS_PER_REQUEST).map(({eventId}) => eventId),
            latest_events: frontier.slice(0, MAX_EVENTS_PER_REQUEST).map(({eventId}) => eventId),
            limit: MAX_EVENTS_PER_REQUEST,
            min_depth: minDepth,
        },
        responseSchema: z.object({events: pduListSchema.max(MAX_EVENTS_PER_REQUEST)}),
    });
    const events = await checkEvents(peer, response.events);
    const newIds = await findIdsWithoutState(peer.graph.events, events.map(({eventId}) => eventId));
    const newEvents = events.filter(({eventId, pdu}) => newIds.has(eventId) && pdu.depth >= minDepth);
    return selectAncestors(newEvents, frontier.flatMap(({pdu}) => pdu.prev_events));
}

/** Returns `event` and its missing ancestors in admission order. */
async function collectMissingEvents(peer: PeerContext, event: SerializedEvent): Promise<SerializedEvent[]> {
    const room = await peer.graph.getLatestRoom(peer.roomId);
    const minDepth = await findMinimumLiveDepth(peer, room);
    const collected = new Map([[event.eventId, {...event, hasValidSignatures: true}]]);
    for (let requestCount = 0; requestCount < MAX_REQUESTS && collected.size <= MAX_MISSING_EVENTS; requestCount++) {
        const events = [...collected.values()];
        const citedIds = events.flatMap(({pdu}) => pdu.prev_events).filter((eventId) => !collected.has(eventId));
        const missingIds = await findIdsWithoutState(peer.graph.events, citedIds);
        const frontier = events.filter(({pdu}) => pdu.depth > minDepth && pdu.prev_events.some((eventId) => missingIds.has(eventId)));
        for (const ancestor of frontier.length > 0 ? await requestAncestors(peer, room, frontier, minDepth) : []) {
            collected.set(ancestor.eventId, collected.get(ancestor.eventId) ?? ancestor);
        }
        if (collected.size === events.length) {
            break;
        }
    }
    return selectVerifiedEvents(sortByDependency([...collected.values()]));
}

async function fetchStateAcrossGap(peer: PeerContext, event: SerializedEvent, missingIds: Set<string>): Promise<StateMap> {
    const suppliedStates = [];
    for (const eventId of missingIds) {
        suppliedStates.push(await fetchStateAfter(peer, eventId));
    }
    return resolveWithKnownStates(peer, event, suppliedStates);
}

export async function admitWithAncestors(peer: PeerContext, latestEvent: SerializedEvent): Promise<void> {
    const {graph, version} = peer;
    const events = await collectMissingEvents(peer, latestEvent);
    await completeAuthChains(peer, events);

    const idsWithoutState = await findIdsWithoutState(graph.events, events.flatMap(({pdu}) => pdu.prev_events));
    const gapIds = idsWithoutState.difference(new Set(events.map(({eventId}) => eventId)));
    const admit = (admissions: Admission[]) => graph.write((batch) => admitEvents(batch, admissions));
    const pendingAdmissions: Admission[] = [];
    for (const event of events) {
        const missingIds = gapIds.intersection(new Set(event.pdu.prev_events));
        let stateBefore: StateMap | undefined;
        if (missingIds.size > 0) {
            // The event's other prev_events may be pending, and their states are needed now.
            await admit(pendingAdmissions.splice(0));
            stateBefore = await fetchStateAcrossGap(peer, event, missingIds);
        }
        pendingAdmissions.push({event, version, origin: 'received', stateBefore});
    }
    await admit(pendingAdmissions);
}
