export const PAGE_MARGIN = 20;
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 68;
export const MINI_PLAYER_HEIGHT = 56;
/** The limit for text in bars and tiles, whose size is fixed. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const RADII = { field: 10, row: 14, card: 20, sheet: 28, pill: 999 };

export const SHADOWS = {
  card: '0 1px 6px rgba(42, 35, 24, 0.08)',
  floating: '0 6px 18px rgba(42, 35, 24, 0.18)',
  sheet: '0 -6px 28px rgba(42, 35, 24, 0.18)',
};

export const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

/** The content container of a scrolling screen. */
export const PAGE_CONTENT = { gap: 16, paddingHorizontal: PAGE_MARGIN, paddingVertical: 16 };
