import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import Banner from '@components/banner';
import {useSession} from '@context/session';
import {useOpenScreen} from '@hooks/open_screen';

import {VERIFICATION_MESSAGES} from '../messages';

import type {ViewProps} from 'react-native';

export default function UnverifiedBanner({style}: Pick<ViewProps, 'style'>) {
    const intl = useIntl();
    const openScreen = useOpenScreen();
    const isUnverified = useStore(useSession().store, (state) => state.trust?.isVerified === false);

    return isUnverified && (
        <Banner
            tone='error'
            icon='shield-alert-outline'
            message={intl.formatMessage({id: 'unverified_banner.message', defaultMessage: "Unverified: this device can't read encrypted messages."})}
            action={{label: intl.formatMessage(VERIFICATION_MESSAGES.verify), onPress: () => openScreen('VerifyDevice')}}
            style={style}
            testID='status_banners.unverified'
        />
    );
}
