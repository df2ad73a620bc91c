import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {dismissCallOutcome} from '@calls/actions';
import {useCallHeading, useCallStore} from '@calls/hooks';
import {CALL_MESSAGES} from '@calls/messages';
import EncryptionMark from '@components/encryption_mark';
import Header from '@components/header';
import {DARK_THEME} from '@constants/theme';
import {useSession} from '@context/session';
import {DarkThemeProvider} from '@context/theme';

import Controls from './controls';
import Notices from './notices';
import Outcome from './outcome';
import Stage from './stage';

import type {LocalCall} from '@calls/types';
import type {MainScreenProps} from '@typings/navigation';

const styles = StyleSheet.create({
    screen: {flex: 1, backgroundColor: DARK_THEME.header},
});

function CallHeader({call, onBack}: {call: LocalCall; onBack: () => void}) {
    const {title, status} = useCallHeading(call);
    return (
        <Header
            title={title}
            subtitle={call.outcome ? undefined : status}
            titleAccessory={!call.outcome && <EncryptionMark />}
            onBack={onBack}
        />
    );
}

/** Dark in both themes. Leaving the screen does not end the call. */
export default function Call({navigation}: MainScreenProps<'Call'>) {
    const intl = useIntl();
    const session = useSession();
    const isFocused = useIsFocused();
    const call = useCallStore((state) => state.call);
    const isObsolete = isFocused && !call;

    useEffect(() => navigation.setOptions({title: intl.formatMessage(CALL_MESSAGES.call)}), [intl, navigation]);
    useEffect(() => navigation.addListener('beforeRemove', () => dismissCallOutcome(session)), [navigation, session]);
    useEffect(() => {
        if (isObsolete && navigation.isFocused()) {
            navigation.goBack();
        }
    }, [isObsolete, navigation]);

    return (
        <DarkThemeProvider>
            <View
                style={styles.screen}
                testID='calls.screen'
            >
                {isFocused && <StatusBar style='light' />}
                {call && (
                    <CallHeader
                        call={call}
                        onBack={() => navigation.goBack()}
                    />
                )}
                {call?.outcome && (
                    <Outcome
                        call={call}
                        outcome={call.outcome}
                        onVerify={() => navigation.replace('VerifyDevice')}
                    />
                )}
                {call && !call.outcome && (
                    <>
                        <Notices call={call} />
                        <Stage call={call} />
                        <Controls {...call.localMedia} />
                    </>
                )}
            </View>
        </DarkThemeProvider>
    );
}
