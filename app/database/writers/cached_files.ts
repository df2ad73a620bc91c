import {VALUE_LIST} from '@database/transaction';

import type {Transaction} from '@database/transaction';

const MXC_URI_PATTERN = /mxc:\/\/[^"]+/g;

/** Takes the files that `rows` refer to out of the cache's index. `FileCache` deletes them from storage after the commit. */
export async function discardCachedFiles(transaction: Transaction, rows: Array<{content: string}>): Promise<void> {
    const uris = rows.flatMap(({content}) => content.match(MXC_URI_PATTERN) ?? []);
    if (uris.length > 0) {
        await transaction.query(`UPDATE cached_files SET source_key = NULL WHERE url IN ${VALUE_LIST}`, uris);
        transaction.changes.add('cached_files');
    }
}
