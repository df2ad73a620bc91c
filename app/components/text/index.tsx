import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';

import {TYPOGRAPHY, type TextVariant} from '@constants/typography';
import {useTheme} from '@context/theme';

import type {ThemeColor} from '@constants/theme';

type Props = TextProps & {
    variant?: TextVariant;
    color?: ThemeColor;
};

const variantStyles = StyleSheet.create(TYPOGRAPHY);

export default function Text({variant = 'body', color = 'text', style, ...props}: Props) {
    const theme = useTheme();
    return (
        <NativeText
            {...props}
            style={[variantStyles[variant], {color: theme[color]}, style]}
        />
    );
}
