import {afterAll, beforeAll, expect, it, onTestFinished} from 'vitest';

import {selectServer} from '@actions/remote/session';
import {startHeadlessApp} from '@test/app/headless_app';
import {EARLIER_TEXT, writeHistory} from '@test/app/verification_fixture';
import {startTestServer} from '@test/server/test_server';

import {approveQrLogin} from './approve_login';
import {signInWithQrCode} from './request_login';

import type {QrLoginStep} from './types';
import type {HeadlessApp} from '@test/app/headless_app';
import type {TestServer} from '@test/server/test_server';

let server: TestServer;
let oldDevice: HeadlessApp;
let roomId: string;

beforeAll(async () => {
    [server, oldDevice] = await Promise.all([startTestServer(), startHeadlessApp()]);
    await oldDevice.signIn(server.url, await server.createUser());
    roomId = await writeHistory(oldDevice);
});
afterAll(() => oldDevice.dispose().finally(() => server.stop()));

async function startSignedOutApp(): Promise<HeadlessApp> {
    const app = await startHeadlessApp();
    onTestFinished(() => app.dispose());
    await selectServer(app.runtime, server.url);
    return app;
}

/** Starts the side of the login that fits the state of `app`. */
function startAttempt(app: HeadlessApp, scannedCode?: number[]) {
    const steps: QrLoginStep[] = [];
    const controller = new AbortController();
    onTestFinished(() => controller.abort());
    const options = {scannedCode, signal: controller.signal, onStep: (step: QrLoginStep) => steps.push(step)};

    async function waitForStep<Name extends QrLoginStep['name']>(name: Name) {
        await expect.poll(() => steps.at(-1)?.name).toBe(name);
        return steps.at(-1) as Extract<QrLoginStep, {name: Name}>;
    }

    const result = app.state.status === 'signed_in' ? approveQrLogin(app.session, options) : signInWithQrCode(app.runtime, options);
    return {steps, controller, waitForStep, errorCode: result.then(({error}) => error?.code)};
}

async function connectDevices(scanningDevice: 'new' | 'old' = 'new') {
    const newDevice = await startSignedOutApp();
    const [showingApp, scanningApp] = scanningDevice === 'new' ? [oldDevice, newDevice] : [newDevice, oldDevice];
    const showing = startAttempt(showingApp);
    const {code} = await showing.waitForStep('show_code');
    const scanning = startAttempt(scanningApp, code);
    const [approver, requester] = scanningDevice === 'new' ? [showing, scanning] : [scanning, showing];
    const [{approve}, {checkCode}] = await Promise.all([approver.waitForStep('approval'), requester.waitForStep('show_check_code')]);
    return {newDevice, code, approver, requester, approve, checkCode};
}

it.each(['new', 'old'] as const)('signs in verified and with history when the %s device scans', async (scanningDevice) => {
    const {newDevice, approver, requester, approve, checkCode} = await connectDevices(scanningDevice);

    approve(checkCode);
    (await requester.waitForStep('confirm_account')).confirm();

    expect([await approver.errorCode, await requester.errorCode]).toEqual([undefined, undefined]);
    await expect.poll(() => newDevice.readTexts(roomId)).toEqual([EARLIER_TEXT]);
    expect(newDevice.session.store.getState().trust).toMatchObject({isVerified: true, hasIdentityKeys: true});
});

it('ends on both devices after one wrong check code, without a login token', async () => {
    const {approver, requester, approve, checkCode} = await connectDevices();
    await server.services.database.query('DELETE FROM login_tokens');

    approve(checkCode + 1);

    expect([await approver.errorCode, await requester.errorCode]).toEqual(['check_code_mismatch', 'qr_login_ended']);
    expect(await server.services.database.query('SELECT 1 FROM login_tokens')).toEqual([]);
});

it('shows no check code on a device that scans after a photo of the code was used', async () => {
    const {code} = await connectDevices();

    const lateAttempt = startAttempt(await startSignedOutApp(), code);

    expect(await lateAttempt.errorCode).toBe('qr_code_used');
    expect(lateAttempt.steps).toEqual([]);
});

it('voids a code that two devices have scanned, even if the check code is guessed', async () => {
    const {code, approver, requester, approve, checkCode} = await connectDevices();
    startAttempt(await startSignedOutApp(), code);
    expect(await requester.errorCode).toBe('qr_login_ended');

    approve(checkCode);

    expect(await approver.errorCode).toBe('qr_login_ended');
});

it('stays signed out and keeps no store when the account is not confirmed', async () => {
    const {newDevice, requester, approve, checkCode} = await connectDevices();
    approve(checkCode);
    await requester.waitForStep('confirm_account');

    requester.controller.abort();

    expect([await requester.errorCode, newDevice.state.status]).toEqual(['cancelled', 'sign_in']);
    await expect.poll(() => [...newDevice.cryptoStoreNames]).toEqual([]);
});

it('refuses a message that the server inserts', async () => {
    const {requester} = await connectDevices();

    await server.services.database.query("UPDATE login_rendezvous SET messages = array_append(messages, 'AAAA')");

    expect(await requester.errorCode).toBe('qr_code_used');
});

it('ends when the code expires', async () => {
    const attempt = startAttempt(await startSignedOutApp());
    await attempt.waitForStep('show_code');

    await server.services.database.query('UPDATE login_rendezvous SET expires_ts = 0');

    expect(await attempt.errorCode).toBe('qr_login_ended');
});

it('refuses the code of another signed-out device', async () => {
    const {code} = await startAttempt(await startSignedOutApp()).waitForStep('show_code');

    expect(await startAttempt(await startSignedOutApp(), code).errorCode).toBe('invalid_qr_code');
});

it('refuses a code of another kind', async () => {
    expect(await startAttempt(await startSignedOutApp(), [...Buffer.from('MATRIX')]).errorCode).toBe('invalid_qr_code');
});
