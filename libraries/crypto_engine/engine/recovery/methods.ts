import {SecretName, type RecoveryMethods} from '../../recovery_messages.ts';
import {consumeRequest} from '../requests.ts';

import {activateBackup, createBackupUpload, describeNewBackup, generateBackupKey, importBackedUpKeys, pushBackupKey} from './backup.ts';
import {encryptSecrets, getOwnKeyStatus, importIdentityKeys, signOwnDevice} from './own_keys.ts';
import {generateRecoveryKey} from './secret_storage.ts';

import type {OlmMachine, UncommittedCrossSigningReset} from '@matrix-org/matrix-sdk-crypto-wasm';

export function createRecoveryMethods(machine: OlmMachine): RecoveryMethods {
    let preparedReset: UncommittedCrossSigningReset | undefined;

    return {
        getOwnKeyStatus: () => getOwnKeyStatus(machine),
        signOwnDevice: () => signOwnDevice(machine),
        requestMissingSecrets: async () => {
            await machine.requestMissingSecretsIfNeeded();
        },
        pushBackupKey: () => pushBackupKey(machine),
        prepareIdentityReset: async () => {
            preparedReset ??= await machine.resetCrossSigning();
            return consumeRequest(preparedReset.uploadSigningKeysRequest);
        },
        commitIdentityReset: async () => {
            using reset = preparedReset;
            preparedReset = undefined;
            if (!reset) {
                throw new Error('commitIdentityReset was called without prepareIdentityReset on this port');
            }

            // Whoever made the reset necessary may know the previous backup key.
            await machine.deleteSecretsFromInbox(SecretName.BackupKey);
            await generateBackupKey(machine);
            return consumeRequest(await reset.commit());
        },
        generateRecoveryKey: () => Promise.resolve(generateRecoveryKey()),
        encryptSecrets: (recoveryKey) => encryptSecrets(machine, recoveryKey),
        importIdentityKeys: (access) => importIdentityKeys(machine, access),
        describeNewBackup: ({shouldReplaceKey}) => describeNewBackup(machine, shouldReplaceKey),
        activateBackup: ({backup, access}) => activateBackup(machine, backup, access),
        createBackupUpload: () => createBackupUpload(machine),
        importBackedUpKeys: (keys) => importBackedUpKeys(machine, keys),
    };
}
