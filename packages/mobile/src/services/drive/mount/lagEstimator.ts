// Estimates how late this phone's fixes are. It compares only the magnitudes of
// the sensed and the located force, so it works before forward is known.

import type { Vector3 } from '../../../device/motion';
import { toForceG } from '../scalar';
import { getLength, projectOnPlane } from '../vector';
import type { FixInterval } from './fixIntervals';
import type { MotionHistory } from './motionHistory';

const CANDIDATE_LAGS_MS = [0, 400, 800, 1200, 1600, 2200, 3000, 4000];
const TYPICAL_LAG_MS = 800;
/** A candidate's initial cost, per millisecond from TYPICAL_LAG_MS. */
const PRIOR_COST_PER_MS = 0.0001;
const MIN_FORCE_G = 0.05;
/** Caps the cost of a speed jump, which no lag explains. */
const MAX_ERROR_G = 0.15;
const COST_RETENTION = 0.985;

export function createLagEstimator() {
  const candidates = CANDIDATE_LAGS_MS.map(lagMs => ({
    lagMs,
    cost: Math.abs(lagMs - TYPICAL_LAG_MS) * PRIOR_COST_PER_MS,
  }));

  function addInterval(
    interval: FixInterval,
    history: MotionHistory,
    up: Vector3
  ): void {
    const { startMs, endMs, meanSpeedKmh, yawRadPerSec } = interval;
    const lateralG = toForceG(meanSpeedKmh * (yawRadPerSec ?? 0));
    const locatedG = Math.hypot(interval.longitudinalG, lateralG);
    if (locatedG < MIN_FORCE_G) return;
    // Longest lag first: when the history covers that one, it covers them all.
    for (const candidate of [...candidates].reverse()) {
      const { lagMs, cost } = candidate;
      const mean = history.getMean(startMs - lagMs, endMs - lagMs);
      if (mean === null) return;
      const sensedG = getLength(projectOnPlane(mean.accelerationG, up));
      const errorG = Math.min(Math.abs(sensedG - locatedG), MAX_ERROR_G);
      candidate.cost = cost * COST_RETENTION + errorG;
    }
  }

  function getLagMs(): number {
    return candidates.reduce((best, candidate) =>
      candidate.cost < best.cost ? candidate : best
    ).lagMs;
  }

  return { addInterval, getLagMs };
}
