import {shallow} from 'zustand/vanilla/shallow';

import {EventType} from '@chancery/protocol/events';
import {parseOpaqueId} from '@chancery/protocol/identifiers';
import {parseRelation} from '@chancery/protocol/relations';
import {parseRingHint} from '@chancery/protocol/ring_hint';
import {isRoomVerificationRequest} from '@chancery/protocol/verification';
import {getMembershipChange, listRoleChanges, parseRoomChange} from '@utils/event_content';
import {AGGREGATED_RELATION_TYPES, isMessageEvent} from '@utils/message_content';

import {parseContent, toSqlBoolean} from './rows';

import type {EventRow} from './rows';
import type {DecryptionResult, EncryptedEvent} from '@chancery/crypto-engine/types';
import type {JsonObject} from '@chancery/protocol/events';
import type {TimelineEvent} from '@client/schemas';

type PayloadColumns = Pick<EventRow, 'type' | 'content' | 'category' | 'relation_type' | 'related_event_id'>;

/** True for an encrypted call event other than an invite, which must not appear even while it is undecryptable. */
function isCallSignalling(type: string, content: JsonObject): boolean {
    return type === EventType.Encrypted && (parseRingHint(content)?.action ?? 'start') !== 'start';
}

/** Returns the columns that follow from the type and content of an event that is not a state event. */
export function getMessageColumns(type: string, content: JsonObject): PayloadColumns {
    const relation = parseRelation(content);
    const isProtocolEvent = isRoomVerificationRequest({type, content}) || isCallSignalling(type, content);
    return {
        type,
        content: type === EventType.Encrypted ? '{}' : JSON.stringify(content),
        category: isMessageEvent(type, relation) && !isProtocolEvent ? 'message' : 'hidden',
        relation_type: relation?.type ?? null,
        related_event_id: relation?.eventId ?? null,
    };
}

function serializeRoleChanges({type, content, state_key: stateKey, unsigned}: TimelineEvent): string | null {
    const previousContent = type === EventType.PowerLevels && stateKey === '' ? unsigned?.prev_content : undefined;
    const changes = previousContent ? listRoleChanges(previousContent, content) : [];
    return changes.length > 0 ? JSON.stringify(changes) : null;
}

function isVisibleStateEvent(event: TimelineEvent): boolean {
    const {type, content, sender, state_key: stateKey, unsigned} = event;
    if (type === EventType.Member) {
        return getMembershipChange(unsigned?.prev_content?.membership, content.membership, sender === stateKey) !== undefined;
    }

    const change = stateKey === '' ? parseRoomChange(type, content) : undefined;
    if (change?.kind === 'join_rule_changed' || change?.kind === 'history_visibility_changed') {
        // Every room starts with these events, so only a later change is shown.
        return unsigned?.prev_content !== undefined && !shallow<unknown>(change, parseRoomChange(type, unsigned.prev_content));
    }
    return change !== undefined || serializeRoleChanges(event) !== null;
}

function getPayloadColumns(event: TimelineEvent): PayloadColumns {
    const columns = getMessageColumns(event.type, event.content);
    if (event.state_key !== undefined) {
        return {...columns, category: isVisibleStateEvent(event) ? 'state' : 'hidden', relation_type: null, related_event_id: null};
    }
    if (event.type === EventType.Redaction) {
        // Before room version 11, the server authorises only the top-level `redacts`.
        return {...columns, relation_type: null, related_event_id: parseOpaqueId(event.redacts ?? event.content.redacts) ?? null};
    }

    const redactedRelationType = event.unsigned?.redacted_because && event.unsigned['app.chancery.redacted_rel_type'];
    return redactedRelationType && AGGREGATED_RELATION_TYPES.includes(redactedRelationType) ? {...columns, category: 'hidden'} : columns;
}

export function toEventRow(roomId: string, position: number | null, event: TimelineEvent): EventRow {
    const isRedacted = event.unsigned?.redacted_because !== undefined;
    const isEncrypted = event.type === EventType.Encrypted && event.state_key === undefined;
    const needsDecryption = isEncrypted && !isRedacted;
    return {
        ...getPayloadColumns(event),
        room_id: roomId,
        event_id: event.event_id,
        position,
        relations_position: null,
        txn_id: event.unsigned?.transaction_id ?? null,
        sender: event.sender,
        origin_ts: event.origin_server_ts,
        state_key: event.state_key ?? null,
        previous_membership: parseOpaqueId(event.unsigned?.prev_content?.membership) ?? null,
        role_changes: serializeRoleChanges(event),
        is_redacted: toSqlBoolean(isRedacted),
        is_encrypted: toSqlBoolean(isEncrypted),
        needs_decryption: toSqlBoolean(needsDecryption),
        encrypted_content: needsDecryption ? JSON.stringify(event.content) : null,
        session_id: needsDecryption ? parseOpaqueId(event.content.session_id) ?? null : null,
        decryption_failure: null,
        sender_trust: null,
        key_supplier_id: null,
    };
}

export function toEncryptedEvent(row: EventRow): EncryptedEvent {
    return {
        roomId: row.room_id,
        event: {
            type: EventType.Encrypted,
            event_id: row.event_id,
            sender: row.sender,
            origin_server_ts: row.origin_ts,
            content: parseContent(row.encrypted_content),
        },
    };
}

export function applyDecryptionResult(row: EventRow, result: DecryptionResult): EventRow {
    if (result.status === 'failed') {
        const hasPlaintext = row.type !== EventType.Encrypted;
        return {...row, needs_decryption: 0, decryption_failure: hasPlaintext ? null : result.cause};
    }
    return {
        ...row,
        ...getMessageColumns(result.type, result.content),
        needs_decryption: 0,
        decryption_failure: null,
        sender_trust: result.senderTrust,
        key_supplier_id: result.keySupplierId ?? null,
        encrypted_content: result.senderTrust === 'cross_signed' ? null : row.encrypted_content,
    };
}
