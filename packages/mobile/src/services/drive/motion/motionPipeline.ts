// Runs each sample through the motion stages, to produce its SensedMotion.

import { SAMPLE_INTERVAL_MS } from '../../../config/drive';
import type { MotionSample } from '../../../device/motion';
import { isTiltSignature } from '../mount/mountChange';
import { createMountTracker } from '../mount/mountTracker';
import { getDotProduct } from '../vector';
import { createForceFilter, ZERO_FORCE } from './forceFilter';
import { createHandlingDetector } from './handlingDetector';
import { getMotionFeatures, type MotionFeatures } from './motionFeatures';
import { createPullAwayDetector } from './pullAwayDetector';
import type { CarState, SensedMotion } from './sensedMotion';
import { createStillnessDetector } from './stillnessDetector';
import { createWalkDetector } from './walkDetector';

/** A longer step is a gap, and nothing is known about the motion during it. */
export const MAX_SAMPLE_STEP_MS = 1500;
const MIN_ROAD_VIBRATION_G = 0.03;
/** On the road, the car's heave hides the signature of a smaller tilt. */
const MIN_ROAD_TILT_G = 0.25;

export function createMotionPipeline() {
  const mountTracker = createMountTracker();
  const detectHandling = createHandlingDetector();
  const detectStillness = createStillnessDetector();
  const detectWalk = createWalkDetector();
  const filterForce = createForceFilter();
  let detectPullAway: ReturnType<typeof createPullAwayDetector> | null = null;
  let previous: MotionFeatures | null = null;
  let isStill = false;

  function runStages(features: MotionFeatures, car: CarState): SensedMotion {
    const { timeMs, stepMs, accelerationG, vibrationG } = features;
    const { isMoving, isInCar } = car;
    const gyroscope = mountTracker.getGyroscopeStatus();
    const up = mountTracker.getUp(features);
    const isInHand = detectHandling(features, { up, car, gyroscope });
    const isCarriedOnFoot = detectWalk(features, car, isInHand);
    const isHandled = isInHand || isCarriedOnFoot;
    const isStanding = isStill && !isMoving;
    mountTracker.addSample(features, { isHandled, isStanding, gyroscope });

    const isMounted = mountTracker.isMounted();
    const mount = mountTracker.getEstimate();
    const rawForce = isMounted ? mount.toCarForce(accelerationG) : ZERO_FORCE;
    const force = filterForce(rawForce, features);
    const horizontalG = Math.hypot(force.longitudinalG, force.lateralG);
    const isOnRoad = vibrationG > MIN_ROAD_VIBRATION_G;
    const resemblesTilt =
      (!isOnRoad || horizontalG > MIN_ROAD_TILT_G) &&
      isTiltSignature(horizontalG, force.verticalG);

    const stillness = detectStillness(features, {
      isHandled,
      horizontalG,
      gravityG: mount.getFit().gravityG,
      yawRadPerSec:
        gyroscope === 'reliable'
          ? getDotProduct(features.meanRotationRadPerSec, up)
          : 0,
      locatedState: isMounted ? car.locatedState : null,
      isInCar,
    });
    isStill = stillness.isStill;
    const drivingForce =
      resemblesTilt && horizontalG > MIN_ROAD_TILT_G ? ZERO_FORCE : force;
    const isStopped = isMounted && !isMoving;
    detectPullAway = isStopped
      ? (detectPullAway ?? createPullAwayDetector())
      : null;
    const isPullingAway =
      detectPullAway?.(features, drivingForce, stillness, car) ?? false;

    return {
      timeMs,
      stepMs,
      rawForce,
      force,
      isMounted,
      isForwardLearned: mount.getFit().isForwardLearned,
      isForceUncertain:
        resemblesTilt || (isOnRoad && mount.isUnchecked(timeMs)),
      isStill,
      resemblesDriving:
        isMounted &&
        !isCarriedOnFoot &&
        (!stillness.isSteady || stillness.vibration === 'road'),
      isPullingAway,
      isCarriedOnFoot,
    };
  }

  /** Returns null for a sample that is no newer than the previous one. */
  function addSample(sample: MotionSample, car: CarState): SensedMotion | null {
    const stepMs = sample.timeMs - (previous?.timeMs ?? -Infinity);
    if (stepMs <= 0) return null;
    previous =
      stepMs > MAX_SAMPLE_STEP_MS
        ? getMotionFeatures(null, sample, SAMPLE_INTERVAL_MS)
        : getMotionFeatures(previous, sample, stepMs);
    return runStages(previous, car);
  }

  return { addSample, addFix: mountTracker.addFix };
}
