import {setRoomState} from '@actions/remote/room_state';
import {CallEventType} from '@chancery/protocol/calls';
import {EventType} from '@chancery/protocol/events';
import {canSendState, readLevel} from '@chancery/protocol/power_levels';
import {readPowerLevels, readStateContent} from '@database/room_state';

import type {SessionContext} from '@typings/session';

/**
 * Resolves with whether the user may join the room's group call. A room from another kind of homeserver has no level for
 * call membership, which leaves it to moderators. There, an admin's first call opens calls to everyone who may write.
 */
export async function prepareGroupPermission(session: SessionContext, roomId: string): Promise<boolean> {
    const {database, account: {userId}} = session;
    const levels = await database.read((reader) => readPowerLevels(reader, roomId));
    if (readLevel(levels.events, CallEventType.GroupMember) !== undefined || !canSendState(levels, userId, EventType.PowerLevels)) {
        return canSendState(levels, userId, CallEventType.GroupMember);
    }

    const content = await database.read((reader) => readStateContent(reader, roomId, EventType.PowerLevels));
    const events = {...levels.events, [CallEventType.GroupMember]: levels.eventsDefault};
    await setRoomState(session, roomId, EventType.PowerLevels, {...content, events});
    return true;
}
