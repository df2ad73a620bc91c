import {GLOBAL_ROOM_ID, parseContent} from '@database/rows';

import type {JsonObject} from '@chancery/protocol/events';
import type {Reader, RoomKey} from '@database/transaction';

export async function readAccountData(reader: Reader, type: string, roomId = GLOBAL_ROOM_ID): Promise<JsonObject | undefined> {
    const row = await reader.queryFirst<{content: string}>('SELECT content FROM account_data WHERE room_id = ? AND type = ?', roomId, type);
    return row && parseContent(row.content);
}

export async function readRoomIdsWithAccountData(reader: Reader, type: string): Promise<string[]> {
    const rows = await reader.query<RoomKey>('SELECT room_id FROM account_data WHERE type = ? AND room_id != ?', type, GLOBAL_ROOM_ID);
    return rows.map((row) => row.room_id);
}
