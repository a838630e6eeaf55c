// The driving rules' numbers. A stage's own tuning stays in that stage's file.

import { MINUTE_MS, SECOND_MS } from './units';

export const SAMPLE_INTERVAL_MS = 20;
/** Used in Auto while the phone is at rest. */
export const REST_SAMPLE_INTERVAL_MS = 200;

export const EVENT_THRESHOLDS_G = {
  left: 0.3,
  right: 0.3,
  brake: 0.35,
  accel: 0.3,
  bump: 0.5,
} as const;
/** The gentle level's share of each threshold. */
export const GENTLE_FRACTION = 0.5;
export const TURN_HOLD_MS = 500;
export const MAX_BUMP_DURATION_MS = 200;
export const EVENT_COOLDOWN_MS = 1500;

export const GOOD_FIX_ACCURACY_M = 20;
export const FIX_STALE_MS = 3 * SECOND_MS;

export const CONFIRM_SPEED_KMH = 15;
export const CONFIRM_DURATION_MS = 10 * SECOND_MS;
/** A confirmation completes only with a fix at most this old. */
export const CONFIRM_MAX_FIX_AGE_MS = 1500;
export const DRIVE_END_STOP_MS = 5 * MINUTE_MS;
/** A drive and its mount survive this long in the background. */
export const BACKGROUND_TIMEOUT_MS = 5 * MINUTE_MS;

export const DOZE_SPEED_KMH = 3;
export const DOZE_DELAY_MS = 60 * SECOND_MS;
export const WAKE_SPEED_KMH = 8;
/** With no fix, the car counts as stopped once the phone is still this long. */
export const STILL_STOP_MS = 60 * SECOND_MS;

export const LOCK_SPEED_KMH = 5;
export const LOCK_RELEASE_MS = 2 * SECOND_MS;
/** After a return to the app, Allow waits at most this long for a fix. */
export const AWAIT_FIX_TIMEOUT_MS = 3 * SECOND_MS;
