import {describe, expect, it, vi} from 'vitest';

import {HISTORY_PAGE_SIZE} from '#push/event_queries';
import {sendReceipt} from '@test/rooms/ephemeral_requests';
import {createPlaintextRoom, sendMention, sendText, sendTexts} from '@test/rooms/plaintext_requests';
import {setUpRoomTests} from '@test/rooms/room_fixture';
import {getSyncToken, requestSync} from '@test/rooms/room_requests';
import {buildListBody, openConnection, SLIDING_SYNC_PATH} from '@test/rooms/sliding_sync';
import {V3} from '@test/server/http_client';

import {MAX_UNREAD_EVENTS} from './unread_counts.ts';

import type {RoomTestContext} from '@test/rooms/room_fixture';

setUpRoomTests();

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
