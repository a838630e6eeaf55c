// The bundled soundscapes, and the timing of their fades.

import type { SoundId } from './settings';
import { SECOND_MS } from './units';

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

export const SLEEP_TIMER_FADE_MS = 30 * SECOND_MS;
export const DOZE_FADE_MS = 60 * SECOND_MS;
