import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import {setPreference} from '@actions/local/preferences';
import Card from '@components/card';
import SwitchRow from '@components/switch_row';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {observePreference} from '@queries/preferences';

export default function PrivateReceiptsCard() {
    const intl = useIntl();
    const session = useSession();
    const {data: hasPrivateReceipts = false} = useLiveQuery(useMemo(() => observePreference(session, 'hasPrivateReceipts'), [session]));

    return (
        <Card>
            <SwitchRow
                icon='eye-off-outline'
                label={intl.formatMessage({id: 'settings.private_receipts', defaultMessage: 'Private receipts'})}
                description={intl.formatMessage({id: 'settings.private_receipts.description', defaultMessage: 'Hide from others what you have read.'})}
                value={hasPrivateReceipts}
                onValueChange={(value) => void setPreference(session, 'hasPrivateReceipts', value)}
            />
        </Card>
    );
}
