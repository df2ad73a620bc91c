import {decodeRecoveryKey} from 'matrix-js-sdk/lib/crypto-api/index.js';
import {afterAll, beforeAll, expect, test} from 'vitest';

import {inviteToRoom} from '@actions/remote/rooms';
import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {startSignedInApp} from '@test/app/app_fixture';
import {unwrapResult} from '@test/app/results';
import {startAccountWithHistory, startRecoveredApp} from '@test/recovery/fixture';
import {V3} from '@test/server/http_client';
import {startTestServer, type TestServer} from '@test/server/test_server';

import {readSdkTexts, startSdkClient, startUnverifiedSdkClient} from './sdk_client';

import type {CryptoCallbacks} from 'matrix-js-sdk/lib/crypto-api/index.js';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

function createKeyCallbacks(getRecoveryKey: () => string): CryptoCallbacks {
    return {getSecretStorageKey: ({keys}) => Promise.resolve([Object.keys(keys)[0], decodeRecoveryKey(getRecoveryKey())])};
}

async function startSdkAccountWithHistory() {
    const user = await server.createUser();
    const sdk = await startSdkClient(server.url, await server.logIn(user), createKeyCallbacks(() => generatedKey.encodedPrivateKey));
    const generatedKey = await sdk.getCrypto().createRecoveryKeyFromPassphrase();
    await sdk.getCrypto().bootstrapSecretStorage({createSecretStorageKey: () => Promise.resolve(generatedKey), setupNewKeyBackup: true});

    const encryptionEvent = {type: EventType.Encryption, state_key: '', content: {algorithm: MEGOLM_ALGORITHM}};
    const {room_id: roomId} = await sdk.createRoom({initial_state: [encryptionEvent]});
    await expect.poll(() => sdk.getCrypto().isEncryptionEnabledInRoom(roomId)).toBe(true);
    await expect.poll(() => sdk.getRoom(roomId)?.hasEncryptionStateEvent()).toBe(true);
    await sdk.sendTextMessage(roomId, 'Minutes');
    return {user, sdk, roomId, recoveryKey: generatedKey.encodedPrivateKey};
}

test("matrix-js-sdk verifies itself and restores history with the app's recovery key", async () => {
    const {user, app, roomId, recoveryKey} = await startAccountWithHistory(server);
    await app.kill();
    const sdk = await startUnverifiedSdkClient(server.url, await server.logIn(user), createKeyCallbacks(() => recoveryKey));
    const crypto = sdk.getCrypto();
    expect(await readSdkTexts(sdk, roomId)).toEqual([]);

    await crypto.userHasCrossSigningKeys();
    await crypto.bootstrapCrossSigning({});
    await crypto.loadSessionBackupPrivateKeyFromSecretStorage();
    await crypto.restoreKeyBackup();

    await expect.poll(() => readSdkTexts(sdk, roomId)).toEqual(['Minutes']);
    expect(await crypto.isKeyBackupTrusted(await crypto.getKeyBackupInfo())).toEqual({trusted: true, matchesDecryptionKey: true});
    expect(await crypto.isSecretStorageReady()).toBe(true);
});

test('the app restores history with the recovery key of matrix-js-sdk', async () => {
    const {user, sdk, roomId, recoveryKey} = await startSdkAccountWithHistory();

    // The SDK waits for up to 10 s before it uploads a key.
    await expect.poll(() => user.get(`${V3}/room_keys/version`), {interval: 200}).toMatchObject({count: 1});
    sdk.stopClient();

    const app = await startRecoveredApp(server, user, recoveryKey);

    await expect.poll(() => app.readTexts(roomId)).toEqual(['Minutes']);
});

test('the app follows a backup that matrix-js-sdk replaces', async () => {
    const {user, sdk, recoveryKey} = await startSdkAccountWithHistory();
    const app = await startRecoveredApp(server, user, recoveryKey);
    await app.goOffline();

    await sdk.getCrypto().resetKeyBackup();
    await app.goOnline();

    const {version} = await user.get(`${V3}/room_keys/version`);
    await expect.poll(() => app.session.store.getState().backup).toEqual({status: 'active', version});
});

test('the app reads the history that matrix-js-sdk shares with an invite', async () => {
    const {sdk, roomId} = await startSdkAccountWithHistory();
    const app = await startSignedInApp(server, await server.createUser());

    await sdk.invite(roomId, app.userId);
    await app.joinRoom(roomId);

    const expectedMessage = {content: {body: 'Minutes'}, keySupplier: {userId: sdk.getSafeUserId()}};
    await expect.poll(() => app.readMessages(roomId)).toMatchObject([expectedMessage]);
});

test('matrix-js-sdk reads the history that the app shares with an invite', async () => {
    const {app, roomId} = await startAccountWithHistory(server);
    const sdk = await startSdkClient(server.url, await server.logIn(await server.createUser()));

    unwrapResult(await inviteToRoom(app.session, roomId, sdk.getSafeUserId()));
    await expect.poll(() => sdk.getRoom(roomId)?.getMyMembership()).toBe('invite');
    await sdk.joinRoom(roomId);

    await expect.poll(() => readSdkTexts(sdk, roomId)).toEqual(['Minutes']);
});
