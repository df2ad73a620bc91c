import {EngineClient} from '@chancery/crypto-engine/client';
import {getRecipientIds} from '@chancery/crypto-engine/recipients';
import {VERIFICATION_READY_TYPE, VERIFICATION_REQUEST_TYPE, VERIFICATION_TYPE_PREFIX} from '@chancery/protocol/verification';
import {BackgroundTask} from '@utils/background_task';

import {KeyExchange} from './key_exchange';
import {RequestSender} from './request_sender';
import {RoomDecryptor} from './room_decryptor';
import {RoomEncryptor} from './room_encryptor';

import type {EncryptionManager, EncryptionManagerOptions} from './types';
import type {EngineUpdates} from '@chancery/crypto-engine/messages';
import type {CryptoHost} from '@typings/platform/crypto_host';

type UpdateListener = (updates: EngineUpdates) => void;

/** The store name is also a file name on phones, and the server chooses `deviceId`. */
function getStoreName(deviceId: string): string {
    return `crypto-${deviceId.replace(/[^A-Za-z0-9]/g, (character) => `_${character.charCodeAt(0)}_`)}`;
}

function createEngineClient(options: EncryptionManagerOptions, listeners: Set<UpdateListener>): EngineClient {
    const {userId, deviceId, storeKey, host} = options;
    return new EngineClient({
        account: {userId, deviceId, storeKey},
        openPort: () => host.openPort(getStoreName(deviceId)),
        onUpdates: (updates) => {
            const {roomKeyIds, userIds} = updates;
            if (roomKeyIds.length > 0) {
                options.onRoomKeysChanged(roomKeyIds);
            }
            if (userIds.length > 0) {
                options.onDevicesChanged(userIds);
            }
            listeners.forEach((listener) => listener(updates));
        },
    });
}

export function createEncryptionManager(options: EncryptionManagerOptions): EncryptionManager {
    const listeners = new Set<UpdateListener>();
    const engine = createEngineClient(options, listeners);
    const sender = new RequestSender(engine, options.sendRequest);
    const keyExchange = new KeyExchange(engine, sender, options.userId);
    const roomEncryptor = new RoomEncryptor(engine, sender);
    const roomDecryptor = new RoomDecryptor(engine, keyExchange);
    const abortController = new AbortController();
    const sendPendingRequests = () => keyExchange.sendPendingRequests().finally(options.onRequestsSent);
    const requestTask = new BackgroundTask(abortController.signal, sendPendingRequests, options.onBackgroundError);
    listeners.add(({userIds}) => keyExchange.recordDeviceChanges(userIds));

    return {
        services: {engine, sender, keyExchange, subscribe: (listener) => listeners.add(listener)},
        start: () => {
            requestTask.requestRun();
            return engine.open();
        },
        publishKeys: () => keyExchange.publishKeys(),
        receiveSyncChanges: async (changes) => {
            const ownEventTypes = changes.toDeviceEvents.filter((event) => event.sender === options.userId).map((event) => event.type);

            // The engine ignores these events unless it knows the sending device, which the same sync may have announced.
            if (ownEventTypes.includes(VERIFICATION_REQUEST_TYPE) || ownEventTypes.includes(VERIFICATION_READY_TYPE)) {
                await keyExchange.queryOwnKeys().catch(options.onBackgroundError);
            }
            await engine.call('receiveSyncChanges', changes);
            if (ownEventTypes.some((type) => type.startsWith(VERIFICATION_TYPE_PREFIX))) {
                options.onVerificationEvents?.();
            }
            requestTask.requestRun();
        },
        encryptEvent: (room, event, checkUnreachableServers) => {
            return keyExchange.runWithRecipients(getRecipientIds(room, options.userId), async (unreachableServerNames) => {
                await checkUnreachableServers?.(unreachableServerNames);
                return roomEncryptor.encryptEvent(room, event);
            });
        },
        decryptEvents: async (events) => {
            const results = await roomDecryptor.decryptEvents(events, abortController.signal);

            // A sender can be untrusted merely because their keys have not been queried yet.
            if (results.some((result) => result.status === 'decrypted' && result.senderTrust !== 'cross_signed')) {
                requestTask.requestRun();
            }
            return results;
        },
        discardRoomKey: (roomId) => engine.call('discardRoomKey', roomId),
        acknowledgeIdentityChange: (userId) => engine.call('pinIdentity', userId),
        retryRequests: () => requestTask.requestImmediateRun(),
        close: () => {
            abortController.abort();
            return engine.close();
        },
    };
}

/** Deletes all keys of `deviceId`, whose manager must be closed. Repeating the call is safe. */
export function deleteEncryptionStore(host: CryptoHost, deviceId: string): Promise<void> {
    return host.deleteStore(getStoreName(deviceId));
}
