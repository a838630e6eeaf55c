// How a phone sits in the car, and where the car's axes then lie for it.

import { RADIANS_PER_DEGREE } from '@nodkin/mobile/src/config/units';
import type { Vector3 } from '@nodkin/mobile/src/device/motion';
import type { CarAxes } from '@nodkin/mobile/src/services/drive/types';
import {
  addScaled,
  rotateVector,
  scaleVector,
} from '@nodkin/mobile/src/services/drive/vector';

/** All zero is upright in portrait, with the screen facing the cabin. */
export interface Mount {
  /** About the car's vertical, counterclockwise from above. */
  yawDeg: number;
  /** Leaning back: 90 is flat and face up. */
  tiltDeg: number;
  /** About the screen's normal: 90 is landscape. */
  rollDeg: number;
}

export const MOUNTS = {
  portrait: { label: 'Portrait', yawDeg: 0, tiltDeg: 15, rollDeg: 0 },
  landscape: { label: 'Landscape', yawDeg: 0, tiltDeg: 15, rollDeg: 90 },
  angled: { label: 'Toward the driver', yawDeg: -35, tiltDeg: 20, rollDeg: 0 },
  flat: { label: 'Flat', yawDeg: 0, tiltDeg: 90, rollDeg: 0 },
  reversed: { label: 'Flat, reversed', yawDeg: 180, tiltDeg: 90, rollDeg: 0 },
  upsideDown: { label: 'Upside down', yawDeg: 0, tiltDeg: 10, rollDeg: 180 },
} as const satisfies Record<string, Mount & { label: string }>;

export type MountId = keyof typeof MOUNTS;

const X_AXIS = { x: 1, y: 0, z: 0 };
const Y_AXIS = { x: 0, y: 1, z: 0 };
const Z_AXIS = { x: 0, y: 0, z: 1 };

export function getCarAxes({ yawDeg, tiltDeg, rollDeg }: Mount): CarAxes {
  function toPhoneAxes(vector: Vector3): Vector3 {
    const yawed = rotateVector(vector, Y_AXIS, -yawDeg * RADIANS_PER_DEGREE);
    const tilted = rotateVector(yawed, X_AXIS, tiltDeg * RADIANS_PER_DEGREE);
    return rotateVector(tilted, Z_AXIS, -rollDeg * RADIANS_PER_DEGREE);
  }
  return {
    forward: toPhoneAxes(scaleVector(Z_AXIS, -1)),
    left: toPhoneAxes(scaleVector(X_AXIS, -1)),
    up: toPhoneAxes(Y_AXIS),
  };
}

/** Converts components along the car's axes to a vector in the phone's. */
export function toPhoneVector(
  axes: CarAxes,
  forward: number,
  left: number,
  up: number
): Vector3 {
  const horizontal = addScaled(
    scaleVector(axes.forward, forward),
    axes.left,
    left
  );
  return addScaled(horizontal, axes.up, up);
}
