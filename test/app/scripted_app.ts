import {onTestFinished} from 'vitest';

import {readSyncToken} from '@queries/sync_state';

import {startHeadlessApp} from './headless_app';
import {ScriptedSocketServer} from './scripted_socket_server';
import {createSessionRoutes, createStubFetch} from './stub_fetch';

import type {ScriptedUpdate} from './scripted_socket_server';
import type {CryptoHost} from '@typings/platform/crypto_host';

/** Signs a headless app in to a scripted socket server and stub HTTP routes. The app is disposed when the test finishes. */
export async function startScriptedApp(cryptoHost?: CryptoHost) {
    const routes = createSessionRoutes();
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
