// The one speed that the display, doze and wake share, and whether the car
// counts as moving. Unknown speed is null, never zero.

import {
  CONFIRM_SPEED_KMH,
  DOZE_SPEED_KMH,
  FIX_STALE_MS,
  LOCK_RELEASE_MS,
  LOCK_SPEED_KMH,
  WAKE_SPEED_KMH,
} from '../../../config/drive';
import { SECOND_MS } from '../../../config/units';
import type { GradedFix } from '../input/validation';
import type { CarState } from '../motion/sensedMotion';

/** A receiver at rest reads up to this, however much the phone vibrates. */
const NOISE_FLOOR_KMH = 1.5;
/** How long after fixes cease at a stop the car is surely still standing. */
const STANDING_TIMEOUT_MS = 8 * SECOND_MS;
/** Fixes lag, so they go on reading zero for this long after a pull-away. */
const PULL_AWAY_GRACE_MS = 3500;

export function createSpeedTracker() {
  let speedKmh: number | null = null;
  let headingDeg: number | null = null;
  let isMoving = false;
  let reportedKmh = 0;
  let reportedAtMs = -Infinity;
  let pullAwayAtMs = -Infinity;

  const hasFreshSpeed = (nowMs: number) => nowMs - reportedAtMs <= FIX_STALE_MS;
  const hasNoSpeedFor = (durationMs: number, nowMs: number) =>
    nowMs - reportedAtMs >= durationMs;
  const isPullingAway = (nowMs: number) =>
    nowMs - pullAwayAtMs < PULL_AWAY_GRACE_MS;

  function removeJitter(
    fix: GradedFix,
    fixKmh: number,
    isStill: boolean
  ): number | null {
    if (fixKmh < NOISE_FLOOR_KMH) return 0;
    if (!isStill) return fixKmh;
    if (fixKmh <= WAKE_SPEED_KMH) return 0;
    const isSecondRunning =
      hasFreshSpeed(fix.timeMs) && reportedKmh > WAKE_SPEED_KMH;
    const isFirstReading = speedKmh === null && fix.isAccurate;
    return isSecondRunning || isFirstReading || isMoving ? fixKmh : speedKmh;
  }

  function addFix(fix: GradedFix, isStill: boolean): void {
    if (fix.speedKmh === null) return;
    const wasStanding = speedKmh !== null && speedKmh < DOZE_SPEED_KMH;
    speedKmh = removeJitter(fix, fix.speedKmh, isStill);
    reportedKmh = fix.speedKmh;
    reportedAtMs = fix.timeMs;
    if (speedKmh === null) return;
    if (speedKmh > WAKE_SPEED_KMH) isMoving = true;
    if (speedKmh >= DOZE_SPEED_KMH) headingDeg = fix.headingDeg ?? headingDeg;
    else if (wasStanding && !isPullingAway(fix.timeMs)) isMoving = false;
  }

  function markStopped(): void {
    speedKmh = 0;
    isMoving = false;
  }

  function markPullAway(nowMs: number): void {
    pullAwayAtMs = nowMs;
    isMoving = true;
  }

  function cancelPullAway(): void {
    if (reportedAtMs < pullAwayAtMs) isMoving = false;
  }

  /** Applies the rules for fixes that have ceased. */
  function advanceTo(nowMs: number): void {
    if (speedKmh === null) return;
    const hasFixTimedOut = hasNoSpeedFor(LOCK_RELEASE_MS, nowMs);
    const hasPulledAway = isMoving && isPullingAway(reportedAtMs);
    // Some phones send no fixes while the car stands.
    if (hasFixTimedOut && speedKmh <= LOCK_SPEED_KMH && !hasPulledAway)
      markStopped();
    else if (!hasFreshSpeed(nowMs)) speedKmh = null;
  }

  function getLocatedState(nowMs: number): CarState['locatedState'] {
    if (speedKmh === null) return null;
    if (speedKmh >= CONFIRM_SPEED_KMH) return 'cruising';
    const isStanding =
      speedKmh === 0 &&
      !isMoving &&
      (reportedKmh < DOZE_SPEED_KMH || !hasFreshSpeed(nowMs)) &&
      !hasNoSpeedFor(STANDING_TIMEOUT_MS, nowMs);
    return isStanding ? 'standing' : null;
  }

  return {
    addFix,
    advanceTo,
    markStopped,
    markPullAway,
    cancelPullAway,
    markUnknown(): void {
      speedKmh = null;
      reportedAtMs = -Infinity;
    },
    hasFreshSpeed,
    hasNoSpeedFor,
    isPullingAway,
    getLocatedState,
    getSpeedKmh: () => speedKmh,
    getHeadingDeg: () => headingDeg,
    isMoving: () => isMoving,
  };
}
