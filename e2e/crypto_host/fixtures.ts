import {createInProcessCryptoHost} from '@test/crypto/in_process_host';
import {createEncryptedRoom, TestDevice} from '@test/crypto/test_device';

import {test as base} from '../support/fixtures';

import type {HostHarness} from './harness';
import type {EncryptedEvent} from '@chancery/crypto-engine/types';
import type {BrowserContext} from '@playwright/test';

type Fixtures<Harness> = {
    harness: Harness;

    /** A started device on the host under test. */
    device: TestDevice;

    /** Sends events with the body "hello" to `device` from a new user, each with its own room key. */
    sendEvents: (eventCount: number) => Promise<EncryptedEvent[]>;
};

export function createHostTest<Harness extends HostHarness>(createHarness: (context: BrowserContext) => Promise<Harness>) {
    return base.extend<Fixtures<Harness>>({
        harness: async ({context}, use) => {
            const harness = await createHarness(context);
            await use(harness);
            await harness.close();
        },
        device: async ({server, harness}, use) => {
            const device = new TestDevice(await server.createAccount('Recipient'), harness.host);
            await device.start();
            await use(device);
            await device.manager.close();
        },
        sendEvents: ({server, device}, use) => use(async (eventCount) => {
            const sender = new TestDevice(await server.createAccount('Sender'), createInProcessCryptoHost());
            const room = await createEncryptedRoom(sender.user, [device.user]);
            const events = [];
            while (events.length < eventCount) {
                events.push(await sender.sendText(room, 'hello'));
                await sender.manager.discardRoomKey(room.roomId);
            }
            await sender.manager.close();
            return events;
        }),
    });
}

/** Returns the body of each event, or the cause of its decryption failure. */
export async function decryptBodies(device: TestDevice, events: EncryptedEvent[]): Promise<unknown[]> {
    const results = await device.manager.decryptEvents(events);
    return results.map((result) => (result.status === 'decrypted' ? result.content.body : result.cause));
}
