/** Keeps one row per room in step with its current state, so that the console lists and searches rooms without loading any. */
import {splitSearchWords} from '#accounts/search_terms';
import {prepareStatement} from '#database/sql';
import {toStorableText} from '#database/storable_text';
import {JOIN_RULES_TUPLE, toStateTuple} from '#rooms/protocol/pdu';
import {describeRoom} from '#rooms/room_description';
import {ENCRYPTION_TUPLE, loadStateEvents} from '#rooms/room_state';
import {EventType} from '@chancery/protocol/events';
import {MAX_ROOM_NAME_LENGTH} from '@chancery/protocol/limits';

import type {EventReader} from '#rooms/store/event_store';
import type {StateObserver} from '#rooms/store/room_batch';
import type {RoomView} from '#rooms/store/room_draft';
import type {BufferedRows} from '#stream/types';

const SUMMARY_TUPLES = [toStateTuple(EventType.Name, ''), JOIN_RULES_TUPLE, ENCRYPTION_TUPLE];

const UPSERT_SUMMARIES = prepareStatement(`
    INSERT INTO room_summaries SELECT * FROM json_populate_recordset(NULL::room_summaries, $1)
    ON CONFLICT (room_id) DO UPDATE SET
        name = excluded.name, name_words = excluded.name_words, join_rule = excluded.join_rule, is_encrypted = excluded.is_encrypted,
        joined_count = excluded.joined_count, external_count = excluded.external_count
`);

async function buildSummaryRow(room: RoomView, reader: EventReader) {
    const events = await loadStateEvents(reader, room, SUMMARY_TUPLES);
    const description = describeRoom([...events.values()].map(({pdu}) => pdu));
    const name = description.name && toStorableText(description.name, MAX_ROOM_NAME_LENGTH);
    const {joined, external} = room.states.getMemberCounts(room.currentStateId);
    return {
        room_id: room.roomId,
        name,
        name_words: name && toStorableText(splitSearchWords(name).join(' '), MAX_ROOM_NAME_LENGTH),
        join_rule: description.joinRule,
        is_encrypted: description.isEncrypted,
        joined_count: joined,
        external_count: external,
    };
}

function createSummaryBatch() {
    const readersByRoom = new Map<RoomView, EventReader>();
    return {
        readersByRoom,
        async flush(): Promise<BufferedRows[]> {
            const rows = await Promise.all([...readersByRoom].map(([room, reader]) => buildSummaryRow(room, reader)));
            return [{statement: UPSERT_SUMMARIES, rows}];
        },
    };
}

export const updateRoomSummary: StateObserver = (transaction, room, _previousStateId, reader) => {
    transaction.getParticipant(createSummaryBatch).readersByRoom.set(room, reader);
};
