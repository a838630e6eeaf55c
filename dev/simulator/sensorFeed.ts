// Feeds an exact speed and car-frame force through the sensor stand-ins, on the
// device's clock. There is no noise or physics, so a test states its input.

import { SAMPLE_INTERVAL_MS } from '@nodkin/mobile/src/config/drive';
import { KMH_PER_MPS, SECOND_MS } from '@nodkin/mobile/src/config/units';
import type { Clock } from '@nodkin/mobile/src/device/clock';
import type { LocationFix } from '@nodkin/mobile/src/device/location';
import type { MotionSample } from '@nodkin/mobile/src/device/motion';
import { ZERO_VECTOR } from '@nodkin/mobile/src/services/drive/vector';

import { getCarAxes, MOUNTS, toPhoneVector } from './mounts';

export interface SensorInput {
  /** Null sends no fixes, as in a tunnel. */
  speedKmh: number | null;
  headingDeg: number | null;
  accuracyM: number;
  /** Forward is positive. */
  longitudinalG: number;
  /** Left is positive. */
  lateralG: number;
  /** Up is positive, without gravity. */
  verticalG: number;
}

interface FeedTarget {
  clock: Clock;
  motion: { emitSample(sample: MotionSample): void };
  location: { emitFix(fix: LocationFix): void };
}

const DEFAULT_INPUT: SensorInput = {
  speedKmh: 0,
  headingDeg: 0,
  accuracyM: 5,
  longitudinalG: 0,
  lateralG: 0,
  verticalG: 0,
};

/** Emits samples at 50 Hz, and a fix at once and then every second. */
export function startSensorFeed(
  { clock, motion, location }: FeedTarget,
  initialInput: Partial<SensorInput> = {}
) {
  const axes = getCarAxes(MOUNTS.portrait);
  const input = { ...DEFAULT_INPUT, ...initialInput };

  function emitSample(): void {
    const { longitudinalG, lateralG, verticalG } = input;
    motion.emitSample({
      timeMs: clock.getMonotonicMs(),
      accelerationG: toPhoneVector(
        axes,
        longitudinalG,
        lateralG,
        1 + verticalG
      ),
      rotationRadPerSec: ZERO_VECTOR,
    });
  }

  function emitFix(): void {
    if (input.speedKmh === null) return;
    location.emitFix({
      timeMs: clock.getMonotonicMs(),
      speedMps: input.speedKmh / KMH_PER_MPS,
      headingDeg: input.headingDeg,
      accuracyM: input.accuracyM,
    });
  }

  function startFixes() {
    emitFix();
    return clock.setInterval(emitFix, SECOND_MS);
  }

  const stopSamples = clock.setInterval(emitSample, SAMPLE_INTERVAL_MS);
  let stopFixes = startFixes();

  return {
    /** Keeps the fields left out. Giving `speedKmh` emits a fix at once. */
    setInput: (changes: Partial<SensorInput>) => {
      Object.assign(input, changes);
      if (changes.speedKmh === undefined) return;
      stopFixes();
      stopFixes = startFixes();
    },
    stopFeed: () => {
      stopSamples();
      stopFixes();
    },
  };
}

export type SensorFeed = ReturnType<typeof startSensorFeed>;
