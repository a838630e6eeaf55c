// Tells from the accelerometer and location alone that the phone has moved.

import { RADIANS_PER_DEGREE } from '../../../config/units';
import type { CarAxes } from '../types';
import { getDotProduct } from '../vector';
import { getVerticalG, type MountFit } from './mountFit';
import {
  getExcessForceG,
  getLocatedForceG,
  type Observation,
} from './observation';

/** More than a steep street puts on the horizontal axes. */
const MAX_EXCESS_G = 0.2;
const MAX_EXCESS_PER_G = 0.3;
const MIN_TURN_RAD = 30 * RADIANS_PER_DEGREE;
const MIN_TURN_EVIDENCE = 0.06;
const MIN_TURN_COHERENCE = 0.9;

/**
 * A car's force adds to gravity, and leaves the vertical reading alone. A tilt
 * only turns gravity, so the vertical reading drops by horizontalG² / 2.
 */
export function isTiltSignature(
  horizontalG: number,
  verticalG: number
): boolean {
  return verticalG < -(horizontalG ** 2) / 4;
}

export function hasUnexplainedForce(
  observation: Observation,
  { axes }: MountFit
): boolean {
  const limitG =
    MAX_EXCESS_G + MAX_EXCESS_PER_G * getLocatedForceG(observation);
  return getExcessForceG(observation, axes.up) > limitG;
}

export function isTilted(observation: Observation, fit: MountFit): boolean {
  if (!hasUnexplainedForce(observation, fit)) return false;
  const { up } = fit.axes;
  const verticalG = getVerticalG(observation.accelerationG, fit);
  return (
    observation.source === 'standing' ||
    isTiltSignature(getExcessForceG(observation, up), verticalG)
  );
}

/** True when every sensed force is turned from the located one by one angle. */
export function isTurnedAboutVertical(
  manoeuvres: readonly Observation[],
  axes: CarAxes
): boolean {
  let cosineSum = 0;
  let sineSum = 0;
  let energySum = 0;
  for (const { accelerationG, longitudinalG, lateralG } of manoeuvres) {
    const forwardG = getDotProduct(accelerationG, axes.forward);
    const leftG = getDotProduct(accelerationG, axes.left);
    cosineSum += longitudinalG * forwardG + lateralG * leftG;
    sineSum += longitudinalG * leftG - lateralG * forwardG;
    energySum +=
      (longitudinalG ** 2 + lateralG ** 2 + forwardG ** 2 + leftG ** 2) / 2;
  }
  const evidence = Math.hypot(cosineSum, sineSum);
  return (
    evidence >= Math.max(MIN_TURN_EVIDENCE, MIN_TURN_COHERENCE * energySum) &&
    Math.abs(Math.atan2(sineSum, cosineSum)) >= MIN_TURN_RAD
  );
}
