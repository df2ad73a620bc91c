import {describe, expect, it} from 'vitest';

import {setUpAdminTests} from '@test/administration/admin_fixture';
import {buildAdminRoomPath, deactivateUser, requestPowerLevel, requestRemoval} from '@test/administration/admin_requests';
import {createRoom} from '@test/rooms/room_requests';

import type {TestUser} from '@test/server/test_user';

setUpAdminTests();

/** Oldest first. */
async function searchEntries(admin: TestUser, search: string) {
    return (await admin.get('/admin/audit', {search})).items.reverse();
}

async function exportLines(admin: TestUser, search: string): Promise<string[]> {
    return (await admin.get('/admin/audit/export', {search})).trimEnd().split('\r\n').slice(1);
}

describe('the audit log', () => {
    it('records who changed an account', async ({admin, alice: {userId, deviceId}}) => {
        await admin.put(`/admin/users/${userId}/admin`, {admin: true});
        await admin.put(`/admin/users/${userId}/admin`, {admin: false});
        await admin.requestOk('DELETE', `/admin/users/${userId}/devices/${deviceId}`);
        await deactivateUser(admin, {userId});
        await admin.post(`/admin/users/${userId}/reactivate`);

        const actions = ['admin_granted', 'admin_revoked', 'device_signed_out', 'user_deactivated', 'user_reactivated'];
        expect(await searchEntries(admin, userId)).
            toMatchObject(actions.map((action) => ({action, userId, source: 'console', actorId: admin.userId, ts: expect.any(Number)})));
    });

    it('records the changes of a room with its name', async ({admin, alice, bob}) => {
        const roomId = await createRoom(alice, [bob], {name: 'Tenders'});
        await requestPowerLevel(admin, roomId, bob, 50);
        await requestRemoval(admin, roomId, bob);
        await admin.post(buildAdminRoomPath(roomId, 'shutdown'));

        expect(await searchEntries(admin, 'tenders')).toMatchObject([
            {action: 'power_level_changed', userId: bob.userId, detail: '50'},
            {action: 'member_removed', userId: bob.userId},
            {action: 'room_shut_down', roomId, roomName: 'Tenders'},
        ]);
    });

    it('records the differences of a policy change', async ({admin}) => {
        await admin.put('/admin/policy', {federationAllow: ['https://A.invalid/', 'b.invalid'], guestAccess: false});
        await admin.put('/admin/policy', {federationAllow: ['b.invalid'], guestAccess: true});

        expect(await searchEntries(admin, admin.userId)).toMatchObject([
            {action: 'servers_allowed', detail: 'a.invalid, b.invalid'},
            {action: 'servers_disallowed', detail: 'a.invalid'},
            {action: 'guest_access_enabled'},
        ]);
    });

    it('records a repeated action once', async ({server, admin, alice}) => {
        await server.services.accountLifecycle.setUserLocked({source: 'ldap'}, alice.userId, true);
        await server.services.accountLifecycle.setUserLocked({source: 'ldap'}, alice.userId, true);

        expect(await searchEntries(admin, `${alice.userId} User locked LDAP`)).toMatchObject([{source: 'ldap', actorId: null}]);
    });

    it('does not record a refused action', async ({admin}) => {
        await expect(deactivateUser(admin, admin)).rejects.toThrow('last administrator');
        expect(await searchEntries(admin, admin.userId)).toEqual([]);
    });

    it('treats a wildcard in the search as text', async ({admin, alice}) => {
        await deactivateUser(admin, alice);
        expect(await searchEntries(admin, '%')).toEqual([]);
    });

    it.for(['UPDATE audit_entries SET ts = 0', 'DELETE FROM audit_entries', 'TRUNCATE audit_entries'])(
        'refuses %s',
        async (statement, {server}) => {
            await expect(server.services.database.query(statement)).rejects.toThrow('append-only');
        },
    );
});

describe('the CSV export', () => {
    it.for(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1'])('keeps %j as text', async (name, {admin, alice}) => {
        const roomId = await createRoom(alice, [], {name});
        await admin.post(buildAdminRoomPath(roomId, 'shutdown'));

        expect(await exportLines(admin, roomId)).toEqual([expect.stringContaining(`,"${roomId}","'${name}",`)]);
    });

    it('holds every match once', async ({server, admin}) => {
        await server.services.database.query(`
            INSERT INTO audit_entries (ts, source, action, detail) SELECT ts, 'scim', 'user_locked', 'bulk' FROM generate_series(1, 4500) ts
        `);
        const lines = await exportLines(admin, 'scim bulk');

        expect([lines.length, new Set(lines).size]).toEqual([4_500, 4_500]);
    });
});
