// Detects motion that a mounted phone cannot have: it is in a hand or a pocket,
// is falling, or its mount is being adjusted.

import { KMH_PER_MPS, RADIANS_PER_DEGREE } from '../../../config/units';
import type { Vector3 } from '../../../device/motion';
import { toForceG } from '../mount/fixIntervals';
import {
  cross,
  dot,
  getLength,
  normalize,
  projectOnPlane,
  subtract,
} from '../vector';
import type { MotionFeatures } from './motionFeatures';

/** A car pitches and rolls by less than this within a second. */
const START_TILT_RAD = 6 * RADIANS_PER_DEGREE;
const CONTINUE_TILT_RAD = 3 * RADIANS_PER_DEGREE;
const MIN_SPIN_RAD_PER_SEC = 0.25;
const MIN_TURN_RADIUS_M = 4;
/** Allows for a speed that is seconds old. */
const SPEED_MARGIN_KMH = 12;
const SPIN_MARGIN_G = 0.1;
const SPIN_MARGIN_FACTOR = 1.5;
const MAX_FREE_FALL_G = 0.2;
const MIN_UPRIGHT_G = 0.6;
const SETTLE_MS = 1000;

interface HandlingContext {
  /** Null while the phone has no mount. */
  up: Vector3 | null;
  speedKmh: number | null;
  hasGyroscope: boolean;
}

/** The gyroscope's tilt, as far as gravity has moved with it. */
function getTiltRad(features: MotionFeatures, up: Vector3): number {
  const expectedShiftG = cross(up, features.recentRotationRad);
  const shiftG = subtract(features.fastMeanG, features.slowMeanG);
  return Math.min(
    getLength(expectedShiftG),
    2 * dot(shiftG, normalize(expectedShiftG))
  );
}

/** True for a yaw without the lateral force that a turning car would cause. */
function isSpinning(
  features: MotionFeatures,
  up: Vector3,
  speedKmh: number
): boolean {
  const yawRate = Math.abs(dot(features.meanRotationRadPerSec, up));
  if (yawRate < MIN_SPIN_RAD_PER_SEC) return false;
  const minSpeedKmh = Math.max(
    speedKmh - SPEED_MARGIN_KMH,
    yawRate * MIN_TURN_RADIUS_M * KMH_PER_MPS
  );
  const feltG = getLength(projectOnPlane(features.mediumMeanG, up));
  return (
    toForceG(minSpeedKmh * yawRate) > feltG * SPIN_MARGIN_FACTOR + SPIN_MARGIN_G
  );
}

export function createHandlingDetector() {
  let settledAtMs = -Infinity;

  return function detectHandling(
    features: MotionFeatures,
    context: HandlingContext
  ): boolean {
    const { timeMs, fastMeanG, mediumMeanG, slowMeanG } = features;
    const up = context.up ?? normalize(slowMeanG);
    const maxTiltRad =
      timeMs < settledAtMs ? CONTINUE_TILT_RAD : START_TILT_RAD;
    const isRotating =
      context.hasGyroscope &&
      (getTiltRad(features, up) > maxTiltRad ||
        isSpinning(features, up, context.speedKmh ?? 0));
    const isFalling = getLength(fastMeanG) < MAX_FREE_FALL_G;
    const isOverturned = dot(mediumMeanG, up) < MIN_UPRIGHT_G;
    if (isRotating || isFalling || isOverturned)
      settledAtMs = timeMs + SETTLE_MS;
    return timeMs < settledAtMs;
  };
}
