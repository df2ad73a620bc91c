import {randomUUID} from 'node:crypto';

import * as fc from 'fast-check';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {ScimUserEntity} from '#database/entities/directory_sync';
import {DEACTIVATED_FIELD} from '@chancery/protocol/account_api';
import {SIGN_IN_CODE_PATH} from '@chancery/protocol/sign_in_api';
import {TestScimClient, USER_SCHEMA} from '@test/organisation/scim_client';
import {createRoom} from '@test/rooms/room_requests';
import {connectSocket} from '@test/rooms/socket_client';
import {matchError, V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';
import {CookieBrowser} from '@test/sign_in/cookie_browser';
import {startMailbox} from '@test/sign_in/mailbox';
import {buildLoginUrl, redeemLoginToken} from '@test/sign_in/requests';
import {authenticateAtProvider, startTestProvider} from '@test/sign_in/test_provider';

import type {ProviderUser} from '../../../dev/server/identity_provider.ts';
import type {TestServer} from '@test/server/test_server';
import type {Mailbox} from '@test/sign_in/mailbox';
import type {TestProvider} from '@test/sign_in/test_provider';

const ENTERPRISE_SCHEMA = 'urn:ietf:params:scim:schemas:extension:enterprise:2.0:User';
const WHOAMI_PATH = `${V3}/account/whoami`;

let server: TestServer;
let staff: TestProvider;
let partner: TestProvider;
let mailbox: Mailbox;
let scim: TestScimClient;
let partnerScim: TestScimClient;

beforeAll(async () => {
    const [staffToken, partnerToken] = [randomUUID(), randomUUID()];
    [staff, mailbox] = await Promise.all([startTestProvider(), startMailbox()]);
    partner = await startTestProvider({id: 'partner', homeserverPort: staff.environment.PORT});
    server = await startTestServer({
        environment: {
            ...staff.environment,
            ...partner.environment,
            ...mailbox.environment,
            CHANCERY_PROVIDERS: 'staff,partner',
            CHANCERY_PROVIDER_STAFF_SCIM_TOKEN: staffToken,
            CHANCERY_PROVIDER_PARTNER_SCIM_TOKEN: partnerToken,
            CHANCERY_PROVIDER_PARTNER_SCIM_SUBJECT: 'userName',
        },
    });
    [scim, partnerScim] = [staffToken, partnerToken].map((token) => new TestScimClient(server.url, token));
});

afterAll(() => Promise.all([server.stop(), staff.stop(), partner.stop(), mailbox.stop()]));

async function signIn(person: ProviderUser, providerId = 'staff') {
    return redeemLoginToken(server, await authenticateAtProvider(new CookieBrowser(), buildLoginUrl(server, providerId), person));
}

async function provisionAndSignIn(attributes: object = {}) {
    const person = staff.addUser();
    const resource = await scim.createUser({externalId: person.subject, ...attributes});
    return {person, resource, user: await signIn(person)};
}

async function getUserId({id}: {id: string}): Promise<string> {
    return (await server.services.database.manager.findOneBy(ScimUserEntity, {scimId: id})).userId;
}

describe('authentication', () => {
    it.each(['/Users', '/Groups', '/Schemas', '/ResourceTypes/User', '/ServiceProviderConfig'])('guards %s', async (path) => {
        const {accessToken} = await server.createUser({admin: true});
        const clients = [new TestScimClient(server.url, ''), new TestScimClient(server.url, accessToken), scim];

        const responses = await Promise.all(clients.map((client) => client.request('GET', path)));

        expect(responses.map(({status}) => status)).toEqual([401, 401, 200]);
    });

    it("hides one provider's resources from another", async () => {
        for (const {path} of [await scim.createUser(), await scim.createGroup()]) {
            expect(await partnerScim.request('DELETE', path)).toMatchObject({status: 404, body: {status: '404'}});
        }
    });
});

describe('a provisioned user', () => {
    it('is the account of their first single sign-on', async () => {
        const {user} = await provisionAndSignIn({userName: 'Jürgen@example.org', name: {givenName: 'Jürgen', familyName: 'Groß'}});

        expect(user.userId).toBe('@jurgen:chancery.test');
        expect(await user.get(`${V3}/profile/${user.userId}`)).toEqual({displayname: 'Jürgen Groß'});
    });

    it('is the account that signed in earlier, here matched by userName', async () => {
        const person = partner.addUser();
        const {userId} = await signIn(person, 'partner');

        expect(await getUserId(await partnerScim.createUser({userName: person.subject}))).toBe(userId);
    });

    it('cannot sign in with a mailed code', async () => {
        const email = 'provisioned@example.org';
        await scim.createUser({emails: [{value: email}]});

        await server.post(SIGN_IN_CODE_PATH, {email});
        await server.services.codeAuthenticator.waitForPendingRequests();

        expect(mailbox.findMail(email)).toBeUndefined();
    });

    it('does not take over the local account with their name and address', async () => {
        const {userId, username} = await server.createUser({email: 'local@example.org'});

        expect(await getUserId(await scim.createUser({userName: username, emails: [{value: 'local@example.org'}]}))).not.toBe(userId);
    });

    it.each([
        ['Entra ID', (active: boolean) => ({op: 'Replace', path: 'active', value: active ? 'True' : 'False'})],
        ['Entra ID with aadOptscim062020', (active: boolean) => ({op: 'replace', path: 'active', value: active})],
        ['Okta', (active: boolean) => ({op: 'replace', value: {active}})],
    ])('is locked and unlocked by %s', async (_name, buildOperation) => {
        const {person, resource, user} = await provisionAndSignIn();
        const [roomId, socket] = await Promise.all([createRoom(user), connectSocket(user)]);

        expect(await scim.patch(resource.path, buildOperation(false))).toMatchObject({status: 200, body: {active: false}});
        expect(await user.request('GET', WHOAMI_PATH)).toMatchObject(matchError(401, 'M_USER_LOCKED'));
        await expect.poll(() => socket.connected).toBe(false);
        await expect(signIn(person)).rejects.toThrow('M_USER_LOCKED');

        await scim.patch(resource.path, buildOperation(true));
        expect(await user.get(`${V3}/joined_rooms`)).toEqual({joined_rooms: [roomId]});
    });

    it("is locked by Okta's PUT, which may omit externalId", async () => {
        const {resource: {path, id, userName, externalId}, user} = await provisionAndSignIn();

        const response = await scim.request('PUT', path, {schemas: [USER_SCHEMA], id, userName, active: false, groups: []});

        expect(response.body).toMatchObject({active: false, externalId});
        expect(await user.request('GET', WHOAMI_PATH)).toMatchObject(matchError(401, 'M_USER_LOCKED'));
    });

    it('stays locked when another attribute changes', async () => {
        const {path} = await scim.createUser({active: false});

        expect((await scim.patch(path, {op: 'Replace', path: 'displayName', value: 'New'})).body).toMatchObject({active: false});
    });

    it('is deactivated by a deletion', async () => {
        const {resource, user} = await provisionAndSignIn();

        expect(await scim.request('DELETE', resource.path)).toMatchObject({status: 204});

        expect(await user.request('GET', WHOAMI_PATH)).toMatchObject({status: 401, body: {[DEACTIVATED_FIELD]: true}});
        expect(await scim.request('GET', resource.path)).toMatchObject({status: 404});
    });

    it('has each change of access audited', async () => {
        const resource = await scim.createUser();
        await scim.patch(resource.path, {op: 'replace', value: {active: false}});

        const statement = 'SELECT source, action FROM audit_entries WHERE user_id = $1 ORDER BY id';
        expect(await server.services.database.query(statement, [await getUserId(resource)])).
            toEqual([{source: 'scim', action: 'user_created'}, {source: 'scim', action: 'user_locked'}]);
    });

    it('has a change of subject audited, since it decides who signs in to the account', async () => {
        const [resource, subject] = [await scim.createUser(), randomUUID()];
        await scim.patch(resource.path, {op: 'replace', path: 'externalId', value: subject});

        expect(await server.services.database.query('SELECT action, user_id FROM audit_entries WHERE detail = $1', [subject])).
            toEqual([{action: 'sign_in_subject_changed', user_id: await getUserId(resource)}]);
    });

    it('takes a new name from a patch without a path', async () => {
        const {resource, user} = await provisionAndSignIn();
        const value = {'name.givenName': 'Ada', 'name.familyName': 'Archer', [`${ENTERPRISE_SCHEMA}:employeeNumber`]: '7'};

        await scim.patch(resource.path, {op: 'replace', value});

        expect(await user.get(`${V3}/profile/${user.userId}`)).toEqual({displayname: 'Ada Archer'});
    });
});

describe('user requests', () => {
    it('ignore attributes that are not stored', async () => {
        const emails = [{primary: true, type: 'work', value: 'stored@example.org'}];
        const stored = {userName: randomUUID(), externalId: randomUUID(), active: true, emails};
        const ignored = {password: 'unused', roles: [], groups: [], displayName: null, [ENTERPRISE_SCHEMA]: {department: 'Legal'}};

        const {body, headers} = await scim.request('POST', '/Users', {schemas: [USER_SCHEMA, ENTERPRISE_SCHEMA], ...stored, ...ignored});

        const meta = {resourceType: 'User', created: expect.any(String), location: headers.get('location')};
        expect(body).toEqual({schemas: [USER_SCHEMA], id: expect.any(String), meta, ...stored});
    });

    it.each([
        ['Add', []],
        ['Replace', [{type: 'work', value: 'old@example.org'}]],
    ])('%s the work address by its filter', async (op, emails) => {
        const {path} = await scim.createUser({emails});

        const {body} = await scim.patch(path, {op, path: 'emails[type eq "work"].value', value: 'new@example.org'});

        expect(body.emails).toEqual([{type: 'work', value: 'new@example.org'}]);
    });

    it.each(['userName', 'externalId'])('refuse a duplicate %s', async (name) => {
        const [first, second] = [await scim.createUser(), await scim.createUser()];
        const duplicate = {userName: randomUUID(), externalId: randomUUID(), [name]: first[name]};
        const conflict = {status: 409, body: {scimType: 'uniqueness'}};

        expect(await scim.request('POST', '/Users', duplicate)).toMatchObject(conflict);
        expect(await scim.patch(second.path, {op: 'replace', path: name, value: first[name]})).toMatchObject(conflict);
    });

    it('refuse a user without a subject', async () => {
        expect(await scim.request('POST', '/Users', {userName: 'ada'})).toMatchObject({status: 400, body: {scimType: 'invalidValue'}});
    });

    it.each([
        [{userName: 'CORP\\Ünal "U"'}, String.raw`userName eq "corp\\ünal \"u\""`],
        [{externalId: '0042'}, 'externalId eq "0042"'],
        [{emails: [{type: 'work', value: 'Find@example.org'}]}, 'emails[type eq "work"].value eq "find@example.org"'],
    ])('find %j with the filter %s', async (attributes, filter) => {
        expect(await scim.get('/Users', {filter})).toMatchObject({totalResults: 0, Resources: []});
        const {id} = await scim.createUser(attributes);

        expect(await scim.get('/Users', {filter})).toMatchObject({totalResults: 1, Resources: [{id}]});
    });

    it.each(['userName sw "a"', 'title eq "a"', 'id eq "a" or id eq "b"', 'not (id eq "a")', 'id'])('refuse %s', async (filter) => {
        expect(await scim.get('/Users', {filter})).toMatchObject({status: '400', scimType: 'invalidFilter'});
    });

    it("answer Entra ID's query for a manager with an empty list", async () => {
        const [user, manager] = [await scim.createUser(), await scim.createUser()];
        const filter = `id eq "${user.id}" and manager eq "${manager.id}"`;

        expect(await scim.get('/Users', {filter, attributes: 'id'})).toMatchObject({totalResults: 0, Resources: []});
    });

    it('take null for an unassigned attribute', async () => {
        const body = {userName: randomUUID(), externalId: randomUUID(), emails: null, name: null};

        expect(await scim.request('POST', '/Users', body)).toMatchObject({status: 201});
    });

    it('page in a stable order', async () => {
        await Promise.all([scim.createUser(), scim.createUser(), scim.createUser()]);
        const {Resources: users, totalResults} = await scim.get('/Users');

        expect(await scim.get('/Users', {startIndex: '2', count: '2'})).
            toMatchObject({totalResults, startIndex: 2, itemsPerPage: 2, Resources: users.slice(1, 3)});
    });
});

it('answers generated input without a server error', async () => {
    const names = ['userName', 'displayName', 'externalId', 'active', 'name', 'emails', 'members'];
    const paths = [...names, 'name.givenName', 'emails[type eq "x"].value', 'emails[', 'members[value eq "a"]', 'userName.x', undefined];
    const value = fc.oneof(fc.jsonValue({maxDepth: 2}), fc.constantFrom('\0', '', null, [null], [{value: 1}], {givenName: []}, undefined));
    const operation = fc.record({op: fc.constantFrom('add', 'Remove', 'replace'), path: fc.constantFrom(...paths), value});
    const resources = fc.constantFrom(await scim.createUser(), await scim.createGroup());

    await fc.assert(fc.asyncProperty(resources, operation, async (resource, generated) => {
        expect((await scim.patch(resource.path, generated)).status).toBeLessThan(500);
        expect((await scim.request('PUT', resource.path, {...resource, [generated.path]: generated.value})).status).toBeLessThan(500);
    }), {seed: 1, numRuns: 80, endOnFailure: true});
});
