import {VALUE_LIST} from '@database/transaction';

import type {Reader, Transaction} from '@database/transaction';

export type CachedFileRow = {

    /** In the storage directory `cache`. */
    name: string;
    source_key: string;
    size: number;
    last_used_ts: number;
};

type NameRow = Pick<CachedFileRow, 'name'>;

export function readCachedFile(reader: Reader, sourceKey: string): Promise<CachedFileRow | undefined> {
    return reader.queryFirst('SELECT * FROM cached_files WHERE source_key = ?', sourceKey);
}

export async function readCachedFileNames(reader: Reader): Promise<string[]> {
    return (await reader.query<NameRow>('SELECT name FROM cached_files')).map((row) => row.name);
}

/** Returns the files that do not fit into `maxBytes` beside those that were used more recently. */
export async function readExcessFileNames(reader: Reader, maxBytes: number): Promise<string[]> {
    const rows = await reader.query<NameRow>(`
        SELECT name FROM (SELECT name, sum(size) OVER (ORDER BY last_used_ts DESC, rowid DESC) AS total_size FROM cached_files)
        WHERE total_size > ?
    `, maxBytes);
    return rows.map((row) => row.name);
}

export async function storeCachedFile(transaction: Transaction, row: CachedFileRow): Promise<void> {
    const sql = 'INSERT OR REPLACE INTO cached_files (name, source_key, size, last_used_ts) VALUES (?, ?, ?, ?)';
    await transaction.query(sql, row.name, row.source_key, row.size, row.last_used_ts);
}

export async function deleteCachedFiles(transaction: Transaction, names: string[]): Promise<void> {
    await transaction.query(`DELETE FROM cached_files WHERE name IN ${VALUE_LIST}`, names);
}
