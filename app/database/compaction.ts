// `secure_delete` overwrites a deleted row, but not the copies that b-tree balancing has left in the unused parts of other pages.
// Only VACUUM, which rewrites every page, removes those. So a transaction that erases text also marks a compaction as pending.
//
// VACUUM may renumber rowids, so no rowid may be kept beyond the statement that read it.

import type {SqliteConnection} from '@typings/platform/sqlite';

/** An app that enters the background may be back in a moment, as after a picker. An idle one probably will not. */
export type CompactionTrigger = 'background' | 'idle';

type PendingCompaction = {last_attempt_ts: number; size_bytes: number};

// A compaction writes the database twice. This interval limits that to 300 MB a day, or to one run a day above 144 MB.
const INTERVAL_MS_PER_MEGABYTE = 10 * 60 * 1000;
const MAX_INTERVAL_MS = 24 * 60 * 60 * 1000;

// Above this size a compaction takes more than about a second. Phones are seldom idle, so the background still triggers one, but rarely.
const LARGE_DATABASE_BYTES = 10_000_000;
const LARGE_BACKGROUND_INTERVAL_MS = 7 * MAX_INTERVAL_MS;

const PENDING_COMPACTION_SQL = `
    SELECT last_attempt_ts, page_count * page_size AS size_bytes FROM compaction, pragma_page_count, pragma_page_size WHERE is_pending
`;

export function getCompactionIntervalMs(sizeBytes: number, trigger: CompactionTrigger): number {
    if (trigger === 'background' && sizeBytes > LARGE_DATABASE_BYTES) {
        return LARGE_BACKGROUND_INTERVAL_MS;
    }
    return Math.min((sizeBytes / 1_000_000) * INTERVAL_MS_PER_MEGABYTE, MAX_INTERVAL_MS);
}

export function markCompactionPending(connection: SqliteConnection): Promise<void> {
    return connection.executeScript('UPDATE compaction SET is_pending = 1');
}

/** The last attempt lies in the future after the device's clock was set back. */
function isDue(pending: PendingCompaction, trigger: CompactionTrigger): boolean {
    return Math.abs(Date.now() - pending.last_attempt_ts) >= getCompactionIntervalMs(pending.size_bytes, trigger);
}

/** The attempt is recorded first, so that a compaction that fails or is killed stays pending but is not repeated at once. */
export async function compactIfDue(connection: SqliteConnection, trigger: CompactionTrigger): Promise<void> {
    const [pending] = await connection.executeQuery<PendingCompaction>(PENDING_COMPACTION_SQL, []);
    if (pending && isDue(pending, trigger)) {
        await connection.executeQuery('UPDATE compaction SET last_attempt_ts = ?', [Date.now()]);
        await connection.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE); UPDATE compaction SET is_pending = 0');
    }
}
