import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {refreshLoginOptions, signOut} from '@actions/remote/session';
import Banner from '@components/banner';
import Button from '@components/button';
import SignInFrame from '@components/sign_in_frame';
import SignOutDialog from '@components/sign_out_dialog';
import {useRuntime} from '@context/runtime';
import QrSignIn from '@encryption/qr_login/screens/qr_sign_in';
import {useHardwareBack} from '@hooks/hardware_back';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {SIGN_IN_MESSAGES} from '@i18n/sign_in_messages';

import CodeSignIn from './code_sign_in';
import PasswordForm from './password_form';
import ProviderButtons from './provider_buttons';
import SsoProgress from './sso_progress';

import type {SignInState} from '@typings/runtime';

type Props = SignInState & {

    /** Starts on the form for mailed codes, with this address filled in. */
    invitedEmail?: string;
};

export default function SignIn({server, reason, userId, sso, invitedEmail}: Props) {
    const intl = useIntl();
    const runtime = useRuntime();
    const navigation = useNavigation();
    const [isSignOutOpen, setIsSignOutOpen] = useState(false);
    const [selectedMethod, setSelectedMethod] = useState<'mailed_code' | 'qr_code' | undefined>(invitedEmail ? 'mailed_code' : undefined);
    const {providers, supportsPassword, supportsCode} = server;

    useEffect(() => {
        if (reason) {
            void refreshLoginOptions(runtime);
        }
    }, [runtime, reason]);

    // While a device's data is kept for `userId`, leaving this screen would delete it, which needs a confirmation.
    const returnToServerSelect = userId || sso ? undefined : () => signOut(runtime);
    const clearSelectedMethod = () => setSelectedMethod(undefined);
    const goBack = selectedMethod ? clearSelectedMethod : returnToServerSelect;
    useHardwareBack(goBack);
    useEffect(() => navigation.addListener('beforeRemove', (event) => {
        if (selectedMethod || !goBack) {
            event.preventDefault();
        }
        void goBack?.();
    }));

    if (sso) {
        return <SsoProgress sso={sso} />;
    }
    if (selectedMethod === 'qr_code') {
        return <QrSignIn onBack={clearSelectedMethod} />;
    }
    if (selectedMethod === 'mailed_code') {
        return (
            <CodeSignIn
                initialEmail={invitedEmail}
                onBack={clearSelectedMethod}
            />
        );
    }
    return (
        <SignInFrame
            title={intl.formatMessage({id: 'sign_in.title', defaultMessage: 'Sign in'})}
            subtitle={intl.formatMessage({id: 'sign_in.subtitle', defaultMessage: 'Use your account at {serverName}'}, {serverName: server.name})}
            reason={reason}
        >
            {providers.length > 0 && (
                <ProviderButtons
                    providers={providers}
                    hasSeparator={supportsPassword}
                />
            )}
            {supportsPassword && (
                <PasswordForm
                    userId={userId}
                    autoFocus={providers.length === 0}
                />
            )}
            {providers.length === 0 && !supportsPassword && !supportsCode && (
                <Banner message={intl.formatMessage({id: 'sign_in.no_method', defaultMessage: 'Chancery has no way to sign in to this server. Ask your administrator.'})} />
            )}
            <View>
                <Button
                    variant='link'
                    size='compact'
                    label={intl.formatMessage(SIGN_IN_MESSAGES.useQrCode)}
                    onPress={() => setSelectedMethod('qr_code')}
                />
                {supportsCode && (
                    <Button
                        variant='link'
                        size='compact'
                        label={intl.formatMessage({id: 'sign_in.use_code', defaultMessage: 'Sign in with an e-mailed code'})}
                        onPress={() => setSelectedMethod('mailed_code')}
                    />
                )}
                {userId ? (
                    <Button
                        variant='dangerLink'
                        size='compact'
                        label={intl.formatMessage(COMMON_MESSAGES.signOut)}
                        onPress={() => setIsSignOutOpen(true)}
                    />
                ) : (
                    <Button
                        variant='link'
                        size='compact'
                        label={intl.formatMessage({id: 'sign_in.change_server', defaultMessage: 'Use a different server'})}
                        onPress={() => signOut(runtime)}
                    />
                )}
            </View>
            {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
        </SignInFrame>
    );
}
