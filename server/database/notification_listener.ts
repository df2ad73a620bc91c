import {setTimeout as sleep} from 'node:timers/promises';

import {escapeIdentifier} from 'pg';

import type {Database} from './database.ts';
import type {Notification, PoolClient} from 'pg';
import type {Logger} from 'pino';
import type {QueryRunner} from 'typeorm';

const RECONNECT_DELAY_MS = 500;

export type ChannelSubscriber = {
    onNotification: (payload: string) => void;

    /** Called when listening resumes after a lost connection. Notifications sent in between were missed. */
    onReconnect: () => void;
};

/** Holds the one `LISTEN` connection of a process and reconnects it. A process also receives its own notifications. */
export class NotificationListener {
    readonly #database: Database;
    readonly #logger: Logger;
    readonly #subscribers = new Map<string, ChannelSubscriber>();
    #queryRunner?: QueryRunner;
    #reconnection?: Promise<void>;
    #isStopped = false;

    constructor({database, logger}: {database: Database; logger: Logger}) {
        this.#database = database;
        this.#logger = logger;
    }

    async start(): Promise<void> {
        const queryRunner = this.#database.dataSource.createQueryRunner();
        try {
            const client = await queryRunner.connect() as PoolClient;
            for (const channel of this.#subscribers.keys()) {
                await queryRunner.query(`LISTEN ${escapeIdentifier(channel)}`);
            }
            client.on('notification', ({channel, payload = ''}: Notification) => this.#subscribers.get(channel)?.onNotification(payload));
            client.once('end', () => {
                this.#queryRunner = undefined;
                this.#reconnection = this.#reconnect();
            });
            this.#queryRunner = queryRunner;
        } catch (error) {
            await queryRunner.release();
            throw error;
        }
    }

    /** A channel has one subscriber. Publish with `SELECT pg_notify(channel, payload)`. */
    async subscribe(channel: string, subscriber: ChannelSubscriber): Promise<void> {
        this.#subscribers.set(channel, subscriber);
        await this.#queryRunner?.query(`LISTEN ${escapeIdentifier(channel)}`);
    }

    async stop(): Promise<void> {
        this.#isStopped = true;
        this.#subscribers.clear();
        await this.#reconnection;
        await this.#queryRunner?.release();
    }

    async #reconnect(): Promise<void> {
        while (!this.#isStopped && !this.#queryRunner) {
            try {
                await this.start();
            } catch (error) {
                this.#logger.warn({err: error}, 'Cannot reconnect the database notification listener');
                await sleep(RECONNECT_DELAY_MS);
            }
        }
        for (const subscriber of this.#subscribers.values()) {
            subscriber.onReconnect();
        }
    }
}
