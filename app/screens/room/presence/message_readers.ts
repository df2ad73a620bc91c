import {useMemo, useSyncExternalStore} from 'react';

import {useSession} from '@context/session';
import {observeMessageReaders, type MessageReader, type ReadersByEventId} from '@queries/receipts';

import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';

/** The messages of the open room share one query. */
const sharedQueries = new WeakMap<SessionContext, {roomId: string; query: LiveQuery<ReadersByEventId>}>();

function getSharedQuery(session: SessionContext, roomId: string): LiveQuery<ReadersByEventId> {
    const entry = sharedQueries.get(session);
    const query = entry?.roomId === roomId ? entry.query : observeMessageReaders(session, roomId);
    sharedQueries.set(session, {roomId, query});
    return query;
}

export function useMessageReaders(roomId: string, eventId = ''): MessageReader[] | undefined {
    const session = useSession();
    const query = useMemo(() => getSharedQuery(session, roomId), [session, roomId]);
    return useSyncExternalStore(query.subscribe, () => query.getSnapshot().data?.get(eventId));
}
