// The bounded set of observations that the mount is fitted to.

import { CONFIRM_SPEED_KMH, DOZE_SPEED_KMH } from '../../../config/drive';
import { getLocatedForceG } from './mountFit';
import type { Observation } from './observationSource';

const MIN_MANOEUVRE_G = 0.06;
const MAX_MANOEUVRE_COUNT = 50;
const MAX_STEADY_COUNT = 50;
/** More would tilt the fit toward the slope on which the car happens to wait. */
const MAX_REST_COUNT = 6;
const MAX_PENDING_COUNT = 3;

/** Manoeuvres are kept apart, so that an hour of cruising evicts none. */
export function createObservationWindow() {
  let manoeuvres: Observation[] = [];
  let steady: Observation[] = [];

  function addObservation(observation: Observation): void {
    if (getLocatedForceG(observation) >= MIN_MANOEUVRE_G) {
      manoeuvres = [...manoeuvres, observation].slice(-MAX_MANOEUVRE_COUNT);
      return;
    }
    const { source } = observation;
    const sameSource = steady.filter(other => other.source === source);
    if (source === 'moving' || sameSource.length < MAX_REST_COUNT) {
      steady = [...steady, observation].slice(-MAX_STEADY_COUNT);
    }
  }

  return {
    addObservation,
    getObservations: () => [...steady, ...manoeuvres],
    getLatestManoeuvres: (count: number) => manoeuvres.slice(-count),
    keepLatest(count: number): void {
      manoeuvres = manoeuvres.slice(-count);
      steady = steady.slice(-count);
    },
  };
}

/**
 * Speed has no sign, so reversing looks like driving ahead in a reversed mount.
 * After each stop, this holds observations back until the car is too fast for
 * reverse gear.
 */
export function createReverseFilter() {
  let isDrivingAhead = false;
  let pending: Observation[] = [];

  return function releaseObservations(observation: Observation): Observation[] {
    const { source, endSpeedKmh } = observation;
    if (source !== 'moving') {
      isDrivingAhead = false;
      pending = [];
      return [observation];
    }
    const isReleased = isDrivingAhead || endSpeedKmh >= CONFIRM_SPEED_KMH;
    const hasStopped = endSpeedKmh < DOZE_SPEED_KMH;
    const observations = [...pending, observation];
    isDrivingAhead = isReleased && !hasStopped;
    pending =
      isReleased || hasStopped ? [] : observations.slice(-MAX_PENDING_COUNT);
    return isReleased ? observations : [];
  };
}
