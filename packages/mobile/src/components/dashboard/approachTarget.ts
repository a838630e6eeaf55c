// One step of a first-order low-pass filter, exact for any frame duration.

export function approachTarget(
  value: number,
  target: number,
  elapsedMs: number,
  timeConstantMs: number
): number {
  'worklet';
  return target + (value - target) * Math.exp(-elapsedMs / timeConstantMs);
}
