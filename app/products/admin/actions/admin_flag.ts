import {runAction} from '@actions/run_action';
import {IS_ADMIN_FIELD} from '@chancery/protocol/account_api';
import {CLIENT_API_PATH} from '@client/http';

import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

export function refreshAdminFlag({client, store}: SessionContext): Promise<ActionResult<boolean>> {
    return runAction(async () => {
        const isAdmin = (await client.request('GET', `${CLIENT_API_PATH}/account/whoami`))[IS_ADMIN_FIELD] === true;
        store.setState({isAdmin});
        return isAdmin;
    });
}
