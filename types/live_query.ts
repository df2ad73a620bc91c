import type {Unsubscribe} from '@typings/platform/device';
import type {AppError} from '@utils/errors';

export type QuerySnapshot<Data> = {

    /** True until the first read has finished. `data` may hold a part of the result meanwhile. */
    isLoading: boolean;

    /** The latest successful result. Parts that did not change keep their identity, so memoised rows do not render again. */
    data?: Data;
    error?: AppError;
};

/** A query that reads again whenever its tables change while it has subscribers. Fits `useSyncExternalStore`. */
export type LiveQuery<Data> = {
    subscribe: (listener: () => void) => Unsubscribe;
    getSnapshot: () => QuerySnapshot<Data>;
};
