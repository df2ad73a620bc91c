import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {IS_ADMIN_FIELD} from '@chancery/protocol/account_api';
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

function requestLogin(user: string, password: string, fields = {}) {
    const body = {type: 'm.login.password', identifier: {type: 'm.id.user', user}, password, ...fields};
    return server.request('POST', `${V3}/login`, {body});
}

describe('password login', () => {
    let ada: TestUser;

    beforeAll(async () => {
        ada = await server.createUser({username: 'ada', email: 'ada@example.org'});
    });

    it('is the advertised flow', async () => {
        expect(await server.get(`${V3}/login`)).toEqual({flows: [{type: 'm.login.password'}, {type: 'm.login.token'}]});
    });

    it('issues a token for a new device', async () => {
        const device = await server.logIn(ada);

        expect(device.deviceId).not.toBe(ada.deviceId);
        expect(await device.get(`${V3}/account/whoami`)).
            toEqual({user_id: ada.userId, device_id: device.deviceId, [IS_ADMIN_FIELD]: false});
    });

    it.each(['ADA', ' ada\n', '@Ada', 'ada:chancery.test', ' @Ada: Chancery.TEST '])('accepts the name %j', async (name) => {
        expect(await requestLogin(name, ada.password)).toMatchObject({status: 200, body: {user_id: ada.userId}});
    });

    it('accepts the deprecated user field', async () => {
        expect((await server.logIn(ada, {identifier: undefined, user: 'ada'})).userId).toBe(ada.userId);
    });

    it('accepts the e-mail address', async () => {
        const identifier = {type: 'm.id.thirdparty', medium: 'email', address: ' Ada@Example.org'};

        expect((await server.logIn(ada, {identifier})).userId).toBe(ada.userId);
    });

    it('accepts a password whose accents are composed differently', async () => {
        const user = await server.createUser({password: 'caf\u00e9 au lait'});

        expect((await requestLogin(user.username, 'cafe\u0301 au lait')).status).toBe(200);
    });

    it('refuses the same username on another server', async () => {
        expect(await requestLogin('@ada:other.test', ada.password)).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });

    it('answers a wrong password, an unknown account and an account without a password identically', async () => {
        await server.services.users.createUser({username: 'passwordless'});
        const responses = await Promise.all(['ada', 'unknown', 'passwordless'].map((name) => requestLogin(name, '')));

        expect(responses[0]).toMatchObject(matchError(403, 'M_FORBIDDEN'));
        expect(responses.map(({status, body}) => ({status, body}))).toEqual(Array(3).fill({status: 403, body: responses[0].body}));
    });

    it('refuses an unsupported login type', async () => {
        expect(await requestLogin('ada', ada.password, {type: 'm.login.dummy'})).toMatchObject(matchError(400, 'M_UNKNOWN'));
    });

    it('refuses the wildcard as a device ID', async () => {
        expect(await requestLogin('ada', ada.password, {device_id: '*'})).toMatchObject(matchError(400, 'M_BAD_JSON'));
    });

    it('reports the administrator flag', async () => {
        const admin = await server.createUser({admin: true});

        expect((await requestLogin(admin.username, admin.password)).body[IS_ADMIN_FIELD]).toBe(true);
    });
});

describe('login with an existing device ID', () => {
    it('revokes the previous token of the device', async () => {
        const user = await server.createUser();
        await user.get(`${V3}/account/whoami`);
        await server.logIn(user, {device_id: user.deviceId});

        expect(await user.request('GET', `${V3}/account/whoami`)).toMatchObject(matchError(401, 'M_UNKNOWN_TOKEN'));
    });

    it('keeps the name and the keys of the device', async () => {
        const laptop = await server.logIn(await server.createUser(), {device_id: 'LAPTOP', initial_device_display_name: 'Laptop'});
        const {deviceKeys} = await publishDeviceKeys(laptop);
        const user = await server.logIn(laptop, {device_id: 'LAPTOP', initial_device_display_name: 'Another name'});

        expect((await queryKeys(user, user)).device_keys[user.userId]).
            toEqual({LAPTOP: {...deviceKeys, unsigned: {device_display_name: 'Laptop'}}});
    });
});

it('refuses open registration', async () => {
    const response = await server.request('POST', `${V3}/register`, {body: {username: 'visitor', password: generateName('password')}});

    expect(response).toMatchObject(matchError(403, 'M_FORBIDDEN'));
});
