/**
 * Room keys go to the devices that their owner has cross-signed, and to all devices of a user who has no identity.
 *
 * `identityBasedStrategy` enforces that only on a verified device in a room where everyone has an identity. In other
 * cases unsigned devices are blocked and the key goes to the rest, which would include a device stored between the
 * two steps. Both steps are therefore part of one engine call, and no key query response can be applied during it.
 */
import {CollectStrategy, EncryptionSettings, HistoryVisibility, RoomId, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

import {getRecipientIds} from '../recipients.ts';

import {blockUnsignedDevices} from './devices.ts';
import {consumeIdentifier, createUserIds, isSupportedUserId} from './identifiers.ts';
import {getIdentityState} from './identities.ts';
import {consumeRequest} from './requests.ts';

import type {EncryptionResult} from '../messages.ts';
import type {EncryptedRoom} from '../types.ts';
import type {IdentityState} from '../verification_messages.ts';
import type {PinStore} from './pin_store.ts';
import type {BasicEvent, JsonObject} from '@chancery/protocol/events';

type Recipient = {
    userId: string;
    identityState: IdentityState;
};

const MAX_ROTATION_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_ROTATION_MESSAGE_COUNT = 100;
const MICROSECONDS_PER_MILLISECOND = 1000;

const HISTORY_VISIBILITIES = {
    invited: HistoryVisibility.Invited,
    joined: HistoryVisibility.Joined,
    shared: HistoryVisibility.Shared,
    world_readable: HistoryVisibility.WorldReadable,
};

/** The server controls room state, so that state may shorten the lifetime of a room key but not extend it. */
function clampRotationLimit(value: unknown, maximum: number): number {
    return typeof value === 'number' && Number.isInteger(value) && value > 0 ? Math.min(value, maximum) : maximum;
}

export function getRotationLimits({encryptionContent}: EncryptedRoom): {periodMs: number; messageCount: number} {
    return {
        periodMs: clampRotationLimit(encryptionContent.rotation_period_ms, MAX_ROTATION_PERIOD_MS),
        messageCount: clampRotationLimit(encryptionContent.rotation_period_msgs, MAX_ROTATION_MESSAGE_COUNT),
    };
}

function createSettings(room: EncryptedRoom, strategy: CollectStrategy): EncryptionSettings {
    const {periodMs, messageCount} = getRotationLimits(room);
    const settings = new EncryptionSettings();
    settings.historyVisibility = HISTORY_VISIBILITIES[room.historyVisibility];
    settings.rotationPeriod = BigInt(periodMs * MICROSECONDS_PER_MILLISECOND);
    settings.rotationPeriodMessages = BigInt(messageCount);
    settings.sharingStrategy = strategy;
    return settings;
}

function getRecipients(machine: OlmMachine, pinStore: PinStore, room: EncryptedRoom): Promise<Recipient[]> {
    const userIds = getRecipientIds(room, consumeIdentifier(machine.userId)).filter(isSupportedUserId);
    return Promise.all(userIds.map(async (userId) => ({userId, identityState: await getIdentityState(machine, pinStore, userId)})));
}

async function prepareStrategy(machine: OlmMachine, recipients: Recipient[]): Promise<CollectStrategy> {
    const ownUserId = consumeIdentifier(machine.userId);
    const isDeviceVerified = recipients.some(({userId, identityState}) => userId === ownUserId && identityState === 'verified');
    const recipientsWithIdentity = recipients.filter(({identityState}) => identityState !== 'missing');
    if (isDeviceVerified && recipientsWithIdentity.length === recipients.length) {
        return CollectStrategy.identityBasedStrategy();
    }

    for (const {userId} of recipientsWithIdentity) {
        await blockUnsignedDevices(machine, userId);
    }
    return CollectStrategy.allDevices();
}

/** The room's current key must be shared and within its rotation limits. */
export async function encryptWithSharedKey(machine: OlmMachine, roomId: string, event: BasicEvent): Promise<EncryptionResult> {
    using room = new RoomId(roomId);
    const content = await machine.encryptRoomEvent(room, event.type, JSON.stringify(event.content));
    return {status: 'encrypted', content: JSON.parse(content) as JsonObject};
}

export async function encryptEvent(
    machine: OlmMachine,
    pinStore: PinStore,
    room: EncryptedRoom,
    event: BasicEvent,
): Promise<EncryptionResult> {
    const recipients = await getRecipients(machine, pinStore, room);
    const changedRecipients = recipients.filter(({identityState}) => identityState === 'changed');
    if (changedRecipients.length > 0) {
        return {status: 'identity_changed', userIds: changedRecipients.map(({userId}) => userId)};
    }

    using roomId = new RoomId(room.roomId);
    using settings = createSettings(room, await prepareStrategy(machine, recipients));
    const requests = await machine.shareRoomKey(roomId, createUserIds(recipients.map(({userId}) => userId)), settings);
    if (requests.length > 0) {
        return {status: 'sharing_required', requests: requests.map(consumeRequest)};
    }
    return encryptWithSharedKey(machine, room.roomId, event);
}

export async function discardRoomKey(machine: OlmMachine, roomId: string): Promise<void> {
    using room = new RoomId(roomId);
    await machine.invalidateGroupSession(room);
}
