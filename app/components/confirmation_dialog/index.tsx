import Banner from '@components/banner';
import Dialog from '@components/dialog';
import {useAction} from '@hooks/action';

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

/** Asks before running `onConfirm`. It stays open while that runs and to show a failure, and closes on success. */
export default function ConfirmationDialog({title, message, confirmLabel, isDestructive = false, onConfirm, onClose, children}: Props) {
    const {run, isPending, errorMessage} = useAction(onConfirm);

    const confirmAction = async () => {
        const {error} = await run();
        if (!error) {
            onClose();
        }
    };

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
            isLocked={isPending}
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
