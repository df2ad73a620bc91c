import {BackgroundTask} from '@utils/background_task';
import {toAppError} from '@utils/errors';
import {logWarning} from '@utils/log';

/** Being offline, signed out or cut off from another server is a state that the app shows, so it is not logged. */
export function logBackgroundFailure(description: string, error: unknown): void {
    if (!['unreachable', 'remote_unreachable', 'signed_out', 'account_locked'].includes(toAppError(error).code)) {
        logWarning(`${description} failed`, error);
    }
}

export function createSessionTask(description: string, signal: AbortSignal, operation: () => Promise<void>): BackgroundTask {
    return new BackgroundTask(signal, operation, (error) => logBackgroundFailure(description, error));
}
