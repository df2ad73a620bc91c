import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {HttpClient, matchError, V3} from '@test/server/http_client';
import {publishDeviceKeys, queryKeys} from '@test/server/test_keys';
import {startTestServer} from '@test/server/test_server';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

function requestWhoami(client: HttpClient) {
    return client.request('GET', `${V3}/account/whoami`);
}

describe('authentication', () => {
    it('requires a token', async () => {
        expect(await requestWhoami(server)).toMatchObject(matchError(401, 'M_MISSING_TOKEN'));
    });

    it('refuses an unknown token without a soft logout', async () => {
        expect(await requestWhoami(new HttpClient(server.url, 'unknown'))).
            toMatchObject({status: 401, body: {errcode: 'M_UNKNOWN_TOKEN', soft_logout: false}});
    });

    it('accepts the token as a query parameter', async () => {
        const user = await server.createUser();

        expect(await server.get(`${V3}/account/whoami`, {access_token: user.accessToken})).toMatchObject({user_id: user.userId});
    });

    it('accepts a token after a restart', async () => {
        const user = await server.createUser();
        await server.restart();

        expect((await requestWhoami(user)).status).toBe(200);
    });
});

describe('logout', () => {
    let phone: TestUser;
    let laptop: TestUser;

    async function listStatuses() {
        return (await Promise.all([phone, laptop].map(requestWhoami))).map(({status}) => status);
    }

    beforeEach(async () => {
        phone = await server.createUser();
        laptop = await server.logIn(phone);
        expect(await listStatuses()).toEqual([200, 200]);
    });

    it('revokes only the token of the calling device', async () => {
        await phone.post(`${V3}/logout`);

        expect(await listStatuses()).toEqual([401, 200]);
    });

    it('revokes every token with /logout/all', async () => {
        await phone.post(`${V3}/logout/all`);

        expect(await listStatuses()).toEqual([401, 401]);
    });

    it('removes the keys of the device', async () => {
        await publishDeviceKeys(phone);
        await phone.post(`${V3}/logout`);

        expect((await queryKeys(laptop, laptop)).device_keys).toEqual({[laptop.userId]: {}});
    });

    it('ends a waiting sync with a 401', async () => {
        const {next_batch: since} = await phone.get(`${V3}/sync`);
        const pendingSync = phone.request('GET', `${V3}/sync`, {query: {since, timeout: 600_000}});
        await laptop.post(`${V3}/delete_devices`, {devices: [phone.deviceId], auth: laptop.buildPasswordAuth()});

        expect(await pendingSync).toMatchObject(matchError(401, 'M_UNKNOWN_TOKEN'));
    });

    it('notifies a watcher that registers after the revocation', async () => {
        const session = await server.services.sessions.authenticate(phone.accessToken);
        await phone.post(`${V3}/logout`);

        expect(await new Promise((resolve) => server.services.sessions.watchRevocation(session, resolve))).toMatchObject({status: 401});
    });

    it('reaches the token cache of another process', async () => {
        const phoneOnOtherProcess = phone.connectTo(await server.startProcess());
        await phoneOnOtherProcess.get(`${V3}/account/whoami`);
        await phone.post(`${V3}/logout`);

        await expect.poll(() => requestWhoami(phoneOnOtherProcess)).toMatchObject(matchError(401, 'M_UNKNOWN_TOKEN'));
    });
});
