/** The form in which an account's devices share a room's grants through account data: signed by the master key. */
import {OwnUserIdentity, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';
import {verifyAsync} from '@noble/ed25519';
import {decodeBase64} from 'matrix-js-sdk/lib/base64.js';

import {consumeIdentifier} from '../identifiers.ts';
import {getPublicMasterKey} from '../identities.ts';
import {tryUntrustedInput} from '../untrusted_input.ts';

import type {Grant} from './grants.ts';
import type {JsonObject} from '@chancery/protocol/events';

/** Most grants of a room have the same pending users, so these are listed once. */
type GrantGroup = {
    pendingUserIds: string[];
    grants: Array<Pick<Grant, 'kind' | 'id' | 'createdTs'>>;
};

type SignaturesByUserId = Record<string, Record<string, string>>;

/** The prefix makes the text invalid JSON, so the signature is not valid for any signed Matrix object. */
function buildSignedText(roomId: string, payload: string): string {
    return `app.chancery.key_grants\n${roomId}\n${payload}`;
}

async function getVerifiedMasterKey(machine: OlmMachine): Promise<string | undefined> {
    using user = machine.userId;
    using identity = await machine.getIdentity(user);
    return identity instanceof OwnUserIdentity && identity.isVerified() ? getPublicMasterKey(identity) : undefined;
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
    const masterKey = await getVerifiedMasterKey(machine);
    const payload = JSON.stringify(groupGrants(grants));
    using signatures = await machine.sign(buildSignedText(roomId, payload));
    const ownSignatures = (JSON.parse(signatures.asJSON()) as SignaturesByUserId)[consumeIdentifier(machine.userId)];
    const signature = masterKey && ownSignatures?.[`ed25519:${masterKey}`];
    return signature ? {payload, signature} : null;
}

/** Resolves with no grants unless the account's verified master key signed `content` for `roomId`. */
export async function readSignedGrants(machine: OlmMachine, roomId: string, content: JsonObject = {}): Promise<Grant[]> {
    const {payload, signature} = content;
    const masterKey = await getVerifiedMasterKey(machine);
    if (masterKey === undefined || typeof payload !== 'string' || typeof signature !== 'string') {
        return [];
    }

    const signedBytes = new TextEncoder().encode(buildSignedText(roomId, payload));
    if (!await tryUntrustedInput(() => verifyAsync(decodeBase64(signature), signedBytes, decodeBase64(masterKey)))) {
        return [];
    }
    return (JSON.parse(payload) as GrantGroup[]).flatMap(({pendingUserIds, grants}) => {
        return grants.map((grant) => ({...grant, pendingUserIds, earlyUserIds: []}));
    });
}
