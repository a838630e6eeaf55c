// Finds forward with no fix at all, as when leaving a garage. The direction of a
// yaw shows which way is left, and only a forward pull-away reaches road speed.

import { CONFIRM_SPEED_KMH } from '../../../config/drive';
import { KMH_PER_G_SEC } from '../scalar';
import { isTiltSignature } from './mountChange';
import { getVerticalG, type MountFit } from './mountFit';
import { getExcessForceG, type Observation } from './observation';

const MIN_TURN_RAD_PER_SEC = 0.12;
const MIN_FORCE_G = 0.12;
const CLUE_WEIGHT = 0.5;

export function createInertialClues() {
  /** Null once the pull-away is over. */
  let pullAwayKmh: number | null = null;

  /** Takes one second without fixes, and names its force where it can. */
  return function interpretForce(
    observation: Observation,
    yawRadPerSec: number,
    fit: MountFit
  ): Observation {
    const feltG = getExcessForceG(observation, fit.axes.up);
    const isCarForce =
      feltG > MIN_FORCE_G &&
      !isTiltSignature(feltG, getVerticalG(observation.accelerationG, fit));
    if (observation.source === 'standing') {
      pullAwayKmh = 0;
    } else if (pullAwayKmh !== null) {
      // Its first second may be mostly standing.
      const continues = isCarForce || pullAwayKmh === 0;
      pullAwayKmh = continues ? pullAwayKmh + feltG * KMH_PER_G_SEC : null;
    }

    if (!isCarForce || fit.isForwardLearned) return observation;
    if (Math.abs(yawRadPerSec) > MIN_TURN_RAD_PER_SEC) {
      const lateralG = Math.sign(yawRadPerSec) * feltG;
      return { ...observation, lateralG, weight: CLUE_WEIGHT };
    }
    return (pullAwayKmh ?? 0) >= CONFIRM_SPEED_KMH
      ? { ...observation, longitudinalG: feltG, weight: CLUE_WEIGHT }
      : observation;
  };
}
