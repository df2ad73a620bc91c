import {createStore} from 'zustand/vanilla';

import type {AccountDetails, SessionState} from '@typings/session';
import type {TimelineWindow} from '@typings/timeline';
import type {StoreApi} from 'zustand/vanilla';

export function createSessionStore(isInitialSyncDone: boolean, details: AccountDetails): StoreApi<SessionState> {
    return createStore<SessionState>(() => ({...details, connectionState: 'connecting', isInitialSyncDone, timelineWindows: new Map()}));
}

/** Returns the current time in the homeserver's clock. */
export function getServerTs(store: StoreApi<SessionState>): number {
    return Date.now() + (store.getState().serverClockOffsetMs ?? 0);
}

/** A `window` of undefined closes the room. */
export function setTimelineWindow(store: StoreApi<SessionState>, roomId: string, window: TimelineWindow | undefined): void {
    const timelineWindows = new Map(store.getState().timelineWindows);
    if (window) {
        timelineWindows.set(roomId, window);
    } else {
        timelineWindows.delete(roomId);
    }
    store.setState({timelineWindows});
}

/** Does nothing if the room has been closed. */
export function moveTimelineWindow(store: StoreApi<SessionState>, roomId: string, window: TimelineWindow): void {
    if (store.getState().timelineWindows.has(roomId)) {
        setTimelineWindow(store, roomId, window);
    }
}
