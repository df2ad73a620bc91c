import type {Database} from '#database/database';
import type {DeviceAddress} from './session.ts';
import type {Logger} from 'pino';

const FLUSH_INTERVAL_MS = 30_000;

// A row that another transaction holds is skipped, so this statement can never be part of a deadlock.
const UPDATE_LAST_SEEN = `
    WITH activity AS (
        SELECT recorded.*
        FROM unnest($1::text[], $2::text[], $3::bigint[], $4::text[]) AS recorded (user_id, device_id, ts, ip)
        JOIN devices USING (user_id, device_id)
        WHERE devices.last_seen_ts <= recorded.ts
        FOR NO KEY UPDATE OF devices SKIP LOCKED
    )
    UPDATE devices SET last_seen_ts = activity.ts, last_seen_ip = activity.ip
    FROM activity
    WHERE devices.user_id = activity.user_id AND devices.device_id = activity.device_id
`;

type Activity = DeviceAddress & {
    timestamp: number;
    clientAddress: string;
};

/** Collects the time of each device's latest request in memory, and stores all of them in one periodic statement. */
export class LastSeenTracker {
    readonly #database: Database;
    readonly #logger: Logger;
    readonly #activitiesByUser = new Map<string, Map<string, Activity>>();
    readonly #timer = setInterval(() => void this.#flushAll(), FLUSH_INTERVAL_MS);

    constructor({database, logger}: {database: Database; logger: Logger}) {
        this.#database = database;
        this.#logger = logger;
    }

    /** `getClientAddress` is called once per device and flush. */
    recordActivity({userId, deviceId}: DeviceAddress, getClientAddress: () => string): void {
        const activities = this.#activitiesByUser.get(userId) ?? new Map<string, Activity>();
        const clientAddress = activities.get(deviceId)?.clientAddress ?? getClientAddress();
        this.#activitiesByUser.set(userId, activities.set(deviceId, {userId, deviceId, timestamp: Date.now(), clientAddress}));
    }

    flushUser(userId: string): Promise<void> {
        return this.#flush([userId]);
    }

    stop(): Promise<void> {
        clearInterval(this.#timer);
        return this.#flushAll();
    }

    #flushAll(): Promise<void> {
        return this.#flush([...this.#activitiesByUser.keys()]);
    }

    async #flush(userIds: string[]): Promise<void> {
        const activities = userIds.flatMap((userId) => [...this.#activitiesByUser.get(userId)?.values() ?? []]);
        userIds.forEach((userId) => this.#activitiesByUser.delete(userId));
        if (activities.length === 0) {
            return;
        }

        try {
            await this.#database.query(UPDATE_LAST_SEEN, [
                activities.map(({userId}) => userId),
                activities.map(({deviceId}) => deviceId),
                activities.map(({timestamp}) => timestamp),
                activities.map(({clientAddress}) => clientAddress),
            ]);
        } catch (error) {
            this.#logger.warn({err: error}, 'Cannot store the last-seen times of devices');
        }
    }
}
