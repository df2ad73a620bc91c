import {VALUE_LIST} from '@database/transaction';
import {requeueFailedEvent} from '@database/writers/send_queue';

import type {SendQueueRow} from '@database/rows';
import type {RoomKey, Transaction} from '@database/transaction';

type UserKey = {user_id: string};

async function recordRoomChanges(transaction: Transaction, rows: UserKey[]): Promise<void> {
    if (rows.length > 0) {
        const sql = `SELECT DISTINCT room_id FROM members WHERE user_id IN ${VALUE_LIST}`;
        const rooms = await transaction.query<RoomKey>(sql, rows.map((row) => row.user_id));
        rooms.forEach((room) => transaction.changes.add('changed_identities', room.room_id));
    }
}

export async function addChangedIdentities(transaction: Transaction, userIds: string[]): Promise<void> {
    const sql = 'INSERT OR IGNORE INTO changed_identities SELECT value FROM json_each(?) RETURNING user_id';
    await recordRoomChanges(transaction, await transaction.query<UserKey>(sql, userIds));
}

/** Also queues again the messages that wait for these identities to be acknowledged. */
export async function removeChangedIdentities(transaction: Transaction, userIds: string[]): Promise<void> {
    const sql = `DELETE FROM changed_identities WHERE user_id IN ${VALUE_LIST} RETURNING user_id`;
    await recordRoomChanges(transaction, await transaction.query<UserKey>(sql, userIds));

    const entries = await transaction.query<SendQueueRow>(`
        SELECT * FROM send_queue WHERE EXISTS (SELECT 1 FROM json_each(changed_user_ids) changed WHERE changed.value IN ${VALUE_LIST})
    `, userIds);
    for (const entry of entries) {
        await requeueFailedEvent(transaction, entry.room_id, entry.txn_id);
    }
}
