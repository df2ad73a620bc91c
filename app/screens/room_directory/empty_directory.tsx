import {defineMessages, useIntl} from 'react-intl';

import Button from '@components/button';
import EmptyState from '@components/empty_state';

type Props = {
    hasSearchTerm: boolean;
    onCreateRoom: () => void;
};

const NO_ROOM_MESSAGES = defineMessages({
    title: {id: 'room_directory.empty.title', defaultMessage: 'No public rooms yet'},
    description: {id: 'room_directory.empty.description', defaultMessage: 'Rooms that anyone in your organisation can join, or ask to join, are listed here.'},
});

const NO_MATCH_MESSAGES = defineMessages({
    title: {id: 'room_directory.no_match.title', defaultMessage: 'No rooms found'},
    description: {id: 'room_directory.no_match.description', defaultMessage: "Check the spelling. Private rooms aren't listed: ask a member to invite you."},
});

export default function EmptyDirectory({hasSearchTerm, onCreateRoom}: Props) {
    const intl = useIntl();
    const messages = hasSearchTerm ? NO_MATCH_MESSAGES : NO_ROOM_MESSAGES;
    return (
        <EmptyState
            icon='compass-outline'
            title={intl.formatMessage(messages.title)}
            description={intl.formatMessage(messages.description)}
        >
            <Button
                variant='secondary'
                label={intl.formatMessage({id: 'room_directory.new_room', defaultMessage: 'New room'})}
                onPress={onCreateRoom}
            />
        </EmptyState>
    );
}
