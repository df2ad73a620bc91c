import {expect} from 'vitest';

import {answerVerification} from '@encryption/verification/actions';
import {observeUnsentCount} from '@queries/send_queue';

import {unwrapResult, waitForQuery} from './results';

import type {HeadlessApp} from './headless_app';
import type {VerificationStep} from '@chancery/crypto-engine/verification_messages';
import type {VerificationAnswer} from '@encryption/verification/actions';

export const EARLIER_TEXT = 'Sent before the second device existed';

/** Sends `EARLIER_TEXT` to a new encrypted room, and resolves with its ID. */
export async function writeHistory(app: HeadlessApp): Promise<string> {
    const roomId = await app.createRoom({name: 'Notes'});
    await app.sendText(roomId, EARLIER_TEXT);
    await waitForQuery(observeUnsentCount(app.session), (unsentCount) => unsentCount === 0);
    return roomId;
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
