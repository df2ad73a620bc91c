import {CLIENT_API_PATH, requestJson} from '@client/http';
import {getSignOutReason} from '@client/sign_out_reason';

import {createSessionTask} from './session_task';

import type {RuntimeDependencies} from '@typings/runtime';

type DeactivationCheck = {
    baseUrl: string;
    accessToken: string;
    signal: AbortSignal;
    onDeactivation: () => Promise<void>;
};

/**
 * Asks whether the account of a suspended session was deactivated: now, on reconnection and on return to the foreground. It ignores
 * a revocation, because signing in again on this device revokes `accessToken` too, even if the response is lost.
 */
export function startDeactivationCheck(
    {connectivity, fetch, foregroundState}: RuntimeDependencies,
    {baseUrl, accessToken, signal, onDeactivation}: DeactivationCheck,
): void {
    const task = createSessionTask('Checking for a deactivation', signal, async () => {
        try {
            await requestJson(fetch, {method: 'GET', url: `${baseUrl}${CLIENT_API_PATH}/account/whoami`, accessToken, signal});
        } catch (error) {
            const reason = getSignOutReason(error);
            if (!reason) {
                throw error;
            }
            if (reason === 'deactivated') {
                await onDeactivation();
            }
        }
    });

    for (const source of [connectivity, foregroundState]) {
        signal.addEventListener('abort', source.subscribe((isActive) => {
            if (isActive) {
                task.requestImmediateRun();
            }
        }));
    }
    task.requestRun();
}
