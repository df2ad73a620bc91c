/** The format, hash and signature checks that every event from another server passes before admission. */
import {setImmediate} from 'node:timers/promises';

import {isOutageError} from '#federation/transport/errors';
import {getJoinAuthoriser} from '#rooms/protocol/auth_selection';
import {parseRemoteEvent} from '#rooms/protocol/event_format';
import {getSignatures, verifyTextSignatureAsync} from '#rooms/protocol/json_signing';
import {MatrixError} from '@chancery/protocol/errors';
import {getServerName, isUserId} from '@chancery/protocol/identifiers';

import type {EventDigest} from '#rooms/protocol/event_signing';
import type {SerializedEvent} from '#rooms/protocol/pdu';
import type {PeerContext} from './types.ts';

const MAX_SIGNATURES_PER_SERVER = 8;

/** Parsing yields to the event loop after this many events. */
const PARSE_CHUNK_SIZE = 200;

/** An event ID is a hash, so even an event with an invalid signature reliably names its `prev_events`. */
export type CheckedEvent = SerializedEvent & {hasValidSignatures: boolean};

export function parseRoomEvent({roomId, version}: PeerContext, value: unknown): EventDigest {
    const digest = parseRemoteEvent(value, version);
    if (digest.event.roomId !== roomId) {
        throw new MatrixError(400, 'M_INVALID_PARAM', `The event does not belong to ${roomId}`);
    }
    return digest;
}

/** Whoever supplies the key of `serverName` can forge its events, so a peer that is known to be outside the room may not. */
async function selectKeyProvider({graph, peerName, roomId}: PeerContext, serverName: string): Promise<string> {
    if (serverName === peerName) {
        return peerName;
    }
    const room = await graph.rooms.getRoom(roomId);
    return room.isResident && !room.states.listJoinedServers(room.currentStateId).has(peerName) ? serverName : peerName;
}

export async function verifyServerSignature(peer: PeerContext, {event, signedText}: EventDigest, serverName: string): Promise<void> {
    const signatures = [...getSignatures(event.pdu, serverName)].slice(0, MAX_SIGNATURES_PER_SERVER);
    const providerName = await selectKeyProvider(peer, serverName);
    const checks = await Promise.allSettled(signatures.map(async ([keyId, signature]) => {
        const publicKey = await peer.keyRing.findEventKey({serverName, keyId, timestamp: event.pdu.origin_server_ts}, providerName);
        return publicKey === undefined ? undefined : verifyTextSignatureAsync(signedText, signature, publicKey);
    }));
    const results = checks.map((check) => (check.status === 'fulfilled' ? check.value : undefined));
    if (results.length === 0 || results.includes(false)) {
        throw new MatrixError(400, 'M_INVALID_PARAM', `The event has no valid signature by ${serverName}`);
    }
    if (!results.includes(true)) {
        const failure = checks.find((check) => check.status === 'rejected');
        throw failure?.reason ?? new MatrixError(502, 'M_UNKNOWN', `Cannot obtain the key with which ${serverName} signed the event`);
    }
}

/** Throws a 400 for a missing or wrong signature, and a 502 if a key is unavailable. */
export async function verifySignatures(peer: PeerContext, digest: EventDigest): Promise<void> {
    const {pdu} = digest.event;
    const authoriser = getJoinAuthoriser(pdu, peer.version) ?? pdu.sender;
    if (!isUserId(authoriser)) {
        throw new MatrixError(400, 'M_INVALID_PARAM', 'join_authorised_via_users_server must be a user ID');
    }
    for (const serverName of new Set([pdu.sender, authoriser].map(getServerName))) {
        await verifyServerSignature(peer, digest, serverName);
    }
}

export async function verifyEvent(peer: PeerContext, value: unknown): Promise<SerializedEvent> {
    const digest = parseRoomEvent(peer, value);
    await verifySignatures(peer, digest);
    return digest.event;
}

/** An outage fails the whole operation, which can be repeated, whereas an event that is left out is never requested again. */
function reportInvalidEvent({logger, peerName, roomId}: PeerContext, error: unknown): false {
    if (!(error instanceof MatrixError) || isOutageError(error)) {
        throw error;
    }
    logger.warn({peerName, roomId, reason: error.message}, 'Ignored an event that cannot be verified');
    return false;
}

/** Checks a list that a peer returned, in which one bad event must not discard the others. Omits duplicates and malformed events. */
export async function checkEvents(peer: PeerContext, values: unknown[]): Promise<CheckedEvent[]> {
    const digests = new Map<string, EventDigest>();
    for (const [index, value] of values.entries()) {
        try {
            const digest = parseRoomEvent(peer, value);
            digests.set(digest.event.eventId, digest);
        } catch (error) {
            reportInvalidEvent(peer, error);
        }
        if ((index + 1) % PARSE_CHUNK_SIZE === 0) {
            await setImmediate();
        }
    }

    return Promise.all(digests.values().map(async (digest) => ({
        ...digest.event,
        hasValidSignatures: await verifySignatures(peer, digest).then(() => true, (error) => reportInvalidEvent(peer, error)),
    })));
}

export function selectVerifiedEvents(events: CheckedEvent[]): SerializedEvent[] {
    return events.filter(({hasValidSignatures}) => hasValidSignatures);
}

export async function verifyEvents(peer: PeerContext, values: unknown[]): Promise<SerializedEvent[]> {
    return selectVerifiedEvents(await checkEvents(peer, values));
}
