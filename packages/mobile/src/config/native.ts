// Timings of the phone's device adapters.

/**
 * A native timer cannot be cancelled, pauses while the phone sleeps, and holds
 * an iOS background task, so a long timeout is a chain of short ones.
 */
export const MAX_NATIVE_TIMER_DELAY_MS = 1000;

/** A larger apparent age means that the wall clock jumped. */
export const MAX_MOTION_SAMPLE_AGE_MS = 10_000;

export const LOCATION_INTERVAL_MS = 1000;
export const LOCATION_RETRY_DELAY_MS = 3000;
export const MAX_CACHED_FIX_AGE_MS = 5000;

export const LOOP_CROSSFADE_MS = 1000;
export const LOOP_CROSSFADE_STEP_MS = 40;
/** The crossfade ends this long before the file does, for late timers. */
export const LOOP_END_MARGIN_MS = 250;

/** iOS reports a refusal of the local network only when the probe times out. */
export const LOCAL_NETWORK_PROMPT_TIMEOUT_SEC = 10;
export const LOCAL_NETWORK_PROBE_TIMEOUT_SEC = 0.5;
