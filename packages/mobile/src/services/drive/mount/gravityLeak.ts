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
/** Limits one observation's ratio of felt to located force, around 1. */
const MAX_RATIO_ERROR = 0.35;
const LEAN_RETENTION = 0.99;
/** How much located force the initial factor of 1 is worth, in g·s. */
const INITIAL_LEAN_EVIDENCE = 1;

export function createGravityLeak() {
  let gradeG = 0;
  let camberG = 0;
  let feltSum = INITIAL_LEAN_EVIDENCE;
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
  function trackSlope(felt: CarForce, located: Observation): void {
    const { longitudinalG, lateralG } = removeLeak(felt);
    const getCorrectionG = (errorG: number) =>
      SLOPE_GAIN * clamp(errorG, -MAX_SLOPE_ERROR_G, MAX_SLOPE_ERROR_G);
    gradeG += getCorrectionG(longitudinalG - located.longitudinalG);
    if (located.isLateralKnown) {
      camberG += getCorrectionG(lateralG - located.lateralG);
    }
  }

  /** Soft springs make every force feel up to a fifth stronger than it is. */
  function trackLean(felt: CarForce, located: Observation): void {
    const locatedG = getLocatedForceG(located);
    const feltG = Math.hypot(
      felt.longitudinalG - gradeG,
      felt.lateralG - camberG
    );
    if (
      !located.isLateralKnown ||
      Math.min(locatedG, feltG) < MIN_LEAN_FORCE_G
    ) {
      return;
    }
    const ratio = clamp(
      feltG / locatedG,
      1 - MAX_RATIO_ERROR,
      1 + MAX_RATIO_ERROR
    );
    feltSum = feltSum * LEAN_RETENTION + locatedG * ratio;
    locatedSum = locatedSum * LEAN_RETENTION + locatedG;
    leanFactor = clamp(feltSum / locatedSum, 1, MAX_LEAN_FACTOR);
  }

  function addObservation(felt: CarForce, located: Observation): void {
    trackLean(felt, located);
    trackSlope(felt, located);
  }

  return { removeLeak, addObservation };
}
