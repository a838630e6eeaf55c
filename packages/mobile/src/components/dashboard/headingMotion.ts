// The mirror car's heading. Fixes alone would turn it late and in 1 Hz steps, so
// it follows the sensed turn rate, and the fixes correct it.

import {
  HEADING_AGE_MS,
  HEADING_CORRECTION_TIME_CONSTANT_MS,
  HEADING_TIME_CONSTANT_MS,
} from '../../config/dashboard';
import { SECOND_MS } from '../../config/units';
import { getHeadingChangeDeg } from '../../services/drive/scalar';
import { approachTarget } from './approachTarget';
import { COMPASS_SECTOR_DEG, getCompassIndex } from './dashboardGeometry';
import type { DashboardReading } from './dashboardReading';

/** The angles are unwrapped, so they pass through north without a jump. */
export interface HeadingMotion {
  estimatedDeg: number;
  /** The estimate, smoothed. */
  displayedDeg: number;
  /** Turning that is too recent to be in the latest fix. */
  unreportedTurnDeg: number;
  /** Null until the first heading. */
  compassIndex: number | null;
}

export const INITIAL_HEADING: HeadingMotion = {
  estimatedDeg: 0,
  displayedDeg: 0,
  unreportedTurnDeg: 0,
  compassIndex: null,
};

const COMPASS_HYSTERESIS_DEG = 3;

function advanceCompassIndex(index: number | null, headingDeg: number): number {
  'worklet';
  const isInSector =
    index !== null &&
    Math.abs(getHeadingChangeDeg(index * COMPASS_SECTOR_DEG, headingDeg)) <=
      COMPASS_SECTOR_DEG / 2 + COMPASS_HYSTERESIS_DEG;
  return isInSector ? index : getCompassIndex(headingDeg);
}

export function advanceHeading(
  heading: HeadingMotion,
  reading: Pick<DashboardReading, 'headingDeg' | 'turnRateDegPerSec'>,
  elapsedMs: number
): HeadingMotion {
  'worklet';
  if (reading.headingDeg === null) return heading;
  const turnRateDegPerMs = reading.turnRateDegPerSec / SECOND_MS;
  const unreportedTurnDeg = approachTarget(
    heading.unreportedTurnDeg,
    turnRateDegPerMs * HEADING_AGE_MS,
    elapsedMs,
    HEADING_AGE_MS
  );
  const predictedDeg = heading.estimatedDeg + turnRateDegPerMs * elapsedMs;
  const measuredDeg =
    predictedDeg +
    getHeadingChangeDeg(predictedDeg, reading.headingDeg + unreportedTurnDeg);
  const estimatedDeg =
    heading.compassIndex === null
      ? measuredDeg
      : approachTarget(
          predictedDeg,
          measuredDeg,
          elapsedMs,
          HEADING_CORRECTION_TIME_CONSTANT_MS
        );
  const displayedDeg = approachTarget(
    heading.displayedDeg,
    estimatedDeg,
    elapsedMs,
    HEADING_TIME_CONSTANT_MS
  );
  return {
    estimatedDeg,
    displayedDeg,
    unreportedTurnDeg,
    compassIndex: advanceCompassIndex(heading.compassIndex, displayedDeg),
  };
}
