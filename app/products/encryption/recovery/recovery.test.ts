import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {confirmWithPassword} from '@actions/remote/reauthentication';
import {signOut} from '@actions/remote/session';
import {SecretName} from '@chancery/crypto-engine/recovery_messages';
import {RECOVERY_KEY} from '@store/stored_session';
import {startSignedInApp} from '@test/app/app_fixture';
import {unwrapResult, waitForState} from '@test/app/results';
import {deliverText, setUpRecoveryKey, startAccountWithHistory, startRecoveredApp} from '@test/recovery/fixture';
import {V3} from '@test/server/http_client';
import {startTestServer, type TestServer} from '@test/server/test_server';

import {finishBackup, generateRecoveryKey, resetIdentity, saveRecoveryKey, verifyWithRecoveryKey} from './actions';

import type {HeadlessApp} from '@test/app/headless_app';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

function getTrust(app: HeadlessApp) {
    return app.session.store.getState().trust;
}

async function getRecoveryErrorCode(app: HeadlessApp, recoveryKey: string) {
    return (await verifyWithRecoveryKey(app.session, recoveryKey)).error?.code;
}

/** Returns a `fetch` that fails the PUT requests whose URL contains `blocked.path`, while that is set. */
function createBlockingFetch() {
    const blocked: {path?: string} = {};
    const blockingFetch = (url: string, options: RequestInit) => {
        const isBlocked = blocked.path !== undefined && options.method === 'PUT' && url.includes(blocked.path);
        return isBlocked ? Promise.reject(new TypeError('Network request failed')) : fetch(url, options);
    };
    return {blocked, options: {fetch: blockingFetch}};
}

it('verifies a first device and backs up its keys before a recovery key exists', async () => {
    const user = await server.createUser();
    const app = await startSignedInApp(server, user);

    await deliverText(app, await app.createRoom(), 'Minutes');

    await expect.poll(() => user.request('GET', `${V3}/room_keys/version`)).toMatchObject({body: {count: 1}});
    expect(getTrust(app)).toMatchObject({isVerified: true, hasOtherVerifiedDevices: false, recovery: 'missing'});
});

describe('entering the recovery key', () => {
    it('verifies the device and restores history, whatever the spacing', async () => {
        const {user, roomId, recoveryKey} = await startAccountWithHistory(server);
        const app = await startSignedInApp(server, user);
        await expect.poll(() => app.readTexts(roomId)).toEqual(['[undecryptable]']);

        unwrapResult(await verifyWithRecoveryKey(app.session, ` \t${recoveryKey.replaceAll(' ', '\u00a0\u200b\r\n')}\n`));

        expect(getTrust(app)).toMatchObject({isVerified: true, hasIdentityKeys: true});
        await expect.poll(() => app.readTexts(roomId)).toEqual(['Minutes']);
    });

    it('tells a malformed key, a wrong key and missing secrets apart', async () => {
        const {user, app: firstApp, recoveryKey} = await startAccountWithHistory(server);
        const otherKey = unwrapResult(await generateRecoveryKey(firstApp.session));
        await user.put(`${V3}/user/${user.userId}/account_data/${SecretName.SelfSigningKey}`, {});
        const app = await startSignedInApp(server, user);

        const codes = await Promise.all(['', recoveryKey.slice(1), otherKey, recoveryKey].map((key) => getRecoveryErrorCode(app, key)));

        expect(codes).toEqual(['malformed_recovery_key', 'malformed_recovery_key', 'wrong_recovery_key', 'missing_secrets']);
        expect(getTrust(app)).toMatchObject({isVerified: false, hasIdentityKeys: false});
    });
});

