import {storeAccountData} from '@database/writers/account_data';
import {requestKeyRotationForUsers} from '@database/writers/encrypted_rooms';
import {storeSyncedPreferences} from '@database/writers/preferences';
import {storeSyncedReceipts} from '@database/writers/receipts';
import {storeRoomUpdates} from '@database/writers/rooms';
import {deleteUnechoedEvents} from '@database/writers/send_queue';
import {addKeyInboxEntry, clearSyncedData, storeSyncToken} from '@database/writers/sync_state';
import {addNotificationCandidates} from '@notifications/database/candidates';

import {storeServerClockOffset} from './server_clock';
import {storeTypingUsers} from './typing';

import type {SyncChanges} from '@chancery/crypto-engine/types';
import type {SyncBatch} from '@client/sync_batch';
import type {SessionContext} from '@typings/session';

function hasKeyChanges({toDeviceEvents, changedUserIds, leftUserIds}: SyncChanges): boolean {
    return toDeviceEvents.length + changedUserIds.length + leftUserIds.length > 0;
}

/** Stores a sync response and its token in one transaction. */
export async function storeSyncBatch(session: SessionContext, batch: SyncBatch, haveKeyCountsChanged: boolean): Promise<void> {
    const {account, database, store} = session;
    storeServerClockOffset(session, batch);
    await database.write(async (transaction) => {
        if (batch.isReset) {
            await clearSyncedData(transaction);
        }
        if (batch.isReset || haveKeyCountsChanged || hasKeyChanges(batch.keyChanges)) {
            await addKeyInboxEntry(transaction, batch.keyChanges);
        }
        await requestKeyRotationForUsers(transaction, batch.keyChanges.changedUserIds);
        await storeAccountData(transaction, batch);
        await addNotificationCandidates(transaction, session, batch);
        await storeRoomUpdates(transaction, account.userId, batch.rooms);
        await storeSyncedReceipts(transaction, batch.rooms);
        await storeSyncedPreferences(transaction, batch);
        await deleteUnechoedEvents(transaction);
        await storeSyncToken(transaction, batch.nextToken);
    });
    storeTypingUsers(session, batch);

    const {isInitialSyncDone, timelineWindows} = store.getState();
    if (batch.isReset || !isInitialSyncDone) {
        store.setState({isInitialSyncDone: true, timelineWindows: new Map([...timelineWindows.keys()].map((roomId) => [roomId, {}]))});
    }
}
