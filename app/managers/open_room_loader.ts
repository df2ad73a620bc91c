import {loadAllMembers} from '@actions/remote/members';
import {completeTimelineWindow} from '@actions/remote/timeline';
import {runForEach} from '@utils/run_for_each';

import {createSessionTask} from './session_task';

import type {SessionContext} from '@typings/session';

/** Runs `operation` for every open room, so that a failure in one does not keep the others from loading. */
function createOpenRoomTask(session: SessionContext, description: string, operation: (roomId: string) => Promise<void>) {
    return createSessionTask(description, session.signal, () => runForEach(session.store.getState().timelineWindows.keys(), operation));
}

/** Fills the gaps in the windows of open rooms, and loads their members so that equal names are told apart. */
export function startOpenRoomLoader(session: SessionContext): void {
    const {database, store} = session;
    const historyTask = createOpenRoomTask(session, 'Loading history', (roomId) => completeTimelineWindow(session, roomId));
    const membersTask = createOpenRoomTask(session, 'Loading members', async (roomId) => {
        if (store.getState().connectionState === 'online') {
            await loadAllMembers(session, roomId);
        }
    });
    const requestLoad = () => {
        historyTask.requestImmediateRun();
        membersTask.requestImmediateRun();
    };

    store.subscribe((state, previousState) => {
        if (state.timelineWindows !== previousState.timelineWindows || state.connectionState !== previousState.connectionState) {
            requestLoad();
        }
    });
    database.subscribe((changes) => {
        if (changes.hasTable('gaps') || changes.hasTable('members')) {
            requestLoad();
        }
    });
}
