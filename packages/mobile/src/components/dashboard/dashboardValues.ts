// The shared values that the dashboard's views follow. Each holds a string or a
// quantised number, because Reanimated ignores a write of an equal primitive:
// a view is updated only when it visibly moves.

import { makeMutable } from 'react-native-reanimated';

import {
  COMPASS_POINTS,
  getBodyTilt,
  getBrakeLightOpacity,
  getSteeringDeg,
  type Point,
} from './dashboardGeometry';
import { INITIAL_MOTION, type DashboardMotion } from './dashboardMotion';
import { formatSpeed, UNKNOWN_TEXT } from './dashboardReading';

// On the largest dial, each step moves its part by half a point or less.
const HEADING_STEP_DEG = 0.5;
const STEERING_STEP_DEG = 3;
const TILT_STEP = 1 / 14;
const DOT_STEP = 1 / 120;
const OPACITY_STEP = 1 / 8;

function createSharedPoint() {
  return { x: makeMutable(0), y: makeMutable(0) };
}

export function createDashboardValues() {
  return {
    speedText: makeMutable(UNKNOWN_TEXT),
    compassText: makeMutable(UNKNOWN_TEXT),
    forceText: makeMutable(INITIAL_MOTION.forceText),
    headingDeg: makeMutable(0),
    steeringDeg: makeMutable(0),
    brakeLightOpacity: makeMutable(0),
    tilt: createSharedPoint(),
    dot: createSharedPoint(),
    trail: INITIAL_MOTION.trail.map(createSharedPoint),
  };
}

export type SharedPoint = ReturnType<typeof createSharedPoint>;
export type DashboardValues = ReturnType<typeof createDashboardValues>;

function roundToStep(value: number, step: number): number {
  'worklet';
  return Math.round(value / step) * step;
}

function publishPoint(target: SharedPoint, point: Point, step: number): void {
  'worklet';
  target.x.set(roundToStep(point.x, step));
  target.y.set(roundToStep(point.y, step));
}

export function publishMotion(
  values: DashboardValues,
  motion: DashboardMotion
): void {
  'worklet';
  const { lateralG, longitudinalG, compassIndex } = motion;
  const compassPoint =
    compassIndex === null ? undefined : COMPASS_POINTS[compassIndex];
  values.speedText.set(formatSpeed(motion.speed));
  values.compassText.set(compassPoint?.abbreviation ?? UNKNOWN_TEXT);
  values.forceText.set(motion.forceText);
  values.headingDeg.set(roundToStep(motion.headingDeg, HEADING_STEP_DEG));
  values.steeringDeg.set(
    roundToStep(getSteeringDeg(lateralG), STEERING_STEP_DEG)
  );
  values.brakeLightOpacity.set(
    roundToStep(getBrakeLightOpacity(longitudinalG), OPACITY_STEP)
  );
  publishPoint(values.tilt, getBodyTilt(lateralG, longitudinalG), TILT_STEP);
  publishPoint(values.dot, motion.dot, DOT_STEP);
  values.trail.forEach((target, index) =>
    publishPoint(target, motion.trail[index] ?? motion.dot, DOT_STEP)
  );
}
