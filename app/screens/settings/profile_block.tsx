import {StyleSheet, View} from 'react-native';

import {fetchProfile} from '@actions/remote/users';
import {parseUserId} from '@chancery/protocol/identifiers';
import Avatar from '@components/avatar';
import Text from '@components/text';
import {useSession} from '@context/session';
import {useRemoteQuery} from '@hooks/remote_query';

const styles = StyleSheet.create({
    block: {flexDirection: 'row', alignItems: 'center', gap: 16, padding: 16},
    texts: {flex: 1},
});

export default function ProfileBlock() {
    const session = useSession();
    const {userId} = session.account;
    const {data: profile} = useRemoteQuery(['profile', userId], () => fetchProfile(session, userId));
    const name = profile?.displayName ?? parseUserId(userId)?.localpart ?? userId;

    return (
        <View style={styles.block}>
            <Avatar
                name={name}
                size={56}
            />
            <View style={styles.texts}>
                <Text
                    variant='header'
                    color='headerText'
                    numberOfLines={3}
                >
                    {name}
                </Text>
                <Text
                    variant='secondary'
                    color='secondaryText'
                    selectable={true}
                >
                    {userId}
                </Text>
            </View>
        </View>
    );
}
