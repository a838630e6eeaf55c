// Plays the simulated car, or a recording, into the sensor stand-ins on the
// device's clock, so that a clock skip plays it through.

import type { MotionSample } from '@nodkin/mobile/src/device/motion';

import type { Recording } from '../../replay/parseRecording';
import { createRecordingPlayer } from '../../replay/recordingPlayer';
import { createSimulatedCar } from '../../simulator/simulatedCar';
import type { BrowserDevice } from './browserDevice';

const TICK_INTERVAL_MS = 20;

interface ActiveRecording {
  player: ReturnType<typeof createRecordingPlayer>;
  startTimeMs: number;
}

export function startSensorPlayback({
  clock,
  motion,
  location,
}: Pick<BrowserDevice, 'clock' | 'motion' | 'location'>) {
  let lastSampleMs = -Infinity;
  let activeRecording: ActiveRecording | null = null;

  /** Like a phone, honours the requested rate and a missing gyroscope. */
  function emitSample(sample: MotionSample): void {
    const isDue = [...motion.subscribers].some(
      ({ intervalMs }) =>
        sample.timeMs - lastSampleMs >= intervalMs - TICK_INTERVAL_MS
    );
    if (!isDue) return;
    lastSampleMs = sample.timeMs;
    motion.emitSample(
      motion.capabilities.hasGyroscope
        ? sample
        : { ...sample, rotationRadPerSec: null }
    );
  }

  const outputs = {
    onSample: emitSample,
    onFix: location.emitFix.bind(location),
  };
  const car = createSimulatedCar({
    ...outputs,
    startTimeMs: clock.getMonotonicMs(),
  });

  /** Hands the sensors back to the simulated car. */
  function stopRecording(): void {
    if (activeRecording === null) return;
    activeRecording = null;
    car.skipTo(clock.getMonotonicMs());
  }

  function playRecording(recording: Recording): void {
    const startTimeMs = clock.getMonotonicMs();
    const player = createRecordingPlayer(recording, {
      ...outputs,
      startTimeMs,
    });
    activeRecording = { player, startTimeMs };
    car.brakeToStop();
  }

  /** Null while no recording plays. */
  function getRecordingProgress() {
    if (activeRecording === null) return null;
    return {
      elapsedMs: clock.getMonotonicMs() - activeRecording.startTimeMs,
      durationMs: activeRecording.player.durationMs,
    };
  }

  clock.setInterval(() => {
    (activeRecording?.player ?? car).advanceTo(clock.getMonotonicMs());
    if (activeRecording?.player.isFinished()) stopRecording();
  }, TICK_INTERVAL_MS);

  return {
    car,
    playRecording,
    stopRecording,
    getRecordingProgress,
  };
}

export type SensorPlayback = ReturnType<typeof startSensorPlayback>;
