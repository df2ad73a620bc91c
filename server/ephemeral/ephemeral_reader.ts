/**
 * Reads receipts and typing for sync. One change wakes the sync of every member, so they share one read of the room's typing
 * row and newest receipts. Only a range that reaches back beyond those needs a query of its own.
 */
import {LRUCache} from 'lru-cache';

import {prepareStatement} from '#database/sql';
import {EventType} from '@chancery/protocol/events';
import {ReceiptType} from '@chancery/protocol/read_state';

import {formatReceiptData} from './receipts.ts';
import {parseTypists} from './typing.ts';

import type {Database} from '#database/database';
import type {Stream} from '#stream/stream';
import type {RoomRange} from '#sync/types';
import type {Receipt} from './types.ts';
import type {TypingRow} from './typing.ts';
import type {BasicEvent} from '@chancery/protocol/events';

export const RECENT_RECEIPT_COUNT = 100;

const MAX_CACHED_ROOMS = 1_000;
const RECEIPT_COLUMNS = 'room_id AS "roomId", user_id AS "userId", type, thread_id AS "threadId", event_id AS "eventId", ts, position';

const SELECT_SNAPSHOTS = prepareStatement(`
    SELECT (SELECT to_json(room_typing) FROM room_typing WHERE room_id = requested.room_id) AS typing, (
        SELECT coalesce(json_agg(recent), '[]') FROM (
            SELECT ${RECEIPT_COLUMNS} FROM receipts WHERE room_id = requested.room_id ORDER BY position DESC LIMIT ${RECENT_RECEIPT_COUNT}
        ) recent
    ) AS receipts
    FROM unnest($1::text[]) WITH ORDINALITY requested (room_id, ordinal) ORDER BY ordinal
`);

const SELECT_OLDER_RECEIPTS = prepareStatement(`
    SELECT ${RECEIPT_COLUMNS} FROM receipts WHERE room_id = $1 AND position > $2 AND position < $3 AND ($2 > 0 OR user_id = $4)
`);

type StoredReceipt = Receipt & {position: number};
type RoomSnapshot = {typing: TypingRow | null; receipts: StoredReceipt[]};

/** Each thread has its own event, because a user can have receipts of several threads on one event ID. */
function buildReceiptEvents(receipts: Receipt[]): BasicEvent[] {
    return [...Map.groupBy(receipts, ({threadId}) => threadId).values()].map((threadReceipts) => {
        const content: Record<string, Record<string, Record<string, object>>> = {};
        for (const receipt of threadReceipts) {
            ((content[receipt.eventId] ??= {})[receipt.type] ??= {})[receipt.userId] = formatReceiptData(receipt);
        }
        return {type: EventType.Receipt, content};
    });
}

function buildTypingEvents({room, after, upTo}: RoomRange, typing: TypingRow | null): BasicEvent[] {
    if (!typing || typing.position <= after || typing.position > upTo) {
        return [];
    }

    const stateId = room.getStateIdAt(upTo);
    const userIds = Object.keys(parseTypists(typing)).filter((userId) => room.states.getMembership(stateId, userId) === 'join');
    return after === 0 && userIds.length === 0 ? [] : [{type: EventType.Typing, content: {user_ids: userIds}}];
}

export class EphemeralReader {
    readonly #database: Database;
    readonly #snapshots = new LRUCache<string, Promise<RoomSnapshot>>({max: MAX_CACHED_ROOMS});

    constructor({database, stream}: {database: Database; stream: Stream}) {
        this.#database = database;
        stream.subscribe({
            onUpdate: ({changes}) => changes.filter(({kind}) => kind === 'ephemeral').forEach(({key}) => this.#snapshots.delete(key)),
            onReset: () => this.#snapshots.clear(),
        });
    }

    /** A room that is new to the client has all of the user's own receipts, and of the others only the most recent. */
    async listEvents(userId: string, ranges: RoomRange[]): Promise<Map<string, BasicEvent[]>> {
        const snapshots = await this.#getSnapshots(ranges.map(({room}) => room.roomId));
        return new Map(await Promise.all(ranges.map(async (range, index) => {
            const {typing, receipts} = snapshots[index] as RoomSnapshot;
            const receiptEvents = buildReceiptEvents(await this.#listReceipts(userId, range, receipts));
            return [range.room.roomId, receiptEvents.concat(buildTypingEvents(range, typing))] as const;
        })));
    }

    async #listReceipts(userId: string, {room, after, upTo}: RoomRange, recent: StoredReceipt[]): Promise<Receipt[]> {
        const oldestPosition = Math.min(...recent.map(({position}) => position));
        const isComplete = recent.length < RECENT_RECEIPT_COUNT || oldestPosition <= after;
        const parameters = [room.roomId, after, oldestPosition, userId];
        const older = isComplete ? [] : await this.#database.query<StoredReceipt>(SELECT_OLDER_RECEIPTS, parameters);
        return [...older, ...recent].
            filter(({position}) => position > after && position <= upTo).
            filter((receipt) => receipt.type === ReceiptType.Public || receipt.userId === userId);
    }

    #getSnapshots(roomIds: string[]): Promise<RoomSnapshot[]> {
        const snapshots = new Map(roomIds.map((roomId) => [roomId, this.#snapshots.get(roomId)]));
        const missingIds = roomIds.filter((roomId) => !snapshots.get(roomId));
        const load = missingIds.length > 0 ? this.#loadSnapshots(missingIds) : Promise.resolve([]);
        for (const [index, roomId] of missingIds.entries()) {
            const snapshot = load.then((rows) => rows[index] as RoomSnapshot);
            snapshots.set(roomId, snapshot);
            this.#snapshots.set(roomId, snapshot);
        }
        return Promise.all(roomIds.map((roomId) => snapshots.get(roomId) as Promise<RoomSnapshot>));
    }

    async #loadSnapshots(roomIds: string[]): Promise<RoomSnapshot[]> {
        try {
            return await this.#database.query<RoomSnapshot>(SELECT_SNAPSHOTS, [roomIds]);
        } catch (error) {
            roomIds.forEach((roomId) => this.#snapshots.delete(roomId));
            throw error;
        }
    }
}
