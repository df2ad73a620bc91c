import {afterAll, beforeAll, expect, it} from 'vitest';

import {createDevice, startDevice} from '@test/crypto/device_fixture';
import {createEncryptedRoom, dropRequest, forwardRequest, type TestDevice} from '@test/crypto/test_device';
import {V3} from '@test/server/http_client';
import {startTestServer, type TestServer} from '@test/server/test_server';

import type {TestUser} from '@test/server/test_user';

const UPLOAD_ENDPOINTS = ['/keys/upload', '/keys/device_signing/upload', '/keys/signatures/upload'];

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

async function getMasterKey(user: TestUser) {
    const response = await user.post(`${V3}/keys/query`, {device_keys: {[user.userId]: []}});
    return response.master_keys?.[user.userId]?.keys;
}

async function getOneTimeKeyCount(user: TestUser): Promise<number> {
    return (await user.post(`${V3}/keys/upload`)).one_time_key_counts.signed_curve25519 ?? 0;
}

async function claimKey(user: TestUser) {
    const response = await user.post(`${V3}/keys/claim`, {one_time_keys: {[user.userId]: {[user.deviceId]: 'signed_curve25519'}}});
    return Object.values(response.one_time_keys[user.userId][user.deviceId])[0];
}

async function exhaustOneTimeKeys(user: TestUser): Promise<void> {
    while (await getOneTimeKeyCount(user) > 0) {
        await claimKey(user);
    }
}

/** Starts `device` and resolves once the server has handled its request to `endpoint`. The response never arrives. */
async function startUntilRequest(device: TestDevice, endpoint: string): Promise<void> {
    const suspension = device.suspendRequest(endpoint);
    await device.manager.start();
    await (await suspension).send();
}

it('keeps the identity of the first device when a second device signs in', async () => {
    const {user} = await startDevice(await server.createUser());
    const masterKey = await getMasterKey(user);

    await startDevice(await server.logIn(user));

    expect(masterKey).toBeDefined();
    expect(await getMasterKey(user)).toEqual(masterKey);
});

it.each(UPLOAD_ENDPOINTS)('ends with a cross-signed device after a kill that follows %s', async (endpoint) => {
    const alice = await startDevice(await server.createUser());
    const bob = createDevice(await server.createUser());
    await startUntilRequest(bob, endpoint);

    await bob.restart();

    const event = await bob.sendText(await createEncryptedRoom(bob.user, [alice.user]), 'hello');
    await expect.poll(() => alice.syncAndDecrypt(event)).toMatchObject({senderTrust: 'cross_signed'});
});

it.each(UPLOAD_ENDPOINTS)('reads a message that is sent immediately after %s', async (endpoint) => {
    const alice = await startDevice(await server.createUser());
    const bob = createDevice(await server.createUser());
    await startUntilRequest(bob, endpoint);

    const event = await alice.sendText(await createEncryptedRoom(alice.user, [bob.user]), 'hello');

    expect(await bob.syncAndDecrypt(event)).toMatchObject({content: {body: 'hello'}});
});

it('continues as an unverified device after losing the race to create the identity', async () => {
    const alice = await startDevice(await server.createUser());
    const loser = createDevice(await server.createUser());
    const suspension = loser.suspendRequest('/keys/device_signing/upload');
    await loser.manager.start();
    const identityUpload = await suspension;
    const winner = await startDevice(await server.logIn(loser.user));
    const masterKey = await getMasterKey(winner.user);

    identityUpload.resume();

    const room = await createEncryptedRoom(winner.user, [alice.user]);
    const event = await loser.sendText(room, 'hello');
    expect(await getMasterKey(winner.user)).toEqual(masterKey);
    expect(await winner.syncAndDecrypt(event)).toMatchObject({content: {body: 'hello'}, senderTrust: 'unsigned_device'});
});

it('publishes its keys when the network returns', async () => {
    const device = createDevice(await server.createUser());
    device.interceptRequest = dropRequest;
    await device.manager.start();
    await expect.poll(() => device.backgroundErrors).not.toEqual([]);

    device.interceptRequest = forwardRequest;
    device.manager.retryRequests();

    await expect.poll(() => getMasterKey(device.user)).toBeDefined();
});

it('publishes a fallback key before the first sync', async () => {
    const device = createDevice(await server.createUser());
    await device.manager.publishKeys();

    await exhaustOneTimeKeys(device.user);

    expect(await claimKey(device.user)).toMatchObject({fallback: true});
});

it('replenishes one-time keys', async () => {
    const device = await startDevice(await server.createUser());
    const initialCount = await getOneTimeKeyCount(device.user);
    await exhaustOneTimeKeys(device.user);

    await device.sync();

    expect(initialCount).toBeGreaterThan(0);
    await expect.poll(() => getOneTimeKeyCount(device.user)).toBe(initialCount);
});
