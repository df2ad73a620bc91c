import {afterAll, beforeAll, describe, expect, it, onTestFinished, vi} from 'vitest';

import {startDirectChat} from '@actions/remote/rooms';
import {QR_CODE_LIFETIME_MS} from '@chancery/protocol/qr_login_api';
import {readIdentityState} from '@encryption/identities/actions';
import {fetchOwnDevices} from '@encryption/sessions/actions';
import {startAppConversation, startSignedInApp} from '@test/app/app_fixture';
import {unwrapResult} from '@test/app/results';
import {answerStep, EARLIER_TEXT, startAccountWithHistory, waitForStep, waitUntilVerified} from '@test/app/verification_fixture';
import {startTestServer} from '@test/server/test_server';

import {closeVerification, requestDeviceVerification, requestUserVerification, scanVerificationCode} from './actions';

import type {VerificationChoice} from '@chancery/crypto-engine/verification_messages';
import type {HeadlessApp} from '@test/app/headless_app';
import type {TestServer} from '@test/server/test_server';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

async function startTwoDevices() {
    const account = await startAccountWithHistory(server);
    return {...account, newDevice: await startSignedInApp(server, account.user)};
}

async function startAcceptedFlow(choice: VerificationChoice) {
    const fixture = await startTwoDevices();
    unwrapResult(await requestDeviceVerification(fixture.newDevice.session, choice));
    await answerStep(fixture.oldDevice, 'incoming', 'accept');
    return fixture;
}

async function scanCodeOf(showingApp: HeadlessApp, scanningApp: HeadlessApp, editCode = (code: number[]) => code) {
    const [{code}] = await Promise.all([waitForStep(showingApp, 'ready'), waitForStep(scanningApp, 'ready')]);
    return scanVerificationCode(scanningApp.session, editCode(code));
}

async function listTrust(app: HeadlessApp) {
    return unwrapResult(await fetchOwnDevices(app.session)).map(({trust}) => trust).toSorted();
}

describe('by QR code', () => {
    it('lets a new device that scans read the history', async () => {
        const {oldDevice, newDevice, roomId} = await startAcceptedFlow('scan_code');

        await scanCodeOf(oldDevice, newDevice);
        await answerStep(oldDevice, 'scanned', 'confirm');

        await Promise.all([waitForStep(oldDevice, 'done'), waitForStep(newDevice, 'done'), waitUntilVerified(newDevice)]);
        await expect.poll(() => newDevice.readTexts(roomId)).toEqual([EARLIER_TEXT]);
    });

    it('verifies a new device that shows the code', async () => {
        const {oldDevice, newDevice} = await startAcceptedFlow('show_code');

        await scanCodeOf(newDevice, oldDevice);
        await answerStep(newDevice, 'scanned', 'confirm');

        await waitUntilVerified(newDevice);
    });

    // A code ends with two 32-byte keys and a 16-byte secret.
    it.each([
        ['key', (code: number[]) => [...code.slice(0, -80), ...code.slice(-48, -16), ...code.slice(-48)]],
        ['secret', (code: number[]) => code.with(-1, code.at(-1) ^ 1)],
    ])('fails on a code with a different %s', async (_name, editCode) => {
        const {oldDevice, newDevice} = await startAcceptedFlow('scan_code');

        await scanCodeOf(oldDevice, newDevice, editCode);

        expect(await waitForStep(newDevice, 'failed')).toMatchObject({reason: 'mismatch'});
        expect(await waitForStep(oldDevice, 'failed')).toMatchObject({reason: 'mismatch'});
        expect(await listTrust(oldDevice)).toEqual(['unverified', 'verified']);
    });

    it('keeps scanning after a code of another kind', async () => {
        const {oldDevice, newDevice} = await startAcceptedFlow('scan_code');

        const result = await scanCodeOf(oldDevice, newDevice, () => [...Buffer.from('https://example.org')]);
        await scanCodeOf(oldDevice, newDevice);

        expect(result.error.code).toBe('invalid_qr_code');
        await waitForStep(oldDevice, 'scanned');
    });

    it('expires after five minutes, even if timers were suspended', async () => {
        const {oldDevice, newDevice} = await startAcceptedFlow('scan_code');
        onTestFinished(() => void vi.useRealTimers());

        await scanCodeOf(oldDevice, newDevice, (code) => {
            vi.useFakeTimers({toFake: ['Date'], now: Date.now() + QR_CODE_LIFETIME_MS});
            return code;
        });

        expect(await waitForStep(newDevice, 'failed')).toMatchObject({reason: 'expired'});
    });

    it('is not done when only the scanning device says so', async () => {
        const {oldDevice, newDevice} = await startAcceptedFlow('scan_code');
        await scanCodeOf(oldDevice, newDevice);
        await waitForStep(oldDevice, 'scanned');
        const {encryption, verification, store} = oldDevice.session;

        const doneEvent = {type: 'm.key.verification.done', sender: oldDevice.userId, content: {transaction_id: store.getState().verification.flowId}};
        await encryption.receiveSyncChanges({toDeviceEvents: [doneEvent], changedUserIds: [], leftUserIds: []});
        await verification.runCommand({type: 'refresh'});

        expect(store.getState().verification.step).toEqual({name: 'scanned'});
    });
});

