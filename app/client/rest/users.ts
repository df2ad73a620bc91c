import {z} from 'zod';

import {MAX_DISPLAY_NAME_LENGTH} from '@chancery/protocol/limits';
import {toMxcUri} from '@chancery/protocol/media_api';
import {userIdSchema} from '@chancery/protocol/room_api';
import {CLIENT_API_PATH, parseResponse} from '@client/http';
import {createLenientArraySchema} from '@client/schemas';
import {sanitizeLabel} from '@utils/untrusted_text';

import {getOptionalResource} from './client';

import type {RestClient} from './client';
import type {JsonObject} from '@chancery/protocol/events';
import type {Person} from '@typings/timeline';

const DIRECTORY_RESULT_LIMIT = 50;

const directorySchema = z.object({
    results: createLenientArraySchema(z.object({
        user_id: userIdSchema,
        display_name: z.unknown().optional(),
        avatar_url: z.unknown().optional(),
    })),
});

function toPerson(userId: string, displayName: unknown, avatarUrl: unknown): Person {
    return {userId, displayName: sanitizeLabel(displayName, MAX_DISPLAY_NAME_LENGTH) ?? userId, avatarUrl: toMxcUri(avatarUrl)};
}

function getProfilePath(userId: string): string {
    return `${CLIENT_API_PATH}/profile/${encodeURIComponent(userId)}`;
}

function getAccountDataPath(userId: string, type: string, roomId?: string): string {
    const roomPath = roomId === undefined ? '' : `/rooms/${encodeURIComponent(roomId)}`;
    return `${CLIENT_API_PATH}/user/${encodeURIComponent(userId)}${roomPath}/account_data/${encodeURIComponent(type)}`;
}

export async function searchDirectory(client: RestClient, term: string): Promise<Person[]> {
    const body = {search_term: term, limit: DIRECTORY_RESULT_LIMIT};
    const {results} = parseResponse(directorySchema, await client.request('POST', `${CLIENT_API_PATH}/user_directory/search`, body));
    return results.map((result) => toPerson(result.user_id, result.display_name, result.avatar_url));
}

export async function getProfile(client: RestClient, userId: string, timeoutMs?: number): Promise<Person | undefined> {
    const profile = await getOptionalResource(client, getProfilePath(userId), timeoutMs);
    return profile && toPerson(userId, profile.displayname, profile.avatar_url);
}

export async function putDisplayName(client: RestClient, userId: string, displayName: string): Promise<void> {
    await client.request('PUT', `${getProfilePath(userId)}/displayname`, {displayname: displayName});
}

export async function putAvatarUrl(client: RestClient, userId: string, avatarUrl: string): Promise<void> {
    await client.request('PUT', `${getProfilePath(userId)}/avatar_url`, {avatar_url: avatarUrl});
}

export async function deleteAvatarUrl(client: RestClient, userId: string): Promise<void> {
    await client.request('DELETE', `${getProfilePath(userId)}/avatar_url`);
}

export function getAccountData(client: RestClient, userId: string, type: string): Promise<JsonObject | undefined> {
    return getOptionalResource(client, getAccountDataPath(userId, type));
}

export async function putAccountData(client: RestClient, userId: string, type: string, content: JsonObject, roomId?: string) {
    await client.request('PUT', getAccountDataPath(userId, type, roomId), content);
}
