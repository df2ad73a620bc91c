import {RequestType, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

import {isJsonObject} from '@chancery/protocol/events';
import {getServerName} from '@chancery/protocol/identifiers';

import {hasDevices, hasRecipientDevice} from './devices.ts';
import {consumeIdentifier, createUserIds, isSupportedUserId} from './identifiers.ts';
import {createKeyQuery, getOutgoingRequestsOfType} from './requests.ts';

import type {OutgoingRequest, RequestHandle} from '../messages.ts';
import type {SyncChanges} from '../types.ts';

function listFieldKeys(body: unknown, field: 'device_keys' | 'failures'): string[] {
    return isJsonObject(body) && isJsonObject(body[field]) ? Object.keys(body[field]) : [];
}

/**
 * Records whose device lists are current. `OlmMachine` reveals that only by creating key queries, which invalidates
 * those in flight. With this record, sending to current users does not wait for a slow query about other users.
 */
export class DeviceTracker {
    private readonly machine: OlmMachine;
    private readonly currentUserIds = new Set<string>();
    private readonly hasRecipientDeviceByUserId = new Map<string, boolean>();

    /** `OlmMachine` omits the users of these servers from its own queries for a while, although their lists are outdated. */
    private readonly failedServerNames = new Set<string>();

    constructor(machine: OlmMachine) {
        this.machine = machine;
    }

    invalidateUsers(changes: SyncChanges): void {
        if (changes.isReset) {
            this.currentUserIds.clear();
        }
        for (const userId of changes.changedUserIds) {
            this.currentUserIds.delete(userId);
        }
    }

    recordResponse(handle: RequestHandle, body: unknown): void {
        if (handle.type === RequestType.KeysQuery as number) {
            listFieldKeys(body, 'failures').forEach((serverName) => this.failedServerNames.add(serverName));
            for (const userId of listFieldKeys(body, 'device_keys')) {
                this.failedServerNames.delete(getServerName(userId));
                this.hasRecipientDeviceByUserId.delete(userId);
            }
        }
    }

    getStaleUserIds(userIds: string[]): string[] {
        return userIds.filter((userId) => !this.currentUserIds.has(userId) && isSupportedUserId(userId));
    }

    async trackUsers(userIds: string[]): Promise<OutgoingRequest[]> {
        await this.machine.updateTrackedUsers(createUserIds(userIds));
        const pendingQueries = await getOutgoingRequestsOfType(this.machine, RequestType.KeysQuery);
        const pendingUserIds = new Set(pendingQueries.flatMap((query) => listFieldKeys(query.body, 'device_keys')));
        const queries = userIds.some((userId) => pendingUserIds.has(userId)) ? pendingQueries : [];

        const polledUserIds = [];
        for (const userId of userIds.filter((id) => !pendingUserIds.has(id))) {
            if (this.failedServerNames.has(getServerName(userId)) || await this.requiresPolling(userId)) {
                polledUserIds.push(userId);
            } else {
                this.currentUserIds.add(userId);
            }
        }
        return polledUserIds.length > 0 ? [...queries, createKeyQuery(this.machine, polledUserIds)] : queries;
    }

    /** Returns those of `userIds` who have no device to which room keys are sent. */
    async listDevicelessUserIds(userIds: string[]): Promise<string[]> {
        await Promise.all(userIds.filter((userId) => !this.hasRecipientDeviceByUserId.has(userId)).map(async (userId) => {
            this.hasRecipientDeviceByUserId.set(userId, await hasRecipientDevice(this.machine, userId));
        }));
        return userIds.filter((userId) => !this.hasRecipientDeviceByUserId.get(userId));
    }

    /** A local user without devices is queried before every event, because their first sign-in can be ahead of this device's sync. */
    private async requiresPolling(userId: string): Promise<boolean> {
        const isLocalUser = getServerName(userId) === getServerName(consumeIdentifier(this.machine.userId));
        return isLocalUser && !this.hasRecipientDeviceByUserId.get(userId) && !await hasDevices(this.machine, userId);
    }
}
