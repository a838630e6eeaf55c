// The drive engine in the simulated car, or on exact injected values.

import { formatEvent } from '../../dev/replay/replayRecording';
import { getRouteDurationMs } from '../../dev/simulator/driver';
import { getCarAxes, MOUNTS, toPhoneVector } from '../../dev/simulator/mounts';
import { createNoise } from '../../dev/simulator/noise';
import { createSimulatedCar } from '../../dev/simulator/simulatedCar';
import { createDriveEngine } from '../../packages/mobile/src/services/drive/driveEngine';

/** Stands, pulls away to 50 km/h and takes a soft bend. Ends confirmed. */
const WARM_UP_SEGMENTS = [
  { durationSec: 5, speedKmh: 0 },
  { durationSec: 10, speedKmh: 50, accelerationG: 0.22 },
  { durationSec: 4, lateralG: 0.22 },
  { durationSec: 5 },
];

function createObservedEngine() {
  const engine = createDriveEngine(0);
  const events = [];
  const frames = [];
  return {
    engine,
    events,
    /** The telemetry and status after each sample of the latest step. */
    frames,
    getStatus: engine.getStatus,
    getTelemetry: engine.getTelemetry,
    addSample(sample) {
      events.push(...engine.addSample(sample));
      const { timeMs } = sample;
      frames.push({
        timeMs,
        telemetry: engine.getTelemetry(),
        status: engine.getStatus(),
      });
    },
    /** Returns the names of the events since the last call. */
    takeEvents: () => events.splice(0).map(formatEvent),
  };
}

/** A test may replace `mapSample` and `mapFix` to distort what arrives. */
export function startSimulatedDrive(options = {}) {
  const observed = createObservedEngine();
  let nowMs = 0;
  const drive = {
    ...observed,
    mapSample: sample => sample,
    mapFix: fix => fix,
    car: createSimulatedCar({
      ...options,
      onSample: sample => observed.addSample(drive.mapSample(sample)),
      onFix(fix) {
        const mappedFix = drive.mapFix(fix);
        if (mappedFix !== null) observed.engine.addFix(mappedFix);
      },
    }),
    getTimeMs: () => nowMs,
    followSegments(...segments) {
      observed.frames.length = 0;
      drive.car.followRoute({ segments });
      nowMs += getRouteDurationMs({ segments });
      drive.car.advanceTo(nowMs);
    },
  };
  return drive;
}

export function startLearnedDrive(options = {}) {
  const drive = startSimulatedDrive(options);
  drive.followSegments(...WARM_UP_SEGMENTS);
  drive.takeEvents();
  return drive;
}

/** Raw values in a portrait mount, with no matching yaw or heading change. */
export function startInjectedDrive({
  sampleRateHz = 50,
  jitterFraction = 0,
  vibrationG = 0,
  seed = 1,
} = {}) {
  const observed = createObservedEngine();
  const noise = createNoise(String(seed));
  const axes = getCarAxes(MOUNTS.portrait);
  const location = { speedKmh: 0, headingDeg: 0, accuracyM: 5 };
  let nowMs = 0;
  let sampleMs = 0;
  let fixMs = 0;

  function emitDueFix() {
    if (fixMs > sampleMs) return;
    const { speedKmh, ...fields } = location;
    if (speedKmh !== null) {
      observed.engine.addFix({
        ...fields,
        timeMs: fixMs,
        speedMps: speedKmh / 3.6,
      });
    }
    fixMs += 1000;
  }

  /** Forces last for this call alone. Location values persist; a null speed sends no fix. */
  function feedFor(
    durationSec,
    { longitudinalG = 0, lateralG = 0, verticalG = 0, ...changes } = {}
  ) {
    Object.assign(location, changes);
    observed.frames.length = 0;
    nowMs += Math.round(durationSec * 1000);
    while (sampleMs < nowMs) {
      emitDueFix();
      const { x, y, z } = noise.getVector(vibrationG);
      observed.addSample({
        timeMs: sampleMs,
        accelerationG: toPhoneVector(
          axes,
          longitudinalG + x,
          lateralG + y,
          1 + verticalG + z
        ),
        rotationRadPerSec: { x: 0, y: 0, z: 0 },
      });
      sampleMs +=
        (1000 / sampleRateHz) *
        (1 + jitterFraction * (2 * noise.getUniform() - 1));
    }
  }

  return { ...observed, feedFor, getTimeMs: () => nowMs };
}

export function startConfirmedDrive(options = {}) {
  const drive = startInjectedDrive(options);
  drive.feedFor(12, { speedKmh: 40 });
  return drive;
}
