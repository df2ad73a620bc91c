import {getRecipientIds} from '../../recipients.ts';
import {listCrossSignedDeviceIds} from '../devices.ts';
import {discardRoomKey} from '../encryption.ts';
import {consumeIdentifier, isSupportedUserId} from '../identifiers.ts';
import {getIdentityState} from '../identities.ts';
import {getOwnKeyStatus} from '../recovery/own_keys.ts';

import {
    applyDelivery,
    createGrant,
    hasUnpublishedChanges,
    listPendingUserIds,
    mergeGrants,
    planDelivery,
    revokeForNonMembers,
} from './grants.ts';
import {readSignedGrants, signGrants} from './signed_grants.ts';

import type {BundleDelivery} from '../../history_messages.ts';
import type {EncryptionResult} from '../../messages.ts';
import type {EncryptedRoom} from '../../types.ts';
import type {DeviceTracker} from '../device_tracker.ts';
import type {PinStore} from '../pin_store.ts';
import type {UpdateCollector} from '../update_collector.ts';
import type {Grant} from './grants.ts';
import type {HistoryStore} from './store.ts';
import type {JsonObject} from '@chancery/protocol/events';
import type {OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

export type HistoryDependencies = {
    machine: OlmMachine;
    pinStore: PinStore;
    historyStore: HistoryStore;
    storeKey: Uint8Array<ArrayBuffer>;
    deviceTracker: DeviceTracker;
    updateCollector: UpdateCollector;
};

/** This device's copy of the account's grants (see `grants.ts`). */
export class GrantLedger {
    private readonly dependencies: HistoryDependencies;

    constructor(dependencies: HistoryDependencies) {
        this.dependencies = dependencies;
    }

    grantHistory(roomId: string, userIds: string[]): Promise<void> {
        return this.addGrant(roomId, createGrant('invite', crypto.randomUUID(), [...new Set(userIds)].filter(isSupportedUserId)));
    }

    /** Runs `encrypt`, and grants the room key that it used to the recipients who have no device to receive it. */
    async encryptWithGrant(room: EncryptedRoom, encrypt: () => Promise<EncryptionResult>): Promise<EncryptionResult> {
        const userIds = await this.prepareRoomKey(room);
        const result = await encrypt();
        if (result.status === 'encrypted' && userIds.length > 0) {
            await this.addGrant(room.roomId, createGrant('session', String(result.content.session_id), userIds));
        }
        return result;
    }

    async listRoomIds(): Promise<string[]> {
        const {historyStore} = this.dependencies;
        const roomIds = [];
        for (const roomId of await historyStore.listRoomIds('grants')) {
            if (listPendingUserIds(await historyStore.getList('grants', roomId)).length > 0) {
                roomIds.push(roomId);
            }
        }
        return roomIds;
    }

    async mergeGrants(roomId: string, published?: JsonObject): Promise<string[]> {
        const {machine, historyStore} = this.dependencies;
        const publishedGrants = await readSignedGrants(machine, roomId, published);
        return listPendingUserIds(await historyStore.updateList('grants', roomId, (grants) => mergeGrants(grants, publishedGrants)));
    }

    async planBundles({roomId, joinedUserIds, invitedUserIds}: EncryptedRoom): Promise<BundleDelivery[]> {
        const {historyStore, deviceTracker} = this.dependencies;
        const memberIds = new Set([...joinedUserIds, ...invitedUserIds]);
        const grants = await historyStore.updateList('grants', roomId, (stored) => revokeForNonMembers(stored, memberIds, Date.now()));
        const pendingMemberIds = listPendingUserIds(grants).filter((userId) => memberIds.has(userId));
        await deviceTracker.addUsers(pendingMemberIds);

        const deliveries = pendingMemberIds.flatMap((userId) => {
            return planDelivery(grants, {roomId, userId, isJoined: joinedUserIds.includes(userId)}) ?? [];
        });
        const areSendable = await Promise.all(deliveries.map(({userId}) => this.canSendTo(userId)));
        return deliveries.filter((_delivery, index) => areSendable[index]);
    }

    /** A bundle goes only from a verified device to the cross-signed devices of an accepted identity. */
    async canSendTo(userId: string): Promise<boolean> {
        const {machine, pinStore} = this.dependencies;
        if ((await listCrossSignedDeviceIds(machine, userId)).length === 0) {
            return false;
        }
        return await getIdentityState(machine, pinStore, userId) !== 'changed' && (await getOwnKeyStatus(machine)).isVerified;
    }

    async completeDelivery(delivery: BundleDelivery): Promise<void> {
        await this.dependencies.historyStore.updateList('grants', delivery.roomId, (grants) => applyDelivery(grants, delivery));
    }

    async signGrants(roomId: string, published?: JsonObject): Promise<JsonObject | null> {
        const {machine, historyStore} = this.dependencies;
        const publishedGrants = await readSignedGrants(machine, roomId, published);
        const grants = mergeGrants(await historyStore.getList('grants', roomId), publishedGrants);
        return hasUnpublishedChanges(grants, publishedGrants) ? signGrants(machine, roomId, grants) : null;
    }

    /** Resolves with the recipients who have no device. A granted key opens all its messages, so a new such recipient starts a new key. */
    private async prepareRoomKey(room: EncryptedRoom): Promise<string[]> {
        const {machine, historyStore, deviceTracker} = this.dependencies;
        const ownUserId = consumeIdentifier(machine.userId);
        const isHistoryShared = room.historyVisibility === 'shared' || room.historyVisibility === 'world_readable';
        const recipientIds = isHistoryShared ? getRecipientIds(room, ownUserId).filter((userId) => userId !== ownUserId) : [];
        const userIds = await deviceTracker.listDevicelessUserIds(recipientIds.filter(isSupportedUserId));

        const previousUserIds = new Set(await historyStore.getList('deviceless_users', room.roomId));
        const hasNewUser = userIds.some((userId) => !previousUserIds.has(userId));
        if (hasNewUser) {
            await discardRoomKey(machine, room.roomId);
        }
        if (hasNewUser || userIds.length < previousUserIds.size) {
            await historyStore.updateList('deviceless_users', room.roomId, () => userIds);
        }
        return userIds;
    }

    private async addGrant(roomId: string, grant: Grant): Promise<void> {
        const {historyStore, updateCollector} = this.dependencies;
        if (!(await historyStore.getList('grants', roomId)).some(({id}) => id === grant.id)) {
            await historyStore.updateList('grants', roomId, (grants) => [...grants, grant]);
            updateCollector.addHistoryRoom(roomId);
        }
    }
}
