import {fetchCanChangePassword} from '@actions/remote/password';
import {fetchProfile} from '@actions/remote/users';
import {useSession} from '@context/session';
import {useRemoteQuery} from '@hooks/remote_query';

export function useOwnProfile() {
    const session = useSession();
    const {userId} = session.account;
    return useRemoteQuery(['profile', userId], () => fetchProfile(session, userId));
}

export function useCanChangePassword() {
    const session = useSession();
    return useRemoteQuery(['can_change_password'], () => fetchCanChangePassword(session));
}
