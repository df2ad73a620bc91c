import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import Banner from '@components/banner';
import FormScrollView from '@components/form_scroll_view';
import Seal from '@components/seal';
import Text from '@components/text';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';

import type {SignOutReason} from '@typings/runtime';
import type {ReactNode} from 'react';

type Props = {
    title: string;
    subtitle: string;
    reason?: SignOutReason;
    children: ReactNode;
};

const REASON_MESSAGES = defineMessages<SignOutReason>({
    expired: {id: 'sign_out_reason.expired', defaultMessage: 'Your sign-in has expired. Sign in again to continue where you left off.'},
    locked: {id: 'sign_out_reason.locked', defaultMessage: 'Your account has been locked. You can sign in again once your administrator unlocks it.'},
    revoked: {id: 'sign_out_reason.revoked', defaultMessage: 'This device was signed out from elsewhere, and its messages were removed from it.'},
    deactivated: {id: 'sign_out_reason.deactivated', defaultMessage: 'Your account has been deactivated. Contact your administrator.'},
});

const styles = StyleSheet.create({
    screen: {flex: 1},
    column: {justifyContent: 'center', maxWidth: 448, padding: 24},
    heading: {alignItems: 'center', gap: 8},
    title: {marginTop: 12, textAlign: 'center'},
    subtitle: {maxWidth: '100%', textAlign: 'center'},
});

export default function SignInFrame({title, subtitle, reason, children}: Props) {
    const intl = useIntl();
    return (
        <SafeAreaView
            edges={['top', 'bottom']}
            style={styles.screen}
        >
            <FormScrollView contentStyle={styles.column}>
                <View style={styles.heading}>
                    <Seal size={72} />
                    <Text
                        role='heading'
                        variant='display'
                        color='headerText'
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        style={styles.title}
                    >
                        {title}
                    </Text>
                    <Text
                        color='secondaryText'
                        style={styles.subtitle}
                    >
                        {subtitle}
                    </Text>
                </View>
                {reason && <Banner message={intl.formatMessage(REASON_MESSAGES[reason])} />}
                {children}
            </FormScrollView>
        </SafeAreaView>
    );
}
