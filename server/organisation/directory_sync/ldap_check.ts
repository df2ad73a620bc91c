/** Compares the accounts of an LDAP directory with their entries. It changes nothing unless the whole lookup succeeded. */
import {mirrorLdapGroups} from './ldap_groups.ts';

import type {Database} from '#database/database';
import type {AccountLifecycle} from '#organisation/account_lifecycle';
import type {EntryStatus, LdapDirectory} from '#sign_in/providers/ldap_directory';
import type {Logger} from 'pino';

const SELECT_ACCOUNTS = `
    SELECT user_id AS "userId", subject, locked_ts IS NOT NULL AS "isLocked"
    FROM external_identities JOIN users USING (user_id) WHERE issuer = $1 AND deactivated_ts IS NULL
`;

export type LdapCheckDependencies = {accountLifecycle: AccountLifecycle; database: Database; logger: Logger};

type Account = {userId: string; subject: string; isLocked: boolean};

/** If no entry has any group, the groups may be unreadable, so the group rule then neither locks nor unlocks. */
function shouldBeLocked({isLocked}: Account, status: EntryStatus | undefined, hasGroups: boolean): boolean {
    if (!status?.isEnabled) {
        return true;
    }
    return !status.isAllowed && (hasGroups || isLocked);
}

export async function checkLdapDirectory(dependencies: LdapCheckDependencies, directory: LdapDirectory): Promise<void> {
    const {accountLifecycle, database, logger} = dependencies;
    const accounts = await database.query<Account>(SELECT_ACCOUNTS, [directory.issuer]);
    if (accounts.length === 0) {
        return;
    }

    const statuses = await directory.findStatuses(accounts.map(({subject}) => subject));
    if (!statuses) {
        logger.warn({provider: directory.id}, 'The directory lists nobody, so no account was checked');
        return;
    }

    const hasGroups = statuses.values().some(({groupDns}) => groupDns.length > 0);
    const groupDnsByUser = new Map<string, string[]>();
    for (const account of accounts) {
        const status = statuses.get(account.subject);
        const isLocked = shouldBeLocked(account, status, hasGroups);
        if (isLocked !== account.isLocked) {
            await accountLifecycle.setUserLocked({source: 'ldap'}, account.userId, isLocked);
        }
        if (status && !isLocked) {
            groupDnsByUser.set(account.userId, status.groupDns);
        }
    }
    if (hasGroups) {
        await mirrorLdapGroups(database, directory.issuer, groupDnsByUser);
    }
}
