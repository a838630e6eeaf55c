// The axis and the direction of the force behind each kind of drive event.

import type { CarForce, DriveEventKind } from './types';

export const EVENT_AXES = {
  left: { axis: 'lateralG', sign: 1 },
  right: { axis: 'lateralG', sign: -1 },
  brake: { axis: 'longitudinalG', sign: -1 },
  accel: { axis: 'longitudinalG', sign: 1 },
  bump: { axis: 'verticalG', sign: 1 },
} as const satisfies Record<
  DriveEventKind,
  { axis: keyof CarForce; sign: number }
>;

/** The component of `force` that is positive in the direction of `kind`. */
export function getEventForceG(kind: DriveEventKind, force: CarForce): number {
  const { axis, sign } = EVENT_AXES[kind];
  return sign * force[axis];
}
