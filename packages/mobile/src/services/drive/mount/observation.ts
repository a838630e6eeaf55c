// One comparison of the sensed force with the force derived from location.

import type { Vector3 } from '../../../device/motion';
import { getLength, projectOnPlane } from '../vector';

const UNLOCATED_WEIGHT = 0.1;

export interface Observation {
  /** `unlocated` has no fix behind it: its two forces are only assumed. */
  source: 'moving' | 'standing' | 'unlocated';
  startMs: number;
  /** Mean accelerometer reading, in the phone's axes. */
  accelerationG: Vector3;
  longitudinalG: number;
  lateralG: number;
  /** False when `lateralG` is zero only for lack of a heading. */
  isLateralKnown: boolean;
  endSpeedKmh: number;
  weight: number;
}

export function createRestObservation(
  accelerationG: Vector3,
  startMs: number,
  isStanding: boolean
): Observation {
  return {
    source: isStanding ? 'standing' : 'unlocated',
    startMs,
    accelerationG,
    longitudinalG: 0,
    lateralG: 0,
    isLateralKnown: isStanding,
    endSpeedKmh: 0,
    weight: isStanding ? 1 : UNLOCATED_WEIGHT,
  };
}

export function getLocatedForceG(observation: Observation): number {
  return Math.hypot(observation.longitudinalG, observation.lateralG);
}

/** Sensed minus located horizontal force. It does not depend on forward. */
export function getExcessForceG(observation: Observation, up: Vector3): number {
  const sensedG = getLength(projectOnPlane(observation.accelerationG, up));
  return sensedG - getLocatedForceG(observation);
}
