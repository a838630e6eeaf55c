// Running averages of the raw samples that several stages read. They are all in
// the phone's axes, so none depends on the mount.

import { SECOND_MS } from '../../../config/units';
import type { MotionSample, Vector3 } from '../../../device/motion';
import { lerp } from '../../../helpers/math';
import { getFilterGain } from '../scalar';
import {
  getLength,
  lerpVector,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from '../vector';

const FAST_MS = 60;
const MEDIUM_MS = 300;
const SLOW_MS = 800;
const VIBRATION_MS = 700;

export interface MotionFeatures {
  timeMs: number;
  stepMs: number;
  /** Time since the first sample, or since the last gap in the samples. */
  ageMs: number;
  accelerationG: Vector3;
  hasGyroscope: boolean;
  /** Zero without a gyroscope. */
  rotationRadPerSec: Vector3;
  fastMeanG: Vector3;
  mediumMeanG: Vector3;
  slowMeanG: Vector3;
  meanRotationRadPerSec: Vector3;
  /** The rotation by which `slowMeanG` trails the phone. */
  recentRotationRad: Vector3;
  /** Mean size of the vibration. */
  vibrationG: number;
}

/** `previous` is null for the first sample, and after a gap. */
export function getMotionFeatures(
  previous: MotionFeatures | null,
  { timeMs, accelerationG, rotationRadPerSec: rotation }: MotionSample,
  stepMs: number
): MotionFeatures {
  const rotationRadPerSec = rotation ?? ZERO_VECTOR;
  const last = previous ?? {
    ageMs: 0,
    fastMeanG: accelerationG,
    mediumMeanG: accelerationG,
    slowMeanG: accelerationG,
    meanRotationRadPerSec: ZERO_VECTOR,
    recentRotationRad: ZERO_VECTOR,
    vibrationG: 0,
  };
  // A plain mean at first, so that the first sample carries no extra weight.
  const getGain = (timeConstantMs: number) =>
    getFilterGain(stepMs, Math.min(timeConstantMs, last.ageMs));
  const deviationG = getLength(subtractVectors(accelerationG, last.fastMeanG));
  return {
    timeMs,
    stepMs,
    ageMs: last.ageMs + stepMs,
    accelerationG,
    hasGyroscope: rotation !== null,
    rotationRadPerSec,
    fastMeanG: lerpVector(last.fastMeanG, accelerationG, getGain(FAST_MS)),
    mediumMeanG: lerpVector(
      last.mediumMeanG,
      accelerationG,
      getGain(MEDIUM_MS)
    ),
    slowMeanG: lerpVector(last.slowMeanG, accelerationG, getGain(SLOW_MS)),
    meanRotationRadPerSec: lerpVector(
      last.meanRotationRadPerSec,
      rotationRadPerSec,
      getFilterGain(stepMs, MEDIUM_MS)
    ),
    recentRotationRad: lerpVector(
      last.recentRotationRad,
      scaleVector(rotationRadPerSec, SLOW_MS / SECOND_MS),
      getFilterGain(stepMs, SLOW_MS)
    ),
    vibrationG: lerp(last.vibrationG, deviationG, getGain(VIBRATION_MS)),
  };
}
