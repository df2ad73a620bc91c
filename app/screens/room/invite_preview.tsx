import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import Avatar from '@components/avatar';
import InviteActions from '@components/invite_actions';
import Text from '@components/text';
import UserIdText from '@components/user_id_text';
import {formatInvitation, formatRoomName} from '@i18n/room_text';

import type {Room} from '@typings/rooms';

type Props = {
    room: Room;
    onDeclined: () => void;
};

const styles = StyleSheet.create({
    screen: {flex: 1},
    column: {flexGrow: 1, alignSelf: 'center', justifyContent: 'center', width: '100%', maxWidth: 448, gap: 16, padding: 24},
    avatar: {alignSelf: 'center'},
    centered: {textAlign: 'center'},
});

export default function InvitePreview({room, onDeclined}: Props) {
    const intl = useIntl();
    return (
        <SafeAreaView
            edges={['bottom']}
            style={styles.screen}
        >
            <ScrollView contentContainerStyle={styles.column}>
                <View style={styles.avatar}>
                    <Avatar
                        name={room.name}
                        avatarUrl={room.avatarUrl}
                        size={80}
                    />
                </View>
                <Text
                    variant='title'
                    color='headerText'
                    style={styles.centered}
                >
                    {formatRoomName(intl, room)}
                </Text>
                {Boolean(room.topic) && <Text style={styles.centered}>{room.topic}</Text>}
                <View>
                    <Text
                        color='secondaryText'
                        style={styles.centered}
                    >
                        {formatInvitation(intl, room)}
                    </Text>
                    {room.inviter && (
                        <UserIdText
                            userId={room.inviter.userId}
                            style={styles.centered}
                        />
                    )}
                </View>
                <InviteActions
                    roomId={room.roomId}
                    onDeclined={onDeclined}
                />
            </ScrollView>
        </SafeAreaView>
    );
}
