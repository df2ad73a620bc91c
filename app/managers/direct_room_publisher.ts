import {publishDirectRooms} from '@actions/remote/direct_rooms';

import {createSessionTask} from './session_task';

import type {SessionContext} from '@typings/session';

/** Lists each joined direct room in the account's `m.direct`, also when the app was killed just after creating or joining it. */
export function startDirectRoomPublisher(session: SessionContext): void {
    const task = createSessionTask('Publishing direct rooms', session.signal, async () => {
        if (session.store.getState().connectionState === 'online') {
            await publishDirectRooms(session);
        }
    });

    session.store.subscribe((state, previousState) => {
        if (state.connectionState !== previousState.connectionState) {
            task.requestImmediateRun();
        }
    });
    session.database.subscribe((changes) => {
        if (changes.hasTable('direct_rooms') || changes.hasTable('members')) {
            task.requestRun();
        }
    });
}
