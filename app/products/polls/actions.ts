import {queueEvent, sendEvent} from '@actions/local/send_event';
import {runAction} from '@actions/run_action';
import {AppError} from '@utils/errors';

import {buildPollEnd, buildPollResponse, buildPollStart} from './events';
import {newPollSchema, type NewPollValues} from './schema';

import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

export function createPoll(session: SessionContext, roomId: string, values: NewPollValues): Promise<ActionResult<{txnId: string}>> {
    return runAction(() => {
        const {data: poll, error} = newPollSchema.safeParse(values);
        if (error) {
            throw new AppError('invalid_input', 'Expected values to satisfy newPollSchema', error);
        }
        return queueEvent(session, roomId, buildPollStart(poll));
    });
}

/** Replaces the account's earlier vote. Empty `answerIds` withdraw it. */
export function voteInPoll(session: SessionContext, roomId: string, pollId: string, answerIds: string[]): Promise<ActionResult<unknown>> {
    return sendEvent(session, roomId, buildPollResponse(pollId, answerIds));
}

export function endPoll(session: SessionContext, roomId: string, pollId: string, fallbackText: string): Promise<ActionResult> {
    return runAction(async () => {
        await queueEvent(session, roomId, buildPollEnd(pollId, fallbackText));
    });
}
