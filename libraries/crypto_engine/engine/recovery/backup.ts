/** A backup is used only once its public key equals that of a private key from a trusted source, so the server cannot substitute one. */
import {BackupDecryptionKey, RoomId, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

import {SecretName, type BackedUpKey, type BackupVersion, type SecretStorageAccess} from '../../recovery_messages.ts';
import {consumeRequest} from '../requests.ts';
import {tryUntrustedInput} from '../untrusted_input.ts';

import {decryptSecret} from './secret_storage.ts';

import type {OutgoingRequest} from '../../messages.ts';
import type {JsonObject} from '@chancery/protocol/events';

const BACKUP_ALGORITHM = 'm.megolm_backup.v1.curve25519-aes-sha2';

/** A new key is stored under this version before the server creates its backup, so that a lost response cannot lose the key. */
const PENDING_VERSION = '';

export async function loadBackupKey(machine: OlmMachine): Promise<{privateKey: string; version: string} | undefined> {
    using keys = await machine.getBackupKeys();
    using key = keys.decryptionKey;
    return key && {privateKey: key.toBase64(), version: keys.backupVersion ?? PENDING_VERSION};
}

export async function generateBackupKey(machine: OlmMachine): Promise<{privateKey: string; version: string}> {
    using key = BackupDecryptionKey.createRandomKey();
    await machine.disableBackup();
    await machine.saveBackupDecryptionKey(key, PENDING_VERSION);
    return {privateKey: key.toBase64(), version: PENDING_VERSION};
}

function derivePublicKey(privateKey: string): string {
    using key = BackupDecryptionKey.fromBase64(privateKey);
    using publicKey = key.megolmV1PublicKey;
    return publicKey.publicKeyBase64;
}

export async function describeNewBackup(machine: OlmMachine, shouldReplaceKey: boolean): Promise<{body: JsonObject; isNewKey: boolean}> {
    const storedKey = shouldReplaceKey ? undefined : await loadBackupKey(machine);
    const {privateKey, version} = storedKey ?? await generateBackupKey(machine);

    // With one ASCII field, `JSON.stringify` gives canonical JSON.
    const authData = {public_key: derivePublicKey(privateKey)};
    using signatures = await machine.sign(JSON.stringify(authData));
    return {
        body: {algorithm: BACKUP_ALGORITHM, auth_data: {...authData, signatures: JSON.parse(signatures.asJSON()) as JsonObject}},
        isNewKey: version === PENDING_VERSION,
    };
}

async function findPrivateKey(backup: BackupVersion, candidates: Array<string | undefined>): Promise<string | undefined> {
    for (const candidate of candidates) {
        if (candidate !== undefined && await tryUntrustedInput(() => derivePublicKey(candidate) === backup.publicKey)) {
            return candidate;
        }
    }
    return undefined;
}

export async function activateBackup(machine: OlmMachine, backup: BackupVersion, access?: SecretStorageAccess): Promise<boolean> {
    const storedKey = await loadBackupKey(machine);
    const privateKey = await findPrivateKey(backup, [
        storedKey?.privateKey,
        ...await machine.getSecretsFromInbox(SecretName.BackupKey),
        access && await decryptSecret(access, SecretName.BackupKey),
    ]);
    if (privateKey === undefined || backup.algorithm !== BACKUP_ALGORITHM) {
        return false;
    }

    if (storedKey?.version !== backup.version || storedKey.privateKey !== privateKey) {
        // Also marks every room key as not backed up.
        await machine.disableBackup();
        using key = BackupDecryptionKey.fromBase64(privateKey);
        await machine.saveBackupDecryptionKey(key, backup.version);
        await machine.deleteSecretsFromInbox(SecretName.BackupKey);
    }
    return true;
}

export async function createBackupUpload(machine: OlmMachine): Promise<OutgoingRequest | null> {
    const storedKey = await loadBackupKey(machine);
    if (!storedKey || storedKey.version === PENDING_VERSION) {
        return null;
    }

    // `OlmMachine` keeps the enabled backup only in memory.
    await machine.enableBackupV1(derivePublicKey(storedKey.privateKey), storedKey.version);
    const request = await machine.backupRoomKeys();
    return request ? consumeRequest(request) : null;
}

async function decryptSessions(privateKey: string, keys: BackedUpKey[]): Promise<Map<string, unknown>> {
    using key = BackupDecryptionKey.fromBase64(privateKey);
    const sessions = new Map<string, unknown>();
    for (const {sessionId, ephemeral, mac, ciphertext} of keys) {
        await tryUntrustedInput(() => sessions.set(sessionId, JSON.parse(key.decryptV1(ephemeral, mac, ciphertext))));
    }
    return sessions;
}

export async function importBackedUpKeys(machine: OlmMachine, keys: BackedUpKey[]): Promise<void> {
    const storedKey = await loadBackupKey(machine);
    if (!storedKey) {
        throw new Error('importBackedUpKeys was called before activateBackup');
    }

    for (const roomId of new Set(keys.map((key) => key.roomId))) {
        const sessions = await decryptSessions(storedKey.privateKey, keys.filter((key) => key.roomId === roomId));
        await tryUntrustedInput(async () => {
            using room = new RoomId(roomId);
            (await machine.importBackedUpRoomKeys(new Map([[room, sessions]]), () => undefined, storedKey.version)).free();
        });
    }
}

export async function pushBackupKey(machine: OlmMachine): Promise<void> {
    if (await loadBackupKey(machine)) {
        await machine.pushSecretToVerifiedDevices(SecretName.BackupKey);
    }
}
