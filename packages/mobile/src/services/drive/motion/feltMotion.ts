// What the engine's two halves tell each other: status about the car, and
// motion about what the phone feels.

import type { CarForce } from '../types';

export interface CarState {
  speedKmh: number | null;
  hasFreshSpeed: boolean;
  isMoving: boolean;
  isDozing: boolean;
  /** True from driving speed on, until the phone leaves the parked car. */
  isInCar: boolean;
  /** What location is sure of, if anything. */
  locatedState: 'standing' | 'cruising' | null;
}

export interface FeltMotion {
  timeMs: number;
  stepMs: number;
  /** Both forces go to zero while the phone is not mounted. */
  rawForce: CarForce;
  force: CarForce;
  isMounted: boolean;
  isForwardLearned: boolean;
  /** The force may be a tilt, or an error in a first measure of gravity. */
  isForceDoubtful: boolean;
  isStill: boolean;
  resemblesDriving: boolean;
  isPullingAway: boolean;
  isCarriedOnFoot: boolean;
}
