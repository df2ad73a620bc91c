import {EventType} from '@chancery/protocol/events';
import {getServerName, isRoomId} from '@chancery/protocol/identifiers';
import {parseContent} from '@database/rows';

import {DatabaseQuery, reuseIfEqual} from './live_query';
import {readStateRow} from './room_state';

import type {Reader} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';

type RoomSuccessor = {roomId: string; viaServerNames: string[]};

async function readSuccessor(reader: Reader, roomId: string): Promise<RoomSuccessor | undefined> {
    const tombstone = await readStateRow(reader, roomId, EventType.Tombstone);
    const successorId = parseContent(tombstone?.content).replacement_room;
    if (!tombstone || !isRoomId(successorId) || successorId === roomId) {
        return undefined;
    }
    return {roomId: successorId, viaServerNames: [getServerName(tombstone.sender)]};
}

/** The room that has replaced `roomId` in an upgrade. */
export function observeRoomSuccessor(session: SessionContext, roomId: string): LiveQuery<RoomSuccessor | undefined> {
    return new DatabaseQuery<RoomSuccessor | undefined>(session, {
        tables: ['room_state'],
        roomId,
        load: async (reader, previous) => reuseIfEqual(previous, await readSuccessor(reader, roomId)),
    });
}
