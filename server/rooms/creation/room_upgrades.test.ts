import {expect, it} from 'vitest';

import {createPlaintextRoom} from '@test/rooms/plaintext_requests';
import {setUpRoomTests} from '@test/rooms/room_fixture';
import {buildRoomPath, changeMembership, createRoom, getState, requestUpgrade, setState} from '@test/rooms/room_requests';
import {matchError, V3} from '@test/server/http_client';

setUpRoomTests();

async function upgradeRoom(user, roomId: string, version?: string): Promise<string> {
    return (await requestUpgrade(user, roomId, version)).body.replacement_room;
}

it('encrypts the successor of an unencrypted room that is no longer public', async ({alice}) => {
    const roomId = await createPlaintextRoom(alice, []);
    await setState(alice, roomId, 'm.room.join_rules', {join_rule: 'invite'});

    expect(await getState(alice, await upgradeRoom(alice, roomId), 'm.room.encryption')).toEqual({algorithm: 'm.megolm.v1.aes-sha2'});
});

it('refuses a room that is shut down while its members are still joined', async ({server, alice}) => {
    const roomId = await createRoom(alice);
    await server.services.database.query('INSERT INTO room_shutdowns (room_id) VALUES ($1)', [roomId]);

    expect(await requestUpgrade(alice, roomId)).toMatchObject({status: 403, body: {error: expect.stringMatching(/shut/)}});
});

it('refuses a second upgrade', async ({alice}) => {
    const roomId = await createRoom(alice);
    await upgradeRoom(alice, roomId);

    expect(await requestUpgrade(alice, roomId)).toMatchObject(matchError(400, 'M_BAD_STATE'));
});

it('leaves no successor behind if a later step fails', async ({alice, bob}) => {
    const roomId = await createRoom(alice);
    await changeMembership(alice, roomId, 'ban', bob);
    const body = {new_version: '12', additional_creators: [bob.userId]};

    expect(await alice.request('POST', buildRoomPath(roomId, 'upgrade'), {body})).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    expect(await alice.get(`${V3}/joined_rooms`)).toEqual({joined_rooms: [roomId]});
});

it('moves the listing in the directory', async ({alice}) => {
    const successorId = await upgradeRoom(alice, await createRoom(alice, [], {visibility: 'public', name: 'Canteen'}));
    expect((await alice.post(`${V3}/publicRooms`, {filter: {generic_search_term: 'canteen'}})).chunk).
        toMatchObject([{room_id: successorId}]);
});

it('keeps the level of a sender who could not have set the copied state', async ({alice, bob}) => {
    const levels = {users: {[alice.userId]: 100, [bob.userId]: 10}, events: {'m.room.tombstone': 10}};
    const roomId = await createRoom(alice, [bob], {room_version: '10', power_level_content_override: levels});

    expect(await getState(bob, await upgradeRoom(bob, roomId, '11'), 'm.room.power_levels')).toMatchObject(levels);
});

it('converts levels that are strings', async ({alice}) => {
    const roomId = await createRoom(alice, [], {room_version: '9', power_level_content_override: {events: {'m.room.name': '75'}}});
    expect(await getState(alice, await upgradeRoom(alice, roomId), 'm.room.power_levels')).toMatchObject({events: {'m.room.name': 75}});
});

it('makes a former co-creator an admin', async ({alice, bob}) => {
    const roomId = await createRoom(alice, [bob], {preset: 'trusted_private_chat'});
    expect((await getState(alice, await upgradeRoom(alice, roomId), 'm.room.power_levels')).users).toEqual({[bob.userId]: 100});
});
