// Derives the car's forces from the changes of speed and heading between fixes.

import { RADIANS_PER_DEGREE, SECOND_MS } from '../../../config/units';
import type { GradedFix } from '../input/validation';
import { getHeadingChangeDeg, toForceG } from '../scalar';

/** Spanning two fixes halves the effect of noise and of a misjudged lag. */
const MIN_INTERVAL_MS = 1700;
const MAX_INTERVAL_MS = 4500;
/** Identical fixes are taken as stale copies for this long, then as real. */
const MAX_REPEAT_MS = 2500;
/** A receiver's heading is noise below this speed. */
const MIN_HEADING_SPEED_KMH = 7;

type SpeedFix = GradedFix & { speedKmh: number };

export interface FixInterval {
  startMs: number;
  endMs: number;
  meanSpeedKmh: number;
  endSpeedKmh: number;
  longitudinalG: number;
  /** Left is positive. Null without two usable headings. */
  yawRadPerSec: number | null;
  isAccurate: boolean;
}

function getTurnRad(start: SpeedFix, end: SpeedFix): number | null {
  if (start.headingDeg === null || end.headingDeg === null) return null;
  if (Math.min(start.speedKmh, end.speedKmh) < MIN_HEADING_SPEED_KMH)
    return null;
  return (
    -getHeadingChangeDeg(start.headingDeg, end.headingDeg) * RADIANS_PER_DEGREE
  );
}

function toInterval(start: SpeedFix, end: SpeedFix): FixInterval {
  const durationSec = (end.timeMs - start.timeMs) / SECOND_MS;
  const turnRad = getTurnRad(start, end);
  return {
    startMs: start.timeMs,
    endMs: end.timeMs,
    meanSpeedKmh: (start.speedKmh + end.speedKmh) / 2,
    endSpeedKmh: end.speedKmh,
    longitudinalG: toForceG((end.speedKmh - start.speedKmh) / durationSec),
    yawRadPerSec: turnRad === null ? null : turnRad / durationSec,
    isAccurate: start.isAccurate && end.isAccurate,
  };
}

export function createFixIntervals() {
  /** Newest first. */
  let recentFixes: SpeedFix[] = [];

  function isRepeat(fix: SpeedFix): boolean {
    const [previous] = recentFixes;
    return (
      previous?.speedKmh === fix.speedKmh &&
      previous.headingDeg === fix.headingDeg &&
      fix.speedKmh > 0 &&
      fix.timeMs - previous.timeMs < MAX_REPEAT_MS
    );
  }

  /** Returns the interval that ends at this fix, if there is one. */
  function addFix({ speedKmh, ...fix }: GradedFix): FixInterval | null {
    if (speedKmh === null) return null;
    const end = { ...fix, speedKmh };
    if (isRepeat(end)) return null;
    const getAgeMs = ({ timeMs }: SpeedFix) => end.timeMs - timeMs;
    recentFixes = [end, ...recentFixes].filter(
      recentFix => getAgeMs(recentFix) <= MAX_INTERVAL_MS
    );
    const start = recentFixes.find(
      recentFix => getAgeMs(recentFix) >= MIN_INTERVAL_MS
    );
    return start === undefined ? null : toInterval(start, end);
  }

  return { addFix };
}
