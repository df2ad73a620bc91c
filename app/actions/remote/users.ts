import {runAction} from '@actions/run_action';
import {isUserId} from '@chancery/protocol/identifiers';
import {getProfile, searchDirectory} from '@client/rest/users';

import type {SessionContext} from '@typings/session';
import type {Person} from '@typings/timeline';
import type {ActionResult} from '@utils/errors';

/** Finds other people in the directory. A full user ID that the directory does not list is looked up directly. */
export function searchUsers({account, client}: SessionContext, term: string): Promise<ActionResult<Person[]>> {
    return runAction(async () => {
        const people = await searchDirectory(client, term.trim());
        const userId = term.trim().toLowerCase();
        const profile = people.length === 0 && isUserId(userId) ? await getProfile(client, userId) : undefined;
        return (profile ? [profile] : people).filter((person) => person.userId !== account.userId);
    });
}

export function fetchProfile({client}: SessionContext, userId: string): Promise<ActionResult<Person>> {
    return runAction(async () => await getProfile(client, userId) ?? {userId, displayName: userId});
}
