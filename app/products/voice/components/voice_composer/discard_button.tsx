import {useState} from 'react';
import {useIntl} from 'react-intl';

import ConfirmationDialog from '@components/confirmation_dialog';
import IconButton from '@components/icon_button';
import {useSession} from '@context/session';
import {discardVoiceDraft} from '@voice/actions/drafts';

type Props = {
    roomId: string;
    disabled: boolean;
};

export default function DiscardButton({roomId, disabled}: Props) {
    const intl = useIntl();
    const session = useSession();
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            <IconButton
                icon='trash-can-outline'
                label={intl.formatMessage({id: 'voice.discard', defaultMessage: 'Delete recording'})}
                disabled={disabled}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmationDialog
                    title={intl.formatMessage({id: 'voice.discard.title', defaultMessage: 'Delete this recording?'})}
                    message={intl.formatMessage({id: 'voice.discard.message', defaultMessage: "It has not been sent, and you can't get it back."})}
                    confirmLabel={intl.formatMessage({id: 'voice.discard.confirm', defaultMessage: 'Delete'})}
                    isDestructive={true}
                    onConfirm={() => discardVoiceDraft(session, roomId)}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
