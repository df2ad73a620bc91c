import {EventType, isJsonObject, type JsonObject} from '@chancery/protocol/events';

import {isEventId, type EventDraft, type Pdu} from './pdu.ts';

import type {RoomVersion} from './room_versions.ts';

const PRESERVED_KEYS = new Set([
    'auth_events',
    'content',
    'depth',
    'event_id',
    'hashes',
    'origin_server_ts',
    'prev_events',
    'room_id',
    'sender',
    'signatures',
    'state_key',
    'type',
]);
const LEGACY_PRESERVED_KEYS = new Set([...PRESERVED_KEYS, 'membership', 'origin', 'prev_state']);
const PRESERVED_POWER_LEVEL_KEYS = ['ban', 'events', 'events_default', 'kick', 'redact', 'state_default', 'users', 'users_default'];

function pickKeys(source: JsonObject, keys: readonly string[]): JsonObject {
    return Object.fromEntries(keys.filter((key) => Object.hasOwn(source, key)).map((key) => [key, source[key]]));
}

function redactMemberContent(content: JsonObject, version: RoomVersion): JsonObject {
    const keys = version.keepsJoinAuthoriserOnRedaction ? ['membership', 'join_authorised_via_users_server'] : ['membership'];
    const redacted = pickKeys(content, keys);
    if (version.hasRevisedRedactionRules && isJsonObject(content.third_party_invite)) {
        redacted.third_party_invite = pickKeys(content.third_party_invite, ['signed']);
    }
    return redacted;
}

export function redactContent({type, content}: EventDraft, version: RoomVersion): JsonObject {
    const isRevised = version.hasRevisedRedactionRules;
    switch (type) {
        case EventType.Member:
            return redactMemberContent(content, version);
        case EventType.Create:
            return isRevised ? content : pickKeys(content, ['creator']);
        case EventType.JoinRules:
            return pickKeys(content, version.hasRestrictedJoins ? ['join_rule', 'allow'] : ['join_rule']);
        case EventType.PowerLevels:
            return pickKeys(content, isRevised ? [...PRESERVED_POWER_LEVEL_KEYS, 'invite'] : PRESERVED_POWER_LEVEL_KEYS);
        case EventType.HistoryVisibility:
            return pickKeys(content, ['history_visibility']);
        case EventType.Redaction:
            return version.hasRedactsInContent ? pickKeys(content, ['redacts']) : {};
        default:
            return {};
    }
}

export function isKeyPreservedOnRedaction(key: string, version: RoomVersion): boolean {
    return (version.hasRevisedRedactionRules ? PRESERVED_KEYS : LEGACY_PRESERVED_KEYS).has(key);
}

export function redactPdu(pdu: Pdu, version: RoomVersion): Pdu {
    const preservedEntries = Object.entries(pdu).filter(([key]) => isKeyPreservedOnRedaction(key, version));
    return {...Object.fromEntries(preservedEntries) as Pdu, content: redactContent(pdu, version)};
}

/** Returns the ID of the event that `event` redacts, or undefined if it is not a well-formed redaction. */
export function getRedactedEventId(event: EventDraft, version: RoomVersion): string | undefined {
    const eventId = version.hasRedactsInContent ? event.content.redacts : event.redacts;
    return event.type === EventType.Redaction && isEventId(eventId) ? eventId : undefined;
}
