import {MatrixError} from '@chancery/protocol/errors';

import {listMembershipChangesInRoom} from './membership_queries.ts';
import {ACTIVE_MEMBERSHIPS} from './room_entry.ts';

import type {SqlExecutor} from '#database/sql';

const MARK_FORGOTTEN = 'UPDATE membership_changes SET is_forgotten = true WHERE user_id = $1 AND room_id = $2 AND position <= $3';

const SELECT_FORGOTTEN_ROOMS = `
    SELECT room_id FROM membership_changes WHERE user_id = $1 AND is_forgotten
    EXCEPT
    SELECT room_id FROM membership_changes WHERE user_id = $1 AND is_forgotten IS NOT TRUE AND membership = ANY ($2)
`;

/** Gives up the access that the user's past membership grants. A later invite, knock or join is unaffected. */
export async function forgetRoom(database: SqlExecutor, userId: string, roomId: string): Promise<void> {
    const lastChange = (await listMembershipChangesInRoom(database, userId, roomId)).at(-1);
    if (ACTIVE_MEMBERSHIPS.has(lastChange?.membership)) {
        throw new MatrixError(400, 'M_UNKNOWN', `${userId} must leave the room before forgetting it`);
    }
    await database.query(MARK_FORGOTTEN, [userId, roomId, lastChange?.position ?? 0]);
}

export async function listForgottenRoomIds(database: SqlExecutor, userId: string): Promise<Set<string>> {
    const rows = await database.query<{room_id: string}>(SELECT_FORGOTTEN_ROOMS, [userId, [...ACTIVE_MEMBERSHIPS]]);
    return new Set(rows.map((row) => row.room_id));
}
