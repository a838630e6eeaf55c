// Decides whether the phone is still: no sustained force, no turning, and no
// more vibration than it showed when the car last stood.

import { SECOND_MS } from '../../../config/units';
import { lerp } from '../../../helpers/math';
import { getFilterGain } from '../scalar';
import { getLength, lerpVector, subtractVectors, ZERO_VECTOR } from '../vector';
import type { MotionFeatures } from './motionFeatures';
import type { CarState } from './sensedMotion';

const BASELINE_TIME_CONSTANT_MS = 1.5 * SECOND_MS;
const MAX_FORCE_CHANGE_G = 0.035;
/** It must also add to gravity's magnitude, which a slope does not. */
const MIN_SUSTAINED_FORCE_G = 0.15;
const MAX_YAW_RAD_PER_SEC = 0.05;
const STANDING_TIME_CONSTANT_MS = 2 * SECOND_MS;
const CRUISING_TIME_CONSTANT_MS = 10 * SECOND_MS;
const STANDING_VIBRATION_FACTOR = 1.5;
const VIBRATION_MARGIN_G = 0.002;
/** The limit's share of the cruising vibration, while the car has not yet stood. */
const CRUISING_VIBRATION_FACTOR = 0.35;
/** This share of the cruising vibration is graded as `road`. */
const ROAD_VIBRATION_FACTOR = 0.5;
/** Outside a drive, this much is always allowed: typing vibrates a desk. */
const DESK_VIBRATION_G = 0.02;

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
  vibration: 'standing' | 'raised' | 'road';
}

export function createStillnessDetector() {
  let baselineG = ZERO_VECTOR;
  let standingVibrationG: number | null = null;
  let cruisingVibrationG: number | null = null;

  function gradeVibration(
    vibrationG: number,
    isInCar: boolean
  ): Stillness['vibration'] {
    const standingLimitG =
      standingVibrationG === null
        ? (cruisingVibrationG ?? 0) * CRUISING_VIBRATION_FACTOR
        : standingVibrationG * STANDING_VIBRATION_FACTOR + VIBRATION_MARGIN_G;
    const isDeskVibration = !isInCar && vibrationG < DESK_VIBRATION_G;
    if (vibrationG < standingLimitG || isDeskVibration) return 'standing';
    const roadVibrationG =
      (cruisingVibrationG ?? 0) * ROAD_VIBRATION_FACTOR + VIBRATION_MARGIN_G;
    return vibrationG > roadVibrationG ? 'road' : 'raised';
  }

  return function detectStillness(
    { stepMs, ageMs, mediumMeanG, vibrationG }: MotionFeatures,
    context: StillnessContext
  ): Stillness {
    function averageVibration(meanG: number | null, timeConstantMs: number) {
      if (meanG === null) return vibrationG;
      return lerp(meanG, vibrationG, getFilterGain(stepMs, timeConstantMs));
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
      standingVibrationG = averageVibration(
        standingVibrationG,
        STANDING_TIME_CONSTANT_MS
      );
    } else if (context.locatedState === 'cruising') {
      cruisingVibrationG = averageVibration(
        cruisingVibrationG,
        CRUISING_TIME_CONSTANT_MS
      );
    }
    const vibration = gradeVibration(vibrationG, context.isInCar);
    return {
      isStill: isSteady && vibration === 'standing' && !context.isHandled,
      isSteady,
      vibration,
    };
  };
}
