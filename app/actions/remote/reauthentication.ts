import {runAction} from '@actions/run_action';
import {LoginType} from '@chancery/protocol/sign_in_api';
import {parseAuthChallenge} from '@client/auth_challenge';
import {buildSsoConfirmationUrl, postConfirmationCodeRequest} from '@client/rest/credentials';
import {ChallengedRequest} from '@managers/challenged_request';
import {AppError} from '@utils/errors';

import type {JsonObject} from '@chancery/protocol/events';
import type {AuthBrowser} from '@typings/platform/auth_browser';
import type {AuthChallenge, ReauthenticationPrompt} from '@typings/reauthentication';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

type SendRequest<Result> = (auth?: JsonObject) => Promise<Result>;

function promptForAuth<Result>({store, signal}: SessionContext, challenge: AuthChallenge, sendRequest: SendRequest<Result>) {
    store.getState().reauthentication?.cancel();

    return new Promise<Result>((resolve, reject) => {
        const request = new ChallengedRequest(challenge, {
            sendRequest: async (auth) => resolve(await sendRequest(auth)),
            onFailure: reject,
            onClose() {
                signal.removeEventListener('abort', request.cancel);
                store.setState({reauthentication: undefined});
            },
        });
        signal.addEventListener('abort', request.cancel);
        store.setState({reauthentication: request});
    });
}

/**
 * Runs a request that may need user-interactive authentication. If the server challenges it, `ReauthenticationDialog` opens and
 * `sendRequest` is called again, possibly several times, with the `auth` field for its body. Rejects with the code `cancelled`
 * if the person closes the dialog.
 */
export async function runWithReauthentication<Result>(session: SessionContext, sendRequest: SendRequest<Result>): Promise<Result> {
    try {
        return await sendRequest();
    } catch (error) {
        const challenge = parseAuthChallenge(error);
        if (!challenge) {
            throw error;
        }
        return promptForAuth(session, challenge, sendRequest);
    }
}

export function confirmWithPassword({account}: SessionContext, prompt: ReauthenticationPrompt, password: string): Promise<ActionResult> {
    return runAction(async () => {
        if (!await prompt.submit({type: LoginType.Password, identifier: {type: 'm.id.user', user: account.userId}, password})) {
            throw new AppError('invalid_password', 'The server refused the password');
        }
    });
}

export function requestConfirmationCode({client}: SessionContext): Promise<ActionResult> {
    return runAction(() => postConfirmationCodeRequest(client));
}

export function confirmWithCode(prompt: ReauthenticationPrompt, code: string): Promise<ActionResult> {
    return runAction(async () => {
        if (!await prompt.submit({type: LoginType.Code, code})) {
            throw new AppError('invalid_code', 'The server refused the code');
        }
    });
}

export function openSsoConfirmation(session: SessionContext, prompt: ReauthenticationPrompt, browser: AuthBrowser): Promise<ActionResult> {
    return runAction(() => browser.openConfirmation(buildSsoConfirmationUrl(session.account.server.baseUrl, prompt.challenge.challengeId)));
}

/** Completes the request if the person has confirmed it in the browser, and resolves to whether they have. */
export function checkSsoConfirmation(prompt: ReauthenticationPrompt): Promise<ActionResult<boolean>> {
    return runAction(() => prompt.submit({}));
}
