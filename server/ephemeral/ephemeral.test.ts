import {beforeEach, describe, expect, it} from 'vitest';

import {getTypingUserIds, listReceipts, sendReceipt, setTyping} from '@test/rooms/ephemeral_requests';
import {setUpRoomTests} from '@test/rooms/room_fixture';
import {buildRoomPath, changeMembership, createRoom, getSyncToken, requestSync, sendMessage} from '@test/rooms/room_requests';
import {matchError} from '@test/server/http_client';

import {RECENT_RECEIPT_COUNT} from './ephemeral_reader.ts';

import type {TestUser} from '@test/server/test_user';

const LONG_POLL_MS = 60_000;

let roomId: string;
let firstId: string;
let secondId: string;
let since: string;

async function syncRoom(user: TestUser, query: object = {since}) {
    return (await requestSync(user, query)).rooms?.join?.[roomId];
}

setUpRoomTests();
beforeEach(async ({alice, bob}) => {
    roomId = await createRoom(alice, [bob]);
    firstId = await sendMessage(alice, roomId, 'first');
    secondId = await sendMessage(alice, roomId, 'second');
    since = await getSyncToken(alice);
});

describe('receipts', () => {
    async function sendManyReceipts(user: TestUser): Promise<void> {
        await Promise.all(Array.from({length: RECENT_RECEIPT_COUNT}, async () => {
            const eventId = await sendMessage(user, roomId, 'thread root');
            await sendReceipt(user, roomId, eventId, {threadId: eventId});
        }));
    }

    it('ends the long poll of another member', async ({alice, bob}) => {
        const room = syncRoom(alice, {since, timeout: LONG_POLL_MS});
        await sendReceipt(bob, roomId, firstId);
        expect(listReceipts(await room)).toEqual([{userId: bob.userId, type: 'm.read', eventId: firstId}]);
    });

    it('shows a private receipt only to its sender', async ({alice, bob}) => {
        await sendReceipt(bob, roomId, firstId, {type: 'm.read.private'});
        expect(await syncRoom(alice)).toBeUndefined();
        expect(listReceipts(await syncRoom(alice, {}))).toEqual([]);
        expect(listReceipts(await syncRoom(bob))).toMatchObject([{type: 'm.read.private'}]);
    });

    it('keeps threaded and unthreaded receipts for one event apart', async ({alice, bob}) => {
        await Promise.all([undefined, 'main', firstId].map((threadId) => sendReceipt(bob, roomId, secondId, {threadId})));
        expect(new Set(listReceipts(await syncRoom(alice)).map(({threadId}) => threadId))).toEqual(new Set([undefined, 'main', firstId]));
    });

    it('never moves a receipt backwards', async ({alice, bob}) => {
        await sendReceipt(bob, roomId, secondId);
        await sendReceipt(bob, roomId, firstId);
        expect(listReceipts(await syncRoom(alice))).toMatchObject([{eventId: secondId}]);
    });

    it('sets the fully read marker and a receipt in one request', async ({bob}) => {
        await bob.post(buildRoomPath(roomId, 'read_markers'), {'m.fully_read': firstId, 'm.read': secondId});
        const room = await syncRoom(bob);
        expect(room.account_data.events).toEqual([{type: 'm.fully_read', content: {event_id: firstId}}]);
        expect(listReceipts(room)).toMatchObject([{eventId: secondId}]);
    });

    it('delivers earlier receipts to a new member', async ({alice, bob, carol}) => {
        await sendReceipt(bob, roomId, firstId);
        await changeMembership(alice, roomId, 'invite', carol);
        const token = await getSyncToken(carol);
        await changeMembership(carol, roomId, 'join');
        expect(listReceipts(await syncRoom(carol, {since: token}))).toMatchObject([{userId: bob.userId}]);
    });

    it('delivers more receipts than it caches', async ({alice, bob}) => {
        await sendReceipt(bob, roomId, firstId);
        await sendManyReceipts(bob);
        expect(listReceipts(await syncRoom(alice))).toHaveLength(RECENT_RECEIPT_COUNT + 1);
    });

    it('includes an old own receipt in an initial sync', async ({alice, bob}) => {
        await sendReceipt(bob, roomId, firstId);
        await sendManyReceipts(alice);
        expect(listReceipts(await syncRoom(bob, {}))).toContainEqual({userId: bob.userId, type: 'm.read', eventId: firstId});
    });

    it('applies the ephemeral filter', async ({alice, bob}) => {
        await sendReceipt(bob, roomId, firstId);
        expect(await syncRoom(alice, {since, filter: {room: {ephemeral: {not_types: ['m.receipt']}}}})).toBeUndefined();
    });

    it('refuses a user who is not in the room', async ({carol}) => {
        const response = await carol.request('POST', buildRoomPath(roomId, 'receipt', 'm.read', firstId));
        expect(response).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });

    it('refuses an event of another room', async ({bob}) => {
        const eventId = await sendMessage(bob, await createRoom(bob), 'elsewhere');
        const response = await bob.request('POST', buildRoomPath(roomId, 'receipt', 'm.read', eventId));
        expect(response).toMatchObject(matchError(404, 'M_NOT_FOUND'));
    });

    it.for([['m.read', '$unknown'], ['m.fully_read', 'main']])('refuses %s in the thread %s', async ([type, threadId], {bob}) => {
        const response = await bob.request('POST', buildRoomPath(roomId, 'receipt', type, firstId), {body: {thread_id: threadId}});
        expect(response).toMatchObject(matchError(400, 'M_INVALID_PARAM'));
    });
});

describe('typing', () => {
    it('reports an empty list once the user has stopped', async ({alice, bob}) => {
        await setTyping(bob, roomId, true);
        await setTyping(bob, roomId, false);
        expect(getTypingUserIds(await syncRoom(alice))).toEqual([]);
    });

    it('reports nothing for a renewal', async ({alice, bob}) => {
        await setTyping(bob, roomId, true);
        const token = await getSyncToken(alice);
        await setTyping(bob, roomId, true);
        expect(await syncRoom(alice, {since: token})).toBeUndefined();
    });

    it('combines the users of two processes', async ({server, alice, bob}) => {
        const otherProcess = await server.startProcess();
        await Promise.all([setTyping(alice, roomId, true), setTyping(bob.connectTo(otherProcess), roomId, true)]);
        for (const user of [alice, alice.connectTo(otherProcess)]) {
            expect(new Set(getTypingUserIds(await syncRoom(user)))).toEqual(new Set([alice.userId, bob.userId]));
        }
        await otherProcess.stop();
    });

    it('expires a notification across a restart', async ({server, alice, bob}) => {
        await setTyping(bob, roomId, true);
        await setTyping(bob, roomId, true, 300);
        await server.restart();
        await expect.poll(async () => getTypingUserIds(await syncRoom(alice))).toEqual([]);
    });

    it('refuses to type for another user', async ({alice, bob}) => {
        const response = await alice.request('PUT', buildRoomPath(roomId, 'typing', bob.userId), {body: {typing: true}});
        expect(response).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });

    it('refuses a user who is not in the room', async ({carol}) => {
        const response = await carol.request('PUT', buildRoomPath(roomId, 'typing', carol.userId), {body: {typing: true}});
        expect(response).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });
});