describe('changing the recovery key', () => {
    it('replaces the previous key', async () => {
        const {user, app: firstApp, roomId, recoveryKey: previousKey} = await startAccountWithHistory(server);
        const recoveryKey = await setUpRecoveryKey(firstApp);
        const app = await startSignedInApp(server, user);

        expect(await getRecoveryErrorCode(app, previousKey)).toBe('wrong_recovery_key');
        expect(Object.keys((await user.get(`${V3}/user/${user.userId}/account_data/${SecretName.MasterKey}`)).encrypted)).toHaveLength(1);
        expect(await getRecoveryErrorCode(app, recoveryKey)).toBeUndefined();
        await expect.poll(() => app.readTexts(roomId)).toEqual(['Minutes']);
    });

    it('keeps the previous key working when it is interrupted', async () => {
        const {blocked, options} = createBlockingFetch();
        const {user, app: {session}, roomId, recoveryKey} = await startAccountWithHistory(server, options);
        blocked.path = 'default_key';

        const {error} = await saveRecoveryKey(session, unwrapResult(await generateRecoveryKey(session)));

        expect(error?.code).toBe('unreachable');
        const app = await startRecoveredApp(server, user, recoveryKey);
        await expect.poll(() => app.readTexts(roomId)).toEqual(['Minutes']);
    });
});

describe('resetting the identity', () => {
    async function startReset() {
        const account = await startAccountWithHistory(server);
        const newApp = await startSignedInApp(server, account.user);
        const reset = resetIdentity(newApp.session);
        await waitForState(newApp.session.store, (state) => state.reauthentication !== undefined);
        const prompt = newApp.session.store.getState().reauthentication;
        const confirmReset = async () => {
            unwrapResult(await confirmWithPassword(newApp.session, prompt, account.user.password));
            unwrapResult(await reset);
        };
        return {...account, newApp, reset, prompt, confirmReset};
    }

    it('verifies this device in place of the others, and explains the lost history', async () => {
        const {app, newApp, roomId, confirmReset} = await startReset();

        await confirmReset();

        await expect.poll(() => getTrust(newApp)).toMatchObject({isVerified: true, hasOtherVerifiedDevices: false, recovery: 'missing'});
        await expect.poll(() => getTrust(app)).toMatchObject({isVerified: false, hasIdentityKeys: false});
        await expect.poll(() => newApp.readMessages(roomId)).toMatchObject([{content: {reason: {kind: 'before_identity_reset'}}}]);
    });

    it('starts a backup that a new recovery key opens and the previous devices do not', async () => {
        const {user, app, newApp, roomId, confirmReset} = await startReset();
        await confirmReset();
        await deliverText(newApp, roomId, 'Agenda');

        const thirdApp = await startRecoveredApp(server, user, await setUpRecoveryKey(newApp));

        await expect.poll(() => thirdApp.readTexts(roomId)).toEqual(['[undecryptable]', 'Agenda']);
        await expect.poll(() => app.session.store.getState().backup).toEqual({status: 'key_required'});
    });

    it('changes nothing if the person does not authenticate', async () => {
        const {newApp, roomId, recoveryKey, reset, prompt} = await startReset();

        prompt.cancel();

        expect((await reset).error?.code).toBe('cancelled');
        unwrapResult(await verifyWithRecoveryKey(newApp.session, recoveryKey));
        await expect.poll(() => newApp.readTexts(roomId)).toEqual(['Minutes']);
    });
});

describe('signing out', () => {
    async function startWithUnsavedKey() {
        const {blocked, options} = createBlockingFetch();
        const account = await startAccountWithHistory(server, options);
        blocked.path = '/room_keys/keys';
        const roomId = await account.app.createRoom();
        await deliverText(account.app, roomId, 'Last words');
        return {...account, roomId, blocked};
    }

    it('reports a backup that cannot be finished', async () => {
        const {app} = await startWithUnsavedKey();

        expect((await finishBackup(app.session)).error?.code).toBe('unreachable');
    });

    it('first uploads the keys that the backup lacks', async () => {
        const {user, app, roomId, recoveryKey, blocked} = await startWithUnsavedKey();
        blocked.path = undefined;

        unwrapResult(await finishBackup(app.session));
        unwrapResult(await signOut(app.runtime));

        const newApp = await startRecoveredApp(server, user, recoveryKey);
        await expect.poll(() => newApp.readTexts(roomId)).toEqual(['Last words']);
    });

    it('removes the recovery key from the secure store', async () => {
        const {app, recoveryKey} = await startAccountWithHistory(server);
        expect(await app.secureStore.getItem(RECOVERY_KEY)).toBe(recoveryKey);

        unwrapResult(await signOut(app.runtime));

        expect(await app.secureStore.getItem(RECOVERY_KEY)).toBeNull();
    });
});
