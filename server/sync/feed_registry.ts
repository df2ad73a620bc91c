import {Semaphore} from 'async-mutex';
import {LRUCache} from 'lru-cache';

import {listMembershipChanges} from '#rooms/membership/membership_queries';
import {SetMultimap} from '#utils/set_multimap';

import {UserFeed} from './user_feed.ts';

import type {Database} from '#database/database';
import type {Stream} from '#stream/stream';
import type {StreamHead, StreamUpdate} from '#stream/types';

/** Counted in membership changes. Feeds that a request is using are not counted, and are never evicted. */
const MAX_IDLE_SIZE = 500_000;
const FEED_OVERHEAD_SIZE = 20;

/** Keeps the pool's queue short when thousands of users connect at once. */
const MAX_CONCURRENT_LOADS = 32;

/** Routes the stream's changes to the feeds of the users who have synced recently on this process. */
export class FeedRegistry {
    readonly #database: Database;
    readonly #stream: Stream;
    readonly #loadSemaphore = new Semaphore(MAX_CONCURRENT_LOADS);
    readonly #feeds = new Map<string, UserFeed>();
    readonly #feedsByJoinedRoom = new SetMultimap<string, UserFeed>();
    readonly #idleFeeds = new LRUCache<string, UserFeed>({
        maxSize: MAX_IDLE_SIZE,
        sizeCalculation: ({membershipChanges}) => Math.min(membershipChanges.length + FEED_OVERHEAD_SIZE, MAX_IDLE_SIZE),
        dispose: (feed, _userId, reason) => reason === 'evict' && this.#closeFeed(feed),
    });

    constructor({database, stream}: {database: Database; stream: Stream}) {
        this.#database = database;
        this.#stream = stream;
        stream.subscribe({
            onUpdate: (update) => this.#routeUpdate(update),
            onReset: () => {
                this.#idleFeeds.clear();
                this.#feeds.forEach((feed) => this.#closeFeed(feed));
            },
        });
    }

    /** Calls `callback` with the user's feed and a stream head up to which the feed is complete. */
    async withFeed<Result>(userId: string, callback: (feed: UserFeed, head: StreamHead) => Promise<Result>): Promise<Result> {
        const feed = this.#feeds.get(userId) ?? new UserFeed(userId, this.#stream.head.position);
        this.#feeds.set(userId, feed);
        this.#idleFeeds.delete(userId);
        feed.referenceCount++;
        try {
            while (feed.needsLoad && !feed.isClosed) {
                feed.activeLoad ??= this.#loadSemaphore.runExclusive(() => this.#loadMemberships(feed)).finally(() => {
                    feed.activeLoad = undefined;
                });
                await feed.activeLoad;
            }
            return await (feed.isClosed ? this.withFeed(userId, callback) : callback(feed, this.#stream.head));
        } finally {
            if (--feed.referenceCount === 0 && !feed.isClosed) {
                this.#idleFeeds.set(userId, feed);
            }
        }
    }

    async #loadMemberships(feed: UserFeed): Promise<void> {
        const {position} = this.#stream.head;
        const changes = await listMembershipChanges(this.#database, feed.userId, feed.membershipChanges.at(-1)?.position ?? 0);
        if (feed.isClosed) {
            return;
        }

        const headPosition = this.#stream.head.position;
        feed.loadedPosition = position;
        for (const change of changes) {
            feed.addMembershipChange(change);
            if (change.membership !== 'join') {
                this.#feedsByJoinedRoom.delete(change.roomId, feed);
                continue;
            }

            // Changes of the room between the join and this subscription were not routed to the feed.
            this.#feedsByJoinedRoom.add(change.roomId, feed);
            if (headPosition > feed.createdPosition) {
                feed.recordRoomChange('room', {roomId: change.roomId, position: headPosition});
                feed.recordChange('ephemeral', headPosition);
                feed.recordChange('room_devices', headPosition);
            }
        }
    }

    #routeUpdate({changes, position}: StreamUpdate): void {
        for (const {kind, key} of changes) {
            if (kind === 'room' || kind === 'ephemeral') {
                const roomChange = {roomId: key, position};
                Iterator.from(this.#feedsByJoinedRoom.get(key)).forEach((feed) => feed.recordRoomChange(kind, roomChange));
            } else if (kind === 'room_devices') {
                Iterator.from(this.#feedsByJoinedRoom.get(key)).forEach((feed) => feed.recordChange(kind, position));
            } else if (kind !== 'event') {
                this.#feeds.get(key)?.recordChange(kind, position);
            }
        }
    }

    #closeFeed(feed: UserFeed): void {
        this.#feeds.delete(feed.userId);
        feed.membershipChangesByRoom.keys().forEach((roomId) => this.#feedsByJoinedRoom.delete(roomId, feed));
        feed.close();
    }
}
