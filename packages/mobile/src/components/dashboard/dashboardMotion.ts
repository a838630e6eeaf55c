// Advances the dashboard by one frame, toward the latest reading.

import {
  FORCE_FIGURE_INTERVAL_MS,
  FORCE_TIME_CONSTANT_MS,
  HEADING_TIME_CONSTANT_MS,
  SPEED_TIME_CONSTANT_MS,
  TRAIL_TIME_CONSTANT_MS,
} from '../../config/dashboard';
import { getHeadingChangeDeg } from '../../services/drive/scalar';
import {
  COMPASS_SECTOR_DEG,
  getCompassIndex,
  getDotPosition,
  type Point,
} from './dashboardGeometry';
import { formatForce, type DashboardReading } from './dashboardReading';

export interface DashboardMotion {
  speed: number | null;
  /** Unwrapped, so it passes through north without a jump. */
  headingDeg: number;
  /** The first of two filter stages, which turn 1 Hz steps into a steady turn. */
  headingStageDeg: number;
  compassIndex: number | null;
  lateralG: number;
  longitudinalG: number;
  forceText: string;
  forceTextAgeMs: number;
  dot: Point;
  /** Each point lags behind the one before it. */
  trail: Point[];
}

export const TRAIL_POINT_COUNT = 2;
const COMPASS_HYSTERESIS_DEG = 3;
const ORIGIN: Point = { x: 0, y: 0 };

export const INITIAL_MOTION: DashboardMotion = {
  speed: null,
  headingDeg: 0,
  headingStageDeg: 0,
  compassIndex: null,
  lateralG: 0,
  longitudinalG: 0,
  forceText: formatForce(0, 0),
  forceTextAgeMs: 0,
  dot: ORIGIN,
  trail: Array.from({ length: TRAIL_POINT_COUNT }, () => ORIGIN),
};

/** One step of a first-order low-pass filter, exact for any `elapsedMs`. */
function approachTarget(
  value: number,
  target: number,
  elapsedMs: number,
  timeConstantMs: number
): number {
  'worklet';
  return target + (value - target) * Math.exp(-elapsedMs / timeConstantMs);
}

function advanceSpeed(
  speed: number | null,
  targetSpeed: number | null,
  elapsedMs: number
): number | null {
  'worklet';
  if (speed === null || targetSpeed === null) return targetSpeed;
  return approachTarget(speed, targetSpeed, elapsedMs, SPEED_TIME_CONSTANT_MS);
}

function advanceCompassIndex(index: number | null, headingDeg: number): number {
  'worklet';
  const isInSector =
    index !== null &&
    Math.abs(getHeadingChangeDeg(index * COMPASS_SECTOR_DEG, headingDeg)) <=
      COMPASS_SECTOR_DEG / 2 + COMPASS_HYSTERESIS_DEG;
  return isInSector ? index : getCompassIndex(headingDeg);
}

function advanceHeading(
  motion: DashboardMotion,
  targetDeg: number | null,
  elapsedMs: number
) {
  'worklet';
  let { headingDeg, headingStageDeg, compassIndex } = motion;
  if (targetDeg !== null) {
    headingStageDeg = approachTarget(
      headingStageDeg,
      headingStageDeg + getHeadingChangeDeg(headingStageDeg, targetDeg),
      elapsedMs,
      HEADING_TIME_CONSTANT_MS
    );
    headingDeg = approachTarget(
      headingDeg,
      headingStageDeg,
      elapsedMs,
      HEADING_TIME_CONSTANT_MS
    );
    compassIndex = advanceCompassIndex(compassIndex, headingDeg);
  }
  return { headingDeg, headingStageDeg, compassIndex };
}

function advanceTrail(trail: Point[], dot: Point, elapsedMs: number): Point[] {
  'worklet';
  return trail.map((point, index) => {
    const target = trail[index - 1] ?? dot;
    return {
      x: approachTarget(point.x, target.x, elapsedMs, TRAIL_TIME_CONSTANT_MS),
      y: approachTarget(point.y, target.y, elapsedMs, TRAIL_TIME_CONSTANT_MS),
    };
  });
}

export function advanceMotion(
  motion: DashboardMotion,
  reading: DashboardReading,
  elapsedMs: number
): DashboardMotion {
  'worklet';
  const lateralG = approachTarget(
    motion.lateralG,
    reading.lateralG,
    elapsedMs,
    FORCE_TIME_CONSTANT_MS
  );
  const longitudinalG = approachTarget(
    motion.longitudinalG,
    reading.longitudinalG,
    elapsedMs,
    FORCE_TIME_CONSTANT_MS
  );
  const dot = getDotPosition(lateralG, longitudinalG);
  const forceTextAgeMs = motion.forceTextAgeMs + elapsedMs;
  const isForceTextDue = forceTextAgeMs >= FORCE_FIGURE_INTERVAL_MS;
  return {
    ...advanceHeading(motion, reading.headingDeg, elapsedMs),
    speed: advanceSpeed(motion.speed, reading.speed, elapsedMs),
    lateralG,
    longitudinalG,
    forceText: isForceTextDue
      ? formatForce(lateralG, longitudinalG)
      : motion.forceText,
    forceTextAgeMs: isForceTextDue ? 0 : forceTextAgeMs,
    dot,
    trail: advanceTrail(motion.trail, dot, elapsedMs),
  };
}
