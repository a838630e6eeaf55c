// Pairs the sensed force with the force derived from location over the same
// interval, about once a second.

import type { Vector3 } from '../../../device/motion';
import type { GradedFix } from '../input/validation';
import type { MotionFeatures } from '../motion/motionFeatures';
import { toForceG } from '../scalar';
import { getDotProduct } from '../vector';
import { createFixIntervals, type FixInterval } from './fixIntervals';
import { createForceClassifier } from './forceClassifier';
import { createGyroscopeCheck } from './gyroscopeCheck';
import { createLagEstimator } from './lagEstimator';
import { createMotionHistory, type MeanMotion } from './motionHistory';
import type { MountFit } from './mountFit';
import {
  createRestObservation,
  getExcessForceG,
  type Observation,
} from './observation';

const UNLOCATED_INTERVAL_MS = 1000;
const LOCATED_TIMEOUT_MS = 3500;
const MAX_STANDING_SPEED_KMH = 1.5;
const MAX_GYROSCOPE_BIAS_RAD_PER_SEC = 0.025;
/** As a fraction of the lateral force that the heading implies. */
const MAX_SENSED_TURN_ERROR = 0.4;
const WEAK_FIX_WEIGHT = 0.5;

export function createObservationSource() {
  const fixIntervals = createFixIntervals();
  const lagEstimator = createLagEstimator();
  const gyroscopeCheck = createGyroscopeCheck();
  const classifyForce = createForceClassifier();
  let history = createMotionHistory();
  let nextUnlocatedMs = -Infinity;
  let hasGyroscope = false;

  const getGyroscopeStatus = () =>
    hasGyroscope ? gyroscopeCheck.getStatus() : 'unusable';

  function addSample(features: MotionFeatures, up: Vector3): void {
    const { timeMs, stepMs, accelerationG } = features;
    hasGyroscope ||= features.hasGyroscope;
    const followsGap = features.ageMs === stepMs;
    if (followsGap) history = createMotionHistory();
    const yawRadPerSec = getDotProduct(features.rotationRadPerSec, up);
    history.addMotion({ accelerationG, yawRadPerSec }, timeMs, stepMs);
  }

  /** Returns an observation once a second, while fixes yield none. */
  function pollUnlocated(
    nowMs: number,
    isStanding: boolean,
    fit: MountFit
  ): Observation | null {
    if (nowMs < nextUnlocatedMs) return null;
    nextUnlocatedMs = nowMs + UNLOCATED_INTERVAL_MS;
    const startMs = nowMs - UNLOCATED_INTERVAL_MS;
    const mean = history.getMean(startMs, nowMs);
    if (mean === null) return null;
    if (isStanding) {
      // Stands in for the fixes that some phones withhold at a stop, so that
      // the first one after it already measures the pull-away.
      const timeMs = startMs + lagEstimator.getLagMs();
      fixIntervals.addFix({
        timeMs,
        speedKmh: 0,
        headingDeg: null,
        isAccurate: true,
      });
    }
    return classifyForce(
      createRestObservation(mean.accelerationG, startMs, isStanding),
      getGyroscopeStatus() === 'unusable' ? 0 : mean.yawRadPerSec,
      fit
    );
  }

  /** Takes the lateral force from the heading, unless the gyroscope fits better. */
  function observeMovement(
    interval: FixInterval,
    mean: MeanMotion,
    startMs: number,
    up: Vector3
  ): Observation {
    const createObservation = (yawRadPerSec: number | null): Observation => ({
      source: 'moving',
      startMs,
      accelerationG: mean.accelerationG,
      longitudinalG: interval.longitudinalG,
      lateralG: toForceG(interval.meanSpeedKmh * (yawRadPerSec ?? 0)),
      isLateralKnown: yawRadPerSec !== null,
      endSpeedKmh: interval.endSpeedKmh,
      weight: interval.isAccurate ? 1 : WEAK_FIX_WEIGHT,
    });
    const byHeading = createObservation(interval.yawRadPerSec);
    const byGyroscope = createObservation(mean.yawRadPerSec);
    const headingErrorG = Math.abs(getExcessForceG(byHeading, up));
    const gyroscopeErrorG = Math.abs(getExcessForceG(byGyroscope, up));

    const isTurnSensed =
      headingErrorG < Math.abs(byHeading.lateralG) * MAX_SENSED_TURN_ERROR;
    if (isTurnSensed && interval.yawRadPerSec !== null) {
      gyroscopeCheck.compareYawRates(mean.yawRadPerSec, interval.yawRadPerSec);
    }
    const gyroscopeStatus = getGyroscopeStatus();
    const isDisputed =
      Math.abs(mean.yawRadPerSec - (interval.yawRadPerSec ?? Infinity)) >
      MAX_GYROSCOPE_BIAS_RAD_PER_SEC;
    const isGyroscopeBetter =
      gyroscopeStatus === 'reliable' ||
      (gyroscopeStatus === 'unverified' && gyroscopeErrorG < headingErrorG);
    return isDisputed && isGyroscopeBetter ? byGyroscope : byHeading;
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
    return interval.meanSpeedKmh < MAX_STANDING_SPEED_KMH
      ? createRestObservation(mean.accelerationG, startMs, true)
      : observeMovement(interval, mean, startMs, up);
  }

  return {
    addSample,
    addFix,
    pollUnlocated,
    getGyroscopeStatus,
  };
}
