// The bundled sounds, and the limits and timing of their playback.

import type { SoundId } from './settings';
import { MINUTE_MS, SECOND_MS } from './units';

export const CHIME_SOUND_NAME = 'chime';

/** A soundscape's layers loop together. Unequal lengths hide the repeat. */
export const SOUNDSCAPES = {
  purr: { name: 'Purr', layers: ['soundscape_purr_1'] },
  rain: { name: 'Rain', layers: ['soundscape_rain_1', 'soundscape_rain_2'] },
  drift: {
    name: 'Drift',
    layers: ['soundscape_drift_1', 'soundscape_drift_2'],
  },
  hush: { name: 'Hush', layers: ['soundscape_hush_1', 'soundscape_hush_2'] },
  white: { name: 'White Noise', layers: ['soundscape_white_1'] },
  pink: { name: 'Pink Noise', layers: ['soundscape_pink_1'] },
} as const satisfies Record<
  SoundId,
  { name: string; layers: readonly string[] }
>;

/** What Play offers before the user has chosen a soundscape. */
export const DEFAULT_SOUND_ID: SoundId = 'rain';

/** Each of these fades ends by stopping the soundscape. */
export const FADE_DURATIONS_MS = {
  sleepTimer: 30 * SECOND_MS,
  doze: 60 * SECOND_MS,
  drive: 5 * SECOND_MS,
} as const;
export const FADE_STEP_MS = 100;

/**
 * A soundscape stays off after a longer call. A suspended app learns that a call
 * has ended only when it is next opened, which must not start a sound.
 */
export const MAX_CALL_PAUSE_MS = 10 * MINUTE_MS;

/** Time for a soundscape to move between silence and full volume. */
export const VOLUME_RAMP_MS = SECOND_MS;
export const VOLUME_RAMP_STEP_MS = 50;
export const SOUNDSCAPE_LOAD_TIMEOUT_MS = 10 * SECOND_MS;

/** Android limits how many players an app can hold. */
export const MAX_PRELOADED_LINE_COUNT = 12;
/** A line or chime that loads later than this is dropped as out of date. */
export const MAX_ONE_SHOT_DELAY_MS = 2 * SECOND_MS;
