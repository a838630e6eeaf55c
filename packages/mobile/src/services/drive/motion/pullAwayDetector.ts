// Feels a stopped car gain speed, by integrating its force since it stood still.

import { clamp } from '../../../animation/math';
import { LOCK_SPEED_KMH } from '../../../config/drive';
import { SECOND_MS } from '../../../config/units';
import { getFilterGain, KMH_PER_G_SEC } from '../scalar';
import type { CarForce } from '../types';

const REST_TIME_CONSTANT_MS = 2 * SECOND_MS;
/** The integral leaks, so that a sensor's offset never adds up to a speed. */
const LEAK_TIME_CONSTANT_MS = 10 * SECOND_MS;
const KMH_PER_G_MS = KMH_PER_G_SEC / SECOND_MS;

function createAxisIntegrator() {
  let restG = 0;
  let speedKmh = 0;

  return function integrateForce(
    forceG: number,
    stepMs: number,
    isStill: boolean
  ): number {
    if (isStill)
      restG += (forceG - restG) * getFilterGain(stepMs, REST_TIME_CONSTANT_MS);
    // `restG` is a slope, or else the tail of the braking that ended in this
    // stop. So any force between it and zero may be standing.
    const standingG = clamp(forceG, Math.min(restG, 0), Math.max(restG, 0));
    const leakMs = isStill ? REST_TIME_CONSTANT_MS : LEAK_TIME_CONSTANT_MS;
    speedKmh -= speedKmh * getFilterGain(stepMs, leakMs);
    speedKmh += (forceG - standingG) * KMH_PER_G_MS * stepMs;
    return speedKmh;
  };
}

/** Serves one stop. */
export function createPullAwayDetector() {
  const integrateForward = createAxisIntegrator();
  const integrateLeft = createAxisIntegrator();
  let hasStood = false;

  return function detectPullAway(
    { longitudinalG, lateralG }: CarForce,
    stepMs: number,
    isStill: boolean
  ): boolean {
    hasStood ||= isStill;
    // Until then the car may be braking into the stop, so only forward counts.
    const forwardG = hasStood ? longitudinalG : Math.max(longitudinalG, 0);
    const leftG = hasStood ? lateralG : 0;
    const speedKmh = Math.hypot(
      integrateForward(forwardG, stepMs, isStill),
      integrateLeft(leftG, stepMs, isStill)
    );
    return speedKmh > LOCK_SPEED_KMH;
  };
}
