import {EngineClient} from '@chancery/crypto-engine/client';
import {getRecipientIds} from '@chancery/crypto-engine/recipients';

import {BackgroundTask} from './background_task';
import {KeyExchange} from './key_exchange';
import {RequestSender} from './request_sender';
import {RoomEncryptor} from './room_encryptor';

import type {EncryptionManager, EncryptionManagerOptions} from './types';

/** The store name is also a file name on phones, and the server chooses `deviceId`. */
function getStoreName(deviceId: string): string {
    return `crypto-${deviceId.replace(/[^A-Za-z0-9]/g, (character) => `_${character.charCodeAt(0)}_`)}`;
}

function createEngineClient(options: EncryptionManagerOptions): EngineClient {
    const {userId, deviceId, storeKey, host} = options;
    return new EngineClient({
        account: {userId, deviceId, storeKey},
        openPort: () => host.openPort(getStoreName(deviceId)),
        onUpdates: ({roomKeyIds, userIds}) => {
            if (roomKeyIds.length > 0) {
                options.onRoomKeysChanged(roomKeyIds);
            }
            if (userIds.length > 0) {
                options.onDevicesChanged(userIds);
            }
        },
    });
}

export function createEncryptionManager(options: EncryptionManagerOptions): EncryptionManager {
    const engine = createEngineClient(options);
    const sender = new RequestSender(engine, options.sendRequest);
    const keyExchange = new KeyExchange(engine, sender, options.userId);
    const roomEncryptor = new RoomEncryptor(engine, sender);
    const requestTask = new BackgroundTask(() => keyExchange.sendPendingRequests(), options.onBackgroundError);

    function closeEngine(): Promise<void> {
        requestTask.stop();
        return engine.close();
    }

    return {
        start: () => {
            requestTask.requestRun();
            return engine.open();
        },
        publishKeys: () => keyExchange.publishKeys(),
        receiveSyncChanges: async (changes) => {
            await engine.call('receiveSyncChanges', changes);
            requestTask.requestRun();
        },
        encryptEvent: async (room, event) => {
            await keyExchange.prepareRecipients(getRecipientIds(room, options.userId));
            return roomEncryptor.encryptEvent(room, event);
        },
        decryptEvents: async (events) => {
            const results = await engine.call('decryptEvents', events);

            // A sender can be untrusted merely because their keys have not been queried yet.
            if (results.some((result) => result.status === 'decrypted' && result.senderTrust !== 'cross_signed')) {
                requestTask.requestRun();
            }
            return results;
        },
        discardRoomKey: (roomId) => engine.call('discardRoomKey', roomId),
        acknowledgeIdentityChange: (userId) => engine.call('pinIdentity', userId),
        retryRequests: () => requestTask.requestImmediateRun(),
        close: closeEngine,
        wipe: async () => {
            await closeEngine();
            await options.host.deleteStore(getStoreName(options.deviceId));
        },
    };
}
