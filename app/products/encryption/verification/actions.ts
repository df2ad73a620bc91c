import {startDirectChat} from '@actions/remote/rooms';
import {runAction} from '@actions/run_action';
import {EventType} from '@chancery/protocol/events';
import {AppError} from '@utils/errors';

import {sendUnencryptedEvent} from './client';

import type {VerificationChoice, VerificationTarget} from '@chancery/crypto-engine/verification_messages';
import type {Session} from '@typings/session';
import type {ActionResult} from '@utils/errors';

export type VerificationAnswer = 'accept' | 'compare_emoji' | 'confirm' | 'reject';

async function startFlow({store, verification}: Session, target: VerificationTarget, choice: VerificationChoice): Promise<void> {
    await verification.runCommand({type: 'start', target, choice});
    if (!store.getState().verification) {
        throw new AppError('not_verifiable', `No keys are published for the target ${JSON.stringify(target)}`);
    }
}

/** Asks `deviceId`, or by default every verified device of the account, to verify with this one. */
export function requestDeviceVerification(session: Session, choice: VerificationChoice, deviceId?: string): Promise<ActionResult> {
    return runAction(async () => {
        await session.encryption.services.keyExchange.queryOwnKeys();
        await startFlow(session, {kind: 'own_device', deviceId}, choice);
    });
}

/** Sends the request in the direct room with `userId`, which is created if necessary. */
export function requestUserVerification(session: Session, userId: string): Promise<ActionResult> {
    return runAction(async () => {
        const {engine, keyExchange} = session.encryption.services;
        await keyExchange.queryKeys([userId]);
        const content = await engine.call('createVerificationContent', userId);
        if (!content) {
            throw new AppError('not_verifiable', `${userId} has no cross-signing identity`);
        }

        const {data: room, error} = await startDirectChat(session, userId);
        if (error) {
            throw error;
        }
        const txnId = session.device.createUuid();
        const eventId = await sendUnencryptedEvent(session.client, room.roomId, txnId, {type: EventType.Message, content});
        await startFlow(session, {kind: 'user', userId, roomId: room.roomId, eventId}, 'any');
    });
}

export function answerVerification({verification}: Session, answer: VerificationAnswer): Promise<ActionResult> {
    return runAction(() => verification.runCommand({type: answer}));
}

/** A code of another kind fails with `invalid_qr_code` and leaves the flow open. A verification code that does not match ends it. */
export function scanVerificationCode({encryption, verification}: Session, code: number[]): Promise<ActionResult> {
    return runAction(async () => {
        if (!await encryption.services.engine.call('isVerificationCode', code)) {
            throw new AppError('invalid_qr_code', 'Expected a Matrix verification code');
        }
        await verification.runCommand({type: 'scan', code});
    });
}

export function closeVerification({verification}: Session): void {
    verification.closeFlow();
}
