import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {signJson} from '#rooms/protocol/json_signing';
import {V3} from '@test/server/http_client';
import {publishDeviceKeys, publishIdentity} from '@test/server/test_keys';
import {startTestServer} from '@test/server/test_server';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

let owner: TestUser;
let colleague: TestUser;

beforeEach(async () => {
    [owner, colleague] = await Promise.all([server.createUser(), server.createUser()]);
});

let roomId: string;

beforeEach(async () => {
    ({roomId} = await owner.post('/rooms', {invitees: [colleague.userId]}));
    await colleague.post(`${V3}/rooms/${roomId}/join`);
});

async function listChangedUsers(observer: TestUser, action: () => Promise<unknown>): Promise<string[]> {
    const {next_batch: since} = await observer.get(`${V3}/sync`);
    await action();
    return (await observer.get(`${V3}/sync`, {since})).device_lists?.changed ?? [];
}

async function getKeyChanges(action: () => Promise<unknown>) {
    const {next_batch: from} = await colleague.get(`${V3}/sync`);
    await action();
    const {next_batch: to} = await colleague.get(`${V3}/sync`, {since: from});
    return colleague.get(`${V3}/keys/changes`, {from, to});
}

describe('device list changes in sync', () => {
    it.each([
        ['new device keys', () => publishDeviceKeys(owner)],
        ['a new identity', () => publishIdentity(owner)],
        ['a renamed device', () => owner.put(`${V3}/devices/${owner.deviceId}`, {display_name: 'Phone'})],
        ['a logout', () => owner.post(`${V3}/logout`)],
    ])('report %s to a member of a shared room', async (_description, action) => {
        expect(await listChangedUsers(colleague, action)).toEqual([owner.userId]);
    });

    it('report a newly signed device', async () => {
        const [{deviceKeys}, {selfSigningKey}] = await Promise.all([publishDeviceKeys(owner), publishIdentity(owner)]);
        const body = {[owner.userId]: {[owner.deviceId]: signJson(deviceKeys, selfSigningKey)}};

        expect(await listChangedUsers(colleague, () => owner.post(`${V3}/keys/signatures/upload`, body))).toEqual([owner.userId]);
    });

    it('reach the other devices of a user who is in no room', async () => {
        const phone = await server.createUser();
        const laptop = await server.logIn(phone);

        expect(await listChangedUsers(phone, () => publishDeviceKeys(laptop))).toEqual([phone.userId]);
    });

    it('do not reach a user who shares no room', async () => {
        expect(await listChangedUsers(await server.createUser(), () => publishDeviceKeys(owner))).toEqual([]);
    });

    it('omit a repeated upload', async () => {
        const {deviceKeys} = await publishDeviceKeys(owner);

        expect(await listChangedUsers(colleague, () => owner.post(`${V3}/keys/upload`, {device_keys: deviceKeys}))).toEqual([]);
    });
});

describe('GET /keys/changes', () => {
    it('lists a user whose keys changed between the tokens', async () => {
        expect(await getKeyChanges(() => publishDeviceKeys(owner))).toEqual({changed: [owner.userId], left: []});
    });

    it('lists a user who left the last shared room', async () => {
        expect(await getKeyChanges(() => owner.post(`${V3}/rooms/${roomId}/leave`))).toEqual({changed: [], left: [owner.userId]});
    });
});
