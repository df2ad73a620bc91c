import {z} from 'zod';

import {jsonObjectSchema} from '@chancery/protocol/room_api';
import {CLIENT_API_PATH, parseResponse} from '@client/http';
import {getOptionalResource} from '@client/rest/client';

import type {BackedUpKey, BackupVersion} from '@chancery/crypto-engine/recovery_messages';
import type {RoomKeyId} from '@chancery/crypto-engine/types';
import type {JsonObject} from '@chancery/protocol/events';
import type {RestClient} from '@client/rest/client';

/** `etag` changes whenever the backup's keys do. */
export type ServerBackup = BackupVersion & {etag: string};

const VERSION_PATH = `${CLIENT_API_PATH}/room_keys/version`;

const backupSchema = z.object({
    version: z.string(),
    algorithm: z.string(),
    etag: z.coerce.string(),
    auth_data: z.object({public_key: z.string().optional().catch(undefined)}),
}).transform(({auth_data: authData, ...backup}) => ({...backup, publicKey: authData.public_key}));
const keySchema = z.object({session_data: z.object({ephemeral: z.string(), mac: z.string(), ciphertext: z.string()})});
const roomKeysSchema = z.object({sessions: jsonObjectSchema});

function buildKeysPath(version: string, ...segments: string[]): string {
    return `${CLIENT_API_PATH}/room_keys/keys/${segments.map(encodeURIComponent).join('/')}?version=${encodeURIComponent(version)}`;
}

/** Returns no key for a malformed entry. */
function parseKey(keyId: RoomKeyId, body: unknown): BackedUpKey[] {
    const {data} = keySchema.safeParse(body);
    return data ? [{...keyId, ...data.session_data}] : [];
}

export async function getCurrentBackup(client: RestClient): Promise<ServerBackup | undefined> {
    const body = await getOptionalResource(client, VERSION_PATH);
    return body && parseResponse(backupSchema, body);
}

export async function postBackup(client: RestClient, body: JsonObject): Promise<void> {
    await client.request('POST', VERSION_PATH, body);
}

export async function deleteBackup(client: RestClient, version: string): Promise<void> {
    await client.request('DELETE', `${VERSION_PATH}/${encodeURIComponent(version)}`);
}

/** Omits the keys that the backup lacks. */
export async function getBackedUpKeys(client: RestClient, version: string, keyIds: RoomKeyId[]): Promise<BackedUpKey[]> {
    const keys = await Promise.all(keyIds.map(async (keyId) => {
        return parseKey(keyId, await getOptionalResource(client, buildKeysPath(version, keyId.roomId, keyId.sessionId)));
    }));
    return keys.flat();
}

export async function getBackedUpRoomKeys(client: RestClient, version: string, roomId: string): Promise<BackedUpKey[]> {
    const {sessions} = parseResponse(roomKeysSchema, await client.request('GET', buildKeysPath(version, roomId)));
    return Object.entries(sessions).flatMap(([sessionId, body]) => parseKey({roomId, sessionId}, body));
}
