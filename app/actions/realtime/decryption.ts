import {toEncryptedEvent} from '@database/event_rows';
import {
    refreshSenderTrust,
    retryAllUndecryptableEvents,
    retryUndecryptableEvents,
    storeDecryptionResults,
} from '@database/writers/decryption';
import {readEventsToDecrypt} from '@queries/encryption';

import type {Transaction} from '@database/transaction';
import type {SessionContext} from '@typings/session';

export type DecryptionRetry = {kind: 'all'} | {kind: 'keys'; sessionIds: string[]} | {kind: 'devices'; userIds: string[]};

/** About one screen of messages. The engine serves one call at a time, so a larger batch would delay sending. */
const BATCH_SIZE = 25;

function flagEvents(transaction: Transaction, retry: DecryptionRetry): Promise<void> {
    switch (retry.kind) {
        case 'all':
            return retryAllUndecryptableEvents(transaction);
        case 'keys':
            return retryUndecryptableEvents(transaction, retry.sessionIds);
        case 'devices':
            return refreshSenderTrust(transaction, retry.userIds);
    }
}

export function flagEventsForDecryption({database}: SessionContext, retries: DecryptionRetry[]): Promise<void> {
    return database.write(async (transaction) => {
        for (const retry of retries) {
            await flagEvents(transaction, retry);
        }
    });
}

/** Returns false if no event was waiting. */
export async function decryptNextBatch({database, encryption, store}: SessionContext): Promise<boolean> {
    const openRoomIds = [...store.getState().timelineWindows.keys()];
    const rows = await database.read((reader) => readEventsToDecrypt(reader, openRoomIds, BATCH_SIZE));
    if (rows.length === 0) {
        return false;
    }

    const results = await encryption.decryptEvents(rows.map(toEncryptedEvent));
    await database.write((transaction) => storeDecryptionResults(transaction, rows, results));
    return true;
}
