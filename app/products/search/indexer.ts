// Browsers' SQLite has no full-text search, and Chinese and Japanese have no spaces to split words at. So a search scans
// `search_texts`, a narrow table of each message's normalised text in time order. Triggers list every message that a
// transaction may have changed, and the table is updated before the same commit, so it never holds deleted text.

import {PAIR_LIST, type Transaction} from '@database/transaction';
import {deleteSearchTexts} from '@database/writers/search_texts';
import {splitIntoChunks} from '@utils/chunks';

import {readMessageTexts, type SearchableRow} from './queries/message_texts';
import {toIndexedText} from './terms';

import type {EventRow} from '@database/rows';
import type {SessionContext} from '@typings/session';

type BacklogRow = Pick<EventRow, 'room_id' | 'event_id'>;

const BATCH_SIZE = 1_000;

const MESSAGES_SQL = `
    SELECT room_id, event_id AS id, origin_ts, sender, type, content, is_encrypted, is_redacted, needs_decryption, decryption_failure
    FROM events WHERE (room_id, event_id) IN ${PAIR_LIST} AND category = 'message'
`;

async function indexMessages(transaction: Transaction, userId: string, backlog: BacklogRow[]): Promise<void> {
    const messages = await transaction.query<SearchableRow>(MESSAGES_SQL, backlog.map((row) => [row.room_id, row.event_id]));
    const rows = (await readMessageTexts(transaction, userId, messages)).map((message) => (
        {origin_ts: message.origin_ts, room_id: message.room_id, event_id: message.id, text: toIndexedText(message.text)}
    ));
    await transaction.upsertRows('search_texts', rows.filter(({text}) => text !== ''));
    await deleteSearchTexts(transaction, rows.filter(({text}) => text === ''));
}

export function startSearchIndexer({account, database}: SessionContext): void {
    database.addCommitHook(async (transaction) => {
        if (transaction.changes.hasTable('events') || transaction.changes.hasTable('send_queue')) {
            const backlog = await transaction.query<BacklogRow>('DELETE FROM search_backlog RETURNING *');
            for (const batch of splitIntoChunks(backlog, BATCH_SIZE)) {
                await indexMessages(transaction, account.userId, batch);
            }
        }
    });
}
