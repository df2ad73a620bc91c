import {randomUUID} from 'node:crypto';

import {V3} from '../server/http_client.ts';

import type {TestUser} from '../server/test_user.ts';

export const ENCRYPTED = 'm.room.encrypted';

type HistoryOptions = {from?: string; to?: string; limit?: number};

export function buildRoomPath(roomId: string, ...segments: string[]): string {
    return `${V3}/rooms/${[roomId, ...segments].map(encodeURIComponent).join('/')}`;
}

/** Creates a private room, and has each of `members` invited and joined. */
export async function createRoom(creator: TestUser, members: TestUser[] = [], options: object = {}): Promise<string> {
    const {room_id: roomId} = await creator.post(`${V3}/createRoom`, {invite: members.map(({userId}) => userId), ...options});
    for (const member of members) {
        await member.post(buildRoomPath(roomId, 'join'));
    }
    return roomId;
}

/** Posts to a membership endpoint such as `invite` or `leave`, and resolves for every status. */
export function requestMembership(user: TestUser, roomId: string, action: string, target?: {userId: string}) {
    const path = action === 'knock' ? `${V3}/knock/${encodeURIComponent(roomId)}` : buildRoomPath(roomId, action);
    return user.request('POST', path, {body: {user_id: target?.userId}});
}

export async function changeMembership(user: TestUser, roomId: string, action: string, target?: {userId: string}): Promise<void> {
    const {status, body} = await requestMembership(user, roomId, action, target);
    if (status !== 200) {
        throw new Error(`${action} returned ${status}: ${JSON.stringify(body)}`);
    }
}

/** Sends an event in the shape of an encrypted message, with `label` as its ciphertext. */
export async function sendMessage(user: TestUser, roomId: string, label: string, txnId: string = randomUUID()): Promise<string> {
    return (await user.put(buildRoomPath(roomId, 'send', ENCRYPTED, txnId), {ciphertext: label})).event_id;
}

export async function sendMessages(user: TestUser, roomId: string, count: number): Promise<string[]> {
    const labels = Array.from({length: count}, (_, index) => `message ${index}`);
    for (const label of labels) {
        await sendMessage(user, roomId, label);
    }
    return labels;
}

export async function setState(user: TestUser, roomId: string, type: string, content: object, stateKey = ''): Promise<string> {
    return (await user.put(buildRoomPath(roomId, 'state', type, stateKey), content)).event_id;
}

export function getState(user: TestUser, roomId: string, type: string, stateKey = '') {
    return user.get(buildRoomPath(roomId, 'state', type, stateKey));
}

export function requestSync(user: TestUser, {filter, ...query}: Record<string, unknown> = {}) {
    return user.get(`${V3}/sync`, {...query, filter: typeof filter === 'string' ? filter : JSON.stringify(filter)});
}

export async function getSyncToken(user: TestUser): Promise<string> {
    return (await requestSync(user)).next_batch;
}

/** Pages backwards to `to` or the start of the visible history, and resolves to its events, oldest first. */
export async function readHistory(user: TestUser, roomId: string, {from, to, limit = 100}: HistoryOptions = {}) {
    const {chunk, end} = await user.get(buildRoomPath(roomId, 'messages'), {dir: 'b', from, to, limit});
    return [...end === undefined ? [] : await readHistory(user, roomId, {from: end, to, limit}), ...chunk.reverse()];
}

export function listLabels(events: Array<{type: string; content: {ciphertext?: string}}> = []) {
    return events.filter(({type}) => type === ENCRYPTED).map(({content}) => content.ciphertext);
}

export function buildV1RoomPath(roomId: string, ...segments: string[]): string {
    return buildRoomPath(roomId, ...segments).replace('/v3/', '/v1/');
}

export function requestUpgrade(user: TestUser, roomId: string, version = '12') {
    return user.request('POST', buildRoomPath(roomId, 'upgrade'), {body: {new_version: version}});
}

export async function searchEvents(user: TestUser, criteria: object, nextBatch?: string) {
    const request = {query: {next_batch: nextBatch}, body: {search_categories: {room_events: criteria}}};
    return (await user.request('POST', `${V3}/search`, request)).body.search_categories.room_events;
}
