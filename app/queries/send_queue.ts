import {DatabaseQuery} from './live_query';

import type {SendQueueRow} from '@database/rows';
import type {Reader, RoomKey} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';

export function observeUnsentCount(session: SessionContext): LiveQuery<number> {
    return new DatabaseQuery<number>(session, {
        tables: ['send_queue'],
        load: async (reader) => {
            const row = await reader.queryFirst<{count: number}>("SELECT count(*) AS count FROM send_queue WHERE state != 'sent'");
            return row?.count ?? 0;
        },
    });
}

export async function readQueuedRoomIds(reader: Reader): Promise<string[]> {
    const rows = await reader.query<RoomKey>("SELECT DISTINCT room_id FROM send_queue WHERE state IN ('queued', 'sending')");
    return rows.map((row) => row.room_id);
}

/** Events that were sent or have failed do not count. */
export async function hasEventQueuedSince(reader: Reader, sinceTs: number): Promise<boolean> {
    const sql = "SELECT 1 FROM send_queue WHERE state IN ('queued', 'sending') AND created_ts > ?";
    return await reader.queryFirst(sql, sinceTs) !== undefined;
}

/**
 * Returns the oldest event that is not sent, refused or waiting for its upload, and whose target has an event ID. After an epoch
 * reset, there is none until sync delivers the room again.
 */
export function readQueueHead(reader: Reader, roomId: string): Promise<SendQueueRow | undefined> {
    return reader.queryFirst(`
        SELECT send_queue.* FROM send_queue JOIN rooms USING (room_id)
        WHERE room_id = ? AND state != 'sent' AND is_refused = 0 AND NOT needs_upload AND coalesce(related_event_id, '$') GLOB '$*'
        ORDER BY sequence LIMIT 1
    `, roomId);
}

export function readQueueEntry(reader: Reader, roomId: string, txnId: string): Promise<SendQueueRow | undefined> {
    return reader.queryFirst('SELECT * FROM send_queue WHERE room_id = ? AND txn_id = ?', roomId, txnId);
}
