import {Attachment, CollectStrategy, RoomId, UserId, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';
import {fromByteArray} from 'base64-js';

import {consumeRequest} from '../requests.ts';

import type {BundleDelivery, EncryptedBundle} from '../../history_messages.ts';
import type {OutgoingRequest} from '../../messages.ts';

type RoomKeyBundle = {
    room_keys: Array<{session_id: string}>;
    withheld: unknown[];
};

/** `buildRoomKeyBundle` has no filter, so a bundle of single keys is a subset of the room's whole bundle. */
async function collectGrantedKeys(machine: OlmMachine, {roomId, inviteGrantIds, sessionIds}: BundleDelivery): Promise<RoomKeyBundle> {
    using room = new RoomId(roomId);
    using attachment = await machine.buildRoomKeyBundle(room);
    if (!attachment) {
        return {room_keys: [], withheld: []};
    }

    const bundle = JSON.parse(new TextDecoder().decode(Attachment.decrypt(attachment))) as RoomKeyBundle;
    const grantedIds = new Set(sessionIds);
    return inviteGrantIds.length > 0 ? bundle : {room_keys: bundle.room_keys.filter((key) => grantedIds.has(key.session_id)), withheld: []};
}

export async function buildBundle(machine: OlmMachine, delivery: BundleDelivery): Promise<EncryptedBundle | null> {
    const bundle = await collectGrantedKeys(machine, delivery);
    using attachment = Attachment.encrypt(new TextEncoder().encode(JSON.stringify(bundle)));
    const encryptionInfo = attachment.mediaEncryptionInfo;
    if (bundle.room_keys.length === 0 || encryptionInfo === undefined) {
        return null;
    }
    return {ciphertext: fromByteArray(attachment.encryptedData), encryptionInfo, sessionIds: bundle.room_keys.map((key) => key.session_id)};
}

export async function announceBundle(
    machine: OlmMachine,
    {roomId, userId}: BundleDelivery,
    mxcUri: string,
    encryptionInfo: string,
): Promise<OutgoingRequest[]> {
    using room = new RoomId(roomId);
    using user = new UserId(userId);
    const requests = await machine.shareRoomKeyBundleData(user, room, mxcUri, encryptionInfo, CollectStrategy.identityBasedStrategy());
    return requests.map(consumeRequest);
}
