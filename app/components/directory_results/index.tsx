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
import {isExternalUser, parseUserAddress} from '@utils/matrix_address';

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
    const {data: results = [], isFetching, errorMessage, refetch} = useRemoteQuery(
        ['user_directory', searchTerm],
        () => searchUsers(session, searchTerm),
        {placeholderData: keepPreviousData},
    );

    // The results of the previous term stay while the next ones load, but a partly typed external ID must not be selectable.
    const people = results.filter(({userId}) => !isExternalUser(userId, session.account.userId) || userId === parseUserAddress(term));

    if (people.length > 0) {
        return (
            <>
                <Card>{people.map(renderPerson)}</Card>
                {people.some((person) => person.isUnconfirmed) && (
                    <Banner message={intl.formatMessage({id: 'directory.unconfirmed', defaultMessage: "This person's profile couldn't be loaded. Check the user ID before you invite them."})} />
                )}
            </>
        );
    }
    if (isFetching || results.length > 0) {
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
