import {keepPreviousData} from '@tanstack/react-query';
import {useIntl} from 'react-intl';

import {searchUsers} from '@actions/remote/users';
import Banner from '@components/banner';
import Card from '@components/card';
import Spinner from '@components/spinner';
import {useSession} from '@context/session';
import {useDebouncedValue} from '@hooks/debounced_value';
import {useRemoteQuery} from '@hooks/remote_query';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import type {Person} from '@typings/timeline';
import type {ReactElement} from 'react';

type Props = {

    /** Must not be blank. */
    term: string;

    /** Returns a keyed row. */
    renderPerson: (person: Person) => ReactElement;
};

const SEARCH_DEBOUNCE_MS = 200;

export default function DirectoryResults({term, renderPerson}: Props) {
    const intl = useIntl();
    const session = useSession();
    const searchTerm = useDebouncedValue(term.trim(), SEARCH_DEBOUNCE_MS);
    const {data: people = [], isFetching, errorMessage, refetch} = useRemoteQuery(
        ['user_directory', searchTerm],
        () => searchUsers(session, searchTerm),
        {placeholderData: keepPreviousData},
    );

    if (people.length > 0) {
        return <Card>{people.map(renderPerson)}</Card>;
    }
    if (isFetching) {
        return <Spinner />;
    }
    if (errorMessage) {
        return (
            <Banner
                tone='error'
                message={errorMessage}
                action={{label: intl.formatMessage(COMMON_MESSAGES.retry), onPress: () => void refetch()}}
            />
        );
    }
    return (
        <Banner
            icon='account-search-outline'
            message={intl.formatMessage({id: 'directory.no_results', defaultMessage: 'Nobody found. Check the spelling, or enter a full user ID such as @name:example.org.'})}
        />
    );
}
