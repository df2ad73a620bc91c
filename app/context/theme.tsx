import {createContext, use, type PropsWithChildren} from 'react';
import {StyleSheet, useColorScheme, type TextStyle, type ViewStyle} from 'react-native';

import {DARK_THEME, LIGHT_THEME, type Theme} from '@constants/theme';

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({children}: PropsWithChildren) {
    const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
    return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** For a screen that is dark in either theme. */
export function DarkThemeProvider({children}: PropsWithChildren) {
    return <ThemeContext value={DARK_THEME}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
    return use(ThemeContext);
}

/** Returns a hook for a component's style sheet. `buildStyles` runs once per theme. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle>>(buildStyles: (theme: Theme) => Styles) {
    const cache = new Map<Theme, Readonly<Styles>>();

    return function useStyles(): Readonly<Styles> {
        const theme = useTheme();
        const styles = cache.get(theme) ?? StyleSheet.create(buildStyles(theme));
        cache.set(theme, styles);
        return styles;
    };
}
