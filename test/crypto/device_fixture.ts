import {onTestFinished} from 'vitest';

import {createExternalIdentity} from './external_identity';
import {createInProcessCryptoHost} from './in_process_host';
import {createEncryptedRoom, TestDevice} from './test_device';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

/** The device's manager is closed when the current test finishes. */
export function createDevice(user: TestUser): TestDevice {
    const device = new TestDevice(user, createInProcessCryptoHost());
    onTestFinished(() => device.manager.close());
    return device;
}

export async function startDevice(user: TestUser): Promise<TestDevice> {
    const device = createDevice(user);
    await device.start();
    return device;
}

/** Publishes device keys but no cross-signing identity, as an older Matrix client does. The device can only receive. */
export async function startDeviceWithoutIdentity(user: TestUser): Promise<TestDevice> {
    const device = createDevice(user);
    await Promise.all([device.suspendRequest('/keys/device_signing/upload'), device.manager.start()]);
    return device;
}

export async function startConversation(server: TestServer) {
    const alice = await startDevice(await server.createUser());
    const bob = await startDevice(await server.createUser());
    return {alice, bob, room: await createEncryptedRoom(alice.user, [bob.user])};
}

/** Replaces the account's cross-signing identity from a new device, which it returns. */
export async function replaceIdentity(server: TestServer, user: TestUser): Promise<TestUser> {
    const newLogin = await server.logIn(user);
    await createExternalIdentity(newLogin);
    return newLogin;
}
