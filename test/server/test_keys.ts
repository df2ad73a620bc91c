import {randomBytes} from 'node:crypto';

import {createSigningKey, removeBase64Padding, signJson} from '@chancery/server/rooms/protocol/json_signing';

import {V3} from './http_client.ts';

import type {TestUser} from './test_user.ts';
import type {SigningKey} from '@chancery/server/rooms/protocol/json_signing';

export const OLM_KEY_ALGORITHM = 'signed_curve25519';

function generateCurveKey(): string {
    return removeBase64Padding(randomBytes(32).toString('base64'));
}

/** A cross-signing key has no `keyName`: it is named after its public key. */
export function generateSigningKey(userId: string, keyName?: string): SigningKey {
    const key = createSigningKey(userId, '', randomBytes(32));
    return {...key, keyId: `ed25519:${keyName ?? key.publicKey}`};
}

export function generateDeviceKeys({userId, deviceId}: TestUser) {
    const signingKey = generateSigningKey(userId, deviceId);
    const deviceKeys = signJson({
        user_id: userId,
        device_id: deviceId,
        algorithms: ['m.olm.v1.curve25519-aes-sha2', 'm.megolm.v1.aes-sha2'],
        keys: {[`curve25519:${deviceId}`]: generateCurveKey(), [signingKey.keyId]: signingKey.publicKey},
    }, signingKey);
    return {signingKey, deviceKeys};
}

/** Generates one-time or fallback keys, by key ID. */
export function generatePreKeys(names: Array<string | number>) {
    return Object.fromEntries(names.map((name) => [`${OLM_KEY_ALGORITHM}:${name}`, {key: generateCurveKey(), signatures: {}}]));
}

/** `body` is the body of `POST /keys/device_signing/upload`. */
export function generateIdentity({userId}: TestUser) {
    const [masterKey, selfSigningKey, userSigningKey] = Array.from({length: 3}, () => generateSigningKey(userId));
    const describeKey = (key: SigningKey, usage: string) => ({user_id: userId, usage: [usage], keys: {[key.keyId]: key.publicKey}});
    const body = {
        master_key: describeKey(masterKey, 'master'),
        self_signing_key: signJson(describeKey(selfSigningKey, 'self_signing'), masterKey),
        user_signing_key: signJson(describeKey(userSigningKey, 'user_signing'), masterKey),
    };
    return {masterKey, selfSigningKey, userSigningKey, body};
}

export async function publishDeviceKeys(user: TestUser) {
    const device = generateDeviceKeys(user);
    await user.post(`${V3}/keys/upload`, {device_keys: device.deviceKeys});
    return device;
}

export async function publishIdentity(user: TestUser) {
    const identity = generateIdentity(user);
    await user.post(`${V3}/keys/device_signing/upload`, {...identity.body, auth: user.buildPasswordAuth()});
    return identity;
}

export function queryKeys(requester: TestUser, {userId}: {userId: string}, deviceIds: string[] = []) {
    return requester.post(`${V3}/keys/query`, {device_keys: {[userId]: deviceIds}});
}

/** Resolves to the claimed key under its key ID, or to undefined if the device has none. */
export async function claimKey(requester: TestUser, {userId, deviceId}: TestUser) {
    const response = await requester.post(`${V3}/keys/claim`, {one_time_keys: {[userId]: {[deviceId]: OLM_KEY_ALGORITHM}}});
    return response.one_time_keys[userId]?.[deviceId];
}
