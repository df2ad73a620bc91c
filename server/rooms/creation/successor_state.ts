/** Derives the state of an upgraded room's successor. */

import {CREATE_TUPLE, toStateTuple} from '#rooms/protocol/pdu';
import {loadStateEvent, loadStateEvents} from '#rooms/room_state';
import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {ADMIN_LEVEL, getRequiredLevel, parseLevel} from '@chancery/protocol/power_levels';

import type {RoomVersion} from '#rooms/protocol/room_versions';
import type {EventReader} from '#rooms/store/event_store';
import type {RoomView} from '#rooms/store/room_draft';
import type {RoomOptions} from './initial_state.ts';
import type {PowerLevels} from '@chancery/protocol/power_levels';

const COPIED_TYPES = [
    EventType.JoinRules,
    EventType.HistoryVisibility,
    EventType.GuestAccess,
    EventType.Encryption,
    EventType.ServerAcl,
    EventType.Name,
    EventType.Topic,
    EventType.Avatar,
    EventType.CanonicalAlias,
];

export type Upgrade = {sender: string; version: RoomVersion; additionalCreators: string[]};

/** Levels may be strings before room version 10, and must be integers from then on. */
function toIntegerLevels(entries: Array<[string, unknown]>): Record<string, number> {
    return Object.fromEntries(entries.flatMap(([key, value]) => {
        const level = parseLevel(value);
        return level === undefined ? [] : [[key, level]];
    }));
}

/** A joined creator of the old room who is not a privileged creator of the new one becomes an admin of it. */
function buildUserLevels(room: RoomView, levels: PowerLevels, {sender, version, additionalCreators}: Upgrade): Record<string, number> {
    const getMembership = (userId: string) => room.states.getMembership(room.currentStateId, userId);
    const newCreators = version.hasPrivilegedCreators ? [sender, ...additionalCreators] : [];
    const adminLevel = Math.max(ADMIN_LEVEL, version.hasPrivilegedCreators ? 0 : getRequiredLevel(levels, EventType.Tombstone, true));
    const formerCreators = levels.privilegedCreators.filter((userId) => getMembership(userId) === 'join');
    const entries = [...Object.entries(levels.users), ...formerCreators.map((userId): [string, number] => [userId, adminLevel])];
    return toIntegerLevels(entries.filter(([userId]) => !newCreators.includes(userId) && getMembership(userId) !== 'ban'));
}

/** `initialLevels` differs from `finalLevels` only if the sender needs a higher level to copy the state and the bans. */
export function buildSuccessorLevels(room: RoomView, levels: PowerLevels, upgrade: Upgrade) {
    const {ban, invite, kick, redact, usersDefault} = levels;
    const users = buildUserLevels(room, levels, upgrade);
    const finalLevels = {
        ban,
        invite,
        kick,
        redact,
        users,
        users_default: usersDefault,
        events: toIntegerLevels(Object.entries(levels.events)),
        events_default: levels.eventsDefault,
        state_default: levels.stateDefault,
        notifications: toIntegerLevels(Object.entries(levels.notifications)),
    };

    const stateLevels = [...COPIED_TYPES, EventType.PowerLevels].map((type) => getRequiredLevel(levels, type, true));
    const requiredLevel = Math.max(...stateLevels, ban, usersDefault + 1);
    const isSufficient = upgrade.version.hasPrivilegedCreators || (users[upgrade.sender] ?? usersDefault) >= requiredLevel;
    return {finalLevels, initialLevels: isSufficient ? finalLevels : {...finalLevels, users: {...users, [upgrade.sender]: requiredLevel}}};
}

/** The create event keeps its other fields, among them the room's `type` and `m.federate`. */
export async function buildSuccessorOptions(reader: EventReader, room: RoomView, upgrade: Upgrade): Promise<RoomOptions> {
    const {version, additionalCreators} = upgrade;
    const {additional_creators: formerCreators, ...createContent} = (await loadStateEvent(reader, room, CREATE_TUPLE))?.pdu.content ?? {};
    const copiedEvents = await loadStateEvents(reader, room, COPIED_TYPES.map((type) => toStateTuple(type, '')));
    return {
        visibility: room.head.isPublished ? 'public' : 'private',
        creation_content: {
            ...createContent,
            ...version.hasPrivilegedCreators && additionalCreators.length > 0 ? {additional_creators: additionalCreators} : {},
            predecessor: {room_id: room.roomId, ...version.hasHashedRoomId ? {} : {event_id: room.head.extremities.at(-1)?.eventId}},
        },
        initial_state: [...copiedEvents.values()].map(({pdu: {type, content}}) => (
            {type, state_key: '', content: type === EventType.Encryption ? {...content, algorithm: MEGOLM_ALGORITHM} : content}
        )),
    };
}
