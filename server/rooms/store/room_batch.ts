import {prepareStatement} from '#database/sql';
import {MAX_BATCH_SIZE} from '#stream/writer';
import {SetMultimap} from '#utils/set_multimap';

import {buildRoomRows} from './batch_rows.ts';
import {buildHasBundledChildrenSql, findBundledParentId, getRelationColumns, isSameRelation, listRelatedIds} from './relation_queries.ts';
import {RoomDraft} from './room_draft.ts';
import {queueForSearch} from './search_index.ts';

import type {SqlExecutor} from '#database/sql';
import type {SigningKey} from '#rooms/protocol/json_signing';
import type {BatchParticipant, BufferedRows, StreamTransaction} from '#stream/types';
import type {PendingEvent, PendingMember, PendingMembershipChange} from './batch_rows.ts';
import type {EventReader, EventsById, EventStore} from './event_store.ts';
import type {RelationColumns} from './relation_queries.ts';
import type {RoomView} from './room_draft.ts';
import type {RoomStore} from './room_store.ts';
import type {StoredEvent} from './stored_event.ts';

const SELECT_TRANSACTIONS = prepareStatement(`
    SELECT key, (SELECT event_id FROM events WHERE transaction_key = key) FROM json_array_elements_text($1) AS requested (key)
`);

const SELECT_REFERRERS = prepareStatement(`
    SELECT id, ARRAY(SELECT event_id FROM events WHERE redacts = id) AS "redactionIds",
        ${buildHasBundledChildrenSql('id')} AS "hasBundledChildren"
    FROM json_array_elements_text($1) AS requested (id)
`);

type ReferrerRow = {id: string; redactionIds: string[]; hasBundledChildren: boolean};

/** Queues an event for other servers in the transaction that stores it. `destinations` may include this server. */
export type PduOutbox = {
    enqueuePdu: (transaction: StreamTransaction, eventId: string, destinations: Iterable<string>) => void;
};

/** Runs in the write that changed the current state of `room`, before the batch has stored its rows. */
export type StateObserver = (
    transaction: StreamTransaction,
    room: RoomView,
    previousStateId: number,
    reader: EventReader,
) => Promise<void> | void;

type RoomBatchDependencies = {
    database: SqlExecutor;
    events: EventStore;
    outbox: PduOutbox;
    rooms: RoomStore;
    signingKey: SigningKey;
    stateObservers: readonly StateObserver[];

    /** The transaction keys of all queued writes, so that a batch looks them up with one query. */
    queuedTransactionKeys: ReadonlySet<string>;
};

/** The room changes of one stream batch. Its reads see the committed data and the changes of earlier writes in the batch. */
export class RoomBatch implements BatchParticipant, EventReader {
    readonly transaction: StreamTransaction;
    readonly outbox: PduOutbox;
    readonly signingKey: SigningKey;

    readonly #dependencies: RoomBatchDependencies;
    readonly #drafts = new Map<string, RoomDraft>();
    readonly #pendingEvents = new Map<string, PendingEvent>();
    readonly #members = new Map<string, PendingMember>();
    readonly #membershipChanges: PendingMembershipChange[] = [];
    readonly #eventIdsByTransactionKey = new Map<string, string | null>();
    readonly #redactionIdsByTarget = new SetMultimap<string, string>();
    readonly #bundledParentIds = new Set<string>();
    readonly #prefetchedIds = new Set<string>();
    readonly #prefetchedEvents: EventsById = new Map();
    #flushedDrafts: RoomDraft[] = [];

    constructor(dependencies: RoomBatchDependencies, transaction: StreamTransaction) {
        this.#dependencies = dependencies;
        this.transaction = transaction;
        this.outbox = dependencies.outbox;
        this.signingKey = dependencies.signingKey;
    }

    async getRoom(roomId: string): Promise<RoomDraft> {
        const draft = this.#drafts.get(roomId) ?? new RoomDraft(await this.#dependencies.rooms.getRoom(roomId), this.transaction);
        this.#drafts.set(roomId, draft);
        return draft;
    }

