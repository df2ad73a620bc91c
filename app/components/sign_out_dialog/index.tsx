import {useEffect, useRef, type ReactNode} from 'react';
import {useIntl} from 'react-intl';

import {signOut} from '@actions/remote/session';
import Banner from '@components/banner';
import Dialog from '@components/dialog';
import {useRuntime} from '@context/runtime';
import {useAction} from '@hooks/action';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import type {ActionResult} from '@utils/errors';

type Props = {
    onClose: () => void;

    /** Runs first. After a failure, the person can sign out without it. */
    finishBackup?: () => Promise<ActionResult>;

    /** Warnings about what would be lost. */
    children?: ReactNode;
};

const skipBackup = () => Promise.resolve({data: undefined});

export default function SignOutDialog({onClose, finishBackup = skipBackup, children}: Props) {
    const intl = useIntl();
    const runtime = useRuntime();
    const {run, isPending, errorMessage} = useAction(signOut);
    const backup = useAction(finishBackup);
    const hasBackupFailed = backup.errorCode !== undefined;
    const isOpenRef = useRef(false);

    useEffect(() => {
        isOpenRef.current = true;
        return () => {
            isOpenRef.current = false;
        };
    }, []);

    const confirmSignOut = async () => {
        const isReady = hasBackupFailed || !(await backup.run()).error;
        if (isReady && isOpenRef.current) {
            await run(runtime);
        }
    };

    return (
        <Dialog
            title={intl.formatMessage({id: 'sign_out.title', defaultMessage: 'Sign out of Chancery?'})}
            message={intl.formatMessage({id: 'sign_out.message', defaultMessage: 'Your messages and encryption keys will be removed from this device.'})}
            action={{
                label: hasBackupFailed ?
                        intl.formatMessage({id: 'sign_out.anyway', defaultMessage: 'Sign out anyway'}) :
                        intl.formatMessage(COMMON_MESSAGES.signOut),
                variant: 'danger',
                isLoading: isPending || backup.isPending,
                onPress: () => void confirmSignOut(),
            }}
            onClose={onClose}
        >
            {children}
            {backup.isPending && <Banner message={intl.formatMessage({id: 'sign_out.backing_up', defaultMessage: 'Finishing your message backup…'})} />}
            {hasBackupFailed && (
                <Banner
                    tone='error'
                    message={intl.formatMessage({id: 'sign_out.backup_failed', defaultMessage: "Your message backup couldn't be finished, so you may lose recent messages. Check your connection and try again."})}
                />
            )}
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
        </Dialog>
    );
}
