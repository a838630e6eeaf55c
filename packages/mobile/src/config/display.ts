// Keep-awake, dimming, transitions and pixel drift on Home.

import { MINUTE_MS, SECOND_MS } from './units';

export const KEEP_AWAKE_DOZE_TIMEOUT_MS = 10 * MINUTE_MS;

/** Local hours. The app has no coordinates from which to compute sunset. */
export const NIGHT_START_HOUR = 21;
export const NIGHT_END_HOUR = 6;
export const NIGHT_CHECK_INTERVAL_MS = MINUTE_MS;

/** Fractions of full brightness. At night, muted text keeps 4.5:1 contrast. */
export const NIGHT_BRIGHTNESS = 0.8;
export const DOZE_BRIGHTNESS = 0.62;
export const DIMMING_DURATION_MS = 4 * SECOND_MS;
/** Shorter than dimming, so that the speed is legible as the car pulls away. */
export const BRIGHTENING_DURATION_MS = 1.2 * SECOND_MS;
/** After a touch, Home shows its modes undimmed for this long, even in a doze. */
export const RECENT_TOUCH_MS = 15 * SECOND_MS;

/** The pet moves aside, and the dashboard or the agents fade in, in this time. */
export const LAYOUT_TRANSITION_MS = 500;

export const DRIFT_INTERVAL_MS = 20 * SECOND_MS;
/** Unequal amplitudes give unequal periods, so the path is not one diagonal. */
export const DRIFT_AMPLITUDE_POINTS = { x: 5, y: 4 } as const;
