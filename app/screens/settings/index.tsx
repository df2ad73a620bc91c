import {useIntl} from 'react-intl';

import AdminCard from '@admin/components/admin_card';
import Card from '@components/card';
import ScreenLinkRow from '@components/screen_link_row';
import RecoveryCard from '@encryption/recovery/components/recovery_card';
import DevicesCard from '@encryption/sessions/components/devices_card';
import {useIsWideLayout} from '@hooks/wide_layout';

import ChangePasswordCard from './change_password_card';
import SettingsFrame from './frame';
import {SETTINGS_MESSAGES} from './messages';
import PreferenceCards from './preference_cards';
import ProfileCards from './profile_cards';
import SignOutRow from './sign_out_row';

/** A wide layout moves the profile and the preferences to `GeneralPane`. */
export default function Settings() {
    const intl = useIntl();
    const isWide = useIsWideLayout();

    return (
        <SettingsFrame
            title={intl.formatMessage(SETTINGS_MESSAGES.title)}
            testID='settings.screen'
        >
            {isWide ? (
                <Card>
                    <ScreenLinkRow
                        icon='account-outline'
                        label={intl.formatMessage(SETTINGS_MESSAGES.general)}
                        description={intl.formatMessage({id: 'settings.general.description', defaultMessage: 'Profile, notifications, privacy'})}
                        screenName='Home'
                    />
                </Card>
            ) : <ProfileCards />}
            <AdminCard />
            <DevicesCard />
            <RecoveryCard />
            {!isWide && <PreferenceCards />}
            <ChangePasswordCard />
            <Card><SignOutRow /></Card>
        </SettingsFrame>
    );
}
