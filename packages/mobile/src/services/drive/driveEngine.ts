// The drive engine: raw samples and fixes in; forces, events and status out.
// It has no timer and no subscription, so time passes only with its inputs.

import { BACKGROUND_TIMEOUT_MS } from '../../config/drive';
import { KMH_PER_MPS } from '../../config/units';
import type { LocationFix } from '../../device/location';
import type { MotionSample } from '../../device/motion';
import { createEventDetector } from './events/eventDetector';
import { createTimeline } from './input/timeline';
import { gradeFix, validateSample } from './input/validation';
import { ZERO_FORCE } from './motion/forceFilter';
import {
  createMotionPipeline,
  MAX_SAMPLE_STEP_MS,
} from './motion/motionPipeline';
import type { SensedMotion } from './motion/sensedMotion';
import { createStatusTracker } from './status/statusTracker';
import type { DriveEvent, DriveTelemetry } from './types';

export function createDriveEngine(startMs: number) {
  const timeline = createTimeline(startMs);
  const { getLatestMs } = timeline;
  let motion = createMotionPipeline();
  let status = createStatusTracker(startMs, false);
  let detectEvents = createEventDetector();
  let latestSensed: SensedMotion | null = null;

  /** Returns the events that this sample completes. */
  function addSample(rawSample: MotionSample): DriveEvent[] {
    const timeMs = timeline.convertTime(rawSample.timeMs);
    const sample = timeMs === null ? null : validateSample(rawSample, timeMs);
    const car = status.getCarState(getLatestMs());
    const sensed = sample && motion.addSample(sample, car);
    if (sensed !== null) {
      latestSensed = sensed;
      status.addMotion(sensed);
    }
    status.advanceTo(getLatestMs());
    return sensed === null ? [] : detectEvents(sensed, car);
  }

  function addFix(rawFix: LocationFix): void {
    const timeMs = timeline.convertTime(rawFix.timeMs);
    if (timeMs === null) return;
    const fix = gradeFix(rawFix, timeMs);
    motion.addFix(fix);
    status.addFix(fix);
    status.advanceTo(getLatestMs());
  }

  /** Lets time pass while no sample or fix arrives. */
  function advanceTo(nowMs: number): void {
    timeline.convertTime(nowMs);
    status.advanceTo(getLatestMs());
  }

  /** Call when the sensors restart after a time in the background. */
  function resume(nowMs: number): void {
    const pausedAtMs = getLatestMs();
    timeline.convertTime(nowMs);
    detectEvents = createEventDetector();
    if (getLatestMs() - pausedAtMs > BACKGROUND_TIMEOUT_MS) {
      motion = createMotionPipeline();
      status = createStatusTracker(
        getLatestMs(),
        status.getStatus(pausedAtMs).locked
      );
    } else {
      status.resume(getLatestMs());
    }
    status.advanceTo(getLatestMs());
  }

  function getTelemetry(): DriveTelemetry {
    const isFresh =
      latestSensed !== null &&
      getLatestMs() - latestSensed.timeMs <= MAX_SAMPLE_STEP_MS;
    const sensed = isFresh ? latestSensed : null;
    const { longitudinalG, lateralG } = sensed?.force ?? ZERO_FORCE;
    const speedKmh = status.getSpeedKmh();
    return {
      longitudinalG,
      lateralG,
      // Unfiltered, because the pet jiggles with the road.
      verticalG: sensed?.rawForce.verticalG ?? 0,
      speedMps: speedKmh === null ? null : speedKmh / KMH_PER_MPS,
      headingDeg: status.getHeadingDeg(),
    };
  }

  return {
    addSample,
    addFix,
    advanceTo,
    resume,
    getTelemetry,
    getStatus: () => status.getStatus(getLatestMs()),
    restartDozeTimer: () => status.restartDozeTimer(),
    requestUnlock: () => status.requestUnlock(getLatestMs()),
    /** True while the phone lies still, outside a drive. */
    isAtRest: () => status.isAtRest(getLatestMs()),
  };
}

export type DriveEngine = ReturnType<typeof createDriveEngine>;
