// Home's measurements for a given safe area.

import { clamp } from '../helpers/math';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACE } from './tokens';

interface SafeArea {
  width: number;
  height: number;
  fontScale: number;
}

export interface HomeLayout {
  /** The header and the panel form a column beside the pet. */
  isLandscape: boolean;
  columnWidth: number;
  /** Wider than the column only on a small phone in landscape. */
  headerWidth: number;
  /** From the column to the right edge of the safe area. */
  columnMargin: number;
  iconGap: number;
  /** The mode switcher fits beside the icons. */
  isHeaderSingleRow: boolean;
  /**
   * The switcher's own row keeps its height while empty, so the pet does not
   * jump at each red light. In a short window the pet needs that room.
   */
  isSecondRowReserved: boolean;
  dashboardMaxHeight: number;
  panelMaxHeight: number;
}

export const HOME_HEADER_TOP = SPACE.md;
const HOME_HEADER_BOTTOM = HOME_HEADER_TOP + MIN_TOUCH_TARGET;

const MIN_LANDSCAPE_WIDTH = 520;
const MIN_WIDE_MARGIN_WIDTH = 400;
const MAX_COLUMN_WIDTH = { portrait: 460, landscape: 400 };
const LANDSCAPE_COLUMN_FRACTION = 0.53;
const MIN_TALL_WINDOW_HEIGHT = 520;
/** Four segments at a font scale of 1. */
const MIN_SWITCHER_WIDTH = 203;
const ICON_COUNT = 3;
const PORTRAIT_HEIGHT_FRACTION = { dashboard: 0.33, panel: 0.46 };

export function getHomeLayout({
  width,
  height,
  fontScale,
}: SafeArea): HomeLayout {
  const isLandscape = width > height && width >= MIN_LANDSCAPE_WIDTH;
  const margin = width >= MIN_WIDE_MARGIN_WIDTH ? SPACE.lg : SPACE.md;
  const columnWidth = isLandscape
    ? Math.min(
        Math.round(width * LANDSCAPE_COLUMN_FRACTION),
        MAX_COLUMN_WIDTH.landscape
      )
    : Math.min(width - 2 * margin, MAX_COLUMN_WIDTH.portrait);

  const switcherWidth =
    MIN_SWITCHER_WIDTH * clamp(fontScale, 1, MAX_BAR_FONT_SCALE);
  const getRowWidth = (iconGap: number) =>
    switcherWidth + ICON_COUNT * (MIN_TOUCH_TARGET + iconGap);
  // Landscape has no height for a second row.
  const headerWidth = isLandscape
    ? Math.max(columnWidth, getRowWidth(SPACE.xs))
    : columnWidth;
  const isHeaderSingleRow = headerWidth >= getRowWidth(SPACE.xs);
  const isHeaderTight = headerWidth < getRowWidth(SPACE.lg);

  const columnHeight = height - HOME_HEADER_BOTTOM - 2 * SPACE.md;
  return {
    isLandscape,
    columnWidth,
    headerWidth,
    columnMargin: isLandscape ? margin : (width - columnWidth) / 2,
    iconGap: isHeaderTight ? SPACE.xs : SPACE.sm,
    isHeaderSingleRow,
    isSecondRowReserved: height >= MIN_TALL_WINDOW_HEIGHT,
    dashboardMaxHeight: isLandscape
      ? columnHeight
      : height * PORTRAIT_HEIGHT_FRACTION.dashboard,
    panelMaxHeight: isLandscape
      ? columnHeight
      : height * PORTRAIT_HEIGHT_FRACTION.panel,
  };
}
