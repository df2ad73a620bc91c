import {runAction} from '@actions/run_action';
import {getCanChangePassword, postPasswordChange} from '@client/rest/credentials';

import {runWithReauthentication} from './reauthentication';

import type {PasswordChange} from '@client/rest/credentials';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

export function refreshCanChangePassword({client, store}: SessionContext): Promise<ActionResult<boolean>> {
    return runAction(async () => {
        const canChangePassword = await getCanChangePassword(client);
        store.setState({canChangePassword});
        return canChangePassword;
    });
}

export function changePassword(session: SessionContext, change: PasswordChange): Promise<ActionResult> {
    return runAction(() => runWithReauthentication(session, (auth) => postPasswordChange(session.client, change, auth)));
}
