import {readdir} from 'node:fs/promises';

import {afterAll, beforeAll, describe, expect, onTestFinished, test} from 'vitest';

import {selectServer, signInWithPassword, signOut} from '@actions/remote/session';
import {searchUsers} from '@actions/remote/users';
import {DEACTIVATED_FIELD} from '@chancery/protocol/account_api';
import {MatrixError} from '@chancery/protocol/errors';
import {interceptSocket, startAppConversation, startSignedInApp} from '@test/app/app_fixture';
import {startHeadlessApp} from '@test/app/headless_app';
import {unwrapResult} from '@test/app/results';
import {startScriptedApp} from '@test/app/scripted_app';
import {buildRoomUpdate, OWN_USER_ID, ROOM_ID} from '@test/app/sync_fixtures';
import {V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';

import type {HeadlessApp, HeadlessAppOptions} from '@test/app/headless_app';
import type {TestServer} from '@test/server/test_server';

const SOFT_LOGOUT = new MatrixError(401, 'M_UNKNOWN_TOKEN', 'Expired', {soft_logout: true});

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

async function listStoredData(app: HeadlessApp): Promise<string[]> {
    return [...app.secureStore.items.keys(), ...app.settings.items.keys(), ...app.cryptoStoreNames, ...await readdir(app.directory)];
}

test('a wrong password is reported and stores nothing', async () => {
    const {username} = await server.createUser();
    const app = await startHeadlessApp();
    onTestFinished(() => app.dispose());
    unwrapResult(await selectServer(app.runtime, ` ${server.url.toUpperCase()}/app/ `));

    expect(await signInWithPassword(app.runtime, username, 'incorrect')).toMatchObject({error: {code: 'invalid_credentials'}});
    expect(await listStoredData(app)).toEqual([]);
});

describe('signing out', () => {
    test('leaves nothing on the device', async () => {
        const {ada, ben, roomId} = await startAppConversation(server);
        await ada.sendText(roomId, 'secret');
        await expect.poll(() => ben.readTexts(roomId)).toEqual(['secret']);

        unwrapResult(await signOut(ben.runtime));

        expect(ben.state).toEqual({status: 'server_select'});
        expect(await listStoredData(ben)).toEqual([]);
    });

    test('removes the device from the server', async () => {
        const user = await server.createUser();
        const app = await startSignedInApp(server, user);

        unwrapResult(await signOut(app.runtime));

        await expect.poll(() => user.get(`${V3}/devices`)).toMatchObject({devices: [{device_id: user.deviceId}]});
    });

    describe('while offline', () => {
        async function signOutOffline() {
            const user = await server.createUser();
            const app = await startSignedInApp(server, user);
            await app.goOffline();
            unwrapResult(await signOut(app.runtime));
            return {app, user};
        }

        test('keeps only the pending logout', async () => {
            const {app} = await signOutOffline();

            expect(await listStoredData(app)).toEqual(['session.pending_logouts']);
        });

        test.each([false, true])('removes the device once the server is reachable (after a restart: %s)', async (shouldRestart) => {
            const {app, user} = await signOutOffline();
            if (shouldRestart) {
                await app.restart();
            }

            app.network.goOnline();

            await expect.poll(() => listStoredData(app)).toEqual([]);
            expect(await user.get(`${V3}/devices`)).toMatchObject({devices: [{device_id: user.deviceId}]});
        });

        test('discards a token that was revoked meanwhile', async () => {
            const {app, user} = await signOutOffline();
            await user.post(`${V3}/logout/all`);

            app.network.goOnline();

            await expect.poll(() => listStoredData(app)).toEqual([]);
        });
    });

    test.each([
        'cryptoHost.close',
        'secureStore.removeItem',
        'sqlite.deleteDatabase',
        'cryptoHost.deleteStore',
        'settings.removeItem',
    ])('is finished by the next start after a kill before %s', async (killedCallName) => {
        const {app} = await startScriptedApp();
        const killed = app.killBeforeStorageCall((callName) => callName === killedCallName);
        void signOut(app.runtime);
        await killed;

        await app.open();

        expect(app.state).toEqual({status: 'server_select'});
        await expect.poll(() => listStoredData(app)).toEqual([]);
    });

    test('from another device wipes this one', async () => {
        const user = await server.createUser();
        const app = await startSignedInApp(server, user);

        await user.post(`${V3}/logout/all`);

        await expect.poll(() => app.state).toMatchObject({status: 'sign_in', reason: 'revoked'});
        expect(await listStoredData(app)).toEqual([]);
    });
});

test('a device that was offline when its account was deactivated wipes itself on reconnecting', async () => {
    const [admin, user] = await Promise.all([server.createUser({admin: true}), server.createUser()]);
    const app = await startSignedInApp(server, user);
    await app.goOffline();
    await admin.post(`/admin/users/${user.userId}/deactivate`);

    app.network.goOnline();

    await expect.poll(() => app.state).toEqual({status: 'server_select', reason: 'deactivated'});
    expect(await listStoredData(app)).toEqual([]);
});

test.each([
    ['a restart', (app: HeadlessApp) => app.restart()],
    ['a reconnection', (app: HeadlessApp) => {
        app.network.goOffline();
        app.network.goOnline();
    }],
])('a locked device whose account is then deactivated wipes itself after %s', async (_description, resumeApp) => {
    const user = await server.createUser();
    const app = await startSignedInApp(server, user);
    const {accountLifecycle} = server.services;
    await accountLifecycle.setUserLocked({source: 'scim'}, user.userId, true);
    await expect.poll(() => app.state).toMatchObject({status: 'sign_in', reason: 'locked'});
    await accountLifecycle.deactivateUser({source: 'scim'}, user.userId);

    await resumeApp(app);

    await expect.poll(() => app.state.status).toBe('server_select');
    expect(await listStoredData(app)).toEqual([]);
});

describe('a locked device', () => {
    async function startLocked(options?: HeadlessAppOptions) {
        const user = await server.createUser();
        const app = await startSignedInApp(server, user, options);
        const setLocked = (isLocked: boolean) => server.services.accountLifecycle.setUserLocked({source: 'scim'}, user.userId, isLocked);
        await setLocked(true);
        await expect.poll(() => app.state).toMatchObject({status: 'sign_in', reason: 'locked'});
        return {app, user, setLocked};
    }

    test('wipes itself when it is signed out from elsewhere, also after a refused sign-in', async () => {
        const {app, user} = await startLocked();
        await signInWithPassword(app.runtime, user.username, user.password);
        await user.post(`${V3}/logout/all`);

        await app.restart();

        await expect.poll(() => app.state).toMatchObject({status: 'sign_in', reason: 'revoked'});
        expect(await listStoredData(app)).toEqual([]);
    });

    test('keeps its data when the response to its own sign-in is lost', async () => {
        let dropsLoginResponses = false;
        const tokenCheck = Promise.withResolvers<void>();
        const {app, user, setLocked} = await startLocked({fetch: async (url, options) => {
            const response = await fetch(url, options);
            if (dropsLoginResponses && url.endsWith('/login')) {
                throw new TypeError('Network request failed');
            }
            if (url.endsWith('/whoami') && (await response.clone().json()).soft_logout === false) {
                setImmediate(tokenCheck.resolve);
            }
            return response;
        }});
        await setLocked(false);
        dropsLoginResponses = true;
        await signInWithPassword(app.runtime, user.username, user.password);

        await app.restart();
        await tokenCheck.promise;
        await app.runtime.sessionManager.stop();

        expect(await listStoredData(app)).toContain('chancery.db');
    });
});

describe.each([
    ['an HTTP request', async ({app, routes}, error) => {
        routes.set('/user_directory/search', () => Response.json(error.toBody(), {status: error.status}));
        await searchUsers(app.session, 'ben');
    }],
    ['the socket handshake', async ({app, socketServer}, error) => {
        await app.goOffline();
        socketServer.connectionError = error;
        app.network.goOnline();
    }],
    ['a socket request', async ({app, socketServer, deliverUpdate}, error) => {
        await deliverUpdate(buildRoomUpdate([]));
        socketServer.scriptSends(error);
        await app.sendText(ROOM_ID, 'hello');
    }],
])('a 401 on %s', (_description, causeError) => {
    test.each([
        ['expired', SOFT_LOGOUT],
        ['locked', new MatrixError(401, 'M_USER_LOCKED', 'Locked', {soft_logout: true})],
    ])('that means %s goes to Sign-in and keeps the data', async (reason, error) => {
        const fixture = await startScriptedApp();

        await causeError(fixture, error);

        await expect.poll(() => fixture.app.state).toMatchObject({status: 'sign_in', reason, userId: OWN_USER_ID});
        expect(await listStoredData(fixture.app)).
            toEqual(['session.crypto_store_key', 'session.access_token', 'session.record', 'crypto-DEVICE', 'chancery.db']);
    });

    test.each([
        ['revoked', 'sign_in', {}],
        ['deactivated', 'server_select', {[DEACTIVATED_FIELD]: true}],
    ])('that means %s wipes the device and goes to %s', async (reason, status, fields) => {
        const fixture = await startScriptedApp();

        await causeError(fixture, new MatrixError(401, 'M_UNKNOWN_TOKEN', 'Unknown token', fields));

        await expect.poll(() => fixture.app.state).toMatchObject({status, reason});
        expect(await listStoredData(fixture.app)).toEqual([]);
    });
});

test('a 401 with flows fails only its request', async () => {
    const user = await server.createUser();
    const app = await startSignedInApp(server, user);

    await expect(app.session.client.request('DELETE', `${V3}/devices/${user.deviceId}`, {})).rejects.toMatchObject({status: 401});
    await app.createRoom();

    expect(app.state.status).toBe('signed_in');
});

describe('after a soft logout', () => {
    async function startSuspended() {
        const errors = [SOFT_LOGOUT];
        const connectSocket = interceptSocket((connection) => ({
            sendEvent: (request) => (errors.length > 0 ? Promise.reject(errors.pop()) : connection.sendEvent(request)),
        }));
        const conversation = await startAppConversation(server, {ada: {connectSocket}});
        const {deviceId} = conversation.ada.session.account;
        await conversation.ada.sendText(conversation.roomId, 'queued');
        await expect.poll(() => conversation.ada.state.status).toBe('sign_in');
        await conversation.ada.restart();
        return {...conversation, deviceId};
    }

    test('the same person keeps the device, its keys and its queue', async () => {
        const {ada, ben, adaUser, roomId, deviceId} = await startSuspended();
        await ben.sendText(roomId, 'meanwhile');
        await expect.poll(() => ben.readMessages(roomId)).toMatchObject([{sendStatus: {state: 'sent'}}]);

        unwrapResult(await signInWithPassword(ada.runtime, adaUser.username, adaUser.password));

        expect(ada.session.account.deviceId).toBe(deviceId);
        await expect.poll(() => ada.readTexts(roomId)).toEqual(['meanwhile', 'queued']);
        await expect.poll(() => ben.readTexts(roomId)).toEqual(['meanwhile', 'queued']);
    });

    test('another person cannot open the data', async () => {
        const {ada, benUser} = await startSuspended();

        const result = await signInWithPassword(ada.runtime, benUser.username, benUser.password);

        expect(result).toMatchObject({error: {code: 'different_account'}});
        expect(ada.state.status).toBe('sign_in');
    });
});

test('a session whose secrets are missing is wiped and not resumed', async () => {
    const {app} = await startScriptedApp();
    app.secureStore.items.clear();

    await app.restart();

    expect(app.state).toMatchObject({status: 'sign_in', reason: 'revoked'});
    expect(await listStoredData(app)).toEqual([]);
});
