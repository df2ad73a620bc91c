import {expect} from 'vitest';

import {getServerName} from '@chancery/protocol/identifiers';

import {buildRoomPath, listLabels, readHistory, requestSync} from '../rooms/room_requests.ts';
import {V3} from '../server/http_client.ts';

import type {TestUser} from '../server/test_user.ts';

let syncCount = 0;

/** Returns the section of an initial sync that lists the room. */
export async function readSyncedRoom(user: TestUser, roomId: string) {
    // Synapse caches initial syncs by their parameters, so each request has a filter of its own.
    const {rooms = {}} = await requestSync(user, {filter: {room: {include_leave: true, not_rooms: [`!${++syncCount}:unused.test`]}}});
    const section = Object.keys(rooms).find((name) => rooms[name][roomId]);
    return {section, ...rooms[section]?.[roomId]};
}

/** `section` is `invite`, `join`, `knock` or `leave`. */
export async function waitForSyncSection(user: TestUser, roomId: string, section: string): Promise<void> {
    await expect.poll(async () => (await readSyncedRoom(user, roomId)).section).toBe(section);
}

/** Returns the current state as `type state_key` -> event ID. */
export async function readStateIds(user: TestUser, roomId: string): Promise<Record<string, string>> {
    const events = await user.get(buildRoomPath(roomId, 'state'));
    return Object.fromEntries(events.map((event) => [`${event.type} ${event.state_key}`, event.event_id]));
}

export async function waitForSameState(reference: TestUser, user: TestUser, roomId: string): Promise<void> {
    await expect.poll(() => readStateIds(user, roomId)).toEqual(await readStateIds(reference, roomId));
}

export async function readLabels(user: TestUser, roomId: string): Promise<string[]> {
    return listLabels(await readHistory(user, roomId));
}

/** Joins or knocks through the server of `resident`, and resolves for every status. */
export function requestEntry(user: TestUser, roomId: string, resident: {userId: string}, action: 'join' | 'knock' = 'join') {
    return user.request('POST', `${V3}/${action}/${encodeURIComponent(roomId)}`, {body: {}, query: {via: getServerName(resident.userId)}});
}

export async function joinThrough(user: TestUser, roomId: string, resident: {userId: string}): Promise<void> {
    expect(await requestEntry(user, roomId, resident)).toMatchObject({status: 200, body: {room_id: roomId}});
}

/** Creates a public room that is open to other servers, and joins each of `members`. */
export async function createSharedRoom(creator: TestUser, members: TestUser[] = [], options: object = {}): Promise<string> {
    const body = {preset: 'public_chat', creation_content: {'m.federate': true}, ...options};
    const {room_id: roomId} = await creator.post(`${V3}/createRoom`, body);
    for (const member of members) {
        await joinThrough(member, roomId, creator);
    }
    return roomId;
}
