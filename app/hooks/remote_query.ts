import {useQuery, type QueryKey, type UseQueryOptions} from '@tanstack/react-query';
import {useIntl} from 'react-intl';

import {ERROR_MESSAGES} from '@i18n/error_messages';

import type {ActionResult, AppError} from '@utils/errors';

type Options<Data> = Omit<UseQueryOptions<Data, AppError>, 'queryFn' | 'queryKey'>;

export function unwrapResult<Data>(result: ActionResult<Data>): Data {
    if (result.error) {
        throw result.error;
    }
    return result.data;
}

/** Caches the result of an action that fetches data which is not synced. */
export function useRemoteQuery<Data>(queryKey: QueryKey, fetchData: () => Promise<ActionResult<Data>>, options?: Options<Data>) {
    const intl = useIntl();
    const {data, error, isFetching, refetch} = useQuery<Data, AppError>({
        ...options,
        queryKey,
        queryFn: async () => unwrapResult(await fetchData()),
    });

    return {data, isFetching, refetch, errorMessage: error ? intl.formatMessage(ERROR_MESSAGES[error.code]) : undefined};
}
