import {randomUUID} from 'node:crypto';

import {afterAll, beforeAll, describe, expect, it, vi} from 'vitest';

import {ScimUserEntity} from '#database/entities/directory_sync';
import {signInAs} from '@test/organisation/guests';
import {GROUP_SCHEMA, TestScimClient} from '@test/organisation/scim_client';
import {buildRoomPath, changeMembership, createRoom} from '@test/rooms/room_requests';
import {startTestServer} from '@test/server/test_server';
import {startTestProvider} from '@test/sign_in/test_provider';

import {getGroupName} from './ldap_groups.ts';
import {runCheckIfDue} from './ldap_schedule.ts';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';
import type {TestProvider} from '@test/sign_in/test_provider';

let server: TestServer;
let provider: TestProvider;
let scim: TestScimClient;
let admin: TestUser;
let owner: TestUser;

beforeAll(async () => {
    const token = randomUUID();
    provider = await startTestProvider();
    server = await startTestServer({environment: {...provider.environment, CHANCERY_PROVIDER_STAFF_SCIM_TOKEN: token}});
    scim = new TestScimClient(server.url, token);
    [admin, owner] = await Promise.all([server.createUser({admin: true}), server.createUser()]);
});

afterAll(() => Promise.all([server.stop(), provider.stop()]));

async function createPerson() {
    const {id} = await scim.createUser();
    return {id, userId: (await server.services.database.manager.findOneBy(ScimUserEntity, {scimId: id})).userId};
}

/** Waits until no change of the room is pending. */
async function readMembership(roomId: string, {userId}: {userId: string}): Promise<string | undefined> {
    await vi.waitUntil(async () => (await admin.get(`/admin/rooms/${roomId}/groups`)).pendingCount === 0, {timeout: 30_000});
    return (await owner.request('GET', buildRoomPath(roomId, 'state', 'm.room.member', userId))).body.membership;
}

async function createLinkedRoom(...groups: Array<{id: string}>): Promise<string> {
    const roomId = await createRoom(owner);
    await Promise.all(groups.map(({id}) => admin.put(`/admin/rooms/${roomId}/groups/${id}`)));
    return roomId;
}

async function createJoinedMember() {
    const person = await createPerson();
    const group = await scim.createGroup([person]);
    const roomId = await createLinkedRoom(group);
    expect(await readMembership(roomId, person)).toBe('invite');
    await changeMembership(await signInAs(server, person.userId), roomId, 'join');
    return {person, group, roomId};
}

describe.concurrent('a linked group', () => {
    it('invites a person who joins it', async () => {
        const [person, group] = [await createPerson(), await scim.createGroup()];
        const roomId = await createLinkedRoom(group);

        await scim.patch(group.path, {op: 'Add', path: 'members', value: [{$ref: null, value: person.id}]});

        expect(await readMembership(roomId, person)).toBe('invite');
    });

    it.each([
        ['Entra ID', (id: string) => ({op: 'Remove', path: 'members', value: [{$ref: null, value: id}]})],
        ['Okta', (id: string) => ({op: 'remove', path: `members[value eq "${id}"]`})],
        ['a replacement', (_id: string, otherId: string) => ({op: 'replace', path: 'members', value: [{value: otherId, display: 'x'}]})],
    ])('removes only the person whom %s takes out of it', async (_name, buildOperation) => {
        const {person, group, roomId} = await createJoinedMember();
        const colleague = await createPerson();
        await scim.patch(group.path, {op: 'add', path: 'members', value: [{value: colleague.id}]});

        expect(await scim.patch(group.path, buildOperation(person.id, colleague.id))).toMatchObject({status: 204});

        expect([await readMembership(roomId, person), await readMembership(roomId, colleague)]).toEqual(['leave', 'invite']);
    });

    it('removes its members when it is deleted', async () => {
        const {person, group, roomId} = await createJoinedMember();

        await scim.request('DELETE', group.path);

        expect(await readMembership(roomId, person)).toBe('leave');
    });

    it('keeps a person who is still in another linked group', async () => {
        const {person, group, roomId} = await createJoinedMember();
        await admin.put(`/admin/rooms/${roomId}/groups/${(await scim.createGroup([person])).id}`);

        await scim.patch(group.path, {op: 'remove', path: 'members'});

        expect(await readMembership(roomId, person)).toBe('join');
    });

    it('has no effect once it is unlinked', async () => {
        const {person, group, roomId} = await createJoinedMember();

        await admin.requestOk('DELETE', `/admin/rooms/${roomId}/groups/${group.id}`);
        await scim.patch(group.path, {op: 'remove', path: 'members'});

        expect(await readMembership(roomId, person)).toBe('join');
    });

    it('does not retry an invitation to a room that was shut down', async () => {
        const [person, group] = [await createPerson(), await scim.createGroup()];
        const roomId = await createLinkedRoom(group);
        await admin.post(`/admin/rooms/${roomId}/shutdown`);

        await scim.patch(group.path, {op: 'add', path: 'members', value: [{value: person.id}]});

        expect(await readMembership(roomId, person)).toBeUndefined();
    });

    it('is audited as unlinked when it is deleted', async () => {
        const group = await scim.createGroup();
        const roomId = await createLinkedRoom(group);

        await scim.request('DELETE', group.path);

        expect((await admin.get('/admin/audit', {search: `group_unlinked ${roomId}`})).items).
            toMatchObject([{source: 'scim', detail: group.displayName}]);
    });

    it('does not lift a ban', async () => {
        const [person, group] = [await createPerson(), await scim.createGroup()];
        const roomId = await createLinkedRoom(group);
        await changeMembership(owner, roomId, 'ban', person);

        await scim.patch(group.path, {op: 'add', path: 'members', value: [{value: person.id}]});

        expect(await readMembership(roomId, person)).toBe('ban');
    });
});

