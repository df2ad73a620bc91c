/**
 * Keeps this process's view of the stream current.
 *
 * Each batch appends its changes to `stream_log`. The follower reads that log when a notification arrives, on a timer,
 * and on request, so a lost notification only delays an update. A process that falls behind the retained log resets
 * its subscribers.
 */
import {prepareStatement} from '#database/sql';
import {startPeriodicTask} from '#utils/periodic_task';

import type {Database} from '#database/database';
import type {StreamChange, StreamHead, StreamSubscriber, StreamUpdate} from './types.ts';
import type {PoolClient} from 'pg';
import type {Logger} from 'pino';
import type {QueryRunner} from 'typeorm';

export const NOTIFICATION_CHANNEL = 'chancery_stream';

const POLL_INTERVAL_MS = 500;
const RETAINED_POSITION_COUNT = 50_000;
const PRUNE_INTERVAL_POSITIONS = 5_000;

const READ_LOG = prepareStatement(`
    SELECT epoch, position, (
        SELECT coalesce(json_agg(log ORDER BY log.position), '[]')
        FROM stream_log log
        WHERE counter.position > $1 AND log.position > $1 AND log.position <= counter.position
    ) AS entries
    FROM stream_counter counter
    WHERE id = 1
`);

type LogRow = StreamHead & {entries: Array<{position: number; previous_position: number; changes: string}>};

export class StreamFollower {
    head: StreamHead = {epoch: '', position: Number.MAX_SAFE_INTEGER};

    readonly #database: Database;
    readonly #logger: Logger;
    readonly #subscribers = new Set<StreamSubscriber>();
    #listener: {runner: QueryRunner; client: PoolClient} | undefined;
    #periodicTasks: AsyncDisposable[] = [];
    #activeRead: Promise<unknown> = Promise.resolve();
    #queuedRead: Promise<void> | undefined;
    #localCommit: Promise<unknown> | undefined;
    #prunedPosition = 0;

    constructor(database: Database, logger: Logger) {
        this.#database = database;
        this.#logger = logger;
    }

    async start(): Promise<void> {
        await this.#listen();
        await this.refresh();
        this.#periodicTasks = [
            startPeriodicTask({name: 'pollStream', intervalMs: POLL_INTERVAL_MS, run: () => this.#poll()}, this.#logger),
            startPeriodicTask({name: 'checkListener', intervalMs: POLL_INTERVAL_MS, run: () => this.#checkListener()}, this.#logger),
        ];
    }

    async stop(): Promise<void> {
        await Promise.all(this.#periodicTasks.map((task) => task[Symbol.asyncDispose]()));
        this.#listener?.client.removeAllListeners('notification');
        await this.#listener?.runner.release();
        await this.#activeRead;
    }

    subscribe(subscriber: StreamSubscriber): void {
        this.#subscribers.add(subscriber);
    }

    /** Concurrent callers share one query, which starts after the last of them has called. */
    refresh(): Promise<void> {
        if (!this.#queuedRead) {
            this.#queuedRead = this.#activeRead.then(() => {
                this.#queuedRead = undefined;
                return this.#readLog();
            });
            this.#activeRead = Promise.allSettled([this.#queuedRead]);
        }
        return this.#queuedRead;
    }

    /** Brings the subscribers exactly to `lockedHead`, which cannot advance while the caller holds the counter lock. */
    async advanceTo(lockedHead: StreamHead): Promise<void> {
        if (!this.#isAtHead(lockedHead)) {
            await this.refresh();
        }
        if (!this.#isAtHead(lockedHead)) {
            this.#reset(lockedHead);
        }
    }

    /** Defers log processing until `commit` settles, so that this process's own batch is not taken for another's. */
    trackLocalCommit(commit: Promise<void>): Promise<void> {
        this.#localCommit = Promise.allSettled([commit]);
        return commit;
    }

    publish(update: StreamUpdate): void {
        this.head = {epoch: this.head.epoch, position: update.position};
        this.#subscribers.forEach((subscriber) => subscriber.onUpdate(update));
    }

    #isAtHead({epoch, position}: StreamHead): boolean {
        return this.head.epoch === epoch && this.head.position === position;
    }

    #reset(head: StreamHead): void {
        this.head = head;
        this.#subscribers.forEach((subscriber) => subscriber.onReset());
    }

    async #readLog(): Promise<void> {
        const [{entries, ...head}] = await this.#database.query(READ_LOG, [this.head.position]) as [LogRow];

        // An optimistic commit may be waiting for the lock of another process, which must not delay readers.
        if (this.#isAtHead(head)) {
            return;
        }
        await this.#localCommit;

        for (const entry of entries) {
            if (head.epoch === this.head.epoch && entry.previous_position === this.head.position) {
                this.publish({position: entry.position, changes: JSON.parse(entry.changes) as StreamChange[], isLocal: false});
            }
        }
        if (head.epoch !== this.head.epoch || head.position > this.head.position) {
            this.#reset(head);
        }
    }

    async #listen(): Promise<void> {
        const runner = this.#database.dataSource.createQueryRunner();
        const client = await runner.connect() as PoolClient;
        this.#listener = {runner, client};
        client.on('notification', ({payload}) => {
            this.#handleNotification(Number(payload)).catch(this.#logReadFailure);
        });
        await runner.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
    }

    async #handleNotification(position: number): Promise<void> {
        await this.#localCommit;
        if (position > this.head.position) {
            await this.refresh();
        }
    }

    /** TypeORM releases a query runner whose connection has failed. Repeating LISTEN keeps a working one from counting as silent. */
    async #checkListener(): Promise<void> {
        if (this.#listener?.runner.isReleased) {
            await this.#listen();
        }
        await this.#listener?.client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
    }

    async #poll(): Promise<void> {
        await this.refresh();

        const obsoletePosition = this.head.position - RETAINED_POSITION_COUNT;
        if (obsoletePosition >= this.#prunedPosition + PRUNE_INTERVAL_POSITIONS) {
            await this.#database.query('DELETE FROM stream_log WHERE position <= $1', [obsoletePosition]);
            this.#prunedPosition = obsoletePosition;
        }
    }

    readonly #logReadFailure = (error: unknown): void => {
        this.#logger.warn({err: error}, 'Reading the stream log failed; the next poll retries');
    };
}
