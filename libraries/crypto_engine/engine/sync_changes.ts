import {DecryptedToDeviceEvent, DeviceLists, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

import {isJsonObject} from '@chancery/protocol/events';

import {createUserIds} from './identifiers.ts';

import type {DecryptedDeviceEvent} from '../device_messages.ts';
import type {SyncChanges} from '../types.ts';
import type {ToDeviceEvent} from '@chancery/protocol/events';

/** Resolves with the plaintext of the to-device events that were encrypted with Olm. */
export async function receiveSyncChanges(machine: OlmMachine, changes: SyncChanges): Promise<DecryptedDeviceEvent[]> {
    // Changed device lists go to `DeviceTracker` instead.
    using deviceLists = new DeviceLists([], createUserIds(changes.leftUserIds));
    const events = JSON.stringify(changes.toDeviceEvents);
    const keyCounts = new Map(Object.entries(changes.oneTimeKeyCounts ?? {}));
    const fallbackKeyTypes = changes.unusedFallbackKeyTypes && new Set(changes.unusedFallbackKeyTypes);

    // `receiveSyncChanges` reads a missing count as zero, and the MSC4186 variant reads it as unchanged.
    const processedEvents = changes.oneTimeKeyCounts ?
            await machine.receiveSyncChanges(events, deviceLists, keyCounts, fallbackKeyTypes) :
            await machine.receiveSyncChangesMsc4186(events, deviceLists, keyCounts, fallbackKeyTypes);
    const decryptedEvents = [];
    for (using event of processedEvents) {
        if (event instanceof DecryptedToDeviceEvent) {
            using encryptionInfo = event.encryptionInfo;
            decryptedEvents.push({...JSON.parse(event.rawEvent) as ToDeviceEvent, senderKey: encryptionInfo.senderCurve25519Key});
        }
    }
    return decryptedEvents.filter(({content}) => isJsonObject(content));
}

/** `OlmMachine` generates its first fallback key when a sync reports that the server has none. */
export async function generateFallbackKey(machine: OlmMachine): Promise<void> {
    await receiveSyncChanges(machine, {toDeviceEvents: [], changedUserIds: [], leftUserIds: [], unusedFallbackKeyTypes: []});
}
