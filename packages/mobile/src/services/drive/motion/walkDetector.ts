// Detects the steady bounce of footsteps, in any orientation.

import { SECOND_MS } from '../../../config/units';
import { createConditionTimer } from '../conditionTimer';
import { getFilterGain } from '../scalar';
import { getLength } from '../vector';
import type { MotionFeatures } from './motionFeatures';

const BOUNCE_TIME_CONSTANT_MS = SECOND_MS;
const MIN_BOUNCE_G = 0.07;
const MAX_WALKING_SPEED_KMH = 8;
const RECENT_HANDLING_MS = 30 * SECOND_MS;
const MIN_WALK_MS = 8 * SECOND_MS;

export function createWalkDetector() {
  const bounceTimer = createConditionTimer();
  let meanMagnitudeG = 1;
  let bounceG = 0;
  let lastHandledMs = -Infinity;

  return function detectWalk(
    { timeMs, stepMs, fastMeanG }: MotionFeatures,
    speedKmh: number | null,
    isHandled: boolean
  ): boolean {
    if (isHandled) lastHandledMs = timeMs;
    // A rough road bounces as much, so the car must be ruled out.
    const mayBeOnFoot =
      speedKmh === null
        ? timeMs - lastHandledMs < RECENT_HANDLING_MS
        : speedKmh <= MAX_WALKING_SPEED_KMH;

    const gain = getFilterGain(stepMs, BOUNCE_TIME_CONSTANT_MS);
    const deviationG = getLength(fastMeanG) - meanMagnitudeG;
    meanMagnitudeG += deviationG * gain;
    bounceG += (Math.abs(deviationG) - bounceG) * gain;
    bounceTimer.update(mayBeOnFoot && bounceG > MIN_BOUNCE_G, timeMs);
    return bounceTimer.hasHeldFor(MIN_WALK_MS, timeMs);
  };
}
