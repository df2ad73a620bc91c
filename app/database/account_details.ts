import {parseContent} from './rows';

import type {Reader, Transaction} from './transaction';
import type {AccountDetails} from '@typings/session';

export async function readAccountDetails(reader: Reader): Promise<AccountDetails> {
    return parseContent((await reader.queryFirst<{content: string}>('SELECT content FROM account_details'))?.content);
}

export async function storeAccountDetails(transaction: Transaction, {profile, isAdmin, canChangePassword}: AccountDetails): Promise<void> {
    const content = JSON.stringify({profile, isAdmin, canChangePassword});
    await transaction.query('INSERT OR REPLACE INTO account_details (id, content) VALUES (1, ?)', content);
}
