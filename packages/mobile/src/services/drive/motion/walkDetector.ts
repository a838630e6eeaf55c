// Detects the steady bounce of footsteps, in any orientation.

import { SECOND_MS } from '../../../config/units';
import { lerp } from '../../../helpers/math';
import { createConditionTimer } from '../conditionTimer';
import { getFilterGain } from '../scalar';
import { getLength } from '../vector';
import type { MotionFeatures } from './motionFeatures';
import type { CarState } from './sensedMotion';

const BOUNCE_TIME_CONSTANT_MS = SECOND_MS;
const MIN_BOUNCE_G = 0.07;
const MAX_WALKING_SPEED_KMH = 8;
const RECENT_HANDLING_MS = 30 * SECOND_MS;
const MIN_WALK_AWAY_MS = 8 * SECOND_MS;

export function createWalkDetector() {
  const walkAwayTimer = createConditionTimer();
  let meanMagnitudeG = 1;
  let bounceG = 0;
  let lastHandledMs = -Infinity;

  return function detectWalk(
    { timeMs, stepMs, fastMeanG }: MotionFeatures,
    { speedKmh, isInCar }: CarState,
    isHandled: boolean
  ): boolean {
    const gain = getFilterGain(stepMs, BOUNCE_TIME_CONSTANT_MS);
    const deviationG = getLength(fastMeanG) - meanMagnitudeG;
    meanMagnitudeG += deviationG * gain;
    bounceG = lerp(bounceG, Math.abs(deviationG), gain);
    const isBouncing = bounceG > MIN_BOUNCE_G;

    // A rough road bounces as much, so leaving a car takes more evidence.
    if (isHandled) lastHandledMs = timeMs;
    const mayHaveLeft =
      speedKmh === null
        ? timeMs - lastHandledMs < RECENT_HANDLING_MS
        : speedKmh <= MAX_WALKING_SPEED_KMH;
    walkAwayTimer.update(isBouncing && mayHaveLeft, timeMs);
    return isInCar
      ? walkAwayTimer.hasHeldFor(MIN_WALK_AWAY_MS, timeMs)
      : isBouncing;
  };
}
