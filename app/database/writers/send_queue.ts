import {getMessageColumns} from '@database/event_rows';
import {parseContent} from '@database/rows';
import {VALUE_LIST} from '@database/transaction';

import type {BasicEvent} from '@chancery/protocol/events';
import type {EventRow, SendQueueRow} from '@database/rows';
import type {Transaction} from '@database/transaction';

export type SendFailure = Pick<SendQueueRow, 'state' | 'error_count' | 'error_code' | 'is_refused' | 'changed_user_ids'>;

export async function enqueueEvent(transaction: Transaction, roomId: string, txnId: string, {type, content}: BasicEvent): Promise<void> {
    const row = {room_id: roomId, txn_id: txnId, type, content: JSON.stringify(content), created_ts: Date.now()};
    await transaction.insertRows('send_queue', [row]);
}

/** Returns false if the event has been deleted or echoed. */
export async function markSending(transaction: Transaction, txnId: string): Promise<boolean> {
    const roomIds = await transaction.mutate('send_queue', "UPDATE send_queue SET state = 'sending' WHERE txn_id = ?", txnId);
    return roomIds.length > 0;
}

export async function markSent(transaction: Transaction, txnId: string, eventId: string): Promise<void> {
    await transaction.mutate('send_queue', `
        UPDATE send_queue SET state = 'sent', event_id = ?, sent_at_token = (SELECT token FROM sync_state) WHERE txn_id = ?
    `, eventId, txnId);
}

export async function storeSendFailure(transaction: Transaction, txnId: string, failure: SendFailure): Promise<void> {
    await transaction.mutate('send_queue', `
        UPDATE send_queue SET state = ?, error_count = ?, error_code = ?, is_refused = ?, changed_user_ids = ? WHERE txn_id = ?
    `, failure.state, failure.error_count, failure.error_code, failure.is_refused, failure.changed_user_ids, txnId);
}

export async function requeueFailedEvent(transaction: Transaction, roomId: string, txnId: string): Promise<void> {
    await transaction.mutate('send_queue', `
        UPDATE send_queue SET state = 'queued', error_count = 0, error_code = NULL, is_refused = 0, changed_user_ids = '[]'
        WHERE room_id = ? AND txn_id = ? AND state = 'failed'
    `, roomId, txnId);
}

export async function requeueEvents(transaction: Transaction, state: 'sending' | 'sent'): Promise<void> {
    await transaction.mutate('send_queue', "UPDATE send_queue SET state = 'queued' WHERE state = ?", state);
}

/** Returns false if the event is in flight or has been sent. */
export async function deleteUnsentEvent(transaction: Transaction, roomId: string, txnId: string): Promise<boolean> {
    const sql = "DELETE FROM send_queue WHERE room_id = ? AND txn_id = ? AND state IN ('queued', 'failed')";
    return (await transaction.mutate('send_queue', sql, roomId, txnId)).length > 0;
}

/** Deletes the events that were acknowledged before the current sync request was made. Their echoes lie in a gap. */
export async function deleteUnechoedEvents(transaction: Transaction): Promise<void> {
    await transaction.mutate('send_queue', `
        DELETE FROM send_queue WHERE state = 'sent' AND sent_at_token IS NOT (SELECT token FROM sync_state)
    `);
}

/** Removes the events that `rows` echo from the queue, and returns `rows` with the plaintext of those events filled in. */
export async function mergeEchoes(transaction: Transaction, userId: string, rows: EventRow[]): Promise<EventRow[]> {
    const ownRows = rows.filter((row) => row.sender === userId);
    if (ownRows.length === 0) {
        return rows;
    }

    const echoedEntries = await transaction.query<SendQueueRow>(
        `DELETE FROM send_queue WHERE txn_id IN ${VALUE_LIST} OR event_id IN ${VALUE_LIST} RETURNING *`,
        ownRows.flatMap((row) => row.txn_id ?? []),
        ownRows.map((row) => row.event_id),
    );
    echoedEntries.forEach((entry) => transaction.changes.add('send_queue', entry.room_id));

    return rows.map((row) => {
        const entry = echoedEntries.find((candidate) => candidate.txn_id === row.txn_id || candidate.event_id === row.event_id);
        if (!entry || row.sender !== userId || row.room_id !== entry.room_id || row.is_redacted) {
            return row;
        }
        return {...row, ...getMessageColumns(entry.type, parseContent(entry.content)), txn_id: entry.txn_id};
    });
}
