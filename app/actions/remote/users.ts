import {runAction} from '@actions/run_action';
import {getProfile, putDisplayName, searchDirectory} from '@client/rest/users';
import {toAppError} from '@utils/errors';
import {isExternalUser, parseUserAddress} from '@utils/matrix_address';

import type {RestClient} from '@client/rest/client';
import type {SessionContext} from '@typings/session';
import type {Person} from '@typings/timeline';
import type {ActionResult} from '@utils/errors';

const EXTERNAL_PROFILE_TIMEOUT_MS = 5_000;

type UserSearchResult = Person & {

    /** True if the person's server returned no profile, so that the account may not exist. */
    isUnconfirmed?: boolean;
};

/** A server can hide its profiles and still accept invites, so only the allow-list fails the lookup. */
async function findExternalUser(client: RestClient, userId: string): Promise<UserSearchResult> {
    const profile = await getProfile(client, userId, EXTERNAL_PROFILE_TIMEOUT_MS).catch((error: unknown) => {
        if (toAppError(error).code === 'federation_denied') {
            throw error;
        }
        return undefined;
    });
    return profile ?? {userId, displayName: userId, isUnconfirmed: true};
}

/** Finds other people in the directory. A full user ID that the directory does not list is looked up directly. */
export function searchUsers({account, client}: SessionContext, term: string): Promise<ActionResult<UserSearchResult[]>> {
    return runAction(async () => {
        const userId = parseUserAddress(term);
        if (userId !== undefined && isExternalUser(userId, account.userId)) {
            return [await findExternalUser(client, userId)];
        }

        const people = await searchDirectory(client, userId ?? term.trim());
        const profile = people.length === 0 && userId !== undefined ? await getProfile(client, userId) : undefined;
        return (profile ? [profile] : people).filter((person) => person.userId !== account.userId);
    });
}

export function fetchProfile({client}: SessionContext, userId: string): Promise<ActionResult<Person>> {
    return runAction(async () => await getProfile(client, userId) ?? {userId, displayName: userId});
}

export async function refreshOwnProfile(session: SessionContext): Promise<ActionResult<Person>> {
    const result = await fetchProfile(session, session.account.userId);
    if (!result.error) {
        session.store.setState({profile: result.data});
    }
    return result;
}

export function changeDisplayName({account, client}: SessionContext, displayName: string): Promise<ActionResult> {
    return runAction(() => putDisplayName(client, account.userId, displayName));
}
