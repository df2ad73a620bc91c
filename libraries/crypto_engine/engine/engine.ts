/**
 * The engine's end of a `CryptoPort`: an `OlmMachine` on IndexedDB behind the methods of `messages.ts`.
 *
 * Wasm objects are freed with `using`. The exceptions are those that the bindings take ownership of: the items of
 * a `UserId[]` argument and the value assigned to `sharingStrategy`.
 *
 * A new method is declared in `messages.ts`. It empties `recipient_cache.ts` unless it is listed there as neutral, and tracks
 * users only through `device_tracker.ts`.
 */
import {DeviceId, OlmMachine, StoreHandle, UserId} from '@matrix-org/matrix-sdk-crypto-wasm';

import {decryptEvents} from './decryption.ts';
import {createDeviceMessageMethods} from './device_messages.ts';
import {DeviceTracker} from './device_tracker.ts';
import {discardRoomKey, encryptEvent} from './encryption.ts';
import {GrantLedger, type HistoryDependencies} from './history/grant_ledger.ts';
import {createHistoryMethods} from './history/methods.ts';
import {recordBundleOffers} from './history/offers.ts';
import {openHistoryStore, type HistoryStore} from './history/store.ts';
import {createKeyUploads, pinIdentity} from './identities.ts';
import {openPinStore, type PinStore} from './pin_store.ts';
import {createQrLoginMethods} from './qr_login/methods.ts';
import {createSecureChannelMethods} from './qr_login/secure_channel.ts';
import {RecipientCache} from './recipient_cache.ts';
import {createRecoveryMethods} from './recovery/methods.ts';
import {createKeyClaim, getOutgoingRequests, receiveResponse} from './requests.ts';
import {receiveSyncChanges} from './sync_changes.ts';
import {openTrackedUserStore, type TrackedUserStore} from './tracked_user_store.ts';
import {UpdateCollector} from './update_collector.ts';
import {createVerificationMethods} from './verification/methods.ts';

import type {EngineAccount, EngineMethods, EngineRequest, EngineResponse} from '../messages.ts';
import type {CryptoPort} from '../port.ts';

type EngineState = {
    machine: OlmMachine;
    pinStore: PinStore;
    historyStore: HistoryStore;
    trackedUserStore: TrackedUserStore;
    recipientCache: RecipientCache;
    methods: EngineMethods;
};

function parseStoreKey(storeKey: string): Uint8Array<ArrayBuffer> {
    if (!(/^[0-9a-f]{64}$/i).test(storeKey)) {
        throw new Error('storeKey must consist of 64 hexadecimal digits');
    }
    return Uint8Array.from(storeKey.matchAll(/../g), ([digits]) => parseInt(digits, 16));
}

async function openMachine(storeName: string, account: EngineAccount): Promise<OlmMachine> {
    using userId = new UserId(account.userId);
    using deviceId = new DeviceId(account.deviceId);
    using store = await StoreHandle.openWithKey(storeName, parseStoreKey(account.storeKey));
    const machine = await OlmMachine.initFromStore(userId, deviceId, store);

    // A new device would otherwise send one to-device request for every room key in its history.
    machine.roomKeyRequestsEnabled = false;
    return machine;
}

function createMethods(historyDependencies: HistoryDependencies, recipientCache: RecipientCache): EngineMethods {
    const {machine, pinStore, deviceTracker, updateCollector} = historyDependencies;
    const grantLedger = new GrantLedger(historyDependencies);
    return {
        ...createSecureChannelMethods(),
        ...createQrLoginMethods(machine),
        ...createVerificationMethods(machine, pinStore),
        ...createDeviceMessageMethods(machine, pinStore),
        ...createRecoveryMethods(machine),
        ...createHistoryMethods(historyDependencies, grantLedger),
        receiveSyncChanges: async (changes) => {
            await deviceTracker.invalidateUsers(changes);
            const decryptedEvents = await receiveSyncChanges(machine, changes);
            updateCollector.observeDecryptedEvents(decryptedEvents);
            await recordBundleOffers(historyDependencies, decryptedEvents);
        },
        getOutgoingRequests: async () => [...await getOutgoingRequests(machine), ...deviceTracker.createBackgroundQueries()],
        receiveResponse: async ({handle, body}) => {
            await receiveResponse(machine, handle, body);
            await deviceTracker.recordResponse(handle, body);
        },
        getStaleUserIds: (userIds) => deviceTracker.getStaleUserIds(userIds),
        trackUsers: (userIds) => deviceTracker.trackUsers(userIds),
        createKeyQuery: (userIds) => deviceTracker.createImmediateQuery(userIds),
        createKeyClaim: (userIds) => recipientCache.createKeyClaim(userIds, () => createKeyClaim(machine, userIds)),
        hasPinnedOwnIdentity: async () => await pinStore.getMasterKey() !== undefined,
        createKeyUploads: () => createKeyUploads(machine),
        pinIdentity: (userId) => pinIdentity(machine, pinStore, userId),
        encryptEvent: ({room, event}) => recipientCache.encryptEvent(room, event, () => {
            return grantLedger.encryptWithGrant(room, () => encryptEvent(machine, pinStore, room, event));
        }),
        decryptEvents: (events) => decryptEvents(machine, deviceTracker, events),
        discardRoomKey: (roomId) => discardRoomKey(machine, roomId),
    };
}

/** The wasm module must be initialised. The names of the engine's databases start with `${storeName}::`. */
export function createEngine(storeName: string): CryptoPort {
    const updateCollector = new UpdateCollector();
    const methodsWithoutAccount: Partial<EngineMethods> = createSecureChannelMethods();
    let state: EngineState | undefined;

    async function openAccount(account: EngineAccount): Promise<void> {
        const machine = await openMachine(storeName, account);
        const pinStore = await openPinStore(storeName);
        const historyStore = await openHistoryStore(storeName);
        const trackedUserStore = await openTrackedUserStore(storeName);
        const deviceTracker = new DeviceTracker(machine, trackedUserStore);
        updateCollector.observeMachine(machine);
        const recipientCache = new RecipientCache(machine, historyStore);
        const storeKey = parseStoreKey(account.storeKey);
        const methods = createMethods({machine, pinStore, historyStore, storeKey, deviceTracker, updateCollector}, recipientCache);
        state = {machine, pinStore, historyStore, trackedUserStore, recipientCache, methods};
    }

    function dispatchRequest(request: EngineRequest): Promise<unknown> {
        if (request.method === 'open') {
            return openAccount(request.params);
        }
        const method = (state?.methods ?? methodsWithoutAccount)[request.method];
        if (!method) {
            throw new Error('The engine is not open');
        }
        state?.recipientCache.observeRequest(request);
        return method(request.params as never);
    }

    return {
        call: async (request) => {
            const result = await dispatchRequest(JSON.parse(request) as EngineRequest);
            return JSON.stringify({result, updates: updateCollector.takeUpdates()} satisfies EngineResponse);
        },
        close: () => {
            state?.machine.close();
            state?.pinStore.close();
            state?.historyStore.close();
            state?.trackedUserStore.close();
            state = undefined;
            return Promise.resolve();
        },
    };
}
