import {BackgroundTask} from '@utils/background_task';
import {toAppError} from '@utils/errors';
import {logWarning} from '@utils/log';

import type {SessionContext} from '@typings/session';

/** Being offline, signed out or cut off from another server is a state that the app shows, so it is not logged. */
export function logBackgroundFailure(description: string, error: unknown): void {
    if (!['unreachable', 'remote_unreachable', 'signed_out', 'account_locked'].includes(toAppError(error).code)) {
        logWarning(`${description} failed`, error);
    }
}

export function createSessionTask(description: string, signal: AbortSignal, operation: () => Promise<void>): BackgroundTask {
    return new BackgroundTask(signal, operation, (error) => logBackgroundFailure(description, error));
}

/** Returns a task that skips its runs unless sync has caught up, and runs each time it does. */
export function createOnlineTask(description: string, {signal, store}: SessionContext, operation: () => Promise<void>): BackgroundTask {
    const task = createSessionTask(description, signal, async () => {
        if (store.getState().connectionState === 'online') {
            await operation();
        }
    });
    store.subscribe((state, previousState) => {
        if (state.connectionState !== previousState.connectionState) {
            task.requestImmediateRun();
        }
    });
    return task;
}
