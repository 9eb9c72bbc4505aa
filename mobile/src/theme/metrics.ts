export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { field: 14, card: 20, sheet: 24, pill: 999 } as const;

/** The smallest side of anything tappable, for a thumb in a work glove. */
export const TOUCH_TARGET = 48;

/** Caps the system text size where text sits in a frame that cannot grow. */
export const COMPACT_FONT_SCALE = 1.3;
