// Stored and queued events are selected with the same columns, so that one function builds a message from either.

import {buildMemberAvatarSql, buildMemberNameSql} from '@database/member_names';

import type {ContentColumns} from './effective_content';
import type {SenderColumns} from './related_events';
import type {EventRow, SendQueueRow, SqlBoolean} from '@database/rows';

export type MessageRow = ContentColumns & SenderColumns & Pick<EventRow, 'room_id' | 'category' | 'txn_id' | 'origin_ts'> & {

    /** The ID by which related events name this one: the event ID, or the transaction ID until there is one. */
    id: string;
    event_id: string | null;
    is_unencrypted: SqlBoolean;
    has_all_relations: SqlBoolean;
};

export type StoredRow = MessageRow &
    Pick<EventRow, 'position' | 'state_key' | 'previous_membership' | 'role_changes'> & {target_name: string};
export type QueuedRow = MessageRow & SendQueueRow;

// Related events follow their target, so the device has them all unless a gap follows the target or the last fetch.
const HAS_ALL_RELATIONS_SQL = `(
    coalesce(relations_position, position) IS NOT NULL AND NOT EXISTS (
        SELECT 1 FROM gaps WHERE gaps.room_id = events.room_id AND gaps.position >= coalesce(events.relations_position, events.position)
    )
)`;

/** The columns of `StoredRow`, from `events`. */
export const STORED_COLUMNS = `
    room_id, event_id AS id, event_id, position, category, txn_id, sender, origin_ts, type, content, state_key, previous_membership,
    role_changes, is_encrypted, is_redacted, needs_decryption, decryption_failure, sender_trust, key_supplier_id,
    NOT is_encrypted AND NOT is_redacted AND EXISTS (SELECT 1 FROM encrypted_rooms WHERE room_id = events.room_id) AS is_unencrypted,
    ${HAS_ALL_RELATIONS_SQL} AS has_all_relations,
    ${buildMemberNameSql('events.room_id', 'events.sender')} AS sender_name,
    ${buildMemberAvatarSql('events.room_id', 'events.sender')} AS sender_avatar_url,
    ${buildMemberNameSql('events.room_id', 'events.key_supplier_id')} AS key_supplier_name,
    ${buildMemberNameSql('events.room_id', "coalesce(events.role_changes ->> '$[0].userId', events.state_key)")} AS target_name
`;

/** The columns of `QueuedRow`, from `send_queue`. Parameter 1 is the account's user ID. */
export const QUEUED_COLUMNS = `
    *, coalesce(event_id, txn_id) AS id, ?1 AS sender, created_ts AS origin_ts,
    1 AS is_encrypted, 0 AS is_redacted, 0 AS needs_decryption, NULL AS decryption_failure, NULL AS sender_trust,
    NULL AS key_supplier_id, '' AS key_supplier_name, 0 AS is_unencrypted, 1 AS has_all_relations,
    ${buildMemberNameSql('send_queue.room_id', '?1')} AS sender_name,
    ${buildMemberAvatarSql('send_queue.room_id', '?1')} AS sender_avatar_url
`;
