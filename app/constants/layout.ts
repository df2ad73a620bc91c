export const WIDE_LAYOUT_MIN_WIDTH = 768;
export const SIDEBAR_WIDTH = 320;
export const FORM_MAX_WIDTH = 600;
export const MIN_TARGET_SIZE = 44;

export const RADIUS = {control: 4, bubble: 5, menu: 8, card: 12, sheet: 24} as const;
