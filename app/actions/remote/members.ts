import {getMemberEvents} from '@client/rest/rooms';
import {storeAllMembers} from '@database/writers/members';
import {readRoomRow} from '@queries/rooms';

import type {SessionContext} from '@typings/session';

/** Fetches the members of a joined room whose list is incomplete. The list stays incomplete if sync changes it meanwhile. */
export async function loadAllMembers({client, database}: SessionContext, roomId: string): Promise<void> {
    const room = await database.read((reader) => readRoomRow(reader, roomId));
    if (room?.membership === 'join' && !room.has_all_members) {
        const events = await getMemberEvents(client, roomId);
        await database.write((transaction) => storeAllMembers(transaction, roomId, room.members_version, events));
    }
}
