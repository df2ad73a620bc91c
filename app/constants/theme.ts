import tinycolor from 'tinycolor2';

const LIGHT_PALETTE = {
    surface: '#ffffff',
    raisedSurface: '#ffffff',
    text: '#3f4350',
    secondaryText: '#62656f',
    header: '#ececec',
    headerText: '#1f2228',
    tabBar: '#edecec',
    selectedRow: '#e8eaed',
    divider: '#dedede',
    fieldBorder: '#82858e',
    accent: '#1c58d9',
    danger: '#b92f33',
    success: '#17704b',
    link: '#1c58d9',
    errorText: '#b92f33',
    successText: '#17704b',
    highlight: '#7ff0f0',
    timeline: '#f4f4f4',
    ownBubble: '#7fdf71',
    ownBubbleText: '#111111',
    otherBubble: '#ffffff',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
    surface: '#181818',
    raisedSurface: '#232323',
    text: '#dfdfdf',
    secondaryText: '#a3a3a3',
    header: '#111111',
    headerText: '#dfdfdf',
    tabBar: '#232323',
    selectedRow: '#2a2a2a',
    divider: '#2b2a2a',
    fieldBorder: '#787878',
    accent: '#386bd9',
    danger: '#c23b3f',
    success: '#1b8458',
    link: '#7ba1f2',
    errorText: '#ff7b7b',
    successText: '#3db887',
    highlight: '#0b5c5c',
    timeline: '#181818',
    ownBubble: '#386bd9',
    ownBubbleText: '#ffffff',
    otherBubble: '#2c2c2c',
};

export const AVATAR_COLORS = ['#3d63b8', '#1f7a74', '#4d7a2e', '#96620f', '#b5502f', '#ad3f6b', '#7a52b3', '#56687f'];

/** Scanners expect dark modules on a light ground, in either theme. */
export const QR_CODE_COLORS = {foreground: '#000000', background: '#ffffff'};

/** What is drawn over a camera preview, in either theme. */
export const CAMERA_COLORS = {backdrop: '#000000', mask: '#00000099', frame: '#3db887', control: '#3f4350', activeControl: '#62656f'};

function applyAlpha(color: string, alpha: number): string {
    return tinycolor(color).setAlpha(alpha).toRgbString();
}

function buildTheme(palette: typeof LIGHT_PALETTE, isDark: boolean) {
    return {
        ...palette,
        isDark,

        /** Text and icons on `accent`, `danger`, `success` and `AVATAR_COLORS`. */
        onAccent: '#ffffff',
        activeAccent: tinycolor(palette.accent).darken(7).toHexString(),
        activeDanger: tinycolor(palette.danger).darken(7).toHexString(),
        accentTint: tinycolor.mix(palette.surface, palette.link, 8).toHexString(),
        errorTint: tinycolor.mix(palette.surface, palette.errorText, 8).toHexString(),
        successTint: tinycolor.mix(palette.surface, palette.successText, 8).toHexString(),
        unsentBubble: tinycolor.mix(palette.timeline, palette.ownBubble, 45).toHexString(),
        bubbleInset: applyAlpha('#000000', isDark ? 0.24 : 0.07),
        hoverFill: applyAlpha(palette.text, 0.04),
        fill: applyAlpha(palette.text, 0.08),
        border: applyAlpha(palette.text, 0.16),
        scrim: applyAlpha('#000000', 0.5),
    };
}

export type Theme = ReturnType<typeof buildTheme>;
export type ThemeColor = Exclude<keyof Theme, 'isDark'>;

export const LIGHT_THEME = buildTheme(LIGHT_PALETTE, false);
export const DARK_THEME = buildTheme(DARK_PALETTE, true);
