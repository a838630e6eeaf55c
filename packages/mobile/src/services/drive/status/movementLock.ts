// The movement lock. It reads each fix's own speed, not the filtered one, so
// that one fix is enough to engage it.

import {
  CONFIRM_SPEED_KMH,
  LOCK_RELEASE_MS,
  LOCK_SPEED_KMH,
} from '../../../config/drive';
import { createConditionTimer } from '../conditionTimer';
import type { GradedFix } from '../input/validation';

interface RestEvidence {
  /** The phone is still, outside a drive. */
  isOnDesk: boolean;
  /** Motion samples arrive, and show no driving. */
  isRestSensed: boolean;
}

export function createMovementLock(isInitiallyLocked: boolean) {
  const slowTimer = createConditionTimer();
  let isLocked = isInitiallyLocked;
  let isReleasedByUser = false;

  function engage(): void {
    isLocked = true;
    isReleasedByUser = false;
    slowTimer.reset();
  }

  function release(): void {
    isLocked = false;
  }

  /** The drift that engaged the lock must not engage it again on the next fix. */
  function releaseByUser(): void {
    release();
    isReleasedByUser = true;
  }

  function addFix(
    { timeMs, speedKmh, isAccurate }: GradedFix,
    { isOnDesk, isRestSensed }: RestEvidence
  ): void {
    if (speedKmh === null) return;
    const isAtRest = isOnDesk || (isReleasedByUser && isRestSensed);
    const isDrift = isAtRest && !isAccurate && speedKmh < CONFIRM_SPEED_KMH;
    if (speedKmh > LOCK_SPEED_KMH && !isDrift) engage();
    else slowTimer.update(true, timeMs);
  }

  function advanceTo(nowMs: number): void {
    if (slowTimer.hasHeldFor(LOCK_RELEASE_MS, nowMs)) release();
  }

  return {
    addFix,
    advanceTo,
    engage,
    release,
    releaseByUser,
    isLocked: () => isLocked,
  };
}
