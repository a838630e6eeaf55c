// The part of the drive's telemetry that the dashboard shows, and its wording.

import {
  MIN_TURN_SPEED_MPS,
  STANDING_DEADBAND_G,
} from '../../config/dashboard';
import type { Units } from '../../config/settings';
import {
  GRAVITY_MPS2,
  KMH_PER_MPS,
  MPH_PER_MPS,
  RADIANS_PER_DEGREE,
} from '../../config/units';
import type { DriveTelemetry } from '../../services/drive/types';
import { COMPASS_POINTS, getCompassIndex } from './dashboardGeometry';

export interface DashboardReading {
  /** In the user's units. Null while unknown. */
  speed: number | null;
  headingDeg: number | null;
  /** Clockwise. */
  turnRateDegPerSec: number;
  lateralG: number;
  longitudinalG: number;
}

export const UNKNOWN_TEXT = '--';

export const UNKNOWN_READING: DashboardReading = {
  speed: null,
  headingDeg: null,
  turnRateDegPerSec: 0,
  lateralG: 0,
  longitudinalG: 0,
};

export const SPEED_UNITS = {
  metric: { perMps: KMH_PER_MPS, symbol: 'km/h', name: 'kilometres per hour' },
  imperial: { perMps: MPH_PER_MPS, symbol: 'mph', name: 'miles per hour' },
} as const satisfies Record<Units, object>;

/** In a bend, the turn rate is the lateral acceleration divided by the speed. */
function getTurnRateDegPerSec(
  lateralG: number,
  speedMps: number | null
): number {
  if (speedMps === null || speedMps === 0) return 0;
  const inverseSpeed = speedMps / (speedMps ** 2 + MIN_TURN_SPEED_MPS ** 2);
  return (-lateralG * GRAVITY_MPS2 * inverseSpeed) / RADIANS_PER_DEGREE;
}

export function createReading(
  { speedMps, headingDeg, lateralG, longitudinalG }: DriveTelemetry,
  units: Units
): DashboardReading {
  const isVibration =
    speedMps === 0 && Math.hypot(lateralG, longitudinalG) < STANDING_DEADBAND_G;
  return {
    speed:
      speedMps === null
        ? null
        : Math.round(speedMps * SPEED_UNITS[units].perMps),
    headingDeg,
    turnRateDegPerSec: getTurnRateDegPerSec(lateralG, speedMps),
    lateralG: isVibration ? 0 : lateralG,
    longitudinalG: isVibration ? 0 : longitudinalG,
  };
}

export function formatForce(lateralG: number, longitudinalG: number): string {
  'worklet';
  return Math.min(Math.hypot(lateralG, longitudinalG), 9.99).toFixed(2);
}

export function formatSpeed(speed: number | null): string {
  'worklet';
  return speed === null ? UNKNOWN_TEXT : Math.min(speed, 999).toFixed(0);
}

/** The screen reader's text. Without motion access it has the speed alone. */
export function describeReading(
  { speed, headingDeg, lateralG, longitudinalG }: DashboardReading,
  units: Units,
  hasMotion: boolean
): string {
  const speedText =
    speed === null ? 'Speed unknown' : `${speed} ${SPEED_UNITS[units].name}`;
  if (!hasMotion) return speedText;
  const headingName =
    headingDeg === null
      ? 'unknown'
      : COMPASS_POINTS[getCompassIndex(headingDeg)]?.name;
  const forceText = formatForce(lateralG, longitudinalG);
  return `${speedText}, heading ${headingName}, ${forceText} G`;
}
