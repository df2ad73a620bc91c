import {describe, expect, it} from 'vitest';

import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {createPlaintextRoom, sendText} from '@test/rooms/plaintext_requests';
import {addDevice, setUpRoomTests} from '@test/rooms/room_fixture';
import {setState} from '@test/rooms/room_requests';
import {buildListBody, openConnection, SLIDING_SYNC_PATH} from '@test/rooms/sliding_sync';
import {matchError} from '@test/server/http_client';

import {MAX_SNAPSHOTS_PER_CONNECTION, MAX_SNAPSHOTS_PER_DEVICE} from './connection_store.ts';

import type {RoomTestContext} from '@test/rooms/room_fixture';

setUpRoomTests();

describe('the cached room order', () => {
    it<RoomTestContext>('moves a room with a new event to the top', async ({alice}) => {
        const [olderId, newerId] = [await createPlaintextRoom(alice, []), await createPlaintextRoom(alice, [])];
        const connection = await openConnection(alice);
        await sendText(alice, olderId, 'new');

        expect((await connection.requestUpdates()).lists.all.ops[0].room_ids).toEqual([olderId, newerId]);
    });

    it<RoomTestContext>('applies a filter to the current state of a room', async ({alice}) => {
        const roomId = await createPlaintextRoom(alice, []);
        const connection = await openConnection(alice, buildListBody({filters: {is_encrypted: true}}));
        await setState(alice, roomId, EventType.Encryption, {algorithm: MEGOLM_ALGORITHM});

        expect((await connection.requestUpdates()).lists.all.ops[0].room_ids).toEqual([roomId]);
    });
});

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
