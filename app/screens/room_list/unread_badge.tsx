import {useIntl, type IntlShape} from 'react-intl';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import Badge from '@components/badge';

import type {RoomListRow} from '@typings/rooms';

type Props = {
    room: RoomListRow;
    style: StyleProp<ViewStyle>;
};

function formatUnreadLabel(intl: IntlShape, {unreadCount: count, isCountPartial}: RoomListRow): string {
    if (count === 0) {
        return intl.formatMessage({id: 'room_list.marked_unread', defaultMessage: 'Marked as unread'});
    }
    return isCountPartial ?
            intl.formatMessage({id: 'room_list.unread.partial', defaultMessage: 'At least {count, number} unread'}, {count}) :
            intl.formatMessage({id: 'room_list.unread', defaultMessage: '{count, number} unread'}, {count});
}

export default function UnreadBadge({room, style}: Props) {
    const intl = useIntl();
    return (
        <View
            role='img'
            aria-label={formatUnreadLabel(intl, room)}
            style={style}
        >
            <Badge
                count={room.unreadCount}
                isLowerBound={room.isCountPartial}
                isMuted={!room.needsAttention}
            />
        </View>
    );
}
