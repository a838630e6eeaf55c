// Feels a stopped car gain speed, by integrating its force since it stood still.

import { LOCK_SPEED_KMH } from '../../../config/drive';
import { GRAVITY_MPS2, KMH_PER_MPS, SECOND_MS } from '../../../config/units';
import { getFilterGain } from '../scalar';
import type { CarForce } from '../types';

const REST_TIME_CONSTANT_MS = 2 * SECOND_MS;
/** The integral leaks, so that a sensor's offset never adds up to a speed. */
const LEAK_TIME_CONSTANT_MS = 10 * SECOND_MS;
const KMH_PER_G_MS = (GRAVITY_MPS2 * KMH_PER_MPS) / SECOND_MS;

/** Serves one stop. */
export function createPullAwayDetector() {
  let stillMs = 0;
  let restLongitudinalG = 0;
  let restLateralG = 0;
  let forwardKmh = 0;
  let leftKmh = 0;

  return function detectPullAway(
    { longitudinalG, lateralG }: CarForce,
    stepMs: number,
    isStill: boolean
  ): boolean {
    if (isStill) {
      const gain = getFilterGain(
        stepMs,
        Math.min(stillMs, REST_TIME_CONSTANT_MS)
      );
      restLongitudinalG += (longitudinalG - restLongitudinalG) * gain;
      restLateralG += (lateralG - restLateralG) * gain;
      stillMs += stepMs;
    }
    const leakMs = isStill ? REST_TIME_CONSTANT_MS : LEAK_TIME_CONSTANT_MS;
    const retention = 1 - getFilterGain(stepMs, leakMs);
    const kmhPerG = KMH_PER_G_MS * stepMs;
    forwardKmh =
      forwardKmh * retention + (longitudinalG - restLongitudinalG) * kmhPerG;
    leftKmh = leftKmh * retention + (lateralG - restLateralG) * kmhPerG;
    if (stillMs === 0) {
      // The car may still be braking into the stop, so only forward counts.
      forwardKmh = Math.max(forwardKmh, 0);
      leftKmh = 0;
    }
    return Math.hypot(forwardKmh, leftKmh) > LOCK_SPEED_KMH;
  };
}
