import {keepPreviousData, useInfiniteQuery, type InfiniteData, type QueryKey} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import {ERROR_MESSAGES} from '@i18n/error_messages';

import {unwrapResult} from './remote_query';

import type {Page} from '@typings/page';
import type {ActionResult, AppError} from '@utils/errors';

/** Like `useRemoteQuery`, for a list that is fetched in pages. The previous `items` stay while those of a new `queryKey` load. */
export function useRemotePages<Item>(queryKey: QueryKey, fetchPage: (token?: string) => Promise<ActionResult<Page<Item>>>) {
    const intl = useIntl();
    const query = useInfiniteQuery<Page<Item>, AppError, InfiniteData<Page<Item>>, QueryKey, string | undefined>({
        queryKey,
        queryFn: async ({pageParam}) => unwrapResult(await fetchPage(pageParam)),
        initialPageParam: undefined,
        getNextPageParam: (page) => page.nextToken,
        placeholderData: keepPreviousData,
    });
    const {data, error, hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError, fetchNextPage, refetch} = query;
    const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

    return {
        items,
        isFetchingNextPage,
        errorMessage: error ? intl.formatMessage(ERROR_MESSAGES[error.code]) : undefined,
        loadNextPage: () => {
            if (hasNextPage && !isFetching) {
                void fetchNextPage();
            }
        },
        retryRequest: () => void (isFetchNextPageError ? fetchNextPage() : refetch()),
    };
}
