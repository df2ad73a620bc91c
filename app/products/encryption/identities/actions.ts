import {runAction} from '@actions/run_action';

import {removeChangedIdentities} from './writers';

import type {IdentityState} from '@chancery/crypto-engine/verification_messages';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

/** Accepts the current identities of `userIds`, and sends the messages that waited for that in any room. */
export async function pinIdentities({database, encryption}: SessionContext, userIds: string[]): Promise<void> {
    for (const userId of userIds) {
        await encryption.acknowledgeIdentityChange(userId);
    }
    await database.write((transaction) => removeChangedIdentities(transaction, userIds));
}

export function acknowledgeIdentity(session: SessionContext, userId: string): Promise<ActionResult> {
    return runAction(() => pinIdentities(session, [userId]));
}

/** Needs no network. The state is `missing` until the keys of `userId` have been fetched. */
export function readIdentityState({encryption}: SessionContext, userId: string): Promise<ActionResult<IdentityState>> {
    return runAction(async () => {
        const [state = 'missing'] = await encryption.services.engine.call('getIdentityStates', [userId]);
        return state;
    });
}
