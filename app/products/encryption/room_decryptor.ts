// A sender looks untrusted until their devices have been queried. So a batch with a new sender waits briefly for that query
// and is decrypted again, rather than showing a warning that disappears a moment later.

import {waitForTimeout} from '@utils/timing';

import type {KeyExchange} from './key_exchange';
import type {EngineClient} from '@chancery/crypto-engine/client';
import type {DecryptionResult, EncryptedEvent} from '@chancery/crypto-engine/types';

const DEVICE_QUERY_TIMEOUT_MS = 1_000;

function dependsOnDeviceList(result: DecryptionResult | undefined): boolean {
    return result?.status === 'decrypted' && (result.senderTrust === 'unknown_device' || result.senderTrust === 'unsigned_device');
}

export class RoomDecryptor {
    private readonly engine: EngineClient;
    private readonly keyExchange: KeyExchange;

    /** Each sender is awaited once, so that an unreachable server does not delay every batch. */
    private readonly awaitedUserIds = new Set<string>();

    constructor(engine: EngineClient, keyExchange: KeyExchange) {
        this.engine = engine;
        this.keyExchange = keyExchange;
    }

    async decryptEvents(events: EncryptedEvent[], signal: AbortSignal): Promise<DecryptionResult[]> {
        const results = await this.engine.call('decryptEvents', events);
        const senderIds = new Set(events.filter((_event, index) => dependsOnDeviceList(results[index])).map(({event}) => event.sender));
        const userIds = [...senderIds].filter((userId) => !this.awaitedUserIds.has(userId));
        if (userIds.length === 0) {
            return results;
        }

        // After a failure, the background requests repeat the query.
        userIds.forEach((userId) => this.awaitedUserIds.add(userId));
        await Promise.any([this.keyExchange.refreshDeviceLists(userIds), waitForTimeout(DEVICE_QUERY_TIMEOUT_MS, signal)]);
        return this.engine.call('decryptEvents', events);
    }
}
