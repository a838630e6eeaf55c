// Removes the gravity that leaks into the horizontal axes when the car is not
// level: on a slope, and as its body leans under a force.

import { clamp } from '../../../helpers/math';
import type { CarForce } from '../types';
import { getLocatedForceG, type Observation } from './observation';

const SLOPE_GAIN = 0.2;
/** Limits what one wrong fix can do. */
const MAX_SLOPE_ERROR_G = 0.05;
const MIN_LEAN_FORCE_G = 0.1;
const MAX_LEAN_FACTOR = 1.2;
/** Limits one observation's ratio of sensed to located force, around 1. */
const MAX_RATIO_ERROR = 0.35;
const LEAN_RETENTION = 0.99;
/** How much located force the initial factor of 1 is worth, in g·s. */
const INITIAL_LEAN_EVIDENCE = 1;

export function createGravityLeak() {
  let gradeG = 0;
  let camberG = 0;
  let sensedSum = INITIAL_LEAN_EVIDENCE;
  let locatedSum = INITIAL_LEAN_EVIDENCE;
  let leanFactor = 1;

  function removeLeak({
    longitudinalG,
    lateralG,
    verticalG,
  }: CarForce): CarForce {
    return {
      longitudinalG: (longitudinalG - gradeG) / leanFactor,
      lateralG: (lateralG - camberG) / leanFactor,
      verticalG,
    };
  }

  /** A steady force that location does not show is the road's slope. */
  function trackSlope(sensed: CarForce, located: Observation): void {
    const { longitudinalG, lateralG } = removeLeak(sensed);
    const getCorrectionG = (errorG: number) =>
      SLOPE_GAIN * clamp(errorG, -MAX_SLOPE_ERROR_G, MAX_SLOPE_ERROR_G);
    gradeG += getCorrectionG(longitudinalG - located.longitudinalG);
    if (located.isLateralKnown) {
      camberG += getCorrectionG(lateralG - located.lateralG);
    }
  }

  /** Soft springs overstate every sensed force by up to a fifth. */
  function trackLean(sensed: CarForce, located: Observation): void {
    const locatedG = getLocatedForceG(located);
    const sensedG = Math.hypot(
      sensed.longitudinalG - gradeG,
      sensed.lateralG - camberG
    );
    if (
      !located.isLateralKnown ||
      Math.min(locatedG, sensedG) < MIN_LEAN_FORCE_G
    ) {
      return;
    }
    const ratio = clamp(
      sensedG / locatedG,
      1 - MAX_RATIO_ERROR,
      1 + MAX_RATIO_ERROR
    );
    sensedSum = sensedSum * LEAN_RETENTION + locatedG * ratio;
    locatedSum = locatedSum * LEAN_RETENTION + locatedG;
    leanFactor = clamp(sensedSum / locatedSum, 1, MAX_LEAN_FACTOR);
  }

  function addObservation(sensed: CarForce, located: Observation): void {
    trackLean(sensed, located);
    trackSlope(sensed, located);
  }

  return { removeLeak, addObservation };
}
