/**
 * Holds received events that cannot be admitted at once: their ancestors or a signing key must be fetched first, or a join
 * to their room is still in progress. The peer's transaction is acknowledged as soon as they are stored, so slow work in
 * one room delays no other, and neither a failed fetch nor a restart loses an event.
 */

import {prepareStatement} from '#database/sql';
import {FederationError, isInvalidInputError} from '#federation/transport/errors';
import {getRetryDelayMs} from '#utils/backoff';
import {KeyedWorker} from '#utils/keyed_worker';
import {MatrixError} from '@chancery/protocol/errors';

import {processDeferredEvent} from './deferred_events.ts';

import type {InboxItem} from '#database/entities/federation';
import type {RoomFederationDependencies, RoomRequest} from '#federation/rooms/types';

const MAX_ITEMS_PER_ORIGIN = 10_000;
const FULL_INBOX_RETRY_MS = 60_000;

/** With the back-off, a failing event is kept for about a day, and one that waits for a join for about ten minutes. */
const MAX_ATTEMPTS = {failed: 170, waiting: 10, done: 0};

const INSERT_ITEMS = `
    INSERT INTO federation_inbox (origin, room_id, pdu, invite_state)
    SELECT $1, $2, unnest($3::text[]), $4 WHERE (SELECT count(*) FROM federation_inbox WHERE origin = $1) < ${MAX_ITEMS_PER_ORIGIN}
    RETURNING id`;

const SELECT_DUE_ITEM = `
    SELECT origin, room_id AS "roomId", id, pdu, invite_state AS "inviteState", attempt_count AS "attemptCount"
    FROM federation_inbox WHERE origin = $1 AND room_id = $2 AND next_attempt_ts <= $3 ORDER BY id LIMIT 1`;

const SELECT_DUE_QUEUES = prepareStatement('SELECT DISTINCT origin, room_id AS "roomId" FROM federation_inbox WHERE next_attempt_ts <= $1');
const ITEM_CONDITION = 'origin = $1 AND room_id = $2 AND id = $3';

function toQueueKey({origin, roomId}: RoomRequest): string {
    return JSON.stringify([origin, roomId]);
}

export class Inbox {
    readonly #dependencies: RoomFederationDependencies;
    readonly #worker: KeyedWorker;

    constructor(dependencies: RoomFederationDependencies) {
        this.#dependencies = dependencies;
        this.#worker = new KeyedWorker({
            logger: dependencies.logger,
            listDueKeys: async () => (await dependencies.database.query<RoomRequest>(SELECT_DUE_QUEUES, [Date.now()])).map(toQueueKey),
            processNext: (queueKey) => this.#processNextItem(queueKey),
        });
    }

    start(): void {
        this.#worker.start();
    }

    stop(): Promise<void> {
        return this.#worker.stop();
    }

    /** `pdus` are JSON texts. When the origin's share is full it throws a 429, so that the peer keeps the events. */
    async deferEvents(queue: RoomRequest, pdus: string[], inviteState?: string): Promise<void> {
        const rows = await this.#dependencies.database.query(INSERT_ITEMS, [queue.origin, queue.roomId, pdus, inviteState]);
        if (rows.length < pdus.length) {
            const message = `${MAX_ITEMS_PER_ORIGIN} events from ${queue.origin} are waiting to be processed`;
            throw new MatrixError(429, 'M_LIMIT_EXCEEDED', message, {retry_after_ms: FULL_INBOX_RETRY_MS});
        }
        this.#worker.wake(toQueueKey(queue));
    }

    /** Retries the events of a room at once. Call it when this server has joined the room. */
    async retryRoom(roomId: string): Promise<void> {
        const queues = await this.#dependencies.database.query<RoomRequest>(
            'UPDATE federation_inbox SET next_attempt_ts = 0 WHERE room_id = $1 RETURNING origin, room_id AS "roomId"',
            [roomId],
        );
        queues.forEach((queue) => this.#worker.wake(toQueueKey(queue)));
    }

    /** The retry is scheduled before the attempt, which covers a crash. Two processes may overlap: admission is idempotent. */
    async #processNextItem(queueKey: string): Promise<boolean> {
        const {database} = this.#dependencies;
        const [item] = await database.query<InboxItem>(SELECT_DUE_ITEM, [...JSON.parse(queueKey) as string[], Date.now()]);
        if (!item) {
            return false;
        }

        const itemKey = [item.origin, item.roomId, item.id];
        const attemptCount = item.attemptCount + 1;
        await database.query(
            `UPDATE federation_inbox SET attempt_count = $4, next_attempt_ts = $5 WHERE ${ITEM_CONDITION}`,
            [...itemKey, attemptCount, Date.now() + getRetryDelayMs(attemptCount)],
        );
        if (attemptCount >= MAX_ATTEMPTS[await this.#attemptItem(item)]) {
            await database.query(`DELETE FROM federation_inbox WHERE ${ITEM_CONDITION}`, itemKey);
        }
        return true;
    }

    async #attemptItem(item: InboxItem): Promise<keyof typeof MAX_ATTEMPTS> {
        try {
            return await processDeferredEvent(this.#dependencies, item);
        } catch (error) {
            const isFinal = isInvalidInputError(error) && !(error instanceof FederationError);
            const level = error instanceof MatrixError ? 'warn' : 'error';
            const {origin, roomId} = item;
            this.#dependencies.logger[level]({err: error, origin, roomId, isFinal}, 'Cannot admit a received event');
            return isFinal ? 'done' : 'failed';
        }
    }
}
