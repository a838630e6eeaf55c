// The movement lock. It reads each fix's own speed, not the filtered one, so
// that one fix is enough to engage it.

import {
  CONFIRM_SPEED_KMH,
  LOCK_RELEASE_MS,
  LOCK_SPEED_KMH,
} from '../../../config/drive';
import { createConditionTimer } from '../conditionTimer';
import type { GradedFix } from '../input/validation';

export function createMovementLock(isInitiallyLocked: boolean) {
  const slowTimer = createConditionTimer();
  let isLocked = isInitiallyLocked;

  function engage(): void {
    isLocked = true;
    slowTimer.reset();
  }

  function release(): void {
    isLocked = false;
  }

  /** `isOnDesk`: the phone is still, outside a drive. */
  function addFix(
    { timeMs, speedKmh, isAccurate }: GradedFix,
    isOnDesk: boolean
  ): void {
    if (speedKmh === null) return;
    const isDrift = isOnDesk && !isAccurate && speedKmh < CONFIRM_SPEED_KMH;
    if (speedKmh > LOCK_SPEED_KMH && !isDrift) engage();
    else slowTimer.update(true, timeMs);
  }

  function advanceTo(nowMs: number): void {
    if (slowTimer.hasHeldFor(LOCK_RELEASE_MS, nowMs)) release();
  }

  return { addFix, advanceTo, engage, release, isLocked: () => isLocked };
}
