import {MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {VALUE_LIST} from '@database/transaction';

import type {EncryptedRoomRow} from '@database/rows';
import type {Transaction} from '@database/transaction';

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

/** Subtracts the requests that `room` held when it was read, so that a request made since then remains. */
export async function completeKeyRotation(transaction: Transaction, room: EncryptedRoomRow): Promise<void> {
    await transaction.query(
        'UPDATE encrypted_rooms SET pending_rotation_count = pending_rotation_count - ? WHERE room_id = ?',
        room.pending_rotation_count,
        room.room_id,
    );
}
