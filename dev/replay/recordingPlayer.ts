// Plays a recording's samples and fixes in order, as the caller advances time.

import type { LocationFix } from '@nodkin/mobile/src/device/location';
import type { MotionSample } from '@nodkin/mobile/src/device/motion';

import type { Recording } from './parseRecording';

interface RecordingPlayerOptions {
  onSample: (sample: MotionSample) => void;
  onFix: (fix: LocationFix) => void;
  /** When the first sample plays. By default, its own recorded time. */
  startTimeMs?: number;
}

export function createRecordingPlayer(
  { samples, fixes }: Recording,
  { onSample, onFix, startTimeMs }: RecordingPlayerOptions
) {
  const firstTimeMs = samples[0]?.timeMs ?? 0;
  const offsetMs = (startTimeMs ?? firstTimeMs) - firstTimeMs;
  let sampleIndex = 0;
  let fixIndex = 0;

  function emitFixesUntil(recordedTimeMs: number): void {
    let fix = fixes[fixIndex];
    while (fix !== undefined && fix.timeMs <= recordedTimeMs) {
      onFix({ ...fix, timeMs: fix.timeMs + offsetMs });
      fixIndex += 1;
      fix = fixes[fixIndex];
    }
  }

  function advanceTo(targetTimeMs: number): void {
    let sample = samples[sampleIndex];
    while (sample !== undefined && sample.timeMs + offsetMs <= targetTimeMs) {
      emitFixesUntil(sample.timeMs);
      onSample({ ...sample, timeMs: sample.timeMs + offsetMs });
      sampleIndex += 1;
      sample = samples[sampleIndex];
    }
    // Fixes go on through a gap in the samples, and end with the last sample.
    if (sample !== undefined) emitFixesUntil(targetTimeMs - offsetMs);
  }

  return {
    advanceTo,
    durationMs: (samples.at(-1)?.timeMs ?? 0) - firstTimeMs,
    isFinished: () => sampleIndex === samples.length,
  };
}
