import {useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {enableEncryption} from '@actions/remote/room_settings';
import Card from '@components/card';
import ConfirmationDialog from '@components/confirmation_dialog';
import SwitchRow from '@components/switch_row';
import {useSession} from '@context/session';
import {ROOM_MESSAGES} from '@i18n/room_messages';

import type {RoomDetails} from '@typings/room_details';

type Props = {
    details: RoomDetails;
};

const MESSAGES = defineMessages({
    enabled: {id: 'room_security.encryption.enabled', defaultMessage: "Only members can read messages. This can't be turned off."},
    disabled: {id: 'room_security.encryption.disabled', defaultMessage: "Off: the server can read messages. Once on, it can't be turned off."},
});

export default function EncryptionCard({details: {room, permissions: {canEnableEncryption}}}: Props) {
    const intl = useIntl();
    const session = useSession();
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const unencryptedMessage = canEnableEncryption ? MESSAGES.disabled : ROOM_MESSAGES.roleTooLow;

    return (
        <>
            <Card title={intl.formatMessage({id: 'room_security.encryption', defaultMessage: 'Encryption'})}>
                <SwitchRow
                    icon={room.isEncrypted ? 'lock-outline' : 'lock-open-variant-outline'}
                    label={intl.formatMessage({id: 'room_security.encryption.label', defaultMessage: 'End-to-end encryption'})}
                    description={intl.formatMessage(room.isEncrypted ? MESSAGES.enabled : unencryptedMessage)}
                    value={room.isEncrypted}
                    disabled={room.isEncrypted || !canEnableEncryption}
                    onValueChange={setIsDialogOpen}
                />
            </Card>
            {isDialogOpen && (
                <ConfirmationDialog
                    title={intl.formatMessage({id: 'room_security.encryption.title', defaultMessage: 'Turn on encryption?'})}
                    message={intl.formatMessage({id: 'room_security.encryption.message', defaultMessage: "New messages will be end-to-end encrypted, and this can't be turned off again. Earlier messages stay unencrypted."})}
                    confirmLabel={intl.formatMessage({id: 'room_security.encryption.confirm', defaultMessage: 'Turn on'})}
                    onConfirm={() => enableEncryption(session, room.roomId)}
                    onClose={() => setIsDialogOpen(false)}
                />
            )}
        </>
    );
}
