/**
 * The long poll behind Matrix's `/sync`, sliding sync and the socket's `sync`.
 *
 * A response is a function of two stream positions: the client's token and the head. Rooms, states and memberships are all
 * read as of a position, so the response is consistent however many commits happen while it is built, and any process can
 * continue from its token. The user's feed says what changed in between, so an incremental sync reads only that, and
 * usually from memory.
 */
import {Semaphore} from 'async-mutex';

import {parseSyncToken} from '#stream/sync_token';
import {MatrixError} from '@chancery/protocol/errors';

import {isInboxKnownEmpty, listDeviceListChanges} from './device_updates.ts';
import {FeedRegistry} from './feed_registry.ts';
import {PreferenceCache} from './preferences.ts';
import {listChangedRoomIds, loadRoomRanges} from './room_ranges.ts';
import {createUnknownPosError, loadConnection, saveConnection} from './sliding/connection_store.ts';
import {buildSlidingResult} from './sliding/sliding_response.ts';
import {buildSyncResult} from './sync_response.ts';
import {UnreadCounter} from './unread_counts.ts';

import type {SyncToken} from '#stream/sync_token';
import type {StreamHead} from '#stream/types';
import type {DeviceListChanges} from './device_updates.ts';
import type {SlidingSyncRequest} from './sliding/types.ts';
import type {SyncDependencies, SyncRequest, SyncServices} from './types.ts';
import type {UserFeed} from './user_feed.ts';
import type {SyncResponse} from '@chancery/protocol/sync';

const MAX_TIMEOUT_MS = 300_000;

type SyncOutcome = {
    response: SyncResponse;
    hasMoreRooms: boolean;

    /** True if the request's token is from before a database restore, so that the response is an initial sync. */
    isReset: boolean;
};

type PollOptions = {
    userId: string;
    since?: SyncToken;
    timeoutMs: number;
    signal: AbortSignal;

    /** True if a result would have no updates, so that the poll can wait without building one. */
    isUpToDate?: (feed: UserFeed, head: StreamHead) => boolean;
};

function isWithinStream({epoch, position, toDevicePosition}: SyncToken, head: StreamHead): boolean {
    return epoch === head.epoch && position <= head.position && toDevicePosition <= position;
}

function isCoveredByFeed(since: SyncToken | undefined, feed: UserFeed): since is SyncToken {
    return since?.roomOffset === 0 && since.position >= feed.createdPosition;
}

export class SyncEngine {
    readonly #dependencies: SyncServices;
    readonly #feeds: FeedRegistry;

    /** Limits the syncs that the feed cannot serve, so that thousands of reconnecting clients leave the pool's queue short. */
    readonly #catchUpSemaphore: Semaphore;

    constructor(dependencies: SyncDependencies) {
        const caches = {preferenceCache: new PreferenceCache(dependencies), unreadCounter: new UnreadCounter(dependencies)};
        this.#dependencies = {...dependencies, ...caches};
        this.#feeds = new FeedRegistry(dependencies);
        this.#catchUpSemaphore = new Semaphore(dependencies.settings.databasePoolSize);
    }

    /** Resolves as soon as there are updates, or without any at the timeout or when `signal` aborts. */
    async waitForUpdates(request: SyncRequest, signal: AbortSignal): Promise<SyncOutcome> {
        const since = request.since === undefined ? undefined : parseSyncToken(request.since);
        const {userId, deviceId} = request.requester;
        const isUpToDate = (feed: UserFeed, head: StreamHead) => isCoveredByFeed(since, feed) && isWithinStream(since, head) &&
            feed.lastPosition <= since.position && isInboxKnownEmpty(feed, deviceId);
        const options = {userId, since, timeoutMs: request.fullState ? 0 : request.timeoutMs, signal, isUpToDate};
        return this.#pollFeed(options, async (feed, head) => {
            const token = since && isWithinStream(since, head) ? since : undefined;
            return {...await buildSyncResult(this.#dependencies, request, {feed, head, token}), isReset: token !== since};
        });
    }

    /** Waits like `waitForUpdates`, and resolves to the body of a sliding sync response. */
    async waitForSlidingUpdates(request: SlidingSyncRequest, signal: AbortSignal): Promise<object> {
        const {database} = this.#dependencies;
        const connection = await loadConnection(database, request);
        const options = {userId: request.requester.userId, since: connection?.since, timeoutMs: request.timeoutMs, signal};
        const result = await this.#pollFeed(options, (feed, head) => {
            if (connection && !isWithinStream(connection.since, head)) {
                throw createUnknownPosError();
            }
            return buildSlidingResult(this.#dependencies, request, {feed, head, connection});
        });
        return {pos: await saveConnection(database, request, {...result, previous: connection}), ...result.response};
    }

    async listDeviceListChanges(userId: string, fromToken: string, toToken: string): Promise<DeviceListChanges> {
        const dependencies = this.#dependencies;
        const [since, end] = [parseSyncToken(fromToken), parseSyncToken(toToken)];
        await dependencies.stream.refresh();
        return this.#feeds.withFeed(userId, async (feed, head) => {
            if (!isWithinStream(since, head) || !isWithinStream(end, head)) {
                throw new MatrixError(400, 'M_INVALID_PARAM', 'from and to must be sync tokens of the current epoch');
            }

            const range = {feed, since, upTo: Math.max(since.position, end.position)};
            const roomIds = await listChangedRoomIds(dependencies.database, range, since.position);
            return listDeviceListChanges(dependencies, range, await loadRoomRanges(dependencies, range, roomIds));
        });
    }

    /** Calls `buildResult` after each change of the user's feed, until a result has updates or the wait is over. */
    async #pollFeed<Result extends {hasUpdates: boolean}>(
        {userId, since, timeoutMs, signal, isUpToDate}: PollOptions,
        buildResult: (feed: UserFeed, head: StreamHead) => Promise<Result>,
    ): Promise<Result> {
        const {metrics, stream} = this.#dependencies;
        const deadline = performance.now() + Math.min(timeoutMs, MAX_TIMEOUT_MS);
        const canWait = () => performance.now() < deadline && !signal.aborted;

        // A request that waits learns of other processes' commits when they are announced. Any other must look for them.
        if (!since || timeoutMs === 0 || !isWithinStream(since, stream.head)) {
            await stream.refresh();
        }

        let finalResult: Result | undefined;
        while (!finalResult) {
            finalResult = await this.#feeds.withFeed(userId, async (feed, head) => {
                if (!canWait() || !isUpToDate?.(feed, head)) {
                    const result = await this.#limitCatchUp(feed, since, () => buildResult(feed, head));
                    if (result.hasUpdates || !canWait()) {
                        return result;
                    }
                }
                metrics?.waitingSyncs.inc();
                await feed.waitForChange(head.position, Math.max(Math.ceil(deadline - performance.now()), 0), signal);
                metrics?.waitingSyncs.dec();
                return undefined;
            });
        }
        return finalResult;
    }

    /** Users with fewer pending syncs go first, so that one user cannot keep the others waiting. */
    #limitCatchUp<Result>(feed: UserFeed, since: SyncToken | undefined, buildResult: () => Promise<Result>): Promise<Result> {
        return isCoveredByFeed(since, feed) ? buildResult() : this.#catchUpSemaphore.runExclusive(buildResult, 1, -feed.referenceCount);
    }
}
