import {z} from 'zod';

import {encodeCanonicalJson} from '#rooms/protocol/canonical_json';
import {signJson, verifyJsonSignature, type SigningKey} from '#rooms/protocol/json_signing';

import type {RemoteServerKey} from '#database/entities/federation';

const DAY_MS = 86_400_000;
const PUBLISHED_VALIDITY_MS = DAY_MS;

/** Matrix caps the validity that a server can claim, so that a stolen key cannot be made valid for ever. */
const MAX_ACCEPTED_VALIDITY_MS = 7 * DAY_MS;
const MAX_CURRENT_KEYS = 8;
const MAX_RETIRED_KEYS = 100;
const KEY_ID_PATTERN = /^ed25519:[!-~]{1,128}$/;

const verifyKeySchema = z.looseObject({key: z.string().regex(/^[\w+/=-]{1,256}$/)});

/** The response of `GET /_matrix/key/v2/server`. Unknown properties are kept, because the signatures cover them. */
export const keyDocumentSchema = z.looseObject({
    server_name: z.string(),
    valid_until_ts: z.int(),
    verify_keys: z.record(z.string(), verifyKeySchema),
    old_verify_keys: z.record(z.string(), verifyKeySchema.extend({expired_ts: z.int()})).nullish(),
    signatures: z.record(z.string(), z.record(z.string(), z.string())),
});

export type KeyDocument = z.output<typeof keyDocumentSchema>;

export function buildKeyDocument(key: SigningKey): KeyDocument {
    return signJson({
        server_name: key.serverName,
        valid_until_ts: Date.now() + PUBLISHED_VALIDITY_MS,
        verify_keys: {[key.keyId]: {key: key.publicKey}},
        old_verify_keys: {},
    }, key);
}

function listEd25519Keys<Key>(keysById: Record<string, Key>, maxCount: number): Array<[string, Key]> {
    return Object.entries(keysById).filter(([keyId]) => KEY_ID_PATTERN.test(keyId)).slice(0, maxCount);
}

/** Returns the current keys that have signed `document` and, if there is one, the retired keys. */
export function extractKeys(document: KeyDocument, providerName: string): RemoteServerKey[] {
    const serverName = document.server_name;
    const now = Date.now();
    const validUntilTs = Math.min(document.valid_until_ts, now + MAX_ACCEPTED_VALIDITY_MS);
    const currentKeys = listEd25519Keys(document.verify_keys, MAX_CURRENT_KEYS).
        filter(([keyId, {key}]) => verifyJsonSignature(document, serverName, keyId, key)).
        map(([keyId, {key}]) => ({keyId, publicKey: key, validUntilTs, document: encodeCanonicalJson(document)}));
    const retiredKeys = listEd25519Keys(document.old_verify_keys ?? {}, MAX_RETIRED_KEYS).
        map(([keyId, {key, expired_ts: expiredTs}]) => ({keyId, publicKey: key, validUntilTs: Math.min(expiredTs, now), document: null}));
    return currentKeys.length === 0 ? [] : [...retiredKeys, ...currentKeys].map((key) => ({...key, serverName, providerName}));
}
