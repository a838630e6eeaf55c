// Smooth control curves for envelopes, pitch contours and slow modulation.

import { smoothstep } from '@nodkin/mobile/src/helpers/math';

import { drawUniform, type RandomSource } from './signal';

const STEP_TRANSITION_RATIO = 0.3;

/** Smoothstep: 0 at or below `progress` 0, and 1 at or above 1. */
export function easeInOut(progress: number): number {
  return smoothstep(0, 1, progress);
}

/** A Catmull-Rom spline through `points`, evenly spaced over `progress` 0 to 1. */
export function sampleCurve(
  points: readonly number[],
  progress: number
): number {
  const position = Math.min(1, progress) * (points.length - 1);
  const index = Math.floor(position);
  const fraction = position - index;
  const start = points[index] ?? 0;
  const end = points[index + 1] ?? start;
  const startSlope = (end - (points[Math.max(0, index - 1)] ?? start)) / 2;
  const endSlope = ((points[index + 2] ?? end) - start) / 2;
  return (
    start +
    (end - start) * easeInOut(fraction) +
    startSlope * fraction * (1 - fraction) ** 2 -
    endSlope * fraction ** 2 * (1 - fraction)
  );
}

/** Holds each of `points` in turn, with a short transition to avoid a click. */
export function sampleSteps(
  points: readonly number[],
  progress: number
): number {
  const position = progress * points.length;
  const index = Math.floor(position);
  const end = points[index] ?? 0;
  const start = points[Math.max(0, index - 1)] ?? 0;
  return (
    start +
    (end - start) * easeInOut((position - index) / STEP_TRANSITION_RATIO)
  );
}

/** A smooth random curve between -1 and 1, periodic in `progress` 0 to 1. */
export function createRandomCurve(
  pointCount: number,
  getRandom: RandomSource
): (progress: number) => number {
  const points = Array.from({ length: pointCount }, () =>
    drawUniform(getRandom, -1, 1)
  );
  return progress => {
    const position = progress * pointCount;
    const index = Math.floor(position);
    const start = points[index % pointCount] ?? 0;
    const end = points[(index + 1) % pointCount] ?? 0;
    return start + (end - start) * easeInOut(position - index);
  };
}
