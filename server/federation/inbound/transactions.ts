import {LRUCache} from 'lru-cache';
import {z} from 'zod';

import type {EduRegistry} from './edu_registry.ts';
import type {PduReceiver, PduResults} from './pdu_receiver.ts';

const MAX_PDUS = 50;
const MAX_EDUS = 100;
const MAX_REMEMBERED_TRANSACTIONS = 2_000;
const TRANSACTION_TTL_MS = 3_600_000;

/** Items are validated one by one, so that an invalid one does not fail the others. */
export const transactionSchema = z.object({
    pdus: z.array(z.unknown()).max(MAX_PDUS).default([]),
    edus: z.array(z.unknown()).max(MAX_EDUS).default([]),
});

type InboundTransaction = z.output<typeof transactionSchema> & {origin: string; txnId: string};
type TransactionResponse = {pdus: PduResults};
type ReceiverDependencies = {edus: EduRegistry; pduReceiver: PduReceiver};

export class TransactionReceiver {
    readonly #dependencies: ReceiverDependencies;

    /** A retry shares the result of its original. One that reaches another process is processed again, which is harmless. */
    readonly #responses = new LRUCache<string, TransactionResponse, InboundTransaction>({
        max: MAX_REMEMBERED_TRANSACTIONS,
        ttl: TRANSACTION_TTL_MS,
        ignoreFetchAbort: true,
        fetchMethod: (_cacheKey, _previous, {context}) => this.#processTransaction(context),
    });

    constructor(dependencies: ReceiverDependencies) {
        this.#dependencies = dependencies;
    }

    /** Resolves once everything in `transaction` is durable. */
    receiveTransaction(transaction: InboundTransaction): Promise<TransactionResponse> {
        return this.#responses.forceFetch(`${transaction.origin} ${transaction.txnId}`, {context: transaction});
    }

    async #processTransaction({origin, edus, pdus}: InboundTransaction): Promise<TransactionResponse> {
        // EDUs go first because they carry the keys of the messages.
        await this.#dependencies.edus.dispatchEdus(origin, edus);
        return {pdus: await this.#dependencies.pduReceiver.receivePdus(origin, pdus)};
    }
}
