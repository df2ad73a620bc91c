import {afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi} from 'vitest';

import {startDirectChat} from '@actions/remote/rooms';
import {QR_CODE_LIFETIME_MS} from '@chancery/protocol/qr_login_api';
import {readIdentityState} from '@encryption/identities/actions';
import {fetchOwnDevices} from '@encryption/sessions/actions';
import {startSignedInApp} from '@test/app/app_fixture';
import {startHeadlessApp} from '@test/app/headless_app';
import {unwrapResult} from '@test/app/results';
import {answerStep, EARLIER_TEXT, waitForStep, waitUntilVerified, writeHistory} from '@test/app/verification_fixture';
import {startTestNetwork, type TestNetwork} from '@test/federation/network';

import {closeVerification, requestDeviceVerification, requestUserVerification, scanVerificationCode} from './actions';

import type {VerificationChoice} from '@chancery/crypto-engine/verification_messages';
import type {HeadlessApp} from '@test/app/headless_app';
import type {TestServer} from '@test/server/test_server';

let network: TestNetwork;
let server: TestServer;
let partnerServer: TestServer;

beforeAll(async () => {
    network = await startTestNetwork();
    [server, partnerServer] = await network.startFederatedServers();
});
afterAll(() => network.stop());

async function startAcceptedFlow(oldDevice: HeadlessApp, newDevice: HeadlessApp, choice: VerificationChoice): Promise<void> {
    unwrapResult(await requestDeviceVerification(newDevice.session, choice));
    await answerStep(oldDevice, 'incoming', 'accept');
}

async function scanCodeOf(showingApp: HeadlessApp, scanningApp: HeadlessApp, editCode = (code: number[]) => code) {
    const [{code}] = await Promise.all([waitForStep(showingApp, 'ready'), waitForStep(scanningApp, 'ready')]);
    return scanVerificationCode(scanningApp.session, editCode(code));
}

describe('a completed verification', () => {
    it('lets the new device read the history', async () => {
        const user = await server.createUser();
        const oldDevice = await startSignedInApp(server, user);
        const roomId = await writeHistory(oldDevice);
        const newDevice = await startSignedInApp(server, user);
        await startAcceptedFlow(oldDevice, newDevice, 'show_code');

        await scanCodeOf(newDevice, oldDevice);
        await answerStep(newDevice, 'scanned', 'confirm');

        await Promise.all([waitForStep(oldDevice, 'done'), waitForStep(newDevice, 'done'), waitUntilVerified(newDevice)]);
        await expect.poll(() => newDevice.readTexts(roomId)).toEqual([EARLIER_TEXT]);
    });

    it('can start while the verified device is offline and does not know the new one', async () => {
        const user = await server.createUser();
        const oldDevice = await startSignedInApp(server, user);
        await oldDevice.goOffline();
        const newDevice = await startSignedInApp(server, user);
        await requestDeviceVerification(newDevice.session, 'compare_emoji');

        await oldDevice.goOnline();
        await answerStep(oldDevice, 'incoming', 'accept');
        await answerStep(oldDevice, 'comparing', 'confirm');
        await answerStep(newDevice, 'comparing', 'confirm');

        await waitUntilVerified(newDevice);
    });

    it.each(['one server', 'two servers'])('marks two people on %s as verified, and leaves no message in their room', async (topology) => {
        const servers = [server, topology === 'two servers' ? partnerServer : server];
        const [ada, ben] = await Promise.all(servers.map(async (home) => startSignedInApp(home, await home.createUser())));
        unwrapResult(await requestUserVerification(ada.session, ben.userId));
        await expect.poll(() => ben.readRoomList()).toHaveLength(1);
        const {roomId} = unwrapResult(await startDirectChat(ben.session, ada.userId));

        await answerStep(ben, 'incoming', 'accept');
        await scanCodeOf(ada, ben);
        await answerStep(ada, 'scanned', 'confirm');

        await expect.poll(() => readIdentityState(ada.session, ben.userId)).toEqual({data: 'verified'});
        await expect.poll(() => readIdentityState(ben.session, ada.userId)).toEqual({data: 'verified'});
        expect(await ben.readTexts(roomId)).toEqual([]);
    });
});

