// Detects short spikes in the unfiltered vertical force.

import {
  EVENT_COOLDOWN_MS,
  EVENT_THRESHOLDS_G,
  GENTLE_FRACTION,
  MAX_BUMP_DURATION_MS,
} from '../../../config/drive';
import { SECOND_MS } from '../../../config/units';
import { lerp } from '../../../helpers/math';
import type { FeltMotion } from '../motion/feltMotion';
import { getFilterGain } from '../scalar';
import type { DriveEvent, DriveEventLevel } from '../types';

const GENTLE_THRESHOLD_G = EVENT_THRESHOLDS_G.bump * GENTLE_FRACTION;
const SHAKE_TIME_CONSTANT_MS = 3 * SECOND_MS;
/** No spike stands out until the shake has been measured for this long. */
const MIN_MEASURED_MS = 300;
/** How many times the road's RMS shake a spike must reach to stand out. */
const FULL_SHAKE_FACTOR = 3.2;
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
  const detectFull = createSpikeDetector(
    EVENT_THRESHOLDS_G.bump,
    FULL_SHAKE_FACTOR
  );
  const detectGentle = createSpikeDetector(
    GENTLE_THRESHOLD_G,
    GENTLE_SHAKE_FACTOR
  );
  const cooldownEndMs = { full: -Infinity, gentle: -Infinity };
  let meanSquare = 0;
  let measuredMs = 0;

  function getShakeG(): number {
    return measuredMs < MIN_MEASURED_MS ? Infinity : Math.sqrt(meanSquare);
  }

  function measureShake(magnitudeG: number, stepMs: number): void {
    const gain = getFilterGain(
      stepMs,
      Math.min(measuredMs, SHAKE_TIME_CONSTANT_MS)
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
    { timeMs, stepMs, rawForce, isMounted }: FeltMotion,
    isEnabled: boolean
  ): DriveEvent | null {
    const magnitudeG = Math.abs(rawForce.verticalG);
    const fullPeakG = detectFull(magnitudeG, timeMs, getShakeG());
    const gentlePeakG = detectGentle(magnitudeG, timeMs, getShakeG());
    if (isMounted) measureShake(magnitudeG, stepMs);
    if (!isEnabled) return null;
    return (
      fireBump('full', fullPeakG, timeMs) ??
      fireBump('gentle', gentlePeakG, timeMs)
    );
  }

  /** True during a spike, before it is known to be short enough for a bump. */
  function isJolting({ rawForce }: FeltMotion): boolean {
    const limitG = Math.max(
      GENTLE_THRESHOLD_G,
      getShakeG() * FULL_SHAKE_FACTOR
    );
    return Math.abs(rawForce.verticalG) > limitG;
  }

  return { detectBump, isJolting };
}
