// Detects motion that a mounted phone cannot have: it is in a hand or a pocket,
// is falling, or its mount is being adjusted.

import { LOCK_SPEED_KMH } from '../../../config/drive';
import {
  KMH_PER_MPS,
  RADIANS_PER_DEGREE,
  SECOND_MS,
} from '../../../config/units';
import type { Vector3 } from '../../../device/motion';
import { clamp, lerp } from '../../../helpers/math';
import type { GyroscopeStatus } from '../mount/gyroscopeCheck';
import { getFilterGain, toForceG } from '../scalar';
import {
  getCrossProduct,
  getDotProduct,
  getLength,
  normalizeVector,
  projectOnPlane,
  subtractVectors,
} from '../vector';
import type { MotionFeatures } from './motionFeatures';
import type { CarState } from './sensedMotion';

/** The limit rises with the gyroscope's usual noise. */
const MIN_TILT_LIMIT_RAD = 4 * RADIANS_PER_DEGREE;
const MAX_TILT_LIMIT_RAD = 7 * RADIANS_PER_DEGREE;
const MAX_UNVERIFIED_TILT_LIMIT_RAD = 11 * RADIANS_PER_DEGREE;
const MEAN_TILT_FACTOR = 9;
const MEAN_TILT_TIME_CONSTANT_MS = 10 * SECOND_MS;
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
/** A real force of this size would raise the magnitude to 1.12 g. */
const MIN_STEEP_TILT_G = 0.5;
const MAX_GRAVITY_G = 1.02;
const SETTLE_MS = SECOND_MS;

interface HandlingContext {
  up: Vector3;
  car: CarState;
  gyroscope: GyroscopeStatus;
}

/** The part of `tiltRad` that the car's own body roll does not explain. */
function getHandTiltRad(
  features: MotionFeatures,
  tiltRad: Vector3,
  gyroscope: GyroscopeStatus
): number {
  const shiftG = subtractVectors(features.fastMeanG, features.slowMeanG);
  // An unverified gyroscope's tilt is limited to the shift in gravity.
  // That is doubled, because the car's own force may hide part of the shift.
  const maxRad =
    gyroscope === 'reliable'
      ? Infinity
      : 2 * getDotProduct(shiftG, normalizeVector(tiltRad));
  return (
    Math.min(getLength(tiltRad), maxRad) -
    BODY_ROLL_RAD_PER_G * getLength(shiftG)
  );
}

/** True once gravity has turned further than a car's force can turn it. */
function isOverturned(
  { mediumMeanG, slowMeanG }: MotionFeatures,
  { up, gyroscope }: HandlingContext
): boolean {
  if (getDotProduct(mediumMeanG, up) < MIN_UPRIGHT_G) return true;
  return (
    gyroscope === 'unusable' &&
    getLength(projectOnPlane(slowMeanG, up)) > MIN_STEEP_TILT_G &&
    getLength(slowMeanG) < MAX_GRAVITY_G
  );
}

/** True for a yaw that needs more speed or lateral force than the car has. */
function isSpinning(
  features: MotionFeatures,
  { up, car }: HandlingContext
): boolean {
  const yawRate = Math.abs(getDotProduct(features.meanRotationRadPerSec, up));
  if (yawRate < MIN_SPIN_RAD_PER_SEC) return false;
  const fullLockSpeedKmh = yawRate * MIN_TURN_RADIUS_M * KMH_PER_MPS;
  // A pull-away is detected once a stopped car has gained LOCK_SPEED_KMH.
  const maxSpeedKmh =
    car.isMoving || car.speedKmh === null
      ? Infinity
      : car.speedKmh + LOCK_SPEED_KMH;
  if (fullLockSpeedKmh > maxSpeedKmh) return true;

  const minSpeedKmh = Math.max(
    (car.speedKmh ?? 0) - SPEED_MARGIN_KMH,
    fullLockSpeedKmh
  );
  // Between two opposite bends, each mean passes through zero at its own time.
  const sensedG = Math.max(
    getLength(projectOnPlane(features.fastMeanG, up)),
    getLength(projectOnPlane(features.slowMeanG, up))
  );
  return (
    toForceG(minSpeedKmh * yawRate) >
    sensedG * SPIN_MARGIN_FACTOR + SPIN_MARGIN_G
  );
}

export function createHandlingDetector() {
  let settledAtMs = -Infinity;
  let meanTiltRad = 0;

  function isTilting(
    features: MotionFeatures,
    { up, gyroscope }: HandlingContext
  ): boolean {
    const tiltRad = getCrossProduct(up, features.recentRotationRad);
    const isHandled = features.timeMs < settledAtMs;
    if (!isHandled) {
      const gain = getFilterGain(features.stepMs, MEAN_TILT_TIME_CONSTANT_MS);
      meanTiltRad = lerp(meanTiltRad, getLength(tiltRad), gain);
    }
    const limitRad = clamp(
      meanTiltRad * MEAN_TILT_FACTOR,
      MIN_TILT_LIMIT_RAD,
      gyroscope === 'reliable'
        ? MAX_TILT_LIMIT_RAD
        : MAX_UNVERIFIED_TILT_LIMIT_RAD
    );
    const factor = isHandled ? HANDLED_LIMIT_FACTOR : 1;
    return getHandTiltRad(features, tiltRad, gyroscope) > limitRad * factor;
  }

  return function detectHandling(
    features: MotionFeatures,
    context: HandlingContext
  ): boolean {
    const { timeMs, fastMeanG } = features;
    const isRotating =
      context.gyroscope !== 'unusable' &&
      (isTilting(features, context) || isSpinning(features, context));
    const isFalling = getLength(fastMeanG) < MAX_FREE_FALL_G;
    if (isRotating || isFalling || isOverturned(features, context)) {
      settledAtMs = timeMs + SETTLE_MS;
    }
    return timeMs < settledAtMs;
  };
}
