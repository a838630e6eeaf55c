// The bounded set of observations that the mount is fitted to.

import { getLocatedForceG, type Observation } from './observation';

const MIN_MANOEUVRE_G = 0.06;
const MAX_MANOEUVRE_COUNT = 50;
const MAX_STEADY_COUNT = 50;
/** More would tilt the fit toward the slope on which the car happens to wait. */
const MAX_REST_COUNT = 6;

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
    /** Leaves out those from weak fixes. */
    getLatestManoeuvres: (count: number) =>
      manoeuvres.slice(-count).filter(({ weight }) => weight === 1),
    keepLatest(count: number): void {
      manoeuvres = manoeuvres.slice(-count);
      const oldestMs = manoeuvres[0]?.startMs ?? -Infinity;
      steady = steady.filter(({ startMs }) => startMs > oldestMs);
    },
  };
}
