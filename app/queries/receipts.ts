import {NO_THREAD_ID, ReceiptType} from '@chancery/protocol/read_state';
import {MAX_POSITION, MAX_TIMELINE_WINDOW_SIZE} from '@constants/timeline';
import {buildMemberAvatarSql, buildMemberNameSql} from '@database/member_names';

import {DatabaseQuery, reuseIfEqual} from './live_query';

import type {ReceiptTypeName} from '@chancery/protocol/read_state';
import type {ReceiptRow} from '@database/read_state_rows';
import type {Reader} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';
import type {Person} from '@typings/timeline';

export type MessageReader = Person & {timestamp: number};

/** By event ID, the other members whose newest read message it is, the most recent reader first. */
export type ReadersByEventId = ReadonlyMap<string, MessageReader[]>;

type ReaderRow = Omit<MessageReader, 'avatarUrl'> & {eventId: string; avatarUrl: string | null};

type ReceiptRequest = {
    roomId: string;
    userId: string;
    type: ReceiptTypeName;

    /** The newest event that has been read. Unset: the whole room. */
    eventId?: string;
};

const MAX_LISTED_READERS = 500;

// A receipt can name an event that the timeline hides, such as a reaction. It is then shown on the message before that.
const READERS_SQL = `
    SELECT user_id AS userId, ts AS timestamp, ${buildMemberNameSql('?1', 'newest.user_id')} AS displayName, (
        SELECT event_id FROM events WHERE room_id = ?1 AND category != 'hidden' AND category != 'state' AND position <= newest.position
        ORDER BY position DESC LIMIT 1
    ) AS eventId, ${buildMemberAvatarSql('?1', 'newest.user_id')} AS avatarUrl
    FROM (
        SELECT user_id, ts, max(position) AS position
        FROM receipts CROSS JOIN events USING (room_id, event_id) LEFT JOIN members USING (room_id, user_id)
        WHERE room_id = ?1 AND user_id != ?2 AND coalesce(membership, 'join') = 'join'
        GROUP BY user_id ORDER BY ts DESC LIMIT ${MAX_LISTED_READERS}
    ) newest
    WHERE eventId IS NOT NULL ORDER BY ts DESC
`;

// The limit bounds the scan of a room in which only the account writes.
const RECEIPT_TARGET_SQL = `
    WITH read_events AS (
        SELECT event_id, position, sender FROM events
        WHERE room_id = ?1 AND category != 'hidden'
            AND position <= iif(?3 IS NULL, ${MAX_POSITION}, (SELECT position FROM events WHERE room_id = ?1 AND event_id = ?3))
        ORDER BY position DESC LIMIT ${MAX_TIMELINE_WINDOW_SIZE}
    )
    SELECT event_id FROM (SELECT * FROM read_events WHERE sender != ?2 ORDER BY position DESC LIMIT 1) target
    WHERE NOT EXISTS (
        SELECT 1 FROM receipts CROSS JOIN events USING (room_id, event_id)
        WHERE room_id = ?1 AND user_id = ?2 AND thread_id = '${NO_THREAD_ID}' AND receipts.type IN (?4, '${ReceiptType.Public}')
            AND events.position >= target.position
    )
`;

/** Returns the newest read event that someone else sent, unless a receipt that is at least as public covers it. */
export async function findReceiptTarget(reader: Reader, {roomId, userId, type, eventId}: ReceiptRequest): Promise<string | undefined> {
    return (await reader.queryFirst<{event_id: string}>(RECEIPT_TARGET_SQL, roomId, userId, eventId ?? null, type))?.event_id;
}

export function readPendingReceipts(reader: Reader): Promise<ReceiptRow[]> {
    return reader.query('SELECT * FROM receipts INDEXED BY receipts_pending WHERE is_pending = 1');
}

export function observeMessageReaders(session: SessionContext, roomId: string): LiveQuery<ReadersByEventId> {
    return new DatabaseQuery<ReadersByEventId>(session, {
        tables: ['receipts', 'events', 'members'],
        roomId,
        load: async (reader, previous) => {
            const rows = await reader.query<ReaderRow>(READERS_SQL, roomId, session.account.userId);
            const groups = new Map<string, MessageReader[]>();
            for (const {eventId, avatarUrl, ...messageReader} of rows) {
                groups.set(eventId, [...groups.get(eventId) ?? [], {...messageReader, avatarUrl: avatarUrl ?? undefined}]);
            }
            return new Map([...groups].map(([eventId, readers]) => [eventId, reuseIfEqual(previous?.get(eventId), readers)]));
        },
    });
}
