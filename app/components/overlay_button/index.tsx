import Icon, {type IconName} from '@components/icon';
import Text from '@components/text';
import Touchable from '@components/touchable';
import {MIN_TARGET_SIZE} from '@constants/layout';
import {CAMERA_COLORS} from '@constants/theme';
import {createStylesHook} from '@context/theme';

type Props = {
    label: string;

    /** Replaces the visible label. */
    icon?: IconName;
    onPress: () => void;
};

const useStyles = createStylesHook((theme) => ({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: MIN_TARGET_SIZE / 2,
        backgroundColor: CAMERA_COLORS.control,
        outlineColor: theme.onAccent,
    },
    activeButton: {backgroundColor: CAMERA_COLORS.activeControl},
    label: {paddingHorizontal: 20, paddingVertical: 8, textAlign: 'center'},
}));

/** A button that is legible on a camera preview or a picture. */
export default function OverlayButton({label, icon, onPress}: Props) {
    const styles = useStyles();
    return (
        <Touchable
            role='button'
            aria-label={label}
            onPress={onPress}
            style={styles.button}
            activeStyle={styles.activeButton}
        >
            {icon ? (
                <Icon
                    name={icon}
                    color='onAccent'
                />
            ) : (
                <Text
                    variant='secondaryStrong'
                    color='onAccent'
                    style={styles.label}
                >
                    {label}
                </Text>
            )}
        </Touchable>
    );
}
