import {afterEach, beforeEach, expect, test, vi} from 'vitest';

import {RoomDecryptor} from './room_decryptor';

const EVENTS = [{roomId: '!room', event: {sender: '@ben:example.test'}}];

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** The fake engine trusts the sender once `query` has resolved. */
function createDecryptor(query: () => Promise<void>) {
    let senderTrust = 'unknown_device';
    const engine = {call: async () => [{status: 'decrypted', senderTrust}]};
    const refreshDeviceLists = async () => {
        await query();
        senderTrust = 'cross_signed';
    };
    const decryptor = new RoomDecryptor(engine, {refreshDeviceLists});
    return () => decryptor.decryptEvents(EVENTS, new AbortController().signal);
}

test("a new sender's message has the trust that their devices give it", async () => {
    const decryptEvents = createDecryptor(() => Promise.resolve());

    expect(await decryptEvents()).toMatchObject([{senderTrust: 'cross_signed'}]);
});

test('an unanswered query delays only the first batch', async () => {
    const decryptEvents = createDecryptor(() => Promise.withResolvers<void>().promise);

    await Promise.all([decryptEvents(), vi.runAllTimersAsync()]);

    expect(await decryptEvents()).toMatchObject([{senderTrust: 'unknown_device'}]);
});
