import {prepareStatement} from '#database/sql';
import {MatrixError} from '@chancery/protocol/errors';

import type {SqlExecutor} from '#database/sql';

export const ACTIVE_MEMBERSHIPS: ReadonlySet<unknown> = new Set(['invite', 'join', 'knock']);

const SELECT_REFUSALS = prepareStatement(`
    SELECT 'An administrator has shut the room down' AS reason FROM room_shutdowns WHERE room_id = $1
    UNION ALL
    SELECT 'An administrator has removed this creator from the room' FROM removed_creators WHERE room_id = $1 AND user_id = $2
    UNION ALL
    SELECT 'The account is deactivated' FROM users WHERE user_id = $2 AND deactivated_ts IS NOT NULL
`);

/** Applies the organisation's restrictions, which Matrix's auth rules cannot express, to a join, an invite or a knock. */
export async function assertCanEnterRoom(executor: SqlExecutor, roomId: string, userId: string): Promise<void> {
    const [refusal] = await executor.query<{reason: string}>(SELECT_REFUSALS, [roomId, userId]);
    if (refusal) {
        throw new MatrixError(403, 'M_FORBIDDEN', refusal.reason);
    }
}
