import {z} from 'zod';

import {MAX_DISPLAY_NAME_LENGTH} from '@chancery/protocol/limits';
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
    results: createLenientArraySchema(z.object({user_id: userIdSchema, display_name: z.unknown().optional()})),
});

function toPerson(userId: string, displayName: unknown): Person {
    return {userId, displayName: sanitizeLabel(displayName, MAX_DISPLAY_NAME_LENGTH) ?? userId};
}

function getAccountDataPath(userId: string, type: string, roomId?: string): string {
    const roomPath = roomId === undefined ? '' : `/rooms/${encodeURIComponent(roomId)}`;
    return `${CLIENT_API_PATH}/user/${encodeURIComponent(userId)}${roomPath}/account_data/${encodeURIComponent(type)}`;
}

export async function searchDirectory(client: RestClient, term: string): Promise<Person[]> {
    const body = {search_term: term, limit: DIRECTORY_RESULT_LIMIT};
    const {results} = parseResponse(directorySchema, await client.request('POST', `${CLIENT_API_PATH}/user_directory/search`, body));
    return results.map((result) => toPerson(result.user_id, result.display_name));
}

export async function getProfile(client: RestClient, userId: string, timeoutMs?: number): Promise<Person | undefined> {
    const profile = await getOptionalResource(client, `${CLIENT_API_PATH}/profile/${encodeURIComponent(userId)}`, timeoutMs);
    return profile && toPerson(userId, profile.displayname);
}

export async function putDisplayName(client: RestClient, userId: string, displayName: string): Promise<void> {
    await client.request('PUT', `${CLIENT_API_PATH}/profile/${encodeURIComponent(userId)}/displayname`, {displayname: displayName});
}

export function getAccountData(client: RestClient, userId: string, type: string): Promise<JsonObject | undefined> {
    return getOptionalResource(client, getAccountDataPath(userId, type));
}

export async function putAccountData(client: RestClient, userId: string, type: string, content: JsonObject, roomId?: string) {
    await client.request('PUT', getAccountDataPath(userId, type, roomId), content);
}
