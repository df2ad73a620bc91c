import {defineMessage, useIntl} from 'react-intl';

import Button from '@components/button';
import EmptyState from '@components/empty_state';

import type {RoomFilter} from './room_filters';

type Props = {

    /** Unset when it is the search that matches nothing. */
    filter: RoomFilter | undefined;
    onShowAll: () => void;
};

const SEARCH_CONTENT: Pick<RoomFilter, 'emptyIcon' | 'emptyTitle' | 'emptyDescription'> = {
    emptyIcon: 'magnify',
    emptyTitle: defineMessage({id: 'room_list.search.empty', defaultMessage: 'No conversations found'}),
    emptyDescription: defineMessage({id: 'room_list.search.hint', defaultMessage: 'Try another part of the name.'}),
};

export default function NoMatches({filter, onShowAll}: Props) {
    const intl = useIntl();
    const {emptyIcon, emptyTitle, emptyDescription} = filter ?? SEARCH_CONTENT;

    return (
        <EmptyState
            icon={emptyIcon}
            title={intl.formatMessage(emptyTitle)}
            description={intl.formatMessage(emptyDescription)}
        >
            <Button
                variant='secondary'
                label={intl.formatMessage({id: 'room_list.show_all', defaultMessage: 'Show all'})}
                onPress={onShowAll}
            />
        </EmptyState>
    );
}
