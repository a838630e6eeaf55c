// What is known about one placement of the phone. A moved phone gets a new one.

import type { Vector3 } from '../../../device/motion';
import type { CarAxes, CarForce } from '../types';
import { getDotProduct } from '../vector';
import { createGravityLeak } from './gravityLeak';
import {
  hasUnexplainedForce,
  isTilted,
  isTurnedAboutVertical,
} from './mountChange';
import { fitMount, getVerticalG } from './mountFit';
import {
  createRestObservation,
  getExcessForceG,
  getLocatedForceG,
  type Observation,
} from './observation';
import { createObservationWindow } from './observationWindow';
import { createReverseFilter } from './reverseFilter';

const FIRST_CHECK_TIMEOUT_MS = 4500;
/** More than this is a jump in the fixes. */
const MAX_CAR_FORCE_G = 1.4;
const MAX_UNLOCATED_FORCE_G = 0.07;
const TILTED_OBSERVATION_COUNT = 3;
const TURNED_OBSERVATION_COUNT = 6;
/** With fewer located observations, the fit is too rough to reject outliers. */
const MIN_LOCATED_COUNT = 6;

/** `knownAxes` are earlier mounts, which the phone may be in again. */
export function createMountEstimate(
  gravity: Vector3,
  mountedAtMs: number,
  knownAxes: readonly CarAxes[]
) {
  const observations = createObservationWindow();
  const releaseObservations = createReverseFilter();
  observations.addObservation(
    createRestObservation(gravity, mountedAtMs, false)
  );
  let fit = fitMount(observations.getObservations(), knownAxes);
  let gravityLeak = createGravityLeak();
  let locatedCount = 0;
  let tiltedCount = 0;

  function projectOnAxes(accelerationG: Vector3): CarForce {
    const { forward, left } = fit.axes;
    return {
      longitudinalG: getDotProduct(accelerationG, forward),
      lateralG: getDotProduct(accelerationG, left),
      verticalG: getVerticalG(accelerationG, fit),
    };
  }

  function updateFit(observation: Observation): void {
    const isLocated = observation.source !== 'unlocated';
    if (isLocated) locatedCount += 1;
    const isFitTrusted = isLocated && locatedCount > MIN_LOCATED_COUNT;
    // These two keep a long bend or brake from being absorbed into gravity.
    if (isFitTrusted && hasUnexplainedForce(observation, fit)) return;
    if (
      !isLocated &&
      getExcessForceG(observation, fit.axes.up) > MAX_UNLOCATED_FORCE_G
    ) {
      return;
    }
    observations.addObservation(observation);
    const latest = observations.getLatestManoeuvres(TURNED_OBSERVATION_COUNT);
    if (isTurnedAboutVertical(latest, fit.axes)) {
      observations.keepLatest(TURNED_OBSERVATION_COUNT);
      gravityLeak = createGravityLeak();
    }
    fit = fitMount(observations.getObservations(), knownAxes);
    if (isFitTrusted) {
      gravityLeak.addObservation(
        projectOnAxes(observation.accelerationG),
        observation
      );
    }
  }

  function addObservation(observation: Observation): void {
    if (observation.startMs < mountedAtMs) return;
    if (getLocatedForceG(observation) > MAX_CAR_FORCE_G) return;
    tiltedCount = isTilted(observation, fit) ? tiltedCount + 1 : 0;
    releaseObservations(observation).forEach(updateFit);
  }

  return {
    addObservation,
    toCarForce: (accelerationG: Vector3) =>
      gravityLeak.removeLeak(projectOnAxes(accelerationG)),
    getFit: () => fit,
    /** True while location may yet correct the first measure of gravity. */
    isUnchecked: (nowMs: number) =>
      locatedCount === 0 && nowMs - mountedAtMs < FIRST_CHECK_TIMEOUT_MS,
    isObsolete: () => tiltedCount >= TILTED_OBSERVATION_COUNT,
  };
}
