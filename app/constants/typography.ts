export const TYPOGRAPHY = {
    caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
    captionStrong: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
    secondary: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
    secondaryStrong: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
    body: {fontSize: 16, lineHeight: 24, fontWeight: '400'},
    bodyStrong: {fontSize: 16, lineHeight: 24, fontWeight: '600'},
    header: {fontSize: 18, lineHeight: 24, fontWeight: '600'},
    title: {fontSize: 20, lineHeight: 28, fontWeight: '600'},
    display: {fontSize: 32, lineHeight: 40, fontWeight: '600'},
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Limits the system text scale in headers, tabs and display text, which have no room to reflow. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** Above `MAX_BAR_FONT_SCALE`, titles take this share of the text scale. They stay larger than body text, and long words still fit. */
export const TITLE_FONT_SCALE_RATIO = 0.85;
