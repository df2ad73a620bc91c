import {useDeferredValue, useMemo, useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';

import Banner from '@components/banner';
import EmptyState from '@components/empty_state';
import LoadingState from '@components/loading_state';
import SearchLayout from '@components/search_layout';
import {useSession} from '@context/session';
import {useDebouncedValue} from '@hooks/debounced_value';
import {useLiveQuery} from '@hooks/live_query';
import {observeHasAllMembers, observeMembers} from '@queries/room_members';
import {searchMembers} from '@utils/member_search';

import {NO_MATCH_MESSAGES, type MemberGroup} from './groups';
import MemberRows from './member_rows';

import type {RoomDetails} from '@typings/room_details';

type Props = {
    details: RoomDetails;
    group: MemberGroup;
};

/** A notice during a quick load would only shift the list. */
const NOTICE_DELAY_MS = 1_000;

const INCOMPLETE_MESSAGES = defineMessages({
    loading: {id: 'room_members.loading', defaultMessage: 'Loading the rest of the list…'},
    offline: {id: 'room_members.offline', defaultMessage: "Some people may be missing until you're back online."},
});

export default function MemberList({details, group: {memberships, emptyState}}: Props) {
    const {roomId} = details.room;
    const intl = useIntl();
    const session = useSession();
    const isOffline = useStore(session.store, (state) => state.connectionState === 'offline');
    const {data: members} = useLiveQuery(useMemo(() => observeMembers(session, roomId, memberships), [session, roomId, memberships]));
    const {data: hasAllMembers} = useLiveQuery(useMemo(() => observeHasAllMembers(session, roomId), [session, roomId]));
    const isIncomplete = hasAllMembers === false;
    const hasStayedIncomplete = useDebouncedValue(isIncomplete, NOTICE_DELAY_MS);
    const [term, setTerm] = useState('');
    const searchTerm = useDeferredValue(term.trim());
    const matches = useMemo(() => members && searchMembers(members, searchTerm), [members, searchTerm]);
    const emptyMessages = searchTerm === '' ? emptyState : NO_MATCH_MESSAGES;

    return (
        <SearchLayout
            label={intl.formatMessage({id: 'room_members.search', defaultMessage: 'Search by name or user ID'})}
            value={term}
            onChangeText={setTerm}
            banner={isIncomplete && hasStayedIncomplete && (
                <Banner message={intl.formatMessage(isOffline ? INCOMPLETE_MESSAGES.offline : INCOMPLETE_MESSAGES.loading)} />
            )}
        >
            {!matches && <LoadingState />}
            {matches?.length === 0 && (
                <EmptyState
                    icon='account-search-outline'
                    title={intl.formatMessage(emptyMessages.title)}
                    description={intl.formatMessage(emptyMessages.description)}
                />
            )}
            {matches && matches.length > 0 && (
                <MemberRows
                    key={searchTerm}
                    details={details}
                    members={matches}
                />
            )}
        </SearchLayout>
    );
}
