import {describe, expect, it} from 'vitest';

import {AdminErrcode} from '@chancery/protocol/admin_api';
import {setUpAdminTests} from '@test/administration/admin_fixture';
import {buildAdminRoomPath, readMemberLevels, requestPowerLevel, requestRemoval} from '@test/administration/admin_requests';
import {buildRoomPath, createRoom, getState, requestMembership, setState} from '@test/rooms/room_requests';
import {matchError, V3} from '@test/server/http_client';

setUpAdminTests();

const FORBIDDEN = matchError(403, 'M_FORBIDDEN');

describe('a power level', () => {
    it('is assigned without the administrator entering the room', async ({admin, alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        await requestPowerLevel(admin, roomId, bob, 50);

        expect(await readMemberLevels(admin, roomId)).toEqual({[alice.userId]: 100, [bob.userId]: 50});
        expect(await admin.request('GET', buildRoomPath(roomId, 'messages'), {query: {dir: 'b'}})).toMatchObject(FORBIDDEN);
    });

    it('is lowered for an admin whom nobody outranks', async ({admin, alice, bob}) => {
        const roomId = await createRoom(alice, [bob], {room_version: '11'});
        await requestPowerLevel(admin, roomId, bob, 100);

        expect(await requestPowerLevel(admin, roomId, bob, 50)).toMatchObject({status: 200});
        expect(await readMemberLevels(admin, roomId)).toMatchObject({[bob.userId]: 50});
    });

    it.for([
        ['11', AdminErrcode.LastRoomAdmin],
        ['12', 'M_INVALID_PARAM'],
    ])('is not lowered for the only admin of a version %s room', async ([version, errcode], {admin, alice}) => {
        const roomId = await createRoom(alice, [], {room_version: version});
        expect(await requestPowerLevel(admin, roomId, alice, 0)).toMatchObject(matchError(400, errcode));
    });

    it('is not assigned to someone outside the room', async ({admin, alice}) => {
        expect(await requestPowerLevel(admin, await createRoom(alice), admin, 100)).toMatchObject(matchError(404, 'M_NOT_FOUND'));
    });
});

describe('a removal', () => {
    it('is sent by the most powerful local member, and names the organisation', async ({admin, alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        await requestRemoval(admin, roomId, bob);

        expect((await alice.get(buildRoomPath(roomId, 'state'))).find((event) => event.state_key === bob.userId)).
            toMatchObject({sender: alice.userId, content: {membership: 'leave', reason: 'On behalf of the organisation'}});
    });

    it('of the creator promotes a successor and keeps the other levels', async ({admin, alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        const previousLevels = await getState(bob, roomId, 'm.room.power_levels');
        await requestRemoval(admin, roomId, alice);

        expect(await getState(bob, roomId, 'm.room.power_levels')).toEqual({...previousLevels, users: {[bob.userId]: 100}});
    });

    it('of the creator, and of nobody else, refuses their return', async ({admin, alice, bob, carol}) => {
        const roomId = await createRoom(alice, [bob, carol], {preset: 'public_chat'});
        await requestRemoval(admin, roomId, alice);
        await requestRemoval(admin, roomId, carol);

        expect(await requestMembership(alice, roomId, 'join')).toMatchObject(FORBIDDEN);
        expect(await requestMembership(bob, roomId, 'invite', alice)).toMatchObject(FORBIDDEN);
        expect(await requestMembership(carol, roomId, 'join')).toMatchObject({status: 200});
    });
});

describe('a shutdown', () => {
    it('ends joins and invites', async ({admin, alice, bob, carol}) => {
        const roomId = await createRoom(alice, [bob], {invite: [bob.userId, carol.userId]});
        await admin.post(buildAdminRoomPath(roomId, 'shutdown'));

        expect(await readMemberLevels(admin, roomId)).toEqual({});
        expect(await admin.get(buildAdminRoomPath(roomId))).toMatchObject({isShutDown: true, joinedCount: 0});
    });

    it('refuses a later join of a public room', async ({admin, alice}) => {
        const roomId = await createRoom(alice, [], {preset: 'public_chat'});
        await admin.post(buildAdminRoomPath(roomId, 'shutdown'));

        expect(await requestMembership(alice, roomId, 'join')).toMatchObject({status: 403, body: {error: expect.stringMatching(/shut/)}});
    });

    it('removes the room from the directory and frees its alias', async ({admin, alice}) => {
        const options = {visibility: 'public', room_alias_name: 'canteen'};
        await admin.post(buildAdminRoomPath(await createRoom(alice, [], options), 'shutdown'));
        const newRoomId = await createRoom(alice, [], options);

        expect((await alice.post(`${V3}/publicRooms`, {filter: {generic_search_term: 'canteen'}})).chunk).
            toMatchObject([{room_id: newRoomId}]);
    });

    it('refuses an unknown room', async ({admin}) => {
        expect(await admin.request('POST', buildAdminRoomPath('!unknown', 'shutdown'))).toMatchObject(matchError(404, 'M_NOT_FOUND'));
    });
});

describe('the room list', () => {
    it('finds a room by parts of its current name, without case or accents', async ({admin, alice, bob}) => {
        const roomId = await createRoom(alice, [bob], {name: 'Draft'});
        await setState(alice, roomId, 'm.room.name', {name: 'Bürgerbüro Süd'});

        expect((await admin.get('/admin/rooms', {search: 'SUD buro'})).items).
            toMatchObject([{roomId, name: 'Bürgerbüro Süd', joinRule: 'invite', isEncrypted: true, joinedCount: 2}]);
    });

    it("finds a room by its ID, and gives its members' names if it has none", async ({admin, alice}) => {
        const roomId = await createRoom(alice);
        expect((await admin.get('/admin/rooms', {search: roomId})).items).toMatchObject([{roomId, name: null, memberNames: ['Alice']}]);
    });

    it.for(['a\0b', '\uFDFA'.repeat(5_000)])('stores a name that PostgreSQL would refuse (%#)', async (name, {admin, alice}) => {
        const roomId = await createRoom(alice);
        await setState(alice, roomId, 'm.room.name', {name});

        expect((await admin.get(buildAdminRoomPath(roomId))).name[0]).toBe(name[0]);
    });

    it("of a user holds only that user's rooms", async ({admin, alice, bob}) => {
        const [roomId] = await Promise.all([createRoom(alice, [bob]), createRoom(alice)]);
        expect((await admin.get(`/admin/users/${bob.userId}/rooms`)).items).toMatchObject([{roomId}]);
    });
});

it('searches the members of a room', async ({admin, alice, bob, carol}) => {
    const roomId = await createRoom(alice, [bob, carol]);
    expect((await admin.get(buildAdminRoomPath(roomId, 'members'), {search: 'caro'})).items).toMatchObject([{displayName: 'Carol'}]);
});

describe('a listing change that only the admin flag permits', () => {
    it('is audited when it unpublishes a room', async ({admin, alice}) => {
        const roomId = await createRoom(alice, [], {preset: 'public_chat'});
        await alice.put(`${V3}/directory/list/room/${roomId}`, {visibility: 'public'});
        await admin.put(`${V3}/directory/list/room/${roomId}`, {visibility: 'private'});

        expect((await admin.get('/admin/audit', {search: roomId})).items).
            toMatchObject([{action: 'room_unpublished', actorId: admin.userId}]);
    });

    it('is audited when it deletes an alias', async ({server, admin, alice}) => {
        const alias = `#lobby:${server.services.settings.serverName}`;
        const roomId = await createRoom(alice, [], {room_alias_name: 'lobby'});
        await admin.requestOk('DELETE', `${V3}/directory/room/${encodeURIComponent(alias)}`);

        expect((await admin.get('/admin/audit', {search: roomId})).items).toMatchObject([{action: 'alias_deleted', detail: alias}]);
    });
});
