import {buildMemberNameSql} from '@database/member_names';
import {INVITE_EVENT_ID} from '@notifications/database/candidates';
import {IS_UNLISTED_SQL} from '@queries/unlisted_rooms';

import type {EventRow, SqlBoolean} from '@database/rows';
import type {Reader} from '@database/transaction';
import type {CandidateRow} from '@notifications/database/candidates';

/** `is_unread` is false once the message is read or redacted, or the invite is answered or withdrawn. */
type OpenCandidateRow = CandidateRow & {is_unread: SqlBoolean};

export type CandidateEventRow = EventRow & {sender_name: string};

/** Reads the candidates that await a decision and the shown ones that are no longer unread, newest first. */
export function readOpenCandidates(reader: Reader): Promise<OpenCandidateRow[]> {
    return reader.query(`
        SELECT notification_candidates.*, coalesce(iif(
            event_id = '${INVITE_EVENT_ID}',
            membership = 'invite' AND NOT ${IS_UNLISTED_SQL},
            membership = 'join' AND category = 'message' AND NOT is_redacted AND position > read_position AND unread_count > 0
        ), 0) AS is_unread
        FROM notification_candidates LEFT JOIN rooms USING (room_id) LEFT JOIN unread_counts USING (room_id)
            LEFT JOIN events USING (room_id, event_id)
        WHERE shown_kind IS NULL OR NOT is_unread
        ORDER BY position DESC
    `);
}

/** Returns the events of the candidates of `roomId` by event ID. */
export async function readCandidateEvents(reader: Reader, roomId: string): Promise<Map<string, CandidateEventRow>> {
    const rows = await reader.query<CandidateEventRow>(`
        SELECT events.*, ${buildMemberNameSql('events.room_id', 'events.sender')} AS sender_name
        FROM notification_candidates CROSS JOIN events USING (room_id, event_id) WHERE room_id = ?
    `, roomId);
    return new Map(rows.map((row) => [row.event_id, row]));
}
