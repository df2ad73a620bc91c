/**
 * Delivers PDUs and EDUs to other servers, in order and at least once.
 *
 * An item is stored in the same database transaction as the change that caused it. Each destination has its own queue,
 * back-off and request, so a slow peer delays no other. The last item of the transaction in flight is stored too, so a
 * retry, from any process, has the same ID and contents, and the receiver can recognise it. The lease on a destination
 * therefore only avoids duplicate requests; correctness does not depend on it.
 */
import {z} from 'zod';

import {buildPath, FEDERATION_V1, type FederationClient} from '#federation/transport/client';
import {RemoteRefusalError} from '#federation/transport/errors';
import {isServerListed, ServerDeniedError} from '#organisation/policy';
import {encodeCanonicalJson, encodeMembers, joinMembers, setMember} from '#rooms/protocol/canonical_json';
import {getRetryDelayMs} from '#utils/backoff';
import {KeyedWorker} from '#utils/keyed_worker';
import {MatrixError} from '@chancery/protocol/errors';

import {
    buildItemRows,
    cancelRetryDelay,
    claimTransaction,
    listDueDestinations,
    listIdleDestinations,
    removeItemsBefore,
    removeTransaction,
    scheduleRetry,
} from './outbox_store.ts';

import type {Database} from '#database/database';
import type {SqlExecutor} from '#database/sql';
import type {Policy} from '#organisation/policy';
import type {Settings} from '#settings/schema';
import type {Stream} from '#stream/stream';
import type {StreamTransaction} from '#stream/types';
import type {NewOutboxItem, OutboundTransaction} from './outbox_store.ts';
import type {JsonObject} from '@chancery/protocol/events';
import type {Logger} from 'pino';

export const MAX_EDU_BYTES = 65_536;

const SEND_TIMEOUT_MS = 60_000;
const MAX_ITEM_AGE_MS = 30 * 86_400_000;

/** The number of consecutive failures after which a single item that the peer calls invalid is dropped. */
const MAX_ATTEMPTS_FOR_INVALID_ITEM = 3;

export type Edu = {edu_type: string; content: JsonObject};

type OutboxDependencies = {
    client: FederationClient;
    database: Database;
    logger: Logger;
    policy: Policy;
    settings: Settings;
    stream: Stream;
};

function encodeTransaction({items, lastItem}: OutboundTransaction, origin: string): string {
    const joinItems = (kind: 'edu' | 'pdu') => `[${items.flatMap((item) => item[kind] ?? []).join(',')}]`;
    const members = encodeMembers({origin, origin_server_ts: lastItem.createdTs});
    return joinMembers(setMember(setMember(members, 'edus', joinItems('edu')), 'pdus', joinItems('pdu')));
}

/** Whether the peer objects to what the transaction contains, so that sending it again unchanged cannot succeed. */
function isContentRefusal(error: unknown): boolean {
    return error instanceof RemoteRefusalError &&
        (error.remoteStatus === 413 || (error.remoteStatus === 400 && error.remoteBody !== undefined));
}

export class Outbox {
    readonly #dependencies: OutboxDependencies;
    readonly #worker: KeyedWorker;

