import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import {jumpToMessage} from '@actions/local/timeline';
import EmptyState from '@components/empty_state';
import SearchLayout from '@components/search_layout';
import {useSession} from '@context/session';
import {useDebouncedValue} from '@hooks/debounced_value';
import {setSearchText} from '@search/actions';
import {SEARCH_TITLE_MESSAGE} from '@search/messages';

import CoverageBar from './coverage_bar';
import HitList from './hit_list';

import type {SearchHit} from '@search/types';

type Props = {

    /** Unset for all rooms. */
    roomId?: string;
    onOpenRoom: (roomId: string) => void;
};

const DEBOUNCE_MS = 50;

export default function SearchPanel({roomId, onOpenRoom}: Props) {
    const intl = useIntl();
    const session = useSession();
    const searchText = useStore(session.store, (state) => state.searchText ?? '');
    const query = useDebouncedValue(searchText.trim(), DEBOUNCE_MS);

    const openHit = (hit: SearchHit) => {
        jumpToMessage(session, hit.roomId, hit.eventId);
        onOpenRoom(hit.roomId);
    };

    return (
        <SearchLayout
            label={intl.formatMessage(SEARCH_TITLE_MESSAGE)}
            value={searchText}
            onChangeText={(text) => setSearchText(session, text)}
            autoFocus={true}
            banner={<CoverageBar roomId={roomId} />}
        >
            {query === '' ? (
                <EmptyState
                    icon='text-search'
                    title={intl.formatMessage({id: 'search.start.title', defaultMessage: 'Find a message'})}
                    description={intl.formatMessage({id: 'search.start.description', defaultMessage: 'Type some words, or a phrase in quotes. What you search for stays on this device.'})}
                />
            ) : (
                <HitList
                    query={query}
                    roomId={roomId}
                    onOpenHit={openHit}
                />
            )}
        </SearchLayout>
    );
}
