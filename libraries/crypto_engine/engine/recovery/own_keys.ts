import {
    SecretName,
    type IdentityImportResult,
    type OwnKeyStatus,
    type SecretStorage,
    type SecretStorageAccess,
} from '../../recovery_messages.ts';
import {listCrossSignedDeviceIds} from '../devices.ts';
import {consumeRequest} from '../requests.ts';
import {tryUntrustedInput} from '../untrusted_input.ts';

import {loadBackupKey} from './backup.ts';
import {createSecretStorage, decryptSecret, findRecoveryKeyError} from './secret_storage.ts';

import type {OutgoingRequest} from '../../messages.ts';
import type {OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

export async function getOwnKeyStatus(machine: OlmMachine): Promise<OwnKeyStatus> {
    using user = machine.userId;
    using ownDeviceId = machine.deviceId;
    using device = await machine.getDevice(user, ownDeviceId);
    using privateKeys = await machine.crossSigningStatus();
    const signedDeviceIds = await listCrossSignedDeviceIds(machine, user.toString());
    return {
        isVerified: device?.isCrossSigningTrusted() === true,
        hasOtherVerifiedDevices: signedDeviceIds.some((deviceId) => deviceId !== ownDeviceId.toString()),
        hasIdentityKeys: privateKeys.hasMaster && privateKeys.hasSelfSigning && privateKeys.hasUserSigning,
        deviceCreatedTs: machine.deviceCreationTimeMs,
    };
}

export async function signOwnDevice(machine: OlmMachine): Promise<OutgoingRequest | null> {
    const {isVerified, hasIdentityKeys} = await getOwnKeyStatus(machine);
    using user = machine.userId;
    using deviceId = machine.deviceId;
    using device = await machine.getDevice(user, deviceId);
    return device && hasIdentityKeys && !isVerified ? consumeRequest(await device.verify()) : null;
}

/** `importCrossSigningKeys` refuses private keys that do not belong to the identity of the last key query. */
export async function importIdentityKeys(machine: OlmMachine, access: SecretStorageAccess): Promise<IdentityImportResult> {
    const keyError = await findRecoveryKeyError(access);
    if (keyError) {
        return keyError;
    }

    const masterKey = await decryptSecret(access, SecretName.MasterKey);
    const selfSigningKey = await decryptSecret(access, SecretName.SelfSigningKey);
    const userSigningKey = await decryptSecret(access, SecretName.UserSigningKey);
    if (!masterKey || !selfSigningKey || !userSigningKey) {
        return 'missing_secrets';
    }
    using status = await tryUntrustedInput(() => machine.importCrossSigningKeys(masterKey, selfSigningKey, userSigningKey));
    return status?.hasMaster ? 'imported' : 'missing_secrets';
}

export async function encryptSecrets(machine: OlmMachine, recoveryKey: string): Promise<SecretStorage | null> {
    using identityKeys = await machine.exportCrossSigningKeys();
    const backupKey = await loadBackupKey(machine);
    if (!identityKeys?.masterKey || !identityKeys.self_signing_key || !identityKeys.userSigningKey || !backupKey) {
        return null;
    }
    return createSecretStorage(recoveryKey, {
        [SecretName.MasterKey]: identityKeys.masterKey,
        [SecretName.SelfSigningKey]: identityKeys.self_signing_key,
        [SecretName.UserSigningKey]: identityKeys.userSigningKey,
        [SecretName.BackupKey]: backupKey.privateKey,
    });
}
