/**
 * Makes a restored database safe to serve. Devices and other servers remember what happened after the backup, so each step
 * invalidates something that they would otherwise take to be current. Every step is repeatable, and the marker is set last.
 */
import {loadLatestDeviceUpdates} from '#federation/devices/device_announcer';
import {listActiveMembers} from '#federation/devices/shared_rooms';
import {COMMAND_LINE_ACTOR, recordAudit} from '#organisation/audit_log';
import {createServices} from '#services';

import {markRestoreAsFinished} from './restore_marker.ts';

import type {SqlExecutor} from '#database/sql';
import type {ServerDependencies, Services} from '#services';

/** The timeout for serving is too short for statements that process whole tables. */
const DATABASE_TIMEOUT_MS = 3_600_000;

const STORE_DEVICE_UPDATES = `
    UPDATE latest_device_updates stored SET content_json = renewed.content_json
    FROM unnest($1::text[], $2::text[]) AS renewed (user_id, content_json) WHERE stored.user_id = renewed.user_id
`;

/** An update without a predecessor makes a peer fetch the user's whole list, which replaces the newer one that it has cached. */
async function restartDeviceUpdateChains(transaction: SqlExecutor): Promise<void> {
    const updates = await loadLatestDeviceUpdates(transaction, await listActiveMembers(transaction));
    const contents = [...updates.values()].map((update) => JSON.stringify({...update, stream_id: Date.now(), prev_id: []}));
    await transaction.query(STORE_DEVICE_UPDATES, [[...updates.keys()], contents]);
}

/** Stream positions will repeat, so no sync token or sliding sync connection of the old epoch may continue. */
async function startNewEpoch(transaction: SqlExecutor): Promise<void> {
    await transaction.query('UPDATE stream_counter SET epoch = left(gen_random_uuid()::text, 8)');
}

/**
 * A device deletes a one-time key once it is used, and could not decrypt a second use. Fallback keys are reusable and keep an
 * offline device reachable, so they stay, and their devices are asked for new ones.
 */
async function invalidatePreKeys(transaction: SqlExecutor): Promise<void> {
    await transaction.query('TRUNCATE one_time_keys');
    await transaction.query('UPDATE fallback_keys SET is_used = true');
}

/** A device uploads each room key once per version. A new version of the same backup key makes it upload the lost keys again. */
async function renewKeyBackupVersions(transaction: SqlExecutor): Promise<void> {
    await transaction.query('UPDATE key_backups SET version = gen_random_uuid() WHERE NOT is_deleted');
}

/** Each may have been used since the backup. */
async function deleteSingleUseCredentials(transaction: SqlExecutor): Promise<void> {
    await transaction.query('TRUNCATE auth_challenges, login_rendezvous, login_tokens, mailed_codes, sso_flows');
}

/** An S3 bucket is not rewound with the database, so it lacks the entries that were evicted since the backup. */
async function clearMediaCache({media}: Services, transaction: SqlExecutor): Promise<void> {
    const entries = await transaction.query<{blob_id: string}>('DELETE FROM media WHERE cache_access_ts IS NOT NULL RETURNING blob_id');
    await media.blobs.releaseBlobs(transaction, entries.map((entry) => entry.blob_id));
}

export async function finishRestore({settings, logger}: ServerDependencies): Promise<void> {
    await using resources = new AsyncDisposableStack();
    const services = await createServices({settings: {...settings, databaseTimeoutMs: DATABASE_TIMEOUT_MS}, logger}, resources);

    await services.stream.write(async (transaction) => {
        await restartDeviceUpdateChains(transaction);
        await services.federatedDevices.resumeContact(transaction, () => true);
    });
    await services.database.runTransaction(async (transaction) => {
        await startNewEpoch(transaction);
        await invalidatePreKeys(transaction);
        await renewKeyBackupVersions(transaction);
        await deleteSingleUseCredentials(transaction);
        await clearMediaCache(services, transaction);
        await recordAudit(transaction, COMMAND_LINE_ACTOR, {action: 'backup_restored'});
        await markRestoreAsFinished(transaction);
    });

    // A dump holds no planner statistics.
    await services.database.query('ANALYZE');
}
