// Builds and turns the car's axes, and assumes a forward until one is learned.

import { RADIANS_PER_DEGREE } from '../../../config/units';
import type { Vector3 } from '../../../device/motion';
import type { CarAxes } from '../types';
import {
  getCrossProduct,
  getDotProduct,
  getLength,
  normalizeVector,
  projectOnPlane,
  rotateVector,
  scaleVector,
} from '../vector';

const SAME_MOUNT_COSINE = Math.cos(20 * RADIANS_PER_DEGREE);
const FLAT_COSINE = Math.cos(25 * RADIANS_PER_DEGREE);
const MIN_CORNERING_MAGNITUDE_G = 1.07;
const MIN_CORNERING_RAD_PER_SEC = 0.15;
const MIN_GRAVITY_G = 0.85;
const TOP_EDGE = { x: 0, y: 1, z: 0 };
const BEHIND_SCREEN = { x: 0, y: 0, z: -1 };

/** `up` is a unit vector. Only the horizontal part of `direction` counts. */
export function createAxes(up: Vector3, direction: Vector3): CarAxes {
  const forward = normalizeVector(projectOnPlane(direction, up));
  return { forward, left: getCrossProduct(up, forward), up };
}

/** Where the car's axes lie after the phone has turned by `rotationRad`. */
export function rotateAxes(
  { forward, up }: CarAxes,
  rotationRad: Vector3
): CarAxes {
  const axis = normalizeVector(rotationRad);
  const angleRad = -getLength(rotationRad);
  return createAxes(
    rotateVector(up, axis, angleRad),
    rotateVector(forward, axis, angleRad)
  );
}

/**
 * Gravity from a mean acceleration. In a hard corner that mean leans outward,
 * but the car still turns about the true vertical.
 */
export function estimateGravity(
  meanG: Vector3,
  rotationRadPerSec: Vector3
): Vector3 {
  const axis = normalizeVector(rotationRadPerSec);
  const alongAxisG = getDotProduct(meanG, axis);
  const isCornering =
    getLength(meanG) > MIN_CORNERING_MAGNITUDE_G &&
    getLength(rotationRadPerSec) > MIN_CORNERING_RAD_PER_SEC &&
    Math.abs(alongAxisG) > MIN_GRAVITY_G;
  return isCornering ? scaleVector(axis, alongAxisG) : meanG;
}

/** Takes the first of `knownAxes` that agrees with `up`, if one does. */
export function assumeForward(
  up: Vector3,
  knownAxes: readonly CarAxes[]
): Vector3 {
  const match = knownAxes.find(
    axes => getDotProduct(axes.up, up) > SAME_MOUNT_COSINE
  );
  if (match !== undefined) return match.forward;
  return Math.abs(up.z) > FLAT_COSINE ? TOP_EDGE : BEHIND_SCREEN;
}
