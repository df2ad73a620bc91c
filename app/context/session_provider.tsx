import {focusManager, onlineManager, QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';

import {SessionContext} from './session';

import type {Session, SessionState} from '@typings/session';

type Props = {
    session: Session;
    children: ReactNode;
};

function createQueryClient(): QueryClient {
    // A request fails at once when offline, so that its screen shows the error and a Retry button.
    return new QueryClient({defaultOptions: {queries: {networkMode: 'always', refetchOnReconnect: true, retry: false}}});
}

/** TanStack Query detects a reconnection and a return to the foreground from browser events, which phones lack. */
function reportRefetchConditions({connectionState, isInBackground}: SessionState): void {
    onlineManager.setOnline(connectionState !== 'offline');
    focusManager.setFocused(!isInBackground);
}

/** Provides `session`, and a cache of server responses that is discarded with it. */
export function SessionProvider({session, children}: Props) {
    const [queryClient] = useState(createQueryClient);
    useEffect(() => () => queryClient.clear(), [queryClient]);
    useEffect(() => {
        reportRefetchConditions(session.store.getState());
        return session.store.subscribe(reportRefetchConditions);
    }, [session]);

    return (
        <SessionContext value={session}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </SessionContext>
    );
}
