import {getBatchStatement} from './batch_statement.ts';

import type {PreparedStatement, SqlExecutor} from '#database/sql';
import type {BatchParticipant, BufferedRows, ChangeKind, StreamChange, StreamHead, StreamTransaction, StreamUpdate} from './types.ts';
import type {QueryResultRow} from 'pg';
import type {EntityManager} from 'typeorm';

type BatchOptions = {

    /** The head of the stream that the writes build on. */
    head: StreamHead;
    executor: SqlExecutor;

    /** True if `executor` is a transaction that has locked the counter row. Only then may the writes run statements. */
    isLocked: boolean;
};

/** The state of one attempt to commit a batch of writes. */
export class Batch implements StreamTransaction {
    /** Increases whenever a write may have changed the batch. A write that fails without increasing it needs no rollback. */
    effectCount = 0;

    readonly isLocked: boolean;

    readonly #executor: SqlExecutor;
    readonly #head: StreamHead;
    readonly #changes = new Map<string, StreamChange>();
    readonly #participants = new Map<unknown, BatchParticipant>();
    #position: number;

    constructor({head, executor, isLocked}: BatchOptions) {
        this.isLocked = isLocked;
        this.#executor = executor;
        this.#head = head;
        this.#position = head.position;
    }

    get manager(): EntityManager {
        return this.#useTransaction().manager;
    }

    async query<Row extends QueryResultRow>(statement: string | PreparedStatement, parameters?: unknown[]): Promise<Row[]> {
        return this.#useTransaction().query<Row>(statement, parameters);
    }

    allocatePosition(): number {
        this.effectCount++;
        return ++this.#position;
    }

    notify(kind: ChangeKind, key: string): void {
        this.effectCount++;
        this.#changes.set(`${kind} ${key}`, {kind, key});
    }

    getParticipant<Participant extends BatchParticipant>(create: (transaction: StreamTransaction) => Participant): Participant {
        const participant = (this.#participants.get(create) as Participant | undefined) ?? create(this);
        this.#participants.set(create, participant);
        return participant;
    }

    /** Stores the buffered rows and advances the counter. Returns undefined when the batch did not touch the stream. */
    async flush(): Promise<StreamUpdate | undefined> {
        const buffers = await this.#listBuffers();
        const changes = [...this.#changes.values()];
        const {epoch, position: previousPosition} = this.#head;
        if (this.#position === previousPosition) {
            if (changes.length === 0 && buffers.length === 0) {
                return undefined;
            }
            this.allocatePosition();
        }

        const jsonParameters = [changes, ...buffers.map(({rows}) => rows)].map((value) => JSON.stringify(value));
        const batchStatement = getBatchStatement(buffers.map(({statement}) => statement));
        const result = await this.#executor.query(batchStatement, [epoch, previousPosition, this.#position, ...jsonParameters]);
        if (result.length === 0) {
            throw new Error(`The stream is no longer at position ${previousPosition} of epoch ${epoch}`);
        }
        return {position: this.#position, changes, isLocal: true};
    }

    onCommit(): void {
        this.#participants.forEach((participant) => participant.onCommit?.());
    }

    onRollback(): void {
        this.#participants.forEach((participant) => participant.onRollback?.());
    }

    #useTransaction(): SqlExecutor {
        if (!this.isLocked) {
            throw new Error('A write can run a statement only while the counter is locked');
        }
        this.effectCount++;
        return this.#executor;
    }

    async #listBuffers(): Promise<BufferedRows[]> {
        const buffers = [];
        for (const participant of this.#participants.values()) {
            buffers.push(...await participant.flush(this.#executor));
        }
        return buffers.filter(({rows}) => rows.length > 0);
    }
}
