import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import IconButton from '@components/icon_button';
import Text from '@components/text';
import UserIdText from '@components/user_id_text';
import {useHasLargeText} from '@context/font_scale';
import {useSession} from '@context/session';
import {changeProfileAvatar} from '@files/actions/avatars';
import AvatarEditor from '@files/components/avatar_editor';

import {useOwnProfile} from './account_queries';
import ProfileNameDialog from './profile_name_dialog';

import type {PickedFile} from '@typings/platform/files';

const styles = StyleSheet.create({
    block: {flexDirection: 'row', alignItems: 'center', padding: 16, paddingEnd: 4},
    stackedBlock: {flexDirection: 'column', alignItems: 'flex-start', gap: 12},
    texts: {flex: 1, marginStart: 16},
    stackedTexts: {alignSelf: 'stretch'},
    stackedButton: {position: 'absolute', top: 22, end: 4},
});

export default function ProfileBlock() {
    const intl = useIntl();
    const session = useSession();
    const hasLargeText = useHasLargeText();
    const {userId} = session.account;
    const [isEditing, setIsEditing] = useState(false);
    const {name, avatarUrl, refetch} = useOwnProfile();

    const changeAvatar = async (picture?: PickedFile) => {
        const result = await changeProfileAvatar(session, picture);
        await refetch();
        return result;
    };

    return (
        <View style={[styles.block, hasLargeText && styles.stackedBlock]}>
            <AvatarEditor
                label={intl.formatMessage({id: 'settings.change_avatar', defaultMessage: 'Change profile picture'})}
                name={name}
                avatarUrl={avatarUrl}
                size={56}
                changeAvatar={changeAvatar}
            />
            <View style={hasLargeText ? styles.stackedTexts : styles.texts}>
                <Text
                    variant='header'
                    color='headerText'
                    numberOfLines={3}
                >
                    {name}
                </Text>
                <UserIdText
                    userId={userId}
                    selectable={true}
                />
            </View>
            <View style={hasLargeText && styles.stackedButton}>
                <IconButton
                    icon='pencil-outline'
                    variant='muted'
                    label={intl.formatMessage({id: 'settings.change_name', defaultMessage: 'Change name'})}
                    onPress={() => setIsEditing(true)}
                />
            </View>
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
