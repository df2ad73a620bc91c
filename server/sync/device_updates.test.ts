import {describe, expect, it} from 'vitest';

import {setUpRoomTests} from '@test/rooms/room_fixture';
import {changeMembership, createRoom, getSyncToken, requestSync} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';
import {claimKey, generatePreKeys, publishDeviceKeys} from '@test/server/test_keys';

setUpRoomTests();

const LONG_TIMEOUT_MS = 300_000;

describe('to-device messages', () => {
    function sendToDevice(sender, {userId, deviceId}, index: number) {
        return sender.put(`${V3}/sendToDevice/org.example/${index}`, {messages: {[userId]: {[deviceId]: {index}}}});
    }

    function listIndexes(response): number[] {
        return response.to_device?.events.map(({content}) => content.index) ?? [];
    }

    it('wake a waiting sync', async ({alice, bob}) => {
        const response = requestSync(bob, {since: await getSyncToken(bob), timeout: LONG_TIMEOUT_MS});
        await sendToDevice(alice, bob, 0);
        expect(listIndexes(await response)).toEqual([0]);
    });

    it('are repeated until the token moves on, and then deleted', async ({server, alice, bob}) => {
        const since = await getSyncToken(bob);
        await sendToDevice(alice, bob, 0);
        const lostResponse = await requestSync(bob, {since});
        expect(listIndexes(await requestSync(bob, {since}))).toEqual([0]);

        await requestSync(bob, {since: lostResponse.next_batch});
        await server.restart();
        expect(listIndexes(await requestSync(bob))).toEqual([]);
    });

    it('arrive once and in order when they need several responses', async ({alice, bob}) => {
        const indexes = Array.from({length: 120}, (_, index) => index);
        for (const index of indexes) {
            await sendToDevice(alice, bob, index);
        }

        const first = await requestSync(bob);
        const second = await requestSync(bob, {since: first.next_batch, timeout: LONG_TIMEOUT_MS});
        expect([listIndexes(first), listIndexes(second)]).toEqual([indexes.slice(0, 100), indexes.slice(100)]);
    });
});

describe('device lists', () => {
    it('report the new keys of an invitee, and not those of a stranger', async ({alice, bob, carol}) => {
        await createRoom(alice, [], {invite: [bob.userId]});
        const response = requestSync(alice, {since: await getSyncToken(alice), timeout: LONG_TIMEOUT_MS});
        await publishDeviceKeys(carol);
        await publishDeviceKeys(bob);
        expect((await response).device_lists.changed).toEqual([bob.userId]);
    });

    it("report the user's own new keys without any room", async ({alice}) => {
        const since = await getSyncToken(alice);
        await publishDeviceKeys(alice);
        expect((await requestSync(alice, {since})).device_lists.changed).toEqual([alice.userId]);
    });

    it.for([['join', 'changed'], ['leave', 'left']])('report a %s to both sides as %s', async ([action, field], {alice, bob}) => {
        const {roomId} = await alice.post('/rooms', {visibility: 'public'});
        if (action === 'leave') {
            await changeMembership(bob, roomId, 'join');
        }
        const since = await getSyncToken(alice);
        await changeMembership(bob, roomId, action);

        expect((await requestSync(alice, {since})).device_lists[field]).toContain(bob.userId);
        expect((await requestSync(bob, {since})).device_lists[field]).toContain(alice.userId);
    });

    it('do not report a leave while another room is shared', async ({alice, bob}) => {
        const [roomId] = [await createRoom(alice, [bob]), await createRoom(alice, [bob])];
        const since = await getSyncToken(alice);
        await changeMembership(bob, roomId, 'leave');
        expect((await requestSync(alice, {since})).device_lists).toBeUndefined();
    });

    it('are available between two tokens from /keys/changes', async ({alice, bob}) => {
        await createRoom(alice, [bob]);
        const from = await getSyncToken(alice);
        await publishDeviceKeys(bob);
        expect(await alice.get(`${V3}/keys/changes`, {from, to: await getSyncToken(alice)})).toEqual({changed: [bob.userId], left: []});
    });
});

it('wakes a waiting sync with the new count when a one-time key is claimed', async ({alice, bob}) => {
    await bob.post(`${V3}/keys/upload`, {one_time_keys: generatePreKeys([1, 2])});
    const response = requestSync(bob, {since: await getSyncToken(bob), timeout: LONG_TIMEOUT_MS});
    await claimKey(alice, bob);
    expect((await response).device_one_time_keys_count).toEqual({signed_curve25519: 1});
});
