/** Secret storage, which the wasm module does not expose. The key encoding and the ciphers are those of matrix-js-sdk. */
import {decodeRecoveryKey, encodeRecoveryKey} from 'matrix-js-sdk/lib/crypto-api/recovery-key.js';
import {calculateKeyCheck, SECRET_STORAGE_ALGORITHM_V1_AES, trimTrailingEquals} from 'matrix-js-sdk/lib/secret-storage.js';
import decryptStorageItem from 'matrix-js-sdk/lib/utils/decryptAESSecretStorageItem.js';
import encryptStorageItem from 'matrix-js-sdk/lib/utils/encryptAESSecretStorageItem.js';

import {isJsonObject, type JsonObject} from '@chancery/protocol/events';

import {tryUntrustedInput} from '../untrusted_input.ts';

import type {SecretStorage, SecretStorageAccess} from '../../recovery_messages.ts';

type StorageKey = Uint8Array<ArrayBuffer>;

const KEY_BYTES = 32;

export function generateRecoveryKey(): string {
    const recoveryKey = encodeRecoveryKey(crypto.getRandomValues(new Uint8Array(KEY_BYTES)));
    if (recoveryKey === undefined) {
        throw new Error('encodeRecoveryKey returned no value');
    }
    return recoveryKey;
}

/** Ignores white space, dashes and the invisible format characters that documents and password managers insert. */
function parseRecoveryKey(recoveryKey: string): StorageKey {
    return decodeRecoveryKey(recoveryKey.replace(/[\s\p{Cf}\p{Pd}]/gu, ''));
}

/** The Matrix specification accepts any key for a description without `iv` and `mac`. */
async function matchesDescription(key: StorageKey, {iv, mac}: JsonObject): Promise<boolean> {
    if (typeof iv !== 'string' || typeof mac !== 'string') {
        return true;
    }
    const check = await tryUntrustedInput(() => calculateKeyCheck(key, iv));
    return check !== undefined && trimTrailingEquals(check.mac) === trimTrailingEquals(mac);
}

export async function findRecoveryKeyError({recoveryKey, storage}: SecretStorageAccess) {
    const key = await tryUntrustedInput(() => parseRecoveryKey(recoveryKey));
    if (!key) {
        return 'malformed_recovery_key';
    }
    return await matchesDescription(key, storage.keyDescription) ? undefined : 'wrong_recovery_key';
}

/** Resolves with undefined if the secret is absent or its MAC is wrong. */
export async function decryptSecret({recoveryKey, storage}: SecretStorageAccess, name: string): Promise<string | undefined> {
    const itemsByKeyId = storage.secrets.find(({type}) => type === name)?.content.encrypted;
    const item = isJsonObject(itemsByKeyId) ? itemsByKeyId[storage.keyId] : undefined;
    if (!isJsonObject(item)) {
        return undefined;
    }
    const payload = {iv: String(item.iv), ciphertext: String(item.ciphertext), mac: String(item.mac)};
    return tryUntrustedInput(() => decryptStorageItem(payload, parseRecoveryKey(recoveryKey), name));
}

export async function createSecretStorage(recoveryKey: string, secretsByName: Record<string, string>): Promise<SecretStorage> {
    const key = parseRecoveryKey(recoveryKey);
    const keyId = crypto.randomUUID();
    const {iv, mac} = await calculateKeyCheck(key);
    const secrets = await Promise.all(Object.entries(secretsByName).map(async ([name, secret]) => {
        return {type: name, content: {encrypted: {[keyId]: await encryptStorageItem(secret, key, name)}}};
    }));
    return {keyId, keyDescription: {algorithm: SECRET_STORAGE_ALGORITHM_V1_AES, iv, mac}, secrets};
}
