import {prepareStatement} from '#database/sql';

import {NOTIFICATION_CHANNEL} from './follower.ts';

import type {PreparedStatement, SqlExecutor} from '#database/sql';
import type {BatchParticipant, ChangeKind, StreamChange, StreamTransaction, StreamUpdate} from './types.ts';
import type {QueryResultRow} from 'pg';
import type {EntityManager} from 'typeorm';

const ADVANCE_COUNTER = prepareStatement(`
    WITH counter AS (UPDATE stream_counter SET position = $1),
        log AS (INSERT INTO stream_log (position, previous_position, changes) VALUES ($1, $2, $3))
    SELECT pg_notify('${NOTIFICATION_CHANNEL}', $1::bigint::text)
`);

/** The state of one attempt to commit a batch of writes. */
export class Batch implements StreamTransaction {
    /** Increases whenever a write may have changed the batch. A write that fails without increasing it needs no rollback. */
    effectCount = 0;

    readonly #connection: SqlExecutor;
    readonly #previousPosition: number;
    readonly #changes = new Map<string, StreamChange>();
    readonly #participants = new Map<unknown, BatchParticipant>();
    #position: number;

    constructor(connection: SqlExecutor, previousPosition: number) {
        this.#connection = connection;
        this.#previousPosition = previousPosition;
        this.#position = previousPosition;
    }

    get manager(): EntityManager {
        this.effectCount++;
        return this.#connection.manager;
    }

    query<Row extends QueryResultRow>(statement: string | PreparedStatement, parameters?: unknown[]): Promise<Row[]> {
        this.effectCount++;
        return this.#connection.query<Row>(statement, parameters);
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
        for (const participant of this.#participants.values()) {
            await participant.flush(this.#connection);
        }

        const changes = [...this.#changes.values()];
        if (this.#position === this.#previousPosition) {
            if (changes.length === 0) {
                return undefined;
            }
            this.allocatePosition();
        }
        await this.#connection.query(ADVANCE_COUNTER, [this.#position, this.#previousPosition, JSON.stringify(changes)]);
        return {position: this.#position, changes, isLocal: true};
    }

    onCommit(): void {
        this.#participants.forEach((participant) => participant.onCommit());
    }

    onRollback(): void {
        this.#participants.forEach((participant) => participant.onRollback());
    }
}
