/**
 * Reads a peer's response to a key query or claim. Only the users and devices of the request are looked up, so a peer cannot
 * supply keys for anyone else. A malformed key is omitted, and the other keys are kept.
 */
import {z} from 'zod';

import {crossSigningKeySchema, deviceKeysSchema, preKeysSchema} from '#keys/schemas';
import {encodeKeyJson} from '#keys/signed_keys';
import {createMapSchema} from '#utils/map_schema';

import type {CrossSigningUsage} from '#database/entities/keys';
import type {PublishedKeys} from '#keys/local_keys';
import type {ClaimedKeys} from '#keys/pre_key_store';
import type {CrossSigningKey, DeviceKeys, KeyClaims} from '#keys/schemas';
import type {SignedKey} from '#keys/signed_keys';

const MAX_DEVICES_PER_USER = 1_000;

const lenientMapSchema = createMapSchema(z.string(), z.unknown()).catch(() => new Map());
const valuesByDeviceSchema = createMapSchema(z.string(), lenientMapSchema);

export const queryResponseSchema = z.object({
    device_keys: valuesByDeviceSchema,
    master_keys: lenientMapSchema.optional(),
    self_signing_keys: lenientMapSchema.optional(),
});

export const claimResponseSchema = z.object({one_time_keys: valuesByDeviceSchema});

function isEncodableKey(key: unknown): boolean {
    try {
        encodeKeyJson(key);
        return true;
    } catch {
        return false;
    }
}

/** Keeps only what the owner has signed, and only the owner's signatures. */
function sanitiseKey<Key extends SignedKey>(key: Key, userId: string): Key | undefined {
    const sanitisedKey = {...key, signatures: {[userId]: key.signatures?.[userId] ?? {}}, unsigned: undefined};
    return key.user_id === userId && isEncodableKey(sanitisedKey) ? sanitisedKey : undefined;
}

function parseDevices(valuesByDeviceId: Iterable<[string, unknown]>, userId: string): DeviceKeys[] {
    const devices = [...valuesByDeviceId].slice(0, MAX_DEVICES_PER_USER).flatMap(([deviceId, value]) => {
        const device = deviceKeysSchema.safeParse(value).data;
        return device?.device_id === deviceId ? sanitiseKey(device, userId) ?? [] : [];
    });
    return devices.sort((first, second) => (first.device_id < second.device_id ? -1 : 1));
}

function parseCrossSigningKey(value: unknown, userId: string, usage: CrossSigningUsage): CrossSigningKey | undefined {
    const key = crossSigningKeySchema.safeParse(value).data;
    return key?.usage.includes(usage) ? sanitiseKey(key, userId) : undefined;
}

/** A user whom the response omits has no keys. */
export function selectPublishedKeys(response: z.output<typeof queryResponseSchema>, userIds: string[]): Map<string, PublishedKeys> {
    return new Map(userIds.map((userId) => [userId, {
        devices: parseDevices(response.device_keys.get(userId) ?? [], userId),
        masterKey: parseCrossSigningKey(response.master_keys?.get(userId), userId, 'master'),
        selfSigningKey: parseCrossSigningKey(response.self_signing_keys?.get(userId), userId, 'self_signing'),
    }]));
}

function parsePreKey(value: unknown, algorithm: string): Record<string, unknown> | undefined {
    const entry = preKeysSchema.safeParse(value).data?.entries().find(([keyId]) => keyId.startsWith(`${algorithm}:`));
    return entry && isEncodableKey(entry) ? Object.fromEntries([entry]) : undefined;
}

export function selectClaimedKeys(response: z.output<typeof claimResponseSchema>, claims: KeyClaims): ClaimedKeys {
    return Object.fromEntries([...claims].map(([userId, algorithmsByDeviceId]) => {
        const entries = [...algorithmsByDeviceId].flatMap(([deviceId, algorithm]) => {
            const key = parsePreKey(response.one_time_keys.get(userId)?.get(deviceId), algorithm);
            return key ? [[deviceId, key] as const] : [];
        });
        return [userId, Object.fromEntries(entries)];
    }));
}
