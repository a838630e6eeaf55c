// Runs the five detectors, each only where its event is physically possible.

import {
  CONFIRM_SPEED_KMH,
  EVENT_THRESHOLDS_G,
  TURN_HOLD_MS,
} from '../../../config/drive';
import { SECOND_MS } from '../../../config/units';
import type { CarState, FeltMotion } from '../motion/feltMotion';
import type { DriveEvent } from '../types';
import { createBumpDetector } from './bumpDetector';
import { createManoeuvreDetector } from './manoeuvreDetector';

/** A pothole jolts the car lengthwise too, but for less time than this. */
const LONGITUDINAL_HOLD_MS = 180;
const JOLT_DEFERRAL_MS = 150;
/** Outside a drive, a pull-away must begin this soon after stillness. */
const MAX_PULL_AWAY_DELAY_MS = 3 * SECOND_MS;
const MAX_SLAM_DURATION_MS = 500;

const MANOEUVRES = [
  { kind: 'left', axis: 'lateralG', sign: 1, holdMs: TURN_HOLD_MS },
  { kind: 'right', axis: 'lateralG', sign: -1, holdMs: TURN_HOLD_MS },
  {
    kind: 'brake',
    axis: 'longitudinalG',
    sign: -1,
    holdMs: LONGITUDINAL_HOLD_MS,
  },
  {
    kind: 'accel',
    axis: 'longitudinalG',
    sign: 1,
    holdMs: LONGITUDINAL_HOLD_MS,
  },
] as const;

export function createEventDetector() {
  const manoeuvres = MANOEUVRES.map(manoeuvre => ({
    ...manoeuvre,
    detect: createManoeuvreDetector(
      EVENT_THRESHOLDS_G[manoeuvre.kind],
      manoeuvre.holdMs
    ),
  }));
  const detectBump = createBumpDetector();
  let lastStillMs = -Infinity;
  let lastJoltMs = -Infinity;

  return function detectEvents(felt: FeltMotion, car: CarState): DriveEvent[] {
    const { timeMs, stepMs, force, rawForce } = felt;
    if (felt.isStill) lastStillMs = timeMs;
    if (Math.abs(rawForce.verticalG) > EVENT_THRESHOLDS_G.bump)
      lastJoltMs = timeMs;

    const canReact = felt.isMounted && !car.isDozing;
    const isRolling = canReact && car.isMoving;
    const canPullAway =
      canReact &&
      (car.isDriveUnderWay || timeMs - lastStillMs < MAX_PULL_AWAY_DELAY_MS);
    // In a mount that is not as assumed, pulling away feels like a brake or a turn.
    const isDirectionKnown =
      felt.isForwardLearned || (car.speedKmh ?? Infinity) >= CONFIRM_SPEED_KMH;
    const isDeferred =
      felt.isForceDoubtful || timeMs - lastJoltMs < JOLT_DEFERRAL_MS;

    const events: DriveEvent[] = [];
    for (const { kind, axis, sign, detect } of manoeuvres) {
      const isEnabled =
        kind === 'accel'
          ? isRolling || canPullAway
          : isRolling && isDirectionKnown;
      const forceG = sign * force[axis];
      const level = detect(forceG, timeMs, isEnabled, isDeferred);
      if (level !== null) events.push({ kind, level, forceG, timeMs });
    }

    // In a garage the speed is unknown, and a jolt out of stillness is a door.
    const isSlam =
      car.speedKmh === null && timeMs - lastStillMs < MAX_SLAM_DURATION_MS;
    const bump = detectBump(
      rawForce.verticalG,
      timeMs,
      stepMs,
      isRolling && !isSlam
    );
    if (bump !== null) events.push(bump);
    return events;
  };
}
