import {stringify} from 'csv-stringify/sync';

import {ADMIN_PAGE_SIZE} from '@chancery/protocol/admin_api';

import type {Database} from '#database/database';
import type {PageRequest} from './paging.ts';
import type {AdminPage} from '@chancery/protocol/admin_api';
import type {AuditEntry} from '@chancery/protocol/audit_api';

const EXPORT_PAGE_SIZE = 2_000;
const CSV_HEADER = ['time', 'source', 'actor', 'action', 'user', 'room_id', 'room_name', 'detail'];

/** `escape_formulas` puts an apostrophe before a cell that a spreadsheet would evaluate. */
const CSV_OPTIONS = {escape_formulas: true, quoted: true, record_delimiter: 'windows'} as const;

const SELECT_ENTRIES = `
    SELECT id, ts, source, actor_id AS "actorId", action, user_id AS "userId", room_id AS "roomId", room_name AS "roomName", detail
    FROM audit_entries
    WHERE ($1::bigint = 0 OR id <= $1) AND concat_ws(' ', source, actor_id, action, user_id, room_id, room_name, detail) ILIKE ALL ($2)
    ORDER BY id DESC LIMIT $3
`;

/** Lists the entries that contain every word of `search`, newest first. `from` is the ID of the first entry, or 0 for the newest. */
export async function listAuditEntries(
    database: Database,
    {search, from}: PageRequest,
    pageSize = ADMIN_PAGE_SIZE,
): Promise<AdminPage<AuditEntry>> {
    const patterns = search.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
    const entries = await database.query<AuditEntry>(SELECT_ENTRIES, [from, patterns, pageSize + 1]);
    return {items: entries.slice(0, pageSize), next: entries[pageSize]?.id};
}

function toCsvRecord({ts, source, actorId, action, userId, roomId, roomName, detail}: AuditEntry): Array<string | null> {
    return [new Date(ts).toISOString(), source, actorId, action, userId, roomId, roomName, detail];
}

/** Yields every matching entry as CSV. The byte order mark makes Excel read it as UTF-8. */
export async function* exportAuditEntries(database: Database, search: string): AsyncGenerator<string> {
    yield stringify([CSV_HEADER], {...CSV_OPTIONS, bom: true});
    let from: number | undefined = 0;
    while (from !== undefined) {
        const page: AdminPage<AuditEntry> = await listAuditEntries(database, {search, from}, EXPORT_PAGE_SIZE);
        yield stringify(page.items.map(toCsvRecord), CSV_OPTIONS);
        from = page.next;
    }
}
