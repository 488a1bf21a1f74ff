export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

/** The least that a thumb can hit. */
export const TOUCH_SIZE = 44;

export const TAB_BAR_HEIGHT = 64;
