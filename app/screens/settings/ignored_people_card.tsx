import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';

import Card from '@components/card';
import IgnoreDialog from '@components/ignore_dialog';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {observeIgnoredPeople} from '@queries/ignored_users';

import IgnoredPersonRow from './ignored_person_row';

import type {Person} from '@typings/timeline';

/** Reaches people with whom no room is shared any more. Hidden while nobody is ignored. */
export default function IgnoredPeopleCard() {
    const intl = useIntl();
    const session = useSession();
    const [selectedPerson, setSelectedPerson] = useState<Person>();
    const {data: people = []} = useLiveQuery(useMemo(() => observeIgnoredPeople(session), [session]));
    return (
        <>
            {people.length > 0 && (
                <Card title={intl.formatMessage({id: 'settings.ignored_people', defaultMessage: 'Ignored people'})}>
                    {people.map((person) => (
                        <IgnoredPersonRow
                            key={person.userId}
                            person={person}
                            onSelect={setSelectedPerson}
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
