import {useState} from 'react';
import {useIntl} from 'react-intl';

import Banner from '@components/banner';
import Dialog from '@components/dialog';
import {useAction} from '@hooks/action';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import type {ActionResult} from '@utils/errors';
import type {ReactNode} from 'react';

export type Confirmation = {
    title: string;
    message: string;
    confirmLabel: string;
    isDestructive?: boolean;
};

type Props = Confirmation & {
    onConfirm: () => Promise<ActionResult>;
    onClose: () => void;
    children?: ReactNode;
};

/** Asks before running `onConfirm`. It closes on success, and shows a failure even if it was dismissed while the action ran. */
export default function ConfirmationDialog({title, message, confirmLabel, isDestructive = false, onConfirm, onClose, children}: Props) {
    const intl = useIntl();
    const {run, isPending, errorMessage} = useAction(onConfirm);
    const [isDismissed, setIsDismissed] = useState(false);

    const confirmAction = async () => {
        const {error} = await run();
        if (error) {
            setIsDismissed(false);
        } else {
            onClose();
        }
    };

    if (isDismissed) {
        return null;
    }
    return (
        <Dialog
            title={title}
            message={message}
            action={{
                label: confirmLabel,
                variant: isDestructive ? 'danger' : 'primary',
                isLoading: isPending,
                onPress: () => void confirmAction(),
            }}
            closeLabel={intl.formatMessage(isPending ? COMMON_MESSAGES.close : COMMON_MESSAGES.cancel)}
            onClose={isPending ? () => setIsDismissed(true) : onClose}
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
