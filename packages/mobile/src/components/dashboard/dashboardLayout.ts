// Sizes the dashboard's parts for the space that Home gives it.

import { SPACE } from '../../theme/tokens';

export interface DashboardLayout {
  /** `stacked` has the speed above the dials, and `row` has it beside them. */
  variant: 'stacked' | 'row' | 'speedOnly';
  /** Independent of the width, so that measuring the card does not move Home. */
  height: number;
  padding: number;
  speedFontSize: number;
  captionFontSize: number;
  dialSize: number;
}

/** Of Inter's tabular figures, in multiples of the font size. */
export const DIGIT_WIDTH_EM = 0.62;
export const LINE_HEIGHT_EM = 1.22;
/** Three digits and the unit. */
export const SPEED_WIDTH_EM = 2.75;
export const BADGE_SIZE = { width: 84, height: 30 };

const MAX_STACKED_HEIGHT = 264;
const MIN_STACKED_HEIGHT = 190;
const MAX_ROW_HEIGHT = 120;
const MAX_SPEED_FONT_SIZE = 76;

/** The largest speed figure that leaves room for the badge beside it. */
function fitSpeedBesideBadge(innerWidth: number, maxHeight: number): number {
  return Math.floor(
    Math.min(
      MAX_SPEED_FONT_SIZE,
      (innerWidth - BADGE_SIZE.width) / SPEED_WIDTH_EM,
      maxHeight
    )
  );
}

function getStackedLayout(width: number, height: number): DashboardLayout {
  const isFullHeight = height === MAX_STACKED_HEIGHT;
  const padding = isFullHeight ? SPACE.lg : SPACE.md;
  const captionFontSize = isFullHeight ? 17 : 15;
  const innerWidth = width - 2 * padding;
  const innerHeight = height - 2 * padding;
  const speedFontSize = fitSpeedBesideBadge(innerWidth, innerHeight / 3);
  const captionHeight = captionFontSize * LINE_HEIGHT_EM + SPACE.xs;
  const dialSize = Math.floor(
    Math.min(
      innerHeight - speedFontSize - SPACE.xs - captionHeight,
      innerWidth / 2 - SPACE.lg
    )
  );
  return {
    variant: 'stacked',
    height,
    padding,
    speedFontSize,
    captionFontSize,
    dialSize,
  };
}

function getRowLayout(width: number, height: number): DashboardLayout {
  const padding = SPACE.md;
  const captionFontSize = 13;
  const innerWidth = width - 2 * padding;
  const innerHeight = height - 2 * padding;
  const speedFontSize = Math.floor(
    Math.min(
      (0.44 * innerWidth) / SPEED_WIDTH_EM,
      innerHeight - BADGE_SIZE.height - SPACE.xs
    )
  );
  const dialSize = Math.floor(
    Math.min(
      innerHeight - captionFontSize * LINE_HEIGHT_EM - SPACE.xs,
      (innerWidth - speedFontSize * SPEED_WIDTH_EM) / 2 - SPACE.xs
    )
  );
  return {
    variant: 'row',
    height,
    padding,
    speedFontSize,
    captionFontSize,
    dialSize,
  };
}

function getSpeedOnlyLayout(width: number, height: number): DashboardLayout {
  const padding = SPACE.lg;
  return {
    variant: 'speedOnly',
    height,
    padding,
    speedFontSize: fitSpeedBesideBadge(
      width - 2 * padding,
      height - 2 * padding
    ),
    captionFontSize: 0,
    dialSize: 0,
  };
}

export function getDashboardLayout(
  width: number,
  maxHeight: number,
  hasMotion: boolean
): DashboardLayout {
  const rowHeight = Math.min(maxHeight, MAX_ROW_HEIGHT);
  if (!hasMotion) return getSpeedOnlyLayout(width, rowHeight);
  return maxHeight < MIN_STACKED_HEIGHT
    ? getRowLayout(width, rowHeight)
    : getStackedLayout(width, Math.min(maxHeight, MAX_STACKED_HEIGHT));
}
