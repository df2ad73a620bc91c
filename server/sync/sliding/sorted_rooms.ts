/** Keeps each syncing user's rooms in list order, so that an incremental sliding sync reads only the rooms that have changed. */
import {prepareStatement} from '#database/sql';
import {listChangedRoomIds, listMemberships} from '#sync/room_ranges';

import type {MembershipChange} from '#rooms/membership/membership_queries';
import type {RoomDescription} from '#rooms/room_description';
import type {UserFeed} from '#sync/user_feed';
import type {SlidingContext} from './types.ts';

/** Up to this many rooms are taken from the room cache, because a response is likely to need all of them anyway. */
const MAX_LOADED_ROOMS = 20;

const SELECT_LAST_POSITIONS = prepareStatement(`
    SELECT id, (SELECT last_position FROM rooms WHERE room_id = id) AS position FROM json_array_elements_text($1) AS requested (id)
`);

/** It is replaced whenever the room or the user's membership changes. */
export type ListedRoom = {
    change: MembershipChange;

    /** The position of the last event that the user receives. */
    lastPosition: number;

    /** Loaded when a list filter first needs it. */
    description?: RoomDescription;
};

const listsByFeed = new WeakMap<UserFeed, {position: number; rooms: ListedRoom[]}>();

async function loadLastPositions({dependencies: {database, graph}}: SlidingContext, roomIds: string[]): Promise<Map<string, number>> {
    if (roomIds.length <= MAX_LOADED_ROOMS) {
        return new Map((await graph.rooms.getRooms(roomIds)).map(({roomId, head}) => [roomId, head.lastPosition]));
    }

    const rows = await database.query<{id: string; position: number}>(SELECT_LAST_POSITIONS, [JSON.stringify(roomIds)]);
    return new Map(rows.map(({id, position}) => [id, position]));
}

async function loadListedRooms(context: SlidingContext, roomIds: Iterable<string>): Promise<ListedRoom[]> {
    const memberships = listMemberships(context.range, roomIds);
    const joinedIds = memberships.filter(({membership}) => membership === 'join').map(({roomId}) => roomId);
    const lastPositions = await loadLastPositions(context, joinedIds);
    return memberships.map((change) => ({change, lastPosition: lastPositions.get(change.roomId) ?? change.position}));
}

/** Orders by the last event of any type, newest first, so that every update reaches the top of a list. */
export async function listSortedRooms(context: SlidingContext): Promise<readonly ListedRoom[]> {
    const {dependencies: {database}, range} = context;
    const cached = listsByFeed.get(range.feed);
    const previous = cached && cached.position <= range.upTo ? cached : undefined;
    const staleIds = new Set(
        previous ? await listChangedRoomIds(database, range, previous.position) : range.feed.membershipChangesByRoom.keys(),
    );

    let rooms = previous?.rooms ?? [];
    if (staleIds.size > 0) {
        rooms = (await loadListedRooms(context, staleIds)).
            concat(rooms.filter(({change}) => !staleIds.has(change.roomId))).
            sort((left, right) => right.lastPosition - left.lastPosition);
    }
    listsByFeed.set(range.feed, {position: range.upTo, rooms});
    return rooms;
}
