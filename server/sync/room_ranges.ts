import {prepareStatement} from '#database/sql';
import {getJoinedUntil} from '#rooms/visibility';

import type {SqlExecutor} from '#database/sql';
import type {MembershipChange} from '#rooms/membership/membership_queries';
import type {EventReader} from '#rooms/store/event_store';
import type {RoomRange, SyncDependencies, SyncRange} from './types.ts';

export const ROOMS_PER_CHUNK = 100;

const SELECT_ACTIVITY = `
    SELECT room_id, CASE WHEN activity_position <= $2 THEN activity_position ELSE (
        SELECT coalesce(max(history_position), 0) FROM events WHERE room_id = rooms.room_id AND history_position <= $2 AND is_activity
    ) END AS position
    FROM rooms
    WHERE room_id = ANY ($1)
`;

const SELECT_CHANGED_ROOMS = prepareStatement(`
    SELECT id FROM json_array_elements_text($1) AS joined (id)
    WHERE (SELECT last_position FROM rooms WHERE room_id = id) > $2
        OR (SELECT max(position) FROM receipts WHERE room_id = id) > $2
        OR (SELECT position FROM room_typing WHERE room_id = id) > $2
`);

function listChangesInRoom({feed, upTo}: SyncRange, roomId: string): MembershipChange[] {
    return feed.membershipChangesByRoom.get(roomId)?.filter(({position}) => position <= upTo) ?? [];
}

/** Returns the user's last transition in each room, up to the end of the range. */
export function listMemberships(range: SyncRange, roomIds: Iterable<string> = range.feed.membershipChangesByRoom.keys()) {
    return Array.from(roomIds, (roomId) => listChangesInRoom(range, roomId).at(-1)).filter((change) => change !== undefined);
}

export async function dropIgnoredInvites(
    reader: EventReader,
    memberships: MembershipChange[],
    ignoredUsers: ReadonlySet<string>,
): Promise<MembershipChange[]> {
    const invites = await reader.getEvents(memberships.flatMap(({membership, eventId}) => (membership === 'invite' ? eventId ?? [] : [])));
    return memberships.filter(({eventId}) => {
        const invite = eventId === null ? undefined : invites.get(eventId);
        return !invite || !ignoredUsers.has(invite.pdu.sender);
    });
}

/** Orders invites first, then by activity up to `upTo`. Later events do not affect the order, so it is the same for every page. */
export async function sortByRecency(database: SqlExecutor, memberships: MembershipChange[], upTo: number): Promise<MembershipChange[]> {
    const rows = await database.query<{room_id: string; position: number}>(SELECT_ACTIVITY, [memberships.map(({roomId}) => roomId), upTo]);
    const activityPositions = new Map(rows.map((row) => [row.room_id, row.position]));
    const getRank = ({roomId, position, membership}: MembershipChange) => (
        membership === 'invite' ? upTo + position : Math.max(position, activityPositions.get(roomId) ?? 0)
    );
    return memberships.toSorted((left, right) => getRank(right) - getRank(left));
}

async function queryChangedRoomIds(database: SqlExecutor, range: SyncRange, after: number): Promise<string[]> {
    const joinedIds = listMemberships(range).filter(({membership}) => membership === 'join').map(({roomId}) => roomId);
    return (await database.query<{id: string}>(SELECT_CHANGED_ROOMS, [JSON.stringify(joinedIds), after])).map(({id}) => id);
}

/** Returns the joined rooms that may have new events, receipts or typing, and the rooms in which the user's membership changed. */
export async function listChangedRoomIds(database: SqlExecutor, range: SyncRange, after: number): Promise<string[]> {
    const {feed} = range;
    const activeRoomIds = feed.listChangedRoomIds(after) ?? await queryChangedRoomIds(database, range, after);
    return [...new Set([...activeRoomIds, ...feed.listMembershipChanges(after).map(({roomId}) => roomId)])];
}

/** `getSince` returns the position up to which the client has a room, which by default is the start of `range`. */
export async function loadRoomRanges(
    {graph}: SyncDependencies,
    range: SyncRange,
    roomIds: string[],
    getSince: (roomId: string) => number = () => range.since?.position ?? 0,
): Promise<RoomRange[]> {
    return (await graph.rooms.getRooms(roomIds)).flatMap((room) => {
        const since = getSince(room.roomId);
        const changes = listChangesInRoom(range, room.roomId);
        const change = changes.at(-1);
        if (!change || (change.membership !== 'join' && change.position <= since)) {
            return [];
        }

        const joinedUntil = getJoinedUntil(changes);
        const isNewlyJoined = changes.some(({membership, position}) => membership === 'join' && position > since);
        const upTo = Math.min(range.upTo, joinedUntil);
        return {room, change, joinedUntil, after: isNewlyJoined ? 0 : since, upTo, hasTimeline: joinedUntil > since};
    });
}

/**
 * A response reads one chunk of rooms at a time. That bounds the events and the queries that it has in progress, and the events
 * that it loads to count notifications are still cached when it builds the timelines.
 */
export function splitIntoChunks(ranges: RoomRange[]): RoomRange[][] {
    const chunkCount = Math.ceil(ranges.length / ROOMS_PER_CHUNK);
    return Array.from({length: chunkCount}, (_value, index) => ranges.slice(index * ROOMS_PER_CHUNK, (index + 1) * ROOMS_PER_CHUNK));
}
