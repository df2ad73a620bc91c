import {EventType} from '@chancery/protocol/events';
import {parseOpaqueId} from '@chancery/protocol/identifiers';
import {parseRelation, parseReplyTargetId} from '@chancery/protocol/relations';
import {getMessageColumns} from '@database/event_rows';
import {parseContent} from '@database/rows';
import {VALUE_LIST} from '@database/transaction';
import {AppError} from '@utils/errors';
import {isEventId} from '@utils/message_id';
import {PIN_CHANGE_TYPE} from '@utils/pins';

import {discardCachedFiles} from './cached_files';

import type {BasicEvent} from '@chancery/protocol/events';
import type {EventRow, SendQueueRow} from '@database/rows';
import type {Transaction} from '@database/transaction';

export type SendFailure = Pick<SendQueueRow, 'state' | 'error_count' | 'error_code' | 'is_refused' | 'changed_user_ids'>;

function getTargetId({type, content}: BasicEvent): string | undefined {
    switch (type) {
        case EventType.Redaction:
            return parseOpaqueId(content.redacts);
        case PIN_CHANGE_TYPE:
            return parseOpaqueId(content.messageId);
        default:
            return parseRelation(content)?.eventId ?? parseReplyTargetId(content);
    }
}

/** Points the queued events whose target is `txnId` at the event ID that the server assigned to it. */
async function resolveTarget(transaction: Transaction, txnId: string, eventId: string): Promise<void> {
    await transaction.mutate('send_queue', `
        UPDATE send_queue SET related_event_id = ?2, content = replace(content, json_quote(?1), json_quote(?2)) WHERE related_event_id = ?1
    `, txnId, eventId);
}

/** The target of `event` may be given by its transaction ID. */
export async function enqueueEvent(transaction: Transaction, roomId: string, txnId: string, event: BasicEvent): Promise<void> {
    const targetId = getTargetId(event);
    const columns = {...getMessageColumns(event.type, event.content), related_event_id: targetId ?? null};
    await transaction.insertRows('send_queue', [{...columns, room_id: roomId, txn_id: txnId, created_ts: Date.now()}]);
    if (targetId === undefined || isEventId(targetId)) {
        return;
    }

    const target = await transaction.queryFirst<Pick<SendQueueRow, 'event_id'>>(`
        SELECT event_id FROM send_queue WHERE room_id = ?1 AND txn_id = ?2
        UNION ALL SELECT event_id FROM events WHERE room_id = ?1 AND txn_id = ?2
    `, roomId, targetId);
    if (!target) {
        throw new AppError('not_found', `The target of the ${event.type} event is neither queued nor stored`);
    }
    if (target.event_id !== null) {
        await resolveTarget(transaction, targetId, target.event_id);
    }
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
    await resolveTarget(transaction, txnId, eventId);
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

/** Also deletes the queued changes to the event. A queued reply to it becomes a plain message. */
export async function deleteQueueEntry(transaction: Transaction, txnId: string): Promise<void> {
    await transaction.mutate('send_queue', `
        DELETE FROM send_queue WHERE txn_id = ?1 OR (related_event_id = ?1 AND category = 'hidden')
    `, txnId);
    await transaction.mutate('send_queue', `
        UPDATE send_queue SET related_event_id = NULL, content = json_remove(content, '$."m.relates_to"') WHERE related_event_id = ?
    `, txnId);
}

/** Returns false if the event is in flight or has been sent. */
export async function deleteUnsentEvent(transaction: Transaction, roomId: string, txnId: string): Promise<boolean> {
    const sql = "SELECT content FROM send_queue WHERE room_id = ? AND txn_id = ? AND state IN ('queued', 'failed')";
    const entry = await transaction.queryFirst<Pick<SendQueueRow, 'content'>>(sql, roomId, txnId);
    if (entry) {
        transaction.hasErasedText = true;
        await discardCachedFiles(transaction, [entry]);
        await deleteQueueEntry(transaction, txnId);
    }
    return entry !== undefined;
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

    const echoes = new Map<EventRow, EventRow>();
    for (const entry of echoedEntries) {
        const row = ownRows.find((candidate) => candidate.txn_id === entry.txn_id || candidate.event_id === entry.event_id);
        if (row?.room_id === entry.room_id) {
            const plaintext = row.needs_decryption ? getMessageColumns(entry.type, parseContent(entry.content)) : {};
            echoes.set(row, {...row, ...plaintext, txn_id: entry.txn_id});
            await resolveTarget(transaction, entry.txn_id, row.event_id);
        }
    }
    return rows.map((row) => echoes.get(row) ?? row);
}
