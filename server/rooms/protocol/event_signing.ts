/**
 * An event is needed in three canonical forms: without hashes (for the content hash), redacted (for the signature and the
 * event ID), and complete (for storage). Each property is encoded once, and the forms are joined from those pieces.
 */
import {hash} from 'node:crypto';

import {MatrixError} from '@chancery/protocol/errors';
import {MAX_EVENT_BYTES} from '@chancery/protocol/limits';

import {encodeCanonicalJson, encodeMembers, joinMembers, setMember, type EncodedMember} from './canonical_json.ts';
import {addSignature, removeBase64Padding, signText, type SigningKey} from './json_signing.ts';
import {getRoomId, type EventDraft, type Pdu, type PduTemplate, type RoomEvent, type SerializedEvent} from './pdu.ts';
import {isKeyPreservedOnRedaction, redactContent} from './redaction.ts';

import type {RoomVersion} from './room_versions.ts';

export type EventDigest = {
    event: SerializedEvent;

    /** The text that the event's signatures cover. */
    signedText: string;
    isContentHashValid: boolean;
};

const UNHASHED_KEYS = new Set(['hashes', 'signatures', 'unsigned']);

function computeContentHash(members: readonly EncodedMember[]): string {
    return removeBase64Padding(hash('sha256', joinMembers(members.filter(({key}) => !UNHASHED_KEYS.has(key))), 'base64'));
}

function encodeSignedText(members: readonly EncodedMember[], event: EventDraft, version: RoomVersion): string {
    const preserved = members.filter(({key}) => key !== 'signatures' && isKeyPreservedOnRedaction(key, version));
    return joinMembers(setMember(preserved, 'content', encodeCanonicalJson(redactContent(event, version))));
}

function toSerializedEvent(pdu: Pdu, members: readonly EncodedMember[], signedText: string): SerializedEvent {
    const json = joinMembers(members);
    const byteLength = Buffer.byteLength(json);
    if (byteLength > MAX_EVENT_BYTES) {
        throw new MatrixError(413, 'M_TOO_LARGE', `The event is ${byteLength} bytes long; the limit is ${MAX_EVENT_BYTES}`);
    }

    const eventId = `$${hash('sha256', signedText, 'base64url')}`;
    return {eventId, roomId: getRoomId(eventId, pdu), pdu, json};
}

/** Hashes and signs `template`. Throws `M_BAD_JSON` or `M_TOO_LARGE` if it cannot be a valid event. */
export function buildEvent(template: PduTemplate, version: RoomVersion, key: SigningKey): SerializedEvent {
    const templateMembers = encodeMembers(template);
    const hashes = {sha256: computeContentHash(templateMembers)};
    const members = setMember(templateMembers, 'hashes', JSON.stringify(hashes));
    const signedText = encodeSignedText(members, template, version);
    const signatures = {[key.serverName]: {[key.keyId]: signText(signedText, key)}};
    return toSerializedEvent({...template, hashes, signatures}, setMember(members, 'signatures', JSON.stringify(signatures)), signedText);
}

/** Adds this server's signature to an event that another server built. The event ID does not change. */
export function countersignEvent({pdu}: RoomEvent, version: RoomVersion, key: SigningKey): SerializedEvent {
    const members = encodeMembers(pdu);
    const signedText = encodeSignedText(members, pdu, version);
    const signatures = addSignature(pdu.signatures, key, signText(signedText, key));
    return toSerializedEvent({...pdu, signatures}, setMember(members, 'signatures', encodeCanonicalJson(signatures)), signedText);
}

/** Computes the event ID of `pdu` and the inputs of its hash and signature checks. */
export function digestPdu(pdu: Pdu, version: RoomVersion): EventDigest {
    const members = encodeMembers(pdu);
    const signedText = encodeSignedText(members, pdu, version);
    return {
        event: toSerializedEvent(pdu, members, signedText),
        signedText,
        isContentHashValid: computeContentHash(members) === removeBase64Padding(pdu.hashes.sha256),
    };
}
