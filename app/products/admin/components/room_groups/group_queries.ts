import {keepPreviousData} from '@tanstack/react-query';

import {fetchRoomGroups, searchGroups} from '@admin/actions/groups';
import {ADMIN_QUERY_KEY} from '@admin/hooks/admin_change';
import {useSession} from '@context/session';
import {useDebouncedValue} from '@hooks/debounced_value';
import {useRemoteQuery} from '@hooks/remote_query';

const SEARCH_DEBOUNCE_MS = 200;
const PENDING_POLL_INTERVAL_MS = 2_000;

export function useLinkedGroups(roomId: string) {
    const session = useSession();
    return useRemoteQuery([ADMIN_QUERY_KEY, 'room_groups', roomId], () => fetchRoomGroups(session, roomId), {
        refetchInterval: ({state}) => (state.data?.pendingCount ? PENDING_POLL_INTERVAL_MS : false),
    });
}

export function useGroupSearch(term: string) {
    const session = useSession();
    const searchTerm = useDebouncedValue(term.trim(), SEARCH_DEBOUNCE_MS);
    return useRemoteQuery([ADMIN_QUERY_KEY, 'groups', searchTerm], () => searchGroups(session, searchTerm), {
        placeholderData: keepPreviousData,
    });
}
