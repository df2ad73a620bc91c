// Interprets event content. Other people choose it, so every function accepts any JSON object.

import {EventType} from '@chancery/protocol/events';
import {isUserId} from '@chancery/protocol/identifiers';
import {MAX_ROOM_NAME_LENGTH, MAX_ROOM_TOPIC_LENGTH} from '@chancery/protocol/limits';
import {parsePowerLevels} from '@chancery/protocol/power_levels';
import {parseHistoryVisibility, parseJoinRule} from '@chancery/protocol/room_settings';

import {getRole} from './room_permissions';
import {sanitizeLabel} from './untrusted_text';

import type {JsonObject} from '@chancery/protocol/events';
import type {MembershipChange, RoleChange, StateChange} from '@typings/timeline';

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

/** Compares two contents of `m.room.power_levels`. */
export function listRoleChanges(previousContent: JsonObject, content: JsonObject): RoleChange[] {
    // The create event affects only the creators of a version 12 room, whom `users` cannot list.
    const createEvent = {sender: '', content: {}};
    const previousLevels = parsePowerLevels(createEvent, previousContent);
    const levels = parsePowerLevels(createEvent, content);
    return Object.keys({...previousLevels.users, ...levels.users}).
        filter((userId) => isUserId(userId) && getRole(levels, userId) !== getRole(previousLevels, userId)).
        map((userId) => ({userId, role: getRole(levels, userId)}));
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
        case EventType.JoinRules:
            return {kind: 'join_rule_changed', joinRule: parseJoinRule(content.join_rule)};
        case EventType.HistoryVisibility:
            return {kind: 'history_visibility_changed', visibility: parseHistoryVisibility(content.history_visibility)};
        default:
            return undefined;
    }
}
