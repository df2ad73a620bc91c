import {z} from 'zod';

import {roomIdSchema} from '@chancery/protocol/room_api';
import {CLIENT_API_PATH, parseResponse} from '@client/http';
import {createLenientArraySchema, stateEventSchema, timelineEventSchema} from '@client/schemas';

import type {RestClient} from './client';
import type {CreateRoomBody, CreateRoomResponse} from '@chancery/protocol/room_api';
import type {StateEvent} from '@client/schemas';

const createdRoomSchema = z.object({roomId: roomIdSchema});
const membersSchema = z.object({chunk: createLenientArraySchema(stateEventSchema)});
const historyPageSchema = z.object({
    events: createLenientArraySchema(timelineEventSchema),
    members: createLenientArraySchema(stateEventSchema),
    nextToken: z.string().optional(),
});

/** `events` are newest first. */
export type HistoryPage = z.infer<typeof historyPageSchema>;

function getRoomPath(roomId: string): string {
    return `/rooms/${encodeURIComponent(roomId)}`;
}

export async function postRoom(client: RestClient, body: CreateRoomBody): Promise<CreateRoomResponse> {
    return parseResponse(createdRoomSchema, await client.request('POST', '/rooms', body));
}

export async function postMembership(client: RestClient, roomId: string, change: 'join' | 'leave'): Promise<void> {
    await client.request('POST', `${CLIENT_API_PATH}${getRoomPath(roomId)}/${change}`, {});
}

export async function getMemberEvents(client: RestClient, roomId: string): Promise<StateEvent[]> {
    return parseResponse(membersSchema, await client.request('GET', `${CLIENT_API_PATH}${getRoomPath(roomId)}/members`)).chunk;
}

export async function getHistoryPage(client: RestClient, roomId: string, token: string, limit: number): Promise<HistoryPage> {
    const path = `${getRoomPath(roomId)}/history?from=${encodeURIComponent(token)}&limit=${limit}`;
    return parseResponse(historyPageSchema, await client.request('GET', path));
}
