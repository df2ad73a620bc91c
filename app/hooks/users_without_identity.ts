import {keepPreviousData} from '@tanstack/react-query';

import {findUsersWithoutIdentity} from '@actions/remote/published_keys';
import {useSession} from '@context/session';

import {useRemoteQuery} from './remote_query';

const NO_USER_IDS: string[] = [];

/** Returns those of `userIds` who receive room keys on all of their devices. It is empty until the server has answered. */
export function useUsersWithoutIdentity(userIds: string[]): string[] {
    const session = useSession();
    const {data} = useRemoteQuery(
        ['users_without_identity', userIds],
        () => findUsersWithoutIdentity(session, userIds),
        {enabled: userIds.length > 0, placeholderData: keepPreviousData},
    );
    return data ?? NO_USER_IDS;
}
