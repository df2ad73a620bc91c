import {applyDecryptionResult} from '@database/event_rows';
import {PAIR_LIST, VALUE_LIST} from '@database/transaction';

import {eraseOrphanedEdits} from './redactions';
import {updateRoomSummaries} from './room_summaries';

import type {DecryptionResult} from '@chancery/crypto-engine/types';
import type {EventRow} from '@database/rows';
import type {Transaction} from '@database/transaction';

/** Bounds the work that a device list change causes. Older events keep the trust that they had. */
const MAX_TRUST_REFRESH_COUNT = 500;

/** `results` has one entry for each of `rows`. An event that was redacted or deleted since `rows` were read is skipped. */
export async function storeDecryptionResults(transaction: Transaction, rows: EventRow[], results: DecryptionResult[]): Promise<void> {
    const currentRows = await transaction.query<EventRow>(
        `SELECT * FROM events WHERE (room_id, event_id) IN ${PAIR_LIST} AND is_redacted = 0`,
        rows.map((row) => [row.room_id, row.event_id]),
    );
    const decryptedRows = currentRows.flatMap((current) => {
        const result = results[rows.findIndex((row) => row.room_id === current.room_id && row.event_id === current.event_id)];
        return result ? applyDecryptionResult(current, result) : [];
    });
    await transaction.upsertRows('events', decryptedRows);
    await eraseOrphanedEdits(transaction, decryptedRows);
    await updateRoomSummaries(transaction);
}

export async function retryAllUndecryptableEvents(transaction: Transaction): Promise<void> {
    await transaction.query('UPDATE events INDEXED BY events_undecryptable SET needs_decryption = 1 WHERE decryption_failure IS NOT NULL');
}

export async function retryUndecryptableEvents(transaction: Transaction, sessionIds: string[]): Promise<void> {
    await transaction.query(
        `UPDATE events SET needs_decryption = 1 WHERE decryption_failure IS NOT NULL AND session_id IN ${VALUE_LIST}`,
        sessionIds,
    );
}

export async function refreshSenderTrust(transaction: Transaction, userIds: string[]): Promise<void> {
    await transaction.query(`
        UPDATE events SET needs_decryption = 1 WHERE rowid IN (
            SELECT rowid FROM events WHERE sender_trust != 'cross_signed' AND sender IN ${VALUE_LIST} ORDER BY origin_ts DESC LIMIT ?
        )
    `, userIds, MAX_TRUST_REFRESH_COUNT);
}
