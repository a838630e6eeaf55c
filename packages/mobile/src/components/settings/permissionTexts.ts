// What users read about each permission status.

import type { MotionCapabilities } from '../../device/motion';
import type { PermissionStatus } from '../../device/permissions';

export const PERMISSION_STATUS_LABELS = {
  undetermined: 'Not asked',
  granted: 'Allowed',
  denied: 'Not allowed',
  approximate: 'Approximate',
  servicesOff: 'Switched off',
} as const satisfies Record<PermissionStatus, string>;

export const LOCATION_EXPLANATIONS = {
  undetermined:
    'Location gives Nodkin your speed, so it knows when you are driving. It is never stored or sent.',
  granted: 'Gives your speed and heading.',
  denied:
    'Location is not allowed for Nodkin. In system settings, allow it while using the app.',
  approximate:
    'Approximate location is too coarse to give a speed. In system settings, turn on precise location for Nodkin.',
  servicesOff:
    'Location is switched off for the whole phone. Turn it on in system settings.',
} as const satisfies Record<PermissionStatus, string>;

export function getMotionExplanation(
  hasMotion: boolean,
  { hasAccelerometer, hasGyroscope }: MotionCapabilities
): string {
  if (!hasAccelerometer) {
    return 'This phone has no motion sensor, so Drive shows speed only.';
  }
  if (!hasMotion) return 'Without it, Drive shows speed only.';
  if (!hasGyroscope) {
    return 'This phone has no gyroscope. Your buddy still feels the road, a little less exactly.';
  }
  return 'Feels turns, braking and bumps.';
}
