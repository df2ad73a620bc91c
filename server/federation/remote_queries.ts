import {z} from 'zod';

import {SPACE_CHILD_TYPE, type FederatedHierarchy} from '#rooms/directory/room_preview';
import {MAX_ALLOWED_ROOMS} from '#rooms/membership/restricted_joins';
import {MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {getServerName, parseServerName} from '@chancery/protocol/identifiers';
import {MAX_DISPLAY_NAME_LENGTH} from '@chancery/protocol/limits';
import {jsonObjectSchema, roomIdSchema, userIdSchema, type PublicRoomsResponse} from '@chancery/protocol/room_api';
import {parseJoinRule} from '@chancery/protocol/room_settings';

import {buildPath, FEDERATION_V1, type FederationClient} from './transport/client.ts';

import type {Profile} from '#accounts/users';
import type {PublicRoomsQuery, ResolvedAlias} from '#rooms/room_federation';

const MAX_AVATAR_URL_LENGTH = 1_000;
const DEFAULT_DIRECTORY_PAGE_SIZE = 100;
const HIERARCHY_LIMITS = {timeoutMs: 5_000, maxResponseBytes: 1024 * 1024};

/** A malformed optional field is dropped, so that it does not fail the whole response. */
function tolerate<Value>(schema: z.ZodType<Value>) {
    return schema.optional().catch(undefined);
}

function tolerateItems<Item>(schema: z.ZodType<Item>) {
    return z.array(tolerate(schema)).transform((items) => items.filter((item) => item !== undefined));
}

const optionalTextSchema = tolerate(z.string());
const avatarUrlSchema = tolerate(z.string().startsWith('mxc://').max(MAX_AVATAR_URL_LENGTH));
const profileSchema = z.object({displayname: tolerate(z.string().max(MAX_DISPLAY_NAME_LENGTH)), avatar_url: avatarUrlSchema});

const publicRoomSchema = z.object({
    room_id: roomIdSchema,
    num_joined_members: z.int(),
    world_readable: z.boolean(),
    guest_can_join: z.boolean(),
    join_rule: z.enum(['invite', 'public', 'knock', 'restricted', 'knock_restricted', 'private']).catch('public'),
    avatar_url: avatarUrlSchema,
    canonical_alias: optionalTextSchema,
    name: optionalTextSchema,
    room_type: optionalTextSchema,
    topic: optionalTextSchema,
});

const publicRoomsSchema = z.object({
    chunk: tolerateItems(publicRoomSchema),
    next_batch: optionalTextSchema,
    prev_batch: optionalTextSchema,
    total_room_count_estimate: tolerate(z.int()),
}).transform((page) => ({...page, total_room_count_estimate: page.total_room_count_estimate ?? page.chunk.length}));

const roomPreviewSchema = publicRoomSchema.extend({
    // Only an absent join rule means `public`. An unknown one must not open the preview to every user.
    join_rule: z.unknown().default('public').transform(parseJoinRule),
    allowed_room_ids: tolerate(z.array(roomIdSchema).max(MAX_ALLOWED_ROOMS)),
    encryption: tolerate(z.literal(MEGOLM_ALGORITHM)),
    room_version: optionalTextSchema,
});

const childEventSchema = z.object({
    type: z.literal(SPACE_CHILD_TYPE),
    state_key: roomIdSchema,
    sender: userIdSchema,
    content: jsonObjectSchema,
    origin_server_ts: z.int(),
});

export function fetchRemoteHierarchy(client: FederationClient, destination: string, roomId: string): Promise<FederatedHierarchy> {
    return client.sendRequest({
        ...HIERARCHY_LIMITS,
        destination,
        method: 'GET',
        path: buildPath(`${FEDERATION_V1}/hierarchy`, roomId),
        responseSchema: z.object({
            room: roomPreviewSchema.extend({room_id: z.literal(roomId), children_state: tolerateItems(childEventSchema).default([])}),
            children: tolerateItems(roomPreviewSchema).default([]),
            inaccessible_children: tolerateItems(roomIdSchema).default([]),
        }),
    });
}

export function fetchRemoteProfile(client: FederationClient, userId: string): Promise<Profile> {
    return client.sendRequest({
        destination: getServerName(userId),
        method: 'GET',
        path: `${FEDERATION_V1}/query/profile`,
        query: {user_id: userId},
        responseSchema: profileSchema,
    });
}

export async function resolveRemoteAlias(client: FederationClient, alias: string): Promise<ResolvedAlias> {
    const destination = getServerName(alias);
    const response = await client.sendRequest({
        destination,
        method: 'GET',
        path: `${FEDERATION_V1}/query/directory`,
        query: {room_alias: alias},
        responseSchema: z.object({room_id: roomIdSchema, servers: z.array(z.string())}),
    });
    return {roomId: response.room_id, servers: [...new Set([destination, ...response.servers.filter(parseServerName)])]};
}

export function listRemotePublicRooms(
    client: FederationClient,
    destination: string,
    query: PublicRoomsQuery,
): Promise<PublicRoomsResponse> {
    const {limit = DEFAULT_DIRECTORY_PAGE_SIZE, since, searchTerm, roomTypes} = query;
    return client.sendRequest({
        destination,
        method: 'POST',
        path: `${FEDERATION_V1}/publicRooms`,
        body: {limit, since, filter: {generic_search_term: searchTerm, room_types: roomTypes}},
        responseSchema: publicRoomsSchema,
    });
}
