import {Platform, StyleSheet, Text as NativeText, type TextProps} from 'react-native';

import {MAX_BAR_FONT_SCALE, TITLE_FONT_SCALE_RATIO, TYPOGRAPHY, type TextVariant} from '@constants/typography';
import {useFontScale, useScaledTextStyle} from '@context/font_scale';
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
    const titleFontScale = Math.max(MAX_BAR_FONT_SCALE, useFontScale() * TITLE_FONT_SCALE_RATIO);
    const textProps = variant === 'title' ? {maxFontSizeMultiplier: titleFontScale, ...props} : props;
    const scaledStyle = useScaledTextStyle([styles.text, variantStyles[variant], {color: theme[color]}, style], textProps);
    return (
        <NativeText
            {...textProps}
            style={scaledStyle}
        />
    );
}
