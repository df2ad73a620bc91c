import {useStore} from 'zustand';

import {refreshCanChangePassword} from '@actions/remote/password';
import {refreshOwnProfile} from '@actions/remote/users';
import {parseUserId} from '@chancery/protocol/identifiers';
import {useSession} from '@context/session';
import {useRemoteQuery} from '@hooks/remote_query';

/** Fetches the profile, and returns the last known one meanwhile. */
export function useOwnProfile() {
    const session = useSession();
    const {userId} = session.account;
    const {refetch} = useRemoteQuery(['own_profile'], () => refreshOwnProfile(session));
    const profile = useStore(session.store, (state) => state.profile);
    return {name: profile?.displayName ?? parseUserId(userId)?.localpart ?? userId, avatarUrl: profile?.avatarUrl, refetch};
}

export function useCanChangePassword(): boolean {
    const session = useSession();
    useRemoteQuery(['can_change_password'], () => refreshCanChangePassword(session));
    return useStore(session.store, (state) => state.canChangePassword ?? false);
}
