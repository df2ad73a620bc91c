import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Avatar, {getAvatarRadius, type AvatarProps} from '@components/avatar';
import Icon from '@components/icon';
import Menu from '@components/menu';
import Spinner from '@components/spinner';
import Touchable from '@components/touchable';
import {createStylesHook} from '@context/theme';
import PickerFeedback from '@files/components/picker_feedback';
import {canTakePhotos, useFilePicker} from '@files/hooks/file_picker';
import {useAction} from '@hooks/action';
import {useMenuAnchor} from '@hooks/menu_anchor';

import type {MenuItem} from '@components/menu/menu_items';
import type {PickedFile, PickerSource} from '@typings/platform/files';
import type {ActionResult} from '@utils/errors';

type Props = AvatarProps & {
    label: string;

    /** Removes the avatar if there is no `picture`. */
    changeAvatar: (picture?: PickedFile) => Promise<ActionResult>;
};

const useStyles = createStylesHook((theme) => ({

    // The button overlays the avatar, because initials inside it would be visible text that its label lacks.
    button: {outlineOffset: 2},
    progress: {alignItems: 'center', justifyContent: 'center', backgroundColor: theme.scrim},
    badge: {
        position: 'absolute',
        end: -6,
        bottom: -6,
        padding: 3,
        borderWidth: 2,
        borderColor: theme.surface,
        borderRadius: 12,
        backgroundColor: theme.accent,
    },
}));

export default function AvatarEditor({label, changeAvatar, ...avatar}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const picker = useFilePicker();
    const change = useAction(changeAvatar);
    const {anchorRef, position, openMenu, closeMenu} = useMenuAnchor();
    const shape = {borderRadius: getAvatarRadius(avatar.size)};

    const pickAvatar = async (source: PickerSource) => {
        const [picture] = await picker.openPicker(source);
        if (picture) {
            await change.run(picture).finally(picture.release);
        }
    };

    const items: Array<MenuItem | false> = [
        {
            icon: 'image-outline',
            label: intl.formatMessage({id: 'files.avatar.choose', defaultMessage: 'Choose a picture'}),
            onPress: () => void pickAvatar('library_photo'),
        },
        canTakePhotos() && {
            icon: 'camera-outline',
            label: intl.formatMessage({id: 'files.avatar.take', defaultMessage: 'Take a photo'}),
            onPress: () => void pickAvatar('camera'),
        },
        avatar.avatarUrl !== undefined && {
            icon: 'trash-can-outline',
            label: intl.formatMessage({id: 'files.avatar.remove', defaultMessage: 'Remove picture'}),
            isDestructive: true,
            onPress: () => void change.run(),
        },
    ];

    return (
        <>
            <View>
                <Avatar {...avatar} />
                <Touchable
                    ref={anchorRef}
                    role='button'
                    aria-label={label}
                    aria-expanded={position !== undefined}
                    aria-busy={change.isPending}
                    disabled={change.isPending}
                    onPress={openMenu}
                    style={[StyleSheet.absoluteFill, styles.button, shape]}
                >
                    {change.isPending && (
                        <View style={[StyleSheet.absoluteFill, styles.progress, shape]}><Spinner color='onAccent' /></View>
                    )}
                    <View style={styles.badge}>
                        <Icon
                            name='camera'
                            size={14}
                            color='onAccent'
                        />
                    </View>
                </Touchable>
            </View>
            {position && (
                <Menu
                    label={label}
                    items={items.filter((item) => item !== false)}
                    position={position}
                    onClose={closeMenu}
                />
            )}
            <PickerFeedback {...picker} />
            <PickerFeedback
                errorMessage={change.errorMessage}
                clearError={change.clearError}
            />
        </>
    );
}
