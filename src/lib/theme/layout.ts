const NARROW_MAX_WIDTH = 360;
const SIDE_RAIL_MIN_WIDTH = 600;
const TWO_PANE_MIN_WIDTH = 900;
/** Rows become columns once the window is narrower than this, measured in scaled text units. */
const ROW_MIN_SCALED_WIDTH = 280;
const LARGE_TEXT_MIN_SCALE = 1.8;

export interface Layout {
  fontScale: number;
  hasSideRail: boolean;
  hasTwoPanes: boolean;
  /** Rows become columns, decoration is omitted and a pinned footer scrolls with the content. */
  isLargeText: boolean;
  gutter: number;
  cardPadding: number;
}

export function getLayout(windowWidth: number, fontScale: number): Layout {
  const isLargeText =
    fontScale >= LARGE_TEXT_MIN_SCALE || windowWidth / fontScale < ROW_MIN_SCALED_WIDTH;
  const hasSideRail = windowWidth >= SIDE_RAIL_MIN_WIDTH;
  const isWide = windowWidth >= TWO_PANE_MIN_WIDTH;
  const phoneGutter = isLargeText ? 10 : 18;
  const tabletGutter = isWide ? 36 : 28;
  return {
    fontScale,
    hasSideRail,
    hasTwoPanes: isWide && !isLargeText,
    isLargeText,
    gutter: hasSideRail ? tabletGutter : phoneGutter,
    cardPadding: isLargeText || windowWidth < NARROW_MAX_WIDTH ? 10 : 16,
  };
}
