import {runAction} from '@actions/run_action';
import {TIMELINE_PAGE_SIZE} from '@constants/timeline';
import {findNewerPosition, isLiveWindow} from '@queries/timeline_window';
import {moveTimelineWindow, setTimelineWindow} from '@store/session_store';

import type {SessionContext} from '@typings/session';
import type {JumpRequest} from '@typings/timeline';
import type {ActionResult} from '@utils/errors';

/** While a room is open, its events are decrypted first and the gaps in its window are filled. */
export function openRoom({store}: SessionContext, roomId: string): Promise<ActionResult> {
    return runAction(() => setTimelineWindow(store, roomId, {}));
}

export function closeRoom({store}: SessionContext, roomId: string): void {
    setTimelineWindow(store, roomId, undefined);
}

/** Asks the room's timeline to load, show and highlight a message, now or as soon as the room opens. */
export function jumpToMessage({store}: SessionContext, roomId: string, messageId: string): void {
    store.setState({jumpRequest: {roomId, messageId}});
}

/** Does nothing unless the room is open. */
export function jumpToLatest({store}: SessionContext, roomId: string): void {
    const window = store.getState().timelineWindows.get(roomId);
    if (!window) {
        return;
    }
    if (!isLiveWindow(window)) {
        setTimelineWindow(store, roomId, {});
    }
    store.setState({jumpRequest: {roomId}});
}

export function finishJump({store}: SessionContext, request: JumpRequest): void {
    if (store.getState().jumpRequest === request) {
        store.setState({jumpRequest: undefined});
    }
}

export function loadNewerEvents({database, store}: SessionContext, roomId: string): Promise<ActionResult> {
    return runAction(() => database.read(async (reader) => {
        const window = store.getState().timelineWindows.get(roomId);
        if (window?.newestPosition !== undefined) {
            const newestPosition = await findNewerPosition(reader, roomId, window.newestPosition + 1, TIMELINE_PAGE_SIZE);
            moveTimelineWindow(store, roomId, {...window, newestPosition});
        }
    }));
}
