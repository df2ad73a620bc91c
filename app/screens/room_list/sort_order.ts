import {useMemo, useState} from 'react';

import {setPreference} from '@actions/local/preferences';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {observePreference} from '@queries/preferences';

import type {RoomSortOrder} from '@typings/preferences';

/** A chosen order applies before it is stored. `sortOrder` is undefined until the stored one has been read. */
export function useSortOrder() {
    const session = useSession();
    const {data: storedOrder} = useLiveQuery(useMemo(() => observePreference(session, 'sortOrder'), [session]));
    const [chosenOrder, setChosenOrder] = useState<RoomSortOrder>();
    if (chosenOrder && chosenOrder === storedOrder) {
        setChosenOrder(undefined);
    }

    const selectSortOrder = (order: RoomSortOrder) => {
        setChosenOrder(order);
        void setPreference(session, 'sortOrder', order);
    };

    return {sortOrder: chosenOrder ?? storedOrder, selectSortOrder};
}
