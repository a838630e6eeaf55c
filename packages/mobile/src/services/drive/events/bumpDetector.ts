// Detects short spikes in the unfiltered vertical force.

import {
  EVENT_COOLDOWN_MS,
  EVENT_THRESHOLDS_G,
  GENTLE_FRACTION,
  MAX_BUMP_DURATION_MS,
} from '../../../config/drive';
import { SECOND_MS } from '../../../config/units';
import { lerp } from '../../../helpers/math';
import type { SensedMotion } from '../motion/sensedMotion';
import { getFilterGain } from '../scalar';
import type { DriveEvent, DriveEventLevel } from '../types';

const GENTLE_THRESHOLD_G = EVENT_THRESHOLDS_G.bump * GENTLE_FRACTION;
const VIBRATION_TIME_CONSTANT_MS = 3 * SECOND_MS;
/** No spike stands out until the vibration has been measured for this long. */
const MIN_MEASURED_MS = 300;
/** How many times the road's RMS vibration a spike must reach to stand out. */
const FULL_VIBRATION_FACTOR = 3.2;
const GENTLE_VIBRATION_FACTOR = 4.5;

function createSpikeDetector(thresholdG: number, vibrationFactor: number) {
  let spike: { startMs: number; peakG: number; vibrationG: number } | null =
    null;

  /** Returns the peak, on the first sample after a spike that counts. */
  return function detectSpike(
    magnitudeG: number,
    timeMs: number,
    vibrationG: number
  ): number | null {
    if (magnitudeG > thresholdG) {
      spike ??= { startMs: timeMs, peakG: 0, vibrationG };
      spike.peakG = Math.max(spike.peakG, magnitudeG);
      return null;
    }
    const endedSpike = spike;
    spike = null;
    const isBump =
      endedSpike !== null &&
      timeMs - endedSpike.startMs < MAX_BUMP_DURATION_MS &&
      endedSpike.peakG > endedSpike.vibrationG * vibrationFactor;
    return isBump ? endedSpike.peakG : null;
  };
}

export function createBumpDetector() {
  const detectFull = createSpikeDetector(
    EVENT_THRESHOLDS_G.bump,
    FULL_VIBRATION_FACTOR
  );
  const detectGentle = createSpikeDetector(
    GENTLE_THRESHOLD_G,
    GENTLE_VIBRATION_FACTOR
  );
  const cooldownEndMs = { full: -Infinity, gentle: -Infinity };
  let meanSquare = 0;
  let measuredMs = 0;

  function getVibrationG(): number {
    return measuredMs < MIN_MEASURED_MS ? Infinity : Math.sqrt(meanSquare);
  }

  function measureVibration(magnitudeG: number, stepMs: number): void {
    const gain = getFilterGain(
      stepMs,
      Math.min(measuredMs, VIBRATION_TIME_CONSTANT_MS)
    );
    // Clipped, so that one deep pothole does not mask the next.
    meanSquare = lerp(
      meanSquare,
      Math.min(magnitudeG, EVENT_THRESHOLDS_G.bump) ** 2,
      gain
    );
    measuredMs += stepMs;
  }

  function fireBump(
    level: DriveEventLevel,
    peakG: number | null,
    timeMs: number
  ): DriveEvent | null {
    if (peakG === null || timeMs < cooldownEndMs[level]) return null;
    cooldownEndMs[level] = timeMs + EVENT_COOLDOWN_MS;
    cooldownEndMs.gentle = timeMs + EVENT_COOLDOWN_MS;
    return { kind: 'bump', level, forceG: peakG, timeMs };
  }

  function detectBump(
    { timeMs, stepMs, rawForce, isMounted }: SensedMotion,
    isEnabled: boolean
  ): DriveEvent | null {
    const magnitudeG = Math.abs(rawForce.verticalG);
    const fullPeakG = detectFull(magnitudeG, timeMs, getVibrationG());
    const gentlePeakG = detectGentle(magnitudeG, timeMs, getVibrationG());
    if (isMounted) measureVibration(magnitudeG, stepMs);
    if (!isEnabled) return null;
    return (
      fireBump('full', fullPeakG, timeMs) ??
      fireBump('gentle', gentlePeakG, timeMs)
    );
  }

  /** True during a spike, before it is known to be short enough for a bump. */
  function hasVerticalSpike({ rawForce }: SensedMotion): boolean {
    const limitG = Math.max(
      GENTLE_THRESHOLD_G,
      getVibrationG() * FULL_VIBRATION_FACTOR
    );
    return Math.abs(rawForce.verticalG) > limitG;
  }

  return { detectBump, hasVerticalSpike };
}
