import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import Banner from '@components/banner';
import {useSession} from '@context/session';
import {selectRecoveryStep} from '@encryption/recovery/recovery_step';
import {useOpenScreen} from '@hooks/open_screen';

const styles = StyleSheet.create({
    banner: {margin: 8},
});

/** Asks a verified device for what its backup still needs. An unverified device shows the verification banner instead. */
export default function RecoveryBanner() {
    const intl = useIntl();
    const openScreen = useOpenScreen();
    const step = useStore(useSession().store, (state) => (state.trust?.isVerified ? selectRecoveryStep(state) : undefined));
    if (step !== 'set_up' && step !== 'enter') {
        return null;
    }

    const content = step === 'set_up' ? {
        message: intl.formatMessage({id: 'recovery_banner.set_up.message', defaultMessage: "Set up a recovery key so you don't lose your messages."}),
        label: intl.formatMessage({id: 'recovery_banner.set_up.action', defaultMessage: 'Set up'}),
    } : {
        message: intl.formatMessage({id: 'recovery_banner.enter.message', defaultMessage: 'Enter your recovery key to use your message backup here.'}),
        label: intl.formatMessage({id: 'recovery_banner.enter.action', defaultMessage: 'Enter key'}),
    };
    return (
        <Banner
            icon='key-outline'
            message={content.message}
            action={{label: content.label, onPress: () => openScreen(step === 'set_up' ? 'SetUpRecoveryKey' : 'EnterRecoveryKey')}}
            style={styles.banner}
            testID='recovery_banner'
        />
    );
}
