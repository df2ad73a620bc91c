import {recordAudit} from './audit_log.ts';

import type {Users} from '#accounts/users';
import type {Actor} from './audit_log.ts';
import type {CreateUserBody} from '@chancery/protocol/account_api';

/** Resolves to the new user ID. It needs no stream, so that the command line can call it. */
export function createAccount(users: Users, actor: Actor, account: CreateUserBody): Promise<string> {
    return users.createUser(account, async (transaction, userId) => {
        await recordAudit(transaction, actor, {action: 'user_created', userId});
        if (account.admin) {
            await recordAudit(transaction, actor, {action: 'admin_granted', userId});
        }
    });
}
