import {Mutex} from 'async-mutex';

import {publishInitialKeys} from './key_publication';
import {excludeServers, listUnreachableServers} from './remote_failures';

import type {RequestSender} from './request_sender';
import type {EngineClient} from '@chancery/crypto-engine/client';
import type {OutgoingRequest} from '@chancery/crypto-engine/messages';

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
    private readonly changeCountsByUserId = new Map<string, number>();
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

    /**
     * Updates the device lists of `userIds` and establishes an Olm session with each of their devices.
     * Resolves with the other servers for whose users that failed.
     */
    prepareRecipients(userIds: string[]): Promise<string[]> {
        return this.runWithRecipients(userIds, (unreachableServerNames) => Promise.resolve(unreachableServerNames));
    }

    /**
     * Prepares `userIds` as `prepareRecipients` does, then runs `operation`. A concurrent key query can store a device after
     * the claim, and the engine skips a device without an Olm session. In that case the claim and `operation` are repeated.
     */
    async runWithRecipients<Result>(userIds: string[], operation: (unreachableServerNames: string[]) => Promise<Result>): Promise<Result> {
        await this.publishKeys();
        const failedServerNames = await this.updateDeviceLists(userIds);
        const changeCount = this.countDeviceChanges(userIds);
        const result = await operation([...failedServerNames, ...await this.claimKeys(excludeServers(userIds, failedServerNames))]);
        return this.countDeviceChanges(userIds) === changeCount ? result : this.runWithRecipients(userIds, operation);
    }

    /** Call with the users whose devices an engine call has changed, before the next call resolves. */
    recordDeviceChanges(userIds: string[]): void {
        for (const userId of userIds) {
            this.changeCountsByUserId.set(userId, this.countDeviceChanges([userId]) + 1);
        }
    }

    /** Fetches the keys of `userIds` whether or not sync has reported a change. Resolves with the servers that did not answer. */
    async queryKeys(userIds: string[]): Promise<string[]> {
        await this.publishKeys();
        return this.outgoingMutex.runExclusive(async () => this.sendQuery(await this.engine.call('createKeyQuery', userIds), userIds));
    }

    /** Fetches the device lists of those of `userIds` that are not current. */
    async refreshDeviceLists(userIds: string[]): Promise<void> {
        await this.publishKeys();
        await this.updateDeviceLists(userIds);
    }

    async queryOwnKeys(): Promise<void> {
        await this.queryKeys([this.userId]);
    }

    private countDeviceChanges(userIds: string[]): number {
        return userIds.reduce((count, userId) => count + (this.changeCountsByUserId.get(userId) ?? 0), 0);
    }

    private async sendQuery(query: OutgoingRequest, userIds: string[]): Promise<string[]> {
        const response = await this.sender.fetchResponse(query);
        await this.sender.applyResponse(query, response);
        return listUnreachableServers(query, response, userIds);
    }

    private async updateDeviceLists(userIds: string[]): Promise<string[]> {
        const staleUserIds = await this.engine.call('getStaleUserIds', userIds);
        if (staleUserIds.length === 0) {
            return [];
        }
        return this.outgoingMutex.runExclusive(async () => {
            const failedServerNames = new Set<string>();
            for (const query of await this.engine.call('trackUsers', staleUserIds)) {
                (await this.sendQuery(query, userIds)).forEach((serverName) => failedServerNames.add(serverName));
            }
            return [...failedServerNames];
        });
    }

    private claimKeys(userIds: string[]): Promise<string[]> {
        return this.claimMutex.runExclusive(() => this.claimFromReachableServers(userIds));
    }

    /** After seeing a failure, the engine silently skips that server for up to 15 minutes. So the claim is repeated without it. */
    private async claimFromReachableServers(userIds: string[]): Promise<string[]> {
        const claim = await this.engine.call('createKeyClaim', userIds);
        if (!claim) {
            return [];
        }

        const response = await this.sender.fetchResponse(claim);
        const failedServerNames = listUnreachableServers(claim, response, userIds);
        if (failedServerNames.length > 0) {
            return [...failedServerNames, ...await this.claimFromReachableServers(excludeServers(userIds, failedServerNames))];
        }
        await this.sender.applyResponse(claim, response);
        return [];
    }
}
