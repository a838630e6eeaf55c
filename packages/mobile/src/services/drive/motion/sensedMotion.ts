// The input of the motion stages, CarState, and their output, SensedMotion.

import type { CarForce } from '../types';

export interface CarState {
  speedKmh: number | null;
  hasFreshSpeed: boolean;
  isMoving: boolean;
  isDozing: boolean;
  /** True from driving speed on, until the phone leaves the parked car. */
  isInCar: boolean;
  /** Null unless the fixes are conclusive. */
  locatedState: 'standing' | 'cruising' | null;
}

export interface SensedMotion {
  timeMs: number;
  stepMs: number;
  /** Both forces go to zero while the phone is not mounted. */
  rawForce: CarForce;
  force: CarForce;
  isMounted: boolean;
  isForwardLearned: boolean;
  /** The force may be a tilt, or an error in a first measure of gravity. */
  isForceUncertain: boolean;
  isStill: boolean;
  resemblesDriving: boolean;
  isPullingAway: boolean;
  isCarriedOnFoot: boolean;
}
