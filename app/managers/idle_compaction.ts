import {hasEventQueuedSince} from '@queries/send_queue';
import {hasOngoingCall} from '@voice/managers/voice_services';

import {createSessionTask} from './session_task';

import type {CompactionTrigger} from '@database/compaction';
import type {Session, SessionContext} from '@typings/session';

type CompactionContext = SessionContext & Pick<Session, 'calls' | 'voice'>;

export const IDLE_INTERVAL_MS = 5 * 60 * 1000;

async function isBusy({calls, database, voice}: CompactionContext): Promise<boolean> {
    const isSending = await database.read((reader) => hasEventQueuedSince(reader, Date.now() - IDLE_INTERVAL_MS));
    const callState = calls.store.getState();
    return isSending || hasOngoingCall(callState) || callState.rings.length > 0 || voice.recording.store.getState().active !== undefined;
}

/** Reports typing, searching, and opening or paging a room. Incoming events are not reported, since they may never pause. */
function watchUserActivity({database, store}: SessionContext, onActivity: () => void): void {
    database.subscribe((changes) => {
        if (changes.hasTable('drafts')) {
            onActivity();
        }
    });
    store.subscribe((state, previousState) => {
        if (state.timelineWindows !== previousState.timelineWindows || state.searchText !== previousState.searchText) {
            onActivity();
        }
    });
}

/**
 * A compaction blocks every read and write. So it runs only after an interval without user activity, or on entering the background,
 * where phones run no timers.
 */
export function startIdleCompaction(session: CompactionContext): void {
    const {database, signal, store} = session;
    const createTask = (trigger: CompactionTrigger) => createSessionTask('Compacting the database', signal, async () => {
        if (!await isBusy(session)) {
            await database.compactIfDue(trigger);
        }
    });
    const idleTask = createTask('idle');
    const backgroundTask = createTask('background');

    let wasUserActive = false;
    watchUserActivity(session, () => {
        wasUserActive = true;
    });
    const timer = setInterval(() => {
        if (!wasUserActive) {
            idleTask.requestRun();
        }
        wasUserActive = false;
    }, IDLE_INTERVAL_MS);
    signal.addEventListener('abort', () => clearInterval(timer));

    store.subscribe((state, previousState) => {
        if (state.isInBackground && !previousState.isInBackground) {
            backgroundTask.requestRun();
        }
    });
}
