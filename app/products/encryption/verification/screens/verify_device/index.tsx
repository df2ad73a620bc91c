import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import Button from '@components/button';
import Header from '@components/header';
import Spinner from '@components/spinner';
import StepView from '@components/step_view';
import {useSession} from '@context/session';
import {VERIFICATION_MESSAGES} from '@encryption/verification/messages';
import {ERROR_MESSAGES} from '@i18n/error_messages';

import Choices from './choices';

import type {TrustState} from '@encryption/recovery/types';
import type {MainScreenProps} from '@typings/navigation';

type Props = MainScreenProps<'VerifyDevice'>;

const styles = StyleSheet.create({
    screen: {flex: 1},
});

function isFirstDevice({isVerified, hasOtherVerifiedDevices, recovery}: TrustState): boolean {
    return isVerified && !hasOtherVerifiedDevices && recovery === 'missing';
}

function TrustPending() {
    const intl = useIntl();
    const errorCode = useStore(useSession().store, (state) => (
        state.encryptionErrorCode ?? (state.connectionState === 'offline' ? 'unreachable' : undefined)
    ));
    return (
        <StepView
            icon='shield-lock-outline'
            title={intl.formatMessage({id: 'verify_device.pending.title', defaultMessage: 'Setting up encryption'})}
            description={errorCode ?
                    intl.formatMessage(ERROR_MESSAGES[errorCode]) :
                    intl.formatMessage({id: 'verify_device.pending.description', defaultMessage: 'This takes a moment.'})}
        >
            {!errorCode && <Spinner size='large' />}
        </StepView>
    );
}

function TrustStep({trust, navigation}: Pick<Props, 'navigation'> & {trust: TrustState}) {
    const intl = useIntl();
    if (!trust.isVerified) {
        return (
            <Choices
                hasOtherVerifiedDevices={trust.hasOtherVerifiedDevices}
                onEnterRecoveryKey={() => navigation.navigate('EnterRecoveryKey')}
                onResetIdentity={() => navigation.navigate('ResetIdentity')}
            />
        );
    }
    if (isFirstDevice(trust)) {
        return (
            <StepView
                icon='shield-key-outline'
                title={intl.formatMessage({id: 'verify_device.first.title', defaultMessage: 'This is your first device'})}
                description={intl.formatMessage({id: 'verify_device.first.description', defaultMessage: 'It is verified already. Set up a recovery key now, so that you keep your messages if you lose this device or sign out.'})}
            >
                <Button
                    label={intl.formatMessage({id: 'verify_device.first.set_up', defaultMessage: 'Set up recovery key'})}
                    onPress={() => navigation.navigate('SetUpRecoveryKey')}
                />
            </StepView>
        );
    }
    return (
        <StepView
            icon='shield-check'
            tone='success'
            title={intl.formatMessage(VERIFICATION_MESSAGES.verified)}
            description={intl.formatMessage({id: 'verify_device.verified.description', defaultMessage: 'This device can read your encrypted messages, and other people can see that it is yours.'})}
        >
            <Button
                label={intl.formatMessage(VERIFICATION_MESSAGES.done)}
                onPress={() => navigation.goBack()}
            />
        </StepView>
    );
}

export default function VerifyDevice({navigation}: Props) {
    const intl = useIntl();
    const {store} = useSession();
    const trust = useStore(store, (state) => state.trust);
    const isFlowDone = useStore(store, (state) => state.verification?.step.name === 'done');
    const canSkip = !trust?.isVerified || isFirstDevice(trust);
    const title = intl.formatMessage({id: 'verify_device.title', defaultMessage: 'Verify this device'});
    useEffect(() => navigation.setOptions({title}), [navigation, title]);

    // `VerificationDialog` announces the success.
    useEffect(() => {
        if (isFlowDone) {
            navigation.popToTop();
        }
    }, [isFlowDone, navigation]);

    return (
        <View
            style={styles.screen}
            testID='verify_device.screen'
        >
            <Header
                title={title}
                actions={canSkip && (
                    <Button
                        variant='link'
                        size='compact'
                        label={intl.formatMessage({id: 'verify_device.skip', defaultMessage: 'Skip'})}
                        onPress={() => navigation.goBack()}
                    />
                )}
            />
            {trust ? (
                <TrustStep
                    trust={trust}
                    navigation={navigation}
                />
            ) : <TrustPending />}
        </View>
    );
}
