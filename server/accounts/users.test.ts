import {afterAll, beforeAll, describe, expect, it, onTestFinished} from 'vitest';

import {DEACTIVATED_FIELD, IS_ADMIN_FIELD} from '@chancery/protocol/account_api';
import {AdminErrcode} from '@chancery/protocol/admin_api';
import {matchError, V3} from '@test/server/http_client';
import {generateName} from '@test/server/names';
import {publishDeviceKeys, queryKeys} from '@test/server/test_keys';
import {startTestServer} from '@test/server/test_server';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

let admin: TestUser;

beforeAll(async () => {
    admin = await server.createUser({admin: true});
});

describe('POST /admin/users', () => {
    function requestCreation(body: object) {
        return admin.request('POST', '/admin/users', {body});
    }

    it('creates an account that can sign in', async () => {
        const account = {username: ' Grace.Hopper ', displayName: 'Grace Hopper', password: generateName('password')};
        expect(await admin.post('/admin/users', account)).toEqual({userId: '@grace.hopper:chancery.test'});

        const user = await server.logIn(account);
        expect(await user.get(`${V3}/profile/${user.userId}`)).toEqual({displayname: 'Grace Hopper'});
    });

    it('creates an administrator', async () => {
        const account = {username: 'second.admin', password: generateName('password'), admin: true};
        const {userId} = await admin.post('/admin/users', account);
        onTestFinished(() => admin.post(`/admin/users/${userId}/deactivate`));

        expect(await (await server.logIn(account)).get(`${V3}/account/whoami`)).toMatchObject({[IS_ADMIN_FIELD]: true});
    });

    it('creates one account for concurrent requests that differ in letter case', async () => {
        const responses = await Promise.all(['alan', 'Alan', 'ALAN'].map((username) => requestCreation({username})));

        expect(responses.map(({body}) => body.errcode).sort()).toEqual(['M_USER_IN_USE', 'M_USER_IN_USE', undefined]);
    });

    it('refuses the e-mail address of another account', async () => {
        await admin.post('/admin/users', {username: 'first', email: 'office@example.org'});

        expect(await requestCreation({username: 'second', email: 'Office@example.org'})).
            toMatchObject(matchError(400, 'M_THREEPID_IN_USE'));
    });

    it.each([
        ['username', ''],
        ['username', 'two words'],
        ['username', 'name:other.test'],
        ['password', 'short'],
        ['email', 'example.org'],
        ['displayName', 'a\0b'],
        ['admin', 'false'],
    ])('names the field when %s is %j', async (field, value) => {
        expect(await requestCreation({username: 'valid', [field]: value})).
            toMatchObject({status: 400, body: {error: expect.stringContaining(field)}});
    });

    it('refuses a user ID longer than 255 bytes', async () => {
        expect(await requestCreation({username: 'a'.repeat(250)})).toMatchObject(matchError(400, 'M_INVALID_USERNAME'));
    });
});

describe('deactivation', () => {
    let user: TestUser;

    function requestLogin(password: string) {
        return server.request('POST', `${V3}/login`, {body: {type: 'm.login.password', user: user.username, password}});
    }

    beforeAll(async () => {
        user = await server.logIn(await server.createUser());
        await publishDeviceKeys(user);
        await admin.post(`/admin/users/${user.userId}/deactivate`);
    });

    it('tells the next request of the user why it fails', async () => {
        expect(await user.request('GET', `${V3}/account/whoami`)).
            toMatchObject({status: 401, body: {errcode: 'M_UNKNOWN_TOKEN', [DEACTIVATED_FIELD]: true}});
    });

    it('refuses a login with the correct password', async () => {
        expect(await requestLogin(user.password)).toMatchObject(matchError(403, 'M_USER_DEACTIVATED'));
    });

    it('is not revealed by a login with a wrong password', async () => {
        expect(await requestLogin('wrong')).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });

    it('removes the device keys', async () => {
        expect((await queryKeys(admin, user)).device_keys).toEqual({[user.userId]: {}});
    });

    it('removes the user from the directory', async () => {
        expect((await admin.post(`${V3}/user_directory/search`, {search_term: user.username})).results).toEqual([]);
    });

    it('keeps the username reserved', async () => {
        expect(await admin.request('POST', '/admin/users', {body: {username: user.username}})).
            toMatchObject(matchError(400, 'M_USER_IN_USE'));
    });

    it('refuses an unknown user', async () => {
        expect(await admin.request('POST', '/admin/users/@unknown:chancery.test/deactivate')).toMatchObject(matchError(404, 'M_NOT_FOUND'));
    });

    it('refuses the last administrator', async () => {
        expect(await admin.request('POST', `/admin/users/${admin.userId}/deactivate`)).
            toMatchObject(matchError(400, AdminErrcode.LastAdministrator));
    });
});
