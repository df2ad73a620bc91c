import {EventType} from '@chancery/protocol/events';
import {RelationType} from '@chancery/protocol/relations';
import {IGNORED_USER_IDS_SQL} from '@database/ignored_users';
import {buildMemberNameSql} from '@database/member_names';
import {parseContent} from '@database/rows';
import {AGGREGATED_RELATION_TYPES} from '@utils/message_content';

import type {EventKey, EventRow} from '@database/rows';
import type {Reader} from '@database/transaction';
import type {RelatedEvent} from '@typings/timeline';

export type SenderColumns = Pick<EventRow, 'sender' | 'sender_trust' | 'key_supplier_id'> &
    {sender_name: string; sender_avatar_url?: string | null; key_supplier_name: string};

type RelatedRow = SenderColumns & Pick<EventRow, 'relation_type' | 'type' | 'content' | 'origin_ts' | 'is_encrypted'> &
    {id: string; related_event_id: string; sequence: number | null};

const RELATED_EVENTS_SQL = `
    WITH targets AS (SELECT DISTINCT value ->> 0 AS room_id, value ->> 1 AS related_event_id FROM json_each(?1))
    SELECT *, ${buildMemberNameSql('related.room_id', 'related.sender')} AS sender_name,
        ${buildMemberNameSql('related.room_id', 'related.key_supplier_id')} AS key_supplier_name
    FROM (
        SELECT room_id, related_event_id, relation_type, type, content, event_id AS id, sender, origin_ts, is_encrypted,
            sender_trust, key_supplier_id, NULL AS sequence
        FROM targets CROSS JOIN events USING (room_id, related_event_id) WHERE relation_type IN (SELECT value FROM json_each(?3))
            AND NOT (relation_type = '${RelationType.Annotation}' AND sender IN ${IGNORED_USER_IDS_SQL})
        UNION ALL
        SELECT room_id, related_event_id, relation_type, type, content, coalesce(event_id, txn_id), ?2, created_ts, 1, NULL, NULL, sequence
        FROM targets CROSS JOIN send_queue USING (room_id, related_event_id) WHERE category = 'hidden' AND state != 'failed'
    ) related
    WHERE NOT EXISTS (
        SELECT 1 FROM send_queue WHERE related_event_id = related.id AND type = '${EventType.Redaction}' AND state != 'failed'
    )
    ORDER BY sequence, origin_ts, id
`;

export function toSenderFields(row: SenderColumns): Pick<RelatedEvent, 'sender' | 'senderTrust' | 'keySupplier'> {
    return {
        sender: {userId: row.sender, displayName: row.sender_name, avatarUrl: row.sender_avatar_url ?? undefined},
        senderTrust: row.sender_trust ?? undefined,
        keySupplier: row.key_supplier_id === null ? undefined : {userId: row.key_supplier_id, displayName: row.key_supplier_name},
    };
}

function toRelatedEvent(row: RelatedRow): RelatedEvent {
    return {
        ...toSenderFields(row),
        id: row.id,
        type: row.type,
        content: parseContent(row.content),
        relationType: row.relation_type ?? undefined,
        timestamp: row.origin_ts,
        isEncrypted: Boolean(row.is_encrypted),
        isQueued: row.sequence !== null,
    };
}

/**
 * Reads the stored and queued events that change each of `targets`, keyed by the target's ID. They are ordered by timestamp
 * and event ID with the send queue last, so the order of their arrival makes no difference.
 */
export async function readRelatedEvents(reader: Reader, userId: string, targets: EventKey[]): Promise<Map<string, RelatedEvent[]>> {
    const eventsByTargetId = new Map<string, RelatedEvent[]>();
    for (const row of await reader.query<RelatedRow>(RELATED_EVENTS_SQL, targets, userId, AGGREGATED_RELATION_TYPES)) {
        const events = eventsByTargetId.get(row.related_event_id) ?? [];
        events.push(toRelatedEvent(row));
        eventsByTargetId.set(row.related_event_id, events);
    }
    return eventsByTargetId;
}
