import {expect, onTestFinished} from 'vitest';

import {connectSocket} from '@client/socket';
import {createInProcessCryptoHost} from '@test/crypto/in_process_host';

import {startHeadlessApp} from './headless_app';

import type {HeadlessApp, HeadlessAppOptions} from './headless_app';
import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';
import type {CryptoHost} from '@typings/platform/crypto_host';
import type {ConnectSocket, SocketConnection} from '@typings/socket';

/** Signs `user` in on a new device, which is disposed when the test finishes. */
export async function startSignedInApp(server: TestServer, user: TestUser, options?: HeadlessAppOptions): Promise<HeadlessApp> {
    const app = await startHeadlessApp(options);
    onTestFinished(() => app.dispose());
    await app.signIn(server.url, user);
    return app;
}

/** Two new accounts, each on its own device, joined to one encrypted room. */
export async function startAppConversation(server: TestServer, options: {ada?: HeadlessAppOptions; ben?: HeadlessAppOptions} = {}) {
    const [adaUser, benUser] = await Promise.all([server.createUser({displayName: 'Ada'}), server.createUser({displayName: 'Ben'})]);
    const [ada, ben] = await Promise.all([startSignedInApp(server, adaUser, options.ada), startSignedInApp(server, benUser, options.ben)]);
    const roomId = await ada.createRoom({name: 'Budget', invitees: [ben.userId]});
    await ben.joinRoom(roomId);
    await expect.poll(() => ada.readRoom(roomId)).toMatchObject({joinedMemberCount: 2});
    return {ada, ben, adaUser, benUser, roomId};
}

/** Returns the real socket transport with some requests of each connection replaced. */
export function interceptSocket(intercept: (connection: SocketConnection) => Partial<SocketConnection>): ConnectSocket {
    return async (...connectArguments) => {
        const connection = await connectSocket(...connectArguments);
        return {...connection, ...intercept(connection)};
    };
}

export async function readSendStatuses(app: HeadlessApp, roomId: string) {
    return (await app.readMessages(roomId)).map((message) => message.sendStatus);
}

/** Sends more hidden events than one sync response holds, so that a device that is offline gets a gap. */
export async function sendEventsBeyondSyncLimit(user: TestUser, roomId: string): Promise<void> {
    const body = {type: 'org.example.filler', content: {}};
    await Promise.all(Array.from({length: 110}, (_value, index) => user.put(`/rooms/${roomId}/events/${index}`, body)));
}

/** Returns the real engine behind a host that first passes each call to `intercept`, which can throw to fail it. */
export function interceptCryptoHost(intercept: (method: string, parameters: unknown) => void): CryptoHost {
    const host = createInProcessCryptoHost();
    return {
        ...host,
        openPort: async (storeName) => {
            const port = await host.openPort(storeName);
            return {
                close: () => port.close(),
                call: async (request) => {
                    const {method, params} = JSON.parse(request);
                    intercept(method, params);
                    return port.call(request);
                },
            };
        },
    };
}
