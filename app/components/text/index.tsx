import {Platform, StyleSheet, Text as NativeText, type TextProps} from 'react-native';

import {TYPOGRAPHY, type TextVariant} from '@constants/typography';
import {useScaledTextStyle} from '@context/font_scale';
import {useTheme} from '@context/theme';

import type {ThemeColor} from '@constants/theme';

type Props = TextProps & {
    variant?: TextVariant;
    color?: ThemeColor;
};

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const styles = StyleSheet.create({

    // These are the defaults on phones. With a browser's, a long word would overflow its row.
    text: Platform.select({web: {flexShrink: 0, minWidth: 0}, default: {}}),
});

export default function Text({variant = 'body', color = 'text', style, ...props}: Props) {
    const theme = useTheme();
    const scaledStyle = useScaledTextStyle([styles.text, variantStyles[variant], {color: theme[color]}, style], props);
    return (
        <NativeText
            {...props}
            style={scaledStyle}
        />
    );
}
