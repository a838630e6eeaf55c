// The drive engine: raw samples and fixes in; forces, events and status out.
// It has no timer and no subscription, so time passes only with its inputs.

import { MAX_ABSENCE_MS } from '../../config/drive';
import { KMH_PER_MPS } from '../../config/units';
import type { LocationFix } from '../../device/location';
import type { MotionSample } from '../../device/motion';
import { createEventDetector } from './events/eventDetector';
import { createTimeline } from './input/timeline';
import { gradeFix, validateSample } from './input/validation';
import type { FeltMotion } from './motion/feltMotion';
import { ZERO_FORCE } from './motion/forceFilter';
import {
  createMotionPipeline,
  MAX_SAMPLE_STEP_MS,
} from './motion/motionPipeline';
import { createStatusTracker } from './status/statusTracker';
import type { DriveEvent, DriveTelemetry } from './types';

export function createDriveEngine(startMs: number) {
  const timeline = createTimeline(startMs);
  const { getLatestMs } = timeline;
  let motion = createMotionPipeline();
  let status = createStatusTracker(startMs, false);
  let detectEvents = createEventDetector();
  let latestFelt: FeltMotion | null = null;

  /** Returns the events that this sample completes. */
  function addSample(rawSample: MotionSample): DriveEvent[] {
    const timeMs = timeline.convertTime(rawSample.timeMs);
    const sample = timeMs === null ? null : validateSample(rawSample, timeMs);
    const car = status.getCarState(getLatestMs());
    const felt = sample && motion.addSample(sample, car);
    if (felt !== null) {
      latestFelt = felt;
      status.addMotion(felt);
    }
    status.advanceTo(getLatestMs());
    return felt === null ? [] : detectEvents(felt, car);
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
    if (getLatestMs() - pausedAtMs > MAX_ABSENCE_MS) {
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
      latestFelt !== null &&
      getLatestMs() - latestFelt.timeMs <= MAX_SAMPLE_STEP_MS;
    const felt = isFresh ? latestFelt : null;
    const { longitudinalG, lateralG } = felt?.force ?? ZERO_FORCE;
    const speedKmh = status.getSpeedKmh();
    return {
      longitudinalG,
      lateralG,
      // Unfiltered, because the pet jiggles with the road.
      verticalG: felt?.rawForce.verticalG ?? 0,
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
    requestUnlock: () => status.requestUnlock(getLatestMs()),
    /** True while the phone lies still, outside a drive. */
    isAtRest: () => status.isAtRest(getLatestMs()),
  };
}

export type DriveEngine = ReturnType<typeof createDriveEngine>;
