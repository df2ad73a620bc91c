import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {fetchProfile} from '@actions/remote/users';
import {parseUserId} from '@chancery/protocol/identifiers';
import Avatar from '@components/avatar';
import IconButton from '@components/icon_button';
import Text from '@components/text';
import {useSession} from '@context/session';
import {useRemoteQuery} from '@hooks/remote_query';

import ProfileNameDialog from './profile_name_dialog';

const styles = StyleSheet.create({
    block: {flexDirection: 'row', alignItems: 'center', padding: 16, paddingEnd: 4},
    texts: {flex: 1, marginStart: 16},
});

export default function ProfileBlock() {
    const intl = useIntl();
    const session = useSession();
    const {userId} = session.account;
    const [isEditing, setIsEditing] = useState(false);
    const {data: profile, refetch} = useRemoteQuery(['profile', userId], () => fetchProfile(session, userId));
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
            <IconButton
                icon='pencil-outline'
                variant='muted'
                label={intl.formatMessage({id: 'settings.change_name', defaultMessage: 'Change name'})}
                onPress={() => setIsEditing(true)}
            />
            {isEditing && (
                <ProfileNameDialog
                    currentName={name}
                    onSaved={refetch}
                    onClose={() => setIsEditing(false)}
                />
            )}
        </View>
    );
}
