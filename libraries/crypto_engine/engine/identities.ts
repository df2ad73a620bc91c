import {OwnUserIdentity, RequestType, UserId, type KeysUploadRequest, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

import {consumeRequest, getOutgoingRequestsOfType} from './requests.ts';
import {generateFallbackKey} from './sync_changes.ts';

import type {OutgoingRequest} from '../messages.ts';
import type {IdentityState} from '../verification_messages.ts';
import type {PinStore} from './pin_store.ts';

function getPublicMasterKey(identity: OwnUserIdentity): string {
    const {keys} = JSON.parse(identity.masterKey) as {keys: Record<string, string>};
    return Object.values(keys).join();
}

export async function getIdentityState(machine: OlmMachine, pinStore: PinStore, userId: string): Promise<IdentityState> {
    using user = new UserId(userId);
    using identity = await machine.getIdentity(user);
    if (!identity) {
        return 'missing';
    }
    if (identity.isVerified()) {
        return 'verified';
    }
    const isPinned = identity instanceof OwnUserIdentity ?
        getPublicMasterKey(identity) === await pinStore.getMasterKey() :
            !identity.identityNeedsUserApproval();
    return isPinned && !identity.hasVerificationViolation() ? 'pinned' : 'changed';
}

export async function pinIdentity(machine: OlmMachine, pinStore: PinStore, userId: string): Promise<void> {
    using user = new UserId(userId);
    using identity = await machine.getIdentity(user);
    if (!identity) {
        throw new Error(`No cross-signing identity is known for ${userId}`);
    }
    if (identity.hasVerificationViolation()) {
        await identity.withdrawVerification();
    }
    if (identity instanceof OwnUserIdentity) {
        await pinStore.setMasterKey(getPublicMasterKey(identity));
    } else {
        await identity.pinCurrentMasterKey();
    }
}

/** True if the account has no identity, or one that this device created. A key query drops private keys that the server contradicts. */
async function isFirstDevice(machine: OlmMachine): Promise<boolean> {
    using user = machine.userId;
    using identity = await machine.getIdentity(user);
    using privateKeys = await machine.crossSigningStatus();
    return !identity || privateKeys.hasMaster;
}

export async function createKeyUploads(machine: OlmMachine): Promise<OutgoingRequest[]> {
    // A fallback key generated while the first upload is in flight would be marked as published by its response.
    await generateFallbackKey(machine);
    if (!await isFirstDevice(machine)) {
        return getOutgoingRequestsOfType(machine, RequestType.KeysUpload);
    }

    // With `reset` false, an identity stored by an interrupted attempt is reused.
    using requests = await machine.bootstrapCrossSigning(false);
    const deviceKeysUpload = requests.uploadKeysRequest as KeysUploadRequest | undefined;
    const identityUploads = [requests.uploadSigningKeysRequest, requests.uploadSignaturesRequest];
    return (deviceKeysUpload ? [deviceKeysUpload, ...identityUploads] : identityUploads).map(consumeRequest);
}
