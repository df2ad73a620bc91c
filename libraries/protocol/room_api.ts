import * as z from 'zod';

import {isJsonObject} from './events.ts';
import {isRoomId, isUserId, isWithinIdentifierLimit, parseRoomAlias} from './identifiers.ts';
import {MAX_IDENTIFIER_BYTES, MAX_INVITEES_PER_REQUEST, MAX_ROOM_NAME_LENGTH, MAX_ROOM_TOPIC_LENGTH} from './limits.ts';

import type {ErrorBody} from './errors.ts';
import type {ClientEvent, HistoryVisibility, JoinRule, JsonObject, Membership} from './events.ts';

/** Passes the object through by reference. `z.record` would copy it and drop a `__proto__` key. */
export const jsonObjectSchema = z.custom<JsonObject>(isJsonObject, 'Expected a JSON object');
export const userIdSchema = z.string().refine(isUserId, 'Expected a user ID of the form @name:server');
export const roomIdSchema = z.string().refine(isRoomId, 'Expected a room ID that starts with "!"');
export const roomAliasSchema = z.string().refine((alias) => parseRoomAlias(alias), 'Expected an alias of the form #name:server');
export const identifierSchema = z.string().
    min(1).
    refine(isWithinIdentifierLimit, `Expected at most ${MAX_IDENTIFIER_BYTES} bytes`).
    refine((value) => !value.includes('\0'), 'Expected no NUL character');

/** Body of `POST /rooms`. The New room form validates with the same schema. */
export const createRoomBodySchema = z.object({
    name: z.string().trim().max(MAX_ROOM_NAME_LENGTH).optional(),
    topic: z.string().trim().max(MAX_ROOM_TOPIC_LENGTH).optional(),
    visibility: z.enum(['public', 'private']).default('private'),
    encrypted: z.boolean().default(true),

    /** `m.federate`. Defaults to false for a public room and true for a private room. */
    federate: z.boolean().optional(),
    isDirect: z.boolean().default(false),
    invitees: z.array(userIdSchema).max(MAX_INVITEES_PER_REQUEST).default([]),
}).refine((body) => body.encrypted || body.visibility === 'public', {
    path: ['encrypted'],
    message: 'Expected true for a private room',
});

/** Body of `PUT /rooms/:roomId/events/:txnId`. */
export const sendEventBodySchema = z.object({
    type: identifierSchema,
    content: jsonObjectSchema,
});

export type CreateRoomBody = z.input<typeof createRoomBodySchema>;

export type CreateRoomResponse = {
    roomId: string;

    /** Invitees on other servers whose invitation failed after the room was created. */
    failedInvites?: Array<ErrorBody & {userId: string}>;
};

export type SendEventResponse = {
    eventId: string;
};

export type RoomSummary = {
    roomId: string;
    name?: string;
    topic?: string;
    avatarUrl?: string;
    joinRule: JoinRule;
    historyVisibility: HistoryVisibility;
    encrypted: boolean;
    isDirect: boolean;
    membership: Membership;
    lastEventTs: number;
};

/** Response of `GET /rooms`. */
export type RoomListResponse = {
    rooms: RoomSummary[];
};

/** Response of `GET /rooms/:roomId/history?from=&limit=`. */
export type RoomHistoryResponse = {

    /** Newest first. */
    events: ClientEvent[];

    /** The member events of the senders of `events`. */
    members: ClientEvent[];

    /** The `from` of the next, older page. Absent at the start of the visible history. */
    nextToken?: string;
};

export type PublicRoom = {
    room_id: string;
    name?: string;
    topic?: string;
    avatar_url?: string;
    canonical_alias?: string;
    room_type?: string;
    join_rule: JoinRule;
    num_joined_members: number;
    world_readable: boolean;
    guest_can_join: boolean;
};

/** Response of Matrix's `/publicRooms`. */
export type PublicRoomsResponse = {
    chunk: PublicRoom[];
    next_batch?: string;
    prev_batch?: string;
    total_room_count_estimate: number;
};
