import {beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {createPlaintextRoom} from '../rooms/plaintext_requests.ts';
import {
    buildRoomPath,
    changeMembership,
    listLabels,
    readHistory,
    requestMembership,
    requestSync,
    sendMessage,
} from '../rooms/room_requests.ts';
import {matchError} from '../server/http_client.ts';

import {setUpHomeserver} from './homeserver.ts';

import type {TestUser} from '../server/test_user.ts';

const homeserver = setUpHomeserver();
let alice: TestUser;
let bob: TestUser;
let roomId: string;

beforeAll(async () => {
    [alice, bob] = await Promise.all([homeserver.createUser(), homeserver.createUser()]);
});

beforeEach(async () => {
    roomId = await createPlaintextRoom(alice, [bob]);
    await sendMessage(alice, roomId, 'earlier');
});

it('refuses to forget a joined room', async () => {
    expect(await requestMembership(bob, roomId, 'forget')).toMatchObject(matchError(400, 'M_UNKNOWN'));
});

describe('a forgotten room', () => {
    beforeEach(async () => {
        await changeMembership(bob, roomId, 'leave');
        await changeMembership(bob, roomId, 'forget');
    });

    it('has no readable history', async () => {
        expect(await bob.request('GET', buildRoomPath(roomId, 'messages'), {query: {dir: 'b'}})).
            toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });

    it('is absent from a sync that includes left rooms', async () => {
        const leftRoomId = await createPlaintextRoom(alice, [bob]);
        await changeMembership(bob, leftRoomId, 'leave');

        expect(Object.keys((await requestSync(bob, {filter: {room: {include_leave: true}}})).rooms.leave)).toEqual([leftRoomId]);
    });

    it('is readable again after a join', async () => {
        await changeMembership(bob, roomId, 'join');
        expect(listLabels(await readHistory(bob, roomId))).toEqual(['earlier']);
    });
});
