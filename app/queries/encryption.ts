import {EventType} from '@chancery/protocol/events';
import {parseContent} from '@database/rows';

import type {EncryptedRoom} from '@chancery/crypto-engine/types';
import type {HistoryVisibility} from '@chancery/protocol/events';
import type {EncryptedRoomRow, EventRow, MemberRow} from '@database/rows';
import type {Reader} from '@database/transaction';

const HISTORY_VISIBILITIES: HistoryVisibility[] = ['shared', 'invited', 'joined', 'world_readable'];

export function readEncryptedRoomRow(reader: Reader, roomId: string): Promise<EncryptedRoomRow | undefined> {
    return reader.queryFirst('SELECT * FROM encrypted_rooms WHERE room_id = ?', roomId);
}

export async function readKeyRecipients(reader: Reader, {room_id: roomId, content}: EncryptedRoomRow): Promise<EncryptedRoom> {
    const members = await reader.query<Pick<MemberRow, 'user_id' | 'membership'>>(
        "SELECT user_id, membership FROM members WHERE room_id = ? AND membership IN ('join', 'invite')",
        roomId,
    );
    const state = await reader.queryFirst<{content: string}>(
        "SELECT content FROM room_state WHERE room_id = ? AND type = ? AND state_key = ''",
        roomId,
        EventType.HistoryVisibility,
    );
    const visibility = parseContent(state?.content).history_visibility;
    return {
        roomId,
        joinedUserIds: members.filter((member) => member.membership === 'join').map((member) => member.user_id),
        invitedUserIds: members.filter((member) => member.membership === 'invite').map((member) => member.user_id),
        historyVisibility: HISTORY_VISIBILITIES.find((value) => value === visibility) ?? 'shared',
        encryptionContent: parseContent(content),
    };
}

/** Returns up to `limit` events, newest first: from one of `openRoomIds` if any has some, and otherwise from all rooms. */
export async function readEventsToDecrypt(reader: Reader, openRoomIds: string[], limit: number): Promise<EventRow[]> {
    for (const roomId of openRoomIds) {
        const sql = 'SELECT * FROM events WHERE needs_decryption = 1 AND room_id = ? ORDER BY position DESC LIMIT ?';
        const rows = await reader.query<EventRow>(sql, roomId, limit);
        if (rows.length > 0) {
            return rows;
        }
    }
    return reader.query('SELECT * FROM events WHERE needs_decryption = 1 ORDER BY origin_ts DESC LIMIT ?', limit);
}
