import {RoomId, UserId, type OlmMachine, type StoredRoomKeyBundleData} from '@matrix-org/matrix-sdk-crypto-wasm';
import {toByteArray} from 'base64-js';

import {tryUntrustedInput} from '../untrusted_input.ts';

import type {BundleOffer} from '../../history_messages.ts';
import type {HistoryDependencies} from './grant_ledger.ts';
import type {HistoryStore} from './store.ts';
import type {ToDeviceEvent} from '@chancery/protocol/events';

const BUNDLE_EVENT_TYPES = new Set(['m.room_key_bundle', 'io.element.msc4268.room_key_bundle']);

/** `OlmMachine` keeps the last valid bundle event of each room and sender, and cannot list them. */
function getBundleData(machine: OlmMachine, roomId: string, senderId: string): Promise<StoredRoomKeyBundleData | undefined> {
    return tryUntrustedInput(async () => {
        using room = new RoomId(roomId);
        using sender = new UserId(senderId);
        return await machine.getReceivedRoomKeyBundleData(room, sender);
    });
}

/** `events` must have been decrypted with Olm. */
export async function recordBundleOffers({machine, historyStore, updateCollector}: HistoryDependencies, events: ToDeviceEvent[]) {
    for (const {sender: senderId, content} of events.filter(({type}) => BUNDLE_EVENT_TYPES.has(type))) {
        const roomId = String(content.room_id);
        using data = await getBundleData(machine, roomId, senderId);
        if (data) {
            const offer = {roomId, senderId, mxcUri: data.url};
            await historyStore.updateList('offers', roomId, (offers) => [...offers.filter((other) => other.senderId !== senderId), offer]);
            updateCollector.addHistoryRoom(roomId);
        }
    }
}

export async function listBundleOffers(historyStore: HistoryStore): Promise<BundleOffer[]> {
    const roomIds = await historyStore.listRoomIds('offers');
    return (await Promise.all(roomIds.map((roomId) => historyStore.getList('offers', roomId)))).flat();
}

/** `receiveRoomKeyBundle` ignores a bundle from a device that is not cross-signed, and keys of other rooms. It frees `data`. */
export async function completeBundleOffer({machine, historyStore}: HistoryDependencies, offer: BundleOffer, ciphertext?: string) {
    const {roomId, senderId, mxcUri} = offer;
    const data = await getBundleData(machine, roomId, senderId);
    if (data?.url === mxcUri && ciphertext !== undefined) {
        await tryUntrustedInput(() => machine.receiveRoomKeyBundle(data, toByteArray(ciphertext)));
    } else {
        data?.free();
    }
    await historyStore.updateList('offers', roomId, (offers) => {
        return offers.filter((other) => other.senderId !== senderId || other.mxcUri !== mxcUri);
    });
}
