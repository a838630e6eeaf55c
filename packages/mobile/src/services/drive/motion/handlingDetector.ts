// Detects motion that a mounted phone cannot have: it is in a hand or a pocket,
// is falling, or its mount is being adjusted.

import {
  KMH_PER_MPS,
  RADIANS_PER_DEGREE,
  SECOND_MS,
} from '../../../config/units';
import type { Vector3 } from '../../../device/motion';
import { toForceG } from '../mount/fixIntervals';
import { clamp, getFilterGain } from '../scalar';
import {
  cross,
  dot,
  getLength,
  normalize,
  projectOnPlane,
  subtract,
} from '../vector';
import type { MotionFeatures } from './motionFeatures';

/** The limit rises between these two with the gyroscope's usual noise. */
const MIN_TILT_LIMIT_RAD = 5 * RADIANS_PER_DEGREE;
const MAX_TILT_LIMIT_RAD = 11 * RADIANS_PER_DEGREE;
const USUAL_TILT_FACTOR = 9;
const USUAL_TILT_TIME_CONSTANT_MS = 10 * SECOND_MS;
/** While handled, a smaller tilt shows that the hand is still there. */
const HANDLED_LIMIT_FACTOR = 0.5;
const BODY_ROLL_RAD_PER_G = 0.1;

const MIN_SPIN_RAD_PER_SEC = 0.25;
const MIN_TURN_RADIUS_M = 4;
/** Allows for a speed that is seconds old. */
const SPEED_MARGIN_KMH = 12;
const SPIN_MARGIN_G = 0.1;
const SPIN_MARGIN_FACTOR = 1.5;

const MAX_FREE_FALL_G = 0.2;
const MIN_UPRIGHT_G = 0.55;
const SETTLE_MS = SECOND_MS;

interface HandlingContext {
  up: Vector3;
  speedKmh: number | null;
  hasGyroscope: boolean;
}

/** The gyroscope's tilt, as far as gravity has moved with it. */
function getConfirmedTiltRad(
  features: MotionFeatures,
  tiltRad: Vector3
): number {
  const shiftG = subtract(features.fastMeanG, features.slowMeanG);
  // Doubled, because the car's own force may hide part of the shift.
  const confirmedRad = Math.min(
    getLength(tiltRad),
    2 * dot(shiftG, normalize(tiltRad))
  );
  return confirmedRad - BODY_ROLL_RAD_PER_G * getLength(shiftG);
}

/** True for a yaw without the lateral force that a turning car would cause. */
function isSpinning(
  features: MotionFeatures,
  { up, speedKmh }: HandlingContext
): boolean {
  const yawRate = Math.abs(dot(features.meanRotationRadPerSec, up));
  if (yawRate < MIN_SPIN_RAD_PER_SEC) return false;
  const minSpeedKmh = Math.max(
    (speedKmh ?? 0) - SPEED_MARGIN_KMH,
    yawRate * MIN_TURN_RADIUS_M * KMH_PER_MPS
  );
  // Between two opposite bends, each mean passes through zero at its own time.
  const feltG = Math.max(
    getLength(projectOnPlane(features.fastMeanG, up)),
    getLength(projectOnPlane(features.slowMeanG, up))
  );
  return (
    toForceG(minSpeedKmh * yawRate) > feltG * SPIN_MARGIN_FACTOR + SPIN_MARGIN_G
  );
}

export function createHandlingDetector() {
  let settledAtMs = -Infinity;
  let usualTiltRad = 0;

  function isTilting(features: MotionFeatures, up: Vector3): boolean {
    const tiltRad = cross(up, features.recentRotationRad);
    const isHandled = features.timeMs < settledAtMs;
    if (!isHandled) {
      const gain = getFilterGain(features.stepMs, USUAL_TILT_TIME_CONSTANT_MS);
      usualTiltRad += (getLength(tiltRad) - usualTiltRad) * gain;
    }
    const limitRad = clamp(
      usualTiltRad * USUAL_TILT_FACTOR,
      MIN_TILT_LIMIT_RAD,
      MAX_TILT_LIMIT_RAD
    );
    const factor = isHandled ? HANDLED_LIMIT_FACTOR : 1;
    return getConfirmedTiltRad(features, tiltRad) > limitRad * factor;
  }

  return function detectHandling(
    features: MotionFeatures,
    context: HandlingContext
  ): boolean {
    const { timeMs, fastMeanG, mediumMeanG } = features;
    const isRotating =
      context.hasGyroscope &&
      (isTilting(features, context.up) || isSpinning(features, context));
    const isFalling = getLength(fastMeanG) < MAX_FREE_FALL_G;
    const isOverturned = dot(mediumMeanG, context.up) < MIN_UPRIGHT_G;
    if (isRotating || isFalling || isOverturned) {
      settledAtMs = timeMs + SETTLE_MS;
    }
    return timeMs < settledAtMs;
  };
}
