import {runAction} from '@actions/run_action';
import {getCanInviteGuests, postGuestInvite} from '@client/rest/guests';
import {AppError} from '@utils/errors';

import {grantHistory} from './rooms';

import type {GuestInvite} from '@chancery/protocol/guest_api';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

export function fetchCanInviteGuests({client}: SessionContext): Promise<ActionResult<boolean>> {
    return runAction(() => getCanInviteGuests(client));
}

/** Resolves to the invited account. Repeating it after a failure completes the invitation. */
export function inviteGuest(session: SessionContext, roomId: string, invite: GuestInvite): Promise<ActionResult<{userId: string}>> {
    return runAction(async () => {
        const {userId, mailDelivery} = await postGuestInvite(session.client, roomId, invite);
        await grantHistory(session, roomId, [userId]);
        if (mailDelivery === 'failed') {
            throw new AppError('mail_unavailable', `The invitation of ${userId} was not mailed`);
        }
        return {userId};
    });
}
