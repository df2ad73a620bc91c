import {useIntl} from 'react-intl';

import {useAdminFlag} from '@admin/hooks/admin_flag';
import {ADMIN_MESSAGES} from '@admin/messages';
import Card from '@components/card';
import ScreenLinkRow from '@components/screen_link_row';

/** The console's entry in Settings, shown only to administrators. */
export default function AdminCard() {
    const intl = useIntl();
    const {data: isAdmin} = useAdminFlag();

    return isAdmin && (
        <Card>
            <ScreenLinkRow
                icon='shield-account-outline'
                label={intl.formatMessage(ADMIN_MESSAGES.title)}
                screenName='Admin'
                params={{tab: 'users'}}
            />
        </Card>
    );
}
