import {useIntl} from 'react-intl';

import {signOut} from '@actions/remote/session';
import Banner from '@components/banner';
import Dialog from '@components/dialog';
import {useRuntime} from '@context/runtime';
import {useAction} from '@hooks/action';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import type {ReactNode} from 'react';

type Props = {
    onClose: () => void;

    /** Warnings about what would be lost. */
    children?: ReactNode;
};

export default function SignOutDialog({onClose, children}: Props) {
    const intl = useIntl();
    const runtime = useRuntime();
    const {run, isPending, errorMessage} = useAction(signOut);

    return (
        <Dialog
            title={intl.formatMessage({id: 'sign_out.title', defaultMessage: 'Sign out of Chancery?'})}
            message={intl.formatMessage({id: 'sign_out.message', defaultMessage: 'Your messages and encryption keys will be removed from this device.'})}
            action={{
                label: intl.formatMessage(COMMON_MESSAGES.signOut),
                variant: 'danger',
                isLoading: isPending,
                onPress: () => void run(runtime),
            }}
            onClose={onClose}
        >
            {children}
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
        </Dialog>
    );
}
