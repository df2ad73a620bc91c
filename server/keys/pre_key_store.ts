/**
 * Stores the one-time and fallback keys ("pre-keys") of local devices.
 *
 * Every change runs in a stream write, and the stream serialises the writes of all processes, so two claims never see the same
 * unclaimed key. A claimed key is marked rather than deleted: a client that missed the response to its upload repeats it, and
 * that must not make the key available again.
 */

import {FallbackKeyEntity, OneTimeKeyEntity} from '#database/entities/keys';
import {prepareStatement} from '#database/sql';
import {MatrixError} from '@chancery/protocol/errors';

import {encodeKeyJson} from './signed_keys.ts';

import type {DeviceAddress} from '#accounts/session';
import type {SqlExecutor} from '#database/sql';
import type {StreamTransaction} from '#stream/types';
import type {KeyClaims, PreKeys} from './schemas.ts';

const OLM_KEY_ALGORITHM = 'signed_curve25519';

// The final SELECT sees the table as it was before the INSERT.
const INSERT_ONE_TIME_KEYS = `
    WITH uploaded AS (
        SELECT * FROM unnest($3::text[], $4::text[]) AS uploaded (key_id, key_json)
    ), inserted AS (
        INSERT INTO one_time_keys AS stored (user_id, device_id, key_id, algorithm, key_json)
        SELECT $1, $2, key_id, split_part(key_id, ':', 1), key_json FROM uploaded
        ON CONFLICT (user_id, device_id, key_id) DO UPDATE
        SET key_json = excluded.key_json, upload_order = excluded.upload_order, claimed_ts = NULL
        WHERE stored.key_json <> excluded.key_json
    )
    SELECT key_id AS conflicting_key_id FROM uploaded, LATERAL (
        SELECT key_json, claimed_ts FROM one_time_keys WHERE user_id = $1 AND device_id = $2 AND key_id = uploaded.key_id LIMIT 1
    ) stored
    WHERE claimed_ts IS NULL AND stored.key_json <> uploaded.key_json
`;

const UPSERT_FALLBACK_KEYS = prepareStatement(`
    INSERT INTO fallback_keys AS stored (user_id, device_id, key_id, algorithm, key_json, is_used)
    SELECT $1, $2, key_id, split_part(key_id, ':', 1), key_json, false FROM unnest($3::text[], $4::text[]) AS uploaded (key_id, key_json)
    ON CONFLICT (user_id, device_id, algorithm) DO UPDATE SET key_id = excluded.key_id, key_json = excluded.key_json, is_used = false
    WHERE (stored.key_id, stored.key_json) <> (excluded.key_id, excluded.key_json)
`);

const CLAIM_KEYS = `
    WITH requested AS (
        SELECT *, (
            SELECT key_id FROM one_time_keys
            WHERE user_id = claim.user_id AND device_id = claim.device_id AND algorithm = claim.algorithm AND claimed_ts IS NULL
            ORDER BY upload_order LIMIT 1
        ) AS oldest_key_id
        FROM unnest($1::text[], $2::text[], $3::text[]) AS claim (user_id, device_id, algorithm)
    ), one_time AS (
        UPDATE one_time_keys AS stored SET claimed_ts = $4 FROM requested
        WHERE (stored.user_id, stored.device_id, stored.key_id) = (requested.user_id, requested.device_id, oldest_key_id)
        RETURNING stored.user_id, stored.device_id, key_id, key_json
    ), fallback AS (
        UPDATE fallback_keys AS stored SET is_used = true FROM requested
        WHERE (stored.user_id, stored.device_id, stored.algorithm) = (requested.user_id, requested.device_id, requested.algorithm)
            AND oldest_key_id IS NULL
        RETURNING stored.user_id, stored.device_id, key_id, key_json
    )
    SELECT * FROM one_time UNION ALL SELECT * FROM fallback
`;

