import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import Card from '@components/card';
import Icon from '@components/icon';
import OptionRow from '@components/option_row';
import {useSession} from '@context/session';
import {VERIFICATION_MESSAGES} from '@encryption/verification/messages';
import {useOpenScreen} from '@hooks/open_screen';

import {SESSION_MESSAGES} from '../messages';

/** The card of Settings for this device's trust, the sessions list and QR login. */
export default function DevicesCard() {
    const intl = useIntl();
    const openScreen = useOpenScreen();
    const trust = useStore(useSession().store, (state) => state.trust);
    const chevron = <Icon name='chevron-right' />;

    return (
        <Card>
            {trust && (
                <OptionRow
                    icon={trust.isVerified ? 'shield-check-outline' : 'shield-alert-outline'}
                    label={intl.formatMessage(SESSION_MESSAGES.thisDevice)}
                    description={intl.formatMessage(trust.isVerified ? VERIFICATION_MESSAGES.verified : VERIFICATION_MESSAGES.unverified)}
                    trailing={!trust.isVerified && chevron}
                    onPress={trust.isVerified ? undefined : () => openScreen('VerifyDevice')}
                />
            )}
            <OptionRow
                icon='devices'
                label={intl.formatMessage(SESSION_MESSAGES.title)}
                trailing={chevron}
                onPress={() => openScreen('Sessions')}
            />
            {trust?.isVerified && trust.hasIdentityKeys && (
                <OptionRow
                    icon='qrcode-scan'
                    label={intl.formatMessage(SESSION_MESSAGES.linkDevice)}
                    trailing={chevron}
                    onPress={() => openScreen('LinkDevice')}
                />
            )}
        </Card>
    );
}
