// Follows a drive from its start to its end, and the pet's doze at stops.

import {
  CONFIRM_SPEED_KMH,
  DOZE_DELAY_MS,
  DOZE_SPEED_KMH,
  DRIVE_END_STOP_MS,
  WAKE_SPEED_KMH,
} from '../../../config/drive';
import { createConditionTimer } from '../conditionTimer';
import type { SensedMotion } from '../motion/sensedMotion';
import { createDriveConfirmation } from './driveConfirmation';

/**
 * `unconfirmed` has reached driving speed, but not for 10 s on good fixes.
 * `parked` is after a drive, with the phone still in its mount: it may be a jam.
 */
type TripPhase = 'none' | 'unconfirmed' | 'confirmed' | 'parked';

export function createTripTracker() {
  const confirmation = createDriveConfirmation();
  const stopTimer = createConditionTimer();
  let phase: TripPhase = 'none';
  let isDozing = false;

  const isUnderWay = () => phase === 'unconfirmed' || phase === 'confirmed';

  function addMotion(sensed: SensedMotion): void {
    if (sensed.isCarriedOnFoot) phase = 'none';
    if (phase !== 'parked') return;
    if (!sensed.isMounted) phase = 'none';
    if (sensed.isPullingAway) phase = 'unconfirmed';
  }

  function advanceTo(
    nowMs: number,
    speedKmh: number | null,
    isMoving: boolean
  ): void {
    stopTimer.update(speedKmh !== null && speedKmh < DOZE_SPEED_KMH, nowMs);
    if (stopTimer.hasHeldFor(DOZE_DELAY_MS, nowMs)) isDozing = true;
    const isWaking = speedKmh === null ? isMoving : speedKmh > WAKE_SPEED_KMH;
    if (isWaking) isDozing = false;

    if (confirmation.isComplete(nowMs)) {
      phase = 'confirmed';
    } else if (isUnderWay()) {
      if (stopTimer.hasHeldFor(DRIVE_END_STOP_MS, nowMs)) phase = 'parked';
    } else if ((speedKmh ?? 0) >= CONFIRM_SPEED_KMH) {
      phase = 'unconfirmed';
    }
  }

  /** During a drive the timer also counts toward its end, so it is left alone. */
  function restartDozeTimer(): void {
    if (isUnderWay()) return;
    stopTimer.reset();
    isDozing = false;
  }

  return {
    addFix: confirmation.addFix,
    addMotion,
    advanceTo,
    restartDozeTimer,
    /** For a stop that is recognised only some time after it began. */
    markStoppedSince: (timeMs: number) => stopTimer.update(true, timeMs),
    isUnderWay,
    isConfirmed: () => phase === 'confirmed',
    isInCar: () => phase !== 'none',
    isDozing: () => isDozing,
  };
}
