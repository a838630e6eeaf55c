// Keeps a mount estimate for wherever the phone is now: it pauses learning
// while the phone is handled, and starts afresh once it has moved.

import { RADIANS_PER_DEGREE, SECOND_MS } from '../../../config/units';
import type { Vector3 } from '../../../device/motion';
import type { GradedFix } from '../input/validation';
import type { MotionFeatures } from '../motion/motionFeatures';
import type { CarAxes } from '../types';
import { dot, getLength, lerp, normalize, rotate, scale } from '../vector';
import { createAxes } from './assumedAxes';
import { createMountEstimate } from './mountEstimate';
import { createObservationSource } from './observationSource';

/** Gravity is first measured as the mean acceleration over this long. */
const LEVELLING_MS = 600;
/** After longer, the gyroscope's drift and the car's own turns add up. */
const MAX_TRACKED_HANDLING_MS = 8 * SECOND_MS;
const UNMOVED_COSINE = Math.cos(8 * RADIANS_PER_DEGREE);
const FACE_UP_GRAVITY = { x: 0, y: 0, z: 1 };

type MountPhase =
  | {
      name: 'levelling';
      elapsedMs: number;
      meanG: Vector3;
      knownAxes: CarAxes[];
    }
  | { name: 'mounted' }
  | { name: 'handled'; elapsedMs: number; trackedAxes: CarAxes };

/** Where the car's axes lie after the phone has turned by `rotationRad`. */
function rotateAxes({ forward, up }: CarAxes, rotationRad: Vector3): CarAxes {
  const axis = normalize(rotationRad);
  const angleRad = -getLength(rotationRad);
  return createAxes(
    rotate(up, axis, angleRad),
    rotate(forward, axis, angleRad)
  );
}

function startLevelling(knownAxes: CarAxes[]): MountPhase {
  return { name: 'levelling', elapsedMs: 0, meanG: FACE_UP_GRAVITY, knownAxes };
}

export function createMountTracker() {
  const observations = createObservationSource();
  let estimate = createMountEstimate(FACE_UP_GRAVITY, []);
  let phase = startLevelling([]);
  /** The last learned mount, if any: a phone is usually put back into it. */
  let learnedAxes: CarAxes[] = [];

  function trackHandling(features: MotionFeatures): MountPhase {
    const { stepMs, rotationRadPerSec, recentRotationRad } = features;
    if (phase.name !== 'handled') {
      observations.clearHistory();
      const trackedAxes = rotateAxes(estimate.getFit().axes, recentRotationRad);
      return { name: 'handled', elapsedMs: 0, trackedAxes };
    }
    const rotationRad = scale(rotationRadPerSec, stepMs / SECOND_MS);
    return {
      name: 'handled',
      elapsedMs: phase.elapsedMs + stepMs,
      trackedAxes: rotateAxes(phase.trackedAxes, rotationRad),
    };
  }

  function finishHandling(trackedAxes: CarAxes | null): MountPhase {
    if (trackedAxes === null) return startLevelling(learnedAxes);
    const { axes, isForwardLearned } = estimate.getFit();
    const isUnmoved =
      dot(trackedAxes.up, axes.up) > UNMOVED_COSINE &&
      dot(trackedAxes.forward, axes.forward) > UNMOVED_COSINE;
    if (!isForwardLearned) return startLevelling(learnedAxes);
    return isUnmoved
      ? { name: 'mounted' }
      : startLevelling([trackedAxes, ...learnedAxes]);
  }

  function addSample(
    features: MotionFeatures,
    context: { isHandled: boolean; isStanding: boolean; hasGyroscope: boolean }
  ): void {
    if (context.isHandled) {
      phase = trackHandling(features);
    } else if (phase.name === 'handled') {
      const isTracked =
        context.hasGyroscope && phase.elapsedMs <= MAX_TRACKED_HANDLING_MS;
      phase = finishHandling(isTracked ? phase.trackedAxes : null);
    } else if (phase.name === 'levelling') {
      phase.elapsedMs += features.stepMs;
      const weight = features.stepMs / phase.elapsedMs;
      phase.meanG = lerp(phase.meanG, features.accelerationG, weight);
      estimate = createMountEstimate(phase.meanG, phase.knownAxes);
      if (phase.elapsedMs >= LEVELLING_MS) phase = { name: 'mounted' };
    } else if (estimate.isObsolete()) {
      restart();
    } else {
      const { up } = estimate.getFit().axes;
      const observation = observations.addSample(
        features,
        up,
        context.isStanding
      );
      if (observation !== null) estimate.addObservation(observation);
    }
  }

  function restart(): void {
    observations.clearHistory();
    phase = startLevelling(learnedAxes);
  }

  function addFix(fix: GradedFix): void {
    const observation = observations.addFix(fix, estimate.getFit().axes.up);
    if (observation === null) return;
    estimate.addObservation(observation);
    const { axes, isForwardLearned } = estimate.getFit();
    if (isForwardLearned) learnedAxes = [axes];
  }

  return {
    addSample,
    addFix,
    clearHistory: observations.clearHistory,
    getGyroscopeVerdict: observations.getGyroscopeVerdict,
    getEstimate: () => estimate,
    isMounted: () => phase.name === 'mounted',
  };
}
