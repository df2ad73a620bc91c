import {buildMemberNameSql} from '@database/member_names';
import {VALUE_LIST} from '@database/transaction';
import {isExternalUser} from '@utils/matrix_address';

import {getEffectiveContent} from './effective_content';
import {DatabaseQuery, reuseEqualItems, reuseIfEqual} from './live_query';
import {QUEUED_COLUMNS} from './message_rows';
import {buildPreferenceSql, readPreference} from './preferences';
import {readRelatedEvents} from './related_events';
import {IS_UNLISTED_SQL} from './unlisted_rooms';
import {NEEDS_ATTENTION_SQL} from './unread_counts';

import type {ContentColumns} from './effective_content';
import type {QueuedRow} from './message_rows';
import type {TableName} from '@database/change_set';
import type {RoomRow, SqlBoolean} from '@database/rows';
import type {Reader, RoomKey} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {NotificationLevel} from '@typings/preferences';
import type {Room, RoomListRow, RoomPreview} from '@typings/rooms';
import type {SessionContext} from '@typings/session';
import type {RelatedEvent} from '@typings/timeline';

type RoomColumns = Omit<RoomRow, 'hero_ids' | 'next_position' | 'has_all_members' | 'members_version'> &
    {inviter_name: string; is_room_encrypted: SqlBoolean; is_direct: SqlBoolean};
type ReadStateColumns = Record<'is_partial' | 'needs_attention' | 'is_favourite' | 'is_marked_unread', SqlBoolean | null> &
    {unread_count: number | null; mention_count: number | null; notification_level: NotificationLevel};
type ListColumns = RoomColumns & ReadStateColumns & ContentColumns &
    {activity_ts: number; id: string | null; sender_name: string; has_failure: SqlBoolean};

const ROOM_TABLES: TableName[] = ['rooms', 'encrypted_rooms', 'direct_rooms'];

const ROOM_COLUMNS = `
    rooms.room_id, rooms.membership, membership_ts, inviter_id, joined_member_count, invited_member_count, external_member_count,
    guest_member_count, name, unnamed_member_count, topic, avatar_url, preview_event_id, last_event_ts,
    ${buildMemberNameSql('rooms.room_id', 'inviter_id')} AS inviter_name,
    EXISTS (SELECT 1 FROM encrypted_rooms WHERE room_id = rooms.room_id) AS is_room_encrypted,
    EXISTS (SELECT 1 FROM direct_rooms WHERE room_id = rooms.room_id) AS is_direct
`;

const READ_STATE_COLUMNS = `
    unread_count, mention_count, is_partial, ${NEEDS_ATTENTION_SQL} AS needs_attention,
    rooms.membership = 'join' AND ${buildPreferenceSql('isFavourite', 'rooms.room_id')} ->> '$' AS is_favourite,
    rooms.membership = 'join' AND ${buildPreferenceSql('isMarkedUnread', 'rooms.room_id')} ->> '$' AS is_marked_unread,
    ${buildPreferenceSql('notificationLevel', 'rooms.room_id')} ->> '$' AS notification_level
`;

// On a new device, `membership_ts` is the time of the account's last profile change, so the join event is preferred.
const JOIN_TS = "(SELECT max(origin_ts) FROM events WHERE room_id = rooms.room_id AND state_key = ?1 AND category = 'state')";
const ACTIVITY_TS = `iif(rooms.membership = 'join', coalesce(last_event_ts, ${JOIN_TS}, membership_ts), membership_ts)`;

const LIST_SQL = `
    SELECT ${ROOM_COLUMNS}, ${READ_STATE_COLUMNS}, ${ACTIVITY_TS} AS activity_ts,
        event_id AS id, sender, type, content, is_encrypted, is_redacted, needs_decryption, decryption_failure,
        EXISTS (SELECT 1 FROM send_queue WHERE room_id = rooms.room_id AND state = 'failed') AS has_failure,
        ${buildMemberNameSql('rooms.room_id', 'sender')} AS sender_name
    FROM rooms LEFT JOIN events ON events.room_id = rooms.room_id AND events.event_id = preview_event_id
        LEFT JOIN unread_counts ON unread_counts.room_id = rooms.room_id AND rooms.membership = 'join'
    WHERE rooms.membership IN ('join', 'invite', 'knock') AND NOT ${IS_UNLISTED_SQL}
`;

const FIRST_SCREEN_SQL = `
    SELECT room_id FROM rooms WHERE membership IN ('join', 'invite', 'knock') AND NOT ${IS_UNLISTED_SQL}
    ORDER BY membership = 'invite' DESC, ${ACTIVITY_TS} DESC LIMIT 20
`;

const LAST_QUEUED_SQL = `
    SELECT ${QUEUED_COLUMNS} FROM send_queue
    WHERE sequence IN (SELECT max(sequence) FROM send_queue WHERE category = 'message' GROUP BY room_id)
`;

