import {MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {VALUE_LIST} from '@database/transaction';

import type {EncryptedRoomRow} from '@database/rows';
import type {RoomKey, Transaction} from '@database/transaction';

/** Marks rooms as encrypted for good. The first usable settings stay, so that nobody can weaken them later. */
export async function rememberEncryption(transaction: Transaction, rows: Array<Pick<EncryptedRoomRow, 'room_id' | 'content'>>) {
    await transaction.insertRows('encrypted_rooms', rows, `
        ON CONFLICT DO UPDATE SET content = excluded.content WHERE content ->> 'algorithm' IS NOT '${MEGOLM_ALGORITHM}'
    `);
}

export async function requestKeyRotation(transaction: Transaction, roomIds: string[]): Promise<void> {
    await transaction.query(
        `UPDATE encrypted_rooms SET pending_rotation_count = pending_rotation_count + 1 WHERE room_id IN ${VALUE_LIST}`,
        roomIds,
    );
}

/**
 * Rotates the keys of the rooms of `userIds`, whose devices have changed. The engine rotates only for a removed device to
 * which it sent the key. A device can also get it from a backup or a bundle, and can come and go between two syncs.
 */
export async function requestKeyRotationForUsers(transaction: Transaction, userIds: string[]): Promise<void> {
    if (userIds.length > 0) {
        const rows = await transaction.query<RoomKey>(`
            SELECT room_id FROM encrypted_rooms
            WHERE EXISTS (SELECT 1 FROM members WHERE room_id = encrypted_rooms.room_id AND user_id IN ${VALUE_LIST})
        `, userIds);
        await requestKeyRotation(transaction, rows.map((row) => row.room_id));
    }
}

/** Subtracts the requests that `room` held when it was read, so that a request made since then remains. */
export async function completeKeyRotation(transaction: Transaction, room: EncryptedRoomRow): Promise<void> {
    await transaction.query(
        'UPDATE encrypted_rooms SET pending_rotation_count = pending_rotation_count - ? WHERE room_id = ?',
        room.pending_rotation_count,
        room.room_id,
    );
}
