import {z} from 'zod';

import {CLIENT_API_PATH, parseResponse} from '@client/http';

import {getOptionalResource} from './client';
import {getRoomPath} from './rooms';

import type {RestClient} from './client';
import type {JsonObject} from '@chancery/protocol/events';

const sentEventSchema = z.object({event_id: z.string()});

function getStatePath(roomId: string, type: string, stateKey = ''): string {
    return `${CLIENT_API_PATH}${getRoomPath(roomId)}/state/${encodeURIComponent(type)}${stateKey && `/${encodeURIComponent(stateKey)}`}`;
}

export function getStateContent(client: RestClient, roomId: string, type: string): Promise<JsonObject | undefined> {
    return getOptionalResource(client, getStatePath(roomId, type));
}

/** Resolves to the event ID. */
export async function putStateEvent(client: RestClient, roomId: string, type: string, content: JsonObject, stateKey = ''): Promise<string> {
    return parseResponse(sentEventSchema, await client.request('PUT', getStatePath(roomId, type, stateKey), content)).event_id;
}
