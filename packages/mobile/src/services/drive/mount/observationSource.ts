// Pairs what the phone felt with what location says that the car did meanwhile,
// about once a second.

import type { Vector3 } from '../../../device/motion';
import type { GradedFix } from '../input/validation';
import type { MotionFeatures } from '../motion/motionFeatures';
import { dot } from '../vector';
import { createFixIntervals, toForceG, type FixInterval } from './fixIntervals';
import { createGyroscopeCheck } from './gyroscopeCheck';
import { createLagEstimator } from './lagEstimator';
import { createMotionHistory, type MeanMotion } from './motionHistory';
import { createRestObservation, type Observation } from './observation';

const UNLOCATED_INTERVAL_MS = 1000;
const LOCATED_TIMEOUT_MS = 3500;
const MAX_STANDING_SPEED_KMH = 1.5;
const WEAK_FIX_WEIGHT = 0.5;

export function createObservationSource() {
  const fixIntervals = createFixIntervals();
  const lagEstimator = createLagEstimator();
  const gyroscopeCheck = createGyroscopeCheck();
  let history = createMotionHistory();
  let nextUnlocatedMs = -Infinity;

  function addSample(features: MotionFeatures, up: Vector3): void {
    const { timeMs, stepMs, accelerationG } = features;
    if (features.ageMs === stepMs) history = createMotionHistory();
    const yawRadPerSec = dot(features.rotationRadPerSec, up);
    history.addMotion({ accelerationG, yawRadPerSec }, timeMs, stepMs);
  }

  /** Returns an observation once a second, while fixes yield none. */
  function pollUnlocated(
    nowMs: number,
    isStanding: boolean
  ): Observation | null {
    if (nowMs < nextUnlocatedMs) return null;
    nextUnlocatedMs = nowMs + UNLOCATED_INTERVAL_MS;
    const startMs = nowMs - UNLOCATED_INTERVAL_MS;
    const mean = history.getMean(startMs, nowMs);
    return (
      mean && createRestObservation(mean.accelerationG, startMs, isStanding)
    );
  }

  function toObservation(
    interval: FixInterval,
    mean: MeanMotion,
    startMs: number
  ): Observation {
    if (interval.meanSpeedKmh < MAX_STANDING_SPEED_KMH) {
      return createRestObservation(mean.accelerationG, startMs, true);
    }
    const isGyroscopeReliable = gyroscopeCheck.getVerdict() === 'reliable';
    const yawRadPerSec =
      interval.yawRadPerSec ?? (isGyroscopeReliable ? mean.yawRadPerSec : null);
    return {
      source: 'moving',
      startMs,
      accelerationG: mean.accelerationG,
      longitudinalG: interval.longitudinalG,
      lateralG: toForceG(interval.meanSpeedKmh * (yawRadPerSec ?? 0)),
      isLateralKnown: yawRadPerSec !== null,
      endSpeedKmh: interval.endSpeedKmh,
      weight: interval.isAccurate ? 1 : WEAK_FIX_WEIGHT,
    };
  }

  function addFix(fix: GradedFix, up: Vector3): Observation | null {
    const interval = fixIntervals.addFix(fix);
    if (interval === null) return null;
    lagEstimator.addInterval(interval, history, up);
    const lagMs = lagEstimator.getLagMs();
    const startMs = interval.startMs - lagMs;
    const mean = history.getMean(startMs, interval.endMs - lagMs);
    if (mean === null) return null;
    nextUnlocatedMs = fix.timeMs + LOCATED_TIMEOUT_MS;
    if (interval.isAccurate && interval.yawRadPerSec !== null) {
      gyroscopeCheck.compareYawRates(mean.yawRadPerSec, interval.yawRadPerSec);
    }
    return toObservation(interval, mean, startMs);
  }

  return {
    addSample,
    addFix,
    pollUnlocated,
    getGyroscopeVerdict: gyroscopeCheck.getVerdict,
  };
}
