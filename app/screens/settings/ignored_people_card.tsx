import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';

import Card from '@components/card';
import IgnoreDialog, {getIgnoreMessages} from '@components/ignore_dialog';
import OptionRow from '@components/option_row';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {observeIgnoredUserIds} from '@queries/ignored_users';

/** Reaches people with whom no room is shared any more. Hidden while nobody is ignored. */
export default function IgnoredPeopleCard() {
    const intl = useIntl();
    const session = useSession();
    const [selectedUserId, setSelectedUserId] = useState<string>();
    const {data: userIds = []} = useLiveQuery(useMemo(() => observeIgnoredUserIds(session), [session]));
    return (
        <>
            {userIds.length > 0 && (
                <Card title={intl.formatMessage({id: 'settings.ignored_people', defaultMessage: 'Ignored people'})}>
                    {userIds.map((userId) => (
                        <OptionRow
                            key={userId}
                            icon='account-off-outline'
                            label={userId}
                            description={intl.formatMessage(getIgnoreMessages(false).action)}
                            onPress={() => setSelectedUserId(userId)}
                        />
                    ))}
                </Card>
            )}
            {selectedUserId !== undefined && (
                <IgnoreDialog
                    person={{userId: selectedUserId, displayName: selectedUserId}}
                    shouldIgnore={false}
                    onClose={() => setSelectedUserId(undefined)}
                />
            )}
        </>
    );
}