const SELECT_KEY_COUNTS = prepareStatement(`
    SELECT algorithm, count(*) AS key_count, false AS is_fallback FROM one_time_keys
    WHERE user_id = $1 AND device_id = $2 AND claimed_ts IS NULL GROUP BY algorithm
    UNION ALL
    SELECT algorithm, 1, true FROM fallback_keys WHERE user_id = $1 AND device_id = $2 AND NOT is_used
`);

type KeyCountRow = {algorithm: string; key_count: number; is_fallback: boolean};
type ClaimedKeyRow = {user_id: string; device_id: string; key_id: string; key_json: string};

export type KeyCounts = {
    oneTimeKeyCounts: Record<string, number>;
    unusedFallbackKeyTypes: string[];
};

/** Keys by user ID, device ID and key ID. */
export type ClaimedKeys = Record<string, Record<string, Record<string, unknown>>>;

function buildUploadParameters({userId, deviceId}: DeviceAddress, keys: PreKeys): unknown[] {
    return [userId, deviceId, [...keys.keys()], [...keys.values()].map(encodeKeyJson)];
}

/** The Olm count is reported even when it is zero, because some clients read a missing count as unchanged. */
export async function countKeys(executor: SqlExecutor, {userId, deviceId}: DeviceAddress): Promise<KeyCounts> {
    const rows = await executor.query<KeyCountRow>(SELECT_KEY_COUNTS, [userId, deviceId]);
    const oneTimeKeyCounts = rows.filter((row) => !row.is_fallback).map((row) => [row.algorithm, row.key_count] as const);
    return {
        oneTimeKeyCounts: {[OLM_KEY_ALGORITHM]: 0, ...Object.fromEntries(oneTimeKeyCounts)},
        unusedFallbackKeyTypes: rows.filter((row) => row.is_fallback).map((row) => row.algorithm),
    };
}

export async function storeOneTimeKeys(transaction: StreamTransaction, device: DeviceAddress, keys: PreKeys): Promise<void> {
    const [conflict] = await transaction.query<{conflicting_key_id: string}>(INSERT_ONE_TIME_KEYS, buildUploadParameters(device, keys));
    if (conflict) {
        throw new MatrixError(400, 'M_INVALID_PARAM', `One-time key ${conflict.conflicting_key_id} already exists with another value`);
    }
    transaction.notify('key_counts', device.userId);
}

export async function storeFallbackKeys(transaction: StreamTransaction, device: DeviceAddress, keys: PreKeys): Promise<void> {
    if (new Set(keys.keys().map((keyId) => keyId.split(':')[0])).size < keys.size) {
        throw new MatrixError(400, 'M_INVALID_PARAM', 'Expected at most one fallback key per algorithm');
    }
    await transaction.query(UPSERT_FALLBACK_KEYS, buildUploadParameters(device, keys));
    transaction.notify('key_counts', device.userId);
}

export async function deletePreKeys(transaction: StreamTransaction, {userId, deviceId}: DeviceAddress): Promise<void> {
    await transaction.manager.delete(OneTimeKeyEntity, {userId, deviceId});
    await transaction.manager.delete(FallbackKeyEntity, {userId, deviceId});
    transaction.notify('key_counts', userId);
}

/** Hands out each device's oldest one-time key, or its fallback key if it has none. */
export async function claimPreKeys(transaction: StreamTransaction, claims: KeyClaims): Promise<ClaimedKeys> {
    const requests = [...claims].flatMap(([userId, devices]) => (
        [...devices].map(([deviceId, algorithm]) => ({userId, deviceId, algorithm}))
    ));
    const rows = await transaction.query<ClaimedKeyRow>(CLAIM_KEYS, [
        requests.map(({userId}) => userId),
        requests.map(({deviceId}) => deviceId),
        requests.map(({algorithm}) => algorithm),
        Date.now(),
    ]);

    const claimedKeys: ClaimedKeys = {};
    for (const [userId, userRows] of Map.groupBy(rows, (row) => row.user_id)) {
        const entries = userRows.map((row) => [row.device_id, {[row.key_id]: JSON.parse(row.key_json) as unknown}] as const);
        claimedKeys[userId] = Object.fromEntries(entries);
        transaction.notify('key_counts', userId);
    }
    return claimedKeys;
}
