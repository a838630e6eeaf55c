// What a gentle reaction does while its force lasts, which may be ten seconds.
// It relaxes with its own face, then drops the effect and watches the road.

import type { Keyframe } from '../clipTypes';

export const TURN_LOOP: readonly Keyframe[] = [
  { ms: 1100, lean: 2.5 },
  { ms: 450, holdMs: 1700, face: 'watchful', gazeX: -0.35, lean: 1 },
  { ms: 600, holdMs: 2400, face: 'pleased', lean: 2.5, swooshLeft: 0 },
];

export const BRAKE_LOOP: readonly Keyframe[] = [
  { ms: 1100, shock: 0 },
  { ms: 500, holdMs: 1600, face: 'focused', lidTilt: 0, shock: 0 },
  { ms: 600, holdMs: 2800, face: 'watchful', stretch: 1.02, shock: 0 },
];

export const ACCEL_LOOP: readonly Keyframe[] = [
  { ms: 1100, spread: 0.35 },
  { ms: 700, holdMs: 1600, face: 'pleased', spread: 0.25, rush: 0 },
  { ms: 600, holdMs: 2800, face: 'watchful', stretch: 0.98, rush: 0 },
];
