import {useIntl} from 'react-intl';

import Avatar from '@components/avatar';
import RoomTags from '@components/room_tags';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';
import {formatRoomName} from '@i18n/room_text';
import {isRoomUnread} from '@screens/room_list/room_order';
import UnreadBadge from '@screens/room_list/unread_badge';

import type {RoomListRow} from '@typings/rooms';

type Props = {
    id: string;
    room: RoomListRow;
    isSelected: boolean;
    onPress: () => void;
};

const useStyles = createStylesHook((theme) => ({
    option: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8, borderRadius: RADIUS.menu},
    selected: {backgroundColor: theme.accentTint, outlineStyle: 'solid', outlineWidth: 1},
    name: {flexShrink: 1},
    badge: {marginStart: 'auto'},
}));

export default function SwitcherOption({id, room, isSelected, onPress}: Props) {
    const intl = useIntl();
    const styles = useStyles();

    return (
        <Touchable
            id={id}
            role='option'
            aria-selected={isSelected}
            tabIndex={-1}
            onPress={onPress}
            style={[styles.option, isSelected && styles.selected]}
        >
            <Avatar
                name={room.name}
                avatarUrl={room.avatarUrl}
                size={32}
            />
            <Text
                color='headerText'
                numberOfLines={1}
                style={styles.name}
            >
                {formatRoomName(intl, room)}
            </Text>
            <RoomTags room={room} />
            {isRoomUnread(room) && (
                <UnreadBadge
                    room={room}
                    style={styles.badge}
                />
            )}
        </Touchable>
    );
}
