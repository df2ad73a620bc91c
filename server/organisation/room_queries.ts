import {splitSearchWords} from '#accounts/search_terms';
import {toMemberTuple} from '#rooms/protocol/pdu';
import {loadPowerLevels, loadStateEvents} from '#rooms/room_state';
import {adminMemberSchema} from '@chancery/protocol/admin_api';
import {EventType} from '@chancery/protocol/events';
import {ADMIN_LEVEL, canSendState, getUserLevel} from '@chancery/protocol/power_levels';

import {PAGE_ROW_LIMIT, toOffsetPage} from './paging.ts';
import {createUnknownRoomError, requireKnownRoom} from './room_administration.ts';
import {findLocalSender, rankMembers} from './room_power.ts';

import type {Database} from '#database/database';
import type {RoomGraph} from '#rooms/room_graph';
import type {RoomView} from '#rooms/store/room_draft';
import type {PageRequest} from './paging.ts';
import type {AdminMember, AdminPage, AdminRoom, AdminRoomDetails} from '@chancery/protocol/admin_api';

const MEMBER_NAME_COUNT = 3;

const ROOM_COLUMNS = `
    room_id AS "roomId", name, join_rule AS "joinRule", is_encrypted AS "isEncrypted",
    joined_count AS "joinedCount", external_count AS "externalCount",
    EXISTS (SELECT FROM room_shutdowns WHERE room_id = room.room_id) AS "isShutDown",
    ARRAY(
        SELECT coalesce(display_name, user_id) FROM room_members LEFT JOIN users USING (user_id)
        WHERE room_id = room.room_id AND room.name IS NULL
        ORDER BY user_id LIMIT ${MEMBER_NAME_COUNT}
    ) AS "memberNames"
`;
const SELECT_ROOM = `SELECT ${ROOM_COLUMNS} FROM room_summaries AS room WHERE room_id = $1`;
const SELECT_PAGE = `
    SELECT ${ROOM_COLUMNS}
    FROM (
        SELECT * FROM room_summaries
        WHERE ($1 IN ('', room_id) OR (cardinality($2::text[]) > 0 AND name_words LIKE ALL ($2)))
            AND ($3::text IS NULL OR room_id = ANY (ARRAY(
                SELECT room_id FROM room_members WHERE user_id = $3 AND membership IN ('join', 'invite')
            )))
        ORDER BY name_words, room_id
        LIMIT ${PAGE_ROW_LIMIT} OFFSET $4
    ) AS room
    ORDER BY name_words, room_id
`;

type Dependencies = {database: Database; graph: RoomGraph};
type RankedMember = Omit<AdminMember, 'avatarUrl' | 'displayName'>;

/** Matches parts of the name, or a whole room ID. With `memberId`, it lists the rooms that this user has joined or is invited to. */
export async function listRooms({database}: Dependencies, {search, from}: PageRequest, memberId?: string): Promise<AdminPage<AdminRoom>> {
    const patterns = splitSearchWords(search).map((word) => `%${word}%`);
    return toOffsetPage(await database.query<AdminRoom>(SELECT_PAGE, [search, patterns, memberId, from]), from);
}

async function loadRoomWithLevels(graph: RoomGraph, roomId: string) {
    const room = requireKnownRoom(await graph.getLatestRoom(roomId));
    return {room, levels: await loadPowerLevels(graph.events, room)};
}

export async function getRoomDetails({database, graph}: Dependencies, roomId: string): Promise<AdminRoomDetails> {
    const [summary] = await database.query<AdminRoom>(SELECT_ROOM, [roomId]);
    if (!summary) {
        throw createUnknownRoomError(roomId);
    }
    const {room, levels} = await loadRoomWithLevels(graph, roomId);
    const senderId = findLocalSender(room, levels, graph.signingKey.serverName);
    return {...summary, senderId, canChangePowerLevels: senderId !== undefined && canSendState(levels, senderId, EventType.PowerLevels)};
}

async function addProfiles(graph: RoomGraph, room: RoomView, members: RankedMember[]): Promise<AdminMember[]> {
    const events = await loadStateEvents(graph.events, room, members.map(({userId}) => toMemberTuple(userId)));
    const toText = (value: unknown) => (typeof value === 'string' ? value : null);
    return members.map((member) => {
        const content = events.get(toMemberTuple(member.userId))?.pdu.content;
        return {...member, displayName: toText(content?.displayname), avatarUrl: toText(content?.avatar_url)};
    });
}

function filterMembers(members: AdminMember[], search: string): AdminMember[] {
    const words = splitSearchWords(search);
    return members.filter(({displayName, userId}) => {
        const text = splitSearchWords(`${displayName ?? ''} ${userId}`).join(' ');
        return words.length > 0 && words.every((word) => text.includes(word));
    });
}

/** Lists joined, invited and knocking users in that order, each by descending power level. */
export async function listRoomMembers({graph}: Dependencies, roomId: string, {search, from}: PageRequest): Promise<AdminPage<AdminMember>> {
    const {room, levels} = await loadRoomWithLevels(graph, roomId);
    const members = adminMemberSchema.shape.membership.options.flatMap((membership) => {
        return rankMembers(room, levels, membership).map((userId) => {
            const isCreator = levels.privilegedCreators.includes(userId);
            return {userId, membership, isCreator, powerLevel: isCreator ? ADMIN_LEVEL : getUserLevel(levels, userId)};
        });
    });
    const matches = search === '' ? members : filterMembers(await addProfiles(graph, room, members), search);
    const {items, next} = toOffsetPage(matches.slice(from), from);
    return {items: await addProfiles(graph, room, items), next};
}
