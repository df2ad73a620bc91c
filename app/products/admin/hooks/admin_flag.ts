import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {refreshAdminFlag} from '@admin/actions/admin_flag';
import {useSession} from '@context/session';
import {useRemoteQuery} from '@hooks/remote_query';

import {ADMIN_QUERY_KEY} from './admin_change';

/** `data` is the last known flag, if any. It is fetched again after a reconnection and on return to the foreground. */
export function useAdminFlag() {
    const session = useSession();
    const queryClient = useQueryClient();
    const isAdmin = useStore(session.store, (state) => state.isAdmin);
    const query = useRemoteQuery(['admin_flag'], () => refreshAdminFlag(session));

    useEffect(() => {
        if (isAdmin === false) {
            queryClient.removeQueries({queryKey: [ADMIN_QUERY_KEY]});
        }
    }, [isAdmin, queryClient]);

    return {...query, data: isAdmin};
}
