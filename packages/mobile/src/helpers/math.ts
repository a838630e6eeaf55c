// Scalar arithmetic. Each function is a worklet, so either thread can call it.

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Unchanged up to `knee`. Above it, approaches `max` without reaching it. */
export function limitSoftly(value: number, knee: number, max: number): number {
  'worklet';
  if (value <= knee) return value;
  return knee + (max - knee) * Math.tanh((value - knee) / (max - knee));
}

export function lerp(from: number, to: number, fraction: number): number {
  'worklet';
  return from + (to - from) * fraction;
}

/** Eases from 0 at `start` to 1 at `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  'worklet';
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

export function getSine(timeMs: number, periodMs: number): number {
  'worklet';
  return Math.sin((2 * Math.PI * timeMs) / periodMs);
}

/** Rounds to the nearest 1 / `stepsPerUnit`. */
export function quantize(value: number, stepsPerUnit: number): number {
  'worklet';
  return Math.round(value * stepsPerUnit) / stepsPerUnit;
}
