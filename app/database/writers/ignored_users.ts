// The messages of an ignored user stay stored with the category `hidden`. That takes them out of timelines, previews,
// counts and notifications, and lets them return without a new sync once the user is no longer ignored.

import {EventType} from '@chancery/protocol/events';
import {getMessageColumns} from '@database/event_rows';
import {IGNORED_USER_IDS_SQL, readIgnoredUserIds} from '@database/ignored_users';
import {parseContent} from '@database/rows';
import {VALUE_LIST} from '@database/transaction';

import {deleteSearchTexts} from './search_texts';

import type {EventRow} from '@database/rows';
import type {RoomKey, Transaction} from '@database/transaction';

// The conditions on `category` are those of the partial index `events_by_sender`.
const HIDE_SQL = `
    UPDATE events INDEXED BY events_by_sender SET category = 'hidden'
    WHERE room_id IN ${VALUE_LIST} AND sender IN ${IGNORED_USER_IDS_SQL} AND category != 'hidden' AND category != 'state'
    RETURNING origin_ts, room_id, event_id
`;

export async function hideIgnoredMessages(transaction: Transaction, roomIds: string[]): Promise<void> {
    await deleteSearchTexts(transaction, await transaction.query(HIDE_SQL, roomIds));
}

async function restoreMessages(transaction: Transaction, userIds: string[]): Promise<void> {
    const rows = await transaction.query<EventRow>(`
        SELECT * FROM events WHERE sender IN ${VALUE_LIST} AND category = 'hidden' AND state_key IS NULL AND NOT is_redacted
    `, userIds);
    await transaction.upsertRows('events', rows.map((row) => {
        const content = parseContent(row.type === EventType.Encrypted ? row.encrypted_content : row.content);
        return {...row, category: getMessageColumns(row.type, content).category};
    }));
}

/** Call after storing a new ignore list. It marks the affected rooms as changed, so `updateRoomSummaries` must follow. */
export async function applyIgnoreListChange(transaction: Transaction, previousUserIds: string[]): Promise<void> {
    const userIds = await readIgnoredUserIds(transaction);
    const removedUserIds = previousUserIds.filter((userId) => !userIds.includes(userId));
    const changedUserIds = [...removedUserIds, ...userIds.filter((userId) => !previousUserIds.includes(userId))];
    const rooms = await transaction.query<RoomKey>(`
        SELECT room_id FROM events WHERE sender IN ${VALUE_LIST} UNION SELECT room_id FROM rooms WHERE inviter_id IN ${VALUE_LIST}
    `, changedUserIds, changedUserIds);
    rooms.forEach((room) => transaction.changes.add('events', room.room_id));
    await restoreMessages(transaction, removedUserIds);
}
