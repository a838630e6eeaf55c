// Detects short spikes in the unfiltered vertical force.

import {
  EVENT_COOLDOWN_MS,
  EVENT_THRESHOLDS_G,
  GENTLE_FRACTION,
  MAX_BUMP_DURATION_MS,
} from '../../../config/drive';
import { SECOND_MS } from '../../../config/units';
import { getFilterGain } from '../scalar';
import type { DriveEvent, DriveEventLevel } from '../types';

const SHAKE_TIME_CONSTANT_MS = 3 * SECOND_MS;
/** How many times the road's RMS shake a spike must reach to stand out. */
const FULL_SHAKE_FACTOR = 3.5;
const GENTLE_SHAKE_FACTOR = 4.5;

function createSpikeDetector(thresholdG: number, shakeFactor: number) {
  let spike: { startMs: number; peakG: number; shakeG: number } | null = null;

  /** Returns the peak, on the first sample after a spike that counts. */
  return function detectSpike(
    magnitudeG: number,
    timeMs: number,
    shakeG: number
  ): number | null {
    if (magnitudeG > thresholdG) {
      spike ??= { startMs: timeMs, peakG: 0, shakeG };
      spike.peakG = Math.max(spike.peakG, magnitudeG);
      return null;
    }
    const ended = spike;
    spike = null;
    const isBump =
      ended !== null &&
      timeMs - ended.startMs < MAX_BUMP_DURATION_MS &&
      ended.peakG > ended.shakeG * shakeFactor;
    return isBump ? ended.peakG : null;
  };
}

export function createBumpDetector() {
  const thresholdG = EVENT_THRESHOLDS_G.bump;
  const detectFull = createSpikeDetector(thresholdG, FULL_SHAKE_FACTOR);
  const detectGentle = createSpikeDetector(
    thresholdG * GENTLE_FRACTION,
    GENTLE_SHAKE_FACTOR
  );
  const cooldownEndMs = { full: -Infinity, gentle: -Infinity };
  let meanSquareG = 0;
  let ageMs = 0;

  function createEvent(
    level: DriveEventLevel,
    peakG: number | null,
    timeMs: number
  ): DriveEvent | null {
    if (peakG === null || timeMs < cooldownEndMs[level]) return null;
    cooldownEndMs[level] = timeMs + EVENT_COOLDOWN_MS;
    cooldownEndMs.gentle = timeMs + EVENT_COOLDOWN_MS;
    return { kind: 'bump', level, forceG: peakG, timeMs };
  }

  return function detectBump(
    verticalG: number,
    timeMs: number,
    stepMs: number,
    isEnabled: boolean
  ): DriveEvent | null {
    const magnitudeG = Math.abs(verticalG);
    const shakeG = Math.sqrt(meanSquareG);
    const fullPeakG = detectFull(magnitudeG, timeMs, shakeG);
    const gentlePeakG = detectGentle(magnitudeG, timeMs, shakeG);
    const gain = getFilterGain(stepMs, Math.min(ageMs, SHAKE_TIME_CONSTANT_MS));
    meanSquareG += (Math.min(magnitudeG, thresholdG) ** 2 - meanSquareG) * gain;
    ageMs += stepMs;
    if (!isEnabled) return null;
    return (
      createEvent('full', fullPeakG, timeMs) ??
      createEvent('gentle', gentlePeakG, timeMs)
    );
  };
}
