import {runAction} from '@actions/run_action';
import {readRoomRow} from '@queries/rooms';

import {resolveRoomAddress} from './rooms';

import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

/** Resolves to undefined if the account is not joined to the room that `url` links to. */
export function findJoinedRoomId(session: SessionContext, url: string): Promise<ActionResult<string | undefined>> {
    return runAction(async () => {
        const {roomId} = await resolveRoomAddress(session, url);
        const room = await session.database.read((reader) => readRoomRow(reader, roomId));
        return room?.membership === 'join' ? roomId : undefined;
    });
}
