// Decides whether the phone is still: no sustained force, no turning, and no
// more shake than it showed when the car last stood.

import { SECOND_MS } from '../../../config/units';
import { lerp } from '../../../helpers/math';
import { getFilterGain } from '../scalar';
import { getLength, lerpVector, subtractVectors, ZERO_VECTOR } from '../vector';
import type { CarState } from './feltMotion';
import type { MotionFeatures } from './motionFeatures';

const BASELINE_TIME_CONSTANT_MS = 1.5 * SECOND_MS;
const MAX_FORCE_CHANGE_G = 0.035;
/** It must also add to gravity's magnitude, which a slope does not. */
const MIN_SUSTAINED_FORCE_G = 0.15;
const MAX_YAW_RAD_PER_SEC = 0.05;
const STANDING_TIME_CONSTANT_MS = 2 * SECOND_MS;
const CRUISING_TIME_CONSTANT_MS = 10 * SECOND_MS;
const STANDING_SHAKE_FACTOR = 1.5;
const SHAKE_MARGIN_G = 0.002;
/** The limit's share of the cruising shake, while the car has not yet stood. */
const CRUISING_SHAKE_FACTOR = 0.35;
/** This share of the cruising shake feels like the road. */
const ROAD_SHAKE_FACTOR = 0.5;
/** Outside a drive, this much is always allowed: typing shakes a desk. */
const DESK_SHAKE_G = 0.02;

interface StillnessContext extends Pick<CarState, 'locatedState' | 'isInCar'> {
  isHandled: boolean;
  horizontalG: number;
  gravityG: number;
  yawRadPerSec: number;
}

export interface Stillness {
  isStill: boolean;
  /** No sustained force and no turning. */
  isSteady: boolean;
  /** `raised` lies between the two, like a rougher idle than at the last stop. */
  shake: 'standing' | 'raised' | 'road';
}

export function createStillnessDetector() {
  let baselineG = ZERO_VECTOR;
  let standingShakeG: number | null = null;
  let cruisingShakeG: number | null = null;

  function gradeShake(shakeG: number, isInCar: boolean): Stillness['shake'] {
    const standingLimitG =
      standingShakeG === null
        ? (cruisingShakeG ?? 0) * CRUISING_SHAKE_FACTOR
        : standingShakeG * STANDING_SHAKE_FACTOR + SHAKE_MARGIN_G;
    const isDeskShake = !isInCar && shakeG < DESK_SHAKE_G;
    if (shakeG < standingLimitG || isDeskShake) return 'standing';
    const roadShakeG =
      (cruisingShakeG ?? 0) * ROAD_SHAKE_FACTOR + SHAKE_MARGIN_G;
    return shakeG > roadShakeG ? 'road' : 'raised';
  }

  return function detectStillness(
    { stepMs, ageMs, mediumMeanG, shakeG }: MotionFeatures,
    context: StillnessContext
  ): Stillness {
    function averageShake(meanG: number | null, timeConstantMs: number) {
      if (meanG === null) return shakeG;
      return lerp(meanG, shakeG, getFilterGain(stepMs, timeConstantMs));
    }

    const baselineMs = Math.min(BASELINE_TIME_CONSTANT_MS, ageMs - stepMs);
    baselineG = lerpVector(
      baselineG,
      mediumMeanG,
      getFilterGain(stepMs, baselineMs)
    );
    const hasSustainedForce =
      context.horizontalG > MIN_SUSTAINED_FORCE_G &&
      getLength(baselineG) >
        Math.hypot(context.gravityG, MIN_SUSTAINED_FORCE_G);
    const isSteady =
      getLength(subtractVectors(mediumMeanG, baselineG)) < MAX_FORCE_CHANGE_G &&
      !hasSustainedForce &&
      Math.abs(context.yawRadPerSec) < MAX_YAW_RAD_PER_SEC;

    if (context.locatedState === 'standing' && isSteady) {
      standingShakeG = averageShake(standingShakeG, STANDING_TIME_CONSTANT_MS);
    } else if (context.locatedState === 'cruising') {
      cruisingShakeG = averageShake(cruisingShakeG, CRUISING_TIME_CONSTANT_MS);
    }
    const shake = gradeShake(shakeG, context.isInCar);
    return {
      isStill: isSteady && shake === 'standing' && !context.isHandled,
      isSteady,
      shake,
    };
  };
}
