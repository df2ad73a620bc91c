import {useIntl} from 'react-intl';

import {setPreference, unmuteRoom} from '@actions/local/preferences';
import {markRoomRead} from '@actions/local/receipts';
import Menu from '@components/menu';
import {useSession} from '@context/session';
import {formatRoomName} from '@i18n/room_text';

import {isRoomUnread} from './room_order';

import type {MenuItem} from '@components/menu/menu_items';
import type {MenuPosition} from '@hooks/menu_anchor';
import type {RoomListRow} from '@typings/rooms';

type Props = {
    room: RoomListRow;
    position: MenuPosition;
    onClose: () => void;
};

export default function RoomMenu({room, position, onClose}: Props) {
    const {roomId, isFavourite} = room;
    const intl = useIntl();
    const session = useSession();
    const isUnread = isRoomUnread(room);
    const isMuted = room.notificationLevel === 'muted';

    const items: MenuItem[] = [
        {
            icon: isUnread ? 'message-check-outline' : 'message-badge-outline',
            label: isUnread ?
                    intl.formatMessage({id: 'room_list.mark_read', defaultMessage: 'Mark as read'}) :
                    intl.formatMessage({id: 'room_list.mark_unread', defaultMessage: 'Mark as unread'}),
            onPress: () => void (isUnread ? markRoomRead(session, roomId) : setPreference(session, 'isMarkedUnread', true, roomId)),
        },
        {
            icon: isFavourite ? 'star-off-outline' : 'star-outline',
            label: isFavourite ?
                    intl.formatMessage({id: 'room_list.remove_favourite', defaultMessage: 'Remove from favourites'}) :
                    intl.formatMessage({id: 'room_list.add_favourite', defaultMessage: 'Add to favourites'}),
            onPress: () => void setPreference(session, 'isFavourite', !isFavourite, roomId),
        },
        {
            icon: isMuted ? 'bell-outline' : 'bell-off-outline',
            label: isMuted ?
                    intl.formatMessage({id: 'room_list.unmute', defaultMessage: 'Unmute'}) :
                    intl.formatMessage({id: 'room_list.mute', defaultMessage: 'Mute'}),
            onPress: () => void (isMuted ? unmuteRoom(session, roomId) : setPreference(session, 'notificationLevel', 'muted', roomId)),
        },
    ];

    return (
        <Menu
            label={formatRoomName(intl, room)}
            items={items}
            position={position}
            onClose={onClose}
        />
    );
}
