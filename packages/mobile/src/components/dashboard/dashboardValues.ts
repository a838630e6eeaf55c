// The shared values that the dashboard's views follow. Each holds a string or a
// quantised number, because Reanimated ignores a write of an equal primitive:
// a view is updated only when it visibly moves.

import { makeMutable } from 'react-native-reanimated';

import { quantize } from '../../helpers/math';
import {
  COMPASS_POINTS,
  getBodyTilt,
  getSteeringDeg,
  type Point,
} from './dashboardGeometry';
import { type DashboardMotion, INITIAL_MOTION } from './dashboardMotion';
import { formatSpeed, UNKNOWN_TEXT } from './dashboardReading';

// On the largest dial, each step moves its part by half a point or less.
const STEPS_PER_UNIT = {
  headingDeg: 2,
  steeringDeg: 1 / 3,
  brakeLightOpacity: 8,
  tilt: 14,
  dot: 120,
};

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

function publishPoint(
  target: SharedPoint,
  point: Point,
  stepsPerUnit: number
): void {
  'worklet';
  target.x.set(quantize(point.x, stepsPerUnit));
  target.y.set(quantize(point.y, stepsPerUnit));
}

export function publishMotion(
  values: DashboardValues,
  motion: DashboardMotion
): void {
  'worklet';
  const { lateralG, longitudinalG } = motion;
  const { compassIndex, displayedDeg } = motion.heading;
  const compassPoint =
    compassIndex === null ? undefined : COMPASS_POINTS[compassIndex];
  values.speedText.set(formatSpeed(motion.speed));
  values.compassText.set(compassPoint?.abbreviation ?? UNKNOWN_TEXT);
  values.forceText.set(motion.forceText);
  values.headingDeg.set(quantize(displayedDeg, STEPS_PER_UNIT.headingDeg));
  values.steeringDeg.set(
    quantize(getSteeringDeg(lateralG), STEPS_PER_UNIT.steeringDeg)
  );
  values.brakeLightOpacity.set(
    quantize(motion.brakeLightOpacity, STEPS_PER_UNIT.brakeLightOpacity)
  );
  publishPoint(
    values.tilt,
    getBodyTilt(lateralG, longitudinalG),
    STEPS_PER_UNIT.tilt
  );
  publishPoint(values.dot, motion.dot, STEPS_PER_UNIT.dot);
  values.trail.forEach((target, index) =>
    publishPoint(target, motion.trail[index] ?? motion.dot, STEPS_PER_UNIT.dot)
  );
}
