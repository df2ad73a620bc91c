import {prepareStatement} from '#database/sql';
import {getMemberUserId} from '#rooms/store/state_history';
import {SetMultimap} from '#utils/set_multimap';
import {getServerName} from '@chancery/protocol/identifiers';

import type {SqlExecutor} from '#database/sql';
import type {Pdu} from '#rooms/protocol/pdu';
import type {RoomView} from '#rooms/store/room_draft';
import type {StreamTransaction} from '#stream/types';
import type {Membership} from '@chancery/protocol/events';

/** The expression of `room_members_server_idx`. */
const MEMBER_SERVER = "substr(user_id, strpos(user_id, ':') + 1)";

// The recursion steps from one server of a room to the next in the index, so the cost does not grow with the number of members.
const SELECT_SHARING_SERVERS = `
    WITH shared_rooms AS MATERIALIZED (
        SELECT array_agg(user_id) AS user_ids, ARRAY(
            WITH RECURSIVE server (membership, name) AS (
                SELECT unnest($2::text[]), ''
                UNION ALL
                SELECT membership, (
                    SELECT ${MEMBER_SERVER} FROM room_members
                    WHERE room_id = own.room_id AND membership = server.membership AND ${MEMBER_SERVER} > name ORDER BY 1 LIMIT 1
                ) FROM server WHERE name IS NOT NULL
            )
            SELECT name FROM server WHERE name <> ''
        ) AS server_names
        FROM room_members own WHERE user_id = ANY ($1) AND membership = ANY ($2) GROUP BY room_id
    )
    SELECT DISTINCT user_id, server_name FROM shared_rooms, unnest(user_ids) user_id, unnest(server_names) server_name
`;

const SELECT_ACTIVE_MEMBERS = `
    SELECT DISTINCT user_id FROM room_members WHERE membership IN ('join', 'invite') AND ($1::text[] IS NULL OR room_id = ANY ($1))
`;
const SELECT_REMOTE_MEMBERS = `
    SELECT room_id AS "roomId", user_id AS "userId" FROM room_members WHERE membership IN ('join', 'invite') AND ${MEMBER_SERVER} <> $1
`;
const SELECT_PENDING_INVITES = prepareStatement(`
    SELECT json FROM (
        SELECT DISTINCT ON (room_id) membership, event_id FROM membership_changes WHERE user_id = $1 ORDER BY room_id, position DESC
    ) latest, LATERAL (SELECT json FROM events WHERE event_id = latest.event_id LIMIT 1) invite
    WHERE membership = 'invite'
`);

/** `serverNames` shared no joined room with the user before. */
export type NewSharing = {userId: string; serverNames: Set<string>};

/** Returns, by user ID, the servers in the user's rooms, including their own. Only `memberships` count, on both sides. */
export async function listSharingServers(executor: SqlExecutor, userIds: string[], memberships: Membership[]) {
    const serversByUser = new SetMultimap<string, string>();
    for (const row of await executor.query<{user_id: string; server_name: string}>(SELECT_SHARING_SERVERS, [userIds, memberships])) {
        serversByUser.add(row.user_id, row.server_name);
    }
    return serversByUser;
}

/** Returns the local and remote users who are joined or invited to one of `roomIds`, by default to any room. */
export async function listActiveMembers(executor: SqlExecutor, roomIds?: string[]): Promise<string[]> {
    return (await executor.query<{user_id: string}>(SELECT_ACTIVE_MEMBERS, [roomIds])).map((row) => row.user_id);
}

/** Returns every join and invite of a user of another server. */
export function listRemoteMembers(executor: SqlExecutor, localServerName: string): Promise<Array<{roomId: string; userId: string}>> {
    return executor.query(SELECT_REMOTE_MEMBERS, [localServerName]);
}

/** Includes the invites to rooms that this server is not in, and whose members it therefore does not know. */
export async function listInvitingServers(executor: SqlExecutor, userId: string): Promise<string[]> {
    const invites = await executor.query<{json: string}>(SELECT_PENDING_INVITES, [userId]);
    return invites.map(({json}) => getServerName((JSON.parse(json) as Pdu).sender));
}

function listJoinedUsers({states, currentStateId}: RoomView): string[] {
    return states.iterateMembers(currentStateId).filter(({value}) => value === 'join').map(({userId}) => userId).toArray();
}

function listNewlyJoinedUsers({states, currentStateId}: RoomView, previousStateId: number): string[] {
    return states.diffStates(previousStateId, currentStateId).
        flatMap(({tuple, value}) => (value === 'join' ? getMemberUserId(tuple) ?? [] : [])).
        filter((userId) => states.getMembership(previousStateId, userId) !== 'join');
}

/** Must run in the write that changes the state of `room`, where `room_members` still holds the earlier memberships. */
export async function listNewSharings(transaction: StreamTransaction, room: RoomView, previousStateId: number): Promise<NewSharing[]> {
    const {states, currentStateId} = room;
    const {joined, joinedLocally} = states.getMemberCounts(currentStateId);
    const newUserIds = joinedLocally > 0 && joined > joinedLocally ? listNewlyJoinedUsers(room, previousStateId) : [];
    if (newUserIds.length === 0) {
        return [];
    }

    const previousServers = states.listJoinedServers(previousStateId);
    const servers = states.listJoinedServers(currentStateId);
    const userIds = servers.isSubsetOf(previousServers) ? newUserIds : listJoinedUsers(room);
    const previousServersByUser = await listSharingServers(transaction, userIds, ['join']);
    return userIds.
        map((userId) => ({userId, serverNames: servers.difference(previousServersByUser.get(userId))})).
        filter(({serverNames}) => serverNames.size > 0);
}
