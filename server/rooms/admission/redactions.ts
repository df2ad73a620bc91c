import {encodeCanonicalJson} from '#rooms/protocol/canonical_json';
import {getRedactedEventId, redactPdu} from '#rooms/protocol/redaction';
import {loadPowerLevels} from '#rooms/room_state';
import {EventType} from '@chancery/protocol/events';
import {getServerName} from '@chancery/protocol/identifiers';
import {getUserLevel} from '@chancery/protocol/power_levels';
import {parseRelation, RelationType} from '@chancery/protocol/relations';

import type {RoomEvent} from '#rooms/protocol/pdu';
import type {RoomBatch} from '#rooms/store/room_batch';
import type {RoomDraft} from '#rooms/store/room_draft';
import type {StoredEvent} from '#rooms/store/stored_event';

/** A server may redact its own users' events. The create event stays whole, because the room's rules depend on its content. */
async function canRedact(batch: RoomBatch, room: RoomDraft, redaction: StoredEvent, target: StoredEvent): Promise<boolean> {
    if (redaction.status !== 'accepted' || !redaction.state || redaction.roomId !== target.roomId || target.pdu.type === EventType.Create) {
        return false;
    }
    if (getServerName(redaction.pdu.sender) === getServerName(target.pdu.sender)) {
        return true;
    }

    const levels = await loadPowerLevels(batch, room, redaction.state.before);
    return getUserLevel(levels, redaction.pdu.sender) >= levels.redact;
}

function pruneEvent(batch: RoomBatch, room: RoomDraft, event: StoredEvent, redactionId: string): void {
    const pdu = redactPdu(event.pdu, room.head.version);
    const json = encodeCanonicalJson(pdu);
    const redactedRelType = parseRelation(event.pdu.content)?.type;
    batch.rewriteEvent(room, {event: {...event, pdu, size: json.length, redactedBy: redactionId, redactedRelType}, json});
}

/** An edit repeats the text of its original, so a redaction of the original covers it. */
async function pruneEdits(batch: RoomBatch, room: RoomDraft, originalId: string): Promise<void> {
    const original = (await batch.getEvents([originalId])).get(originalId);
    if (original?.redactedBy === undefined || original.roomId !== room.roomId) {
        return;
    }

    for (const edit of await batch.listRelatedEvents(room.roomId, {relates_to: originalId, rel_type: RelationType.Replace})) {
        if (edit.pdu.sender === original.pdu.sender && edit.pdu.state_key === undefined && edit.pdu.type !== EventType.Redaction) {
            pruneEvent(batch, room, edit, original.redactedBy);
        }
    }
}

async function applyRedaction(batch: RoomBatch, room: RoomDraft, redactionId: string, targetId: string): Promise<void> {
    const events = await batch.getEvents([redactionId, targetId]);
    const redaction = events.get(redactionId);
    const target = events.get(targetId);
    if (!redaction || !target || target.redactedBy !== undefined || !await canRedact(batch, room, redaction, target)) {
        return;
    }

    pruneEvent(batch, room, target, redactionId);
    await pruneEdits(batch, room, targetId);
}

/** Prunes the target of `event` if it is a redaction, and prunes `event` if a redaction of it or of its original arrived first. */
export async function applyRedactions(batch: RoomBatch, room: RoomDraft, {eventId, pdu}: RoomEvent): Promise<void> {
    const targetId = getRedactedEventId(pdu, room.head.version);
    if (targetId !== undefined) {
        await applyRedaction(batch, room, eventId, targetId);
    }
    for (const redactionId of batch.listRedactionIds(eventId)) {
        await applyRedaction(batch, room, redactionId, eventId);
    }

    const relation = parseRelation(pdu.content);
    if (relation?.type === RelationType.Replace) {
        await pruneEdits(batch, room, relation.eventId);
    }
}
