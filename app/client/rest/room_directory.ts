import {z} from 'zod';

import {MAX_ROOM_NAME_LENGTH, MAX_ROOM_TOPIC_LENGTH} from '@chancery/protocol/limits';
import {toMxcUri} from '@chancery/protocol/media_api';
import {roomIdSchema} from '@chancery/protocol/room_api';
import {parseJoinRule} from '@chancery/protocol/room_settings';
import {CLIENT_API_PATH, parseResponse} from '@client/http';
import {createLenientArraySchema} from '@client/schemas';
import {sanitizeLabel} from '@utils/untrusted_text';

import type {RestClient} from './client';
import type {Page} from '@typings/page';
import type {DirectoryRoom} from '@typings/room_details';

const PAGE_SIZE = 50;

const directoryRoomSchema = z.object({
    room_id: roomIdSchema,
    name: z.string().optional(),
    canonical_alias: z.string().optional(),
    topic: z.string().optional(),
    avatar_url: z.unknown().optional(),
    join_rule: z.string().default('public'),
    num_joined_members: z.int(),
}).transform((room): DirectoryRoom => ({
    roomId: room.room_id,
    name: sanitizeLabel(room.name ?? room.canonical_alias, MAX_ROOM_NAME_LENGTH),
    topic: sanitizeLabel(room.topic, MAX_ROOM_TOPIC_LENGTH),
    avatarUrl: toMxcUri(room.avatar_url),
    joinRule: parseJoinRule(room.join_rule),
    memberCount: room.num_joined_members,
}));
const directoryPageSchema = z.object({chunk: createLenientArraySchema(directoryRoomSchema), next_batch: z.string().optional()});

export async function getDirectoryPage(client: RestClient, term: string, token?: string): Promise<Page<DirectoryRoom>> {
    const body = {limit: PAGE_SIZE, since: token, filter: {generic_search_term: term}};
    const page = parseResponse(directoryPageSchema, await client.request('POST', `${CLIENT_API_PATH}/publicRooms`, body));
    return {items: page.chunk, nextToken: page.next_batch};
}
