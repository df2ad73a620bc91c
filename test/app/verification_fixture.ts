import {expect} from 'vitest';

import {answerVerification} from '@encryption/verification/actions';

import {startSignedInApp} from './app_fixture';
import {unwrapResult} from './results';

import type {HeadlessApp} from './headless_app';
import type {VerificationStep} from '@chancery/crypto-engine/verification_messages';
import type {VerificationAnswer} from '@encryption/verification/actions';
import type {TestServer} from '@test/server/test_server';

export const EARLIER_TEXT = 'Sent before the second device existed';

/** An account whose first device has sent `EARLIER_TEXT` to an encrypted room. */
export async function startAccountWithHistory(server: TestServer) {
    const user = await server.createUser();
    const oldDevice = await startSignedInApp(server, user);
    const roomId = await oldDevice.createRoom({name: 'Notes'});
    await oldDevice.sendText(roomId, EARLIER_TEXT);
    await expect.poll(() => oldDevice.readMessages(roomId)).toMatchObject([{sendStatus: {state: 'sent'}}]);
    return {user, oldDevice, roomId};
}

export async function waitForStep<Name extends VerificationStep['name']>(app: HeadlessApp, name: Name) {
    const getStep = () => app.session.store.getState().verification?.step;
    await expect.poll(getStep).toMatchObject({name});
    return getStep() as Extract<VerificationStep, {name: Name}>;
}

export async function answerStep(app: HeadlessApp, name: VerificationStep['name'], answer: VerificationAnswer): Promise<void> {
    await waitForStep(app, name);
    unwrapResult(await answerVerification(app.session, answer));
}

export async function waitUntilVerified(app: HeadlessApp): Promise<void> {
    await expect.poll(() => app.session.store.getState().trust).toMatchObject({isVerified: true, hasIdentityKeys: true});
}
