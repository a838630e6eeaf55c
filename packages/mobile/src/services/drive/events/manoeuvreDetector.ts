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

function createLevel(thresholdG: number, holdMs: number) {
  const holdTimer = createConditionTimer();
  const rearmTimer = createConditionTimer();
  let isArmed = true;
  let isHolding = false;
  let cooldownEndMs = -Infinity;

  return {
    update(forceG: number, timeMs: number, isEnabled: boolean): void {
      rearmTimer.update(forceG < thresholdG - REARM_DROP_G, timeMs);
      if (rearmTimer.hasHeldFor(REARM_HOLD_MS, timeMs)) isArmed = true;
      const minForceG = isHolding ? thresholdG - HOLD_DIP_G : thresholdG;
      isHolding =
        isEnabled && isArmed && timeMs >= cooldownEndMs && forceG >= minForceG;
      holdTimer.update(isHolding, timeMs);
    },
    isHolding: () => isHolding,
    isDue: (timeMs: number) => holdTimer.hasHeldFor(holdMs, timeMs),
    startCooldown(timeMs: number): void {
      isArmed = false;
      cooldownEndMs = timeMs + EVENT_COOLDOWN_MS;
    },
  };
}

export function createManoeuvreDetector(thresholdG: number, holdMs: number) {
  const full = createLevel(thresholdG, holdMs);
  const gentle = createLevel(thresholdG * GENTLE_FRACTION, holdMs);

  /** `forceG` is positive in this kind's direction. */
  return function detectManoeuvre(
    forceG: number,
    timeMs: number,
    isEnabled: boolean,
    isDeferred: boolean
  ): DriveEventLevel | null {
    full.update(forceG, timeMs, isEnabled);
    gentle.update(forceG, timeMs, isEnabled);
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
