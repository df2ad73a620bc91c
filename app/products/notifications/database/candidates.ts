import {PAIR_LIST} from '@database/transaction';

import type {RoomUpdate, SyncBatch} from '@client/sync_batch';
import type {Transaction} from '@database/transaction';
import type {NotificationKind} from '@typings/platform/notifications';
import type {SessionContext, SessionState} from '@typings/session';

/** A new event or invite that awaits a decision, or whose notification is showing. */
export type CandidateRow = {
    room_id: string;
    event_id: string;

    /** In the device's clock. */
    received_ts: number;
    shown_kind: NotificationKind | null;
};

/** The `event_id` of an invite, which sync delivers without one. */
export const INVITE_EVENT_ID = '';

/** In the foreground, the open room shows its own messages, and the room list shows what arrived while the device was offline. */
function selectRooms(batch: SyncBatch, {isInitialSyncDone, isInBackground, connectionState, timelineWindows}: SessionState): RoomUpdate[] {
    if (!isInitialSyncDone || batch.isReset) {
        return [];
    }
    return isInBackground ? batch.rooms : batch.rooms.filter(({roomId}) => connectionState === 'online' && !timelineWindows.has(roomId));
}

function listEventIds({membership, timelineEvents}: RoomUpdate, userId: string): string[] {
    if (membership === 'invite') {
        return [INVITE_EVENT_ID];
    }
    return timelineEvents.filter((event) => event.sender !== userId && event.state_key === undefined).map((event) => event.event_id);
}

/** Must run before the rooms of `batch` are stored: the history of a room that the device sees for the first time is not new. */
export async function addNotificationCandidates(transaction: Transaction, session: SessionContext, batch: SyncBatch): Promise<void> {
    const rooms = selectRooms(batch, session.store.getState());
    const keys = rooms.flatMap((room) => listEventIds(room, session.account.userId).map((eventId) => [room.roomId, eventId]));
    if (keys.length === 0) {
        return;
    }

    await transaction.mutate('notification_candidates', `
        INSERT OR IGNORE INTO notification_candidates (room_id, event_id, received_ts)
        SELECT value ->> 0, value ->> 1, ? FROM json_each(?) LEFT JOIN rooms ON rooms.room_id = value ->> 0
        WHERE iif(
            value ->> 1 = '${INVITE_EVENT_ID}',
            membership IS NOT 'invite',
            membership = 'join' AND NOT EXISTS (SELECT 1 FROM events WHERE events.room_id = rooms.room_id AND event_id = value ->> 1)
        )
    `, Date.now(), keys);
}

export async function deleteCandidates(transaction: Transaction, rows: CandidateRow[]): Promise<void> {
    const keys = rows.map((row) => [row.room_id, row.event_id]);
    await transaction.query(`DELETE FROM notification_candidates WHERE (room_id, event_id) IN ${PAIR_LIST}`, keys);
}

/** The unique index on `shown_kind` makes this delete the row of the notification that is replaced. */
export async function markCandidateShown(transaction: Transaction, row: CandidateRow, kind: NotificationKind): Promise<void> {
    await transaction.query(`
        UPDATE OR REPLACE notification_candidates SET shown_kind = ? WHERE room_id = ? AND event_id = ?
    `, kind, row.room_id, row.event_id);
}
