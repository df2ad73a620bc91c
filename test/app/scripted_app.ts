import {onTestFinished} from 'vitest';

import {readSyncToken} from '@queries/sync_state';

import {startHeadlessApp} from './headless_app';
import {ScriptedSocketServer} from './scripted_socket_server';
import {OWN_USER_ID} from './sync_fixtures';

import type {ScriptedUpdate} from './scripted_socket_server';
import type {CryptoHost} from '@typings/platform/crypto_host';
import type {Fetch} from '@typings/runtime';

/** Maps the end of a URL path to a function that returns a `Response`, or the body of a successful one. */
export type StubRoutes = Map<string, (url: URL) => unknown>;

/** A request without a route fails like a network error. */
export function createStubFetch(routes: StubRoutes): Fetch {
    return async (address, options) => {
        options.signal.throwIfAborted();
        const url = new URL(address);
        const route = [...routes].find(([suffix]) => `${url.origin}${url.pathname}`.endsWith(suffix));
        if (!route) {
            throw new TypeError('Network request failed');
        }

        const result = await route[1](url);
        return result instanceof Response ? result : Response.json(result);
    };
}

/** Signs a headless app in to a scripted socket server and stub HTTP routes. The app is disposed when the test finishes. */
export async function startScriptedApp(cryptoHost?: CryptoHost) {
    const routes: StubRoutes = new Map([
        ['/versions', () => ({versions: ['v1.19']})],
        ['/login', () => ({flows: [{type: 'm.login.password'}], user_id: OWN_USER_ID, device_id: 'DEVICE', access_token: 'token'})],
        ['/logout', () => ({})],
    ]);
    const socketServer = new ScriptedSocketServer();
    const app = await startHeadlessApp({fetch: createStubFetch(routes), connectSocket: socketServer.connectSocket, cryptoHost});
    onTestFinished(() => app.dispose());
    await app.signIn('example.test', {username: 'ada', password: crypto.randomUUID()});

    /** Resolves once the app has stored `update`. */
    async function deliverUpdate(update: ScriptedUpdate): Promise<void> {
        const token = socketServer.pushUpdate(update);
        let storedToken: string;
        do {
            storedToken = await app.session.database.read(readSyncToken);
        } while (storedToken !== token);
    }

    return {app, socketServer, routes, deliverUpdate};
}
