import {findIdsWithoutState, findIdsWithoutVerdict, sortByDependency} from '#federation/rooms/event_graph';
import {parseRoomEvent, verifySignatures} from '#federation/rooms/event_verification';
import {assertAllowedByAcl} from '#federation/rooms/server_acl';
import {isInvalidInputError} from '#federation/transport/errors';
import {admitEvent} from '#rooms/admission/admit_event';
import {MatrixError} from '@chancery/protocol/errors';
import {isJsonObject, type JsonObject} from '@chancery/protocol/events';
import {isRoomId} from '@chancery/protocol/identifiers';

import type {PeerContext, RoomFederationDependencies} from '#federation/rooms/types';
import type {EventDigest} from '#rooms/protocol/event_signing';
import type {SerializedEvent} from '#rooms/protocol/pdu';
import type {Room} from '#rooms/store/room';
import type {RoomBatch} from '#rooms/store/room_batch';
import type {Inbox} from './inbox.ts';

export type PduResults = Record<string, {error?: string}>;

/** By event ID. An event without an entry is undecided and goes to the inbox. */
type Verdicts = Map<string, PduResults[string]>;

type ReceiverDependencies = RoomFederationDependencies & {inbox: Inbox};

function parseEvents(peer: PeerContext, pdus: JsonObject[]): EventDigest[] {
    return pdus.flatMap((pdu) => {
        try {
            return parseRoomEvent(peer, pdu);
        } catch (error) {
            peer.logger.warn({err: error, origin: peer.peerName, roomId: peer.roomId}, 'Dropped a malformed PDU');
            return [];
        }
    });
}

/** An unexpected error fails the transaction, so that the peer sends it again. */
function recordFailure(verdicts: Verdicts, eventId: string, error: unknown): void {
    if (isInvalidInputError(error)) {
        verdicts.set(eventId, {error: error.message});
    } else if (!(error instanceof MatrixError)) {
        throw error;
    }
}

async function hasAllDependencies(batch: RoomBatch, {pdu}: SerializedEvent): Promise<boolean> {
    return (await findIdsWithoutState(batch, pdu.prev_events)).size === 0 &&
        (await findIdsWithoutVerdict(batch, pdu.auth_events)).size === 0;
}

/** Each event is a write of its own, so that it fails alone. They are queued together, and so share one commit. */
async function admitCompleteEvents({graph, version}: PeerContext, events: SerializedEvent[], verdicts: Verdicts): Promise<void> {
    const eventIds = events.map(({eventId}) => eventId);
    await Promise.all(sortByDependency(events).map(async (event) => {
        try {
            const result = await graph.write(async (batch) => {
                await batch.prefetchEvents(eventIds);
                return await hasAllDependencies(batch, event) ? admitEvent(batch, {event, version, origin: 'received'}) : undefined;
            });
            if (result) {
                verdicts.set(event.eventId, result.status === 'rejected' ? {error: result.reason ?? 'The event was rejected'} : {});
            }
        } catch (error) {
            recordFailure(verdicts, event.eventId, error);
        }
    }));
}

async function decideEvents(peer: PeerContext, room: Room, digests: EventDigest[]): Promise<Verdicts> {
    const verdicts: Verdicts = new Map();
    if (!room.isResident || digests.length === 0) {
        return verdicts;
    }

    const aclCheck = assertAllowedByAcl(peer.graph, room, peer.peerName);
    const verifiedEvents: SerializedEvent[] = [];
    await Promise.all(digests.map(async (digest) => {
        try {
            await aclCheck;
            await verifySignatures(peer, digest);
            verifiedEvents.push(digest.event);
        } catch (error) {
            recordFailure(verdicts, digest.event.eventId, error);
        }
    }));
    await admitCompleteEvents(peer, verifiedEvents, verdicts);
    return verdicts;
}

/** Admits the PDUs of a transaction whose dependencies are known, and hands the others to the inbox. */
export class PduReceiver {
    readonly #dependencies: ReceiverDependencies;

    constructor(dependencies: ReceiverDependencies) {
        this.#dependencies = dependencies;
    }

    async receivePdus(origin: string, pdus: unknown[]): Promise<PduResults> {
        const pdusByRoom = Map.groupBy(pdus.filter(isJsonObject), (pdu) => pdu.room_id);
        const roomResults = await Promise.all([...pdusByRoom].map(async ([roomId, roomPdus]) => {
            return isRoomId(roomId) ? [...await this.#receiveRoomPdus(origin, roomId, roomPdus)] : [];
        }));
        return Object.fromEntries(roomResults.flat());
    }

    /** The format does not depend on the room version, so the events of a room that is still unknown can be parsed too. */
    async #receiveRoomPdus(origin: string, roomId: string, pdus: JsonObject[]): Promise<Verdicts> {
        const {graph, inbox} = this.#dependencies;
        const room = await graph.getLatestRoom(roomId);
        const peer = {...this.#dependencies, peerName: origin, roomId, version: room.head.version};
        const digests = parseEvents(peer, pdus);
        const verdicts = await decideEvents(peer, room, digests);

        const undecidedEvents = digests.map(({event}) => event).filter(({eventId}) => !verdicts.has(eventId));
        if (undecidedEvents.length > 0) {
            await inbox.deferEvents({origin, roomId}, undecidedEvents.map(({json}) => json));
            undecidedEvents.forEach(({eventId}) => verdicts.set(eventId, {}));
        }
        return verdicts;
    }
}
