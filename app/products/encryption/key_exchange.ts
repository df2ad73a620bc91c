import {Mutex} from 'async-mutex';

import {publishInitialKeys} from './key_publication';

import type {RequestSender} from './request_sender';
import type {EngineClient} from '@chancery/crypto-engine/client';

/**
 * Exchanges public keys with the homeserver: uploads, queries and claims. The engine supports one set of outgoing
 * requests and one claim in flight, hence the two locks. Receiving and decrypting take neither.
 */
export class KeyExchange {
    private readonly engine: EngineClient;
    private readonly sender: RequestSender;
    private readonly userId: string;
    private readonly outgoingMutex = new Mutex();
    private readonly claimMutex = new Mutex();
    private publication?: Promise<void>;

    constructor(engine: EngineClient, sender: RequestSender, userId: string) {
        this.engine = engine;
        this.sender = sender;
        this.userId = userId;
    }

    /** Concurrent callers share one attempt. Every other exchange waits for it. */
    publishKeys(): Promise<void> {
        this.publication ??= publishInitialKeys(this.engine, this.sender, this.userId).catch((error: unknown) => {
            this.publication = undefined;
            throw error;
        });
        return this.publication;
    }

    /** Replenishes one-time keys, updates changed device lists and replaces broken Olm sessions. */
    async sendPendingRequests(): Promise<void> {
        await this.publishKeys();
        await this.outgoingMutex.runExclusive(async () => {
            await this.sender.sendByType(await this.engine.call('getOutgoingRequests', null));
        });
        await this.claimKeys([]);
    }

    /** Updates the device lists of `userIds` and establishes an Olm session with each of their devices. */
    async prepareRecipients(userIds: string[]): Promise<void> {
        await this.publishKeys();
        await this.updateDeviceLists(userIds);
        await this.claimKeys(userIds);
    }

    private async updateDeviceLists(userIds: string[]): Promise<void> {
        const staleUserIds = await this.engine.call('getStaleUserIds', userIds);
        if (staleUserIds.length === 0) {
            return;
        }
        await this.outgoingMutex.runExclusive(async () => {
            await this.sender.sendInOrder(await this.engine.call('trackUsers', staleUserIds));
        });
    }

    private claimKeys(userIds: string[]): Promise<void> {
        return this.claimMutex.runExclusive(async () => {
            const claim = await this.engine.call('createKeyClaim', userIds);
            if (claim) {
                await this.sender.sendRequest(claim);
            }
        });
    }
}
