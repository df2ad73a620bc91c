import {LoginType, REDIRECT_ERRORS_PARAMETER} from '@chancery/protocol/sign_in_api';
import {HttpClient, V3} from '@test/server/http_client';
import {TestUser} from '@test/server/test_user';

import {readQueryParameters} from './cookie_browser';

import type {Visit} from './cookie_browser';

type Server = {url: string};

export function buildLoginUrl(server: Server, providerId: string, query: Record<string, string> = {}): string {
    const search = new URLSearchParams({redirectUrl: 'chancery://sign-in', [REDIRECT_ERRORS_PARAMETER]: 'true', ...query});
    return `${server.url}${V3}/login/sso/redirect/${providerId}?${search}`;
}

export async function logInWithBody(server: Server, body: object): Promise<TestUser> {
    const login = await new HttpClient(server.url).post(`${V3}/login`, body);
    return new TestUser(server.url, {userId: login.user_id, deviceId: login.device_id, accessToken: login.access_token});
}

export function redeemLoginToken(server: Server, appVisit: Visit): Promise<TestUser> {
    const {loginToken} = readQueryParameters(appVisit);
    if (loginToken === undefined) {
        throw new Error(`Expected a login token in ${appVisit.url}: ${appVisit.text}`);
    }
    return logInWithBody(server, {type: LoginType.Token, token: loginToken});
}

/** Asks to delete a device, which needs user-interactive authentication, and returns the challenge. */
export async function startSensitiveOperation(user: TestUser) {
    const sendRequest = (auth?: object) => user.request('DELETE', `${V3}/devices/OTHER`, {body: {auth}});
    const {body: {session, flows}} = await sendRequest();
    return {
        flows,
        fallbackUrl: `${user.baseUrl}${V3}/auth/m.login.sso/fallback/web?session=${session}`,
        retry: (auth: object = {}) => sendRequest({...auth, session}),
    };
}
