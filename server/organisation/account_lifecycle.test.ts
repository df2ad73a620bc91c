import {describe, expect, it} from 'vitest';

import {DEACTIVATED_FIELD} from '@chancery/protocol/account_api';
import {AdminErrcode} from '@chancery/protocol/admin_api';
import {setUpAdminTests} from '@test/administration/admin_fixture';
import {deactivateUser, readMemberLevels, requestPowerLevel} from '@test/administration/admin_requests';
import {addDevice} from '@test/rooms/room_fixture';
import {changeMembership, createRoom, getSyncToken} from '@test/rooms/room_requests';
import {connectSocket} from '@test/rooms/socket_client';
import {matchError, V3} from '@test/server/http_client';

import type {TestUser} from '@test/server/test_user';

setUpAdminTests();

function requestWhoAmI(user: TestUser) {
    return user.request('GET', `${V3}/account/whoami`);
}

function requestAdminFlag(admin: TestUser, {userId}: TestUser, isAdmin: boolean) {
    return admin.request('PUT', `/admin/users/${userId}/admin`, {body: {admin: isAdmin}});
}

describe('deactivation', () => {
    it('ends the waiting syncs of both transports and closes the socket', async ({admin, alice}) => {
        const [socket, since] = await Promise.all([connectSocket(alice), getSyncToken(alice)]);
        const httpResponse = alice.request('GET', `${V3}/sync`, {query: {since, timeout: 60_000}});
        const socketResponse = socket.emitWithAck('sync', {since});
        await socket.emitWithAck('sync', {});
        await deactivateUser(admin, alice);

        expect(await httpResponse).toMatchObject({status: 401, body: {[DEACTIVATED_FIELD]: true}});
        expect(await socketResponse).toMatchObject({status: 401, [DEACTIVATED_FIELD]: true});
        await expect.poll(() => socket.connected).toBe(false);
    });

    it.for(['invite', 'join', 'knock'])('ends the membership %s', async (membership, {admin, alice, bob}) => {
        const content = {join_rule: membership === 'knock' ? 'knock' : 'public'};
        const roomId = await createRoom(alice, [], {initial_state: [{type: 'm.room.join_rules', content}]});
        await changeMembership(membership === 'invite' ? alice : bob, roomId, membership, bob);
        await deactivateUser(admin, bob);

        expect(await readMemberLevels(admin, roomId)).toEqual({[alice.userId]: 100});
    });

    it.for(['10', '12'])('promotes the most powerful member of a version %s room', async (version, {admin, alice, bob, carol}) => {
        const roomId = await createRoom(alice, [bob, carol], {room_version: version});
        await requestPowerLevel(admin, roomId, carol, 50);
        await deactivateUser(admin, alice);

        expect(await readMemberLevels(admin, roomId)).toEqual({[bob.userId]: 0, [carol.userId]: 100});
    });

    it('promotes nobody while another admin remains', async ({admin, alice, bob, carol}) => {
        const roomId = await createRoom(alice, [bob, carol]);
        await requestPowerLevel(admin, roomId, carol, 100);
        await deactivateUser(admin, carol);

        expect(await readMemberLevels(admin, roomId)).toEqual({[alice.userId]: 100, [bob.userId]: 0});
    });

    it('prefers a successor who is not locked', async ({server, admin, alice, bob, carol}) => {
        const roomId = await createRoom(alice, [bob, carol]);
        await server.services.accountLifecycle.setUserLocked({source: 'ldap'}, bob.userId, true);
        await deactivateUser(admin, alice);

        expect(await readMemberLevels(admin, roomId)).toEqual({[bob.userId]: 0, [carol.userId]: 100});
    });

    it('promotes a member if the remaining admin is locked', async ({server, admin, alice, bob, carol}) => {
        const roomId = await createRoom(alice, [bob, carol]);
        await requestPowerLevel(admin, roomId, bob, 100);
        await server.services.accountLifecycle.setUserLocked({source: 'ldap'}, bob.userId, true);
        await deactivateUser(admin, alice);

        expect(await readMemberLevels(admin, roomId)).toEqual({[bob.userId]: 100, [carol.userId]: 100});
    });

    it('of two admins at once leaves the room an admin', async ({admin, alice, bob, carol}) => {
        const roomId = await createRoom(alice, [bob, carol]);
        await requestPowerLevel(admin, roomId, bob, 100);
        await Promise.all([deactivateUser(admin, alice), deactivateUser(admin, bob)]);

        expect(await readMemberLevels(admin, roomId)).toEqual({[carol.userId]: 100});
    });

    it('resumes leaving rooms after a restart', async ({server, admin, alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        const {database, departures} = server.services;
        await departures.stop();
        await database.query('ALTER TABLE events ADD CONSTRAINT simulated_failure CHECK (false) NOT VALID');
        await expect(server.services.accountLifecycle.deactivateUser({source: 'scim'}, alice.userId)).rejects.toThrow();
        await database.query('ALTER TABLE events DROP CONSTRAINT simulated_failure');
        expect(await readMemberLevels(admin, roomId)).toHaveProperty([alice.userId]);

        await server.restart();

        await expect.poll(() => readMemberLevels(admin, roomId)).toEqual({[bob.userId]: 100});
    });
});

describe('reactivation', () => {
    it('allows a new sign-in', async ({server, admin, alice}) => {
        await deactivateUser(admin, alice);
        await admin.post(`/admin/users/${alice.userId}/reactivate`);

        expect(await requestWhoAmI(await addDevice(server, alice))).toMatchObject({status: 200});
    });

    it('does not restore the previous access tokens', async ({admin, alice}) => {
        await deactivateUser(admin, alice);
        await admin.post(`/admin/users/${alice.userId}/reactivate`);

        expect(await requestWhoAmI(alice)).toMatchObject(matchError(401, 'M_UNKNOWN_TOKEN'));
    });

    it('does not restore the admin flag', async ({admin, alice}) => {
        await requestAdminFlag(admin, alice, true);
        await deactivateUser(admin, alice);
        await admin.post(`/admin/users/${alice.userId}/reactivate`);

        expect(await admin.get(`/admin/users/${alice.userId}`)).toMatchObject({status: 'active', isAdmin: false});
    });

    it('leaves an active account unchanged', async ({admin, alice}) => {
        const roomId = await createRoom(alice);
        await admin.post(`/admin/users/${alice.userId}/reactivate`);

        expect(await alice.get(`${V3}/joined_rooms`)).toEqual({joined_rooms: [roomId]});
    });
});

describe('the admin flag', () => {
    const refusal = matchError(400, AdminErrcode.LastAdministrator);

    it('applies to the next request of a signed-in device', async ({admin, alice}) => {
        await requestAdminFlag(admin, alice, true);
        expect(await alice.request('GET', '/admin/users')).toMatchObject({status: 200});

        await requestAdminFlag(admin, alice, false);
        expect(await alice.request('GET', '/admin/users')).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });

    it('stays with the last administrator', async ({admin}) => {
        expect(await requestAdminFlag(admin, admin, false)).toMatchObject(refusal);
    });

    it('stays with the last administrator who is not locked', async ({server, admin, alice}) => {
        await requestAdminFlag(admin, alice, true);
        await server.services.accountLifecycle.setUserLocked({source: 'ldap'}, alice.userId, true);

        expect(await requestAdminFlag(admin, admin, false)).toMatchObject(refusal);
    });

    it('protects a locked last administrator from deactivation', async ({server: {services: {accountLifecycle}}, admin}) => {
        await accountLifecycle.setUserLocked({source: 'scim'}, admin.userId, true);

        await expect(accountLifecycle.deactivateUser({source: 'scim'}, admin.userId)).rejects.toMatchObject(refusal.body);
    });

    it('stays with one of two administrators who resign concurrently', async ({admin, alice}) => {
        await requestAdminFlag(admin, alice, true);
        const responses = await Promise.all([requestAdminFlag(admin, admin, false), requestAdminFlag(alice, alice, false)]);

        expect(responses.map(({status}) => status).sort()).toEqual([200, 400]);
    });
});

it('signs out one device and keeps the others', async ({server, admin, alice}) => {
    const lostDevice = await addDevice(server, alice);
    await admin.requestOk('DELETE', `/admin/users/${alice.userId}/devices/${lostDevice.deviceId}`);

    expect(await requestWhoAmI(lostDevice)).toMatchObject(matchError(401, 'M_UNKNOWN_TOKEN'));
    expect(await admin.get(`/admin/users/${alice.userId}`)).toMatchObject({devices: [{deviceId: alice.deviceId}]});
});
