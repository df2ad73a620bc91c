import {EventType} from '@chancery/protocol/events';
import {getServerName, isRoomId} from '@chancery/protocol/identifiers';
import {buildPredecessorIdSql} from '@database/room_creation';
import {readStateRow} from '@database/room_state';
import {parseContent} from '@database/rows';

import {DatabaseQuery, reuseIfEqual} from './live_query';

import type {Reader, RoomKey} from '@database/transaction';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';

export type RoomSuccessor = {roomId: string; viaServerNames: string[]};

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

/** The joined room that `roomId` has replaced in an upgrade. */
export function observeRoomPredecessorId(session: SessionContext, roomId: string): LiveQuery<string | undefined> {
    const sql = `SELECT room_id FROM rooms WHERE membership = 'join' AND room_id = ${buildPredecessorIdSql('?')}`;
    return new DatabaseQuery(session, {
        tables: ['room_state'],
        roomId,
        load: async (reader) => {
            const room = await reader.queryFirst<RoomKey>(sql, roomId);
            return room && (await readSuccessor(reader, room.room_id))?.roomId === roomId ? room.room_id : undefined;
        },
    });
}
