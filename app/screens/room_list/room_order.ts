import type {RoomSortOrder} from '@typings/preferences';
import type {RoomListRow} from '@typings/rooms';

type RoomSorter = (rooms: RoomListRow[], order: RoomSortOrder, retainedRoom?: RoomListRow) => RoomListRow[];

export function isRoomUnread(room: RoomListRow): boolean {
    return room.unreadCount > 0 || room.isMarkedUnread;
}

function getUnreadRank(room: RoomListRow): number {
    if (!room.needsAttention) {
        return 2;
    }
    return room.mentionCount > 0 ? 0 : 1;
}

/**
 * The sorter takes rooms in order of activity, which breaks ties, and keeps invites on top. `retainedRoom` is an earlier
 * state of one room by which it is ranked, so that the open room does not move away as it is read.
 */
export function createRoomSorter(locale?: string): RoomSorter {
    const collator = new Intl.Collator(locale, {numeric: true});

    // Collation is a native call on Hermes, so it is repeated only when there is a new name.
    let nameRanks = new Map<string, number>();

    return (rooms, order, retainedRoom) => {
        if (order === 'activity') {
            return rooms;
        }
        if (order === 'name' && rooms.some(({name}) => !nameRanks.has(name))) {
            nameRanks = new Map(rooms.map(({name}) => name).sort(collator.compare).map((name, index) => [name, index]));
        }

        const getRank = (room: RoomListRow) => {
            if (room.membership === 'invite') {
                return -1;
            }
            const rankedRoom = room.roomId === retainedRoom?.roomId ? retainedRoom : room;
            return order === 'name' ? nameRanks.get(room.name) ?? 0 : getUnreadRank(rankedRoom);
        };
        return rooms.map((room) => ({room, rank: getRank(room)})).sort((first, second) => first.rank - second.rank).map(({room}) => room);
    };
}
