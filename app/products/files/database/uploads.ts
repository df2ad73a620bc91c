import type {JsonObject} from '@chancery/protocol/events';
import type {SendQueueRow} from '@database/rows';
import type {Reader, Transaction} from '@database/transaction';

export function readPendingUploads(reader: Reader): Promise<SendQueueRow[]> {
    return reader.query('SELECT * FROM send_queue WHERE needs_upload ORDER BY sequence');
}

/** Hands an event over to the send queue, with all of its attempts. Patches it, since its reply target may have changed meanwhile. */
export async function completeUpload(transaction: Transaction, txnId: string, contentPatch: JsonObject): Promise<void> {
    const sql = 'UPDATE send_queue SET content = json_patch(content, ?), error_count = 0, error_code = NULL WHERE txn_id = ?';
    await transaction.mutate('send_queue', sql, JSON.stringify(contentPatch), txnId);
}

export async function readUploadLimit(reader: Reader): Promise<number | undefined> {
    return (await reader.queryFirst<{max_upload_bytes: number}>('SELECT max_upload_bytes FROM media_config'))?.max_upload_bytes;
}

export async function storeUploadLimit(transaction: Transaction, maxBytes: number): Promise<void> {
    await transaction.query('INSERT OR REPLACE INTO media_config (id, max_upload_bytes) VALUES (1, ?)', maxBytes);
}

export async function isRoomEncrypted(reader: Reader, roomId: string): Promise<boolean> {
    return await reader.queryFirst('SELECT 1 FROM encrypted_rooms WHERE room_id = ?', roomId) !== undefined;
}
