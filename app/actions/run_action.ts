import {toAppError} from '@utils/errors';
import {logError} from '@utils/log';

import type {ActionResult} from '@utils/errors';

/** Wraps an action that views call, so that it resolves with data or an error and never rejects. */
export async function runAction<Data>(operation: () => Data | Promise<Data>): Promise<ActionResult<Data>> {
    try {
        return {data: await operation()};
    } catch (cause) {
        const error = toAppError(cause);
        if (error.code === 'unknown') {
            logError('An action failed unexpectedly', cause);
        }
        return {error};
    }
}
