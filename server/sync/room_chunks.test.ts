import {expect, it} from 'vitest';

import {setUpRoomTests} from '@test/rooms/room_fixture';
import {ENCRYPTED, requestSync} from '@test/rooms/room_requests';
import {buildListBody, SLIDING_SYNC_PATH} from '@test/rooms/sliding_sync';

import {ROOMS_PER_CHUNK} from './room_ranges.ts';

import type {RoomTestContext} from '@test/rooms/room_fixture';

setUpRoomTests();

/** Bob has one unread message in each room. Its ciphertext is the room's ID, and no process has it cached. */
async function createUnreadRooms({server, alice, bob}: RoomTestContext): Promise<string[]> {
    const {creator, membership, sender} = server.services.rooms;
    const roomIds = await Promise.all(Array.from({length: ROOMS_PER_CHUNK + 1}, async () => {
        const {roomId} = await creator.createRoom(alice.userId, {preset: 'public_chat'});
        await membership.changeMembership({roomId, sender: bob.userId, target: bob.userId}, 'join');
        await sender.sendEvent(alice, {roomId, txnId: 'first', type: ENCRYPTED, content: {ciphertext: roomId}});
        return roomId;
    }));
    await server.restart();
    return roomIds;
}

it<RoomTestContext>('returns the timeline and the count of every room of a /sync with several chunks', async (context) => {
    const roomIds = await createUnreadRooms(context);
    const {rooms} = await requestSync(context.bob, {filter: {room: {timeline: {limit: 1}}}});

    expect(roomIds.map((roomId) => rooms.join[roomId])).toMatchObject(roomIds.map((roomId) => (
        {timeline: {events: [{content: {ciphertext: roomId}}]}, unread_notifications: {notification_count: 1}}
    )));
});

it<RoomTestContext>('returns the timeline and the count of every room of a sliding sync with several chunks', async (context) => {
    const roomIds = await createUnreadRooms(context);
    const {rooms} = await context.bob.post(SLIDING_SYNC_PATH, buildListBody({ranges: [[0, ROOMS_PER_CHUNK]]}));

    expect(roomIds.map((roomId) => rooms[roomId])).
        toMatchObject(roomIds.map((roomId) => ({timeline: [{content: {ciphertext: roomId}}], notification_count: 1})));
});
