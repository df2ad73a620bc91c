import type {LiveQuery} from '@typings/live_query';
import type {ActionResult} from '@utils/errors';
import type {StoreApi} from 'zustand/vanilla';

export function unwrapResult<Data>({data, error}: ActionResult<Data>): Data {
    if (error) {
        throw error;
    }
    return data;
}

export async function waitForState<State>(store: StoreApi<State>, predicate: (state: State) => boolean): Promise<void> {
    if (!predicate(store.getState())) {
        const {promise, resolve} = Promise.withResolvers<void>();
        await promise.finally(store.subscribe((state) => predicate(state) && resolve()));
    }
}

/** Resolves with the first result of `query` that satisfies `predicate`. */
export function waitForQuery<Data>(query: LiveQuery<Data>, predicate: (data: Data) => boolean): Promise<Data> {
    const {promise, resolve, reject} = Promise.withResolvers<Data>();
    return promise.finally(query.subscribe(() => {
        const {data, error, isLoading} = query.getSnapshot();
        if (error) {
            reject(error);
        } else if (!isLoading && predicate(data)) {
            resolve(data);
        }
    }));
}

export function readQuery<Data>(query: LiveQuery<Data>): Promise<Data> {
    return waitForQuery(query, () => true);
}
