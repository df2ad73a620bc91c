import {EventType} from '@chancery/protocol/events';
import {GLOBAL_ROOM_ID} from '@database/rows';

import type {SyncBatch} from '@client/sync_batch';
import type {PendingPreferenceRow} from '@database/read_state_rows';
import type {Transaction} from '@database/transaction';
import type {PreferenceName} from '@typings/preferences';

const CLEAR_SQL = 'UPDATE preferences SET synced_value = NULL, revision = revision + 1';

export async function storeSyncedPreferences(transaction: Transaction, {isReset, accountData, preferences}: SyncBatch): Promise<void> {
    if (isReset) {
        await transaction.mutate('preferences', CLEAR_SQL);
    } else if (accountData.some(({type}) => type === EventType.PushRules)) {
        await transaction.mutate('preferences', `${CLEAR_SQL} WHERE name = ?`, 'notificationLevel' satisfies PreferenceName);
    }

    const rows = preferences.map(({roomId = GLOBAL_ROOM_ID, name, value}) => (
        {room_id: roomId, name, synced_value: JSON.stringify(value), revision: 1}
    ));
    await transaction.insertRows('preferences', rows, `
        ON CONFLICT DO UPDATE SET synced_value = excluded.synced_value, revision = revision + 1
    `);
}

export async function storePendingPreference(transaction: Transaction, roomId: string, name: PreferenceName, value: unknown) {
    await transaction.upsertRows('preferences', [{room_id: roomId, name, pending_value: JSON.stringify(value)}]);
}

/**
 * Records the server's answer to the request for `row`. A value that sync delivered during the request stays, since it may be
 * another device's later choice. If it is an earlier one, the echo of the request replaces it.
 */
export async function settlePreference(transaction: Transaction, row: PendingPreferenceRow, isAccepted: boolean): Promise<void> {
    await transaction.mutate('preferences', `
        UPDATE preferences SET pending_value = nullif(pending_value, ?1), synced_value = iif(?2 AND revision = ?3, ?1, synced_value)
        WHERE room_id = ?4 AND name = ?5
    `, row.pending_value, Number(isAccepted), row.revision, row.room_id, row.name);
}
