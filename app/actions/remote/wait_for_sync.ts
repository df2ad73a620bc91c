import {waitForTimeout} from '@utils/timing';

import type {LiveQuery} from '@typings/live_query';
import type {SessionContext} from '@typings/session';

const DEFAULT_TIMEOUT_MS = 10_000;

/**
 * Waits until sync has delivered the effect of a request, which is when the result of `query` satisfies `predicate`.
 * Resolves to false on timeout. After a successful request that is no failure: the person would repeat the request.
 */
export async function waitForSync<Data>(
    session: SessionContext,
    query: LiveQuery<Data>,
    predicate: (data: Data | undefined) => boolean,
    timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<boolean> {
    const arrival = new AbortController();
    const unsubscribe = query.subscribe(() => {
        if (predicate(query.getSnapshot().data)) {
            arrival.abort();
        }
    });
    await waitForTimeout(timeoutMs, AbortSignal.any([arrival.signal, session.signal]));
    unsubscribe();
    return arrival.signal.aborted;
}
