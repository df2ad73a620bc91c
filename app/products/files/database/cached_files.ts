import {VALUE_LIST} from '@database/transaction';

import type {Reader, Transaction} from '@database/transaction';

type CachedFileRow = {

    /** In the storage directory `cache`. */
    name: string;

    /** Null once the file is discarded and waits for its deletion. */
    source_key: string | null;
    url: string;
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

export async function readDiscardedFileNames(reader: Reader): Promise<string[]> {
    return (await reader.query<NameRow>('SELECT name FROM cached_files WHERE source_key IS NULL')).map((row) => row.name);
}

/** Returns the files that do not fit into `maxBytes` beside those that were used more recently. */
export async function readExcessFileNames(reader: Reader, maxBytes: number): Promise<string[]> {
    const rows = await reader.query<NameRow>(`
        SELECT name FROM (SELECT name, sum(size) OVER (ORDER BY last_used_ts DESC, rowid DESC) AS total_size FROM cached_files)
        WHERE total_size > ?
    `, maxBytes);
    return rows.map((row) => row.name);
}

/** Discards the file that a concurrent download of the same source has stored. */
export async function storeCachedFile(transaction: Transaction, row: CachedFileRow): Promise<void> {
    await transaction.query('UPDATE cached_files SET source_key = NULL WHERE source_key = ?', row.source_key);
    const sql = 'INSERT INTO cached_files (name, source_key, url, size, last_used_ts) VALUES (?, ?, ?, ?, ?)';
    await transaction.query(sql, row.name, row.source_key, row.url, row.size, row.last_used_ts);
}

export async function recordCachedFileUse(transaction: Transaction, name: string): Promise<void> {
    await transaction.query('UPDATE cached_files SET last_used_ts = ? WHERE name = ?', Date.now(), name);
}

export async function deleteCachedFiles(transaction: Transaction, names: string[]): Promise<void> {
    await transaction.query(`DELETE FROM cached_files WHERE name IN ${VALUE_LIST}`, names);
}
