import {z} from 'zod';

import {JOIN_RULES_TUPLE, toStateTuple} from '#rooms/protocol/pdu';
import {ENCRYPTION_TUPLE} from '#rooms/room_state';
import {CallEventType} from '@chancery/protocol/calls';
import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {MAX_INVITEES_PER_REQUEST, MAX_ROOM_NAME_LENGTH, MAX_ROOM_TOPIC_LENGTH} from '@chancery/protocol/limits';
import {ADMIN_LEVEL, MODERATOR_LEVEL} from '@chancery/protocol/power_levels';
import {identifierSchema, jsonObjectSchema, userIdSchema} from '@chancery/protocol/room_api';
import {buildTopicContent} from '@chancery/protocol/room_settings';

import type {RoomVersion} from '#rooms/protocol/room_versions';
import type {JsonObject} from '@chancery/protocol/events';

export const MAX_ROOM_OPTIONS_BYTES = 256 * 1024;

const MAX_INITIAL_STATE_EVENTS = 100;

/** Only a creator outranks this level, so that only a creator can replace a version 12 room. */
const CREATOR_ONLY_LEVEL = 150;

const stateEventSchema = z.object({
    type: identifierSchema.refine((type) => type !== EventType.Create && type !== EventType.Member, 'Expected no create or member event'),
    state_key: z.string().default(''),
    content: jsonObjectSchema,
});

/** The body of Matrix's `POST /createRoom`. */
export const roomOptionsSchema = z.object({
    visibility: z.enum(['public', 'private']).optional(),
    preset: z.enum(['private_chat', 'public_chat', 'trusted_private_chat']).optional(),
    room_version: identifierSchema.optional(),
    room_alias_name: z.string().optional(),
    name: z.string().max(MAX_ROOM_NAME_LENGTH).optional(),
    topic: z.string().max(MAX_ROOM_TOPIC_LENGTH).optional(),
    invite: z.array(userIdSchema).max(MAX_INVITEES_PER_REQUEST).optional(),
    invite_3pid: z.array(z.unknown()).max(0, 'Third-party invites are not supported').optional(),
    is_direct: z.boolean().optional(),
    creation_content: jsonObjectSchema.optional(),
    initial_state: z.array(stateEventSchema).max(MAX_INITIAL_STATE_EVENTS).optional(),
    power_level_content_override: jsonObjectSchema.optional(),
});

export type RoomOptions = z.infer<typeof roomOptionsSchema>;

export type RoomPlan = {
    creator: string;
    version: RoomVersion;
    invitees: string[];
    alias?: string;
    options: RoomOptions;
};

type InitialStateEvent = z.infer<typeof stateEventSchema>;

function listTrustedUsers({invitees, options}: RoomPlan): string[] {
    return options.preset === 'trusted_private_chat' ? invitees : [];
}

export function buildCreateContent(plan: RoomPlan): JsonObject {
    const {creator, version, options} = plan;
    const {creator: requestedCreator, ...content} = options.creation_content ?? {};
    const {additional_creators: requestedCreators = []} = content;
    if (version.hasPrivilegedCreators && listTrustedUsers(plan).length > 0 && Array.isArray(requestedCreators)) {
        content.additional_creators = [...new Set([...requestedCreators as unknown[], ...listTrustedUsers(plan)])];
    }
    return {...content, room_version: version.id, ...version.hasImplicitCreator ? {} : {creator}};
}

function buildPowerLevels(plan: RoomPlan): JsonObject {
    const {creator, version: {hasPrivilegedCreators}} = plan;
    const administrators = hasPrivilegedCreators ? [] : [creator, ...listTrustedUsers(plan)];
    return {
        users: Object.fromEntries(administrators.map((userId) => [userId, ADMIN_LEVEL])),
        users_default: 0,
        events: {
            [CallEventType.GroupMember]: 0,
            [EventType.PowerLevels]: ADMIN_LEVEL,
            [EventType.ServerAcl]: ADMIN_LEVEL,
            [EventType.Tombstone]: hasPrivilegedCreators ? CREATOR_ONLY_LEVEL : ADMIN_LEVEL,
        },
        events_default: 0,
        state_default: MODERATOR_LEVEL,
        ban: MODERATOR_LEVEL,
        kick: MODERATOR_LEVEL,
        redact: MODERATOR_LEVEL,
        invite: 0,
    };
}

/** Returns the state events that follow the creator's join. Where sources conflict, only the one with precedence is sent. */
export function buildInitialState(plan: RoomPlan): InitialStateEvent[] {
    const {alias, options} = plan;
    const events = new Map<string, InitialStateEvent>();
    const setState = (type: string, content: JsonObject, stateKey = '') => {
        events.set(toStateTuple(type, stateKey), {type, state_key: stateKey, content});
    };

    setState(EventType.PowerLevels, {...buildPowerLevels(plan), ...options.power_level_content_override});
    if (alias !== undefined) {
        setState(EventType.CanonicalAlias, {alias});
    }

    const isPublicPreset = options.preset === undefined ? options.visibility === 'public' : options.preset === 'public_chat';
    setState(EventType.JoinRules, {join_rule: isPublicPreset ? 'public' : 'invite'});
    setState(EventType.HistoryVisibility, {history_visibility: 'shared'});
    setState(EventType.GuestAccess, {guest_access: isPublicPreset ? 'forbidden' : 'can_join'});
    options.initial_state?.forEach((event) => setState(event.type, event.content, event.state_key));

    if (events.get(JOIN_RULES_TUPLE)?.content.join_rule !== 'public' && !events.has(ENCRYPTION_TUPLE)) {
        setState(EventType.Encryption, {algorithm: MEGOLM_ALGORITHM});
    }
    if (options.name) {
        setState(EventType.Name, {name: options.name});
    }
    if (options.topic) {
        setState(EventType.Topic, buildTopicContent(options.topic));
    }
    return [...events.values()];
}
