import {useState, type ReactNode, type Ref} from 'react';
import {Platform, Pressable, type PressableProps, type Role, type StyleProp, type ViewInstance, type ViewStyle} from 'react-native';

import {MIN_TARGET_SIZE} from '@constants/layout';
import {createStylesHook} from '@context/theme';

export type TouchableProps = Omit<PressableProps, 'children' | 'onPress' | 'role' | 'style'> & {
    role: Role;
    onPress: () => void;
    children?: ReactNode;
    style?: StyleProp<ViewStyle>;

    /** Replaces the default fill of the hovered and pressed states. */
    activeStyle?: StyleProp<ViewStyle>;
    ref?: Ref<ViewInstance>;
};

// React Native Web handles the space bar only for the button role.
const SPACE_ACTIVATED_ROLES = new Set<Role>(Platform.OS === 'web' ? ['checkbox', 'menuitem', 'radio', 'switch', 'tab'] : []);

const useStyles = createStylesHook((theme) => ({
    base: {minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, outlineColor: theme.link, outlineOffset: -2},
    hovered: {backgroundColor: theme.hoverFill},
    pressed: {backgroundColor: theme.fill, opacity: 0.85},
}));

/** The base of every control: minimum target size, hovered and pressed states, and the focus ring's colour. */
export default function Touchable({role, onPress, style, activeStyle, ...props}: TouchableProps) {
    const styles = useStyles();
    const [isHovered, setIsHovered] = useState(false);
    const showsHover = isHovered && !props.disabled;

    const handleKeyDown: PressableProps['onKeyDown'] = (event) => {
        if (event.nativeEvent.key === ' ' && SPACE_ACTIVATED_ROLES.has(role) && !props.disabled) {
            event.preventDefault();
            onPress();
        }
    };

    return (
        <Pressable
            {...props}
            role={role}
            onPress={() => onPress()}
            onKeyDown={handleKeyDown}
            onHoverIn={() => setIsHovered(true)}
            onHoverOut={() => setIsHovered(false)}
            style={({pressed}) => [
                styles.base,
                style,
                showsHover && styles.hovered,
                pressed && styles.pressed,
                (showsHover || pressed) && activeStyle,
            ]}
        />
    );
}
