import {requeueEvents} from './send_queue';

import type {SyncChanges} from '@chancery/crypto-engine/types';
import type {TableName} from '@database/change_set';
import type {Transaction} from '@database/transaction';

const ROOM_DATA_TABLES: TableName[] = ['events', 'gaps', 'members', 'receipts', 'room_state', 'unread_counts'];

export async function storeSyncToken(transaction: Transaction, token: string): Promise<void> {
    await transaction.query(
        'INSERT INTO sync_state (id, token) VALUES (1, ?) ON CONFLICT DO UPDATE SET token = excluded.token WHERE token != excluded.token',
        token,
    );
}

export async function addKeyInboxEntry(transaction: Transaction, changes: SyncChanges): Promise<void> {
    await transaction.query('INSERT INTO key_inbox (changes) VALUES (?)', JSON.stringify(changes));
    transaction.changes.add('key_inbox');
}

export async function deleteKeyInboxEntry(transaction: Transaction, sequence: number): Promise<void> {
    await transaction.query('DELETE FROM key_inbox WHERE sequence = ?', sequence);
}

/** Deletes what the server sends again in a new epoch. The send queue, the key inbox and the list of encrypted rooms stay. */
export async function clearSyncedData(transaction: Transaction): Promise<void> {
    const roomIds = await transaction.mutate('rooms', 'DELETE FROM rooms');
    transaction.hasErasedText ||= roomIds.length > 0;
    for (const table of ROOM_DATA_TABLES) {
        await transaction.query(`DELETE FROM ${table}`);
        roomIds.forEach((roomId) => transaction.changes.add(table, roomId));
    }
    await transaction.mutate('account_data', 'DELETE FROM account_data');
    await transaction.mutate('direct_rooms', 'UPDATE direct_rooms SET is_published = 0');
    await transaction.query('UPDATE encrypted_rooms SET pending_rotation_count = pending_rotation_count + 1');

    // The restored server may have lost them. If it has not, their transaction IDs make the repeat harmless.
    await requeueEvents(transaction, 'sent');
}
