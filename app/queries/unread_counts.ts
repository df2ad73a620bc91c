import {VALUE_LIST} from '@database/transaction';

import {DatabaseQuery} from './live_query';
import {buildPreferenceSql} from './preferences';
import {IS_UNLISTED_SQL} from './unlisted_rooms';

import type {GapRow} from '@database/rows';
import type {Reader, RoomKey} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';

/** An SQL expression over `rooms LEFT JOIN unread_counts`. See `RoomListRow.needsAttention`. */
export const NEEDS_ATTENTION_SQL = `(
    rooms.membership = 'invite' OR rooms.membership = 'join' AND (
        ${buildPreferenceSql('isMarkedUnread', 'rooms.room_id')} ->> '$' OR
        coalesce(CASE ${buildPreferenceSql('notificationLevel', 'rooms.room_id')} ->> '$'
            WHEN 'all' THEN unread_count WHEN 'mentions' THEN mention_count
        END, 0) > 0
    )
)`;

const ATTENTION_SQL = `
    SELECT room_id FROM rooms LEFT JOIN unread_counts USING (room_id) WHERE ${NEEDS_ATTENTION_SQL} AND NOT ${IS_UNLISTED_SQL}
`;

/** Lists the rooms that a badge for the whole app counts. After the first read, only the rooms that changed are read again. */
export function observeAttentionRoomIds(session: SessionContext): LiveQuery<string[]> {
    return new DatabaseQuery<string[]>(session, {
        tables: ['rooms', 'unread_counts', 'preferences'],
        load: async (reader, previous = [], changedRoomIds) => {
            const rows = changedRoomIds ?
                    await reader.query<RoomKey>(`${ATTENTION_SQL} AND room_id IN ${VALUE_LIST}`, [...changedRoomIds]) :
                    await reader.query<RoomKey>(ATTENTION_SQL);
            return [...previous.filter((roomId) => changedRoomIds && !changedRoomIds.has(roomId)), ...rows.map((row) => row.room_id)];
        },
    });
}

/** Returns the gaps that hide unread messages or a preview, those of the most recently active rooms first. */
export function readNeededGaps(reader: Reader, excludedRoomIds: string[], limit: number): Promise<GapRow[]> {
    return reader.query(`
        SELECT gaps.* FROM unread_counts INDEXED BY unread_counts_incomplete
            CROSS JOIN rooms USING (room_id) CROSS JOIN gaps USING (room_id)
        WHERE needed_gap_position IS NOT NULL AND position = needed_gap_position AND membership = 'join' AND room_id NOT IN ${VALUE_LIST}
        ORDER BY coalesce(last_event_ts, membership_ts) DESC LIMIT ?
    `, excludedRoomIds, limit);
}
