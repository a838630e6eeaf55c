// The offset that keeps Home's fixed elements from burning into an OLED screen.

import {
  DRIFT_AMPLITUDE_POINTS,
  DRIFT_INTERVAL_MS,
} from '../../config/display';

/** Starts at 0 and changes by 1 for each step, between ±`amplitude`. */
function getTriangleWave(stepCount: number, amplitude: number): number {
  const phase = (stepCount + amplitude) % (4 * amplitude);
  return amplitude - Math.abs(phase - 2 * amplitude);
}

/** Each DRIFT_INTERVAL_MS moves one axis by one point; the axes alternate. */
export function getDriftOffset(monotonicMs: number): { x: number; y: number } {
  const stepCount = Math.floor(monotonicMs / DRIFT_INTERVAL_MS);
  return {
    x: getTriangleWave(Math.ceil(stepCount / 2), DRIFT_AMPLITUDE_POINTS.x),
    y: getTriangleWave(Math.floor(stepCount / 2), DRIFT_AMPLITUDE_POINTS.y),
  };
}
