// A seeded car with a phone in it. The caller supplies the time, and receives
// only what the phone's sensors would report.

import { KMH_PER_MPS, SECOND_MS } from '@nodkin/mobile/src/config/units';
import type { LocationFix } from '@nodkin/mobile/src/device/location';
import type { MotionSample } from '@nodkin/mobile/src/device/motion';
import type { FixQuality } from '@nodkin/mobile/src/services/drive/types';

import {
  type CarControls,
  getDemand,
  type Route,
  type RouteSegment,
  STOP_SEGMENT,
  toSegment,
} from './driver';
import { createLocationModel } from './locationModel';
import { createMotionModel, type GyroscopeQuality } from './motionModel';
import { type Mount, MOUNTS } from './mounts';
import { createNoise } from './noise';
import { createVehicleState, stepVehicle } from './vehicle';

export interface SimulatedCarOptions {
  onSample: (sample: MotionSample) => void;
  onFix: (fix: LocationFix) => void;
  seed?: number;
  startTimeMs?: number;
  startSpeedKmh?: number;
  mount?: Mount;
  gyroscope?: GyroscopeQuality;
  sampleRateHz?: number;
  /** Each sample step varies by up to this fraction of the nominal step. */
  jitterFraction?: number;
  /** RMS of the road's vibration on each axis, at speed. */
  vibrationG?: number;
  locationLagMs?: number;
}

export function createSimulatedCar({
  onSample,
  onFix,
  seed = 1,
  startTimeMs = 0,
  startSpeedKmh = 0,
  mount = MOUNTS.portrait,
  gyroscope = 'good',
  sampleRateHz = 50,
  jitterFraction = 0.15,
  vibrationG = 0.03,
  locationLagMs = 700,
}: SimulatedCarOptions) {
  const motionModel = createMotionModel({ seed, mount, gyroscope });
  const locationModel = createLocationModel(seed, locationLagMs);
  const { getUniform } = createNoise(`timing-${seed}`);
  const drawStepMs = () =>
    (SECOND_MS / sampleRateHz) * (1 + jitterFraction * (2 * getUniform() - 1));

  let vehicle = createVehicleState(startSpeedKmh / KMH_PER_MPS);
  let timeMs = startTimeMs;
  let stepMs = drawStepMs();
  let signal: FixQuality = 'good';
  let segment: RouteSegment = { durationSec: Infinity };
  let segmentElapsedMs = 0;
  let queuedSegments: RouteSegment[] = [];
  let repeatedSegments: readonly RouteSegment[] = [];

  function startNextSegment(): void {
    if (queuedSegments.length === 0) queuedSegments = [...repeatedSegments];
    segment = queuedSegments.shift() ?? STOP_SEGMENT;
    if (segment.bumpG !== undefined) motionModel.startBump(segment.bumpG);
  }

  /** Without `repeat`, the car brakes to a stop after the last segment. */
  function followRoute(
    { segments }: Pick<Route, 'segments'>,
    { repeat = false } = {}
  ): void {
    queuedSegments = [...segments];
    repeatedSegments = repeat ? segments : [];
    segmentElapsedMs = 0;
    startNextSegment();
  }

  function runStep(): void {
    timeMs += stepMs;
    vehicle = stepVehicle(
      vehicle,
      getDemand(segment, vehicle.speedMps),
      stepMs
    );
    const fix = locationModel.readFix(
      vehicle,
      segment.signal ?? signal,
      timeMs
    );
    if (fix !== null) onFix(fix);
    const roadG = segment.vibrationG ?? vibrationG;
    onSample({ timeMs, ...motionModel.readSensors(vehicle, roadG, stepMs) });

    segmentElapsedMs += stepMs;
    if (segmentElapsedMs >= segment.durationSec * SECOND_MS) {
      segmentElapsedMs -= segment.durationSec * SECOND_MS;
      startNextSegment();
    }
    stepMs = drawStepMs();
  }

  return {
    followRoute,
    /** Emits every sample and fix that is due up to `targetTimeMs`. */
    advanceTo: (targetTimeMs: number) => {
      while (timeMs + stepMs <= targetTimeMs) runStep();
    },
    /** Resumes at `targetTimeMs` as if paused until then. Emits nothing. */
    skipTo: (targetTimeMs: number) => {
      timeMs = targetTimeMs;
      locationModel.discardPendingFixes();
    },
    /** Leaves any route. An absent control is released. */
    setControls: (controls: Partial<CarControls>) =>
      followRoute({ segments: [toSegment(controls)] }),
    /** Leaves any route, brakes and stays stopped. */
    brakeToStop: () => followRoute({ segments: [] }),
    hitBump: motionModel.startBump,
    /** Turns the phone to `mount` over 1.5 s, as a hand would. */
    setMount: motionModel.startRemount,
    setSignal: (quality: FixQuality) => {
      signal = quality;
    },
    /** The ground truth, for plots and tests. */
    getState: () => ({
      ...vehicle,
      timeMs,
      isOnRoute: Number.isFinite(segment.durationSec),
    }),
  };
}
