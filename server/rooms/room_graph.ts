import {EventStore} from './store/event_store.ts';
import {HistoryIndex} from './store/history_index.ts';
import {RoomBatch} from './store/room_batch.ts';
import {RoomStore} from './store/room_store.ts';

import type {Database} from '#database/database';
import type {Settings} from '#settings/schema';
import type {Stream} from '#stream/stream';
import type {StreamTransaction} from '#stream/types';
import type {SigningKey} from './protocol/json_signing.ts';
import type {Room} from './store/room.ts';
import type {PduOutbox, StateObserver} from './store/room_batch.ts';

/** The event graphs of all rooms: committed data for readers, and batches for writers. It applies no access rules. */
export class RoomGraph {
    readonly events: EventStore;
    readonly history: HistoryIndex;
    readonly rooms: RoomStore;
    readonly signingKey: SigningKey;

    readonly #stream: Stream;
    readonly #queuedTransactionKeys = new Set<string>();
    readonly #stateObservers: StateObserver[] = [];
    readonly #createBatch: (transaction: StreamTransaction) => RoomBatch;

    constructor(dependencies: {database: Database; outbox: PduOutbox; settings: Settings; signingKey: SigningKey; stream: Stream}) {
        const events = new EventStore(dependencies);
        const rooms = new RoomStore(dependencies);
        const batchDependencies = {
            ...dependencies,
            events,
            rooms,
            queuedTransactionKeys: this.#queuedTransactionKeys,
            stateObservers: this.#stateObservers,
        };
        this.events = events;
        this.history = new HistoryIndex(dependencies);
        this.rooms = rooms;
        this.signingKey = dependencies.signingKey;
        this.#stream = dependencies.stream;
        this.#createBatch = (transaction) => new RoomBatch(batchDependencies, transaction);
    }

    addStateObserver(observer: StateObserver): void {
        this.#stateObservers.push(observer);
    }

    /** Returns the room with every commit, by any process, that preceded the call. An unknown room is empty. */
    async getLatestRoom(roomId: string): Promise<Room> {
        await this.#stream.refresh();
        return this.rooms.getRoom(roomId);
    }

    /** Runs `write` as a stream write, so the restrictions of `StreamWrite` apply. */
    write<Result>(write: (batch: RoomBatch) => Promise<Result>): Promise<Result> {
        return this.#stream.write((transaction) => write(transaction.getParticipant(this.#createBatch)));
    }

    /** Resolves to the ID of the event stored under `transactionKey`, and runs `write` only if there is none. */
    async writeOnce(transactionKey: string, write: (batch: RoomBatch) => Promise<string>): Promise<string> {
        this.#queuedTransactionKeys.add(transactionKey);
        try {
            return await this.#stream.writeIdempotent(async (transaction) => {
                const batch = transaction.getParticipant(this.#createBatch);
                return await batch.findEventIdByTransaction(transactionKey) ?? write(batch);
            });
        } finally {
            this.#queuedTransactionKeys.delete(transactionKey);
        }
    }
}
