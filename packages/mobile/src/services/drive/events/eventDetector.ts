// Runs the five detectors, each only where its event is physically possible.

import {
  CONFIRM_SPEED_KMH,
  EVENT_THRESHOLDS_G,
  TURN_HOLD_MS,
} from '../../../config/drive';
import { SECOND_MS } from '../../../config/units';
import { createConditionTimer } from '../conditionTimer';
import { getEventForceG } from '../eventAxes';
import type { CarState, SensedMotion } from '../motion/sensedMotion';
import { isTiltSignature } from '../mount/mountChange';
import type { CarForce, DriveEvent, DriveEventKind } from '../types';
import { createBumpDetector } from './bumpDetector';
import { createManoeuvreDetector } from './manoeuvreDetector';

/** Longer than a knock on the mount, and still too short to see as a delay. */
const LONGITUDINAL_HOLD_MS = 180;
const SPIKE_DECAY_MS = 200;
/** A swinging hand is still for a moment too, at each end of its swing. */
const MIN_REST_MS = 800;
/** Outside a drive, a pull-away must begin this soon after a rest. */
const MAX_PULL_AWAY_DELAY_MS = 3 * SECOND_MS;
const MAX_SLAM_DURATION_MS = 500;
/** A smaller tilt takes too little off the vertical to pass for a bump. */
const MIN_TIPPING_G = 0.35;

const MANOEUVRES = [
  { kind: 'left', holdMs: TURN_HOLD_MS },
  { kind: 'right', holdMs: TURN_HOLD_MS },
  { kind: 'brake', holdMs: LONGITUDINAL_HOLD_MS },
  { kind: 'accel', holdMs: LONGITUDINAL_HOLD_MS },
] as const;

function isTipping({ longitudinalG, lateralG, verticalG }: CarForce): boolean {
  const horizontalG = Math.hypot(longitudinalG, lateralG);
  return horizontalG > MIN_TIPPING_G && isTiltSignature(horizontalG, verticalG);
}

export function createEventDetector() {
  const manoeuvres = MANOEUVRES.map(manoeuvre => ({
    ...manoeuvre,
    detectLevel: createManoeuvreDetector(
      EVENT_THRESHOLDS_G[manoeuvre.kind],
      manoeuvre.holdMs
    ),
  }));
  const { detectBump, hasVerticalSpike } = createBumpDetector();
  const restTimer = createConditionTimer();
  let lastRestMs = -Infinity;
  let lastSpikeMs = -Infinity;

  function getPossibleKinds(
    sensed: SensedMotion,
    car: CarState
  ): Record<DriveEventKind, boolean> {
    const sinceRestMs = sensed.timeMs - lastRestMs;
    const canReact = sensed.isMounted && !car.isDozing;
    const canPullAway = car.isInCar || sinceRestMs < MAX_PULL_AWAY_DELAY_MS;
    // In an unusual mount, the first pull-away resembles a brake or a turn.
    const isDirectionKnown =
      sensed.isForwardLearned ||
      (car.speedKmh ?? Infinity) >= CONFIRM_SPEED_KMH;
    const canManoeuvre = canReact && car.isMoving && isDirectionKnown;
    // A pothole jolts the car lengthwise too.
    const isPothole = sensed.timeMs - lastSpikeMs < SPIKE_DECAY_MS;
    // In a garage the speed is unknown, and a jolt out of rest is a door.
    const isSlam = car.speedKmh === null && sinceRestMs < MAX_SLAM_DURATION_MS;
    // A mount rings sideways after a real bump, but only in the raw force.
    const isTilt = isTipping(sensed.rawForce) && isTipping(sensed.force);
    return {
      left: canManoeuvre,
      right: canManoeuvre,
      brake: canManoeuvre && !isPothole,
      accel: canReact && (car.isMoving || canPullAway) && !isPothole,
      bump: canReact && car.isMoving && !isSlam && !isTilt,
    };
  }

  return function detectEvents(
    sensed: SensedMotion,
    car: CarState
  ): DriveEvent[] {
    const { timeMs, force, isForceUncertain } = sensed;
    restTimer.update(sensed.isStill, timeMs);
    if (restTimer.hasHeldFor(MIN_REST_MS, timeMs)) lastRestMs = timeMs;
    if (hasVerticalSpike(sensed)) lastSpikeMs = timeMs;
    const isPossible = getPossibleKinds(sensed, car);

    const events: DriveEvent[] = [];
    for (const { kind, detectLevel } of manoeuvres) {
      const forceG = getEventForceG(kind, force);
      const level = detectLevel(
        forceG,
        timeMs,
        isPossible[kind],
        isForceUncertain
      );
      if (level !== null) events.push({ kind, level, forceG, timeMs });
    }
    const bump = detectBump(sensed, isPossible.bump);
    if (bump !== null) events.push(bump);
    return events;
  };
}
