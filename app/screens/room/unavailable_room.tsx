import {useIntl} from 'react-intl';

import Button from '@components/button';
import EmptyState from '@components/empty_state';

type Props = {
    onClose: () => void;
};

export default function UnavailableRoom({onClose}: Props) {
    const intl = useIntl();
    return (
        <EmptyState
            icon='message-lock-outline'
            title={intl.formatMessage({id: 'room.unavailable.title', defaultMessage: "You're not in this conversation"})}
            description={intl.formatMessage({id: 'room.unavailable.description', defaultMessage: 'To take part, ask one of its members to invite you.'})}
        >
            <Button
                variant='secondary'
                label={intl.formatMessage({id: 'room.unavailable.close', defaultMessage: 'Go to chats'})}
                onPress={onClose}
            />
        </EmptyState>
    );
}
