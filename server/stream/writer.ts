/**
 * Commits all waiting writes in one transaction, and acknowledges them only after the commit.
 *
 * The transaction locks the counter row first. That serialises the writers of all processes, so positions have no gaps
 * and appear in commit order, and every cache is exact while a write runs. A write may depend on earlier writes of its
 * batch, so a failure after any effect rolls the batch back and runs the other writes again.
 *
 * A batch of idempotent writes is first attempted optimistically: it runs on the caches without a transaction, and commits
 * with one statement that succeeds only if the counter has not moved. Any failure leads to the locked transaction.
 */
import {createSqlExecutor, prepareStatement} from '#database/sql';
import {MatrixError} from '@chancery/protocol/errors';

import {Batch} from './batch.ts';

import type {Database} from '#database/database';
import type {Metrics} from '#metrics/metrics';
import type {StreamFollower} from './follower.ts';
import type {StreamHead, StreamUpdate, StreamWrite} from './types.ts';
import type {PoolClient} from 'pg';

export const MAX_BATCH_SIZE = 256;

const MAX_QUEUE_LENGTH = 20_000;
const OVERLOAD_RETRY_MS = 1_000;

/** Limits the work wasted while other processes write, or while a client keeps repeating its requests. */
const OPTIMISTIC_RETRY_DELAY_MS = 1_000;

const LOCK_COUNTER = prepareStatement('SELECT epoch, position FROM stream_counter WHERE id = 1 FOR UPDATE');

type QueuedWrite = {

    /** Runs the write, and returns the function that acknowledges its result. */
    run: (batch: Batch) => Promise<() => void>;
    reject: (error: unknown) => void;
    isIdempotent: boolean;
    hasFailedFlush: boolean;
};

/** Aborts a batch whose transaction did not commit. Each of `groups` is retried as a batch of its own. */
class BatchAbortedError extends Error {
    readonly groups: QueuedWrite[][];

    constructor(groups: QueuedWrite[][]) {
        super('The batch was rolled back');
        this.groups = groups.filter((group) => group.length > 0);
    }
}

async function runWrites(batch: Batch, writes: QueuedWrite[]): Promise<Array<() => void>> {
    const acknowledgements = [];
    for (const write of writes) {
        const {effectCount} = batch;
        try {
            acknowledgements.push(await write.run(batch));
        } catch (error) {
            if (batch.effectCount !== effectCount) {
                write.reject(error);
                throw new BatchAbortedError([writes.filter((other) => other !== write)]);
            }

            // The refusal may depend on an earlier write, so it is final only once that write has committed.
            acknowledgements.push(() => write.reject(error));
        }
    }
    return acknowledgements;
}

/**
 * A flush stores the rows of many writes at once, so the write that caused a failure is found by bisection.
 * That write gets one more attempt, because the participants have discarded the cached data that it built on.
 */
async function flushBatch(batch: Batch, writes: QueuedWrite[]): Promise<StreamUpdate | undefined> {
    try {
        return await batch.flush();
    } catch (error) {
        const [write] = writes;
        if (write && writes.length === 1) {
            if (write.hasFailedFlush) {
                throw error;
            }
            write.hasFailedFlush = true;
        }
        const middleIndex = Math.ceil(writes.length / 2);
        throw new BatchAbortedError([writes.slice(0, middleIndex), writes.slice(middleIndex)]);
    }
}

export class StreamWriter {
    readonly #database: Database;
    readonly #follower: StreamFollower;
    readonly #metrics: Metrics | undefined;
    readonly #queue: QueuedWrite[] = [];
    #activeDrain: Promise<void> | undefined;
    #nextOptimisticTime = 0;

    constructor(database: Database, follower: StreamFollower, metrics: Metrics | undefined) {
        this.#database = database;
        this.#follower = follower;
        this.#metrics = metrics;
    }

