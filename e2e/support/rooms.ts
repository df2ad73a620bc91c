import {randomUUID} from 'node:crypto';

import {V3} from '@test/server/http_client';

import type {TestUser} from '@test/server/test_user';

/** Creates a room in which API sessions can write, and joins `members` to it. */
export async function createUnencryptedRoom(creator: TestUser, name: string, members: TestUser[] = []): Promise<string> {
    const {roomId} = await creator.post('/rooms', {name, visibility: 'public', encrypted: false});
    for (const member of members) {
        await member.post(`${V3}/rooms/${roomId}/join`);
    }
    return roomId;
}

export async function sendPlaintext(sender: TestUser, roomId: string, ...bodies: string[]): Promise<void> {
    for (const body of bodies) {
        await sender.put(`/rooms/${roomId}/events/${randomUUID()}`, {type: 'm.room.message', content: {msgtype: 'm.text', body}});
    }
}

/** Returns the room's most recent events of `type` as the server stores them, oldest first. */
export async function listEvents(user: TestUser, roomId: string, type: string) {
    const {events} = await user.get(`/rooms/${roomId}/history`, {limit: 100});
    return events.filter((event) => event.type === type).reverse();
}
