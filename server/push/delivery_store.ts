import {prepareStatement, type SqlExecutor} from '#database/sql';

import type {Pusher} from '@chancery/protocol/push_api';

/** What the gateway has been told so far. */
export type PusherProgress = {

    /** The stream position up to which every event has been pushed or skipped. */
    position: number;
    unreadCount: number;

    /** The calls whose start has been pushed, and whose stop has not. */
    ringingCallIds: string[];
};

export type LeasedPusher = PusherProgress & {
    pusherId: string;
    userId: string;
    pusher: Pusher;
    pushkeyTs: number;
    failureCount: number;
    leaseExpiresTs: number;
};

const LEASE_PUSHER = prepareStatement(`
    UPDATE pushers SET due_ts = $2::bigint + $3::bigint WHERE pusher_id = $1 AND coalesce(due_ts, 0) <= $2
    RETURNING pusher_id AS "pusherId", user_id AS "userId", json, pushkey_ts AS "pushkeyTs", position, unread_count AS "unreadCount",
        ringing_call_ids AS "ringingCallIds", failure_count AS "failureCount", due_ts AS "leaseExpiresTs"`);

const STORE_PROGRESS = prepareStatement(`
    UPDATE pushers SET position = $3, unread_count = $4, ringing_call_ids = $5, failure_count = 0, due_ts = $6
    WHERE pusher_id = $1 AND due_ts = $2`);

const SELECT_DUE = prepareStatement('SELECT pusher_id FROM pushers WHERE due_ts <= $1');

const SELECT_BY_SUBJECT = prepareStatement(`
    SELECT pusher_id FROM pushers WHERE user_id = $1
    UNION ALL SELECT pusher_id FROM pushers JOIN room_members USING (user_id) WHERE room_id = $1 AND membership = 'join'`);

const SELECT_LAGGING = prepareStatement(`
    SELECT pusher_id FROM pushers
    WHERE EXISTS (SELECT FROM room_members JOIN rooms USING (room_id) WHERE user_id = pushers.user_id AND last_position > pushers.position)
        OR EXISTS (SELECT FROM membership_changes WHERE user_id = pushers.user_id AND position > pushers.position)`);

function toPusherIds(rows: Array<{pusher_id: string}>): string[] {
    return rows.map((row) => row.pusher_id);
}

/** Resolves to undefined if the pusher is deleted, leased or backing off. */
export async function leasePusher(database: SqlExecutor, pusherId: string, durationMs: number): Promise<LeasedPusher | undefined> {
    const [row] = await database.query<Omit<LeasedPusher, 'pusher'> & {json: string}>(LEASE_PUSHER, [pusherId, Date.now(), durationMs]);
    return row && {...row, pusher: JSON.parse(row.json) as Pusher};
}

/** Ends the lease. With `hasMore` the pusher stays due. Does nothing if another process has taken the lease over. */
export async function storeProgress(database: SqlExecutor, lease: LeasedPusher, progress: PusherProgress, hasMore: boolean): Promise<void> {
    const {position, unreadCount, ringingCallIds} = progress;
    await database.query(STORE_PROGRESS, [lease.pusherId, lease.leaseExpiresTs, position, unreadCount, ringingCallIds, hasMore ? 0 : null]);
}

export async function storeFailure(database: SqlExecutor, lease: LeasedPusher, retryDelayMs: number): Promise<void> {
    await database.query(
        'UPDATE pushers SET failure_count = failure_count + 1, due_ts = $3 WHERE pusher_id = $1 AND due_ts = $2',
        [lease.pusherId, lease.leaseExpiresTs, Date.now() + retryDelayMs],
    );
}

export async function listDuePusherIds(database: SqlExecutor): Promise<string[]> {
    return toPusherIds(await database.query(SELECT_DUE, [Date.now()]));
}

/** `subjectId` is a user ID, or a room ID that stands for the room's joined members. */
export async function listPusherIdsBySubject(database: SqlExecutor, subjectId: string): Promise<string[]> {
    return toPusherIds(await database.query(SELECT_BY_SUBJECT, [subjectId]));
}

/** Reads the rooms of every user who has a pusher, so it is only for recovery. */
export async function listLaggingPusherIds(database: SqlExecutor): Promise<string[]> {
    return toPusherIds(await database.query(SELECT_LAGGING));
}
