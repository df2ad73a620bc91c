import {useIntl} from 'react-intl';

import Card from '@components/card';
import OptionRow from '@components/option_row';
import {useSession} from '@context/session';
import PermissionBanner from '@notifications/components/permission_banner';

import ProfileBlock from './profile_block';

export default function ProfileCards() {
    const intl = useIntl();
    const {account} = useSession();
    return (
        <>
            <PermissionBanner />
            <Card>
                <ProfileBlock />
                <OptionRow
                    icon='domain'
                    label={intl.formatMessage({id: 'settings.server', defaultMessage: 'Server'})}
                    description={account.server.name}
                />
            </Card>
        </>
    );
}
