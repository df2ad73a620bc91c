import {z} from 'zod';

import {roomIdSchema} from '@chancery/protocol/room_api';
import {CLIENT_API_PATH, parseResponse, toMatrixError} from '@client/http';
import {createLenientArraySchema, stateEventSchema, timelineEventSchema} from '@client/schemas';
import {toAppError} from '@utils/errors';

import type {RestClient} from './client';
import type {CreateRoomBody} from '@chancery/protocol/room_api';
import type {StateEvent} from '@client/schemas';
import type {CreatedRoom} from '@typings/rooms';

/** A failed invitation has no status of its own: it is another server's failure. */
const BAD_GATEWAY = 502;

const createdRoomSchema = z.object({
    roomId: roomIdSchema,
    failedInvites: createLenientArraySchema(z.looseObject({userId: z.string(), errcode: z.string()})),
});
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

export async function postRoom(client: RestClient, body: CreateRoomBody): Promise<CreatedRoom> {
    const {roomId, failedInvites} = parseResponse(createdRoomSchema, await client.request('POST', '/rooms', body));
    return {
        roomId,
        failedInvites: failedInvites.map((invite) => ({userId: invite.userId, error: toAppError(toMatrixError(BAD_GATEWAY, invite))})),
    };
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
