import type {SyncChanges} from '@chancery/crypto-engine/types';
import type {Reader} from '@database/transaction';

export async function readSyncToken(reader: Reader): Promise<string | undefined> {
    return (await reader.queryFirst<{token: string}>('SELECT token FROM sync_state'))?.token;
}

export async function readOldestKeyInboxEntry(reader: Reader): Promise<{sequence: number; changes: SyncChanges} | undefined> {
    const row = await reader.queryFirst<{sequence: number; changes: string}>('SELECT * FROM key_inbox ORDER BY sequence LIMIT 1');
    return row && {sequence: row.sequence, changes: JSON.parse(row.changes) as SyncChanges};
}
