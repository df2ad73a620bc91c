import {useIsFocused} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';

import EmptyState from '@components/empty_state';
import ListCell from '@components/list_cell';
import LoadingState from '@components/loading_state';
import {RESULT_LIST_PROPS} from '@components/search_layout';
import {useSession} from '@context/session';
import {useCurrentDayTs} from '@hooks/current_day';
import {useLiveQuery} from '@hooks/live_query';
import {observeSearchResults} from '@search/queries/results';

import HitRow from './hit_row';

import type {SearchHit, SearchResults} from '@search/types';

type Props = {
    query: string;
    roomId: string | undefined;
    onOpenHit: (hit: SearchHit) => void;
};

const PAGE_SIZE = 50;

/** Keeps the previous results until those of a new query or a further page have been read. */
function useSearchResults(query: string, roomId: string | undefined) {
    const session = useSession();
    const [extension, setExtension] = useState({query, limit: PAGE_SIZE});
    const limit = extension.query === query ? extension.limit : PAGE_SIZE;
    const isPaused = !useIsFocused();
    const request = useMemo(() => ({query, roomId, limit, isPaused}), [query, roomId, limit, isPaused]);
    const {data} = useLiveQuery(useMemo(() => observeSearchResults(session, request), [session, request]));
    const [shown, setShown] = useState<{query: string; results?: SearchResults}>({query});
    if (data && data !== shown.results) {
        setShown({query, results: data});
    }

    const loadNextPage = () => {
        if (data?.hasMore) {
            setExtension({query, limit: limit + PAGE_SIZE});
        }
    };
    return {results: shown.results, shownQuery: shown.query, loadNextPage};
}

export default function HitList({query, roomId, onOpenHit}: Props) {
    const intl = useIntl();
    const currentDayTs = useCurrentDayTs();
    const {results, shownQuery, loadNextPage} = useSearchResults(query, roomId);

    if (!results) {
        return <LoadingState />;
    }
    if (results.hits.length === 0) {
        return (
            <EmptyState
                icon='text-search'
                title={intl.formatMessage({id: 'search.empty.title', defaultMessage: 'No messages found'})}
                description={intl.formatMessage({id: 'search.empty.description', defaultMessage: 'Check the spelling, or try fewer words.'})}
            />
        );
    }
    return (
        <FlashList
            key={shownQuery}
            {...RESULT_LIST_PROPS}
            data={results.hits}
            renderItem={({item}) => (
                <HitRow
                    hit={item}
                    showsRoomName={roomId === undefined}
                    currentDayTs={currentDayTs}
                    onPress={() => onOpenHit(item)}
                />
            )}
            CellRendererComponent={ListCell}
            keyExtractor={(hit) => hit.eventId}
            onEndReached={loadNextPage}
        />
    );
}
