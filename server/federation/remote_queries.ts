import {z} from 'zod';

import {getServerName, parseServerName} from '@chancery/protocol/identifiers';
import {MAX_DISPLAY_NAME_LENGTH} from '@chancery/protocol/limits';
import {roomIdSchema, type PublicRoomsResponse} from '@chancery/protocol/room_api';

import {FEDERATION_V1, type FederationClient} from './transport/client.ts';

import type {Profile} from '#accounts/users';
import type {PublicRoomsQuery, ResolvedAlias} from '#rooms/room_federation';

const MAX_AVATAR_URL_LENGTH = 1_000;
const DEFAULT_DIRECTORY_PAGE_SIZE = 100;

/** A malformed optional field is dropped, so that it does not fail the whole response. */
function tolerate<Value>(schema: z.ZodType<Value>) {
    return schema.optional().catch(undefined);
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
    chunk: z.array(tolerate(publicRoomSchema)).transform((rooms) => rooms.filter((room) => room !== undefined)),
    next_batch: optionalTextSchema,
    prev_batch: optionalTextSchema,
    total_room_count_estimate: tolerate(z.int()),
}).transform((page) => ({...page, total_room_count_estimate: page.total_room_count_estimate ?? page.chunk.length}));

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
