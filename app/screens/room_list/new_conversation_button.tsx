import {useIntl} from 'react-intl';

import MenuButton from '@components/menu_button';
import {useOpenScreen} from '@hooks/open_screen';
import {ROOM_MESSAGES} from '@i18n/room_messages';

import type {MenuItem} from '@components/menu/menu_items';

export default function NewConversationButton() {
    const intl = useIntl();
    const openScreen = useOpenScreen();
    const label = intl.formatMessage({id: 'room_list.new_conversation', defaultMessage: 'New conversation'});
    const items: MenuItem[] = [
        {
            icon: 'account-outline',
            label: intl.formatMessage({id: 'room_list.new_dm', defaultMessage: 'New DM'}),
            onPress: () => openScreen('NewDirectMessage'),
        },
        {
            icon: 'account-group-outline',
            label: intl.formatMessage({id: 'room_list.new_room', defaultMessage: 'New room'}),
            onPress: () => openScreen('NewRoom'),
        },
        {
            icon: 'compass-outline',
            label: intl.formatMessage(ROOM_MESSAGES.directory),
            onPress: () => openScreen('RoomDirectory'),
        },
        {
            icon: 'pound',
            label: intl.formatMessage({id: 'room_list.join_room', defaultMessage: 'Join by address'}),
            onPress: () => openScreen('JoinRoom'),
        },
    ];

    return (
        <MenuButton
            icon='plus'
            label={label}
            items={items}
        />
    );
}
