import {z} from 'zod';

import {EventType} from '@chancery/protocol/events';
import {isRoomId} from '@chancery/protocol/identifiers';
import {jsonObjectSchema, userIdSchema} from '@chancery/protocol/room_api';
import {logWarning} from '@utils/log';

import {parseReceipts, parseTypingUserIds} from './ephemeral_events';
import {parseResponse} from './http';
import {parseGlobalPreferences, parseRoomPreferences} from './rest/preferences';
import {basicEventSchema, createLenientArraySchema, stateEventSchema, timelineEventSchema, toDeviceEventSchema} from './schemas';

import type {Receipt} from './ephemeral_events';
import type {StateEvent, TimelineEvent} from './schemas';
import type {SyncChanges} from '@chancery/crypto-engine/types';
import type {BasicEvent, JsonObject, Membership} from '@chancery/protocol/events';
import type {PreferenceEntry} from '@typings/preferences';

export type RoomUpdate = {
    roomId: string;
    membership: Membership;

    /** State changes up to the end of `timelineEvents`. */
    stateEvents: StateEvent[];

    /** State that state resolution removed without a replacement. */
    removedState: Array<Pick<StateEvent, 'type' | 'state_key'>>;
    timelineEvents: TimelineEvent[];
    isLimited: boolean;

    /** True if the timeline begins with the creation of the room. */
    isWholeTimeline: boolean;
    historyToken?: string;
    accountData: BasicEvent[];
    receipts: Receipt[];

    /** Replaces the previous list. */
    typingUserIds?: string[];
    heroIds?: string[];
    joinedMemberCount?: number;
    invitedMemberCount?: number;
    externalMemberCount?: number;
    guestMemberCount?: number;
};

/** A validated sync response. */
export type SyncBatch = {
    nextToken: string;
    isReset: boolean;
    hasMoreRooms: boolean;
    rooms: RoomUpdate[];
    accountData: BasicEvent[];
    preferences: PreferenceEntry[];
    keyChanges: SyncChanges;
};

const ROOM_SECTIONS = ['leave', 'knock', 'invite', 'join'] as const;

function createEventListSchema<Event>(eventSchema: z.ZodType<Event>) {
    return z.object({events: createLenientArraySchema(eventSchema)}).optional().catch(undefined);
}

const roomSchema = z.object({
    state_after: createEventListSchema(stateEventSchema),
    'app.chancery.removed_state': createLenientArraySchema(stateEventSchema.pick({type: true, state_key: true})),
    invite_state: createEventListSchema(stateEventSchema),
    knock_state: createEventListSchema(stateEventSchema),
    account_data: createEventListSchema(basicEventSchema),
    ephemeral: createEventListSchema(basicEventSchema),
    timeline: z.object({
        events: createLenientArraySchema(timelineEventSchema),
        limited: z.boolean().optional(),
        prev_batch: z.string().optional(),
    }).optional(),
    summary: z.object({
        'm.heroes': z.array(z.string()).optional(),
        'm.joined_member_count': z.int().optional(),
        'm.invited_member_count': z.int().optional(),
        'app.chancery.external_member_count': z.int().optional(),
        'app.chancery.guest_member_count': z.int().optional(),
    }).optional().catch(undefined),
});

const userIdsSchema = createLenientArraySchema(userIdSchema);
const responseSchema = z.object({
    next_batch: z.string(),
    is_reset: z.boolean().default(false),
    has_more_rooms: z.boolean().default(false),
    rooms: z.record(z.string(), jsonObjectSchema.optional()).default({}),
    account_data: createEventListSchema(basicEventSchema),
    to_device: createEventListSchema(toDeviceEventSchema),
    device_lists: z.object({changed: userIdsSchema, left: userIdsSchema}).optional(),
    device_one_time_keys_count: z.record(z.string(), z.int()).optional(),
    device_unused_fallback_key_types: z.array(z.string()).optional(),
});

function parseRoomSection(membership: Membership, section: JsonObject = {}): RoomUpdate[] {
    return Object.entries(section).flatMap(([roomId, value]) => {
        const {data: room} = roomSchema.safeParse(value);
        if (!room || !isRoomId(roomId)) {
            logWarning('Skipped a malformed room update', roomId);
            return [];
        }

        const firstEvent = room.timeline?.events[0];
        return {
            roomId,
            membership,
            stateEvents: (room.state_after ?? room.invite_state ?? room.knock_state)?.events ?? [],
            removedState: room['app.chancery.removed_state'],
            timelineEvents: room.timeline?.events ?? [],
            isLimited: room.timeline?.limited ?? false,
            isWholeTimeline: firstEvent?.type === EventType.Create && firstEvent.state_key === '',
            historyToken: room.timeline?.prev_batch,
            accountData: room.account_data?.events ?? [],
            receipts: parseReceipts(room.ephemeral?.events ?? []),
            typingUserIds: parseTypingUserIds(room.ephemeral?.events ?? []),
            heroIds: room.summary?.['m.heroes'],
            joinedMemberCount: room.summary?.['m.joined_member_count'],
            invitedMemberCount: room.summary?.['m.invited_member_count'],
            externalMemberCount: room.summary?.['app.chancery.external_member_count'],
            guestMemberCount: room.summary?.['app.chancery.guest_member_count'],
        };
    });
}

export function parseSyncBatch(body: unknown): SyncBatch {
    const response = parseResponse(responseSchema, body);
    const rooms = ROOM_SECTIONS.flatMap((membership) => parseRoomSection(membership, response.rooms[membership]));
    const accountData = response.account_data?.events ?? [];
    return {
        nextToken: response.next_batch,
        isReset: response.is_reset,
        hasMoreRooms: response.has_more_rooms,
        rooms,
        accountData,
        preferences: [
            ...accountData.flatMap(parseGlobalPreferences),
            ...rooms.flatMap((room) => room.accountData.flatMap((event) => parseRoomPreferences(room.roomId, event))),
        ],
        keyChanges: {
            toDeviceEvents: response.to_device?.events ?? [],
            changedUserIds: response.device_lists?.changed ?? [],
            leftUserIds: response.device_lists?.left ?? [],
            oneTimeKeyCounts: response.device_one_time_keys_count,
            unusedFallbackKeyTypes: response.device_unused_fallback_key_types,
            isReset: response.is_reset,
        },
    };
}