// The tests share two devices, so each also shows that a verification can start again after the previous one ended.
describe('an incomplete verification', () => {
    let oldDevice: HeadlessApp;
    let newDevice: HeadlessApp;

    beforeAll(async () => {
        const user = await server.createUser();
        [oldDevice, newDevice] = await Promise.all([startHeadlessApp(), startHeadlessApp()]);
        await oldDevice.signIn(server.url, user);
        await newDevice.signIn(server.url, user);
    });
    afterEach(() => [oldDevice, newDevice].forEach((app) => closeVerification(app.session)));
    afterAll(() => Promise.all([oldDevice.dispose(), newDevice.dispose()]));

    async function expectMismatch(): Promise<void> {
        expect(await waitForStep(newDevice, 'failed')).toMatchObject({reason: 'mismatch'});
        await waitForStep(oldDevice, 'failed');
        const devices = unwrapResult(await fetchOwnDevices(oldDevice.session));
        expect(devices.find(({deviceId}) => deviceId === newDevice.session.account.deviceId).trust).toBe('unverified');
    }

    // A code ends with two 32-byte keys and a 16-byte secret.
    it.each([
        ['key', (code: number[]) => [...code.slice(0, -80), ...code.slice(-48, -16), ...code.slice(-48)]],
        ['secret', (code: number[]) => code.with(-1, code.at(-1) ^ 1)],
    ])('fails on a code with a different %s', async (_name, editCode) => {
        await startAcceptedFlow(oldDevice, newDevice, 'scan_code');

        await scanCodeOf(oldDevice, newDevice, editCode);

        await expectMismatch();
    });

    it('fails when one device reports different emoji', async () => {
        await startAcceptedFlow(oldDevice, newDevice, 'compare_emoji');

        await answerStep(newDevice, 'comparing', 'confirm');
        await answerStep(oldDevice, 'comparing', 'reject');

        await expectMismatch();
    });

    it('keeps scanning after a code of another kind', async () => {
        await startAcceptedFlow(oldDevice, newDevice, 'scan_code');

        const result = await scanCodeOf(oldDevice, newDevice, () => [...Buffer.from('https://example.org')]);
        await scanCodeOf(oldDevice, newDevice);

        expect(result.error.code).toBe('invalid_qr_code');
        await waitForStep(oldDevice, 'scanned');
    });

    it('changes from a code to the same seven emoji on both devices', async () => {
        await startAcceptedFlow(oldDevice, newDevice, 'scan_code');

        await answerStep(newDevice, 'ready', 'compare_emoji');

        const {symbols} = await waitForStep(oldDevice, 'comparing');
        expect(symbols).toHaveLength(7);
        expect(await waitForStep(newDevice, 'comparing')).toMatchObject({symbols});
    });

    it('expires after five minutes, even if timers were suspended', async () => {
        await startAcceptedFlow(oldDevice, newDevice, 'scan_code');
        const [{code}] = await Promise.all([waitForStep(oldDevice, 'ready'), waitForStep(newDevice, 'ready')]);
        onTestFinished(() => void vi.useRealTimers());

        vi.useFakeTimers({toFake: ['Date'], now: Date.now() + QR_CODE_LIFETIME_MS});
        await scanVerificationCode(newDevice.session, code);

        expect(await waitForStep(newDevice, 'failed')).toMatchObject({reason: 'expired'});
    });

    it('is not done when only the scanning device says so', async () => {
        await startAcceptedFlow(oldDevice, newDevice, 'scan_code');
        await scanCodeOf(oldDevice, newDevice);
        await waitForStep(oldDevice, 'scanned');
        const {encryption, verification, store} = oldDevice.session;
        const content = {transaction_id: store.getState().verification.flowId};

        const toDeviceEvents = [{type: 'm.key.verification.done', sender: oldDevice.userId, content}];
        await encryption.receiveSyncChanges({toDeviceEvents, changedUserIds: [], leftUserIds: []});
        await verification.runCommand({type: 'refresh'});

        expect(store.getState().verification.step).toEqual({name: 'scanned'});
    });

    it('fails on the requesting device when the other declines', async () => {
        await requestDeviceVerification(oldDevice.session, 'any', newDevice.session.account.deviceId);
        await waitForStep(newDevice, 'incoming');

        closeVerification(newDevice.session);

        expect(await waitForStep(oldDevice, 'failed')).toMatchObject({reason: 'cancelled'});
    });

    it('disappears from the other device when it is withdrawn', async () => {
        await requestDeviceVerification(newDevice.session, 'scan_code');
        await waitForStep(oldDevice, 'incoming');

        closeVerification(newDevice.session);

        await expect.poll(() => oldDevice.session.store.getState().verification).toBeUndefined();
    });

    it('cannot start with a session that has no keys', async () => {
        expect((await requestDeviceVerification(oldDevice.session, 'any', 'NO_KEYS')).error.code).toBe('not_verifiable');
    });

    it('is interrupted when an answer cannot be sent', async () => {
        await requestDeviceVerification(newDevice.session, 'scan_code');
        await waitForStep(oldDevice, 'incoming');
        await oldDevice.goOffline();
        onTestFinished(() => oldDevice.goOnline());

        await answerStep(oldDevice, 'incoming', 'accept');

        expect(await waitForStep(oldDevice, 'failed')).toMatchObject({reason: 'interrupted'});
    });
});