describe('SCIM groups', () => {
    it('keep their members when Okta renames them', async () => {
        const person = await createPerson();
        const {id, path} = await scim.createGroup([person]);

        await scim.patch(path, {op: 'replace', value: {id, displayName: 'Procurement'}});

        expect(await admin.get('/admin/groups', {search: 'CURE'})).
            toEqual({groups: [{groupId: id, displayName: 'Procurement', distinguishedName: null, memberCount: 1}]});
    });

    it('are replaced by PUT', async () => {
        const [first, second] = [await createPerson(), await createPerson()];
        const {path, displayName} = await scim.createGroup([first]);

        const {body} = await scim.request('PUT', path, {schemas: [GROUP_SCHEMA], displayName, members: [{value: second.id}]});

        expect(body.members).toEqual([{value: second.id}]);
    });

    it('lose no member to concurrent patches', async () => {
        const {path} = await scim.createGroup();
        const people = await Promise.all(Array.from({length: 5}, createPerson));

        await Promise.all(people.map(({id}) => scim.patch(path, {op: 'add', path: 'members', value: [{value: id}]})));

        expect((await scim.get(path)).members).toHaveLength(people.length);
    });

    it('are found by name and member, without their members on request', async () => {
        const person = await createPerson();
        const {id, displayName, meta} = await scim.createGroup([person]);
        const filter = `displayName eq "${displayName}" and members[value eq "${person.id}"]`;

        expect((await scim.get('/Groups', {filter, excludedAttributes: 'members'})).Resources).
            toEqual([{schemas: [GROUP_SCHEMA], id, displayName, meta}]);
    });
});

describe('runCheckIfDue', () => {
    it('skips a check that is running elsewhere', async () => {
        let runCount = 0;
        const check = {
            issuer: randomUUID(),
            intervalMs: 0,
            run: async () => (++runCount === 1 ? runCheckIfDue(server.services, check) : undefined),
        };

        await runCheckIfDue(server.services, check);

        expect(runCount).toBe(1);
    });

    it.each([[0, 2], [3_600_000, 1]])('with an interval of %i ms, runs %i of two checks', async (intervalMs, expectedCount) => {
        let runCount = 0;
        const check = {issuer: randomUUID(), intervalMs, run: async () => void runCount++};

        await runCheckIfDue(server.services, check);
        await runCheckIfDue(server.services, check);

        expect(runCount).toBe(expectedCount);
    });
});

it.each([
    ['CN=Legal,OU=Groups,DC=example', 'Legal'],
    [String.raw`cn=Sales\, North,dc=example`, 'Sales, North'],
    [String.raw`cn=Beh\C3\B6rde,dc=example`, 'Behörde'],
])('names the LDAP group %s', (dn, expected) => {
    expect(getGroupName(dn)).toBe(expected);
});
