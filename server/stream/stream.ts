import {StreamFollower} from './follower.ts';
import {StreamWriter} from './writer.ts';

import type {Database} from '#database/database';
import type {Metrics} from '#metrics/metrics';
import type {StreamHead, StreamSubscriber, StreamWrite} from './types.ts';
import type {Logger} from 'pino';

/** The one ordered stream of durable changes that all server processes share. */
export class Stream {
    readonly #follower: StreamFollower;
    readonly #writer: StreamWriter;

    constructor({database, logger, metrics}: {database: Database; logger: Logger; metrics?: Metrics}) {
        this.#follower = new StreamFollower(database, logger);
        this.#writer = new StreamWriter(database, this.#follower, metrics);
    }

    /** The last commit that this process has observed. All earlier positions are committed too. */
    get head(): StreamHead {
        return this.#follower.head;
    }

    start(): Promise<void> {
        return this.#follower.start();
    }

    /** Commits the waiting writes and releases the listening connection. */
    async stop(): Promise<void> {
        await this.#writer.waitUntilIdle();
        await this.#follower.stop();
    }

    /** Resolves with the result of `write` after its batch has committed. If `write` throws, it stores nothing. */
    write<Result>(write: StreamWrite<Result>): Promise<Result> {
        return this.#writer.write(write, {isIdempotent: false});
    }

    /**
     * Like `write`, but first attempts `write` without locking the counter. If that attempt runs a statement or fails in any way,
     * `write` runs again under the lock, and must then recognise its own earlier commit.
     */
    writeIdempotent<Result>(write: StreamWrite<Result>): Promise<Result> {
        return this.#writer.write(write, {isIdempotent: true});
    }

    /** Resolves once `head` and all subscribers reflect every commit, by any process, that preceded the call. */
    refresh(): Promise<void> {
        return this.#follower.refresh();
    }

    subscribe(subscriber: StreamSubscriber): void {
        this.#follower.subscribe(subscriber);
    }
}
