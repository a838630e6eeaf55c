// Scalar arithmetic that the engine's stages share.

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Weight of a new value in a first-order low-pass filter, for any step. */
export function getFilterGain(stepMs: number, timeConstantMs: number): number {
  return stepMs / (timeConstantMs + stepMs);
}

/** The signed turn from one heading to another, in [-180, 180]. */
export function getHeadingChangeDeg(fromDeg: number, toDeg: number): number {
  'worklet';
  const changeDeg = toDeg - fromDeg;
  return changeDeg - 360 * Math.round(changeDeg / 360);
}

/** Wraps a heading into [0, 360). */
export function wrapHeadingDeg(headingDeg: number): number {
  return ((headingDeg % 360) + 360) % 360;
}
