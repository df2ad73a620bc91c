/** The rows of the remote device list cache. Every change runs in a stream write, which serialises them across processes. */
import {Any, LessThanOrEqual} from 'typeorm';

import {RemoteDeviceListEntity} from '#database/entities/federated_devices';
import {prepareStatement} from '#database/sql';
import {getRetryDelayMs} from '#utils/backoff';

import type {RemoteDeviceList} from '#database/entities/federated_devices';
import type {SqlExecutor} from '#database/sql';
import type {PublishedKeys} from '#keys/local_keys';
import type {StreamTransaction} from '#stream/types';

/** Bounds the time for which an update that never arrived leaves a list outdated. */
const REFRESH_INTERVAL_MS = 6 * 3_600_000;
const MAX_LISTS_PER_REFRESH = 250;

const SELECT_DUE_SERVERS = prepareStatement('SELECT DISTINCT server_name FROM remote_device_lists WHERE refresh_ts <= $1');

const INSERT_EMPTY_LISTS = `
    INSERT INTO remote_device_lists (user_id, server_name, revision, refresh_ts) SELECT unnest($1::text[]), $2, gen_random_uuid(), $3
    ON CONFLICT DO NOTHING
`;

const INVALIDATE_LISTS = `
    UPDATE remote_device_lists SET keys_json = NULL, revision = gen_random_uuid(), refresh_ts = 0 WHERE user_id = ANY ($1)
`;

const STORE_KEYS = `
    UPDATE remote_device_lists AS stored SET keys_json = fetched.keys_json, failure_count = 0, refresh_ts = $4
    FROM unnest($1::text[], $2::uuid[], $3::text[]) AS fetched (user_id, revision, keys_json)
    JOIN remote_device_lists AS previous USING (user_id, revision)
    WHERE stored.user_id = fetched.user_id
    RETURNING stored.user_id, (previous.failure_count > 0 OR previous.keys_json <> fetched.keys_json) IS TRUE AS was_outdated
`;

export function loadLists({manager}: SqlExecutor, userIds: string[]): Promise<RemoteDeviceList[]> {
    return manager.findBy(RemoteDeviceListEntity, {userId: Any(userIds)});
}

export function loadDueLists({manager}: SqlExecutor, serverName: string): Promise<RemoteDeviceList[]> {
    return manager.find(RemoteDeviceListEntity, {where: {serverName, refreshTs: LessThanOrEqual(Date.now())}, take: MAX_LISTS_PER_REFRESH});
}

export async function listDueServers(executor: SqlExecutor): Promise<string[]> {
    return (await executor.query<{server_name: string}>(SELECT_DUE_SERVERS, [Date.now()])).map((row) => row.server_name);
}

/** The caller fetches the lists, so they are not due. Otherwise the worker would fetch them too, and overwrite the result. */
export async function insertEmptyLists(transaction: StreamTransaction, serverName: string, userIds: string[]): Promise<void> {
    await transaction.query(INSERT_EMPTY_LISTS, [userIds, serverName, Date.now() + REFRESH_INTERVAL_MS]);
}

export async function invalidateLists(transaction: StreamTransaction, userIds: string[]): Promise<void> {
    await transaction.query(INVALIDATE_LISTS, [userIds]);
}

export async function deleteLists({manager}: StreamTransaction, userIds: string[]): Promise<void> {
    await manager.delete(RemoteDeviceListEntity, {userId: Any(userIds)});
}

/** Skips a list that was invalidated after `lists` were read. Returns the users of whom clients may hold an outdated list. */
export async function storeKeys(transaction: StreamTransaction, lists: RemoteDeviceList[], keysByUser: Map<string, PublishedKeys>) {
    const rows = await transaction.query<{user_id: string; was_outdated: boolean}>(STORE_KEYS, [
        lists.map(({userId}) => userId),
        lists.map(({revision}) => revision),
        lists.map(({userId}) => JSON.stringify(keysByUser.get(userId))),
        Date.now() + REFRESH_INTERVAL_MS,
    ]);
    return rows.filter((row) => row.was_outdated).map((row) => row.user_id);
}

export async function recordFailure({manager}: StreamTransaction, lists: RemoteDeviceList[]): Promise<void> {
    const failureCount = lists.reduce((maximum, list) => Math.max(maximum, list.failureCount), 0) + 1;
    const refreshTs = Date.now() + getRetryDelayMs(failureCount);
    await manager.update(RemoteDeviceListEntity, {userId: Any(lists.map(({userId}) => userId))}, {failureCount, refreshTs});
}
