import {OWN_USER_ID} from './sync_fixtures';

import type {Fetch} from '@typings/runtime';

/** Maps the end of a URL, without its query, to a handler. A handler returns a `Response`, or the body of a successful one. */
export type StubRoutes = Map<string, (body: unknown, url: URL) => unknown>;

/** The routes that signing in and out needs. */
export function createSessionRoutes(): StubRoutes {
    return new Map([
        ['/versions', () => ({versions: ['v1.19']})],
        ['/login', () => ({flows: [{type: 'm.login.password'}], user_id: OWN_USER_ID, device_id: 'DEVICE', access_token: 'token'})],
        ['/logout', () => ({})],
    ]);
}

/** A request without a route, or an aborted one, fails like a network error. */
export function createStubFetch(routes: StubRoutes): Fetch {
    return async (address, {body, signal}) => {
        const url = new URL(address);
        const [, handleRequest] = [...routes].find(([suffix]) => `${url.origin}${url.pathname}`.endsWith(suffix)) ?? [];
        if (!handleRequest || signal.aborted) {
            throw new TypeError('Network request failed');
        }

        const result = await handleRequest(typeof body === 'string' ? JSON.parse(body) : body, url);
        return result instanceof Response ? result : Response.json(result);
    };
}
