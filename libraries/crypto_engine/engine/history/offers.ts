/**
 * `OlmMachine` keeps only the last bundle event of each room and sender, but a later bundle need not contain the keys of an
 * earlier one: each of the sender's devices sends the keys that it owes and holds. So every offer is stored until it is imported.
 * A sender's offers are imported newest first, because only the import through `OlmMachine` records who supplied a key.
 */
import {RoomId, UserId, type OlmMachine, type StoredRoomKeyBundleData} from '@matrix-org/matrix-sdk-crypto-wasm';
import {toByteArray} from 'base64-js';
import decryptStorageItem from 'matrix-js-sdk/lib/utils/decryptAESSecretStorageItem.js';
import encryptStorageItem from 'matrix-js-sdk/lib/utils/encryptAESSecretStorageItem.js';

import {isJsonObject} from '@chancery/protocol/events';

import {isCrossSignedDeviceKey} from '../devices.ts';
import {tryUntrustedInput} from '../untrusted_input.ts';

import {importReplacedBundle} from './replaced_bundles.ts';

import type {DecryptedDeviceEvent} from '../../device_messages.ts';
import type {BundleOffer} from '../../history_messages.ts';
import type {HistoryDependencies} from './grant_ledger.ts';
import type {HistoryStore, StoredOffer} from './store.ts';

/** What the import of a replaced bundle needs. `encryptionInfo` contains the bundle's key. */
type OfferDetails = {encryptionInfo: string; senderKey: string; wasCrossSigned: boolean};

const BUNDLE_EVENT_TYPES = new Set(['m.room_key_bundle', 'io.element.msc4268.room_key_bundle']);
const DETAILS_SECRET_NAME = 'app.chancery.bundle_offer';

/** For each room and sender. */
const MAX_OFFER_COUNT = 20;

function getBundleData(machine: OlmMachine, roomId: string, senderId: string): Promise<StoredRoomKeyBundleData | undefined> {
    return tryUntrustedInput(async () => {
        using room = new RoomId(roomId);
        using sender = new UserId(senderId);
        return await machine.getReceivedRoomKeyBundleData(room, sender);
    });
}

function appendOffer(offers: StoredOffer[], offer: StoredOffer): StoredOffer[] {
    const earlierOffers = offers.filter(({senderId, mxcUri}) => senderId === offer.senderId && mxcUri !== offer.mxcUri);
    return [...offers.filter(({senderId}) => senderId !== offer.senderId), ...[...earlierOffers, offer].slice(-MAX_OFFER_COUNT)];
}

export async function recordBundleOffers(dependencies: HistoryDependencies, events: DecryptedDeviceEvent[]): Promise<void> {
    const {machine, historyStore, storeKey, updateCollector} = dependencies;
    for (const {sender: senderId, senderKey, content} of events.filter(({type}) => BUNDLE_EVENT_TYPES.has(type))) {
        const {file} = content;
        const roomId = String(content.room_id);
        using data = await getBundleData(machine, roomId, senderId);
        if (data && isJsonObject(file) && typeof file.url === 'string') {
            const wasCrossSigned = await isCrossSignedDeviceKey(machine, senderId, senderKey);
            const details: OfferDetails = {encryptionInfo: JSON.stringify(file), senderKey, wasCrossSigned};
            const encryptedDetails = await encryptStorageItem(JSON.stringify(details), storeKey, DETAILS_SECRET_NAME);
            const offer = {roomId, senderId, mxcUri: file.url, encryptedDetails};
            await historyStore.updateList('offers', roomId, (offers) => appendOffer(offers, offer));
            updateCollector.addHistoryRoom(roomId);
        }
    }
}

function selectNewestOffers(roomOffers: StoredOffer[]): StoredOffer[] {
    return [...new Map(roomOffers.map((offer) => [offer.senderId, offer])).values()];
}

export async function listBundleOffers(historyStore: HistoryStore): Promise<BundleOffer[]> {
    const roomIds = await historyStore.listRoomIds('offers');
    const offerLists = await Promise.all(roomIds.map((roomId) => historyStore.getList('offers', roomId)));
    return offerLists.flatMap(selectNewestOffers).map(({roomId, senderId, mxcUri}) => ({roomId, senderId, mxcUri}));
}

/** Ignores a bundle from a device that is not cross-signed, and keys of other rooms. `receiveRoomKeyBundle` frees `data`. */
async function importBundle({machine, storeKey}: HistoryDependencies, offer: StoredOffer, ciphertext: Uint8Array): Promise<void> {
    const {roomId, senderId, mxcUri, encryptedDetails} = offer;
    const data = await getBundleData(machine, roomId, senderId);
    if (data?.url === mxcUri) {
        await machine.receiveRoomKeyBundle(data, ciphertext);
        return;
    }

    data?.free();
    const details = JSON.parse(await decryptStorageItem(encryptedDetails, storeKey, DETAILS_SECRET_NAME)) as OfferDetails;
    if (details.wasCrossSigned || await isCrossSignedDeviceKey(machine, senderId, details.senderKey)) {
        await importReplacedBundle(machine, {roomId, ciphertext, encryptionInfo: details.encryptionInfo});
    }
}

export async function completeBundleOffer(dependencies: HistoryDependencies, offer: BundleOffer, ciphertext?: string): Promise<void> {
    const {historyStore} = dependencies;
    const isSameOffer = ({senderId, mxcUri}: BundleOffer) => senderId === offer.senderId && mxcUri === offer.mxcUri;
    const storedOffer = selectNewestOffers(await historyStore.getList('offers', offer.roomId)).find(isSameOffer);
    if (!storedOffer) {
        return;
    }

    if (ciphertext !== undefined) {
        await tryUntrustedInput(() => importBundle(dependencies, storedOffer, toByteArray(ciphertext)));
    }
    await historyStore.updateList('offers', offer.roomId, (offers) => offers.filter((other) => !isSameOffer(other)));
}
