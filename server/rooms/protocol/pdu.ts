import {EventType, type JsonObject} from '@chancery/protocol/events';

/** Signer name -> key ID -> unpadded Base64 signature. */
export type Signatures = Record<string, Record<string, string>>;

/** The part of an event that its sender chooses. */
export type EventDraft = {
    type: string;
    sender: string;
    content: JsonObject;
    state_key?: string;

    /** The target of a redaction before room version 11. */
    redacts?: string;
};

/** An event that has a position in the room graph but no hash or signature yet. */
export type PduTemplate = EventDraft & {

    /** Absent only on the create event of a version 12 room, whose hash is the room ID. */
    room_id?: string;
    origin_server_ts: number;
    depth: number;
    prev_events: string[];
    auth_events: string[];
};

/** An event as servers exchange it. A remote event may have further properties, which its hash covers. */
export type Pdu = PduTemplate & {
    hashes: {sha256: string};
    signatures: Signatures;
};

export type RoomEvent = {
    eventId: string;
    roomId: string;
    pdu: Pdu;
};

export type SerializedEvent = RoomEvent & {

    /** `pdu` as canonical JSON. */
    json: string;
};

/** State tuple (see `toStateTuple`) -> event ID. */
export type StateMap = ReadonlyMap<string, string>;

/** Returns the event that a room state holds for a state tuple. */
export type StateLookup = (stateTuple: string) => RoomEvent | undefined;

export const MAX_PREV_EVENTS = 20;
export const MAX_AUTH_EVENTS = 10;

/** Encodes `(type, state_key)` as one unambiguous map key. */
export function toStateTuple(type: string, stateKey: string): string {
    return JSON.stringify([type, stateKey]);
}

export function parseStateTuple(stateTuple: string): {type: string; stateKey: string} {
    const [type, stateKey] = JSON.parse(stateTuple) as [string, string];
    return {type, stateKey};
}

/** Returns undefined for a message event. */
export function getStateTuple(event: EventDraft): string | undefined {
    return event.state_key === undefined ? undefined : toStateTuple(event.type, event.state_key);
}

export function toMemberTuple(userId: string): string {
    return toStateTuple(EventType.Member, userId);
}

export const CREATE_TUPLE = toStateTuple(EventType.Create, '');
export const JOIN_RULES_TUPLE = toStateTuple(EventType.JoinRules, '');
export const POWER_LEVELS_TUPLE = toStateTuple(EventType.PowerLevels, '');

/** Saturates at the largest integer of canonical JSON, so that a remote event of that depth cannot block the room. */
export function getNextDepth(maxParentDepth: number): number {
    return Math.min(maxParentDepth + 1, Number.MAX_SAFE_INTEGER);
}

/** Applies to room versions with `hasHashedRoomId`. */
export function toCreateEventId(roomId: string): string {
    return `$${roomId.slice(1)}`;
}

export function getRoomId(eventId: string, pdu: PduTemplate): string {
    return pdu.room_id ?? `!${eventId.slice(1)}`;
}

/** In every supported room version, an event ID is `$` and a SHA-256 hash in URL-safe Base64. */
export function isEventId(value: unknown): value is string {
    return typeof value === 'string' && /^\$[\w-]{43}$/.test(value);
}
