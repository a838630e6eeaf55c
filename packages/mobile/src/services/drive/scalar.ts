// Scalar arithmetic that the engine's stages share.

import { GRAVITY_MPS2, KMH_PER_MPS } from '../../config/units';

/** The speed that 1 g adds in a second. */
export const KMH_PER_G_SEC = GRAVITY_MPS2 * KMH_PER_MPS;

/** A speed change per second, or a speed times a yaw rate, as a force. */
export function toForceG(kmhPerSec: number): number {
  return kmhPerSec / KMH_PER_G_SEC;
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
