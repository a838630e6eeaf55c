// Pairs what the phone felt with what location says that the car did meanwhile,
// about once a second.

import { DOZE_SPEED_KMH } from '../../../config/drive';
import type { Vector3 } from '../../../device/motion';
import type { GradedFix } from '../input/validation';
import type { MotionFeatures } from '../motion/motionFeatures';
import { dot } from '../vector';
import { createFixIntervals, toForceG } from './fixIntervals';
import { createGyroscopeCheck } from './gyroscopeCheck';
import { createLagEstimator } from './lagEstimator';
import { createMotionHistory } from './motionHistory';

const UNLOCATED_INTERVAL_MS = 1000;
const LOCATED_TIMEOUT_MS = 3500;
const WEAK_FIX_WEIGHT = 0.5;
const UNLOCATED_WEIGHT = 0.1;

export interface Observation {
  /** `unlocated` has no reference: its two forces are assumed to be zero. */
  source: 'moving' | 'standing' | 'unlocated';
  /** Mean accelerometer reading, in the phone's axes. */
  accelerationG: Vector3;
  longitudinalG: number;
  lateralG: number;
  /** False when `lateralG` is zero only for lack of a heading. */
  isLateralKnown: boolean;
  endSpeedKmh: number;
  weight: number;
}

export function createRestObservation(
  accelerationG: Vector3,
  isStanding: boolean
): Observation {
  return {
    source: isStanding ? 'standing' : 'unlocated',
    accelerationG,
    longitudinalG: 0,
    lateralG: 0,
    isLateralKnown: isStanding,
    endSpeedKmh: 0,
    weight: isStanding ? 1 : UNLOCATED_WEIGHT,
  };
}

export function createObservationSource() {
  const fixIntervals = createFixIntervals();
  const lagEstimator = createLagEstimator();
  const gyroscopeCheck = createGyroscopeCheck();
  let history = createMotionHistory();
  let nextUnlocatedMs = -Infinity;

  /** Returns an observation only while fixes yield none. */
  function addSample(
    { timeMs, stepMs, accelerationG, rotationRadPerSec }: MotionFeatures,
    up: Vector3,
    isStanding: boolean
  ): Observation | null {
    const yawRadPerSec = dot(rotationRadPerSec, up);
    history.addMotion({ accelerationG, yawRadPerSec }, timeMs, stepMs);
    if (timeMs < nextUnlocatedMs) return null;
    nextUnlocatedMs = timeMs + UNLOCATED_INTERVAL_MS;
    const mean = history.getMean(timeMs - UNLOCATED_INTERVAL_MS, timeMs);
    return mean && createRestObservation(mean.accelerationG, isStanding);
  }

  function addFix(fix: GradedFix, up: Vector3): Observation | null {
    const interval = fixIntervals.addFix(fix);
    if (interval === null) return null;
    lagEstimator.addInterval(interval, history, up);
    const lagMs = lagEstimator.getLagMs();
    const mean = history.getMean(
      interval.startMs - lagMs,
      interval.endMs - lagMs
    );
    if (mean === null) return null;
    nextUnlocatedMs = fix.timeMs + LOCATED_TIMEOUT_MS;
    if (interval.meanSpeedKmh < DOZE_SPEED_KMH / 2) {
      return createRestObservation(mean.accelerationG, true);
    }

    if (interval.isAccurate && interval.yawRadPerSec !== null) {
      gyroscopeCheck.compareYawRates(mean.yawRadPerSec, interval.yawRadPerSec);
    }
    const isGyroscopeReliable = gyroscopeCheck.getVerdict() === 'reliable';
    const yawRadPerSec =
      interval.yawRadPerSec ?? (isGyroscopeReliable ? mean.yawRadPerSec : null);
    return {
      source: 'moving',
      accelerationG: mean.accelerationG,
      longitudinalG: interval.longitudinalG,
      lateralG: toForceG(interval.meanSpeedKmh * (yawRadPerSec ?? 0)),
      isLateralKnown: yawRadPerSec !== null,
      endSpeedKmh: interval.endSpeedKmh,
      weight: interval.isAccurate ? 1 : WEAK_FIX_WEIGHT,
    };
  }

  return {
    addSample,
    addFix,
    getGyroscopeVerdict: gyroscopeCheck.getVerdict,
    clearHistory(): void {
      history = createMotionHistory();
    },
  };
}
