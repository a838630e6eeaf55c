// Three-dimensional vector arithmetic.

import type { Vector3 } from '../../device/motion';

export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };

export function scaleVector(v: Vector3, factor: number): Vector3 {
  return { x: v.x * factor, y: v.y * factor, z: v.z * factor };
}

/** Returns a + b * factor. */
export function addScaled(a: Vector3, b: Vector3, factor: number): Vector3 {
  return {
    x: a.x + b.x * factor,
    y: a.y + b.y * factor,
    z: a.z + b.z * factor,
  };
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function lerpVector(
  from: Vector3,
  to: Vector3,
  fraction: number
): Vector3 {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    z: from.z + (to.z - from.z) * fraction,
  };
}

export function getDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return {
    x: a.y * b.z - a.z * b.y,
    y: a.z * b.x - a.x * b.z,
    z: a.x * b.y - a.y * b.x,
  };
}

export function getLength(v: Vector3): number {
  return Math.sqrt(getDotProduct(v, v));
}

/** The zero vector is returned unchanged. */
export function normalizeVector(v: Vector3): Vector3 {
  const length = getLength(v);
  return length === 0 ? v : scaleVector(v, 1 / length);
}

/** Removes from `v` its component along the unit vector `normal`. */
export function projectOnPlane(v: Vector3, normal: Vector3): Vector3 {
  return addScaled(v, normal, -getDotProduct(v, normal));
}

/** Right-handed rotation about the unit vector `axis` (Rodrigues' formula). */
export function rotateVector(
  v: Vector3,
  axis: Vector3,
  angleRad: number
): Vector3 {
  const cosine = Math.cos(angleRad);
  const turned = addScaled(
    scaleVector(v, cosine),
    getCrossProduct(axis, v),
    Math.sin(angleRad)
  );
  return addScaled(turned, axis, getDotProduct(axis, v) * (1 - cosine));
}
