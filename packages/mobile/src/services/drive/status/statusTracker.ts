// Combines fixes, sensed motion and elapsed time into the drive's status.

import { AWAIT_FIX_TIMEOUT_MS, STILL_STOP_MS } from '../../../config/drive';
import { SECOND_MS } from '../../../config/units';
import type { GradedFix } from '../input/validation';
import type { CarState, SensedMotion } from '../motion/sensedMotion';
import type { DriveStatus } from '../types';
import { createFixBadge } from './fixBadge';
import { createMovementLock } from './movementLock';
import { createSpeedTracker } from './speedTracker';
import { createStillnessHistory } from './stillnessHistory';
import { createTripTracker } from './tripTracker';

const REST_DELAY_MS = 10 * SECOND_MS;

export function createStatusTracker(
  startMs: number,
  isInitiallyLocked: boolean
) {
  const speed = createSpeedTracker();
  const trip = createTripTracker();
  let lock = createMovementLock(isInitiallyLocked);
  let badge = createFixBadge();
  let stillness = createStillnessHistory(startMs);
  let awaitFixUntilMs = startMs + AWAIT_FIX_TIMEOUT_MS;

  function addFix(fix: GradedFix): void {
    const isStill = stillness.isStill(fix.timeMs);
    badge.addFix(fix);
    lock.addFix(fix, {
      isOnDesk: isStill && !trip.isUnderWay(),
      isRestSensed: stillness.isRestSensed(fix.timeMs),
    });
    speed.addFix(fix, isStill);
    trip.addFix(fix);
    if (fix.speedKmh !== null) awaitFixUntilMs = -Infinity;
  }

  function addMotion(sensed: SensedMotion): void {
    stillness.addMotion(sensed);
    trip.addMotion(sensed);
    if (sensed.isPullingAway) speed.markPullAway(sensed.timeMs);
    // Outside a drive, an apparent pull-away was the phone being lifted.
    if (!sensed.isMounted && !trip.isUnderWay()) speed.cancelPullAway();
  }

  function advanceTo(nowMs: number): void {
    speed.advanceTo(nowMs);
    if (speed.isPullingAway(nowMs) && trip.isUnderWay()) lock.engage();
    lock.advanceTo(nowMs);
    if (!speed.hasFreshSpeed(nowMs)) {
      if (
        stillness.hasBeenStillFor(STILL_STOP_MS, nowMs) &&
        speed.hasNoSpeedFor(STILL_STOP_MS, nowMs)
      ) {
        speed.markStopped();
        trip.markStoppedSince(nowMs - STILL_STOP_MS);
      }
      if (speed.getSpeedKmh() === 0) lock.release();
    }
    trip.advanceTo(nowMs, speed.getSpeedKmh(), speed.isMoving());
  }

  function canUnlock(nowMs: number): boolean {
    const hasGoodSpeed =
      badge.getQuality(nowMs) === 'good' && speed.hasFreshSpeed(nowMs);
    return (
      lock.isLocked() && !hasGoodSpeed && !stillness.isDrivingSensed(nowMs)
    );
  }

  return {
    addFix,
    addMotion,
    advanceTo,
    restartDozeTimer: trip.restartDozeTimer,
    requestUnlock(nowMs: number): void {
      if (!canUnlock(nowMs)) return;
      speed.markStopped();
      lock.releaseByUser();
    },
    /** Forgets the sensors' last readings, and keeps the drive and the lock. */
    resume(nowMs: number): void {
      speed.markUnknown();
      lock = createMovementLock(lock.isLocked());
      badge = createFixBadge();
      stillness = createStillnessHistory(nowMs);
      awaitFixUntilMs = nowMs + AWAIT_FIX_TIMEOUT_MS;
    },
    getStatus: (nowMs: number): DriveStatus => ({
      fix: badge.getQuality(nowMs),
      drivingConfirmed: trip.isConfirmed(),
      moving: speed.isMoving(),
      dozing: trip.isDozing(),
      locked: lock.isLocked(),
      canUnlock: canUnlock(nowMs),
      awaitingFix: nowMs < awaitFixUntilMs,
    }),
    getCarState: (nowMs: number): CarState => ({
      speedKmh: speed.getSpeedKmh(),
      hasFreshSpeed: speed.hasFreshSpeed(nowMs),
      isMoving: speed.isMoving(),
      isDozing: trip.isDozing(),
      isInCar: trip.isInCar(),
      locatedState: speed.getLocatedState(nowMs),
    }),
    getSpeedKmh: speed.getSpeedKmh,
    getHeadingDeg: speed.getHeadingDeg,
    isAtRest: (nowMs: number) =>
      !trip.isUnderWay() &&
      !speed.isMoving() &&
      stillness.isStill(nowMs) &&
      stillness.hasBeenStillFor(REST_DELAY_MS, nowMs),
  };
}
