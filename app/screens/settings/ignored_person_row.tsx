import {useIntl} from 'react-intl';

import {fetchProfile} from '@actions/remote/users';
import Icon from '@components/icon';
import {getIgnoreMessages} from '@components/ignore_dialog';
import PersonRow from '@components/person_row';
import {useSession} from '@context/session';
import {useRemoteQuery} from '@hooks/remote_query';

import type {Person} from '@typings/timeline';

type Props = {
    person: Person;
    onSelect: (person: Person) => void;
};

/** Fetches the profile of a person whom no stored room names. */
export default function IgnoredPersonRow({person, onSelect}: Props) {
    const intl = useIntl();
    const session = useSession();
    const {userId} = person;
    const hasName = person.displayName !== userId;
    const {data: profile} = useRemoteQuery(['profile', userId], () => fetchProfile(session, userId), {enabled: !hasName});
    const namedPerson = hasName ? person : profile ?? person;

    return (
        <PersonRow
            role='button'
            person={namedPerson}
            trailing={(
                <Icon
                    name='close'
                    label={intl.formatMessage(getIgnoreMessages(false).action)}
                />
            )}
            onPress={() => onSelect(namedPerson)}
        />
    );
}
