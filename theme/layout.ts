export const GUTTER = 16;
/** From this window width, a list and its detail stand side by side. */
export const SPLIT_VIEW_MIN_WIDTH = 768;
/** Below this window width, key amounts are smaller and rows leave out their initials. */
export const NARROW_WINDOW_WIDTH = 360;
/** Below this window height, a keyboard leaves no room for a fixed header and footer. */
export const SHORT_WINDOW_HEIGHT = 480;
export const LIST_PANE_WIDTH = 390;
export const READABLE_WIDTH = 640;
export const TAB_BAR_HEIGHT = 66;
export const TAB_BAR_MARGIN = 12;
/** From this font scale, rows stack their parts instead of placing them side by side. */
export const LARGE_FONT_SCALE = 1.3;

export const SHADOWS = {
  card: { boxShadow: '0 1px 4px rgba(36, 22, 11, 0.07)' },
  floating: { boxShadow: '0 6px 20px rgba(10, 10, 20, 0.18)' },
  footer: { boxShadow: '0 -4px 16px rgba(10, 10, 20, 0.08)' },
} as const;

/** For a text input that draws its own focus state. */
export const NO_OUTLINE = { outlineStyle: 'solid', outlineWidth: 0 } as const;

/** Reanimated skips the spring when the system asks for reduced motion. */
export const SOFT_SPRING = { damping: 26, stiffness: 280, mass: 0.8 } as const;
