import {publishDirectRooms} from '@actions/remote/direct_rooms';

import {createOnlineTask} from './session_task';

import type {SessionContext} from '@typings/session';

/** Lists each joined direct room in the account's `m.direct`, also when the app was killed just after creating or joining it. */
export function startDirectRoomPublisher(session: SessionContext): void {
    const task = createOnlineTask('Publishing direct rooms', session, () => publishDirectRooms(session));
    session.database.subscribe((changes) => {
        if (changes.hasTable('direct_rooms') || changes.hasTable('members')) {
            task.requestRun();
        }
    });
}
