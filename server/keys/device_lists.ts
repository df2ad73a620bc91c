import {prepareStatement} from '#database/sql';
import {notifyDeviceListChange} from '#rooms/membership/membership_queries';

import type {Database} from '#database/database';
import type {StreamTransaction} from '#stream/types';

const UPSERT_CHANGE = prepareStatement(`
    INSERT INTO device_list_changes (user_id, position) VALUES ($1, $2)
    ON CONFLICT (user_id) DO UPDATE SET position = excluded.position
`);

const SELECT_CHANGED_USERS = prepareStatement('SELECT user_id FROM device_list_changes WHERE position > $1 ORDER BY position');

export type DeviceListChange = {
    userId: string;

    /** The devices that were deleted, or whose name, keys or signatures changed. */
    deviceIds?: string[];
    hasCrossSigningChange?: boolean;
};

/** Runs in the transaction that stores the change, after its rows are written. */
type DeviceListObserver = (transaction: StreamTransaction, change: DeviceListChange) => Promise<void>;

/** Tracks whose keys changed, so that sync can tell those who share a room with them to query again. */
export class DeviceLists {
    readonly #database: Database;
    readonly #observers: DeviceListObserver[] = [];

    constructor({database}: {database: Database}) {
        this.#database = database;
    }

    addObserver(observer: DeviceListObserver): void {
        this.#observers.push(observer);
    }

    async recordChange(transaction: StreamTransaction, change: DeviceListChange): Promise<void> {
        await transaction.query(UPSERT_CHANGE, [change.userId, transaction.allocatePosition()]);
        await notifyDeviceListChange(transaction, change.userId);
        for (const observer of this.#observers) {
            await observer(transaction, change);
        }
    }

    /** Lists every user whose device list last changed after the stream position `after`. */
    async listChangedUsers(after: number): Promise<string[]> {
        return (await this.#database.query<{user_id: string}>(SELECT_CHANGED_USERS, [after])).map((row) => row.user_id);
    }
}
