import {NO_THREAD_ID} from '@chancery/protocol/read_state';

import type {RoomUpdate} from '@client/sync_batch';
import type {ReceiptRow} from '@database/read_state_rows';
import type {Transaction} from '@database/transaction';

export async function storeSyncedReceipts(transaction: Transaction, updates: RoomUpdate[]): Promise<void> {
    await transaction.upsertRows('receipts', updates.flatMap(({roomId, receipts}) => receipts.map((receipt): ReceiptRow => ({
        room_id: roomId,
        user_id: receipt.userId,
        type: receipt.type,
        thread_id: receipt.data.thread_id,
        is_local: 0,
        is_pending: 0,
        event_id: receipt.eventId,
        ts: receipt.data.ts,
    }))));
}

export async function storeLocalReceipt(transaction: Transaction, receipt: Pick<ReceiptRow, 'room_id' | 'user_id' | 'type' | 'event_id'>) {
    await transaction.upsertRows('receipts', [{...receipt, thread_id: NO_THREAD_ID, is_local: 1, is_pending: 1, ts: Date.now()}]);
}

/** Does nothing if the receipt has moved to another event since `row` was read. */
export async function markReceiptAnswered(transaction: Transaction, row: ReceiptRow): Promise<void> {
    const sql = 'UPDATE receipts SET is_pending = 0 WHERE is_pending = 1 AND room_id = ? AND type = ? AND event_id = ?';
    await transaction.query(sql, row.room_id, row.type, row.event_id);
}
