import {View} from 'react-native';

import Icon, {type IconName} from '@components/icon';
import Spinner from '@components/spinner';
import Text from '@components/text';
import Touchable, {type TouchableProps} from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {useHasLargeText} from '@context/font_scale';
import {createStylesHook} from '@context/theme';

const LABEL_COLORS = {primary: 'onAccent', danger: 'onAccent', secondary: 'text', link: 'link', dangerLink: 'errorText'} as const;

type Props = Pick<TouchableProps, 'aria-label' | 'disabled' | 'onPress' | 'style' | 'testID'> & {
    label: string;
    variant?: keyof typeof LABEL_COLORS;
    size?: 'regular' | 'compact';
    icon?: IconName;
    isLoading?: boolean;
};

const useStyles = createStylesHook((theme) => ({
    base: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, borderRadius: RADIUS.control},
    regular: {minHeight: 48, paddingHorizontal: 24, paddingVertical: 8},
    compact: {paddingHorizontal: 12, paddingVertical: 8},
    narrowPadding: {paddingHorizontal: 12},
    label: {flexShrink: 1, textAlign: 'center'},
    disabled: {backgroundColor: theme.fill},
}));

const useVariantStyles = createStylesHook((theme) => ({
    primary: {backgroundColor: theme.accent, outlineOffset: 2},
    danger: {backgroundColor: theme.danger, outlineOffset: 2},
    secondary: {borderWidth: 1, borderColor: theme.border},
    link: {},
    dangerLink: {},
}));

const useActiveStyles = createStylesHook((theme) => ({
    primary: {backgroundColor: theme.activeAccent},
    danger: {backgroundColor: theme.activeDanger},
    secondary: {backgroundColor: theme.fill},
    link: {backgroundColor: theme.fill},
    dangerLink: {backgroundColor: theme.errorTint},
}));

export default function Button({label, variant = 'primary', size = 'regular', icon, isLoading = false, disabled, style, ...props}: Props) {
    const styles = useStyles();
    const variantStyle = useVariantStyles()[variant];
    const activeStyle = useActiveStyles()[variant];
    const sizeStyle = [styles[size], useHasLargeText() && styles.narrowPadding];
    const color = disabled ? 'secondaryText' : LABEL_COLORS[variant];

    return (
        <Touchable
            aria-label={label}
            {...props}
            role='button'
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            style={[styles.base, sizeStyle, variantStyle, disabled && styles.disabled, style]}
            activeStyle={activeStyle}
        >
            {isLoading && <View aria-hidden={true}><Spinner color={color} /></View>}
            {icon && !isLoading && (
                <Icon
                    name={icon}
                    size={20}
                    color={color}
                />
            )}
            <Text
                variant={size === 'regular' ? 'bodyStrong' : 'secondaryStrong'}
                color={color}
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}
