import {CryptoEvent, VerificationPhase} from 'matrix-js-sdk/lib/crypto-api/index.js';
import {afterAll, beforeAll, expect, it} from 'vitest';

import {startDirectChat} from '@actions/remote/rooms';
import {readIdentityState} from '@encryption/identities/actions';
import {requestDeviceVerification, requestUserVerification, scanVerificationCode} from '@encryption/verification/actions';
import {startSignedInApp} from '@test/app/app_fixture';
import {unwrapResult} from '@test/app/results';
import {answerStep, waitForStep, waitUntilVerified} from '@test/app/verification_fixture';
import {queryKeys} from '@test/server/test_keys';
import {startTestServer} from '@test/server/test_server';

import {startSdkClient, startUnverifiedSdkClient} from './sdk_client';

import type {HeadlessApp} from '@test/app/headless_app';
import type {TestServer} from '@test/server/test_server';
import type {MatrixClient} from 'matrix-js-sdk';
import type {VerificationRequest} from 'matrix-js-sdk/lib/crypto-api/index.js';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

async function acceptNextRequest(client: MatrixClient): Promise<VerificationRequest> {
    const request = await new Promise<VerificationRequest>((resolve) => client.once(CryptoEvent.VerificationRequestReceived, resolve));
    await request.accept();
    return request;
}

async function scanWithApp(app: HeadlessApp, request: VerificationRequest): Promise<void> {
    await waitForStep(app, 'ready');
    unwrapResult(await scanVerificationCode(app.session, [...await request.generateQRCode()]));
    await expect.poll(() => request.verifier?.getReciprocateQrCodeCallbacks()).toBeTruthy();
    request.verifier.getReciprocateQrCodeCallbacks().confirm();
}

async function scanWithSdk(app: HeadlessApp, request: VerificationRequest): Promise<void> {
    await request.scanQRCode(new Uint8ClampedArray((await waitForStep(app, 'ready')).code));
    await answerStep(app, 'scanned', 'confirm');
}

async function compareEmoji(app: HeadlessApp, request: VerificationRequest): Promise<void> {
    const verifier = await request.startVerification('m.sas.v1');
    const completion = verifier.verify();
    const {symbols} = await waitForStep(app, 'comparing');
    await expect.poll(() => verifier.getShowSasCallbacks()?.sas.emoji.map(([symbol]) => symbol)).toEqual(symbols.map(({symbol}) => symbol));
    await Promise.all([verifier.getShowSasCallbacks().confirm(), answerStep(app, 'comparing', 'confirm'), completion]);
}

const METHODS = [['the app scans', scanWithApp], ['the SDK scans', scanWithSdk], ['both compare emoji', compareEmoji]] as const;

it.each(METHODS)('the SDK verifies a new app device when %s', async (_name, completeFlow) => {
    const user = await server.createUser();
    const client = await startSdkClient(server.url, user);
    const app = await startSignedInApp(server, user);
    await expect.poll(() => client.getCrypto().getDeviceVerificationStatus(user.userId, app.session.account.deviceId)).toBeTruthy();

    const [request] = await Promise.all([acceptNextRequest(client), requestDeviceVerification(app.session, 'any')]);
    await completeFlow(app, request);

    await waitUntilVerified(app);
});

it.each(METHODS)('the app verifies a new SDK device when %s', async (_name, completeFlow) => {
    const user = await server.createUser();
    const app = await startSignedInApp(server, user);
    const crypto = (await startUnverifiedSdkClient(server.url, user)).getCrypto();
    await expect.poll(async () => (await queryKeys(user, user)).device_keys[user.userId]).toHaveProperty(user.deviceId);
    await expect.poll(() => crypto.userHasCrossSigningKeys()).toBe(true);

    const request = await crypto.requestOwnUserVerification();
    await answerStep(app, 'incoming', 'accept');
    await expect.poll(() => request.phase).toBe(VerificationPhase.Ready);
    await completeFlow(app, request);

    await expect.poll(() => crypto.getDeviceVerificationStatus(user.userId, user.deviceId)).toMatchObject({crossSigningVerified: true});
    await expect.poll(() => crypto.getCrossSigningStatus()).toMatchObject({privateKeysCachedLocally: {selfSigningKey: true}});
});

async function startDirectConversation() {
    const [appUser, sdkUser] = await Promise.all([server.createUser(), server.createUser()]);
    const [app, client] = await Promise.all([startSignedInApp(server, appUser), startSdkClient(server.url, sdkUser)]);
    const {roomId} = unwrapResult(await startDirectChat(app.session, sdkUser.userId));
    await client.joinRoom(roomId);
    await expect.poll(() => client.getCrypto().isEncryptionEnabledInRoom(roomId)).toBe(true);
    await client.sendTextMessage(roomId, 'Hello');

    async function waitUntilMutuallyVerified(): Promise<void> {
        await expect.poll(() => readIdentityState(app.session, sdkUser.userId)).toEqual({data: 'verified'});
        await expect.poll(async () => (await client.getCrypto().getUserVerificationStatus(app.userId)).isVerified()).toBe(true);
    }

    return {app, client, roomId, waitUntilMutuallyVerified};
}

it('the app asks a person who uses the SDK to verify', async () => {
    const {app, client, waitUntilMutuallyVerified} = await startDirectConversation();

    const [request] = await Promise.all([acceptNextRequest(client), requestUserVerification(app.session, client.getSafeUserId())]);
    await scanWithSdk(app, request);

    await waitUntilMutuallyVerified();
});

it('a person who uses the SDK asks the app to verify', async () => {
    const {app, client, roomId, waitUntilMutuallyVerified} = await startDirectConversation();

    const request = await client.getCrypto().requestVerificationDM(app.userId, roomId);
    await answerStep(app, 'incoming', 'accept');
    await expect.poll(() => request.phase).toBe(VerificationPhase.Ready);
    await compareEmoji(app, request);

    await waitUntilMutuallyVerified();
});