describe('by emoji', () => {
    it('verifies the device when both confirm the same seven emoji', async () => {
        const {oldDevice, newDevice} = await startAcceptedFlow('compare_emoji');
        const {symbols} = await waitForStep(oldDevice, 'comparing');
        expect(symbols).toHaveLength(7);
        expect(await waitForStep(newDevice, 'comparing')).toMatchObject({symbols});

        await answerStep(oldDevice, 'comparing', 'confirm');
        await answerStep(newDevice, 'comparing', 'confirm');

        await waitUntilVerified(newDevice);
    });

    it('replaces a code that is already shown', async () => {
        const {oldDevice, newDevice} = await startAcceptedFlow('scan_code');

        await answerStep(newDevice, 'ready', 'compare_emoji');

        expect(await waitForStep(newDevice, 'comparing')).toEqual(await waitForStep(oldDevice, 'comparing'));
    });

    it('fails on both devices when one reports a mismatch', async () => {
        const {oldDevice, newDevice} = await startAcceptedFlow('compare_emoji');

        await answerStep(newDevice, 'comparing', 'confirm');
        await answerStep(oldDevice, 'comparing', 'reject');

        expect(await waitForStep(newDevice, 'failed')).toMatchObject({reason: 'mismatch'});
        expect(await listTrust(oldDevice)).toEqual(['unverified', 'verified']);
    });
});

describe('a request', () => {
    it('reaches a device that was offline when the requesting one signed in', async () => {
        const {user, oldDevice} = await startAccountWithHistory(server);
        await oldDevice.goOffline();
        await requestDeviceVerification((await startSignedInApp(server, user)).session, 'scan_code');

        await oldDevice.goOnline();

        await waitForStep(oldDevice, 'incoming');
        expect(oldDevice.session.store.getState().verification.deviceName).toBe('Headless app');
    });

    it('disappears when it is withdrawn', async () => {
        const {oldDevice, newDevice} = await startTwoDevices();
        await requestDeviceVerification(newDevice.session, 'scan_code');
        await waitForStep(oldDevice, 'incoming');

        closeVerification(newDevice.session);

        await expect.poll(() => oldDevice.session.store.getState().verification).toBeUndefined();
    });

    it('can be repeated after it was declined', async () => {
        const {oldDevice, newDevice} = await startTwoDevices();
        await requestDeviceVerification(newDevice.session, 'scan_code');
        await waitForStep(oldDevice, 'incoming');
        closeVerification(oldDevice.session);
        expect(await waitForStep(newDevice, 'failed')).toMatchObject({reason: 'cancelled'});
        closeVerification(newDevice.session);

        await requestDeviceVerification(newDevice.session, 'scan_code');
        await answerStep(oldDevice, 'incoming', 'accept');

        await waitForStep(newDevice, 'ready');
    });

    it('can come from the verified device', async () => {
        const {oldDevice, newDevice} = await startTwoDevices();

        await requestDeviceVerification(oldDevice.session, 'any', newDevice.session.account.deviceId);
        await answerStep(newDevice, 'incoming', 'accept');
        await scanCodeOf(oldDevice, newDevice);
        await answerStep(oldDevice, 'scanned', 'confirm');

        await waitUntilVerified(newDevice);
    });

    it('fails for a session without keys', async () => {
        const {user, oldDevice} = await startAccountWithHistory(server);

        expect((await requestDeviceVerification(oldDevice.session, 'any', user.deviceId)).error.code).toBe('not_verifiable');
    });

    it('is interrupted when its answer cannot be sent', async () => {
        const {oldDevice, newDevice} = await startTwoDevices();
        await requestDeviceVerification(newDevice.session, 'scan_code');
        await waitForStep(oldDevice, 'incoming');
        await oldDevice.goOffline();

        await answerStep(oldDevice, 'incoming', 'accept');

        expect(await waitForStep(oldDevice, 'failed')).toMatchObject({reason: 'interrupted'});
    });
});

describe('of another person', () => {
    async function startUserFlow() {
        const {ada, ben} = await startAppConversation(server);
        unwrapResult(await requestUserVerification(ada.session, ben.userId));
        await expect.poll(() => ben.readRoomList()).toHaveLength(2);
        const {roomId} = unwrapResult(await startDirectChat(ben.session, ada.userId));
        await answerStep(ben, 'incoming', 'accept');
        return {ada, ben, roomId};
    }

    it('marks each identity as verified for the other', async () => {
        const {ada, ben} = await startUserFlow();

        await scanCodeOf(ada, ben);
        await answerStep(ada, 'scanned', 'confirm');

        await expect.poll(() => readIdentityState(ada.session, ben.userId)).toEqual({data: 'verified'});
        await expect.poll(() => readIdentityState(ben.session, ada.userId)).toEqual({data: 'verified'});
    });

    it('leaves no message in the direct room', async () => {
        const {ben, roomId} = await startUserFlow();

        expect(await ben.readTexts(roomId)).toEqual([]);
    });
});
