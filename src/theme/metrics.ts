export const spacing = {
  screenMargin: 20,
  cardGap: 10,
  cardPadding: 16,
  sectionGap: 22,
} as const;

export const radii = { card: 20, field: 14, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 62;
export const TAB_BAR_MARGIN = 10;

/** Limits the line length of single-column screens on a tablet. */
export const MAX_CONTENT_WIDTH = 720;

export const PRESSED_OPACITY = 0.65;

/** The distance from the screen's bottom edge to the floating tab bar. */
export function getTabBarOffset(bottomInset: number): number {
  return Math.max(bottomInset, TAB_BAR_MARGIN);
}
