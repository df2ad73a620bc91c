import {EventType} from '@chancery/protocol/events';
import {isRoomId} from '@chancery/protocol/identifiers';
import {getAccountData, putAccountData} from '@client/rest/users';
import {markDirectRoomsPublished} from '@database/writers/account_data';
import {readUnpublishedDirectRooms} from '@queries/direct_rooms';

import type {SessionContext} from '@typings/session';

export async function publishDirectRooms({account, client, database}: SessionContext): Promise<void> {
    const rooms = await database.read(readUnpublishedDirectRooms);
    if (rooms.length === 0) {
        return;
    }

    // The write replaces the whole document, so it starts from the server's copy and not from the cached one.
    const roomIdsByUserId = new Map(Object.entries(await getAccountData(client, account.userId, EventType.Direct) ?? {}));
    for (const {user_id: userId, room_id: roomId} of rooms) {
        const listedRoomIds = [roomIdsByUserId.get(userId)].flat().filter(isRoomId);
        roomIdsByUserId.set(userId, [...new Set([...listedRoomIds, roomId])]);
    }
    await putAccountData(client, account.userId, EventType.Direct, Object.fromEntries(roomIdsByUserId));
    await database.write((transaction) => markDirectRoomsPublished(transaction, rooms));
}
