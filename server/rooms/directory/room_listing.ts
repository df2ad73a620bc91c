/** The directory lists only rooms that anybody may join or ask to join, and follows changes of the join rule from any client. */
import {CREATE_TUPLE, JOIN_RULES_TUPLE} from '#rooms/protocol/pdu';
import {loadStateEvents} from '#rooms/room_state';
import {getServerName} from '@chancery/protocol/identifiers';
import {isListableJoinRule, parseJoinRule} from '@chancery/protocol/room_settings';

import type {EventReader} from '#rooms/store/event_store';
import type {RoomBatch} from '#rooms/store/room_batch';
import type {RoomDraft, RoomView} from '#rooms/store/room_draft';

export async function isRoomListable(reader: EventReader, room: RoomView, stateId = room.currentStateId): Promise<boolean> {
    const events = await loadStateEvents(reader, room, [JOIN_RULES_TUPLE], stateId);
    return isListableJoinRule(parseJoinRule(events.get(JOIN_RULES_TUPLE)?.pdu.content.join_rule));
}

/** True if a local user created the room or set its join rule. */
async function isManagedLocally(batch: RoomBatch, room: RoomView): Promise<boolean> {
    const events = await loadStateEvents(batch, room, [CREATE_TUPLE, JOIN_RULES_TUPLE]);
    return events.values().some(({pdu}) => getServerName(pdu.sender) === batch.signingKey.serverName);
}

/** A change between two listable rules keeps the listing as it is, since a moderator may have unlisted the room. */
export async function updateListing(batch: RoomBatch, room: RoomDraft, previousStateId: number): Promise<void> {
    const getEventId = (stateId: number) => room.states.getEntry(stateId, JOIN_RULES_TUPLE)?.eventId;
    if (getEventId(previousStateId) === getEventId(room.currentStateId)) {
        return;
    }

    const isListable = await isRoomListable(batch, room);
    if (isListable !== await isRoomListable(batch, room, previousStateId)) {
        room.updateHead({isPublished: isListable && await isManagedLocally(batch, room)});
    }
}
