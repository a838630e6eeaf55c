// What is known about one placement of the phone. A moved phone gets a new one.

import type { Vector3 } from '../../../device/motion';
import { clamp } from '../scalar';
import type { CarAxes, CarForce } from '../types';
import { dot } from '../vector';
import {
  hasUnexplainedForce,
  isTilted,
  isTurnedAboutVertical,
} from './mountChange';
import { fitMount } from './mountFit';
import { createRestObservation, type Observation } from './observationSource';
import {
  createObservationWindow,
  createReverseFilter,
} from './observationWindow';

const TILTED_OBSERVATION_COUNT = 3;
const TURNED_OBSERVATION_COUNT = 6;
/** Until then, a disagreement is more likely the fit's fault than the data's. */
const MIN_LOCATED_COUNT = 6;
const SLOPE_GAIN = 0.2;
const MAX_SLOPE_ERROR_G = 0.05;

export function createMountEstimate(
  gravity: Vector3,
  knownAxes: readonly CarAxes[]
) {
  const window = createObservationWindow();
  const releaseObservations = createReverseFilter();
  window.addObservation(createRestObservation(gravity, false));
  let fit = fitMount(window.getObservations(), knownAxes);
  let locatedCount = 0;
  let tiltedCount = 0;
  let gradeG = 0;
  let camberG = 0;

  function toCarForce(accelerationG: Vector3): CarForce {
    const { forward, left, up } = fit.axes;
    return {
      longitudinalG: dot(accelerationG, forward) - gradeG,
      lateralG: dot(accelerationG, left) - camberG,
      verticalG: dot(accelerationG, up) - fit.gravityG,
    };
  }

  /** A steady force that location does not show is the road's slope. */
  function trackSlope(observation: Observation): void {
    const getCorrectionG = (errorG: number) =>
      SLOPE_GAIN * clamp(errorG, -MAX_SLOPE_ERROR_G, MAX_SLOPE_ERROR_G);
    const felt = toCarForce(observation.accelerationG);
    gradeG += getCorrectionG(felt.longitudinalG - observation.longitudinalG);
    if (observation.isLateralKnown) {
      camberG += getCorrectionG(felt.lateralG - observation.lateralG);
    }
  }

  function learnFrom(observation: Observation): void {
    const isLocated = observation.source !== 'unlocated';
    if (isLocated) locatedCount += 1;
    const isFitTrusted = !isLocated || locatedCount > MIN_LOCATED_COUNT;
    // This keeps a long bend in a tunnel from being absorbed into gravity.
    if (isFitTrusted && hasUnexplainedForce(observation, fit)) return;
    window.addObservation(observation);
    const latest = window.getLatestManoeuvres(TURNED_OBSERVATION_COUNT);
    if (isTurnedAboutVertical(latest, fit.axes)) {
      window.keepLatest(TURNED_OBSERVATION_COUNT);
      gradeG = 0;
      camberG = 0;
    }
    fit = fitMount(window.getObservations(), knownAxes);
    if (isLocated && isFitTrusted) trackSlope(observation);
  }

  function addObservation(observation: Observation): void {
    tiltedCount = isTilted(observation, fit) ? tiltedCount + 1 : 0;
    releaseObservations(observation).forEach(learnFrom);
  }

  return {
    addObservation,
    toCarForce,
    getFit: () => fit,
    isObsolete: () => tiltedCount >= TILTED_OBSERVATION_COUNT,
  };
}

export type MountEstimate = ReturnType<typeof createMountEstimate>;
