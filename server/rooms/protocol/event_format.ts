import {z} from 'zod';

import {MatrixError} from '@chancery/protocol/errors';
import {EventType, isJsonObject, type JsonObject} from '@chancery/protocol/events';
import {isRoomId, isUserId, isWithinIdentifierLimit} from '@chancery/protocol/identifiers';
import {MAX_IDENTIFIER_BYTES} from '@chancery/protocol/limits';

import {digestPdu, type EventDigest} from './event_signing.ts';
import {isEventId, MAX_AUTH_EVENTS, MAX_PREV_EVENTS, type EventDraft, type Pdu} from './pdu.ts';
import {redactPdu} from './redaction.ts';

import type {RoomVersion} from './room_versions.ts';

export const eventIdSchema = z.string().refine(isEventId, 'Expected an event ID');

/** The properties that give an event its position in the room graph. */
export const graphPositionSchema = z.object({
    depth: z.int().nonnegative(),
    prev_events: z.array(eventIdSchema).max(MAX_PREV_EVENTS),
    auth_events: z.array(eventIdSchema).max(MAX_AUTH_EVENTS),
});

const pduSchema = graphPositionSchema.extend({
    type: z.string(),
    sender: z.string().refine(isUserId, 'Expected a user ID'),
    content: z.custom<JsonObject>(isJsonObject, 'Expected an object'),
    room_id: z.string().refine(isRoomId, 'Expected a room ID').optional(),
    state_key: z.string().optional(),
    redacts: z.string().optional(),
    origin_server_ts: z.int(),
    hashes: z.object({sha256: z.string()}),
    signatures: z.record(z.string(), z.record(z.string(), z.string())),
}) satisfies z.ZodType<Pdu>;

function checkIdentifierField(fieldName: string, value: string): void {
    if (!isWithinIdentifierLimit(value)) {
        throw new MatrixError(413, 'M_TOO_LARGE', `${fieldName} must not exceed ${MAX_IDENTIFIER_BYTES} bytes`);
    }
    if (value.includes('\0')) {
        throw new MatrixError(400, 'M_BAD_JSON', `${fieldName} must not contain U+0000`);
    }
}

/** Checks the limits on the fields that a sender chooses. The total size is checked when the event is serialised. */
export function checkEventFormat(event: EventDraft): void {
    checkIdentifierField('type', event.type);
    checkIdentifierField('state_key', event.state_key ?? '');
}

function parsePdu(value: unknown, version: RoomVersion): Pdu {
    const {error} = pduSchema.safeParse(value);
    if (error) {
        throw new MatrixError(400, 'M_BAD_JSON', `Malformed event: ${z.prettifyError(error)}`);
    }

    // The schema's output omits unknown properties, but the hash covers them. `unsigned` is not authenticated and is dropped.
    const {unsigned, ...pdu} = value as Pdu & {unsigned?: unknown};
    if (pdu.room_id === undefined && !(version.hasHashedRoomId && pdu.type === EventType.Create)) {
        throw new MatrixError(400, 'M_BAD_JSON', 'Malformed event: room_id is missing');
    }
    checkEventFormat(pdu);
    return pdu;
}

/** Checks the format of an event from another server, and redacts it if its content hash is wrong. Signatures are not checked. */
export function parseRemoteEvent(value: unknown, version: RoomVersion): EventDigest {
    const digest = digestPdu(parsePdu(value, version), version);
    return digest.isContentHashValid ? digest : {...digest, event: digestPdu(redactPdu(digest.event.pdu, version), version).event};
}
