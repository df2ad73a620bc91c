import {randomBytes} from 'node:crypto';

import {Attribute, Change} from 'ldapts';
import {afterAll, beforeAll, describe, expect, it, onTestFinished} from 'vitest';

import {SignInErrcode} from '@chancery/protocol/sign_in_api';
import {UserEntity} from '@chancery/server/database/entities/accounts';
import {V3} from '@test/server/http_client';
import {generateName} from '@test/server/names';
import {startTestServer} from '@test/server/test_server';
import {startSensitiveOperation} from '@test/sign_in/requests';

import {buildProviderEnvironment} from '../../../dev/server/provider_environment.ts';

import {BASE_DN, startOpenLdap} from './openldap';

import type {OpenLdap} from './openldap';
import type {TestServer} from '@test/server/test_server';

const PEOPLE_DN = `ou=Behörde,${BASE_DN}`;
const BRANCH_DN = `ou=Branch,${BASE_DN}`;
const STAFF_DN = `cn=Beschäftigte,${BASE_DN}`;
const ADMINS_DN = `cn=Admins,${BASE_DN}`;

const resources = new AsyncDisposableStack();
let directory: OpenLdap;
let server: TestServer;

beforeAll(async () => {
    directory = await startOpenLdap(resources);
    await Promise.all([PEOPLE_DN, BRANCH_DN].map((dn) => directory.client.add(dn, {objectClass: 'organizationalUnit'})));
    await Promise.all([STAFF_DN, ADMINS_DN].map((dn) => directory.client.add(dn, {objectClass: 'groupOfNames', member: BASE_DN})));

    server = await startTestServer({
        environment: {
            CHANCERY_PASSWORD_LOGIN: 'false',
            CHANCERY_PROVIDERS: 'main,branch',
            ...buildProviderEnvironment('main', {
                ...directory.variables,
                BASE_DN: PEOPLE_DN,
                USER_FILTER: '(&(uid={username})(!(employeeType=disabled)))',
                ALLOWED_GROUPS: 'CN=BESCHÄFTIGTE, DC=example, DC=org',
                ADMIN_GROUPS: ADMINS_DN,
            }),
            ...buildProviderEnvironment('branch', {
                ...directory.variables,
                URL: directory.tlsUrl,
                BASE_DN: BRANCH_DN,
                SUBJECT_ATTRIBUTE: 'objectGUID',
                GROUP_FILTER: '(member={dn})',
                GROUP_BASE_DN: BASE_DN,
                ALLOWED_GROUPS: STAFF_DN,
            }),
        },
    });
    resources.defer(() => server.stop());
});

afterAll(() => resources.disposeAsync());

function addValue(dn: string, type: string, value: string | Buffer): Promise<void> {
    return directory.client.modify(dn, new Change({operation: 'add', modification: new Attribute({type, values: [value]})}));
}

async function addPerson({username = generateName('person'), parentDn = PEOPLE_DN, groups = [STAFF_DN], ...attributes} = {}) {
    const dn = `uid=${username},${parentDn}`;
    const password = generateName('pässword');
    const objectClass = ['inetOrgPerson', 'extensibleObject'];
    await directory.client.add(dn, {objectClass, cn: username, sn: username, userPassword: password, ...attributes});
    await Promise.all(groups.map((groupDn) => addValue(groupDn, 'member', dn)));
    return {dn, username, password};
}

async function signInAndReadAccount(credentials: {username: string; password: string}) {
    return server.services.database.manager.findOneBy(UserEntity, {userId: (await server.logIn(credentials)).userId});
}

