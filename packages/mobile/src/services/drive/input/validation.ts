// Keeps values that no sensor can measure out of the engine's filters.

import { GOOD_FIX_ACCURACY_M } from '../../../config/drive';
import { KMH_PER_MPS } from '../../../config/units';
import type { LocationFix } from '../../../device/location';
import type { MotionSample } from '../../../device/motion';
import { wrapHeadingDeg } from '../scalar';
import { getLength } from '../vector';

const MAX_ACCELERATION_G = 16;
const MAX_ROTATION_RAD_PER_SEC = 40;
const MAX_SPEED_MPS = 350;

export interface GradedFix {
  timeMs: number;
  speedKmh: number | null;
  headingDeg: number | null;
  isAccurate: boolean;
}

/** Platforms report an unknown value as a negative one. NaN fails too. */
function keepInRange(value: number | null, max: number): number | null {
  return value !== null && value >= 0 && value <= max ? value : null;
}

/** Rounded, so that a speed of exactly 5 km/h does not exceed that limit. */
function toKmh(speedMps: number): number {
  return Number((speedMps * KMH_PER_MPS).toFixed(3));
}

/** Returns null when the acceleration is unusable. */
export function validateSample(
  { accelerationG, rotationRadPerSec }: MotionSample,
  timeMs: number
): MotionSample | null {
  const magnitudeG = keepInRange(getLength(accelerationG), MAX_ACCELERATION_G);
  // A sensor that is starting up can report exact zeros.
  if (magnitudeG === null || magnitudeG === 0) return null;
  const hasRotation =
    rotationRadPerSec !== null &&
    getLength(rotationRadPerSec) <= MAX_ROTATION_RAD_PER_SEC;
  return {
    timeMs,
    accelerationG,
    rotationRadPerSec: hasRotation ? rotationRadPerSec : null,
  };
}

export function gradeFix(fix: LocationFix, timeMs: number): GradedFix {
  const speedMps = keepInRange(fix.speedMps, MAX_SPEED_MPS);
  const headingDeg = keepInRange(fix.headingDeg, 360);
  return {
    timeMs,
    speedKmh: speedMps === null ? null : toKmh(speedMps),
    headingDeg: headingDeg === null ? null : wrapHeadingDeg(headingDeg),
    isAccurate: keepInRange(fix.accuracyM, GOOD_FIX_ACCURACY_M) !== null,
  };
}
