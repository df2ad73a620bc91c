import {z} from 'zod';

import {MAX_VIA_SERVERS} from '@chancery/protocol/limits';
import {roomIdSchema} from '@chancery/protocol/room_api';
import {CLIENT_API_PATH, parseResponse, toMatrixError} from '@client/http';
import {createLenientArraySchema, stateEventSchema, timelineEventSchema} from '@client/schemas';
import {toAppError} from '@utils/errors';

import type {RestClient} from './client';
import type {CreateRoomBody} from '@chancery/protocol/room_api';
import type {StateEvent} from '@client/schemas';
import type {MemberAction} from '@typings/room_details';
import type {CreatedRoom} from '@typings/rooms';

/** A failed invitation has no status of its own: it is another server's failure. */
const BAD_GATEWAY = 502;

/** Joining through another server includes downloading and verifying the room's whole state. */
export const JOIN_TIMEOUT_MS = 600_000;

const createdRoomSchema = z.object({
    roomId: roomIdSchema,
    failedInvites: createLenientArraySchema(z.looseObject({userId: z.string(), errcode: z.string()})),
});
const aliasSchema = z.object({room_id: roomIdSchema, servers: createLenientArraySchema(z.string())});
const membersSchema = z.object({chunk: createLenientArraySchema(stateEventSchema)});
const historyPageSchema = z.object({
    events: createLenientArraySchema(timelineEventSchema),
    members: createLenientArraySchema(stateEventSchema),
    nextToken: z.string().optional(),
});

/** `events` are newest first. */
export type HistoryPage = z.infer<typeof historyPageSchema>;

export type JoinTarget = {roomId: string; viaServerNames?: string[]};

export function getRoomPath(roomId: string): string {
    return `/rooms/${encodeURIComponent(roomId)}`;
}

export async function postRoom(client: RestClient, body: CreateRoomBody): Promise<CreatedRoom> {
    const {roomId, failedInvites} = parseResponse(createdRoomSchema, await client.request('POST', '/rooms', body));
    return {
        roomId,
        failedInvites: failedInvites.map((invite) => ({userId: invite.userId, error: toAppError(toMatrixError(BAD_GATEWAY, invite))})),
    };
}

export async function resolveAlias(client: RestClient, alias: string): Promise<JoinTarget> {
    const body = await client.request('GET', `${CLIENT_API_PATH}/directory/room/${encodeURIComponent(alias)}`);
    const {room_id: roomId, servers} = parseResponse(aliasSchema, body);
    return {roomId, viaServerNames: servers};
}

export async function postJoin(client: RestClient, {roomId, viaServerNames = []}: JoinTarget): Promise<void> {
    const query = viaServerNames.slice(0, MAX_VIA_SERVERS).map((serverName) => `via=${encodeURIComponent(serverName)}`).join('&');
    await client.request('POST', `${CLIENT_API_PATH}${getRoomPath(roomId)}/join${query && `?${query}`}`, {}, JOIN_TIMEOUT_MS);
}

export async function postKnock(client: RestClient, roomId: string): Promise<void> {
    await client.request('POST', `${CLIENT_API_PATH}/knock/${encodeURIComponent(roomId)}`, {});
}

export async function postMemberAction(client: RestClient, roomId: string, action: MemberAction, userId: string): Promise<void> {
    await client.request('POST', `${CLIENT_API_PATH}${getRoomPath(roomId)}/${action}`, {user_id: userId});
}

export async function postLeave(client: RestClient, roomId: string): Promise<void> {
    await client.request('POST', `${CLIENT_API_PATH}${getRoomPath(roomId)}/leave`, {});
}

export async function getMemberEvents(client: RestClient, roomId: string): Promise<StateEvent[]> {
    return parseResponse(membersSchema, await client.request('GET', `${CLIENT_API_PATH}${getRoomPath(roomId)}/members`)).chunk;
}

export async function getHistoryPage(client: RestClient, roomId: string, token: string, limit: number): Promise<HistoryPage> {
    const path = `${getRoomPath(roomId)}/history?from=${encodeURIComponent(token)}&limit=${limit}`;
    return parseResponse(historyPageSchema, await client.request('GET', path));
}
