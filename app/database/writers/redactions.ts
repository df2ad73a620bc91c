import {EventType} from '@chancery/protocol/events';
import {RelationType} from '@chancery/protocol/relations';
import {PAIR_LIST, VALUE_LIST} from '@database/transaction';

import {discardCachedFiles} from './cached_files';

import type {EventKey, EventRow} from '@database/rows';
import type {Transaction} from '@database/transaction';

/** Redaction preserves the content of these state events that the app reads. */
const PRESERVED_STATE_TYPES = [EventType.Create, EventType.HistoryVisibility, EventType.JoinRules, EventType.PowerLevels];

/** Redaction preserves these fields, which the timeline shows. */
const REDACTED_CONTENT_SQL = `CASE iif(state_key IS NULL, NULL, type)
    WHEN '${EventType.Member}' THEN json_object('membership', content ->> 'membership')
    WHEN '${EventType.JoinRules}' THEN json_object('join_rule', content ->> 'join_rule')
    WHEN '${EventType.HistoryVisibility}' THEN json_object('history_visibility', content ->> 'history_visibility')
    ELSE '{}'
END`;

// The server cannot authorise an encrypted redaction.
const REDACTION_TARGETS_SQL = `
    SELECT room_id, related_event_id AS event_id FROM events
    WHERE (room_id, related_event_id) IN ${PAIR_LIST} AND related_event_id IS NOT NULL
        AND type = '${EventType.Redaction}' AND is_encrypted = 0
`;

const EDITS_OF_REDACTED_EVENTS_SQL = `
    SELECT edit.room_id, edit.event_id
    FROM events original CROSS JOIN events edit ON edit.room_id = original.room_id AND edit.related_event_id = original.event_id
    WHERE (original.room_id, original.event_id) IN ${PAIR_LIST} AND original.is_redacted AND edit.relation_type = '${RelationType.Replace}'
`;

function getEventKey(row: Pick<EventRow, 'room_id' | 'event_id'>): EventKey {
    return [row.room_id, row.event_id];
}

function getTargetKey(row: EventRow): EventKey {
    return [row.room_id, row.related_event_id];
}

async function queryEventKeys(transaction: Transaction, sql: string, keys: EventKey[]): Promise<EventKey[]> {
    const rows = keys.length === 0 ? [] : await transaction.query<Pick<EventRow, 'room_id' | 'event_id'>>(sql, keys);
    return rows.map(getEventKey);
}

export async function eraseEvents(transaction: Transaction, keys: EventKey[]): Promise<void> {
    if (keys.length === 0) {
        return;
    }

    transaction.hasErasedText = true;
    const contentSql = `SELECT content FROM events WHERE (room_id, event_id) IN ${PAIR_LIST}`;
    await discardCachedFiles(transaction, await transaction.query(contentSql, keys));
    await transaction.mutate('events', `
        UPDATE events SET
            content = ${REDACTED_CONTENT_SQL},
            is_redacted = 1, needs_decryption = 0, encrypted_content = NULL, decryption_failure = NULL, sender_trust = NULL,
            key_supplier_id = NULL, relation_type = NULL, related_event_id = iif(type = ? AND NOT is_encrypted, related_event_id, NULL)
        WHERE (room_id, event_id) IN ${PAIR_LIST}
    `, EventType.Redaction, keys);
    await transaction.mutate('members', `
        UPDATE members SET display_name = NULL, name_key = NULL, avatar_url = NULL WHERE (room_id, event_id) IN ${PAIR_LIST}
    `, keys);
    await transaction.mutate('room_state', `
        UPDATE room_state SET content = '{}' WHERE (room_id, event_id) IN ${PAIR_LIST} AND type NOT IN ${VALUE_LIST}
    `, keys, PRESERVED_STATE_TYPES);
}

/** Erases the edits of the redacted events among `originalKeys`, and the edits among `rows` whose original is redacted. */
export async function eraseOrphanedEdits(transaction: Transaction, rows: EventRow[], originalKeys: EventKey[] = []): Promise<void> {
    const edits = rows.filter((row) => row.relation_type === RelationType.Replace);
    const keys = [...originalKeys, ...edits.map(getTargetKey)];
    const editKeys = await queryEventKeys(transaction, EDITS_OF_REDACTED_EVENTS_SQL, keys);
    if (editKeys.length > 0) {
        await eraseEvents(transaction, editKeys);
        await eraseOrphanedEdits(transaction, [], editKeys);
    }
}

/** Erases redacted events and their edits after `rows` were stored. An event, its edits and its redaction may arrive in any order. */
export async function applyRedactions(transaction: Transaction, rows: EventRow[]): Promise<void> {
    const candidates = [...rows.map(getEventKey), ...rows.filter((row) => row.type === EventType.Redaction).map(getTargetKey)];
    const redactedKeys = [
        ...await queryEventKeys(transaction, REDACTION_TARGETS_SQL, candidates),
        ...rows.filter((row) => row.is_redacted).map(getEventKey),
    ];
    await eraseEvents(transaction, redactedKeys);
    await eraseOrphanedEdits(transaction, rows, redactedKeys);
}
