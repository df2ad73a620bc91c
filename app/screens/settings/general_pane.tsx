import {useIntl} from 'react-intl';

import SettingsFrame from './frame';
import {SETTINGS_MESSAGES} from './messages';
import PreferenceCards from './preference_cards';
import ProfileCards from './profile_cards';

/** The section of Settings that a wide layout shows beside the sidebar while no other is open. */
export default function GeneralPane() {
    const intl = useIntl();
    return (
        <SettingsFrame
            title={intl.formatMessage(SETTINGS_MESSAGES.general)}
            isPane={true}
            testID='settings.general'
        >
            <ProfileCards />
            <PreferenceCards />
        </SettingsFrame>
    );
}
