/**
 * A durable cache of the keys of remote users, so that clients can encrypt for them while their server is unreachable.
 *
 * A server must announce changes only for users who are joined to a room that this server is in. Only those "tracked" users are
 * cached, and any other user is queried each time. An announcement invalidates the list instead of patching it, so the order,
 * repetition and loss of earlier announcements do not matter. A worker fetches the lists that are invalid or old, and tells
 * clients to query again if they were given a failure or an outdated list.
 */
import {DEFAULT_REMOTE_TIMEOUT_MS} from '#keys/key_directory';
import {ServerDeniedError} from '#organisation/policy';
import {KeyedWorker} from '#utils/keyed_worker';
import {MatrixError} from '@chancery/protocol/errors';

import {
    deleteLists,
    insertEmptyLists,
    invalidateLists,
    listDueServers,
    loadDueLists,
    loadLists,
    recordFailure,
    storeKeys,
} from './device_list_store.ts';
import {listSharingServers} from './shared_rooms.ts';

import type {RemoteDeviceList} from '#database/entities/federated_devices';
import type {SqlExecutor} from '#database/sql';
import type {DeviceLists} from '#keys/device_lists';
import type {KeyLookup, PublishedKeys} from '#keys/local_keys';
import type {Infrastructure} from '#services';
import type {OutboundKeyRequests} from './outbound_key_requests.ts';

type Dependencies = Infrastructure & {deviceLists: DeviceLists; outboundRequests: OutboundKeyRequests};

export class DeviceListCache {
    readonly #dependencies: Dependencies;
    readonly #worker: KeyedWorker;

    constructor(dependencies: Dependencies) {
        const {database, logger, policy} = dependencies;
        this.#dependencies = dependencies;
        this.#worker = new KeyedWorker({
            logger,
            listDueKeys: async () => policy.filterAllowedServers(await listDueServers(database)),
            processNext: (serverName) => this.#refreshDueLists(serverName),
        });
    }

    start(): void {
        this.#worker.start();
    }

    stop(): Promise<void> {
        return this.#worker.stop();
    }

    /** `userIds` belong to `serverName`. */
    async getPublishedKeys(serverName: string, userIds: string[], timeoutMs: number): Promise<KeyLookup> {
        const lists = await this.#loadTrackedLists(serverName, userIds);
        if (!await this.#dependencies.policy.isServerAllowed(serverName)) {
            return this.#denyLookup(serverName, userIds, lists);
        }

        const cachedKeys = new Map(lists.flatMap(({userId, keysJson}) => (
            keysJson === null ? [] : [[userId, JSON.parse(keysJson) as PublishedKeys]]
        )));
        const missingIds = userIds.filter((userId) => !cachedKeys.has(userId));
        if (missingIds.length === 0) {
            return {keysByUser: cachedKeys};
        }

        const lookup = await this.#fetchKeys(serverName, missingIds, timeoutMs);
        await this.#storeLookup(lists.filter(({keysJson}) => keysJson === null), lookup);
        return {...lookup, keysByUser: new Map([...cachedKeys, ...lookup.keysByUser])};
    }

    /** Ignores a user who is neither joined nor invited to a room of a local user, so that a peer cannot fill the tables. */
    invalidateUser(userId: string): Promise<void> {
        const {deviceLists, settings, stream} = this.#dependencies;
        return stream.write(async (transaction) => {
            if ((await listSharingServers(transaction, [userId], ['join', 'invite'])).get(userId).has(settings.serverName)) {
                await invalidateLists(transaction, [userId]);
                await deviceLists.recordChange(transaction, {userId});
            }
        });
    }

    async #filterTrackedUsers(executor: SqlExecutor, userIds: string[]): Promise<string[]> {
        const serversByUser = await listSharingServers(executor, userIds, ['join']);
        return userIds.filter((userId) => serversByUser.get(userId).has(this.#dependencies.settings.serverName));
    }

    /** Inserts the missing rows, so that an announcement during the first request has a revision to replace. */
    async #loadTrackedLists(serverName: string, userIds: string[]): Promise<RemoteDeviceList[]> {
        const {database, stream} = this.#dependencies;
        const trackedIds = await this.#filterTrackedUsers(database, userIds);
        const lists = await loadLists(database, trackedIds);
        if (lists.length === trackedIds.length) {
            return lists;
        }
        await stream.write((transaction) => insertEmptyLists(transaction, serverName, trackedIds));
        return loadLists(database, trackedIds);
    }

    /** Reports the users as having no devices, because clients would otherwise repeat the query before every message. */
    async #denyLookup(serverName: string, userIds: string[], lists: RemoteDeviceList[]): Promise<KeyLookup> {
        if (lists.length > 0) {
            await this.#dependencies.stream.write(async (transaction) => {
                await recordFailure(transaction, lists);
                await invalidateLists(transaction, userIds);
            });
        }
        return {keysByUser: new Map(userIds.map((userId) => [userId, {devices: []}])), failure: new ServerDeniedError(serverName)};
    }

    async #fetchKeys(serverName: string, userIds: string[], timeoutMs: number): Promise<KeyLookup> {
        try {
            return {keysByUser: await this.#dependencies.outboundRequests.queryKeys(serverName, userIds, timeoutMs)};
        } catch (error) {
            if (!(error instanceof MatrixError)) {
                throw error;
            }
            return {keysByUser: new Map(), failure: error};
        }
    }

    async #storeLookup(lists: RemoteDeviceList[], {keysByUser, failure}: KeyLookup): Promise<void> {
        const {deviceLists, stream} = this.#dependencies;
        if (lists.length === 0) {
            return;
        }

        await stream.write(async (transaction) => {
            if (failure) {
                await recordFailure(transaction, lists);
                return;
            }
            for (const userId of await storeKeys(transaction, lists, keysByUser)) {
                await deviceLists.recordChange(transaction, {userId});
            }
        });
    }

    async #refreshDueLists(serverName: string): Promise<boolean> {
        const {database, stream} = this.#dependencies;
        const lists = await loadDueLists(database, serverName);
        const userIds = lists.map(({userId}) => userId);
        const trackedIds = new Set(await this.#filterTrackedUsers(database, userIds));
        const untrackedIds = userIds.filter((userId) => !trackedIds.has(userId));

        if (untrackedIds.length > 0) {
            await stream.write((transaction) => deleteLists(transaction, untrackedIds));
        } else if (lists.length > 0) {
            await this.#storeLookup(lists, await this.#fetchKeys(serverName, userIds, DEFAULT_REMOTE_TIMEOUT_MS));
        }
        return lists.length > 0;
    }
}
