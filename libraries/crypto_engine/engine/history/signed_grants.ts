/** The form in which an account's devices share a room's grants through account data: signed by the master key. */
import {verifyAsync} from '@noble/ed25519';
import {decodeBase64} from 'matrix-js-sdk/lib/base64.js';

import {consumeIdentifier} from '../identifiers.ts';
import {tryUntrustedInput} from '../untrusted_input.ts';

import type {Grant} from './grants.ts';
import type {JsonObject} from '@chancery/protocol/events';
import type {OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

/** Most grants of a room have the same pending users, so these are listed once. */
type GrantGroup = {
    pendingUserIds: string[];
    grants: Array<Pick<Grant, 'kind' | 'id' | 'createdTs'>>;
};

type SignaturesByUserId = Record<string, Record<string, string>>;

const KEY_ID_PREFIX = 'ed25519:';

/** The prefix makes the text invalid JSON, so the signature is not valid for any signed Matrix object. */
function buildSignedText(roomId: string, payload: string): string {
    return `app.chancery.key_grants\n${roomId}\n${payload}`;
}

/** `OlmMachine.sign` uses the device key and, if this device holds it, the master key, whose key ID is its public key. */
async function signWithMasterKey(machine: OlmMachine, text: string): Promise<{publicKey: string; signature: string} | undefined> {
    using signatures = await machine.sign(text);
    const deviceKeyId = KEY_ID_PREFIX + consumeIdentifier(machine.deviceId);
    const ownSignatures = (JSON.parse(signatures.asJSON()) as SignaturesByUserId)[consumeIdentifier(machine.userId)];
    const entry = Object.entries(ownSignatures ?? {}).find(([keyId]) => keyId !== deviceKeyId);
    return entry && {publicKey: entry[0].slice(KEY_ID_PREFIX.length), signature: entry[1]};
}

function groupGrants(grants: Grant[]): GrantGroup[] {
    const groups = new Map<string, GrantGroup>();
    for (const {kind, id, createdTs, pendingUserIds} of grants) {
        const key = JSON.stringify([...pendingUserIds].sort());
        const group = groups.get(key) ?? {pendingUserIds, grants: []};
        group.grants.push({kind, id, createdTs});
        groups.set(key, group);
    }
    return [...groups.values()];
}

/** Resolves with null if this device lacks the private master key. */
export async function signGrants(machine: OlmMachine, roomId: string, grants: Grant[]): Promise<JsonObject | null> {
    const payload = JSON.stringify(groupGrants(grants));
    const result = await signWithMasterKey(machine, buildSignedText(roomId, payload));
    return result ? {payload, signature: result.signature} : null;
}

/** Resolves with no grants unless the master key that this device holds signed `content` for `roomId`. */
export async function readSignedGrants(machine: OlmMachine, roomId: string, content: JsonObject = {}): Promise<Grant[]> {
    const {payload, signature} = content;
    if (typeof payload !== 'string' || typeof signature !== 'string') {
        return [];
    }

    const masterKey = (await signWithMasterKey(machine, ''))?.publicKey;
    const signedBytes = new TextEncoder().encode(buildSignedText(roomId, payload));
    if (!masterKey || !await tryUntrustedInput(() => verifyAsync(decodeBase64(signature), signedBytes, decodeBase64(masterKey)))) {
        return [];
    }
    return (JSON.parse(payload) as GrantGroup[]).flatMap(({pendingUserIds, grants}) => {
        return grants.map((grant) => ({...grant, pendingUserIds, earlyUserIds: []}));
    });
}
