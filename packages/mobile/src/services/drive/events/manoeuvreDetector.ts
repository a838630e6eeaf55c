// Detects one kind of sustained force, at the gentle and the full level, once
// for each manoeuvre.

import { EVENT_COOLDOWN_MS, GENTLE_FRACTION } from '../../../config/drive';
import { createConditionTimer } from '../conditionTimer';
import type { DriveEventLevel } from '../types';

/** A level re-arms once the force has stayed this far below its threshold. */
const REARM_DROP_G = 0.1;
const REARM_HOLD_MS = 300;
/** A dip this small is vibration, and does not restart the hold. */
const HOLD_DIP_G = 0.01;
/** The filter rounds a step's edge, so a rise this quick counts toward the hold. */
const MAX_RISE_FRACTION = 0.25;

function createLevel(thresholdG: number, holdMs: number) {
  const rearmTimer = createConditionTimer();
  let isArmed = true;
  let riseStartMs: number | null = null;
  let holdStartMs: number | null = null;
  let cooldownEndMs = -Infinity;

  function addForce(forceG: number, timeMs: number, isEnabled: boolean): void {
    const isLow = forceG < thresholdG - REARM_DROP_G;
    rearmTimer.update(isLow, timeMs);
    if (rearmTimer.hasHeldFor(REARM_HOLD_MS, timeMs)) isArmed = true;

    if (isLow || !isEnabled || !isArmed || timeMs < cooldownEndMs) {
      riseStartMs = null;
      holdStartMs = null;
      return;
    }
    riseStartMs ??= timeMs;
    if (forceG >= thresholdG) {
      const isStep = timeMs - riseStartMs <= holdMs * MAX_RISE_FRACTION;
      holdStartMs ??= isStep ? riseStartMs : timeMs;
    } else if (forceG < thresholdG - HOLD_DIP_G) {
      holdStartMs = null;
    }
  }

  return {
    addForce,
    isHolding: () => holdStartMs !== null,
    isDue: (timeMs: number) =>
      holdStartMs !== null && timeMs - holdStartMs >= holdMs,
    startCooldown(timeMs: number): void {
      isArmed = false;
      cooldownEndMs = timeMs + EVENT_COOLDOWN_MS;
    },
  };
}

export function createManoeuvreDetector(thresholdG: number, holdMs: number) {
  const full = createLevel(thresholdG, holdMs);
  const gentle = createLevel(thresholdG * GENTLE_FRACTION, holdMs);

  /** `forceG` is positive in this kind's direction. A deferred event keeps its hold. */
  return function detectManoeuvre(
    forceG: number,
    timeMs: number,
    isEnabled: boolean,
    isDeferred: boolean
  ): DriveEventLevel | null {
    full.addForce(forceG, timeMs, isEnabled);
    gentle.addForce(forceG, timeMs, isEnabled);
    if (isDeferred) return null;
    if (full.isDue(timeMs)) {
      full.startCooldown(timeMs);
      gentle.startCooldown(timeMs);
      return 'full';
    }
    if (gentle.isDue(timeMs) && !full.isHolding()) {
      gentle.startCooldown(timeMs);
      return 'gentle';
    }
    return null;
  };
}
