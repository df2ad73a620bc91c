/**
 * Counts unread notifications when a client syncs, so that sending an event costs nothing per member.
 *
 * A process remembers the unread notifications of each user and room, and the position up to which it has evaluated the push
 * rules. An incremental sync evaluates only the new events, which are in memory, and queries receipts only after one has moved.
 * The user's current push rules apply, so a changed rule also changes the count of earlier events.
 */
import {LRUCache} from 'lru-cache';

import {evaluateNotifications, isNotificationRead, listOwnEventMarks, loadReceiptMarks} from '#push/notifications';
import {listLiveEntries} from '#rooms/store/history_queries';
import {EventType} from '@chancery/protocol/events';
import {MAIN_THREAD_ID, NO_THREAD_ID} from '@chancery/protocol/read_state';

import type {Notification, NotificationRecipient, ReceiptMark} from '#push/notifications';
import type {Preferences} from './preferences.ts';
import type {RoomRange, SyncDependencies} from './types.ts';
import type {UserFeed} from './user_feed.ts';
import type {JoinedRoomUpdate, NotificationCounts} from '@chancery/protocol/sync';

/** Bounds both the events that one sync evaluates in a room, and the room's count. */
export const MAX_UNREAD_EVENTS = 100;

/** Counted in notifications and receipts. */
const MAX_CACHE_SIZE = 300_000;
const ENTRY_OVERHEAD_SIZE = 3;

export type UnreadState = {

    /** Newest first. */
    notifications: Notification[];
    receipts: ReceiptMark[];

    /** The events and receipts are complete up to this position. */
    position: number;
};

export function countNotifications(notifications: Notification[]): NotificationCounts {
    return {notification_count: notifications.length, highlight_count: notifications.filter(({isHighlight}) => isHighlight).length};
}

export function formatUnreadCounts({notifications}: UnreadState, splitsThreads: boolean | undefined): JoinedRoomUpdate {
    if (!splitsThreads) {
        return {unread_notifications: countNotifications(notifications)};
    }

    const threads = Map.groupBy(notifications, ({threadId}) => threadId);
    const threadCounts = [...threads].
        filter(([threadId]) => threadId !== MAIN_THREAD_ID).
        map(([threadId, threadNotifications]) => [threadId, countNotifications(threadNotifications)] as const);
    return {
        unread_notifications: countNotifications(threads.get(MAIN_THREAD_ID) ?? []),
        unread_thread_notifications: threadCounts.length > 0 ? Object.fromEntries(threadCounts) : undefined,
    };
}

export function hasNewReceipt(state: UnreadState | undefined, after: number): boolean {
    return state?.receipts.some(({updatedPosition}) => updatedPosition > after) ?? false;
}

export class UnreadCounter {
    readonly #dependencies: SyncDependencies;
    readonly #cache = new LRUCache<string, UnreadState>({
        maxSize: MAX_CACHE_SIZE,
        sizeCalculation: ({notifications, receipts}) => notifications.length + receipts.length + ENTRY_OVERHEAD_SIZE,
    });

    constructor(dependencies: SyncDependencies) {
        this.#dependencies = dependencies;
        dependencies.stream.subscribe({onUpdate: () => undefined, onReset: () => this.#cache.clear()});
    }

    /** Returns the state of each joined room of `ranges`, by room ID. */
    async getUnreadStates(feed: UserFeed, preferences: Preferences, ranges: RoomRange[]): Promise<Map<string, UnreadState>> {
        const {userId} = feed;
        const recipient = {...preferences, userId};
        const lookups = ranges.filter(({change}) => change.membership === 'join').map((range) => {
            // The position of the join identifies the room, and excludes what was counted during an earlier membership.
            const key = `${range.change.position} ${preferences.rulesHash} ${userId}`;
            const cached = this.#cache.get(key);
            const previous = cached && cached.position <= range.upTo ? cached : undefined;
            const receipts = previous && !feed.mayHaveChanged('receipt', previous.position) ? previous.receipts : undefined;
            return {range, roomId: range.room.roomId, key, previous, receipts};
        });
        const staleRoomIds = lookups.filter(({receipts}) => !receipts).map(({roomId}) => roomId);
        const receiptsByRoom = await loadReceiptMarks(this.#dependencies.database, userId, staleRoomIds);

        return new Map(await Promise.all(lookups.map(async ({range, roomId, key, previous, receipts}) => {
            const state = await this.#advanceState(recipient, range, {
                notifications: previous?.notifications ?? [],
                receipts: receipts ?? receiptsByRoom.get(roomId) ?? [],
                position: previous?.position ?? range.change.position,
            });
            this.#cache.set(key, state);
            return [roomId, state] as const;
        })));
    }

    async #advanceState(recipient: NotificationRecipient, {room, upTo}: RoomRange, previous: UnreadState): Promise<UnreadState> {
        const {database, graph} = this.#dependencies;
        const {receipts} = previous;
        const readPositions = receipts.filter(({threadId}) => threadId === NO_THREAD_ID).map(({position}) => position);
        const entries = await listLiveEntries(database, room, Math.max(previous.position, ...readPositions), upTo, MAX_UNREAD_EVENTS);
        const events = await graph.events.listEvents(entries.map(({eventId}) => eventId));

        const hasRedaction = events.some(({pdu}) => pdu.type === EventType.Redaction);
        const earlier = hasRedaction ? await this.#dropRedacted(previous.notifications) : previous.notifications;
        const candidates = (await evaluateNotifications(graph, recipient, room, events)).concat(earlier);
        const marks = candidates.length > 0 ? [...receipts, ...await listOwnEventMarks(graph, recipient.userId, events)] : [];
        const unread = marks.length > 0 ? candidates.filter((notification) => !isNotificationRead(notification, marks)) : candidates;
        return {notifications: unread.slice(0, MAX_UNREAD_EVENTS), receipts, position: upTo};
    }

    async #dropRedacted(notifications: Notification[]): Promise<Notification[]> {
        const events = await this.#dependencies.graph.events.getEvents(notifications.map(({eventId}) => eventId));
        return notifications.filter(({eventId}) => events.get(eventId)?.redactedBy === undefined);
    }
}
