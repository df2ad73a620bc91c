import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type ComponentProps, type ReactElement, type ReactNode} from 'react';
import {useIntl} from 'react-intl';

import {ADMIN_QUERY_KEY} from '@admin/hooks/admin_change';
import {MAX_ADMIN_SEARCH_LENGTH} from '@chancery/protocol/admin_api';
import Banner from '@components/banner';
import EmptyState from '@components/empty_state';
import ListCell from '@components/list_cell';
import LoadingState from '@components/loading_state';
import SearchLayout, {RESULT_LIST_PROPS} from '@components/search_layout';
import {useDebouncedValue} from '@hooks/debounced_value';
import {useRemotePages} from '@hooks/remote_pages';
import {useScrollReset} from '@hooks/scroll_reset';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import type {PageQuery} from '@admin/client';
import type {Page} from '@typings/page';
import type {ActionResult} from '@utils/errors';

export type SearchListProps<Item> = {
    queryKey: string[];
    searchLabel: string;

    /** Shown when there are no items and no search text. */
    emptyState: ComponentProps<typeof EmptyState>;
    fetchPage: (query: PageQuery) => Promise<ActionResult<Page<Item>>>;
    getItemKey: (item: Item) => string;
    renderItem: (item: Item) => ReactElement;

    /** Renders the control beside the search field. */
    renderAction?: (search: string) => ReactNode;
};

const SEARCH_DEBOUNCE_MS = 200;

function NoMatches() {
    const intl = useIntl();
    return (
        <EmptyState
            icon='magnify'
            title={intl.formatMessage({id: 'admin.no_matches.title', defaultMessage: 'No matches'})}
            description={intl.formatMessage({id: 'admin.no_matches.description', defaultMessage: 'Check the spelling, or try fewer words.'})}
        />
    );
}

/** A list that the server searches and pages. */
export default function SearchList<Item>(props: SearchListProps<Item>) {
    const {queryKey, searchLabel, emptyState, fetchPage, getItemKey, renderItem, renderAction} = props;
    const intl = useIntl();
    const [text, setText] = useState('');
    const search = useDebouncedValue(text.trim().slice(0, MAX_ADMIN_SEARCH_LENGTH), SEARCH_DEBOUNCE_MS);
    const pages = useRemotePages([ADMIN_QUERY_KEY, ...queryKey, search], (token) => fetchPage({search, token}));
    const {items, errorMessage} = pages;
    const listRef = useScrollReset<Item>(search);

    // An insertion between two requests moves an item to the next page.
    const uniqueItems = useMemo(() => [...new Map(items?.map((item) => [getItemKey(item), item])).values()], [items, getItemKey]);

    return (
        <SearchLayout
            label={searchLabel}
            value={text}
            onChangeText={setText}
            action={renderAction?.(search)}
            banner={errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                    action={{label: intl.formatMessage(COMMON_MESSAGES.retry), onPress: pages.retryRequest}}
                />
            )}
        >
            {!items && errorMessage === undefined && <LoadingState />}
            {items?.length === 0 && (search === '' ? <EmptyState {...emptyState} /> : <NoMatches />)}
            {uniqueItems.length > 0 && (
                <FlashList
                    {...RESULT_LIST_PROPS}
                    ref={listRef}
                    data={uniqueItems}
                    renderItem={({item}) => renderItem(item)}
                    keyExtractor={getItemKey}
                    tabIndex={0}
                    CellRendererComponent={ListCell}
                    ListFooterComponent={pages.isFetchingNextPage ? LoadingState : null}
                    onEndReached={pages.loadNextPage}
                />
            )}
        </SearchLayout>
    );
}
