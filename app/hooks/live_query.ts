import {useSyncExternalStore} from 'react';

import type {LiveQuery, QuerySnapshot} from '@typings/live_query';

/** Subscribes to a memoised `query`. A failed read is thrown to the screen's error boundary, whose Retry reads again. */
export function useLiveQuery<Data>(query: LiveQuery<Data>): Omit<QuerySnapshot<Data>, 'error'> {
    const snapshot = useSyncExternalStore(query.subscribe, query.getSnapshot);
    if (snapshot.error) {
        throw snapshot.error;
    }
    return snapshot;
}
