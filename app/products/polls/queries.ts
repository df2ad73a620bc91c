import {readEncryptedRoomRow} from '@queries/encryption';
import {DatabaseQuery, reuseIfEqual} from '@queries/live_query';
import {readPowerLevels} from '@queries/room_state';

import type {PollRoom} from './tally';
import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';

export function observePollRoom(session: SessionContext, roomId: string): LiveQuery<PollRoom> {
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
