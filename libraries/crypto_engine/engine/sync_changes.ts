import {DeviceLists, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

import {createUserIds} from './identifiers.ts';

import type {SyncChanges} from '../types.ts';

export async function receiveSyncChanges(machine: OlmMachine, changes: SyncChanges): Promise<void> {
    if (changes.isReset) {
        await machine.markAllTrackedUsersAsDirty();
    }

    using deviceLists = new DeviceLists(createUserIds(changes.changedUserIds), createUserIds(changes.leftUserIds));
    const events = JSON.stringify(changes.toDeviceEvents);
    const keyCounts = new Map(Object.entries(changes.oneTimeKeyCounts ?? {}));
    const fallbackKeyTypes = changes.unusedFallbackKeyTypes && new Set(changes.unusedFallbackKeyTypes);

    // `receiveSyncChanges` reads a missing count as zero, and the MSC4186 variant reads it as unchanged.
    const processedEvents = changes.oneTimeKeyCounts ?
            await machine.receiveSyncChanges(events, deviceLists, keyCounts, fallbackKeyTypes) :
            await machine.receiveSyncChangesMsc4186(events, deviceLists, keyCounts, fallbackKeyTypes);
    for (const event of processedEvents) {
        event.free();
    }
}

/** `OlmMachine` generates its first fallback key when a sync reports that the server has none. */
export function generateFallbackKey(machine: OlmMachine): Promise<void> {
    return receiveSyncChanges(machine, {toDeviceEvents: [], changedUserIds: [], leftUserIds: [], unusedFallbackKeyTypes: []});
}
