import {
    DecryptionErrorCode,
    DecryptionSettings,
    MegolmDecryptionError,
    RoomId,
    ShieldStateCode,
    TrustRequirement,
    type DecryptedRoomEvent,
    type OlmMachine,
} from '@matrix-org/matrix-sdk-crypto-wasm';

import {isJsonObject, type JsonObject} from '@chancery/protocol/events';

import {consumeIdentifier} from './identifiers.ts';

import type {DecryptionFailureCause, DecryptionResult, EncryptedEvent, SenderTrust} from '../types.ts';
import type {DeviceTracker} from './device_tracker.ts';

const SENDER_TRUST_BY_SHIELD_CODE: Record<ShieldStateCode, SenderTrust> = {
    [ShieldStateCode.AuthenticityNotGuaranteed]: 'unauthenticated_key',
    [ShieldStateCode.UnknownDevice]: 'unknown_device',
    [ShieldStateCode.UnsignedDevice]: 'unsigned_device',
    [ShieldStateCode.UnverifiedIdentity]: 'cross_signed',
    [ShieldStateCode.VerificationViolation]: 'identity_changed',
    [ShieldStateCode.MismatchedSender]: 'mismatched_sender',
};

/** `m.blacklisted` is what an unsigned device receives when the sender excludes it by blocking (see `encryption.ts`). */
const UNVERIFIED_WITHHELD_CODES = new Set(['m.unverified', 'm.blacklisted']);

function getSenderTrust(event: DecryptedRoomEvent): SenderTrust {
    using shield = event.shieldState(false);
    return shield.code === undefined ? 'cross_signed' : SENDER_TRUST_BY_SHIELD_CODE[shield.code];
}

function getFailureCause({code, withheldCode}: MegolmDecryptionError): DecryptionFailureCause {
    if (withheldCode !== undefined) {
        return UNVERIFIED_WITHHELD_CODES.has(withheldCode) ? 'withheld_unverified' : 'withheld';
    }
    switch (code) {
        case DecryptionErrorCode.MissingRoomKey:
        case DecryptionErrorCode.UnknownMessageIndex:
            return 'missing_key';
        case DecryptionErrorCode.UnknownSenderDevice:
        case DecryptionErrorCode.UnsignedSenderDevice:
        case DecryptionErrorCode.SenderIdentityVerificationViolation:
        case DecryptionErrorCode.MismatchedIdentityKeys:
        case DecryptionErrorCode.MismatchedSender:
            return 'untrusted_sender';
        case DecryptionErrorCode.UnableToDecrypt:
            return 'invalid_event';
    }
}

async function decryptEvent(machine: OlmMachine, {roomId, event}: EncryptedEvent): Promise<DecryptionResult> {
    using room = new RoomId(roomId);
    using settings = new DecryptionSettings(TrustRequirement.Untrusted);
    using decryptedEvent = await machine.decryptRoomEvent(JSON.stringify(event), room, settings);
    const {type, content} = JSON.parse(decryptedEvent.event) as JsonObject;
    if (typeof type !== 'string' || !isJsonObject(content)) {
        return {status: 'failed', cause: 'invalid_event'};
    }
    const {forwarder} = decryptedEvent;
    const keySupplierId = forwarder && consumeIdentifier(forwarder);
    return {status: 'decrypted', type, content, senderTrust: getSenderTrust(decryptedEvent), keySupplierId};
}

function convertError(error: unknown): DecryptionResult {
    // A trap leaves the module's memory in an undefined state, so it must terminate the port.
    if (error instanceof WebAssembly.RuntimeError) {
        throw error;
    }
    if (error instanceof MegolmDecryptionError) {
        using decryptionError = error;
        return {status: 'failed', cause: getFailureCause(decryptionError)};
    }

    // The bindings throw a plain `Error` for a room ID or an event that they cannot parse.
    return {status: 'failed', cause: 'invalid_event'};
}

/** Also tracks the senders, because sender trust depends on their devices and identities. */
export async function decryptEvents(machine: OlmMachine, tracker: DeviceTracker, events: EncryptedEvent[]): Promise<DecryptionResult[]> {
    const senderIds = new Set(events.map(({event}) => event.sender));
    await tracker.addUsers([...senderIds]);
    return Promise.all(events.map((event) => decryptEvent(machine, event).catch(convertError)));
}
