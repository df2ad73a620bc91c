import {getUserLevel} from '@chancery/protocol/power_levels';
import {buildMemberNameSql} from '@database/member_names';
import {readPowerLevels} from '@database/room_state';
import {VALUE_LIST} from '@database/transaction';
import {getRole, ROLE_LEVELS} from '@utils/room_permissions';
import {toSearchKey} from '@utils/search_key';

import {DatabaseQuery, reuseIfEqual} from './live_query';
import {readRoomRow} from './rooms';

import type {PowerLevels} from '@chancery/protocol/power_levels';
import type {TableName} from '@database/change_set';
import type {Reader, SqlParameter} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {MemberSummary, RoomMember} from '@typings/room_details';
import type {SessionContext} from '@typings/session';

type MemberColumns = Pick<RoomMember, 'userId' | 'displayName' | 'membership'> & {avatarUrl: string | null};
type MemberCounts = Pick<MemberSummary, 'requestCount' | 'bannedCount'>;

const PREVIEW_MEMBER_COUNT = 7;
const MEMBER_TABLES: TableName[] = ['members', 'room_state'];

const MEMBERS_SQL = `
    SELECT user_id AS userId, ${buildMemberNameSql('members.room_id', 'members.user_id')} AS displayName, avatar_url AS avatarUrl,
        iif(membership IN ('join', 'invite', 'knock', 'ban'), membership, 'leave') AS membership
    FROM members WHERE room_id = ?
`;

const PREVIEW_CONDITION = `user_id IN (
    SELECT user_id FROM members WHERE room_id = ? AND membership = 'join'
    ORDER BY user_id IN ${VALUE_LIST} DESC, user_id IN ${VALUE_LIST} DESC, name_key NULLS LAST LIMIT ${PREVIEW_MEMBER_COUNT}
)`;

const COUNTS_SQL = `
    SELECT count(*) FILTER (WHERE membership = 'knock') AS requestCount, count(*) FILTER (WHERE membership = 'ban') AS bannedCount
    FROM members WHERE room_id = ?
`;

function compareMembers(first: RoomMember, second: RoomMember): number {
    const inviteOrder = Number(first.membership === 'invite') - Number(second.membership === 'invite');
    return inviteOrder || ROLE_LEVELS[second.role] - ROLE_LEVELS[first.role] || (first.searchKey < second.searchKey ? -1 : 1);
}

export async function readMembers(
    reader: Reader,
    roomId: string,
    conditionSql: string,
    ...parameters: SqlParameter[]
): Promise<RoomMember[]> {
    const levels = await readPowerLevels(reader, roomId);
    const rows = await reader.query<MemberColumns>(`${MEMBERS_SQL} AND ${conditionSql}`, roomId, ...parameters);
    return rows.map(({userId, displayName, avatarUrl, membership}) => ({
        userId,
        displayName,
        avatarUrl: avatarUrl ?? undefined,
        membership,
        role: getRole(levels, userId),
        searchKey: toSearchKey(`${displayName} ${userId}`),
    })).sort(compareMembers);
}

function listUserIdsWithRole(levels: PowerLevels, role: RoomMember['role']): string[] {
    return [...levels.privilegedCreators, ...Object.keys(levels.users)].filter((userId) => getRole(levels, userId) === role);
}

async function readMemberCounts(reader: Reader, roomId: string): Promise<MemberCounts> {
    const [counts] = await reader.query(COUNTS_SQL, roomId) as [MemberCounts];
    return counts;
}

async function readMemberSummary(reader: Reader, roomId: string, ownUserId: string): Promise<MemberSummary> {
    const levels = await readPowerLevels(reader, roomId);
    const rankedUserIds = [listUserIdsWithRole(levels, 'admin'), listUserIdsWithRole(levels, 'moderator')];
    const previewMembers = await readMembers(reader, roomId, PREVIEW_CONDITION, roomId, ...rankedUserIds);
    const hasOtherAdmin = previewMembers.some(({userId, role}) => role === 'admin' && userId !== ownUserId);
    const isLastAdmin = getRole(levels, ownUserId) === 'admin' && !hasOtherAdmin;
    return {...await readMemberCounts(reader, roomId), previewMembers, isLastAdmin};
}

/** Admins first, then moderators, members and invitees, each by name. */
export function observeMembers(
    session: SessionContext,
    roomId: string,
    memberships: Array<RoomMember['membership']>,
): LiveQuery<RoomMember[]> {
    return new DatabaseQuery(session, {
        tables: MEMBER_TABLES,
        roomId,
        load: (reader) => readMembers(reader, roomId, `membership IN ${VALUE_LIST}`, memberships),
    });
}

/** False while the device knows only the members that sync has mentioned. The rest load while the room is open. */
export function observeHasAllMembers(session: SessionContext, roomId: string): LiveQuery<boolean> {
    return new DatabaseQuery(session, {
        tables: ['rooms'],
        roomId,
        load: async (reader) => Boolean((await readRoomRow(reader, roomId))?.has_all_members),
    });
}

export function observeMember(session: SessionContext, roomId: string, userId: string): LiveQuery<RoomMember | undefined> {
    return new DatabaseQuery<RoomMember | undefined>(session, {
        tables: MEMBER_TABLES,
        roomId,
        load: async (reader, previous) => reuseIfEqual(previous, (await readMembers(reader, roomId, 'user_id = ?', userId))[0]),
    });
}

export function observeMemberSummary(session: SessionContext, roomId: string): LiveQuery<MemberSummary> {
    return new DatabaseQuery<MemberSummary>(session, {
        tables: MEMBER_TABLES,
        roomId,
        load: async (reader, previous) => reuseIfEqual(previous, await readMemberSummary(reader, roomId, session.account.userId)),
    });
}

/** The number of requests to join, or 0 unless the account can both approve and refuse them. */
export function observeModeratedRequestCount(session: SessionContext, roomId: string): LiveQuery<number> {
    return new DatabaseQuery(session, {
        tables: MEMBER_TABLES,
        roomId,
        load: async (reader) => {
            const levels = await readPowerLevels(reader, roomId);
            const canModerate = getUserLevel(levels, session.account.userId) >= Math.max(levels.invite, levels.kick);
            return canModerate ? (await readMemberCounts(reader, roomId)).requestCount : 0;
        },
    });
}
