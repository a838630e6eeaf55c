// Finds forward with no fix at all, as when leaving a garage. The direction of a
// yaw shows which way is left, and only a forward pull-away reaches road speed.

import { CONFIRM_SPEED_KMH } from '../../../config/drive';
import { KMH_PER_G_SEC } from '../scalar';
import { isTiltSignature } from './mountChange';
import { getVerticalG, type MountFit } from './mountFit';
import { getExcessForceG, type Observation } from './observation';

const MIN_TURN_RAD_PER_SEC = 0.12;
const MIN_FORCE_G = 0.12;
const INFERRED_FORCE_WEIGHT = 0.5;

export function createForceClassifier() {
  /** Null once the pull-away is over. */
  let pullAwayKmh: number | null = null;

  /** Takes one second without fixes, and assigns its force to an axis. */
  return function classifyForce(
    observation: Observation,
    yawRadPerSec: number,
    fit: MountFit
  ): Observation {
    const sensedG = getExcessForceG(observation, fit.axes.up);
    const isCarForce =
      sensedG > MIN_FORCE_G &&
      !isTiltSignature(sensedG, getVerticalG(observation.accelerationG, fit));
    if (observation.source === 'standing') {
      pullAwayKmh = 0;
    } else if (pullAwayKmh !== null) {
      // Its first second may be mostly standing.
      const isPullingAway = isCarForce || pullAwayKmh === 0;
      pullAwayKmh = isPullingAway
        ? pullAwayKmh + sensedG * KMH_PER_G_SEC
        : null;
    }

    if (!isCarForce || fit.isForwardLearned) return observation;
    if (Math.abs(yawRadPerSec) > MIN_TURN_RAD_PER_SEC) {
      const lateralG = Math.sign(yawRadPerSec) * sensedG;
      return { ...observation, lateralG, weight: INFERRED_FORCE_WEIGHT };
    }
    return (pullAwayKmh ?? 0) >= CONFIRM_SPEED_KMH
      ? {
          ...observation,
          longitudinalG: sensedG,
          weight: INFERRED_FORCE_WEIGHT,
        }
      : observation;
  };
}
