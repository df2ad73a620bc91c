import {expect, onTestFinished} from 'vitest';

import {connectSocket} from '@client/socket';

import {startHeadlessApp} from './headless_app';

import type {HeadlessApp, HeadlessAppOptions} from './headless_app';
import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';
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
