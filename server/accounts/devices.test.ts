import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {matchError, V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

let phone: TestUser;
let laptop: TestUser;

beforeEach(async () => {
    phone = await server.createUser();
    laptop = await server.logIn(phone, {initial_device_display_name: 'Laptop'});
});

function requestDeletion(requester: TestUser, {deviceId}: TestUser, auth?: object) {
    return requester.request('DELETE', `${V3}/devices/${deviceId}`, {body: auth && {auth}});
}

async function listDeviceIds() {
    return (await phone.get(`${V3}/devices`)).devices.map((device) => device.device_id);
}

describe('devices', () => {
    it('lists the devices of the account', async () => {
        expect((await listDeviceIds()).sort()).toEqual([phone.deviceId, laptop.deviceId].sort());
    });

    it('reports the time and the forwarded address of the last request', async () => {
        const startTime = Date.now();
        await laptop.request('GET', `${V3}/account/whoami`, {headers: {'x-forwarded-for': '203.0.113.7'}});
        const device = await phone.get(`${V3}/devices/${laptop.deviceId}`);

        expect(device.last_seen_ip).toBe('203.0.113.7');
        expect(device.last_seen_ts).toBeGreaterThanOrEqual(startTime);
    });

    it('renames a device', async () => {
        await phone.put(`${V3}/devices/${laptop.deviceId}`, {display_name: 'Office'});

        expect(await phone.get(`${V3}/devices/${laptop.deviceId}`)).toMatchObject({display_name: 'Office'});
    });

    it('keeps the name when an update omits it', async () => {
        await phone.put(`${V3}/devices/${laptop.deviceId}`, {});

        expect(await phone.get(`${V3}/devices/${laptop.deviceId}`)).toMatchObject({display_name: 'Laptop'});
    });

    it.each([['GET', undefined], ['PUT', {display_name: 'Mine'}]])('hides a device from %s by another user', async (method, body) => {
        const otherUser = await server.createUser();

        expect(await otherUser.request(method, `${V3}/devices/${laptop.deviceId}`, {body})).toMatchObject(matchError(404, 'M_NOT_FOUND'));
    });

    it('does not delete the device of another user', async () => {
        const otherUser = await server.createUser();
        await requestDeletion(otherUser, laptop, otherUser.buildPasswordAuth());

        expect(await listDeviceIds()).toContain(laptop.deviceId);
    });

    it('deletes nothing for an empty list', async () => {
        await phone.post(`${V3}/delete_devices`, {devices: [], auth: phone.buildPasswordAuth()});

        expect(await listDeviceIds()).toHaveLength(2);
    });
});

describe('user-interactive authentication', () => {
    const flows = [{stages: ['m.login.password']}];
    const refusal = {status: 401, body: {errcode: 'M_FORBIDDEN', flows}};
    let challengeId: string;

    beforeEach(async () => {
        challengeId = (await requestDeletion(phone, laptop)).body.session;
    });

    it('starts with a challenge that has no errcode', async () => {
        const {status, body} = await requestDeletion(phone, laptop);

        expect({status, body}).toEqual({status: 401, body: {flows, params: {}, session: expect.any(String)}});
    });

    it('performs the operation after the password is confirmed', async () => {
        await requestDeletion(phone, laptop, phone.buildPasswordAuth(challengeId));

        expect(await listDeviceIds()).toEqual([phone.deviceId]);
    });

    it('does not accept the session ID alone', async () => {
        expect(await requestDeletion(phone, laptop, {session: challengeId})).toMatchObject({status: 401, body: {session: challengeId}});
    });

    it('allows another attempt after a wrong password', async () => {
        expect(await requestDeletion(phone, laptop, {...phone.buildPasswordAuth(challengeId), password: 'wrong'})).toMatchObject(refusal);
        expect((await requestDeletion(phone, laptop, phone.buildPasswordAuth(challengeId))).status).toBe(200);
    });

    it('refuses the correct password of another user', async () => {
        const otherUser = await server.createUser();

        expect(await requestDeletion(phone, laptop, otherUser.buildPasswordAuth(challengeId))).toMatchObject(refusal);
    });

    it('refuses a stage that it did not offer', async () => {
        expect(await requestDeletion(phone, laptop, {type: 'm.login.dummy', session: challengeId})).toMatchObject(refusal);
    });

    it('refuses the session of another operation', async () => {
        expect(await requestDeletion(phone, phone, phone.buildPasswordAuth(challengeId))).toMatchObject(refusal);
    });

    it('refuses the session of another device', async () => {
        expect(await requestDeletion(laptop, laptop, laptop.buildPasswordAuth(challengeId))).toMatchObject(refusal);
    });

    it('refuses a session that was already used', async () => {
        await requestDeletion(phone, laptop, phone.buildPasswordAuth(challengeId));

        expect(await requestDeletion(phone, laptop, phone.buildPasswordAuth(challengeId))).toMatchObject(refusal);
    });

    it('refuses an expired session', async () => {
        await server.services.database.query('UPDATE auth_challenges SET expires_ts = 0 WHERE challenge_id = $1', [challengeId]);

        expect(await requestDeletion(phone, laptop, phone.buildPasswordAuth(challengeId))).toMatchObject(refusal);
    });
});
