import {randomUUID} from 'node:crypto';

import {buildRoomPath, createRoom} from './room_requests.ts';

import type {TestUser} from '../server/test_user.ts';

export function createPlaintextRoom(creator: TestUser, members: TestUser[], options: object = {}): Promise<string> {
    return createRoom(creator, members, {preset: 'public_chat', ...options});
}

export async function sendEvent(sender: TestUser, roomId: string, type: string, content: object): Promise<string> {
    return (await sender.put(buildRoomPath(roomId, 'send', type, randomUUID()), content)).event_id;
}

export function sendText(sender: TestUser, roomId: string, body: string, fields: object = {}): Promise<string> {
    return sendEvent(sender, roomId, 'm.room.message', {msgtype: 'm.text', body, ...fields});
}

export function sendMention(sender: TestUser, roomId: string, {userId}: {userId: string}, body = 'Please look'): Promise<string> {
    return sendText(sender, roomId, body, {'m.mentions': {user_ids: [userId]}});
}

/** The messages are sent concurrently, in no particular order. */
export async function sendTexts(sender: TestUser, roomId: string, count: number): Promise<void> {
    await Promise.all(Array.from({length: count}, (_value, index) => sendText(sender, roomId, `Entry ${index}`)));
}
