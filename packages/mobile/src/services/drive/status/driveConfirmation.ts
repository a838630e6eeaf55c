// Confirms a drive: 15 km/h or more for 10 s running, on good fixes.

import {
  CONFIRM_DURATION_MS,
  CONFIRM_MAX_FIX_AGE_MS,
  CONFIRM_SPEED_KMH,
  FIX_STALE_MS,
} from '../../../config/drive';
import { createConditionTimer } from '../conditionTimer';
import type { GradedFix } from '../input/validation';

export function createDriveConfirmation() {
  const cruiseTimer = createConditionTimer();
  let lastFixMs = -Infinity;

  function addFix({ timeMs, speedKmh, isAccurate }: GradedFix): void {
    if (timeMs - lastFixMs > FIX_STALE_MS) cruiseTimer.reset();
    const isCruising = speedKmh !== null && speedKmh >= CONFIRM_SPEED_KMH;
    cruiseTimer.update(isCruising && isAccurate, timeMs);
    lastFixMs = timeMs;
  }

  function isComplete(nowMs: number): boolean {
    return (
      cruiseTimer.hasHeldFor(CONFIRM_DURATION_MS, nowMs) &&
      nowMs - lastFixMs <= CONFIRM_MAX_FIX_AGE_MS
    );
  }

  return { addFix, isComplete };
}