    constructor(dependencies: OutboxDependencies) {
        this.#dependencies = dependencies;
        this.#worker = new KeyedWorker({
            logger: dependencies.logger,
            listDueKeys: () => listDueDestinations(dependencies.database),
            processNext: (destination) => this.#sendNextTransaction(destination),
        });
    }

    /** Also sends each known peer an empty transaction. A peer that backed off while this server was down then retries at once. */
    async start(): Promise<void> {
        await this.#dependencies.stream.write(async (transaction) => {
            this.#enqueueItem(transaction, {}, await listIdleDestinations(transaction));
        });
        this.#worker.start();
    }

    stop(): Promise<void> {
        return this.#worker.stop();
    }

    /** `destinations` may include this server, and servers outside the allow-list. Nothing is sent to those. */
    enqueuePdu(transaction: StreamTransaction, eventId: string, destinations: Iterable<string>): void {
        this.#enqueueItem(transaction, {eventId}, destinations);
    }

    /**
     * Throws `M_BAD_JSON` or `M_TOO_LARGE` for an EDU that a peer could not accept. With `subject`, it replaces a waiting EDU
     * of the same type and subject, so that such updates do not accumulate while a peer is down.
     */
    enqueueEdu(transaction: StreamTransaction, edu: Edu, destinations: Iterable<string>, subject?: string[]): void {
        const json = encodeCanonicalJson(edu);
        if (Buffer.byteLength(json) > MAX_EDU_BYTES) {
            throw new MatrixError(413, 'M_TOO_LARGE', `A message to another server must not exceed ${MAX_EDU_BYTES} bytes`);
        }
        this.#enqueueItem(transaction, {edu: json, replacementKey: subject && JSON.stringify([edu.edu_type, ...subject])}, destinations);
    }

    /** Retries at once. Call it when `destination` has shown that it is up. */
    async resetBackoff(destination: string): Promise<void> {
        if (await cancelRetryDelay(this.#dependencies.database, destination)) {
            this.#worker.wake(destination);
        }
    }

    #enqueueItem(transaction: StreamTransaction, payload: Omit<NewOutboxItem, 'destination'>, destinations: Iterable<string>): void {
        for (const destination of new Set(destinations)) {
            if (destination !== this.#dependencies.settings.serverName) {
                transaction.getParticipant(this.#createParticipant).items.push({...payload, destination});
                transaction.notify('outbox', destination);
            }
        }
    }

    /** Items for unlisted servers are not stored, because a client could otherwise create any number of queues. */
    readonly #createParticipant = () => {
        const items: NewOutboxItem[] = [];
        let storedItems: NewOutboxItem[] = [];
        return {
            items,
            flush: async (reader: SqlExecutor) => {
                const policy = await this.#dependencies.policy.getPolicy(reader);
                storedItems = items.filter(({destination}) => isServerListed(policy, destination));
                return buildItemRows(storedItems);
            },
            onCommit: () => storedItems.forEach(({destination}) => this.#worker.wake(destination)),
        };
    };

    async #sendNextTransaction(destination: string): Promise<boolean> {
        const {client, database, settings} = this.#dependencies;
        const transaction = await claimTransaction(database, destination);
        if (!transaction) {
            return false;
        }

        try {
            // Item IDs repeat after a database is restored from a backup, so the transaction ID includes a time.
            const path = buildPath(`${FEDERATION_V1}/send`, `${transaction.lastItem.createdTs}-${transaction.lastItem.id}`);
            const body = encodeTransaction(transaction, settings.serverName);
            await client.sendRequest({destination, method: 'PUT', path, body, responseSchema: z.object({}), timeoutMs: SEND_TIMEOUT_MS});
        } catch (error) {
            await this.#handleFailure(transaction, error);
            return true;
        }
        await removeTransaction(database, transaction);
        return true;
    }

    async #handleFailure(transaction: OutboundTransaction, error: unknown): Promise<void> {
        const {database, logger} = this.#dependencies;
        const {destination, items, lastItem} = transaction;
        const failureCount = transaction.failureCount + 1;
        const middleItem = items[Math.floor(items.length / 2) - 1];
        const isInvalid = isContentRefusal(error) && failureCount >= MAX_ATTEMPTS_FOR_INVALID_ITEM;

        if (error instanceof ServerDeniedError) {
            await removeTransaction(database, transaction);
        } else if (isContentRefusal(error) && middleItem) {
            // Bisection isolates the item that the peer refuses, so that the others are delivered.
            await scheduleRetry(database, destination, middleItem.id, 0);
        } else if (isInvalid) {
            logger.warn({err: error, destination}, 'Dropped a federation item that the peer refuses');
            await removeTransaction(database, transaction);
        } else {
            logger.warn({err: error, destination, failureCount}, 'A federation transaction failed and will be retried');
            await scheduleRetry(database, destination, lastItem.id, getRetryDelayMs(failureCount));
            await this.#dropExpiredItems(transaction);
        }
    }

    async #dropExpiredItems({destination, lastItem}: OutboundTransaction): Promise<void> {
        const {database, logger} = this.#dependencies;
        const cutoffTs = Date.now() - MAX_ITEM_AGE_MS;
        if (lastItem.createdTs < cutoffTs) {
            logger.warn({destination, cutoffTs}, 'Dropped expired federation items');
            await removeItemsBefore(database, destination, cutoffTs);
        }
    }
}