    write<Result>(write: StreamWrite<Result>, {isIdempotent}: {isIdempotent: boolean}): Promise<Result> {
        const {promise, resolve, reject} = Promise.withResolvers<Result>();
        if (this.#queue.length >= MAX_QUEUE_LENGTH) {
            reject(new MatrixError(429, 'M_LIMIT_EXCEEDED', 'The write queue is full', {retry_after_ms: OVERLOAD_RETRY_MS}));
            return promise;
        }

        const run = async (batch: Batch) => {
            const result = await write(batch);
            return () => resolve(result);
        };
        this.#queue.push({run, reject, isIdempotent, hasFailedFlush: false});
        this.#activeDrain ??= this.#drainQueue();
        return promise;
    }

    async waitUntilIdle(): Promise<void> {
        await this.#activeDrain;
    }

    async #drainQueue(): Promise<void> {
        while (this.#queue.length > 0) {
            const writes = this.#queue.splice(0, MAX_BATCH_SIZE);
            const stopTimer = this.#metrics?.commitDuration.startTimer();
            if (!await this.#tryOptimisticCommit(writes)) {
                await this.#commitWrites(writes, MAX_BATCH_SIZE);
            }
            stopTimer?.();
            this.#metrics?.batchSize.observe(writes.length);
        }
        this.#activeDrain = undefined;
    }

    /** Resolves to true if `writes` were committed and acknowledged. */
    async #tryOptimisticCommit(writes: QueuedWrite[]): Promise<boolean> {
        if (performance.now() < this.#nextOptimisticTime || !writes.every(({isIdempotent}) => isIdempotent)) {
            return false;
        }

        const batch = new Batch({head: this.#follower.head, executor: this.#database, isLocked: false});
        const acknowledgements = [];
        try {
            for (const write of writes) {
                acknowledgements.push(await write.run(batch));
            }
            await this.#awaitCommit(batch, batch.flush());
        } catch {
            // Even a refusal may come from an outdated cache, so only the locked attempt reports errors.
            batch.onRollback();
            this.#nextOptimisticTime = performance.now() + OPTIMISTIC_RETRY_DELAY_MS;
            return false;
        }
        acknowledgements.forEach((acknowledge) => acknowledge());
        return true;
    }

    /** Writes that arrive before the counter is locked are added to `writes`, up to `maxSize`. */
    async #commitWrites(writes: QueuedWrite[], maxSize: number): Promise<void> {
        try {
            const acknowledgements = await this.#runTransaction(writes, maxSize);
            acknowledgements.forEach((acknowledge) => acknowledge());
        } catch (error) {
            if (error instanceof BatchAbortedError) {
                for (const group of error.groups) {
                    await this.#commitWrites(group, group.length);
                }
            } else {
                // The outcome of a failed COMMIT is unknown, so a retry here could store a write twice.
                writes.forEach((write) => write.reject(error));
            }
        }
    }

    async #runTransaction(writes: QueuedWrite[], maxSize: number): Promise<Array<() => void>> {
        const runner = this.#database.dataSource.createQueryRunner();
        let batch: Batch | undefined;
        try {
            const connection = createSqlExecutor(runner, await runner.connect() as PoolClient);
            await runner.startTransaction();
            const [lockedHead] = await connection.query(LOCK_COUNTER) as [StreamHead];
            await this.#follower.advanceTo(lockedHead);
            writes.push(...this.#queue.splice(0, maxSize - writes.length));

            batch = new Batch({head: lockedHead, executor: connection, isLocked: true});
            const acknowledgements = await runWrites(batch, writes);
            const update = await flushBatch(batch, writes);
            await this.#awaitCommit(batch, runner.commitTransaction().then(() => update));
            return acknowledgements;
        } catch (error) {
            batch?.onRollback();

            // A rollback fails only on a broken connection, whose transaction PostgreSQL aborts by itself.
            await Promise.allSettled([runner.rollbackTransaction()]);
            throw error;
        } finally {
            await runner.release();
        }
    }

    #awaitCommit(batch: Batch, commit: Promise<StreamUpdate | undefined>): Promise<void> {
        return this.#follower.trackLocalCommit(commit.then((update) => {
            batch.onCommit();
            if (update) {
                this.#follower.publish(update);
            }
        }));
    }
}
