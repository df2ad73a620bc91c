import type {DirectRoomRow, RoomRow} from '@database/rows';
import type {Reader} from '@database/transaction';

/** Finds an encrypted direct room with `userId` that they have not left and that has no third member, or else their invite to one. */
export function findDirectRoom(reader: Reader, userId: string): Promise<RoomRow | undefined> {
    return reader.queryFirst(`
        SELECT rooms.* FROM direct_rooms
        JOIN rooms USING (room_id)
        JOIN encrypted_rooms USING (room_id)
        LEFT JOIN members USING (room_id, user_id)
        WHERE direct_rooms.user_id = ?1
            AND coalesce(members.membership IN ('join', 'invite'), ?1 IN (SELECT value FROM json_each(hero_ids)))
            AND (rooms.membership = 'invite' OR (rooms.membership = 'join' AND joined_member_count + invited_member_count = 2))
        ORDER BY rooms.membership = 'join' DESC, coalesce(last_event_ts, membership_ts) DESC LIMIT 1
    `, userId);
}

export function readUnpublishedDirectRooms(reader: Reader): Promise<DirectRoomRow[]> {
    return reader.query(`
        SELECT direct_rooms.* FROM direct_rooms JOIN rooms USING (room_id) WHERE is_published = 0 AND membership = 'join'
    `);
}
