// Runs each sample through the motion stages, and reports what the phone feels.

import { SAMPLE_INTERVAL_MS, WAKE_SPEED_KMH } from '../../../config/drive';
import type { MotionSample } from '../../../device/motion';
import { isTiltSignature } from '../mount/mountChange';
import { createMountTracker } from '../mount/mountTracker';
import type { CarForce } from '../types';
import { dot } from '../vector';
import { createForceFilter, ZERO_FORCE } from './forceFilter';
import { createHandlingDetector } from './handlingDetector';
import { getMotionFeatures, type MotionFeatures } from './motionFeatures';
import { createPullAwayDetector } from './pullAwayDetector';
import {
  createStillnessDetector,
  type StillnessContext,
} from './stillnessDetector';
import { createWalkDetector } from './walkDetector';

/** A longer step is a gap, and nothing is known about the motion during it. */
export const MAX_SAMPLE_STEP_MS = 1500;
const MIN_ROAD_SHAKE_G = 0.03;

/** What the location side knows about the car. */
export interface CarState {
  speedKmh: number | null;
  isMoving: boolean;
  isDozing: boolean;
  isDriveUnderWay: boolean;
  locatedState: StillnessContext['locatedState'];
}

export interface FeltMotion {
  timeMs: number;
  stepMs: number;
  /** Both forces are zero while the phone is not mounted. */
  rawForce: CarForce;
  force: CarForce;
  isMounted: boolean;
  isForwardLearned: boolean;
  /** The force could equally be a tilt of the phone. */
  resemblesTilt: boolean;
  /** Gravity was just measured on the move, perhaps during a manoeuvre. */
  isLevelDoubtful: boolean;
  isStill: boolean;
  isPullingAway: boolean;
  isCarriedOnFoot: boolean;
}

export function createMotionPipeline() {
  const mountTracker = createMountTracker();
  const detectHandling = createHandlingDetector();
  const detectStillness = createStillnessDetector();
  const detectWalk = createWalkDetector();
  const filterForce = createForceFilter();
  let detectPullAway: ReturnType<typeof createPullAwayDetector> | null = null;
  let previous: MotionFeatures | null = null;
  let isStill = false;

  function getFeatures(sample: MotionSample): MotionFeatures {
    const stepMs = sample.timeMs - (previous?.timeMs ?? -Infinity);
    if (stepMs <= MAX_SAMPLE_STEP_MS) {
      return getMotionFeatures(previous, sample, stepMs);
    }
    return getMotionFeatures(null, sample, SAMPLE_INTERVAL_MS);
  }

  /** Returns null for a sample that is no newer than the previous one. */
  function addSample(sample: MotionSample, car: CarState): FeltMotion | null {
    if (previous !== null && sample.timeMs <= previous.timeMs) return null;
    const features = getFeatures(sample);
    previous = features;
    const { timeMs, stepMs } = features;
    const { speedKmh, isMoving, isDriveUnderWay, locatedState } = car;

    const verdict = mountTracker.getGyroscopeVerdict();
    const hasGyroscope =
      sample.rotationRadPerSec !== null && verdict !== 'useless';
    const up = mountTracker.getUp(features);
    const isHandled = detectHandling(features, { up, speedKmh, hasGyroscope });
    const isStanding = isStill && !isMoving;
    mountTracker.addSample(features, { isHandled, isStanding, hasGyroscope });

    const isMounted = mountTracker.isMounted();
    const mount = mountTracker.getEstimate();
    const rawForce = isMounted
      ? mount.toCarForce(sample.accelerationG)
      : ZERO_FORCE;
    const force = filterForce(rawForce, features);
    const horizontalG = Math.hypot(force.longitudinalG, force.lateralG);

    const isYawReliable = hasGyroscope && verdict === 'reliable';
    const { isSteady, isShaking } = detectStillness(features, {
      horizontalG,
      yawRadPerSec: isYawReliable ? dot(features.meanRotationRadPerSec, up) : 0,
      locatedState: isMounted ? locatedState : null,
      isDriveUnderWay,
    });
    isStill = isSteady && !isShaking && !isHandled;

    detectPullAway =
      isMounted && !isMoving
        ? (detectPullAway ?? createPullAwayDetector())
        : null;
    const hasGainedSpeed = detectPullAway?.(force, stepMs, isStill) ?? false;
    return {
      timeMs,
      stepMs,
      rawForce,
      force,
      isMounted,
      isForwardLearned: mount.getFit().isForwardLearned,
      resemblesTilt:
        !(isMoving && hasGyroscope) &&
        isTiltSignature(horizontalG, force.verticalG),
      isLevelDoubtful:
        mount.isUnchecked(timeMs) && features.shakeG > MIN_ROAD_SHAKE_G,
      isStill,
      // A phone that was nudged on a desk shows a force too, but no shake.
      isPullingAway: hasGainedSpeed && (isDriveUnderWay || isShaking),
      isCarriedOnFoot: detectWalk(
        features,
        speedKmh !== null && speedKmh <= WAKE_SPEED_KMH
      ),
    };
  }

  return { addSample, addFix: mountTracker.addFix };
}
