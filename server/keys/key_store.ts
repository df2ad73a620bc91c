/** Reads and writes the device keys and cross-signing keys of local users. A stored key includes its owner's signatures. */
import {CrossSigningKeyEntity, DeviceKeysEntity} from '#database/entities/keys';
import {prepareStatement} from '#database/sql';

import {serializeKey} from './signed_keys.ts';

import type {CrossSigningUsage} from '#database/entities/keys';
import type {SqlExecutor} from '#database/sql';
import type {CrossSigningKey, DeviceKeys} from './schemas.ts';

const SELECT_DEVICE_KEYS = prepareStatement(`
    SELECT key_json, display_name FROM device_keys JOIN devices USING (user_id, device_id) WHERE user_id = ANY ($1)
`);

const SELECT_CROSS_SIGNING_KEYS = prepareStatement('SELECT user_id, usage, key_json FROM cross_signing_keys WHERE user_id = ANY ($1)');

type CrossSigningKeyRow = {user_id: string; usage: CrossSigningUsage; key_json: string};

/** The cross-signing keys of one user. */
export type Identity = Partial<Record<CrossSigningUsage, CrossSigningKey>>;

/** Each result carries the name of its device in `unsigned`. */
export async function loadDeviceKeys(executor: SqlExecutor, userIds: string[]): Promise<DeviceKeys[]> {
    const rows = await executor.query<{key_json: string; display_name: string | null}>(SELECT_DEVICE_KEYS, [userIds]);
    return rows.map((row) => ({...JSON.parse(row.key_json) as DeviceKeys, unsigned: {device_display_name: row.display_name ?? undefined}}));
}

export async function storeDeviceKeys({manager}: SqlExecutor, keys: DeviceKeys): Promise<void> {
    const row = {userId: keys.user_id, deviceId: keys.device_id, keyJson: serializeKey(keys)};
    await manager.upsert(DeviceKeysEntity, row, ['userId', 'deviceId']);
}

export async function loadIdentities(executor: SqlExecutor, userIds: string[]): Promise<Map<string, Identity>> {
    const identities = new Map<string, Identity>();
    for (const row of await executor.query<CrossSigningKeyRow>(SELECT_CROSS_SIGNING_KEYS, [userIds])) {
        identities.set(row.user_id, {...identities.get(row.user_id), [row.usage]: JSON.parse(row.key_json) as CrossSigningKey});
    }
    return identities;
}

export async function loadIdentity(executor: SqlExecutor, userId: string): Promise<Identity> {
    return (await loadIdentities(executor, [userId])).get(userId) ?? {};
}

export async function storeCrossSigningKey({manager}: SqlExecutor, usage: CrossSigningUsage, key: CrossSigningKey): Promise<void> {
    await manager.upsert(CrossSigningKeyEntity, {userId: key.user_id, usage, keyJson: serializeKey(key)}, ['userId', 'usage']);
}

export async function deleteIdentity({manager}: SqlExecutor, userId: string): Promise<void> {
    await manager.delete(CrossSigningKeyEntity, {userId});
}
