import {isJsonObject, type JsonObject} from '@chancery/protocol/events';
import {isUserId} from '@chancery/protocol/identifiers';
import {getUserLevel, parseLevel, readLevel} from '@chancery/protocol/power_levels';

import {POWER_LEVELS_TUPLE, type EventDraft} from './pdu.ts';

import type {AuthContext, RejectionReason} from './auth_context.ts';

/** An absent level is `-Infinity`, which is below every sender's level. */
type LevelChange = {
    key: string;
    oldLevel: number;
    newLevel: number;
};

const SCALAR_KEYS = ['users_default', 'events_default', 'state_default', 'ban', 'redact', 'kick', 'invite'];
const MAP_KEYS = ['events', 'notifications'];

function isIntegerMap(value: unknown): boolean {
    return isJsonObject(value) && Object.values(value).every(Number.isSafeInteger);
}

function checkIntegerLevels(content: JsonObject): RejectionReason {
    const invalidKey = SCALAR_KEYS.find((key) => content[key] !== undefined && !Number.isSafeInteger(content[key])) ??
        [...MAP_KEYS, 'users'].find((key) => content[key] !== undefined && !isIntegerMap(content[key]));
    return invalidKey && `Power levels in "${invalidKey}" must be integers`;
}

function checkUserEntries({users = {}}: JsonObject, {levels}: AuthContext): RejectionReason {
    if (!isJsonObject(users) || !Object.entries(users).every(([userId, level]) => isUserId(userId) && parseLevel(level) !== undefined)) {
        return '"users" must map user IDs to integers';
    }

    const listedCreator = levels.privilegedCreators.find((userId) => Object.hasOwn(users, userId));
    return listedCreator && `"users" must not list the room creator ${listedCreator}`;
}

function findChanges(oldLevels: JsonObject, newLevels: JsonObject, keys: readonly string[]): LevelChange[] {
    return keys.
        map((key) => ({key, oldLevel: readLevel(oldLevels, key) ?? -Infinity, newLevel: readLevel(newLevels, key) ?? -Infinity})).
        filter(({oldLevel, newLevel}) => oldLevel !== newLevel);
}

function findMapChanges(oldValue: unknown, newValue: unknown): LevelChange[] {
    const oldLevels = isJsonObject(oldValue) ? oldValue : {};
    const newLevels = isJsonObject(newValue) ? newValue : {};
    return findChanges(oldLevels, newLevels, Object.keys({...oldLevels, ...newLevels}));
}

function checkChanges({sender, content}: EventDraft, oldContent: JsonObject, senderLevel: number): RejectionReason {
    const requirementChanges = [
        ...findChanges(oldContent, content, SCALAR_KEYS),
        ...MAP_KEYS.flatMap((key) => findMapChanges(oldContent[key], content[key])),
    ];
    const userChanges = findMapChanges(oldContent.users, content.users);
    const forbiddenChange = requirementChanges.find(({oldLevel, newLevel}) => Math.max(oldLevel, newLevel) > senderLevel) ??
        userChanges.find(({key, oldLevel, newLevel}) => newLevel > senderLevel || (key !== sender && oldLevel >= senderLevel));
    return forbiddenChange && `Power level ${senderLevel} is too low for this change to the level of ${forbiddenChange.key}`;
}

/** The authorisation rules that are specific to `m.room.power_levels`. */
export function checkPowerLevelsAuth(event: EventDraft, context: AuthContext): RejectionReason {
    const oldContent = context.getState(POWER_LEVELS_TUPLE)?.pdu.content;
    return (context.version.requiresIntegerPowerLevels ? checkIntegerLevels(event.content) : undefined) ??
        checkUserEntries(event.content, context) ??
        (oldContent && checkChanges(event, oldContent, getUserLevel(context.levels, event.sender)));
}
