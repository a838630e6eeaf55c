// The pet's timing.

import { MINUTE_MS, SECOND_MS } from './units';

export const IDLE_DOZE_MS = 10 * MINUTE_MS;
/** The pet grows drowsy this long before it dozes. */
export const DROWSY_LEAD_MS = 15 * SECOND_MS;

export const PASTIME_IDLE_SEC = 90;
export const PASTIME_DURATION_MS = { min: 20 * SECOND_MS, max: 40 * SECOND_MS };
export const IDLE_FIDGET_INTERVAL_MS = {
  min: 12 * SECOND_MS,
  max: 26 * SECOND_MS,
};
export const CRUISE_FIDGET_INTERVAL_MS = {
  min: 8 * SECOND_MS,
  max: 18 * SECOND_MS,
};

/** An agent's state is acted for at least this long. */
export const MIN_WORK_STATE_DURATION_MS = SECOND_MS;

export const MURMUR_INTERVAL_MS = MINUTE_MS;
export const ROUGH_ROAD_VOICE_INTERVAL_MS = 20 * SECOND_MS;
/** A reaction ends when its force falls to this share of its threshold. */
export const REACTION_RELEASE_FRACTION = 0.6;

export const DIZZY_WINDOW_MS = 15 * SECOND_MS;
/** Bends in alternating directions. A gentle one counts as 0.75. */
export const DIZZY_BEND_COUNT = 3;
export const ROUGH_ROAD_WINDOW_MS = 15 * SECOND_MS;
export const ROUGH_ROAD_BUMP_COUNT = 4;
export const ROUGH_ROAD_RECOVERY_MS = 7 * SECOND_MS;
/** Time on the move with no fix before the pet wonders at a tunnel. */
export const TUNNEL_DELAY_MS = 3 * SECOND_MS;
export const SMOOTH_ROAD_MS = 45 * SECOND_MS;
