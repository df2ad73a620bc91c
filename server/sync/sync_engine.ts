/**
 * The long poll behind Matrix's `/sync` and the socket's `sync`.
 *
 * A response is a function of two stream positions: the client's token and the head. Rooms, states and memberships are all
 * read as of a position, so the response is consistent however many commits happen while it is built, and any process can
 * continue from its token. The user's feed says what changed in between, so an incremental sync reads only that, and
 * usually from memory.
 */
import {parseSyncToken} from '#stream/sync_token';
import {MatrixError} from '@chancery/protocol/errors';

import {listDeviceListChanges} from './device_updates.ts';
import {FeedRegistry} from './feed_registry.ts';
import {listChangedRoomIds, loadRoomRanges} from './room_ranges.ts';
import {buildSyncResult} from './sync_response.ts';

import type {SyncToken} from '#stream/sync_token';
import type {StreamHead} from '#stream/types';
import type {DeviceListChanges} from './device_updates.ts';
import type {SyncDependencies, SyncRequest} from './types.ts';
import type {SyncResponse} from '@chancery/protocol/sync';

const MAX_TIMEOUT_MS = 300_000;

export type SyncOutcome = {
    response: SyncResponse;
    hasMoreRooms: boolean;

    /** True if the request's token is from before a database restore, so that the response is an initial sync. */
    isReset: boolean;
};

function isWithinStream({epoch, position, toDevicePosition}: SyncToken, head: StreamHead): boolean {
    return epoch === head.epoch && position <= head.position && toDevicePosition <= position;
}

export class SyncEngine {
    readonly #dependencies: SyncDependencies;
    readonly #feeds: FeedRegistry;

    constructor(dependencies: SyncDependencies) {
        this.#dependencies = dependencies;
        this.#feeds = new FeedRegistry(dependencies);
    }

    /** Resolves as soon as there are updates, or without any at the timeout or when `signal` aborts. */
    async waitForUpdates(request: SyncRequest, signal: AbortSignal): Promise<SyncOutcome> {
        const {stream} = this.#dependencies;
        const since = request.since === undefined ? undefined : parseSyncToken(request.since);
        const timeoutMs = request.fullState ? 0 : Math.min(request.timeoutMs, MAX_TIMEOUT_MS);
        const deadline = performance.now() + timeoutMs;

        // A request that waits learns of other processes' commits when they are announced. Any other must look for them.
        if (!since || timeoutMs === 0 || !isWithinStream(since, stream.head)) {
            await stream.refresh();
        }

        let outcome: SyncOutcome | undefined;
        while (!outcome) {
            outcome = await this.#feeds.withFeed(request.requester.userId, async (feed, head) => {
                const token = since && isWithinStream(since, head) ? since : undefined;
                const {response, hasUpdates, hasMoreRooms} = await buildSyncResult(this.#dependencies, request, {feed, head, token});
                const remainingMs = Math.ceil(deadline - performance.now());
                if (hasUpdates || remainingMs <= 0 || signal.aborted) {
                    return {response, hasMoreRooms, isReset: token !== since};
                }
                await feed.waitForChange(head.position, remainingMs, signal);
                return undefined;
            });
        }
        return outcome;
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
            const roomRanges = await loadRoomRanges(dependencies, range, await listChangedRoomIds(dependencies.database, range));
            return listDeviceListChanges(dependencies, range, roomRanges);
        });
    }
}
