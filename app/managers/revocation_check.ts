import {CLIENT_API_PATH, requestJson} from '@client/http';
import {getSignOutReason} from '@client/sign_out_reason';

import {createSessionTask} from './session_task';

import type {RuntimeDependencies} from '@typings/runtime';

type RevocationCheck = {
    baseUrl: string;
    accessToken: string;
    signal: AbortSignal;
    onRevocation: (reason: 'deactivated' | 'revoked') => Promise<void>;
};

const POLL_INTERVAL_MS = 60_000;

/** Asks whether a suspended session has ended for good: now, each minute, on reconnection and on return to the foreground. */
export function startRevocationCheck(
    {connectivity, fetch, foregroundState}: RuntimeDependencies,
    {baseUrl, accessToken, signal, onRevocation}: RevocationCheck,
): void {
    const task = createSessionTask('Checking for a revocation', signal, async () => {
        try {
            await requestJson(fetch, {method: 'GET', url: `${baseUrl}${CLIENT_API_PATH}/account/whoami`, accessToken, signal});
        } catch (error) {
            const reason = getSignOutReason(error);
            if (!reason) {
                throw error;
            }
            if (reason === 'deactivated' || reason === 'revoked') {
                await onRevocation(reason);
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
    const timer = setInterval(() => task.requestRun(), POLL_INTERVAL_MS);
    signal.addEventListener('abort', () => clearInterval(timer));
    task.requestRun();
}
