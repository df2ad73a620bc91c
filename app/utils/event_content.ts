// Interprets event content. Other people choose it, so every function accepts any JSON object.

import {EventType, isJsonObject} from '@chancery/protocol/events';
import {MAX_ROOM_NAME_LENGTH, MAX_ROOM_TOPIC_LENGTH} from '@chancery/protocol/limits';

import {replaceLoneSurrogates, sanitizeLabel} from './untrusted_text';

import type {JsonObject} from '@chancery/protocol/events';
import type {MembershipChange, MessageContent, StateChange} from '@typings/timeline';

/** Timelines show `message` and `state` events. Only a `message` makes a preview. */
export type EventCategory = 'message' | 'state' | 'hidden';

export type Relation = {
    type: string;
    eventId: string;
};

const OPAQUE_ID_PATTERN = /^[!-~]{1,255}$/;
const MESSAGE_TYPES = new Set([EventType.Message, EventType.Encrypted, 'm.sticker', 'm.poll.start', 'org.matrix.msc3381.poll.start']);
const AGGREGATED_RELATION_TYPES = new Set(['m.annotation', 'm.reference', 'm.replace']);
const TEXT_KINDS = new Map<unknown, 'text' | 'notice' | 'emote'>([['m.text', 'text'], ['m.notice', 'notice'], ['m.emote', 'emote']]);
const CHANGES_BY_MEMBERSHIP = new Map<unknown, MembershipChange>([
    ['join', 'joined'],
    ['invite', 'invited'],
    ['ban', 'banned'],
    ['knock', 'knocked'],
]);

export function parseOpaqueId(value: unknown): string | undefined {
    return typeof value === 'string' && OPAQUE_ID_PATTERN.test(value) ? value : undefined;
}

export function parseRelation(content: JsonObject): Relation | undefined {
    const relatesTo = content['m.relates_to'];
    if (!isJsonObject(relatesTo)) {
        return undefined;
    }

    const type = parseOpaqueId(relatesTo.rel_type);
    const eventId = parseOpaqueId(relatesTo.event_id);
    return type && eventId ? {type, eventId} : undefined;
}

export function isMessageEvent(type: string, relation: Relation | undefined): boolean {
    return MESSAGE_TYPES.has(type) && !(relation && AGGREGATED_RELATION_TYPES.has(relation.type));
}

export function parseMessageContent(type: string, content: JsonObject): MessageContent {
    const kind = TEXT_KINDS.get(content.msgtype);
    if (type !== EventType.Message || !kind || typeof content.body !== 'string') {
        return {kind: 'unsupported'};
    }
    return {kind, body: replaceLoneSurrogates(content.body)};
}

/** Returns undefined when only the member's name or avatar changed. */
export function getMembershipChange(previous: unknown, current: unknown, isOwnChange: boolean): MembershipChange | undefined {
    if (current === previous) {
        return undefined;
    }
    if (current !== 'leave') {
        return CHANGES_BY_MEMBERSHIP.get(current);
    }
    if (previous === 'ban') {
        return 'unbanned';
    }
    if (previous === 'invite') {
        return isOwnChange ? 'declined' : 'uninvited';
    }
    if (previous === 'knock') {
        return isOwnChange ? 'knock_withdrawn' : 'knock_refused';
    }
    return isOwnChange ? 'left' : 'removed';
}

/** Describes a state event whose state key is empty. */
export function parseRoomChange(type: string, content: JsonObject): StateChange | undefined {
    switch (type) {
        case EventType.Create:
            return {kind: 'room_created'};
        case EventType.Encryption:
            return {kind: 'encryption_enabled'};
        case EventType.Name:
            return {kind: 'name_changed', name: sanitizeLabel(content.name, MAX_ROOM_NAME_LENGTH) ?? ''};
        case EventType.Topic:
            return {kind: 'topic_changed', topic: sanitizeLabel(content.topic, MAX_ROOM_TOPIC_LENGTH) ?? ''};
        default:
            return undefined;
    }
}
