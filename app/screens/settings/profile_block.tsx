import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {fetchProfile} from '@actions/remote/users';
import {parseUserId} from '@chancery/protocol/identifiers';
import IconButton from '@components/icon_button';
import Text from '@components/text';
import {useSession} from '@context/session';
import {changeProfileAvatar} from '@files/actions/avatars';
import AvatarEditor from '@files/components/avatar_editor';
import {useRemoteQuery} from '@hooks/remote_query';

import ProfileNameDialog from './profile_name_dialog';

import type {PickedFile} from '@typings/platform/files';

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

    const changeAvatar = async (picture?: PickedFile) => {
        const result = await changeProfileAvatar(session, picture);
        await refetch();
        return result;
    };

    return (
        <View style={styles.block}>
            <AvatarEditor
                label={intl.formatMessage({id: 'settings.change_avatar', defaultMessage: 'Change profile picture'})}
                name={name}
                avatarUrl={profile?.avatarUrl}
                size={56}
                changeAvatar={changeAvatar}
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
