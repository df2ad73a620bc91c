import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import Card from '@components/card';
import OptionRow from '@components/option_row';
import ScreenLinkRow from '@components/screen_link_row';
import {useSession} from '@context/session';
import {VERIFICATION_MESSAGES} from '@encryption/verification/messages';

import {SESSION_MESSAGES} from '../messages';

/** The card of Settings for this device's trust, the sessions list and QR login. */
export default function DevicesCard() {
    const intl = useIntl();
    const trust = useStore(useSession().store, (state) => state.trust);

    return (
        <Card>
            {trust?.isVerified === true && (
                <OptionRow
                    icon='shield-check-outline'
                    label={intl.formatMessage(SESSION_MESSAGES.thisDevice)}
                    description={intl.formatMessage(VERIFICATION_MESSAGES.verified)}
                />
            )}
            {trust?.isVerified === false && (
                <ScreenLinkRow
                    icon='shield-alert-outline'
                    label={intl.formatMessage(SESSION_MESSAGES.thisDevice)}
                    description={intl.formatMessage(VERIFICATION_MESSAGES.unverified)}
                    screenName='VerifyDevice'
                />
            )}
            <ScreenLinkRow
                icon='devices'
                label={intl.formatMessage(SESSION_MESSAGES.title)}
                screenName='Sessions'
            />
            {trust?.isVerified && trust.hasIdentityKeys && (
                <ScreenLinkRow
                    icon='qrcode-scan'
                    label={intl.formatMessage(SESSION_MESSAGES.linkDevice)}
                    screenName='LinkDevice'
                />
            )}
        </Card>
    );
}
