import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import {dismissPreferenceError} from '@actions/local/preferences';
import Banner from '@components/banner';
import {useSession} from '@context/session';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import type {StyleProp, ViewStyle} from 'react-native';

type Props = {
    style: StyleProp<ViewStyle>;
};

export default function PreferenceErrorBanner({style}: Props) {
    const intl = useIntl();
    const session = useSession();
    const hasPreferenceError = useStore(session.store, (state) => state.hasPreferenceError);

    return hasPreferenceError && (
        <Banner
            tone='error'
            message={intl.formatMessage({id: 'status_banners.preference_error', defaultMessage: "A setting that you changed couldn't be saved."})}
            action={{label: intl.formatMessage(COMMON_MESSAGES.close), onPress: () => dismissPreferenceError(session)}}
            style={style}
        />
    );
}
