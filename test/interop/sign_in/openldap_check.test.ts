import {Attribute, Change} from 'ldapts';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {SignInErrcode} from '@chancery/protocol/sign_in_api';
import {checkLdapDirectory} from '@chancery/server/organisation/directory_sync/ldap_check';
import {LdapDirectory} from '@chancery/server/sign_in/providers/ldap_directory';
import {buildRoomPath, createRoom} from '@test/rooms/room_requests';
import {connectSocket} from '@test/rooms/socket_client';
import {matchError, V3} from '@test/server/http_client';
import {generateName} from '@test/server/names';
import {findFreePort} from '@test/server/ports';
import {startTestServer} from '@test/server/test_server';

import {buildProviderEnvironment} from '../../../dev/server/provider_environment.ts';

import {BASE_DN, startOpenLdap} from './openldap';

import type {OpenLdap} from './openldap';
import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

const EMPTY_DN = `ou=Empty,${BASE_DN}`;
const STAFF_DN = `cn=Staff,${BASE_DN}`;
const LEGAL_DN = `cn=Legal,${BASE_DN}`;
const LOCKED = matchError(401, 'M_USER_LOCKED');

const resources = new AsyncDisposableStack();
let directory: OpenLdap;
let server: TestServer;
let colleague: TestUser;

beforeAll(async () => {
    directory = await startOpenLdap(resources);
    await directory.client.add(EMPTY_DN, {objectClass: 'organizationalUnit'});
    await Promise.all([STAFF_DN, LEGAL_DN].map((dn) => directory.client.add(dn, {objectClass: 'groupOfNames', member: BASE_DN})));

    const variables = {
        ...directory.variables,
        USER_FILTER: '(&(uid={username})(!(employeeType=disabled)))',
        ALLOWED_GROUPS: STAFF_DN,
        CHECK_INTERVAL_SECONDS: '0.2',
    };
    server = await startTestServer({environment: {CHANCERY_PROVIDERS: 'main', ...buildProviderEnvironment('main', variables)}});
    resources.defer(() => server.stop());
    colleague = (await addSignedInPerson()).user;
});

afterAll(() => resources.disposeAsync());

function modifyEntry(dn: string, operation: 'add' | 'delete', type: string, value: string): Promise<void> {
    return directory.client.modify(dn, new Change({operation, modification: new Attribute({type, values: [value]})}));
}

async function addSignedInPerson() {
    const [username, password] = [generateName('person'), generateName('password')];
    const dn = `uid=${username},${BASE_DN}`;
    const objectClass = ['inetOrgPerson', 'extensibleObject'];
    await directory.client.add(dn, {objectClass, cn: username, sn: username, userPassword: password});
    await modifyEntry(STAFF_DN, 'add', 'member', dn);
    return {dn, user: await server.logIn({username, password})};
}

function requestRooms(user: TestUser) {
    return user.request('GET', `${V3}/joined_rooms`);
}

describe('the periodic check', () => {
    it.each([
        ['employeeType', 'disabled'],
        ['pwdAccountLockedTime', '000001010000Z'],
        ['userAccountControl', '514'],
    ])('locks a person while their entry has %s: %s', async (type, value) => {
        const {dn, user} = await addSignedInPerson();
        const [roomId, socket] = await Promise.all([createRoom(user), connectSocket(user)]);

        await modifyEntry(dn, 'add', type, value);
        await expect.poll(() => socket.connected).toBe(false);
        expect(await requestRooms(user)).toMatchObject(LOCKED);
        expect(await requestRooms(colleague)).toMatchObject({status: 200});

        await modifyEntry(dn, 'delete', type, value);
        await expect.poll(() => requestRooms(user)).toMatchObject({body: {joined_rooms: [roomId]}});
    });

    it.each([
        ['is deleted', (dn: string) => directory.client.del(dn)],
        ['leaves the allowed group', (dn: string) => modifyEntry(STAFF_DN, 'delete', 'member', dn)],
    ])('locks a person who %s', async (_name, changeEntry) => {
        const {dn, user} = await addSignedInPerson();

        await changeEntry(dn);

        await expect.poll(() => requestRooms(user)).toMatchObject(LOCKED);
    });

    it('invites and removes the members of a linked group', async () => {
        const [{dn, user}, admin] = await Promise.all([addSignedInPerson(), server.createUser({admin: true})]);
        const roomId = await createRoom(admin);
        const memberPath = buildRoomPath(roomId, 'state', 'm.room.member', user.userId);
        const searchGroups = async () => (await admin.get('/admin/groups', {search: 'legal'})).groups;
        await modifyEntry(LEGAL_DN, 'add', 'member', dn);
        await expect.poll(searchGroups).toMatchObject([{displayName: 'Legal', memberCount: 1}]);

        await admin.put(`/admin/rooms/${roomId}/groups/${(await searchGroups())[0].groupId}`);
        await expect.poll(() => admin.request('GET', memberPath)).toMatchObject({body: {membership: 'invite'}});

        await modifyEntry(LEGAL_DN, 'delete', 'member', dn);
        await expect.poll(() => admin.request('GET', memberPath)).toMatchObject({body: {membership: 'leave'}});
    });
});

describe('a check locks nobody', () => {
    function runCheck(overrides: object): Promise<void> {
        return checkLdapDirectory(server.services, new LdapDirectory({...server.services.settings.providers[0], ...overrides}));
    }

    /** The audit log also shows a lock that a later check has lifted. */
    function listLocks({userId}: TestUser) {
        return server.services.database.query("SELECT id FROM audit_entries WHERE action = 'user_locked' AND user_id = $1", [userId]);
    }

    it('if the directory is down', async () => {
        const check = runCheck({URL: `ldap://127.0.0.1:${await findFreePort()}`});

        await expect(check).rejects.toMatchObject({errcode: SignInErrcode.ProviderUnavailable});
        expect(await listLocks(colleague)).toEqual([]);
    });

    it.each([
        ['people', {BASE_DN: EMPTY_DN}],
        ['subjects', {SUBJECT_ATTRIBUTE: 'objectGUID'}],
        ['groups', {GROUP_FILTER: '(member={dn})', GROUP_BASE_DN: EMPTY_DN}],
    ])('if the directory lists no %s', async (_name, overrides) => {
        await runCheck(overrides);

        expect(await listLocks(colleague)).toEqual([]);
    });

    it('for a lockout after wrong passwords', async () => {
        const {dn, user} = await addSignedInPerson();
        await modifyEntry(dn, 'add', 'pwdAccountLockedTime', '20270101000000Z');

        await runCheck({});

        expect(await listLocks(user)).toEqual([]);
    });
});
