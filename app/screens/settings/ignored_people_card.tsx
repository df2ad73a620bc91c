import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';

import {parseUserId} from '@chancery/protocol/identifiers';
import Card from '@components/card';
import Icon from '@components/icon';
import IgnoreDialog, {getIgnoreMessages} from '@components/ignore_dialog';
import PersonRow from '@components/person_row';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {observeIgnoredUserIds} from '@queries/ignored_users';

import type {Person} from '@typings/timeline';

/** Reaches people with whom no room is shared any more. Hidden while nobody is ignored. */
export default function IgnoredPeopleCard() {
    const intl = useIntl();
    const session = useSession();
    const [selectedPerson, setSelectedPerson] = useState<Person>();
    const {data: userIds = []} = useLiveQuery(useMemo(() => observeIgnoredUserIds(session), [session]));
    const people = userIds.map((userId) => ({userId, displayName: parseUserId(userId)?.localpart ?? userId}));
    return (
        <>
            {people.length > 0 && (
                <Card title={intl.formatMessage({id: 'settings.ignored_people', defaultMessage: 'Ignored people'})}>
                    {people.map((person) => (
                        <PersonRow
                            key={person.userId}
                            role='button'
                            person={person}
                            trailing={(
                                <Icon
                                    name='close'
                                    label={intl.formatMessage(getIgnoreMessages(false).action)}
                                />
                            )}
                            onPress={() => setSelectedPerson(person)}
                        />
                    ))}
                </Card>
            )}
            {selectedPerson && (
                <IgnoreDialog
                    person={selectedPerson}
                    shouldIgnore={false}
                    onClose={() => setSelectedPerson(undefined)}
                />
            )}
        </>
    );
}
