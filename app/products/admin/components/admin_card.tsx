import {useIntl} from 'react-intl';

import {useAdminFlag} from '@admin/hooks/admin_flag';
import {ADMIN_MESSAGES} from '@admin/messages';
import Card from '@components/card';
import LinkRow from '@components/link_row';
import {useOpenScreen} from '@hooks/open_screen';

/** The console's entry in Settings, shown only to administrators. */
export default function AdminCard() {
    const intl = useIntl();
    const openScreen = useOpenScreen();
    const {data: isAdmin} = useAdminFlag();

    return isAdmin && (
        <Card>
            <LinkRow
                icon='shield-account-outline'
                label={intl.formatMessage(ADMIN_MESSAGES.title)}
                onPress={() => openScreen('Admin', {tab: 'users'})}
            />
        </Card>
    );
}
