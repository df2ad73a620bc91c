import {useIntl} from 'react-intl';

import Button from '@components/button';
import EmptyState from '@components/empty_state';
import {useIsGuest} from '@hooks/is_guest';
import {useOpenScreen} from '@hooks/open_screen';

export default function NoConversations() {
    const intl = useIntl();
    const openScreen = useOpenScreen();
    const isGuest = useIsGuest();
    const title = intl.formatMessage({id: 'room_list.empty.title', defaultMessage: 'No conversations yet'});

    if (isGuest) {
        return (
            <EmptyState
                icon='forum-outline'
                title={title}
                description={intl.formatMessage({id: 'room_list.empty.guest', defaultMessage: "You're a guest here. Rooms appear when someone invites you."})}
            />
        );
    }
    return (
        <EmptyState
            icon='forum-outline'
            title={title}
            description={intl.formatMessage({id: 'room_list.empty.description', defaultMessage: 'Message a colleague, or create a room for your team.'})}
        >
            <Button
                label={intl.formatMessage({id: 'room_list.empty.start_chat', defaultMessage: 'Start chat'})}
                onPress={() => openScreen('NewDirectMessage')}
            />
        </EmptyState>
    );
}
