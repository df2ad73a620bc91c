import {EventType} from '@chancery/protocol/events';
import {parseContent} from '@database/rows';
import {getMembershipChange, parseMessageContent, parseRoomChange} from '@utils/event_content';

import type {EventRow, SendQueueRow} from '@database/rows';
import type {MessageContent, MessageItem, SendStatus, StateChange, TimelineItem, WaitReason} from '@typings/timeline';

export type MessageColumns = Pick<EventRow, 'type' | 'content' | 'is_redacted' | 'needs_decryption' | 'decryption_failure'>;
export type NamedQueueRow = SendQueueRow & {sender_name: string};
export type TimelineEventRow = MessageColumns &
    Pick<EventRow, 'event_id' | 'position' | 'txn_id' | 'sender' | 'origin_ts' | 'state_key' | 'previous_membership' | 'sender_trust'> &
    Pick<EventRow, 'key_supplier_id'> &
    {sender_name: string; target_name: string; key_supplier_name: string; is_unencrypted: number};

export function toMessageContent(row: MessageColumns): MessageContent {
    if (row.is_redacted) {
        return {kind: 'redacted'};
    }
    if (row.decryption_failure) {
        return {kind: 'undecryptable', cause: row.decryption_failure};
    }
    if (row.type === EventType.Encrypted && row.needs_decryption) {
        return {kind: 'decrypting'};
    }
    return parseMessageContent(row.type, parseContent(row.content));
}

function toStateChange(row: TimelineEventRow, stateKey: string): StateChange | undefined {
    const content = parseContent(row.content);
    if (row.type !== EventType.Member) {
        return parseRoomChange(row.type, content);
    }

    const change = getMembershipChange(row.previous_membership, content.membership, row.sender === stateKey);
    return change && {kind: 'membership', change, target: {userId: stateKey, displayName: row.target_name}};
}

export function toEventItem(userId: string, row: TimelineEventRow): TimelineItem | undefined {
    const sender = {userId: row.sender, displayName: row.sender_name};
    if (row.state_key !== null) {
        const change = toStateChange(row, row.state_key);
        return change && {kind: 'state', key: row.event_id, sender, timestamp: row.origin_ts, change};
    }

    const isOwn = row.sender === userId;
    const txnId = isOwn ? row.txn_id ?? undefined : undefined;
    return {
        kind: 'message',
        key: txnId ?? row.event_id,
        eventId: row.event_id,
        txnId,
        sender,
        isOwn,
        timestamp: row.origin_ts,
        content: toMessageContent(row),
        sendStatus: {state: 'sent'},
        isUnencrypted: Boolean(row.is_unencrypted),
        senderTrust: row.sender_trust ?? undefined,
        keySupplier: row.key_supplier_id === null ? undefined : {userId: row.key_supplier_id, displayName: row.key_supplier_name},
    };
}

function toSendStatus(row: SendQueueRow, waitReason: WaitReason): SendStatus {
    switch (row.state) {
        case 'queued':
            return {state: 'queued', waitReason};
        case 'failed':
            return {state: 'failed', errorCode: row.error_code ?? 'unknown'};
        default:
            return {state: row.state};
    }
}

function getUnblockedReason(row: SendQueueRow, waitingSequence: number, isOffline: boolean): WaitReason {
    if (isOffline) {
        return 'offline';
    }
    if (row.sequence < waitingSequence) {
        return 'turn';
    }
    return row.sequence === waitingSequence ? 'remote_server' : 'earlier_remote_server';
}

/** `rows` are the whole queue of one room, in order. */
export function toQueuedItems(userId: string, rows: NamedQueueRow[], isOffline: boolean): MessageItem[] {
    const blockingSequence = rows.find((row) => row.state === 'failed' && !row.is_refused)?.sequence ?? Infinity;
    const waitingRow = rows.find((row) => row.state === 'queued' && row.error_code === 'remote_unreachable');
    const waitingSequence = waitingRow?.sequence ?? Infinity;
    return rows.map((row) => ({
        kind: 'message',
        key: row.txn_id,
        eventId: row.event_id ?? undefined,
        txnId: row.txn_id,
        sender: {userId, displayName: row.sender_name},
        isOwn: true,
        timestamp: row.created_ts,
        content: parseMessageContent(row.type, parseContent(row.content)),
        sendStatus: toSendStatus(row, row.sequence > blockingSequence ? 'earlier_failure' : getUnblockedReason(row, waitingSequence, isOffline)),
        isUnencrypted: false,
    }));
}
