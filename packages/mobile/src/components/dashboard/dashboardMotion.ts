// Advances the dashboard by one frame, toward the latest reading.

import {
  BRAKE_LIGHT_TIME_CONSTANT_MS,
  FORCE_FIGURE_INTERVAL_MS,
  FORCE_TIME_CONSTANT_MS,
  SPEED_TIME_CONSTANT_MS,
  TRAIL_TIME_CONSTANT_MS,
} from '../../config/dashboard';
import { approachTarget } from './approachTarget';
import {
  getBrakeLightOpacity,
  getDotPosition,
  type Point,
} from './dashboardGeometry';
import { formatForce, type DashboardReading } from './dashboardReading';
import {
  advanceHeading,
  INITIAL_HEADING,
  type HeadingMotion,
} from './headingMotion';

export interface DashboardMotion {
  speed: number | null;
  heading: HeadingMotion;
  lateralG: number;
  longitudinalG: number;
  brakeLightOpacity: number;
  forceText: string;
  forceTextAgeMs: number;
  dot: Point;
  /** Each point lags behind the one before it. */
  trail: Point[];
}

export const TRAIL_POINT_COUNT = 2;
const ORIGIN: Point = { x: 0, y: 0 };

export const INITIAL_MOTION: DashboardMotion = {
  speed: null,
  heading: INITIAL_HEADING,
  lateralG: 0,
  longitudinalG: 0,
  brakeLightOpacity: 0,
  forceText: formatForce(0, 0),
  forceTextAgeMs: 0,
  dot: ORIGIN,
  trail: Array.from({ length: TRAIL_POINT_COUNT }, () => ORIGIN),
};

function advanceSpeed(
  speed: number | null,
  targetSpeed: number | null,
  elapsedMs: number
): number | null {
  'worklet';
  if (speed === null || targetSpeed === null) return targetSpeed;
  return approachTarget(speed, targetSpeed, elapsedMs, SPEED_TIME_CONSTANT_MS);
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
    heading: advanceHeading(motion.heading, reading, elapsedMs),
    speed: advanceSpeed(motion.speed, reading.speed, elapsedMs),
    lateralG,
    longitudinalG,
    brakeLightOpacity: approachTarget(
      motion.brakeLightOpacity,
      getBrakeLightOpacity(longitudinalG),
      elapsedMs,
      BRAKE_LIGHT_TIME_CONSTANT_MS
    ),
    forceText: isForceTextDue
      ? formatForce(lateralG, longitudinalG)
      : motion.forceText,
    forceTextAgeMs: isForceTextDue ? 0 : forceTextAgeMs,
    dot,
    trail: advanceTrail(motion.trail, dot, elapsedMs),
  };
}
