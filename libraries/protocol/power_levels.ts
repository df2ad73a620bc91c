import {isJsonObject, type JsonObject} from './events.ts';

type CreateEvent = {
    sender: string;
    content: JsonObject;
};

/** A room's `m.room.power_levels` with Matrix's defaults applied. Read its objects through the functions below. */
export type PowerLevels = {
    ban: number;
    invite: number;
    kick: number;
    redact: number;
    eventsDefault: number;
    stateDefault: number;
    usersDefault: number;
    events: JsonObject;
    notifications: JsonObject;
    users: JsonObject;

    /** The users who outrank every level. Empty before room version 12. */
    privilegedCreators: readonly string[];
};

export const ADMIN_LEVEL = 100;
export const MODERATOR_LEVEL = 50;

const VERSIONS_WITH_CREATOR_FIELD = /^([1-9]|10)$/;
const VERSIONS_WITHOUT_PRIVILEGED_CREATORS = /^([1-9]|10|11)$/;
const STRING_LEVEL_PATTERN = /^\s*[+-]?\d+\s*$/;

function getRoomVersionId({content}: CreateEvent): string {
    return typeof content.room_version === 'string' ? content.room_version : '1';
}

/** Accepts integers written as strings, which are valid before room version 10. */
export function parseLevel(value: unknown): number | undefined {
    const level = typeof value === 'string' && STRING_LEVEL_PATTERN.test(value) ? Number(value) : value;
    return typeof level === 'number' && Number.isSafeInteger(level) ? level : undefined;
}

export function readLevel(levels: JsonObject, key: string): number | undefined {
    return Object.hasOwn(levels, key) ? parseLevel(levels[key]) : undefined;
}

function getRoomCreator(createEvent: CreateEvent): string {
    const {creator} = createEvent.content;
    return typeof creator === 'string' && VERSIONS_WITH_CREATOR_FIELD.test(getRoomVersionId(createEvent)) ? creator : createEvent.sender;
}

function getPrivilegedCreators(createEvent: CreateEvent): string[] {
    if (VERSIONS_WITHOUT_PRIVILEGED_CREATORS.test(getRoomVersionId(createEvent))) {
        return [];
    }

    const additionalCreators: unknown = createEvent.content.additional_creators;
    const userIds = Array.isArray(additionalCreators) ? additionalCreators.filter((userId) => typeof userId === 'string') : [];
    return [createEvent.sender, ...userIds];
}

/** `content` is undefined for a room without an `m.room.power_levels` event. */
export function parsePowerLevels(createEvent: CreateEvent, content: JsonObject | undefined): PowerLevels {
    const levels = content ?? {users: {[getRoomCreator(createEvent)]: ADMIN_LEVEL}};
    return {
        ban: parseLevel(levels.ban) ?? MODERATOR_LEVEL,
        invite: parseLevel(levels.invite) ?? 0,
        kick: parseLevel(levels.kick) ?? MODERATOR_LEVEL,
        redact: parseLevel(levels.redact) ?? MODERATOR_LEVEL,
        eventsDefault: parseLevel(levels.events_default) ?? 0,
        stateDefault: parseLevel(levels.state_default) ?? MODERATOR_LEVEL,
        usersDefault: parseLevel(levels.users_default) ?? 0,
        events: isJsonObject(levels.events) ? levels.events : {},
        notifications: isJsonObject(levels.notifications) ? levels.notifications : {},
        users: isJsonObject(levels.users) ? levels.users : {},
        privilegedCreators: getPrivilegedCreators(createEvent),
    };
}

/** Returns `Infinity` for a creator of a version 12 room. */
export function getUserLevel(levels: PowerLevels, userId: string): number {
    if (levels.privilegedCreators.includes(userId)) {
        return Infinity;
    }
    return readLevel(levels.users, userId) ?? levels.usersDefault;
}

/** `key` is a key of `notifications`, such as `room` for a mention of the whole room. */
export function canTriggerNotification(levels: PowerLevels, userId: string, key: string): boolean {
    return getUserLevel(levels, userId) >= (readLevel(levels.notifications, key) ?? MODERATOR_LEVEL);
}

export function getRequiredLevel(levels: PowerLevels, eventType: string, isStateEvent: boolean): number {
    return readLevel(levels.events, eventType) ?? (isStateEvent ? levels.stateDefault : levels.eventsDefault);
}

export function canSendState(levels: PowerLevels, userId: string, eventType: string): boolean {
    return getUserLevel(levels, userId) >= getRequiredLevel(levels, eventType, true);
}
