import {parseReplyTargetId, RelationType} from '@chancery/protocol/relations';
import {parseContent} from '@database/rows';
import {aggregateReactions} from '@utils/reactions';

import {getEffectiveContent, isQueuedRedaction} from './effective_content';
import {DatabaseQuery, reuseIfEqual} from './live_query';
import {QUEUED_COLUMNS, STORED_COLUMNS} from './message_rows';
import {readRelatedEvents, toSenderFields} from './related_events';
import {toSendStatus} from './send_status';

import type {MessageRow, QueuedRow, StoredRow} from './message_rows';
import type {TableName} from '@database/change_set';
import type {Reader} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';
import type {ComposerTarget, MessageItem, Quote, RelatedEvent} from '@typings/timeline';

export type ComposerTargetMessage = Pick<ComposerTarget, 'mode'> & {message: MessageItem};

/** The tables that a `MessageItem` depends on. */
export const MESSAGE_TABLES: TableName[] = ['events', 'gaps', 'members', 'send_queue', 'encrypted_rooms'];

const STORED_ROWS_SQL = `
    SELECT ${STORED_COLUMNS} FROM events WHERE rowid IN (
        SELECT rowid FROM events WHERE room_id = ?2 AND event_id IN (SELECT value FROM json_each(?3))
        UNION ALL
        SELECT rowid FROM events INDEXED BY events_by_txn_id
        WHERE room_id = ?2 AND txn_id IN (SELECT value FROM json_each(?3)) AND txn_id IS NOT NULL AND sender = ?1
    )
`;

const QUEUED_ROWS_SQL = `
    SELECT ${QUEUED_COLUMNS} FROM send_queue WHERE room_id = ?2 AND EXISTS (SELECT 1 FROM json_each(?3) WHERE value IN (txn_id, event_id))
`;

export function readStoredRows(reader: Reader, userId: string, roomId: string, messageIds: string[]): Promise<StoredRow[]> {
    return reader.query(STORED_ROWS_SQL, userId, roomId, messageIds);
}

async function readMessageRows(reader: Reader, userId: string, roomId: string, messageIds: string[]) {
    if (messageIds.length === 0) {
        return [];
    }

    const storedRows = await readStoredRows(reader, userId, roomId, messageIds);
    const queuedRows = await reader.query<QueuedRow>(QUEUED_ROWS_SQL, userId, roomId, messageIds);
    return [...storedRows, ...queuedRows].filter((row) => row.category === 'message');
}

function toQuote(messageId: string, quotedRows: MessageRow[], relatedEvents: Map<string, RelatedEvent[]>): Quote {
    const row = quotedRows.find((candidate) => candidate.id === messageId);
    return {
        messageId,
        message: row && {
            sender: toSenderFields(row).sender,
            content: getEffectiveContent(row, relatedEvents.get(row.id)).content,
            hasAllRelations: Boolean(row.has_all_relations),
            isUnencrypted: Boolean(row.is_unencrypted),
        },
    };
}

function toMessageItem(userId: string, row: StoredRow | QueuedRow, relatedEvents: RelatedEvent[], quote: Quote | undefined): MessageItem {
    const {content, edit} = getEffectiveContent(row, relatedEvents);
    const isRedacted = content.kind === 'redacted';
    const isOwn = row.sender === userId;
    const txnId = isOwn ? row.txn_id ?? undefined : undefined;
    const senderFields = toSenderFields(row);

    // The text on screen is that of the edit, which another device of the sender may have written.
    const {senderTrust, keySupplier} = edit ?? senderFields;
    return {
        kind: 'message',
        key: txnId ?? row.id,
        eventId: row.event_id ?? undefined,
        txnId,
        sender: senderFields.sender,
        isOwn,
        timestamp: row.origin_ts,
        content,
        isEdited: edit !== undefined,
        quote: isRedacted ? undefined : quote,
        reactions: isRedacted ? [] : aggregateReactions(userId, relatedEvents),
        references: isRedacted ? [] : relatedEvents.filter((event) => event.relationType === RelationType.Reference),
        hasAllRelations: isRedacted || Boolean(row.has_all_relations),
        sendStatus: 'sequence' in row ? toSendStatus(row, 'turn') : {state: 'sent'},
        hasQueuedChange: Boolean(edit?.isQueued) || relatedEvents.some(isQueuedRedaction),
        isUnencrypted: Boolean(row.is_unencrypted),
        senderTrust,
        keySupplier,
    };
}

/** Builds the message of each of `rows`, with its edits, reactions, references and quote. */
export async function buildMessages(reader: Reader, userId: string, roomId: string, rows: Array<StoredRow | QueuedRow>) {
    if (rows.length === 0) {
        return [];
    }

    const quotedIds = rows.map((row) => parseReplyTargetId(parseContent(row.content)));
    const quotedRows = await readMessageRows(reader, userId, roomId, quotedIds.filter((quotedId) => quotedId !== undefined));
    const relatedEvents = await readRelatedEvents(reader, userId, [...rows, ...quotedRows].map((row) => [roomId, row.id]));
    return rows.map((row, index) => {
        const quotedId = quotedIds[index];
        const quote = quotedId === undefined ? undefined : toQuote(quotedId, quotedRows, relatedEvents);
        return toMessageItem(userId, row, relatedEvents.get(row.id) ?? [], quote);
    });
}

/** Reads those of `messageIds` that the device has, in no particular order. */
export async function readMessages(reader: Reader, userId: string, roomId: string, messageIds: string[]): Promise<MessageItem[]> {
    return buildMessages(reader, userId, roomId, await readMessageRows(reader, userId, roomId, messageIds));
}

/** The message that the room's composer replies to or edits. Undefined once that message is deleted. */
export function observeComposerTarget(session: SessionContext, roomId: string): LiveQuery<ComposerTargetMessage | undefined> {
    return new DatabaseQuery<ComposerTargetMessage | undefined>(session, {
        tables: MESSAGE_TABLES,
        roomId,
        selectState: ({composerTargets}) => [composerTargets?.get(roomId)],
        load: async (reader, previous) => {
            const target = session.store.getState().composerTargets?.get(roomId);
            if (!target) {
                return undefined;
            }

            const [message] = await readMessages(reader, session.account.userId, roomId, [target.messageId]);
            return message && message.content.kind !== 'redacted' ? reuseIfEqual(previous, {mode: target.mode, message}) : undefined;
        },
    });
}
