import {EventType} from '@chancery/protocol/events';
import {parseHistoryVisibility} from '@chancery/protocol/room_settings';
import {readStateContent} from '@database/room_state';
import {parseContent} from '@database/rows';
import {VALUE_LIST} from '@database/transaction';

import type {EncryptedRoom, RoomKeyId} from '@chancery/crypto-engine/types';
import type {EncryptedRoomRow, EventRow, MemberRow} from '@database/rows';
import type {Reader} from '@database/transaction';

/** A Megolm session ID is 32 bytes in unpadded base64. The sender chooses the field, and it becomes part of a URL path. */
const SESSION_ID_GLOB = '[A-Za-z0-9+/]'.repeat(43);

export function readEncryptedRoomRow(reader: Reader, roomId: string): Promise<EncryptedRoomRow | undefined> {
    return reader.queryFirst('SELECT * FROM encrypted_rooms WHERE room_id = ?', roomId);
}

export async function readKeyRecipients(reader: Reader, {room_id: roomId, content}: EncryptedRoomRow): Promise<EncryptedRoom> {
    const members = await reader.query<Pick<MemberRow, 'user_id' | 'membership'>>(
        "SELECT user_id, membership FROM members WHERE room_id = ? AND membership IN ('join', 'invite')",
        roomId,
    );
    const {history_visibility: visibility} = await readStateContent(reader, roomId, EventType.HistoryVisibility);
    return {
        roomId,
        joinedUserIds: members.filter((member) => member.membership === 'join').map((member) => member.user_id),
        invitedUserIds: members.filter((member) => member.membership === 'invite').map((member) => member.user_id),
        historyVisibility: parseHistoryVisibility(visibility),
        encryptionContent: parseContent(content),
    };
}

/** Returns up to `limit` events, newest first: from one of `openRoomIds` if any has some, and otherwise from all rooms. */
export async function readEventsToDecrypt(reader: Reader, openRoomIds: string[], limit: number): Promise<EventRow[]> {
    for (const roomId of openRoomIds) {
        const sql = 'SELECT * FROM events WHERE needs_decryption = 1 AND room_id = ? ORDER BY position DESC NULLS FIRST LIMIT ?';
        const rows = await reader.query<EventRow>(sql, roomId, limit);
        if (rows.length > 0) {
            return rows;
        }
    }
    return reader.query('SELECT * FROM events WHERE needs_decryption = 1 ORDER BY origin_ts DESC LIMIT ?', limit);
}

/** Returns the room keys that stored events lack: those of `openRoomIds` first, and then by their newest event. */
export function readMissingKeyIds(reader: Reader, openRoomIds: string[]): Promise<RoomKeyId[]> {
    return reader.query(`
        SELECT room_id AS roomId, session_id AS sessionId FROM events INDEXED BY events_undecryptable
        WHERE decryption_failure IS NOT NULL AND decryption_failure IN ('missing_key', 'withheld', 'withheld_unverified')
            AND session_id GLOB ?
        GROUP BY session_id, room_id ORDER BY room_id IN ${VALUE_LIST} DESC, max(origin_ts) DESC
    `, SESSION_ID_GLOB, openRoomIds);
}

export async function readMembership(reader: Reader, roomId: string, userId: string): Promise<string | undefined> {
    const sql = 'SELECT membership FROM members WHERE room_id = ? AND user_id = ?';
    return (await reader.queryFirst<Pick<MemberRow, 'membership'>>(sql, roomId, userId))?.membership ?? undefined;
}
