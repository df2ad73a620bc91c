import {createPrivateKey, createPublicKey, sign, verify, type KeyObject} from 'node:crypto';
import {promisify} from 'node:util';

import {LRUCache} from 'lru-cache';

import {isJsonObject} from '@chancery/protocol/events';

import {encodeCanonicalJson} from './canonical_json.ts';

import type {Signatures} from './pdu.ts';

export type SigningKey = {
    serverName: string;
    keyId: string;
    privateKey: KeyObject;

    /** Unpadded Base64. */
    publicKey: string;
};

type Signed = {signatures: Signatures};

const PUBLIC_KEY_BYTES = 32;

/** The DER header that turns a 32-byte Ed25519 seed into a PKCS #8 document (RFC 8410). */
const PKCS8_ED25519_HEADER = Buffer.from('302e020100300506032b657004220420', 'hex');

const verifyAsync = promisify(verify);

const publicKeyCache = new LRUCache<string, KeyObject>({
    max: 1_000,
    memoMethod: (base64Url) => createPublicKey({format: 'jwk', key: {kty: 'OKP', crv: 'Ed25519', x: base64Url}}),
});

export function removeBase64Padding(base64: string): string {
    return base64.replace(/={1,2}$/, '');
}

export function createSigningKey(serverName: string, keyId: string, seed: Buffer): SigningKey {
    const privateKey = createPrivateKey({format: 'der', type: 'pkcs8', key: Buffer.concat([PKCS8_ED25519_HEADER, seed])});
    const publicKeyBytes = createPublicKey(privateKey).export({format: 'der', type: 'spki'}).subarray(-PUBLIC_KEY_BYTES);
    return {serverName, keyId, privateKey, publicKey: removeBase64Padding(publicKeyBytes.toString('base64'))};
}

export function signText(text: string, key: SigningKey): string {
    return removeBase64Padding(sign(null, Buffer.from(text), key.privateKey).toString('base64'));
}

function importPublicKey(publicKey: string): KeyObject | undefined {
    const keyBytes = Buffer.from(publicKey, 'base64');
    return keyBytes.length === PUBLIC_KEY_BYTES ? publicKeyCache.memo(keyBytes.toString('base64url')) : undefined;
}

/** `signature` and `publicKey` are Base64. A malformed one fails the check. */
export function verifyTextSignature(text: string, signature: string, publicKey: string): boolean {
    const key = importPublicKey(publicKey);
    return key !== undefined && verify(null, Buffer.from(text), key, Buffer.from(signature, 'base64'));
}

/** `verifyTextSignature` on the thread pool, so that many checks use several cores and do not block the event loop. */
export async function verifyTextSignatureAsync(text: string, signature: string, publicKey: string): Promise<boolean> {
    const key = importPublicKey(publicKey);
    return key !== undefined && verifyAsync(null, Buffer.from(text), key, Buffer.from(signature, 'base64'));
}

export function encodeSignedPart(value: object): string {
    return encodeCanonicalJson({...value, signatures: undefined, unsigned: undefined});
}

/** Returns the Ed25519 signatures that `signerName` has put on `value`, by key ID. */
export function getSignatures(value: {signatures?: unknown}, signerName: string): Map<string, string> {
    const {signatures} = value;
    const signaturesByKeyId = isJsonObject(signatures) && Object.hasOwn(signatures, signerName) ? signatures[signerName] : undefined;
    const result = new Map<string, string>();
    for (const [keyId, signature] of Object.entries(isJsonObject(signaturesByKeyId) ? signaturesByKeyId : {})) {
        if (keyId.startsWith('ed25519:') && typeof signature === 'string') {
            result.set(keyId, signature);
        }
    }
    return result;
}

export function addSignature(signatures: Signatures | undefined, key: SigningKey, signature: string): Signatures {
    return {...signatures, [key.serverName]: {...signatures?.[key.serverName], [key.keyId]: signature}};
}

export function signJson<Value extends object>(value: Value & Partial<Signed>, key: SigningKey): Value & Signed {
    return {...value, signatures: addSignature(value.signatures, key, signText(encodeSignedPart(value), key))};
}

/** Throws `M_BAD_JSON` if `value` has no canonical form. */
export function verifyJsonSignature(value: object, signerName: string, keyId: string, publicKey: string): boolean {
    const signature = getSignatures(value, signerName).get(keyId);
    return signature !== undefined && verifyTextSignature(encodeSignedPart(value), signature, publicKey);
}
