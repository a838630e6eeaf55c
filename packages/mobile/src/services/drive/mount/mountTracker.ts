// Keeps a mount estimate for wherever the phone is now: it pauses learning
// while the phone is handled, and resets once it has moved.

import { RADIANS_PER_DEGREE, SECOND_MS } from '../../../config/units';
import type { Vector3 } from '../../../device/motion';
import type { GradedFix } from '../input/validation';
import type { MotionFeatures } from '../motion/motionFeatures';
import type { CarAxes } from '../types';
import {
  getDotProduct,
  lerpVector,
  normalizeVector,
  scaleVector,
} from '../vector';
import { estimateGravity, rotateAxes } from './axes';
import type { GyroscopeStatus } from './gyroscopeCheck';
import { createMountEstimate } from './mountEstimate';
import { createObservationSource } from './observationSource';

/** Gravity is first measured as the mean acceleration over this long. */
const LEVELLING_MS = 600;
/** After longer, the gyroscope's drift and the car's own turns add up. */
const MAX_TRACKED_HANDLING_MS = 8 * SECOND_MS;
const UNMOVED_COSINE = Math.cos(4 * RADIANS_PER_DEGREE);
const FACE_UP = { x: 0, y: 0, z: 1 };

interface LevellingPhase {
  name: 'levelling';
  elapsedMs: number;
  meanG: Vector3;
  knownAxes: CarAxes[];
}

interface HandledPhase {
  name: 'handled';
  elapsedMs: number;
  /** The old axes, turned with the gyroscope. Null once they are lost. */
  trackedAxes: CarAxes | null;
}

type MountPhase = LevellingPhase | HandledPhase | { name: 'mounted' };

interface MountContext {
  isHandled: boolean;
  isStanding: boolean;
  gyroscope: GyroscopeStatus;
}

function startLevelling(knownAxes: CarAxes[]): MountPhase {
  return { name: 'levelling', elapsedMs: 0, meanG: FACE_UP, knownAxes };
}

export function createMountTracker() {
  const observations = createObservationSource();
  let estimate = createMountEstimate(FACE_UP, 0, []);
  let phase = startLevelling([]);
  /** The last learned mount, if any: a phone is usually put back into it. */
  let learnedAxes: CarAxes[] = [];

  function trackHandling(
    features: MotionFeatures,
    hasGyroscope: boolean
  ): HandledPhase {
    const { stepMs, rotationRadPerSec, recentRotationRad } = features;
    if (phase.name !== 'handled') {
      const trackedAxes =
        hasGyroscope && phase.name === 'mounted'
          ? rotateAxes(estimate.getFit().axes, recentRotationRad)
          : null;
      return { name: 'handled', elapsedMs: 0, trackedAxes };
    }
    const elapsedMs = phase.elapsedMs + stepMs;
    const rotationRad = scaleVector(rotationRadPerSec, stepMs / SECOND_MS);
    const trackedAxes =
      phase.trackedAxes !== null && elapsedMs <= MAX_TRACKED_HANDLING_MS
        ? rotateAxes(phase.trackedAxes, rotationRad)
        : null;
    return { name: 'handled', elapsedMs, trackedAxes };
  }

  function finishHandling({ trackedAxes }: HandledPhase): MountPhase {
    const { axes, isForwardLearned } = estimate.getFit();
    if (trackedAxes === null || !isForwardLearned) {
      return startLevelling(learnedAxes);
    }
    const isUnmoved =
      getDotProduct(trackedAxes.up, axes.up) > UNMOVED_COSINE &&
      getDotProduct(trackedAxes.forward, axes.forward) > UNMOVED_COSINE;
    return isUnmoved
      ? { name: 'mounted' }
      : startLevelling([trackedAxes, ...learnedAxes]);
  }

  function measureGravity(
    levelling: LevellingPhase,
    { timeMs, stepMs, accelerationG, meanRotationRadPerSec }: MotionFeatures
  ): MountPhase {
    const elapsedMs = levelling.elapsedMs + stepMs;
    const meanG = lerpVector(
      levelling.meanG,
      accelerationG,
      stepMs / elapsedMs
    );
    estimate = createMountEstimate(
      estimateGravity(meanG, meanRotationRadPerSec),
      timeMs - elapsedMs,
      levelling.knownAxes
    );
    return elapsedMs < LEVELLING_MS
      ? { ...levelling, elapsedMs, meanG }
      : { name: 'mounted' };
  }

  function getUp({
    slowMeanG,
    meanRotationRadPerSec,
  }: MotionFeatures): Vector3 {
    if (phase.name === 'mounted') return estimate.getFit().axes.up;
    const trackedAxes = phase.name === 'handled' ? phase.trackedAxes : null;
    return (
      trackedAxes?.up ??
      normalizeVector(estimateGravity(slowMeanG, meanRotationRadPerSec))
    );
  }

  function addSample(features: MotionFeatures, context: MountContext): void {
    observations.addSample(features, getUp(features));
    if (context.isHandled) {
      phase = trackHandling(features, context.gyroscope !== 'unusable');
    } else if (phase.name === 'handled') {
      phase = finishHandling(phase);
    } else if (phase.name === 'levelling') {
      phase = measureGravity(phase, features);
    } else if (estimate.isObsolete()) {
      phase = startLevelling(learnedAxes);
    } else {
      const observation = observations.pollUnlocated(
        features.timeMs,
        context.isStanding,
        estimate.getFit()
      );
      if (observation !== null) estimate.addObservation(observation);
    }
  }

  function addFix(fix: GradedFix): void {
    const observation = observations.addFix(fix, estimate.getFit().axes.up);
    if (observation === null || phase.name !== 'mounted') return;
    estimate.addObservation(observation);
    const { axes, isForwardLearned } = estimate.getFit();
    if (isForwardLearned) learnedAxes = [axes];
  }

  return {
    addSample,
    addFix,
    getUp,
    getGyroscopeStatus: observations.getGyroscopeStatus,
    getEstimate: () => estimate,
    isMounted: () => phase.name === 'mounted',
  };
}
