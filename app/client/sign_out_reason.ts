import {DEACTIVATED_FIELD} from '@chancery/protocol/account_api';
import {MatrixError} from '@chancery/protocol/errors';

import type {SignOutReason} from '@typings/runtime';

/** Returns why `error` ends the session. A 401 with `flows` only asks to authenticate one request again. */
export function getSignOutReason(error: unknown): SignOutReason | undefined {
    if (!(error instanceof MatrixError) || error.status !== 401 || 'flows' in error.fields) {
        return undefined;
    }
    if (error.fields[DEACTIVATED_FIELD] === true) {
        return 'deactivated';
    }
    if (error.errcode === 'M_USER_LOCKED') {
        return 'locked';
    }
    if (error.fields.soft_logout === true) {
        return 'expired';
    }
    return error.errcode === 'M_UNKNOWN_TOKEN' ? 'revoked' : undefined;
}