    async getEvents(eventIds: Iterable<string>): Promise<EventsById> {
        const ids = [...eventIds];
        const unknownIds = ids.filter((eventId) => !this.#pendingEvents.has(eventId) && !this.#prefetchedIds.has(eventId));
        const events = await this.#dependencies.events.getEvents(unknownIds);
        for (const eventId of ids) {
            const event = this.#pendingEvents.get(eventId)?.event ?? this.#prefetchedEvents.get(eventId);
            if (event) {
                events.set(eventId, event);
            }
        }
        return events;
    }

    /** Returns the IDs of all events that `eventIds` reach through `auth_events`. */
    async getAuthChain(eventIds: Iterable<string>): Promise<string[]> {
        const chainIds = new Set((await this.getEvents(eventIds)).values().flatMap(({pdu}) => pdu.auth_events));
        for (const eventId of chainIds) {
            this.#pendingEvents.get(eventId)?.event.pdu.auth_events.forEach((authEventId) => chainIds.add(authEventId));
        }
        return this.#dependencies.events.expandAuthChain(chainIds);
    }

    /** Loads the stored copies of events that are about to be admitted, and what refers to them, with two queries for all. */
    async prefetchEvents(eventIds: string[]): Promise<void> {
        const newIds = eventIds.filter((eventId) => !this.#prefetchedIds.has(eventId));
        if (newIds.length === 0) {
            return;
        }

        const {database, events} = this.#dependencies;
        const [storedEvents, referrers] = await Promise.all([
            events.getEvents(newIds),
            database.query<ReferrerRow>(SELECT_REFERRERS, [JSON.stringify(newIds)]),
        ]);
        storedEvents.forEach((event, eventId) => this.#prefetchedEvents.set(eventId, event));
        for (const {id, redactionIds, hasBundledChildren} of referrers) {
            this.#prefetchedIds.add(id);
            redactionIds.forEach((redactionId) => this.#redactionIdsByTarget.add(id, redactionId));
            if (hasBundledChildren) {
                this.#bundledParentIds.add(id);
            }
        }
    }

    /** Considers only committed children. `eventId` must have been prefetched, unless it is new and so can have none. */
    hasBundledChildren(eventId: string): boolean {
        return this.#bundledParentIds.has(eventId);
    }

    /** `targetId` must have been prefetched. */
    listRedactionIds(targetId: string): string[] {
        return [...this.#redactionIdsByTarget.get(targetId)];
    }

    /** Returns the events of a room that have `relation`, whatever their status. */
    async listRelatedEvents(roomId: string, relation: RelationColumns): Promise<StoredEvent[]> {
        const storedIds = await listRelatedIds(this.#dependencies.database, relation);
        const events = await this.getEvents([...storedIds, ...this.#pendingEvents.keys()]);
        return [...events.values()].filter((event) => event.roomId === roomId && isSameRelation(getRelationColumns(event.pdu), relation));
    }

    /** An optimistic attempt looks only in the batch. If the key is stored already, its unique index fails that attempt. */
    async findEventIdByTransaction(transactionKey: string): Promise<string | undefined> {
        const knownKeys = this.#eventIdsByTransactionKey;
        if (this.transaction.isLocked && !knownKeys.has(transactionKey)) {
            const queuedKeys = this.#dependencies.queuedTransactionKeys.values().filter((key) => !knownKeys.has(key));
            const keys = JSON.stringify([...new Set(queuedKeys.take(MAX_BATCH_SIZE)).add(transactionKey)]);
            const rows = await this.#dependencies.database.query<{key: string; event_id: string | null}>(SELECT_TRANSACTIONS, [keys]);
            rows.forEach((row) => knownKeys.set(row.key, row.event_id));
        }
        return knownKeys.get(transactionKey) ?? undefined;
    }

    insertEvent(draft: RoomDraft, pending: PendingEvent): void {
        const {eventId, pdu, transaction} = pending.event;
        draft.updateHead({});
        this.#pendingEvents.set(eventId, pending);
        queueForSearch(this.transaction, draft, pending.event);
        if (transaction) {
            this.#eventIdsByTransactionKey.set(transaction.key, eventId);
        }
        if (pending.redacts !== undefined) {
            this.#redactionIdsByTarget.add(pending.redacts, eventId);
        }

        // Every process then drops its cached copy of the parent, whose `hasBundledChildren` may be outdated.
        const parentId = findBundledParentId(pdu);
        if (parentId !== undefined) {
            this.transaction.notify('event', parentId);
        }
    }

    rewriteEvent(draft: RoomDraft, pending: PendingEvent): void {
        this.transaction.notify('event', pending.event.eventId);
        this.insertEvent(draft, {...this.#pendingEvents.get(pending.event.eventId), ...pending});
    }

    setMember(member: PendingMember): void {
        this.#members.set(JSON.stringify([member.roomId, member.userId]), member);
    }

    addMembershipChange(change: PendingMembershipChange): void {
        this.transaction.notify('membership', change.userId);
        this.#membershipChanges.push(change);
    }

    async notifyStateObservers(room: RoomView, previousStateId: number): Promise<void> {
        for (const observer of this.#dependencies.stateObservers) {
            await observer(this.transaction, room, previousStateId, this);
        }
    }

    flush(): BufferedRows[] {
        this.#flushedDrafts = [...this.#drafts.values()].filter(({isModified}) => isModified);
        return buildRoomRows({
            drafts: this.#flushedDrafts,
            events: [...this.#pendingEvents.values()],
            members: [...this.#members.values()],
            membershipChanges: this.#membershipChanges,
        });
    }

    onCommit(): void {
        this.#pendingEvents.forEach(({event}) => this.#dependencies.events.cacheCommittedEvent(event));
        for (const {room, head, newEntries} of this.#flushedDrafts) {
            room.commit(head, newEntries);
            this.#dependencies.rooms.cacheCommittedRoom(room);
        }
    }

    onRollback(): void {
        this.#drafts.forEach(({room}) => room.discardUncommittedStates());
        this.#flushedDrafts.forEach(({roomId}) => this.#dependencies.rooms.markStale(roomId));
    }
}
