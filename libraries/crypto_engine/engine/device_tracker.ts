/**
 * Records whose device lists are outdated, and creates the key queries that update them.
 *
 * `OlmMachine` can track users too, but it then waits for the response to a pending query: one second in `getIdentity`, and
 * five in `getMissingSessions`. The engine runs one call at a time, so that response cannot arrive and every call is blocked.
 * Users are therefore never passed to `updateTrackedUsers`, nor changed device lists to `receiveSyncChanges`.
 */
import {RequestType, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

import {isJsonObject} from '@chancery/protocol/events';
import {getServerName} from '@chancery/protocol/identifiers';

import {hasDevices, hasRecipientDevice, unblockSignedDevices} from './devices.ts';
import {consumeIdentifier, isSupportedUserId} from './identifiers.ts';
import {createKeyQuery, getOutgoingRequestsOfType} from './requests.ts';

import type {OutgoingRequest, RequestHandle} from '../messages.ts';
import type {SyncChanges} from '../types.ts';
import type {TrackedUserStore} from './tracked_user_store.ts';

const MAX_QUERY_USER_COUNT = 250;

/** Background queries omit a server for this long after it failed, because each failure can take until a timeout. */
const SERVER_RETRY_DELAY_MS = 60_000;

function listFieldKeys(body: unknown, field: 'device_keys' | 'failures'): string[] {
    return isJsonObject(body) && isJsonObject(body[field]) ? Object.keys(body[field]) : [];
}

export class DeviceTracker {
    private readonly machine: OlmMachine;
    private readonly store: TrackedUserStore;
    private readonly ownUserId: string;

    /** The latest query that was created after the user's last change. Only its response makes their list current. */
    private readonly queryIdsByUserId = new Map<string, string | undefined>();
    private readonly retryTsByServerName = new Map<string, number>();
    private readonly hasRecipientDeviceByUserId = new Map<string, boolean>();

    constructor(machine: OlmMachine, store: TrackedUserStore) {
        this.machine = machine;
        this.store = store;
        this.ownUserId = consumeIdentifier(machine.userId);
    }

    /** The device list of a user who was not tracked before is outdated. */
    addUsers(userIds: string[]): Promise<void> {
        const newUserIds = userIds.filter((userId) => !this.store.statusesByUserId.has(userId) && isSupportedUserId(userId));
        return this.store.setStatus(newUserIds, 'outdated');
    }

    /** The account's own user is tracked from the first sync on, because no sync reports a change from before it. */
    async invalidateUsers({isReset, changedUserIds}: SyncChanges): Promise<void> {
        await this.addUsers([this.ownUserId]);
        const {statusesByUserId} = this.store;
        const userIds = isReset ? [...statusesByUserId.keys()] : changedUserIds.filter((userId) => statusesByUserId.has(userId));
        userIds.forEach((userId) => this.queryIdsByUserId.delete(userId));
        await this.store.setStatus(userIds, 'outdated');
    }

    /** Call after `OlmMachine` has stored the response. */
    async recordResponse(handle: RequestHandle, body: unknown): Promise<void> {
        if (handle.type !== RequestType.KeysQuery as number) {
            return;
        }

        for (const serverName of listFieldKeys(body, 'failures')) {
            this.retryTsByServerName.set(serverName, Date.now() + SERVER_RETRY_DELAY_MS);
        }
        const userIds = listFieldKeys(body, 'device_keys');
        for (const userId of userIds) {
            this.retryTsByServerName.delete(getServerName(userId));
            this.hasRecipientDeviceByUserId.delete(userId);
        }
        await Promise.all(userIds.filter(isSupportedUserId).map((userId) => unblockSignedDevices(this.machine, userId)));
        await this.store.setStatus(userIds.filter((userId) => this.queryIdsByUserId.get(userId) === handle.id), 'current');
    }

    /** A local user without devices is always stale, because their first sign-in can be ahead of this device's sync. */
    async getStaleUserIds(userIds: string[]): Promise<string[]> {
        const isCurrent = (userId: string) => this.store.statusesByUserId.get(userId) === 'current';
        const staleUserIds = userIds.filter((userId) => !isCurrent(userId) && isSupportedUserId(userId));
        for (const userId of await this.listDevicelessUserIds(userIds.filter(isCurrent))) {
            if (getServerName(userId) === getServerName(this.ownUserId) && !await hasDevices(this.machine, userId)) {
                staleUserIds.push(userId);
            }
        }
        return staleUserIds;
    }

    async trackUsers(userIds: string[]): Promise<OutgoingRequest[]> {
        await this.addUsers(userIds);
        return this.createQueries(await this.getStaleUserIds(userIds));
    }

    createBackgroundQueries(): OutgoingRequest[] {
        const isDue = (userId: string) => (this.retryTsByServerName.get(getServerName(userId)) ?? 0) <= Date.now();
        return this.createQueries([...this.store.statusesByUserId.keys()].filter((userId) => this.isOutdated(userId) && isDue(userId)));
    }

    /** A new `OlmMachine` tracks the account's own user by itself, and waits until its own query for them is answered. */
    async createImmediateQuery(userIds: string[]): Promise<OutgoingRequest> {
        const machineQueries = await getOutgoingRequestsOfType(this.machine, RequestType.KeysQuery);
        const machineQuery = machineQueries.find(({body}) => userIds.every((id) => listFieldKeys(body, 'device_keys').includes(id)));
        return this.recordQuery(machineQuery ?? createKeyQuery(this.machine, userIds));
    }

    /** Returns those of `userIds` who have no device to which room keys are sent. */
    async listDevicelessUserIds(userIds: string[]): Promise<string[]> {
        await Promise.all(userIds.filter((userId) => !this.hasRecipientDeviceByUserId.has(userId)).map(async (userId) => {
            this.hasRecipientDeviceByUserId.set(userId, await hasRecipientDevice(this.machine, userId));
        }));
        return userIds.filter((userId) => !this.hasRecipientDeviceByUserId.get(userId));
    }

    private isOutdated(userId: string): boolean {
        return this.store.statusesByUserId.get(userId) === 'outdated';
    }

    private createQueries(userIds: string[]): OutgoingRequest[] {
        const queries = [];
        for (let index = 0; index < userIds.length; index += MAX_QUERY_USER_COUNT) {
            queries.push(this.recordQuery(createKeyQuery(this.machine, userIds.slice(index, index + MAX_QUERY_USER_COUNT))));
        }
        return queries;
    }

    private recordQuery(query: OutgoingRequest): OutgoingRequest {
        for (const userId of listFieldKeys(query.body, 'device_keys').filter((id) => this.isOutdated(id))) {
            this.queryIdsByUserId.set(userId, query.handle?.id);
        }
        return query;
    }
}
