import {encodeCanonicalJson} from '#rooms/protocol/canonical_json';
import {encodeSignedPart, getSignatures, verifyJsonSignature} from '#rooms/protocol/json_signing';
import {MatrixError} from '@chancery/protocol/errors';

import type {CrossSigningKey, DeviceKeys} from './schemas.ts';

/** A new key is under 1 KB and grows by about 120 bytes per signature. The limit bounds what one key adds to a query. */
const MAX_KEY_BYTES = 32_768;
const ED25519_SIGNATURE_PATTERN = /^[A-Za-z0-9+/]{86}(==)?$/;

export type SignedKey = DeviceKeys | CrossSigningKey;

/** Signatures by the ID of the key that made them. */
export type KeySignatures = Array<[keyId: string, signature: string]>;

/** Compares everything that a signature covers. */
export function isSameKey(left: object, right: object | undefined): boolean {
    return right !== undefined && encodeSignedPart(left) === encodeSignedPart(right);
}

/** Lists the signatures on `value` that `signingKey` has made and that are valid. */
export function listValidSignatures(value: object, signingKey: SignedKey): KeySignatures {
    const signatures = getSignatures(value, signingKey.user_id);
    return Object.entries(signingKey.keys).flatMap(([keyId, publicKey]): KeySignatures => {
        const signature = signatures.get(keyId) ?? '';
        const isValid = ED25519_SIGNATURE_PATTERN.test(signature) && verifyJsonSignature(value, signingKey.user_id, keyId, publicKey);
        return isValid ? [[keyId, signature]] : [];
    });
}

export function mergeSignatures<Key extends SignedKey>(key: Key, signerId: string, signatures: KeySignatures): Key {
    return {...key, signatures: {...key.signatures, [signerId]: {...key.signatures?.[signerId], ...Object.fromEntries(signatures)}}};
}

/** Throws if `key` is too large, or has no canonical form and so could not be verified by any client. */
export function encodeKeyJson(key: unknown): string {
    const json = encodeCanonicalJson(key);
    if (Buffer.byteLength(json) > MAX_KEY_BYTES) {
        throw new MatrixError(413, 'M_TOO_LARGE', `A key with its signatures exceeds ${MAX_KEY_BYTES} bytes`);
    }
    return json;
}

/** Omits `unsigned`, which only the server may fill. */
export function serializeKey(key: SignedKey): string {
    return encodeKeyJson({...key, unsigned: undefined});
}
