import {randomUUID} from 'node:crypto';

import {MatrixError} from '@chancery/protocol/errors';
import {MAX_PUSHERS_PER_USER} from '@chancery/protocol/push_api';

import type {DeviceAddress} from '#accounts/session';
import type {Database} from '#database/database';
import type {Stream} from '#stream/stream';
import type {Pusher, PusherKey} from '@chancery/protocol/push_api';

// A pusher that is set again keeps its position, so that nothing is skipped, and ends its back-off.
const UPSERT_PUSHER = `
    INSERT INTO pushers (
        user_id, device_id, app_id, pushkey, json, pusher_id, pushkey_ts, position, unread_count, ringing_call_ids, failure_count
    )
    SELECT user_id, device_id, $3, $4, $5, $6, $7, $8, 0, '{}', 0 FROM devices
    WHERE user_id = $1 AND device_id = $2
        AND (SELECT count(*) FROM pushers WHERE user_id = $1 AND (app_id, pushkey) <> ($3, $4)) < ${MAX_PUSHERS_PER_USER}
    ON CONFLICT (app_id, pushkey, user_id) DO UPDATE
    SET device_id = excluded.device_id, json = excluded.json, pushkey_ts = excluded.pushkey_ts,
        due_ts = CASE WHEN pushers.failure_count = 0 THEN pushers.due_ts END
    RETURNING pusher_id
`;

const DELETE_OTHER_USERS_PUSHERS = 'DELETE FROM pushers WHERE app_id = $1 AND pushkey = $2 AND user_id <> $3';

/** The pushers as their owners see them. A pusher is deleted with the device that set it. */
export class Pushers {
    readonly #database: Database;
    readonly #stream: Stream;

    constructor({database, stream}: {database: Database; stream: Stream}) {
        this.#database = database;
        this.#stream = stream;
    }

    async listPushers(userId: string): Promise<Pusher[]> {
        const rows = await this.#database.query<{json: string}>('SELECT json FROM pushers WHERE user_id = $1 ORDER BY pushkey', [userId]);
        return rows.map((row) => JSON.parse(row.json) as Pusher);
    }

    /** Unless `shouldAppend` is set, other users lose their pusher with the same key: the phone has a new owner. */
    async setPusher({userId, deviceId}: DeviceAddress, pusher: Pusher, shouldAppend: boolean): Promise<void> {
        const key = [pusher.app_id, pusher.pushkey];
        const isStored = await this.#stream.write(async (transaction) => {
            const values = [userId, deviceId, ...key, JSON.stringify(pusher), randomUUID(), Date.now(), transaction.allocatePosition()];
            if ((await transaction.query(UPSERT_PUSHER, values)).length === 0) {
                return false;
            }
            if (!shouldAppend) {
                await transaction.query(DELETE_OTHER_USERS_PUSHERS, [...key, userId]);
            }
            transaction.notify('pusher', userId);
            return true;
        });
        if (!isStored) {
            throw new MatrixError(403, 'M_FORBIDDEN', `A user can have at most ${MAX_PUSHERS_PER_USER} pushers`);
        }
    }

    async deletePusher(userId: string, {app_id: appId, pushkey}: PusherKey): Promise<void> {
        await this.#database.query('DELETE FROM pushers WHERE app_id = $1 AND pushkey = $2 AND user_id = $3', [appId, pushkey, userId]);
    }
}
