// The app may be unloaded while the browser is at the provider. So the attempt is stored first, and is completed either by the
// call that started it or by the next start of the app. Progress is part of the runtime's state for the same reason.

import {runAction} from '@actions/run_action';
import {buildSsoLoginUrl, parseLoginToken} from '@client/sso_urls';
import {getSelectedServer, updateSignInState} from '@store/sign_in_state';
import {deleteSsoAttempt, takeSsoAttempt, writeSsoAttempt} from '@store/sso_attempt';
import {toAppError} from '@utils/errors';

import {logInDevice} from './session';

import type {SsoAttempt} from '@store/sso_attempt';
import type {IdentityProvider} from '@typings/accounts';
import type {AuthBrowser} from '@typings/platform/auth_browser';
import type {Runtime} from '@typings/runtime';
import type {ActionResult} from '@utils/errors';

type InterruptedSignIn = {
    attempt: SsoAttempt;
    launchUrl?: string;
};

async function runAttempt(runtime: Runtime, attempt: SsoAttempt, waitForBrowser: () => Promise<string | undefined>): Promise<void> {
    const {store} = runtime;
    const {server, provider} = attempt;
    try {
        updateSignInState(store, server, {sso: {step: 'browser', provider}});
        const loginToken = parseLoginToken(attempt, await waitForBrowser());
        updateSignInState(store, server, {sso: {step: 'login', provider}});
        await logInDevice(runtime, 'sso_failed', (accounts, baseUrl, device) => accounts.exchangeLoginToken(baseUrl, loginToken, device));
    } catch (error) {
        updateSignInState(store, server, {sso: {step: 'failed', provider, errorCode: toAppError(error).code}});
        throw error;
    }
}

export function signInWithSso(runtime: Runtime, provider: IdentityProvider): Promise<ActionResult> {
    const {authBrowser, device} = runtime.dependencies;
    return runAction(() => {
        const attempt = {state: device.createUuid(), server: getSelectedServer(runtime.store), provider};
        return runAttempt(runtime, attempt, async () => {
            await writeSsoAttempt(authBrowser.attemptStore, attempt);
            try {
                return await authBrowser.openSignIn(buildSsoLoginUrl(attempt, authBrowser.getReturnUrl()));
            } finally {
                await deleteSsoAttempt(authBrowser.attemptStore);
            }
        });
    });
}

/** Returns from the progress or failure of an attempt to the choice of ways to sign in. */
export function dismissSsoProgress({store}: Runtime): void {
    updateSignInState(store, getSelectedServer(store), {sso: undefined});
}

export async function takeInterruptedSignIn(authBrowser: AuthBrowser): Promise<InterruptedSignIn | undefined> {
    const [launchUrl, attempt] = await Promise.all([authBrowser.takeLaunchUrl(), takeSsoAttempt(authBrowser.attemptStore)]);
    return attempt && {attempt, launchUrl};
}

/** Does nothing if, through another tab, the device has signed in or holds the data of another server by now. */
export function resumeSignIn(runtime: Runtime, {attempt, launchUrl}: InterruptedSignIn): Promise<ActionResult> {
    return runAction(async () => {
        if (runtime.store.getState().status === 'server_select') {
            runtime.store.setState({status: 'sign_in', server: attempt.server}, true);
        }

        const state = runtime.store.getState();
        if (state.status === 'sign_in' && state.server.baseUrl === attempt.server.baseUrl) {
            await runAttempt(runtime, attempt, () => Promise.resolve(launchUrl));
        }
    });
}
