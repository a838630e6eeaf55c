// Low-passes the car's force, only as much as the present vibration needs: a
// step keeps its edges, and a rough road or a loose mount is smoothed.

import { SECOND_MS } from '../../../config/units';
import { lerp } from '../../../helpers/math';
import { getFilterGain } from '../scalar';
import type { CarForce } from '../types';
import type { MotionFeatures } from './motionFeatures';

const MAX_TIME_CONSTANT_MS = 160;
/** Time constants for each g of vibration: for a steady force, and at an edge. */
const STEADY_MS_PER_G = 3000;
const EDGE_MS_PER_G = 350;
/** Slow enough that a step does not pass for vibration while it lasts. */
const VIBRATION_ATTACK_MS = SECOND_MS;
/** The vibration level is held through a short stop. */
const VIBRATION_RELEASE_MS = 15 * SECOND_MS;
const MIN_VIBRATION_G = 0.001;
const FAST_TIME_CONSTANT_MS = 50;
/** The filter stays open after a step until its output has settled. */
const EDGE_RELEASE_MS = 4 * MAX_TIME_CONSTANT_MS;
/** A change of this many times the vibration halves the time constant. */
const EDGE_VIBRATION_FACTOR = 1.5;

export const ZERO_FORCE: CarForce = {
  longitudinalG: 0,
  lateralG: 0,
  verticalG: 0,
};

function lerpForce(from: CarForce, to: CarForce, fraction: number): CarForce {
  return {
    longitudinalG: lerp(from.longitudinalG, to.longitudinalG, fraction),
    lateralG: lerp(from.lateralG, to.lateralG, fraction),
    verticalG: lerp(from.verticalG, to.verticalG, fraction),
  };
}

/** Two first-order stages: steeper than one, and with no overshoot. */
export function createForceFilter() {
  let fastForce = ZERO_FORCE;
  let firstStage = ZERO_FORCE;
  let secondStage = ZERO_FORCE;
  let heldVibrationG = MIN_VIBRATION_G;
  let edgeG = 0;

  function getTimeConstantMs(
    force: CarForce,
    { stepMs, vibrationG }: MotionFeatures
  ): number {
    const responseMs =
      vibrationG > heldVibrationG ? VIBRATION_ATTACK_MS : VIBRATION_RELEASE_MS;
    const targetG = Math.max(vibrationG, MIN_VIBRATION_G);
    heldVibrationG = lerp(
      heldVibrationG,
      targetG,
      getFilterGain(stepMs, responseMs)
    );

    fastForce = lerpForce(
      fastForce,
      force,
      getFilterGain(stepMs, FAST_TIME_CONSTANT_MS)
    );
    const lagG = Math.hypot(
      fastForce.longitudinalG - secondStage.longitudinalG,
      fastForce.lateralG - secondStage.lateralG
    );
    edgeG = Math.max(
      lagG,
      edgeG - edgeG * getFilterGain(stepMs, EDGE_RELEASE_MS)
    );

    const smoothingMs = Math.min(
      heldVibrationG * STEADY_MS_PER_G,
      MAX_TIME_CONSTANT_MS
    );
    const edgeRatio = edgeG / (heldVibrationG * EDGE_VIBRATION_FACTOR);
    return Math.max(
      smoothingMs / (1 + edgeRatio ** 4),
      heldVibrationG * EDGE_MS_PER_G
    );
  }

  return function filterForce(
    force: CarForce,
    features: MotionFeatures
  ): CarForce {
    const gain = getFilterGain(
      features.stepMs,
      getTimeConstantMs(force, features)
    );
    firstStage = lerpForce(firstStage, force, gain);
    secondStage = lerpForce(secondStage, firstStage, gain);
    return secondStage;
  };
}
