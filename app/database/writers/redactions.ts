import {EventType} from '@chancery/protocol/events';
import {PAIR_LIST, VALUE_LIST} from '@database/transaction';

import type {EventRow} from '@database/rows';
import type {Transaction} from '@database/transaction';

type EventKey = [roomId: string, eventId: string | null];

/** Redaction preserves the content of these state events that the app reads. */
const PRESERVED_STATE_TYPES = [EventType.Create, EventType.HistoryVisibility, EventType.JoinRules, EventType.PowerLevels];

/** Erases the content of each of `candidates` for which a redaction is stored. The server cannot authorise an encrypted redaction. */
export async function applyRedactions(transaction: Transaction, candidates: EventKey[]): Promise<void> {
    if (candidates.length === 0) {
        return;
    }

    const redactions = await transaction.query<Pick<EventRow, 'room_id' | 'related_event_id'>>(`
        SELECT room_id, related_event_id FROM events
        WHERE (room_id, related_event_id) IN ${PAIR_LIST} AND related_event_id IS NOT NULL AND type = ? AND is_encrypted = 0
    `, candidates, EventType.Redaction);
    if (redactions.length === 0) {
        return;
    }

    const targets = redactions.map((row) => [row.room_id, row.related_event_id]);
    await transaction.mutate('events', `
        UPDATE events SET
            content = iif(type = ?, json_object('membership', content ->> 'membership'), '{}'),
            is_redacted = 1, needs_decryption = 0, encrypted_content = NULL, decryption_failure = NULL, sender_trust = NULL,
            key_supplier_id = NULL, relation_type = NULL, related_event_id = iif(type = ?, related_event_id, NULL)
        WHERE (room_id, event_id) IN ${PAIR_LIST}
    `, EventType.Member, EventType.Redaction, targets);
    await transaction.mutate('members', `
        UPDATE members SET display_name = NULL, name_key = NULL WHERE (room_id, event_id) IN ${PAIR_LIST}
    `, targets);
    await transaction.mutate('room_state', `
        UPDATE room_state SET content = '{}' WHERE (room_id, event_id) IN ${PAIR_LIST} AND type NOT IN ${VALUE_LIST}
    `, targets, PRESERVED_STATE_TYPES);
}
