import {useState} from 'react';
import {useIntl} from 'react-intl';

import Button from '@components/button';
import SignInFrame from '@components/sign_in_frame';
import {SIGN_IN_MESSAGES} from '@i18n/sign_in_messages';

import CodeForm from './code_form';
import NewPasswordForm from './new_password_form';

import type {CodeLogin} from '@chancery/protocol/sign_in_api';

type Props = {
    initialEmail?: string;
    onBack: () => void;
};

export default function CodeSignIn({initialEmail, onBack}: Props) {
    const intl = useIntl();
    const [verifiedLogin, setVerifiedLogin] = useState<CodeLogin>();

    const heading = verifiedLogin ? {
        title: intl.formatMessage({id: 'code_sign_in.new_password.title', defaultMessage: 'Choose a password'}),
        subtitle: intl.formatMessage({id: 'code_sign_in.new_password.subtitle', defaultMessage: 'Your sign-in was reset, so your old password no longer works.'}),
    } : {
        title: intl.formatMessage({id: 'code_sign_in.title', defaultMessage: 'Use a code'}),
        subtitle: intl.formatMessage({id: 'code_sign_in.subtitle', defaultMessage: 'For people who were invited by e-mail, or whose sign-in was reset.'}),
    };

    return (
        <SignInFrame {...heading}>
            {verifiedLogin ? <NewPasswordForm login={verifiedLogin} /> : (
                <CodeForm
                    initialEmail={initialEmail}
                    onNewPasswordRequired={setVerifiedLogin}
                />
            )}
            <Button
                variant='link'
                size='compact'
                label={intl.formatMessage(SIGN_IN_MESSAGES.back)}
                onPress={onBack}
            />
        </SignInFrame>
    );
}
