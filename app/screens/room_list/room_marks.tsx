import {useIntl} from 'react-intl';
import {View} from 'react-native';

import Icon from '@components/icon';
import {createStylesHook} from '@context/theme';

import type {RoomListRow} from '@typings/rooms';

type Props = {
    room: RoomListRow;
    showsUnread: boolean;
};

const useStyles = createStylesHook((theme) => ({
    marks: {flexDirection: 'row', alignItems: 'center', gap: 4, marginStart: 'auto'},
    mention: {padding: 3, borderRadius: 10, backgroundColor: theme.danger},
}));

export default function RoomMarks({room, showsUnread}: Props) {
    const intl = useIntl();
    const styles = useStyles();

    return (
        <View style={styles.marks}>
            {room.notificationLevel === 'muted' && (
                <Icon
                    name='bell-off-outline'
                    size={16}
                    label={intl.formatMessage({id: 'room_list.muted', defaultMessage: 'Muted'})}
                />
            )}
            {room.isFavourite && (
                <Icon
                    name='star'
                    size={16}
                    label={intl.formatMessage({id: 'room_list.favourite', defaultMessage: 'Favourite'})}
                />
            )}
            {showsUnread && room.mentionCount > 0 && (
                <View style={styles.mention}>
                    <Icon
                        name='at'
                        size={14}
                        color='onAccent'
                        label={intl.formatMessage({id: 'room_list.mentions', defaultMessage: '{count, plural, one {# mention} other {# mentions}}'}, {count: room.mentionCount})}
                    />
                </View>
            )}
        </View>
    );
}
