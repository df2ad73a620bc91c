import tinycolor from 'tinycolor2';
import {describe, expect, it} from 'vitest';

import {AVATAR_COLORS, DARK_THEME, LIGHT_THEME, type ThemeColor} from './theme';

const MIN_CONTRAST = 4.5;
const MIN_NON_TEXT_CONTRAST = 3;
const SURFACES: ThemeColor[] = ['surface', 'raisedSurface', 'header', 'tabBar', 'selectedRow', 'timeline', 'otherBubble', 'accentTint'];
const TEXT_COLORS: ThemeColor[] = ['text', 'secondaryText', 'headerText', 'link', 'errorText', 'successText'];
const COLOR_PAIRS: ThemeColor[][] = [
    ...TEXT_COLORS.flatMap((foreground) => SURFACES.map((background) => [foreground, background])),
    ['errorText', 'errorTint'],
    ['successText', 'successTint'],
    ['onAccent', 'accent'],
    ['onAccent', 'activeAccent'],
    ['onAccent', 'danger'],
    ['onAccent', 'success'],
    ['onAccent', 'activeDanger'],
    ['ownBubbleText', 'ownBubble'],
    ['ownBubbleText', 'unsentBubble'],
    ['surface', 'text'],
];

describe.each([['light', LIGHT_THEME], ['dark', DARK_THEME]])('%s theme', (_name, theme) => {
    it.each(COLOR_PAIRS)('%s on %s meets WCAG AA', (foreground, background) => {
        expect(tinycolor.readability(theme[foreground], theme[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    it.each(SURFACES)('fieldBorder on %s meets WCAG AA', (background) => {
        expect(tinycolor.readability(theme.fieldBorder, theme[background])).toBeGreaterThanOrEqual(MIN_NON_TEXT_CONTRAST);
    });

    it.each(AVATAR_COLORS)('initials on the avatar colour %s meet WCAG AA', (background) => {
        expect(tinycolor.readability(theme.onAccent, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
});
