import {BackupDecryptionKey} from '@matrix-org/matrix-sdk-crypto-wasm';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {openRoom} from '@actions/local/timeline';
import {finishBackup, verifyWithRecoveryKey} from '@encryption/recovery/actions';
import {startSignedInApp} from '@test/app/app_fixture';
import {unwrapResult} from '@test/app/results';
import {
    decryptTexts,
    deliverText,
    fetchCiphertexts,
    setUpRecoveryKey,
    startAccountWithHistory,
    startRecoveredApp,
} from '@test/recovery/fixture';
import {sendOlmEvent} from '@test/recovery/olm_sender';
import {V3} from '@test/server/http_client';
import {startTestServer, type TestServer} from '@test/server/test_server';

import type {HeadlessApp} from '@test/app/headless_app';
import type {TestUser} from '@test/server/test_user';

const VERSION_PATH = `${V3}/room_keys/version`;
const KEYS_PATH = `${V3}/room_keys/keys`;

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

/** Acts as the server, or as someone who has only the password. */
async function substituteBackup(user: TestUser): Promise<string> {
    using key = BackupDecryptionKey.createRandomKey();
    const {algorithm, publicKeyBase64} = key.megolmV1PublicKey;
    await user.post(VERSION_PATH, {algorithm, auth_data: {public_key: publicKeyBase64}});
    return key.toBase64();
}

async function sendWithNewKey(app: HeadlessApp, roomId: string, text: string): Promise<void> {
    await app.session.encryption.discardRoomKey(roomId);
    await deliverText(app, roomId, text);
    unwrapResult(await finishBackup(app.session));
}

async function expectBackupRefused(user: TestUser, app: HeadlessApp, roomId: string): Promise<void> {
    await sendWithNewKey(app, roomId, 'Agenda');
    await app.session.recovery.exchangeSecrets();
    unwrapResult(await finishBackup(app.session));

    expect(app.session.store.getState().backup).toEqual({status: 'key_required'});
    expect(await user.get(VERSION_PATH)).toMatchObject({count: 0});
}

describe('a replaced backup', () => {
    it('gets no keys if nothing authenticates it', async () => {
        const {user, app, roomId} = await startAccountWithHistory(server);

        await substituteBackup(user);

        await expectBackupRefused(user, app, roomId);
    });

    it('gets no keys if its secret arrives without Olm', async () => {
        const {user, app, roomId} = await startAccountWithHistory(server);

        const content = {name: 'm.megolm_backup.v1', secret: await substituteBackup(user)};
        await user.put(`${V3}/sendToDevice/io.element.msc4385.secret.push/1`, {messages: {[user.userId]: {'*': content}}});

        await expectBackupRefused(user, app, roomId);
    });

    it('gets no keys if its secret comes from an unverified own device', async () => {
        const {user, app, roomId} = await startAccountWithHistory(server);

        const content = {name: 'm.megolm_backup.v1', secret: await substituteBackup(user)};
        await sendOlmEvent(await server.logIn(user), app.session.account, 'io.element.msc4385.secret.push', content);

        await expectBackupRefused(user, app, roomId);
    });

    it('is adopted when a verified own device replaces it', async () => {
        const {user, app, recoveryKey} = await startAccountWithHistory(server);
        const otherApp = await startRecoveredApp(server, user, recoveryKey);
        await expect.poll(() => app.session.store.getState().trust?.hasOtherVerifiedDevices).toBe(true);
        await substituteBackup(user);

        await setUpRecoveryKey(otherApp);

        const {version} = await user.get(VERSION_PATH);
        await expect.poll(() => app.session.store.getState().backup).toEqual({status: 'active', version});
        await expect.poll(() => user.get(VERSION_PATH)).toMatchObject({version, count: 1});
    });
});

it('recreates a deleted backup for the same recovery key', async () => {
    const {user, app, roomId, recoveryKey} = await startAccountWithHistory(server);
    await user.request('DELETE', `${VERSION_PATH}/${(await user.get(VERSION_PATH)).version}`);

    await sendWithNewKey(app, roomId, 'Agenda');

    const newApp = await startRecoveredApp(server, user, recoveryKey);
    await expect.poll(() => newApp.readTexts(roomId)).toEqual(['Minutes', 'Agenda']);
});

it('replaces a room key that a removed device got only from the backup', async () => {
    const {user, app, roomId, recoveryKey} = await startAccountWithHistory(server);
    await app.goOffline();
    const stolenApp = await startRecoveredApp(server, user, recoveryKey);
    await expect.poll(() => stolenApp.readTexts(roomId)).toEqual(['Minutes']);
    await stolenApp.goOffline();
    await user.post(`${V3}/delete_devices`, {devices: [stolenApp.session.account.deviceId], auth: user.buildPasswordAuth()});

    await app.goOnline();
    await deliverText(app, roomId, 'Agenda');

    expect(await decryptTexts(stolenApp, await fetchCiphertexts(user, roomId))).toEqual(['Minutes']);
});

describe('restoring', () => {
    it('requests the keys of the open room first, and reports its progress', async () => {
        const {user, app, roomId, recoveryKey} = await startAccountWithHistory(server);
        const newerRoomId = await app.createRoom();
        await sendWithNewKey(app, newerRoomId, 'Agenda');
        const requestedRoomIds = [];
        const newApp = await startSignedInApp(server, user, {
            fetch: (url, options) => {
                requestedRoomIds.push(...[roomId, newerRoomId].filter((id) => url.includes(`${KEYS_PATH}/${encodeURIComponent(id)}`)));
                return fetch(url, options);
            },
        });
        await openRoom(newApp.session, roomId);
        await expect.poll(() => newApp.readTexts(roomId)).toEqual(['[undecryptable]']);
        await expect.poll(() => newApp.readTexts(newerRoomId)).toEqual(['[undecryptable]']);
        const progressValues = new Set();
        newApp.session.store.subscribe((state) => progressValues.add(state.restoreProgress));

        unwrapResult(await verifyWithRecoveryKey(newApp.session, recoveryKey));

        await expect.poll(() => newApp.readTexts(newerRoomId)).toEqual(['Agenda']);
        expect(requestedRoomIds).toEqual([roomId, newerRoomId]);
        expect([...progressValues]).toEqual([undefined, {completedCount: 0, totalCount: 2}, {completedCount: 2, totalCount: 2}]);
    });

    it('skips a corrupt key, and fetches it again after the backup changes', async () => {
        const {user, app, roomId, recoveryKey} = await startAccountWithHistory(server);
        const query = {version: (await user.get(VERSION_PATH)).version};
        const [[sessionId, key]] = Object.entries((await user.get(KEYS_PATH, query)).rooms[roomId].sessions);
        const replaceKey = async (body) => {
            const path = `${KEYS_PATH}/${encodeURIComponent(roomId)}/${encodeURIComponent(sessionId)}`;
            await user.requestOk('DELETE', path, {query});
            await user.requestOk('PUT', path, {query, body});
        };
        await sendWithNewKey(app, roomId, 'Agenda');
        await replaceKey({...key, session_data: {...key.session_data, ciphertext: 'AAAA'}});
        const newApp = await startRecoveredApp(server, user, recoveryKey);
        await expect.poll(() => newApp.readTexts(roomId)).toEqual(['[undecryptable]', 'Agenda']);

        await replaceKey(key);

        await expect.poll(() => newApp.readTexts(roomId)).toEqual(['Minutes', 'Agenda']);
    });
});
