import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';

import Card from '@components/card';
import IgnoreDialog, {getIgnoreMessages} from '@components/ignore_dialog';
import OptionRow from '@components/option_row';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {observeIgnoredUserIds} from '@queries/ignored_users';

import type {Person} from '@typings/timeline';

export default function IgnoreCard({person}: {person: Person}) {
    const intl = useIntl();
    const session = useSession();
    const [shouldIgnore, setShouldIgnore] = useState<boolean>();
    const {data: ignoredUserIds = []} = useLiveQuery(useMemo(() => observeIgnoredUserIds(session), [session]));
    const isIgnored = ignoredUserIds.includes(person.userId);
    return (
        <>
            <Card>
                <OptionRow
                    icon={isIgnored ? 'eye-outline' : 'eye-off-outline'}
                    label={intl.formatMessage(getIgnoreMessages(!isIgnored).action)}
                    onPress={() => setShouldIgnore(!isIgnored)}
                />
            </Card>
            {shouldIgnore !== undefined && (
                <IgnoreDialog
                    person={person}
                    shouldIgnore={shouldIgnore}
                    onClose={() => setShouldIgnore(undefined)}
                />
            )}
        </>
    );
}
