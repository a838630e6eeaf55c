// Low-passes the car's force, only as much as the present vibration needs: a
// clean step keeps its edges, and a rough road or a loose mount is smoothed.

import { clamp, getFilterGain } from '../scalar';
import type { CarForce } from '../types';

const MIN_TIME_CONSTANT_MS = 12;
const MAX_TIME_CONSTANT_MS = 120;
const TIME_CONSTANT_MS_PER_G = 1500;
/** A step in the force itself raises the shake by about this much. */
const IGNORED_SHAKE_G = 0.02;

export const ZERO_FORCE: CarForce = {
  longitudinalG: 0,
  lateralG: 0,
  verticalG: 0,
};

function lerpForce(from: CarForce, to: CarForce, fraction: number): CarForce {
  return {
    longitudinalG:
      from.longitudinalG + (to.longitudinalG - from.longitudinalG) * fraction,
    lateralG: from.lateralG + (to.lateralG - from.lateralG) * fraction,
    verticalG: from.verticalG + (to.verticalG - from.verticalG) * fraction,
  };
}

/** Two first-order stages: steeper than one, and with no overshoot. */
export function createForceFilter() {
  let firstStage = ZERO_FORCE;
  let secondStage = ZERO_FORCE;

  return function filterForce(
    force: CarForce,
    stepMs: number,
    shakeG: number
  ): CarForce {
    const timeConstantMs = clamp(
      (shakeG - IGNORED_SHAKE_G) * TIME_CONSTANT_MS_PER_G,
      MIN_TIME_CONSTANT_MS,
      MAX_TIME_CONSTANT_MS
    );
    const gain = getFilterGain(stepMs, timeConstantMs);
    firstStage = lerpForce(firstStage, force, gain);
    secondStage = lerpForce(secondStage, firstStage, gain);
    return secondStage;
  };
}
