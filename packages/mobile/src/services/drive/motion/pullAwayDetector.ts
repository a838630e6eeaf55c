// Detects that a stopped car pulls away: from the integral of its force or, in
// a very soft start with no fix, from the return of road vibration.

import { LOCK_SPEED_KMH } from '../../../config/drive';
import { SECOND_MS } from '../../../config/units';
import { clamp, lerp } from '../../../helpers/math';
import { createConditionTimer } from '../conditionTimer';
import { getFilterGain, KMH_PER_G_SEC } from '../scalar';
import type { CarForce } from '../types';
import type { MotionFeatures } from './motionFeatures';
import type { CarState } from './sensedMotion';
import type { Stillness } from './stillnessDetector';

const REST_TIME_CONSTANT_MS = 2 * SECOND_MS;
/** The integral leaks, so that a sensor's offset never adds up to a speed. */
const LEAK_TIME_CONSTANT_MS = 10 * SECOND_MS;
const MIN_ROAD_VIBRATION_MS = 5 * SECOND_MS;

function createAxisIntegrator() {
  let restG = 0;
  let speedKmh = 0;

  return function integrateForce(
    forceG: number,
    stepMs: number,
    isStill: boolean
  ): number {
    if (isStill) {
      restG = lerp(restG, forceG, getFilterGain(stepMs, REST_TIME_CONSTANT_MS));
    }
    // `restG` is a slope, or else the tail of the braking that ended in this
    // stop. So any force between it and zero may be standing.
    const standingG = clamp(forceG, Math.min(restG, 0), Math.max(restG, 0));
    const leakMs = isStill ? REST_TIME_CONSTANT_MS : LEAK_TIME_CONSTANT_MS;
    speedKmh -= speedKmh * getFilterGain(stepMs, leakMs);
    speedKmh += (forceG - standingG) * KMH_PER_G_SEC * (stepMs / SECOND_MS);
    return speedKmh;
  };
}

/** Serves one stop. */
export function createPullAwayDetector() {
  const integrateForward = createAxisIntegrator();
  const integrateLeft = createAxisIntegrator();
  const roadVibrationTimer = createConditionTimer();
  let hasStood = false;

  return function detectPullAway(
    { timeMs, stepMs }: MotionFeatures,
    { longitudinalG, lateralG }: CarForce,
    { isStill, vibration }: Stillness,
    { isInCar, hasFreshSpeed }: CarState
  ): boolean {
    hasStood ||= isStill;
    // Until then the car may be braking into the stop, so only forward counts.
    const forwardG = hasStood ? longitudinalG : Math.max(longitudinalG, 0);
    const leftG = hasStood ? lateralG : 0;
    const speedKmh = Math.hypot(
      integrateForward(forwardG, stepMs, isStill),
      integrateLeft(leftG, stepMs, isStill)
    );
    const hasGainedSpeed = speedKmh > LOCK_SPEED_KMH;
    roadVibrationTimer.update(vibration === 'road' && !hasFreshSpeed, timeMs);

    // A phone that is nudged on a desk shows a force too, but no vibration.
    if (!isInCar) return hasGainedSpeed && hasStood && vibration !== 'standing';
    return (
      hasGainedSpeed ||
      roadVibrationTimer.hasHeldFor(MIN_ROAD_VIBRATION_MS, timeMs)
    );
  };
}