describe('OpenLDAP with StartTLS', () => {
    it('makes the server offer the password form', async () => {
        expect((await server.get(`${V3}/login`)).flows).toContainEqual({type: 'm.login.password'});
    });

    it.each([
        ['jürgen', 'Jürgen Müller', 'jurgen'],
        ['иван', 'Иван Петров', 'ivan'],
        ['a(b)$&c', 'Special Characters', 'abc'],
    ])('creates the account of %s', async (username, name, localpart) => {
        const email = `${localpart}@example.org`;

        expect(await signInAndReadAccount(await addPerson({username, cn: name, mail: email}))).
            toMatchObject({userId: `@${localpart}:chancery.test`, displayName: name, email, isAdmin: false});
    });

    it('treats any letter case, composition and spacing of a username as one account', async () => {
        const {password} = await addPerson({username: 'Zoë Ольга'});
        const usernames = ['zoë ольга', '  ZOË   ОЛЬГА ', 'Zoë Ольга'.normalize('NFD')];

        const devices = await Promise.all(usernames.map((username) => server.logIn({username, password})));

        expect([...new Set(devices.map(({userId}) => userId))]).toEqual(['@zoe.olga:chancery.test']);
    });

    it.each(['incorrect', '', '\0'])('refuses the password %j', async (password) => {
        await expect(server.logIn({...await addPerson(), password})).rejects.toThrow('M_FORBIDDEN');
    });

    it.each(['*', ')(uid=*'])('does not read %j in a username as filter syntax', async (suffix) => {
        const {username, password} = await addPerson();

        await expect(server.logIn({username: username + suffix, password})).rejects.toThrow('M_FORBIDDEN');
    });

    it('refuses a username that several entries have', async () => {
        const people = await Promise.all([addPerson(), addPerson(), addPerson()]);
        await Promise.all(people.map(({dn}) => addValue(dn, 'uid', 'shared')));

        for (const {password} of people) {
            await expect(server.logIn({username: 'shared', password})).rejects.toThrow('M_FORBIDDEN');
        }
    });

    it('refuses a person outside the allowed groups', async () => {
        await expect(server.logIn(await addPerson({groups: []}))).rejects.toThrow(SignInErrcode.Denied);
    });

    it('makes a member of an admin group an administrator', async () => {
        expect(await signInAndReadAccount(await addPerson({groups: [ADMINS_DN]}))).toMatchObject({isAdmin: true});
    });

    it('keeps the account of a renamed entry', async () => {
        const person = await addPerson();
        const {userId} = await server.logIn(person);
        await directory.client.modifyDN(person.dn, 'uid=renamed');

        expect((await server.logIn({...person, username: 'renamed'})).userId).toBe(userId);
    });

    it('gives a new entry with a former username a new account', async () => {
        const leaver = await addPerson({username: 'smith'});
        await server.logIn(leaver);
        await directory.client.del(leaver.dn);

        expect((await server.logIn(await addPerson({username: 'smith', groups: [ADMINS_DN]}))).userId).toBe('@smith2:chancery.test');
    });

    it('confirms a sensitive operation with the directory password', async () => {
        const device = await server.logIn(await addPerson({username: 'søren'}));
        const operation = await startSensitiveOperation(device);

        expect((await operation.retry({...device.buildPasswordAuth(), password: 'incorrect'})).status).toBe(401);
        expect((await operation.retry(device.buildPasswordAuth())).status).toBe(200);
    });

    it('applies the user filter to a login by user ID', async () => {
        const person = await addPerson();
        const credentials = {...person, username: (await server.logIn(person)).userId};
        await server.logIn(credentials);

        await addValue(person.dn, 'employeeType', 'disabled');

        await expect(server.logIn(credentials)).rejects.toThrow('M_FORBIDDEN');
    });

    it('refuses a certificate for another host name', async () => {
        const variables = {...directory.variables, URL: directory.variables.URL.replace('localhost', '127.0.0.1')};
        const environment = {CHANCERY_PROVIDERS: 'main', ...buildProviderEnvironment('main', variables)};
        const otherServer = await startTestServer({environment});
        onTestFinished(() => otherServer.stop());

        await expect(otherServer.logIn(await addPerson())).rejects.toThrow(SignInErrcode.ProviderUnavailable);
    });
});

describe('a second directory with LDAPS and a group search', () => {
    it('finds an account by its binary objectGUID', async () => {
        const person = await addPerson({username: 'björn (extern)', parentDn: BRANCH_DN});
        await addValue(person.dn, 'objectGUID', Buffer.concat([Buffer.from([0xFF, 0x00, 0x2A]), randomBytes(13)]));
        const {userId} = await server.logIn(person);

        expect((await server.logIn({...person, username: userId})).userId).toBe('@bjorn.extern:chancery.test');
    });
});
