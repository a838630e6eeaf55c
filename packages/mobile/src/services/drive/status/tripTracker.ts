// Follows a drive from its start to its end, and the pet's doze at stops.

import {
  CONFIRM_SPEED_KMH,
  DOZE_DELAY_MS,
  DOZE_SPEED_KMH,
  DRIVE_END_STOP_MS,
  WAKE_SPEED_KMH,
} from '../../../config/drive';
import { createConditionTimer } from '../conditionTimer';
import { createDriveConfirmation } from './driveConfirmation';

/** `unconfirmed` has reached driving speed, but not for 10 s on good fixes. */
type TripPhase = 'none' | 'unconfirmed' | 'confirmed';

export function createTripTracker() {
  const confirmation = createDriveConfirmation();
  const stopTimer = createConditionTimer();
  let phase: TripPhase = 'none';
  let isDozing = false;

  function advanceTo(
    nowMs: number,
    speedKmh: number | null,
    isMoving: boolean
  ): void {
    stopTimer.update(speedKmh !== null && speedKmh < DOZE_SPEED_KMH, nowMs);
    if (stopTimer.hasHeldFor(DOZE_DELAY_MS, nowMs)) isDozing = true;
    if (speedKmh === null ? isMoving : speedKmh > WAKE_SPEED_KMH)
      isDozing = false;

    if (confirmation.isComplete(nowMs)) phase = 'confirmed';
    else if (stopTimer.hasHeldFor(DRIVE_END_STOP_MS, nowMs)) phase = 'none';
    else if (phase === 'none' && (speedKmh ?? 0) >= CONFIRM_SPEED_KMH) {
      phase = 'unconfirmed';
    }
  }

  return {
    addFix: confirmation.addFix,
    advanceTo,
    /** For a stop that is recognised only some time after it began. */
    markStoppedSince: (timeMs: number) => stopTimer.update(true, timeMs),
    endDrive(): void {
      phase = 'none';
    },
    getPhase: () => phase,
    isDozing: () => isDozing,
  };
}