function toRoom(userId: string, row: RoomColumns): Room {
    return {
        roomId: row.room_id,
        name: row.name,
        unnamedMemberCount: row.unnamed_member_count,
        topic: row.topic ?? undefined,
        avatarUrl: row.avatar_url ?? undefined,
        membership: row.membership,
        inviter: row.inviter_id === null ? undefined : {userId: row.inviter_id, displayName: row.inviter_name},
        isEncrypted: Boolean(row.is_room_encrypted),
        isDirect: Boolean(row.is_direct),
        joinedMemberCount: row.joined_member_count,
        invitedMemberCount: row.invited_member_count,
        hasExternalMembers: row.external_member_count > 0 || (row.inviter_id !== null && isExternalUser(row.inviter_id, userId)),
        hasGuests: row.guest_member_count > 0,
    };
}

function toPreview(
    userId: string,
    row: ListColumns,
    queued: QueuedRow | undefined,
    relatedEvents: Map<string, RelatedEvent[]>,
): RoomPreview | undefined {
    const message = queued ?? row;
    if (message.id === null || row.membership !== 'join') {
        return undefined;
    }
    return {
        sender: {userId: message.sender, displayName: message.sender_name},
        isOwn: message.sender === userId,
        content: getEffectiveContent(message, relatedEvents.get(message.id)).content,
        sendState: row.has_failure ? 'failed' : queued?.state ?? 'sent',
    };
}

function toReadState(row: ReadStateColumns) {
    return {
        unreadCount: row.unread_count ?? 0,
        mentionCount: row.mention_count ?? 0,
        isCountPartial: Boolean(row.is_partial),
        needsAttention: Boolean(row.needs_attention),
        isFavourite: Boolean(row.is_favourite),
        isMarkedUnread: Boolean(row.is_marked_unread),
        notificationLevel: row.notification_level,
    };
}

async function readListRows(reader: Reader, userId: string, roomIds: Set<string> | undefined): Promise<RoomListRow[]> {
    const rows = roomIds ?
            await reader.query<ListColumns>(`${LIST_SQL} AND rooms.room_id IN ${VALUE_LIST}`, userId, [...roomIds]) :
            await reader.query<ListColumns>(LIST_SQL, userId);
    const queueRows = await reader.query<QueuedRow>(LAST_QUEUED_SQL, userId);
    const queuedByRoomId = new Map(queueRows.map((row) => [row.room_id, row]));
    const relatedEvents = await readRelatedEvents(reader, userId, [...rows, ...queueRows].map((row) => [row.room_id, row.id]));

    return rows.map((row) => {
        const queued = queuedByRoomId.get(row.room_id);
        const lastEventTs = Math.max(row.activity_ts, queued?.created_ts ?? 0);
        const preview = toPreview(userId, row, queued, relatedEvents);
        return {...toRoom(userId, row), ...toReadState(row), key: row.room_id, lastEventTs, preview};
    });
}

function compareRows(first: RoomListRow, second: RoomListRow): number {
    const inviteOrder = Number(second.membership === 'invite') - Number(first.membership === 'invite');
    return inviteOrder || second.lastEventTs - first.lastEventTs || (first.roomId < second.roomId ? -1 : 1);
}

/** Returns undefined unless the list is sorted by activity, because the other orders depend on all rooms. */
async function readFirstScreen(reader: Reader, userId: string): Promise<RoomListRow[] | undefined> {
    if (await readPreference(reader, 'sortOrder') !== 'activity') {
        return undefined;
    }

    const rows = await reader.query<RoomKey>(FIRST_SCREEN_SQL, userId);
    return (await readListRows(reader, userId, new Set(rows.map((row) => row.room_id)))).sort(compareRows);
}

/** Invites first, then the latest activity first. After the first read, only the rooms that changed are read again. */
export function observeRoomList(session: SessionContext): LiveQuery<RoomListRow[]> {
    return new DatabaseQuery<RoomListRow[]>(session, {
        tables: [...ROOM_TABLES, 'send_queue', 'unread_counts', 'preferences'],
        loadFirstPart: (reader) => readFirstScreen(reader, session.account.userId),
        load: async (reader, previous, changedRoomIds) => {
            const unchangedRows = previous?.filter((row) => changedRoomIds && !changedRoomIds.has(row.roomId)) ?? [];
            const changedRows = await readListRows(reader, session.account.userId, changedRoomIds);
            return reuseEqualItems(previous, [...changedRows, ...unchangedRows].sort(compareRows));
        },
    });
}

export async function readRoom(reader: Reader, userId: string, roomId: string): Promise<Room | undefined> {
    const row = await reader.queryFirst<RoomColumns>(`SELECT ${ROOM_COLUMNS} FROM rooms WHERE room_id = ?`, roomId);
    return row && toRoom(userId, row);
}

export function observeRoom(session: SessionContext, roomId: string): LiveQuery<Room | undefined> {
    return new DatabaseQuery<Room | undefined>(session, {
        tables: ROOM_TABLES,
        roomId,
        load: async (reader, previous) => reuseIfEqual(previous, await readRoom(reader, session.account.userId, roomId)),
    });
}

export function readRoomRow(reader: Reader, roomId: string): Promise<RoomRow | undefined> {
    return reader.queryFirst('SELECT * FROM rooms WHERE room_id = ?', roomId);
}
