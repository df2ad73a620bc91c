// Interprets event content. Other people choose it, so every function accepts any JSON object.

import {EventType} from '@chancery/protocol/events';
import {MAX_ROOM_NAME_LENGTH, MAX_ROOM_TOPIC_LENGTH} from '@chancery/protocol/limits';

import {sanitizeLabel} from './untrusted_text';

import type {JsonObject} from '@chancery/protocol/events';
import type {MembershipChange, StateChange} from '@typings/timeline';

/** Timelines show `message` and `state` events. Only a `message` makes a preview. */
export type EventCategory = 'message' | 'state' | 'hidden';

const CHANGES_BY_MEMBERSHIP = new Map<unknown, MembershipChange>([
    ['join', 'joined'],
    ['invite', 'invited'],
    ['ban', 'banned'],
    ['knock', 'knocked'],
]);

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
