import {readPowerLevels} from '@database/room_state';
import {readEncryptedRoomRow} from '@queries/encryption';
import {DatabaseQuery, reuseIfEqual} from '@queries/live_query';

import type {PollRoom} from './tally';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';

const queriesBySession = new WeakMap<SessionContext, Map<string, LiveQuery<PollRoom>>>();

function createPollRoomQuery(session: SessionContext, roomId: string): LiveQuery<PollRoom> {
    return new DatabaseQuery<PollRoom>(session, {
        tables: ['encrypted_rooms', 'room_state'],
        roomId,
        load: async (reader, previous) => reuseIfEqual(previous, {
            ownUserId: session.account.userId,
            powerLevels: await readPowerLevels(reader, roomId),
            isEncrypted: await readEncryptedRoomRow(reader, roomId) !== undefined,
        }),
    });
}

/** The polls of a room share one query, so that a card that scrolls into view has its final height from its first render. */
export function observePollRoom(session: SessionContext, roomId: string): LiveQuery<PollRoom> {
    const queries = queriesBySession.get(session) ?? new Map<string, LiveQuery<PollRoom>>();
    const query = queries.get(roomId) ?? createPollRoomQuery(session, roomId);
    queriesBySession.set(session, queries.set(roomId, query));
    return query;
}
