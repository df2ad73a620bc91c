import {CallEventType} from '@chancery/protocol/calls';
import {EventType} from '@chancery/protocol/events';
import {IGNORED_USER_IDS_SQL} from '@database/ignored_users';
import {buildMemberAvatarSql, buildMemberNameSql} from '@database/member_names';
import {parseContent} from '@database/rows';
import {DatabaseQuery, reuseIfEqual} from '@queries/live_query';
import {buildPreferenceSql} from '@queries/preferences';

import {parseCallMessage} from './signalling/call_messages';
import {parseCallMember} from './signalling/group_members';

import type {CallEvent} from './signalling/call_progress';
import type {CallMember} from './signalling/group_members';
import type {CallAddress} from './types';
import type {EventRow, SqlBoolean} from '@database/rows';
import type {Reader} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';
import type {Person} from '@typings/timeline';

type PersonColumns = {user_id: string; user_name: string; user_avatar_url: string | null};
type MemberStateRow = PersonColumns & {room_id: string; content: string};

export type CallEventRow = EventRow & PersonColumns;
export type RingEventRow = CallEventRow & {is_muted: SqlBoolean};

function buildPersonColumns(roomIdSql: string, userIdSql: string): string {
    return `${userIdSql} AS user_id, ${buildMemberNameSql(roomIdSql, userIdSql)} AS user_name,
        ${buildMemberAvatarSql(roomIdSql, userIdSql)} AS user_avatar_url`;
}

function toPerson(row: PersonColumns): Person {
    return {userId: row.user_id, displayName: row.user_name, avatarUrl: row.user_avatar_url ?? undefined};
}

const EVENT_COLUMNS = `events.*, ${buildPersonColumns('events.room_id', 'events.sender')}`;

const RING_TYPES = [EventType.Encrypted, CallEventType.Invite, CallEventType.Answer, CallEventType.Reject, CallEventType.Hangup];
const RING_TYPES_SQL = `(${RING_TYPES.map((type) => `'${type}'`).join(', ')})`;

/** Selects the call memberships in joined rooms, except those of users who are known not to be in the room. */
const MEMBER_STATE_SQL = `
    SELECT state.room_id, state.content, ${buildPersonColumns('state.room_id', 'state.state_key')}
    FROM rooms CROSS JOIN room_state state ON state.room_id = rooms.room_id AND state.type = '${CallEventType.GroupMember}'
    WHERE rooms.membership = 'join' AND state.sender = state.state_key AND NOT EXISTS (
        SELECT 1 FROM members WHERE members.room_id = state.room_id AND members.user_id = state.state_key AND members.membership != 'join'
    )`;

/** Reads the events after `sinceTs` that can start or stop a ring in a room of two. The first condition is that of the index. */
export function readRecentCallRows(reader: Reader, sinceTs: number): Promise<RingEventRow[]> {
    return reader.query(`
        SELECT ${EVENT_COLUMNS}, ${buildPreferenceSql('notificationLevel', 'events.room_id')} ->> '$' = 'muted' AS is_muted
        FROM events INDEXED BY events_ringing
        WHERE (type GLOB 'm.call.*' OR instr(encrypted_content, '"app.chancery.ring"')) AND origin_ts > ?
            AND type IN ${RING_TYPES_SQL} AND state_key IS NULL AND position IS NOT NULL
            AND sender NOT IN ${IGNORED_USER_IDS_SQL}
            AND (SELECT membership = 'join' AND joined_member_count = 2 FROM rooms WHERE rooms.room_id = events.room_id)
        ORDER BY origin_ts
    `, sinceTs);
}

/** Reads the plaintext and decrypted events of one call, in room order. The first two conditions are those of the index. */
export function readCallRows(reader: Reader, {roomId, callId}: CallAddress): Promise<CallEventRow[]> {
    return reader.query(`
        SELECT ${EVENT_COLUMNS} FROM events INDEXED BY events_by_call
        WHERE type GLOB '*.call.*' AND json_valid(content) AND room_id = ? AND content ->> 'call_id' = ?
        ORDER BY position
    `, roomId, callId);
}

export function toCallEvent(row: CallEventRow): CallEvent | undefined {
    const message = parseCallMessage({type: row.type, content: parseContent(row.content)});
    return message && {...message, eventId: row.event_id, sender: toPerson(row), originTs: row.origin_ts, senderTrust: row.sender_trust};
}

export async function readCallEvents(reader: Reader, address: CallAddress): Promise<CallEvent[]> {
    return (await readCallRows(reader, address)).flatMap((row) => toCallEvent(row) ?? []);
}

export async function readOtherMember(reader: Reader, roomId: string, ownUserId: string): Promise<Person | undefined> {
    const row = await reader.queryFirst<PersonColumns>(`
        SELECT ${buildPersonColumns('members.room_id', 'members.user_id')}
        FROM members WHERE room_id = ? AND members.user_id != ? AND membership = 'join'
    `, roomId, ownUserId);
    return row && toPerson(row);
}

export function observeOwnMember(session: SessionContext, roomId: string): LiveQuery<Person | undefined> {
    return new DatabaseQuery<Person | undefined>(session, {
        tables: ['members'],
        roomId,
        load: async (reader, previous) => {
            const row = await reader.queryFirst<PersonColumns>(`SELECT ${buildPersonColumns('?1', '?2')}`, roomId, session.account.userId);
            return row && reuseIfEqual(previous, toPerson(row));
        },
    });
}

function toCallMembers(rows: MemberStateRow[]): CallMember[] {
    return rows.flatMap((row) => parseCallMember(row.room_id, toPerson(row), parseContent(row.content)) ?? []);
}

/** Includes expired members. See `listActiveMembers`. */
export async function readCallMembers(reader: Reader, roomId: string): Promise<CallMember[]> {
    return toCallMembers(await reader.query(`${MEMBER_STATE_SQL} AND rooms.room_id = ?`, roomId));
}

export async function readOwnCallMemberships(reader: Reader, userId: string): Promise<CallMember[]> {
    return toCallMembers(await reader.query(`${MEMBER_STATE_SQL} AND state.state_key = ?`, userId));
}

export function observeCallMembers(session: SessionContext, roomId: string): LiveQuery<CallMember[]> {
    return new DatabaseQuery<CallMember[]>(session, {
        tables: ['room_state', 'members'],
        roomId,
        load: async (reader, previous) => reuseIfEqual(previous, await readCallMembers(reader, roomId)),
    });
}
