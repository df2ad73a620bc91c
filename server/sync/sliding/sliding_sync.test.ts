import {describe, expect, it, vi} from 'vitest';

import {HISTORY_PAGE_SIZE} from '#push/event_queries';
import {MAX_UNREAD_EVENTS} from '#sync/unread_counts';
import {sendReceipt} from '@test/rooms/ephemeral_requests';
import {createPlaintextRoom, sendMention, sendText, sendTexts} from '@test/rooms/plaintext_requests';
import {addDevice, setUpRoomTests} from '@test/rooms/room_fixture';
import {getSyncToken, requestSync} from '@test/rooms/room_requests';
import {buildListBody, openConnection, SLIDING_SYNC_PATH} from '@test/rooms/sliding_sync';
import {matchError, V3} from '@test/server/http_client';

import {MAX_SNAPSHOTS_PER_CONNECTION, MAX_SNAPSHOTS_PER_DEVICE} from './connection_store.ts';

import type {RoomTestContext} from '@test/rooms/room_fixture';

setUpRoomTests();

describe('connections', () => {
    it<RoomTestContext>('continues on another process', async ({server, alice, bob}) => {
        const roomId = await createPlaintextRoom(alice, [bob]);
        await sendText(alice, roomId, 'first');
        const connection = await openConnection(bob, buildListBody({timeline_limit: 5}));
        await sendText(alice, roomId, 'second');
        connection.user = bob.connectTo(await server.startProcess());

        expect((await connection.requestUpdates()).rooms[roomId]).
            toMatchObject({timeline: [{content: {body: 'second'}}], notification_count: 2});
    });

    it<RoomTestContext>('refuses the pos of another device', async ({server, bob}) => {
        const connection = await openConnection(bob);
        connection.user = await addDevice(server, bob);

        await expect(connection.requestUpdates()).rejects.toThrow('M_UNKNOWN_POS');
    });

    it.for([
        ['is malformed', /\//, ' '],
        ['has another epoch', /\/s[0-9a-z]+/, '/sother'],
        ['is ahead of the stream', /\d+$/, '999999999'],
    ] as const)('refuses a pos that %s', async ([, pattern, replacement], {bob}: RoomTestContext) => {
        const connection = await openConnection(bob);
        connection.pos = connection.pos?.replace(pattern, replacement);

        await expect(connection.requestUpdates()).rejects.toThrow('M_UNKNOWN_POS');
    });

    it<RoomTestContext>('bounds the snapshots of one connection', async ({server, bob}) => {
        await createPlaintextRoom(bob, []);
        const connection = await openConnection(bob);
        for (let limit = 2; limit < 2 * MAX_SNAPSHOTS_PER_CONNECTION; limit++) {
            await connection.requestUpdates(buildListBody({timeline_limit: limit}));
        }

        expect(await server.services.database.query('SELECT FROM sliding_sync_snapshots WHERE user_id = $1', [bob.userId])).
            toHaveLength(MAX_SNAPSHOTS_PER_CONNECTION);
    });

    it<RoomTestContext>('expires the oldest connection of a device that has too many', async ({bob}) => {
        const oldest = await openConnection(bob);
        for (let index = 0; index < 2 * MAX_SNAPSHOTS_PER_DEVICE; index++) {
            await openConnection(bob, {conn_id: `connection ${index}`});
        }

        await expect(oldest.requestUpdates()).rejects.toThrow('M_UNKNOWN_POS');
    });

    it.for([
        {ranges: [[5, 1]]},
        {timeline_limit: -1},
        {required_state: [['m.room.name']]},
        {filters: {spaces: ['!space']}},
    ])('refuses the list %j', async (list, {bob}: RoomTestContext) => {
        expect(await bob.request('POST', SLIDING_SYNC_PATH, {body: buildListBody(list)})).toMatchObject(matchError(400, 'M_BAD_JSON'));
    });
});

describe('notifications', () => {
    it<RoomTestContext>('sends a room again when a receipt lowers its counts', async ({alice, bob}) => {
        const roomId = await createPlaintextRoom(alice, [bob]);
        const connection = await openConnection(bob);
        const eventId = await sendMention(alice, roomId, bob);
        const unreadRoom = (await connection.requestUpdates()).rooms[roomId];
        await sendReceipt(bob, roomId, eventId);

        expect([unreadRoom, (await connection.requestUpdates()).rooms[roomId]]).
            toMatchObject([{notification_count: 1, highlight_count: 1}, {notification_count: 0, highlight_count: 0}]);
    });

    it<RoomTestContext>("counts only what follows the user's own message", async ({alice, bob}) => {
        const roomId = await createPlaintextRoom(alice, [bob]);
        for (const sender of [alice, bob, alice]) {
            await sendText(sender, roomId, 'text');
        }

        expect((await bob.post(SLIDING_SYNC_PATH, buildListBody())).rooms[roomId].notification_count).toBe(1);
    });

    it<RoomTestContext>('counts a new message without a query about the user', async ({server, alice, bob}) => {
        const roomId = await createPlaintextRoom(alice, [bob]);
        const since = await getSyncToken(bob);
        await sendText(alice, roomId, 'text');
        using querySpy = vi.spyOn(server.services.database, 'query');
        const {rooms} = await requestSync(bob, {since});

        expect(rooms.join[roomId].unread_notifications.notification_count).toBe(1);
        expect(querySpy.mock.calls.filter(([, parameters]) => parameters?.includes(bob.userId))).toEqual([]);
    });

    it<RoomTestContext>('caps the count of a room', async ({alice, bob}) => {
        const roomId = await createPlaintextRoom(alice, [bob]);
        await sendTexts(alice, roomId, MAX_UNREAD_EVENTS + 1);

        expect((await bob.post(SLIDING_SYNC_PATH, buildListBody())).rooms[roomId].notification_count).toBe(MAX_UNREAD_EVENTS);
    });

    it<RoomTestContext>('continues the list after a page without matches', async ({alice, bob}) => {
        const roomId = await createPlaintextRoom(alice, [bob]);
        const eventId = await sendMention(alice, roomId, bob);
        await sendTexts(alice, roomId, HISTORY_PAGE_SIZE);
        const firstPage = await bob.get(`${V3}/notifications`, {only: 'highlight'});
        const secondPage = await bob.get(`${V3}/notifications`, {only: 'highlight', from: firstPage.next_token});

        expect([firstPage.notifications, secondPage.notifications]).toMatchObject([[], [{event: {event_id: eventId}}]]);
    });
});
