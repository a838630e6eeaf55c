// The last few seconds of motion, for comparison with fixes that arrive late.

import type { Vector3 } from '../../../device/motion';
import {
  addScaled,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from '../vector';

const ENTRY_INTERVAL_MS = 90;
const MAX_ENTRY_COUNT = 100;

/** Running integrals: the mean over any interval is a difference of two. */
interface HistoryEntry {
  timeMs: number;
  accelerationSum: Vector3;
  yawSum: number;
}

export interface MeanMotion {
  accelerationG: Vector3;
  yawRadPerSec: number;
}

export function createMotionHistory() {
  const entries: HistoryEntry[] = [];
  let accelerationSum = ZERO_VECTOR;
  let yawSum = 0;
  let nextEntryMs = -Infinity;

  function addMotion(motion: MeanMotion, timeMs: number, stepMs: number): void {
    accelerationSum = addScaled(accelerationSum, motion.accelerationG, stepMs);
    yawSum += motion.yawRadPerSec * stepMs;
    if (timeMs < nextEntryMs) return;
    nextEntryMs = timeMs + ENTRY_INTERVAL_MS;
    entries.push({ timeMs, accelerationSum, yawSum });
    if (entries.length > MAX_ENTRY_COUNT) entries.shift();
  }

  function findEntry(timeMs: number): HistoryEntry | undefined {
    let index = entries.length - 1;
    while ((entries[index]?.timeMs ?? -Infinity) > timeMs) index -= 1;
    return entries[index];
  }

  /** Returns null when the history does not cover the interval. */
  function getMean(startMs: number, endMs: number): MeanMotion | null {
    const start = findEntry(startMs);
    const end = findEntry(endMs);
    if (start === undefined || end === undefined || start === end) return null;
    const durationMs = end.timeMs - start.timeMs;
    const sum = subtractVectors(end.accelerationSum, start.accelerationSum);
    return {
      accelerationG: scaleVector(sum, 1 / durationMs),
      yawRadPerSec: (end.yawSum - start.yawSum) / durationMs,
    };
  }

  return { addMotion, getMean };
}

export type MotionHistory = ReturnType<typeof createMotionHistory>;
