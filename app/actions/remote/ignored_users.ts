import {runAction} from '@actions/run_action';
import {EventType, isJsonObject} from '@chancery/protocol/events';
import {getAccountData, putAccountData} from '@client/rest/users';

import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

/** Takes effect on each of the account's devices when sync delivers the list. */
export function setUserIgnored({account, client}: SessionContext, userId: string, isIgnored: boolean): Promise<ActionResult> {
    return runAction(async () => {
        // The write replaces the whole list, so it starts from the server's copy.
        const content = await getAccountData(client, account.userId, EventType.IgnoredUserList);
        const entries = new Map(isJsonObject(content?.ignored_users) ? Object.entries(content.ignored_users) : []);
        if (isIgnored) {
            entries.set(userId, {});
        } else {
            entries.delete(userId);
        }
        await putAccountData(client, account.userId, EventType.IgnoredUserList, {ignored_users: Object.fromEntries(entries)});
    });
}
