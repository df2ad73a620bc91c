import {z} from 'zod';

import {CallEventType} from '@chancery/protocol/calls';
import {EventType} from '@chancery/protocol/events';
import {CLIENT_API_PATH} from '@client/http';
import {readEncryptedRoomRow} from '@queries/encryption';
import {AppError} from '@utils/errors';

import {peerMessageSchema} from './call_messages';

import type {DecryptedDeviceEvent, DeviceAddress} from '@chancery/crypto-engine/device_messages';
import type {SessionContext} from '@typings/session';

const signalSchema = z.object({sender_party_id: z.string(), recipient_party_id: z.string(), message: peerMessageSchema});

export type GroupSignal = z.infer<typeof signalSchema>;
export type ReceivedSignal = GroupSignal & Pick<DecryptedDeviceEvent, 'sender' | 'senderKey'>;

export function parseGroupSignal({content, sender, senderKey}: DecryptedDeviceEvent): ReceivedSignal | undefined {
    const {data} = signalSchema.safeParse(content);
    return data && {...data, sender, senderKey};
}

/** Establishes an Olm session with a device. Resolves with its Curve25519 key, or with null if it is not trusted. */
export async function openDeviceChannel(session: SessionContext, roomId: string, address: DeviceAddress): Promise<string | null> {
    const {engine, keyExchange} = session.encryption.services;

    // Sync reports device changes only for users who share an encrypted room, and a call can be in any room.
    const encryptedRoom = await session.database.read((reader) => readEncryptedRoomRow(reader, roomId));
    const unreachableServerNames = encryptedRoom ? [] : await keyExchange.queryKeys([address.userId]);
    unreachableServerNames.push(...await keyExchange.prepareRecipients([address.userId]));
    if (unreachableServerNames.length > 0) {
        throw new AppError('remote_unreachable', `Cannot fetch the device keys of ${address.userId}`);
    }
    return engine.call('getTrustedDeviceKey', address);
}

export async function sendGroupSignal(session: SessionContext, address: DeviceAddress, txnId: string, signal: GroupSignal): Promise<void> {
    const {userId, deviceId} = address;
    const event = {type: CallEventType.GroupSignal, content: signal};
    const content = await session.encryption.services.engine.call('encryptDeviceEvent', {address, event});
    if (!content) {
        throw new AppError('encryption_failed', `Cannot encrypt for device ${deviceId} of ${userId}`);
    }

    const path = `${CLIENT_API_PATH}/sendToDevice/${EventType.Encrypted}/${txnId}`;
    await session.client.request('PUT', path, {messages: {[userId]: {[deviceId]: content}}});
}
