import {prepareStatement} from '#database/sql';
import {MatrixError} from '@chancery/protocol/errors';
import {GUEST_USERNAME_PREFIX} from '@chancery/protocol/guest_api';

import type {SqlExecutor} from '#database/sql';

/** A condition on the column `user_id`. */
export const IS_GUEST_SQL = `starts_with(user_id, '@${GUEST_USERNAME_PREFIX}')`;

/** A condition on a row of `users`. Every guest is locked while guest access is off. */
export const IS_LOCKED_SQL = `(locked_ts IS NOT NULL OR (${IS_GUEST_SQL} AND NOT (SELECT guest_access FROM organisation_policy)))`;

const SELECT_LOCKED_USER = prepareStatement(`SELECT user_id FROM users WHERE user_id = $1 AND ${IS_LOCKED_SQL}`);

export async function isUserLocked(executor: SqlExecutor, userId: string): Promise<boolean> {
    return (await executor.query(SELECT_LOCKED_USER, [userId])).length > 0;
}

export function createLockedError(): MatrixError {
    return new MatrixError(401, 'M_USER_LOCKED', 'The account is locked', {soft_logout: true});
}
