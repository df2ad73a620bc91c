import {afterAll, beforeAll, describe, expect, it, onTestFinished} from 'vitest';

import {startSignedInApp} from '@test/app/app_fixture';
import {startHeadlessApp} from '@test/app/headless_app';
import {unwrapResult, waitForState} from '@test/app/results';
import {V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';
import {CookieBrowser, readFirstLink} from '@test/sign_in/cookie_browser';
import {authenticateAtProvider, startTestProvider} from '@test/sign_in/test_provider';

import {checkSsoConfirmation, confirmWithPassword, openSsoConfirmation, runWithReauthentication} from './reauthentication';
import {selectServer} from './session';
import {signInWithSso} from './sso';

import type {HeadlessApp} from '@test/app/headless_app';
import type {TestServer} from '@test/server/test_server';
import type {TestProvider} from '@test/sign_in/test_provider';

const STAFF_PROVIDER = {id: 'staff', name: 'Staff account'};
const SESSION_LIFETIME_MS = 3_600_000;

let server: TestServer;
let provider: TestProvider;

beforeAll(async () => {
    provider = await startTestProvider();
    server = await startTestServer({environment: {...provider.environment, CHANCERY_SESSION_LIFETIME_HOURS: '1'}});
});

afterAll(() => Promise.all([server.stop(), provider.stop()]));

async function openSignIn(user = provider.addUser()): Promise<HeadlessApp> {
    const app = await startHeadlessApp();
    onTestFinished(() => app.dispose());
    app.authBrowser.browse = async (url) => (await authenticateAtProvider(new CookieBrowser(), url, user)).url;
    unwrapResult(await selectServer(app.runtime, server.url));
    return app;
}

async function signIn(app: HeadlessApp): Promise<HeadlessApp> {
    unwrapResult(await signInWithSso(app.runtime, STAFF_PROVIDER));
    await app.waitUntilOnline();
    return app;
}

function expireTokens(userId: string): Promise<void> {
    return server.services.stream.write(async (transaction) => {
        await transaction.query('UPDATE access_tokens SET issued_ts = issued_ts - $2 WHERE user_id = $1', [userId, SESSION_LIFETIME_MS]);
        transaction.notify('session', userId);
    });
}

describe('an SSO sign-in', () => {
    /** Kills the app while the browser is open, and starts it again with the URL that `getLaunchUrl` derives from the returned one. */
    async function relaunchFromBrowser(getLaunchUrl: (returnedUrl: string) => string): Promise<HeadlessApp> {
        const app = await openSignIn();
        const {browse} = app.authBrowser;
        const loginUrl = await new Promise<string>((resolve) => {
            app.authBrowser.browse = (url) => new Promise(() => resolve(url));
            void signInWithSso(app.runtime, STAFF_PROVIDER);
        });
        app.authBrowser.launchUrl = getLaunchUrl(await browse(loginUrl));
        await app.restart();
        return app;
    }

    it('reports a cancelled browser', async () => {
        const app = await openSignIn();
        app.authBrowser.browse = async () => undefined;

        await signInWithSso(app.runtime, STAFF_PROVIDER);

        expect(app.state).toMatchObject({status: 'sign_in', sso: {step: 'failed', errorCode: 'sso_cancelled'}});
    });

    it('completes after the app was killed in the background', async () => {
        const app = await relaunchFromBrowser((url) => url);

        await expect.poll(() => app.state.status).toBe('signed_in');
    });

    it('ignores a valid login token that carries another state', async () => {
        const app = await relaunchFromBrowser((url) => url.replace('state=', 'state=other'));

        await expect.poll(() => app.state).toMatchObject({status: 'sign_in', sso: {step: 'failed'}});
    });
});

describe('signing in again', () => {
    it('after expiry keeps the keys and sends the queued messages', async () => {
        const [ada, ben] = await Promise.all([signIn(await openSignIn()), signIn(await openSignIn())]);
        const roomId = await ada.createRoom({invitees: [ben.userId]});
        await ben.joinRoom(roomId);
        await ada.goOffline();
        await ada.sendText(roomId, 'queued');
        await expireTokens(ada.userId);
        ada.network.goOnline();
        await expect.poll(() => ada.state).toMatchObject({status: 'sign_in', reason: 'expired'});
        await ben.sendText(roomId, 'sent meanwhile');
        await expect.poll(() => ben.readMessages(roomId)).toMatchObject([{eventId: expect.any(String)}]);

        await signIn(ada);

        await expect.poll(() => ben.readTexts(roomId)).toEqual(['sent meanwhile', 'queued']);
        await expect.poll(() => ada.readTexts(roomId)).toEqual(['sent meanwhile', 'queued']);
    });

    it('after a lock is lifted keeps the device', async () => {
        const app = await signIn(await openSignIn());
        const {userId, deviceId} = app.session.account;
        await server.services.accountLifecycle.setUserLocked({source: 'scim'}, userId, true);
        await expect.poll(() => app.state).toMatchObject({status: 'sign_in', reason: 'locked'});
        await server.services.accountLifecycle.setUserLocked({source: 'scim'}, userId, false);

        expect((await signIn(app)).session.account.deviceId).toBe(deviceId);
    });

    it('after the expired device was deleted publishes the keys of a new device', async () => {
        const app = await signIn(await openSignIn());
        const {userId} = app;
        await expireTokens(userId);
        await expect.poll(() => app.state.status).toBe('sign_in');
        await server.services.devices.signOut(userId);

        const {account, client} = (await signIn(app)).session;

        const {device_keys: deviceKeys} = await client.request('POST', `${V3}/keys/query`, {device_keys: {[userId]: []}});
        expect(Object.keys(deviceKeys[userId])).toEqual([account.deviceId]);
    });
});

describe('a challenged request', () => {
    async function startRequest({session}: HeadlessApp) {
        const result = runWithReauthentication(session, (auth) => session.client.request('DELETE', `${V3}/devices/OTHER`, {auth}));
        await waitForState(session.store, (state) => state.reauthentication !== undefined);
        return {result, prompt: session.store.getState().reauthentication};
    }

    async function startPasswordRequest() {
        const user = await server.createUser();
        const app = await startSignedInApp(server, user);
        const request = await startRequest(app);
        return {...request, app, submitPassword: (password = user.password) => confirmWithPassword(app.session, request.prompt, password)};
    }

    it('completes after SSO in the browser', async () => {
        const user = provider.addUser();
        const app = await signIn(await openSignIn(user));
        const {result, prompt} = await startRequest(app);
        const browser = new CookieBrowser();
        app.authBrowser.browse = async (url) => (await authenticateAtProvider(browser, readFirstLink(await browser.visit(url)), user)).url;
        expect(await checkSsoConfirmation(prompt)).toEqual({data: false});

        await openSsoConfirmation(app.session, prompt, app.authBrowser);
        await checkSsoConfirmation(prompt);

        expect(await result).toEqual({});
    });

    it('stays open after a wrong password', async () => {
        const {result, submitPassword} = await startPasswordRequest();

        expect((await submitPassword('incorrect')).error.code).toBe('invalid_password');
        await submitPassword();

        expect(await result).toEqual({});
    });

    it('accepts the password after the challenge has expired', async () => {
        const {submitPassword} = await startPasswordRequest();
        await server.services.database.query('UPDATE auth_challenges SET expires_ts = 0');

        expect((await submitPassword()).error).toBeUndefined();
    });

    it('rejects when it is cancelled, and keeps the session', async () => {
        const {app, result, prompt} = await startPasswordRequest();

        prompt.cancel();

        await expect(result).rejects.toMatchObject({code: 'cancelled'});
        expect(app.session.store.getState().reauthentication).toBeUndefined();
    });
});
