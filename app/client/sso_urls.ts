import {MatrixError} from '@chancery/protocol/errors';
import {REDIRECT_ERRORS_PARAMETER, SignInErrcode} from '@chancery/protocol/sign_in_api';
import {AppError} from '@utils/errors';

import {CLIENT_API_PATH} from './http';

import type {SsoAttempt} from '@store/sso_attempt';

export function buildSsoLoginUrl({server, provider, state}: SsoAttempt, returnUrl: string): string {
    const query = `redirectUrl=${encodeURIComponent(`${returnUrl}?state=${state}`)}&${REDIRECT_ERRORS_PARAMETER}=true`;
    return `${server.baseUrl}${CLIENT_API_PATH}/login/sso/redirect/${encodeURIComponent(provider.id)}?${query}`;
}

/** Throws unless `returnedUrl` is the successful end of `attempt`. */
export function parseLoginToken(attempt: SsoAttempt, returnedUrl: string | undefined): string {
    const query = returnedUrl === undefined ? undefined : new URL(returnedUrl).searchParams;
    if (query?.get('state') !== attempt.state) {
        throw new AppError('sso_cancelled', 'The browser did not return the state of this attempt');
    }

    const loginToken = query.get('loginToken');
    if (loginToken === null) {
        const errcode = Object.values(SignInErrcode).find((candidate) => candidate === query.get('errcode'));
        throw new MatrixError(403, errcode ?? SignInErrcode.SsoFailed, 'The server issued no login token');
    }
    return loginToken;
}
