import {useState} from 'react';
import {useIntl} from 'react-intl';

import {signOut} from '@actions/remote/session';
import Banner from '@components/banner';
import Button from '@components/button';
import SignInFrame from '@components/sign_in_frame';
import SignOutDialog from '@components/sign_out_dialog';
import {useRuntime} from '@context/runtime';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import PasswordForm from './password_form';

import type {Homeserver} from '@typings/accounts';
import type {SignOutReason} from '@typings/runtime';

type Props = {
    server: Homeserver;
    reason?: SignOutReason;

    /** Set while the device holds the data of this user, who alone can sign in. */
    userId?: string;
};

export default function SignIn({server, reason, userId}: Props) {
    const intl = useIntl();
    const runtime = useRuntime();
    const [isSignOutOpen, setIsSignOutOpen] = useState(false);

    return (
        <SignInFrame
            title={intl.formatMessage({id: 'sign_in.title', defaultMessage: 'Sign in'})}
            subtitle={intl.formatMessage({id: 'sign_in.subtitle', defaultMessage: 'Use your account at {serverName}'}, {serverName: server.name})}
            reason={reason}
        >
            {server.supportsPassword ? <PasswordForm userId={userId} /> : (
                <Banner message={intl.formatMessage({id: 'sign_in.no_password', defaultMessage: 'This server does not accept passwords. Ask your administrator how to sign in.'})} />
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
            {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
        </SignInFrame>
    );
}
