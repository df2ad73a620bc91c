import {createContext, use, type PropsWithChildren} from 'react';
import {Platform, StyleSheet, type StyleProp, type TextProps, type TextStyle} from 'react-native';

import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {useSystemFontScale} from '@hooks/system_font_scale';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

const FontScaleContext = createContext(1);

export function FontScaleProvider({children}: PropsWithChildren) {
    return <FontScaleContext value={useSystemFontScale()}>{children}</FontScaleContext>;
}

export function useFontScale(): number {
    return use(FontScaleContext);
}

/** True if text is so large that it needs the width of its row to itself. */
export function useHasLargeText(): boolean {
    return useFontScale() > MAX_BAR_FONT_SCALE;
}

/** Returns the factor by which a container of fixed width grows with its text. */
export function useContainerScale(): number {
    return Math.max(1, Math.min(useFontScale(), MAX_BAR_FONT_SCALE));
}

/** Applies the font scale to `style` in browsers. Phones do that natively. */
export function useScaledTextStyle(style: StyleProp<TextStyle>, props: ScalingProps): StyleProp<TextStyle> {
    const scale = Math.min(useFontScale(), props.maxFontSizeMultiplier ?? Infinity);
    if (Platform.OS !== 'web' || scale === 1 || props.allowFontScaling === false) {
        return style;
    }

    const {fontSize, lineHeight} = StyleSheet.flatten(style) ?? {};
    return [style, {fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale}];
}
