// Finds the rotation that best maps the located forces onto the sensed ones:
// acceleration = gravity + forward * longitudinalG + left * lateralG.

import type { Vector3 } from '../../../device/motion';
import { smoothstep } from '../../../helpers/math';
import type { CarAxes } from '../types';
import {
  addScaled,
  getCrossProduct,
  getDotProduct,
  getLength,
  normalizeVector,
  projectOnPlane,
  scaleVector,
  ZERO_VECTOR,
} from '../vector';
import { assumeForward, createAxes } from './axes';
import {
  getExcessForceG,
  getLocatedForceG,
  type Observation,
} from './observation';

/** In g²·s, like all evidence here. One second at 0.1 g gives 0.01. */
const ASSUMPTION_EVIDENCE = 0.004;
const MIN_LEARNED_EVIDENCE = 0.02;
/** Noisy fixes yield evidence too, but it hardly agrees with the sensors. */
const MIN_COHERENCE = 0.3;
const FULL_COHERENCE = 0.65;
const OUTLIER_SCALE_G = 0.08;
const OUTLIER_SCALE_PER_G = 0.25;
const SOLVER_ITERATION_COUNT = 4;

export interface MountFit {
  axes: CarAxes;
  /** What this accelerometer reads for 1 g. */
  gravityG: number;
  isForwardLearned: boolean;
}

export function getVerticalG(accelerationG: Vector3, fit: MountFit): number {
  return getDotProduct(accelerationG, fit.axes.up) - fit.gravityG;
}

/** Near 1 when the two forces agree in size, and near 0 for a speed jump. */
function getInlierWeight(observation: Observation, up: Vector3): number {
  const excessG = getExcessForceG(observation, up);
  const smallerG = getLocatedForceG(observation) + Math.min(excessG, 0);
  const scaleG = OUTLIER_SCALE_G + OUTLIER_SCALE_PER_G * smallerG;
  return 1 / (1 + (excessG / scaleG) ** 4);
}

/** Weighted means, and the covariance of acceleration with each force. */
function getMoments(observations: readonly Observation[], up: Vector3 | null) {
  let weightSum = 0;
  let longitudinalSum = 0;
  let lateralSum = 0;
  let locatedSquareSum = 0;
  let sensedSquareSum = 0;
  let sum = ZERO_VECTOR;
  let byLongitudinal = ZERO_VECTOR;
  let byLateral = ZERO_VECTOR;
  for (const observation of observations) {
    const { accelerationG, longitudinalG, lateralG } = observation;
    const weight =
      observation.weight * (up === null ? 1 : getInlierWeight(observation, up));
    weightSum += weight;
    longitudinalSum += weight * longitudinalG;
    lateralSum += weight * lateralG;
    locatedSquareSum += weight * (longitudinalG ** 2 + lateralG ** 2);
    sensedSquareSum += weight * getDotProduct(accelerationG, accelerationG);
    sum = addScaled(sum, accelerationG, weight);
    byLongitudinal = addScaled(
      byLongitudinal,
      accelerationG,
      weight * longitudinalG
    );
    byLateral = addScaled(byLateral, accelerationG, weight * lateralG);
  }
  const mean = scaleVector(sum, 1 / weightSum);
  const locatedSpread =
    locatedSquareSum - (longitudinalSum ** 2 + lateralSum ** 2) / weightSum;
  const sensedSpread = sensedSquareSum - getDotProduct(sum, mean);
  return {
    mean,
    /** The evidence that there would be if the two forces agreed exactly. */
    maxEvidence: Math.max((locatedSpread + sensedSpread) / 2, Number.EPSILON),
    meanLongitudinalG: longitudinalSum / weightSum,
    meanLateralG: lateralSum / weightSum,
    forwardEvidence: addScaled(byLongitudinal, mean, -longitudinalSum),
    leftEvidence: addScaled(byLateral, mean, -lateralSum),
  };
}

/** Up and forward each depend on the other, so they are refined in turn. */
function solveMount(
  moments: ReturnType<typeof getMoments>,
  knownAxes: readonly CarAxes[]
): MountFit {
  const { mean, meanLongitudinalG, meanLateralG } = moments;
  let gravity = mean;
  let forward = ZERO_VECTOR;
  let evidence = ZERO_VECTOR;
  const assumedForward = assumeForward(normalizeVector(mean), knownAxes);
  for (let iteration = 0; iteration < SOLVER_ITERATION_COUNT; iteration++) {
    const up = normalizeVector(gravity);
    const covariance = addScaled(
      projectOnPlane(moments.forwardEvidence, up),
      getCrossProduct(moments.leftEvidence, up),
      1
    );
    const coherence = getLength(covariance) / moments.maxEvidence;
    evidence = scaleVector(
      covariance,
      smoothstep(MIN_COHERENCE, FULL_COHERENCE, coherence)
    );
    const axes = createAxes(
      up,
      addScaled(evidence, assumedForward, ASSUMPTION_EVIDENCE)
    );
    forward = axes.forward;
    gravity = addScaled(
      addScaled(mean, forward, -meanLongitudinalG),
      axes.left,
      -meanLateralG
    );
  }
  return {
    axes: createAxes(normalizeVector(gravity), forward),
    gravityG: getLength(gravity),
    isForwardLearned: getLength(evidence) >= MIN_LEARNED_EVIDENCE,
  };
}

/** `observations` must not be empty. */
export function fitMount(
  observations: readonly Observation[],
  knownAxes: readonly CarAxes[]
): MountFit {
  const roughFit = solveMount(getMoments(observations, null), knownAxes);
  return solveMount(getMoments(observations, roughFit.axes.up), knownAxes);
}
