/**
 * Delivers pushes to gateways, in order for each pusher and at least once.
 *
 * Nothing is queued when an event is sent. Each pusher stores a stream position and reads the events after it, so the event
 * store is the queue. Every process observes every commit and wakes the pushers that it concerns. A lease lets one of them
 * send, and that one runs again if it was woken meanwhile. Polling finds retries and the leases of a process that has stopped.
 */
import {Semaphore} from 'async-mutex';
import {LRUCache} from 'lru-cache';

import {getRetryDelayMs} from '#utils/backoff';
import {KeyedWorker} from '#utils/keyed_worker';

import {
    leasePusher,
    listDuePusherIds,
    listLaggingPusherIds,
    listPusherIdsBySubject,
    storeFailure,
    storeProgress,
} from './delivery_store.ts';
import {GATEWAY_TIMEOUT_MS, postToGateway} from './gateway_request.ts';
import {buildNextPush} from './next_push.ts';

import type {Metrics} from '#metrics/metrics';
import type {HttpClient} from '#network/http_client';
import type {ChangeKind, StreamChange} from '#stream/types';
import type {LeasedPusher} from './delivery_store.ts';
import type {PushSources} from './next_push.ts';
import type {Pushers} from './pushers.ts';
import type {PushPayload} from '@chancery/protocol/push_api';
import type {Logger} from 'pino';

type SenderDependencies = PushSources & {httpClient: HttpClient; logger: Logger; metrics?: Metrics; pushers: Pushers};

const LEASE_DURATION_MS = 2 * GATEWAY_TIMEOUT_MS;
const MAX_CACHED_SUBJECTS = 20_000;

/** A message to a large room wakes many pushers, which must leave the connection pool to requests. */
const MAX_DATABASE_CONCURRENCY = 2;

const WAKING_KINDS = new Set<ChangeKind>(['membership', 'pusher', 'receipt', 'room']);

export class PushSender {
    readonly #dependencies: SenderDependencies;
    readonly #worker: KeyedWorker;
    readonly #databaseSemaphore = new Semaphore(MAX_DATABASE_CONCURRENCY);

    /** Keyed by room ID or user ID. A commit that concerns no pusher thereby costs no query. */
    readonly #pusherIdsBySubject = new LRUCache<string, Promise<string[]>>({max: MAX_CACHED_SUBJECTS});
    #hasMissedChanges = true;

    constructor(dependencies: SenderDependencies) {
        this.#dependencies = dependencies;
        this.#worker = new KeyedWorker({
            logger: dependencies.logger.child({queue: 'push'}),
            listDueKeys: () => this.#listDuePusherIds(),
            processNext: (pusherId) => this.#sendNextPush(pusherId),
        });
    }

    start(): void {
        this.#dependencies.stream.subscribe({
            onUpdate: ({changes}) => this.#handleChanges(changes),
            onReset: () => this.#handleMissedChanges(),
        });
        this.#worker.start();
    }

    stop(): Promise<void> {
        return this.#worker.stop();
    }

    #handleMissedChanges(): void {
        this.#pusherIdsBySubject.clear();
        this.#hasMissedChanges = true;
    }

    #handleChanges(changes: StreamChange[]): void {
        const hasMembershipChange = changes.some(({kind}) => kind === 'membership');
        if (changes.some(({kind}) => kind === 'pusher')) {
            this.#pusherIdsBySubject.clear();
        }
        for (const {key} of changes.filter(({kind}) => WAKING_KINDS.has(kind))) {
            if (hasMembershipChange) {
                this.#pusherIdsBySubject.delete(key);
            }
            void this.#wakePushers(this.#getPusherIds(key));
        }
    }

    #getPusherIds(subjectId: string): Promise<string[]> {
        const pusherIds = this.#pusherIdsBySubject.get(subjectId) ??
            this.#databaseSemaphore.runExclusive(() => listPusherIdsBySubject(this.#dependencies.database, subjectId));
        this.#pusherIdsBySubject.set(subjectId, pusherIds);
        return pusherIds;
    }

    async #wakePushers(pusherIds: Promise<string[]>): Promise<void> {
        try {
            (await pusherIds).forEach((pusherId) => this.#worker.wake(pusherId));
        } catch (error) {
            this.#dependencies.logger.warn({err: error}, 'Looking up pushers failed; the next poll retries');
            this.#handleMissedChanges();
        }
    }

    async #listDuePusherIds(): Promise<string[]> {
        const {database} = this.#dependencies;
        if (this.#hasMissedChanges) {
            this.#hasMissedChanges = false;
            await this.#wakePushers(listLaggingPusherIds(database));
        }
        return listDuePusherIds(database);
    }

    async #sendNextPush(pusherId: string): Promise<boolean> {
        const {database} = this.#dependencies;
        const push = await this.#databaseSemaphore.runExclusive(async () => {
            const lease = await leasePusher(database, pusherId, LEASE_DURATION_MS);
            return lease && {lease, ...await buildNextPush(this.#dependencies, lease)};
        });
        if (!push || (push.payload && !await this.#deliverPayload(push.lease, push.payload))) {
            return false;
        }
        await storeProgress(database, push.lease, push.progress, push.hasMore);
        return push.hasMore;
    }

    /** Resolves to whether the gateway accepted `payload`. If not, the pusher is backing off or deleted. */
    async #deliverPayload(lease: LeasedPusher, payload: PushPayload): Promise<boolean> {
        const {database, httpClient, logger, metrics, pushers} = this.#dependencies;
        try {
            const {isRejected} = await postToGateway(httpClient, lease, payload);
            metrics?.pushes.inc({outcome: isRejected ? 'rejected' : 'accepted'});
            if (isRejected) {
                await pushers.deletePusher(lease.userId, lease.pusher);
            }
            return !isRejected;
        } catch (error) {
            const failureCount = lease.failureCount + 1;
            metrics?.pushes.inc({outcome: 'failed'});
            logger.warn({err: error, pusherId: lease.pusherId, failureCount}, 'A push failed and will be retried');
            await storeFailure(database, lease, getRetryDelayMs(failureCount));
            return false;
        }
    }
}
