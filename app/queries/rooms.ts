import {buildMemberNameSql} from '@database/member_names';
import {parseContent} from '@database/rows';
import {VALUE_LIST} from '@database/transaction';
import {parseMessageContent} from '@utils/event_content';
import {isExternalUser} from '@utils/matrix_address';

import {DatabaseQuery, reuseEqualItems, reuseIfEqual} from './live_query';
import {toMessageContent} from './timeline_items';

import type {MessageColumns, NamedQueueRow} from './timeline_items';
import type {TableName} from '@database/change_set';
import type {RoomRow, SqlBoolean} from '@database/rows';
import type {Reader} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {Room, RoomListRow, RoomPreview} from '@typings/rooms';
import type {SessionContext} from '@typings/session';

type RoomColumns = Omit<RoomRow, 'hero_ids' | 'next_position' | 'has_all_members' | 'members_version'> &
    {inviter_name: string; is_encrypted: SqlBoolean; is_direct: SqlBoolean};
type ListColumns = RoomColumns & MessageColumns & {sender: string | null; sender_name: string};
type LastQueueRow = NamedQueueRow & {has_failure: SqlBoolean};

const ROOM_TABLES: TableName[] = ['rooms', 'encrypted_rooms', 'direct_rooms'];

const ROOM_COLUMNS = `
    rooms.room_id, rooms.membership, membership_ts, inviter_id, joined_member_count, invited_member_count, external_member_count,
    name, unnamed_member_count, topic, preview_event_id, last_event_ts,
    ${buildMemberNameSql('rooms.room_id', 'inviter_id')} AS inviter_name,
    EXISTS (SELECT 1 FROM encrypted_rooms WHERE room_id = rooms.room_id) AS is_encrypted,
    EXISTS (SELECT 1 FROM direct_rooms WHERE room_id = rooms.room_id) AS is_direct
`;

const LIST_SQL = `
    SELECT ${ROOM_COLUMNS}, sender, type, content, is_redacted, needs_decryption, decryption_failure,
        ${buildMemberNameSql('rooms.room_id', 'sender')} AS sender_name
    FROM rooms LEFT JOIN events ON events.room_id = rooms.room_id AND events.event_id = preview_event_id
    WHERE rooms.membership IN ('join', 'invite')
`;

const LAST_QUEUED_SQL = `
    SELECT *, ${buildMemberNameSql('entry.room_id', '?1')} AS sender_name,
        EXISTS (SELECT 1 FROM send_queue WHERE room_id = entry.room_id AND state = 'failed') AS has_failure
    FROM send_queue entry WHERE sequence IN (SELECT max(sequence) FROM send_queue GROUP BY room_id)
`;

function toRoom(userId: string, row: RoomColumns): Room {
    return {
        roomId: row.room_id,
        name: row.name,
        unnamedMemberCount: row.unnamed_member_count,
        topic: row.topic ?? undefined,
        membership: row.membership,
        inviter: row.inviter_id === null ? undefined : {userId: row.inviter_id, displayName: row.inviter_name},
        isEncrypted: Boolean(row.is_encrypted),
        isDirect: Boolean(row.is_direct),
        joinedMemberCount: row.joined_member_count,
        invitedMemberCount: row.invited_member_count,
        hasExternalMembers: row.external_member_count > 0 || (row.inviter_id !== null && isExternalUser(row.inviter_id, userId)),
    };
}

function toPreview(userId: string, row: ListColumns, queued: LastQueueRow | undefined): RoomPreview | undefined {
    if (queued) {
        return {
            sender: {userId, displayName: queued.sender_name},
            isOwn: true,
            content: parseMessageContent(queued.type, parseContent(queued.content)),
            sendState: queued.has_failure ? 'failed' : queued.state,
        };
    }
    if (row.sender === null || row.membership === 'invite') {
        return undefined;
    }
    return {
        sender: {userId: row.sender, displayName: row.sender_name},
        isOwn: row.sender === userId,
        content: toMessageContent(row),
        sendState: 'sent',
    };
}

async function readListRows(reader: Reader, userId: string, roomIds: Set<string> | undefined): Promise<RoomListRow[]> {
    const rows = roomIds ?
            await reader.query<ListColumns>(`${LIST_SQL} AND rooms.room_id IN ${VALUE_LIST}`, [...roomIds]) :
            await reader.query<ListColumns>(LIST_SQL);
    const queueRows = await reader.query<LastQueueRow>(LAST_QUEUED_SQL, userId);
    const queuedByRoomId = new Map(queueRows.map((row) => [row.room_id, row]));

    return rows.map((row) => {
        const queued = queuedByRoomId.get(row.room_id);
        const lastEventTs = Math.max(row.last_event_ts ?? row.membership_ts, queued?.created_ts ?? 0);
        return {...toRoom(userId, row), key: row.room_id, lastEventTs, preview: toPreview(userId, row, queued)};
    });
}

function compareRows(first: RoomListRow, second: RoomListRow): number {
    const inviteOrder = Number(second.membership === 'invite') - Number(first.membership === 'invite');
    return inviteOrder || second.lastEventTs - first.lastEventTs || (first.roomId < second.roomId ? -1 : 1);
}

/** Invites first, then the latest activity first. After the first read, only the rooms that changed are read again. */
export function observeRoomList(session: SessionContext): LiveQuery<RoomListRow[]> {
    return new DatabaseQuery<RoomListRow[]>(session, {
        tables: [...ROOM_TABLES, 'send_queue'],
        load: async (reader, previous, changedRoomIds) => {
            const unchangedRows = previous?.filter((row) => changedRoomIds && !changedRoomIds.has(row.roomId)) ?? [];
            const changedRows = await readListRows(reader, session.account.userId, changedRoomIds);
            return reuseEqualItems(previous, [...changedRows, ...unchangedRows].sort(compareRows));
        },
    });
}

export function observeRoom(session: SessionContext, roomId: string): LiveQuery<Room | undefined> {
    return new DatabaseQuery<Room | undefined>(session, {
        tables: ROOM_TABLES,
        roomId,
        load: async (reader, previous) => {
            const row = await reader.queryFirst<RoomColumns>(`SELECT ${ROOM_COLUMNS} FROM rooms WHERE room_id = ?`, roomId);
            return row && reuseIfEqual(previous, toRoom(session.account.userId, row));
        },
    });
}

export function readRoomRow(reader: Reader, roomId: string): Promise<RoomRow | undefined> {
    return reader.queryFirst('SELECT * FROM rooms WHERE room_id = ?', roomId);
}
