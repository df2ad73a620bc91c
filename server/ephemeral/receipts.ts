import {prepareStatement} from '#database/sql';
import {assertJoined} from '#rooms/room_state';
import {canSeeEvent, createUserViewer} from '#rooms/visibility';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';
import {MAIN_THREAD_ID, NO_THREAD_ID, ReceiptType} from '@chancery/protocol/read_state';

import type {Edu} from '#federation/outbox/outbox';
import type {Room} from '#rooms/store/room';
import type {StreamTransaction} from '#stream/types';
import type {EphemeralDependencies, Receipt} from './types.ts';
import type {ReceiptTypeName} from '@chancery/protocol/read_state';

/** A receipt never moves backwards. One whose event is unknown is accepted, because it can arrive before that event. */
const UPSERT_RECEIPT = prepareStatement(`
    INSERT INTO receipts (room_id, user_id, type, thread_id, event_id, ts, position) VALUES ($1, $2, $3, $4, $5, $6, $7)
    ON CONFLICT (room_id, user_id, type, thread_id)
    DO UPDATE SET event_id = excluded.event_id, ts = excluded.ts, position = excluded.position
    WHERE NOT EXISTS (
        SELECT FROM events stored, events incoming
        WHERE stored.event_id = receipts.event_id AND incoming.event_id = excluded.event_id
            AND (stored.history_position, stored.history_offset) >= (incoming.history_position, incoming.history_offset)
    )
    RETURNING position
`);

/** Event IDs by the type of marker. */
type ReadMarkers = Partial<Record<ReceiptTypeName | typeof EventType.FullyRead, string>>;

export function formatReceiptData({ts, threadId}: Receipt): {ts: number; thread_id?: string} {
    return threadId === NO_THREAD_ID ? {ts} : {ts, thread_id: threadId};
}

function buildReceiptEdu(receipt: Receipt): Edu {
    const {roomId, type, userId, eventId} = receipt;
    const content = {[roomId]: {[type]: {[userId]: {event_ids: [eventId], data: formatReceiptData(receipt)}}}};
    return {edu_type: EventType.Receipt, content};
}

/** Returns whether the receipt has moved. */
async function storeReceipt(transaction: StreamTransaction, {roomId, userId, type, threadId, eventId, ts}: Receipt): Promise<boolean> {
    const rows = await transaction.query(UPSERT_RECEIPT, [roomId, userId, type, threadId, eventId, ts, transaction.allocatePosition()]);
    if (rows.length > 0) {
        transaction.notify('ephemeral', roomId);
    }
    return rows.length > 0;
}

export class Receipts {
    readonly #dependencies: EphemeralDependencies;

    constructor(dependencies: EphemeralDependencies) {
        this.#dependencies = dependencies;
    }

    /** Moves the markers of a local user. Only a public receipt is sent to the other servers in the room. */
    async setReadMarkers(userId: string, roomId: string, markers: ReadMarkers, threadId = NO_THREAD_ID): Promise<void> {
        const {accountData, graph, outbox, stream} = this.#dependencies;
        const room = await graph.getLatestRoom(roomId);
        await this.#assertEventsVisible(room, userId, Object.values(markers));

        const fullyReadId = markers[EventType.FullyRead];
        if ((fullyReadId !== undefined && threadId !== NO_THREAD_ID) || !await this.#isKnownThread(roomId, threadId)) {
            throw new MatrixError(400, 'M_INVALID_PARAM', 'thread_id must be "main" or an event of the room, and absent for m.fully_read');
        }

        const receipts = Object.values(ReceiptType).flatMap((type) => {
            const eventId = markers[type];
            return eventId === undefined ? [] : {roomId, userId, type, threadId, eventId, ts: Date.now()};
        });
        await stream.write(async (transaction) => {
            for (const receipt of receipts) {
                if (await storeReceipt(transaction, receipt) && receipt.type === ReceiptType.Public) {
                    const destinations = room.states.listJoinedServers(room.currentStateId);
                    outbox.enqueueEdu(transaction, buildReceiptEdu(receipt), destinations, [roomId, userId, threadId]);
                }
            }
            transaction.notify('receipt', userId);
            if (fullyReadId !== undefined) {
                await accountData.storeContent(transaction, {userId, roomId, type: EventType.FullyRead}, {event_id: fullyReadId});
            }
        });
    }

    /** Ignores a receipt in an unknown thread, so that another server cannot create any number of rows. */
    async storeRemoteReceipt(receipt: Receipt): Promise<void> {
        if (await this.#isKnownThread(receipt.roomId, receipt.threadId)) {
            await this.#dependencies.stream.write((transaction) => storeReceipt(transaction, receipt));
        }
    }

    async #isKnownThread(roomId: string, threadId: string): Promise<boolean> {
        const {events} = this.#dependencies.graph;
        return threadId === NO_THREAD_ID || threadId === MAIN_THREAD_ID || (await events.findEvent(threadId))?.roomId === roomId;
    }

    async #assertEventsVisible(room: Room, userId: string, eventIds: string[]): Promise<void> {
        assertJoined(room, userId);
        const viewer = createUserViewer(room, userId, Infinity);
        for (const eventId of new Set(eventIds)) {
            const event = await this.#dependencies.graph.events.findEvent(eventId);
            if (!event || !canSeeEvent(viewer, event)) {
                throw new MatrixError(404, 'M_NOT_FOUND', `The event ${eventId} does not exist or is not visible to the user`);
            }
        }
    }
}
