import {deleteKeyInboxEntry} from '@database/writers/sync_state';
import {readOldestKeyInboxEntry} from '@queries/sync_state';

import type {SessionContext} from '@typings/session';

/** Passes the key inbox to the crypto engine, oldest entry first. Calls must not overlap. */
export async function deliverKeyInbox({database, encryption}: SessionContext): Promise<void> {
    let entry = await database.read(readOldestKeyInboxEntry);
    while (entry) {
        const {sequence, changes} = entry;
        await encryption.receiveSyncChanges(changes);
        entry = await database.write(async (transaction) => {
            await deleteKeyInboxEntry(transaction, sequence);
            return readOldestKeyInboxEntry(transaction);
        });
    }
}
