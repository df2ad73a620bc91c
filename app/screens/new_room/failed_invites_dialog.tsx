import {useIntl} from 'react-intl';

import Card from '@components/card';
import Dialog from '@components/dialog';
import OptionRow from '@components/option_row';
import {ERROR_MESSAGES} from '@i18n/error_messages';

import type {CreatedRoom} from '@typings/rooms';

type Props = Pick<CreatedRoom, 'failedInvites'> & {
    onClose: () => void;
};

export default function FailedInvitesDialog({failedInvites, onClose}: Props) {
    const intl = useIntl();
    return (
        <Dialog
            title={intl.formatMessage({id: 'new_room.failed_invites.title', defaultMessage: 'Not everyone was invited'})}
            message={intl.formatMessage({id: 'new_room.failed_invites.message', defaultMessage: 'The room was created without these people.'})}
            closeLabel={intl.formatMessage({id: 'new_room.failed_invites.open_room', defaultMessage: 'Open room'})}
            onClose={onClose}
        >
            <Card>
                {failedInvites.map(({userId, error}) => (
                    <OptionRow
                        key={userId}
                        label={userId}
                        description={intl.formatMessage(ERROR_MESSAGES[error.code])}
                    />
                ))}
            </Card>
        </Dialog>
    );
}
