import {useIntl} from 'react-intl';

import IconButton from '@components/icon_button';
import Menu from '@components/menu';
import {useMenuAnchor} from '@hooks/menu_anchor';
import {useOpenScreen} from '@hooks/open_screen';

import type {MenuItem} from '@components/menu/menu_items';

export default function NewConversationButton() {
    const intl = useIntl();
    const openScreen = useOpenScreen();
    const {anchorRef, position, openMenu, closeMenu} = useMenuAnchor();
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
            icon: 'pound',
            label: intl.formatMessage({id: 'room_list.join_room', defaultMessage: 'Join by address'}),
            onPress: () => openScreen('JoinRoom'),
        },
    ];

    return (
        <>
            <IconButton
                ref={anchorRef}
                icon='plus'
                label={label}
                aria-expanded={position !== undefined}
                onPress={openMenu}
            />
            {position && (
                <Menu
                    label={label}
                    items={items}
                    position={position}
                    onClose={closeMenu}
                />
            )}
        </>
    );
}
