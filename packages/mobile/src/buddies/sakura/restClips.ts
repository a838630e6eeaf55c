// Sakura sleeps with its ears down, and is embarrassed to be caught napping.

import type { StateClips } from '../sharedClips';
import { createSleepClips } from '../sharedClips/restClips';
import { LOWERED_EARS } from './art';

export const restClips = {
  ...createSleepClips({ ...LOWERED_EARS, stretch: 0.92, lean: -3, lift: -3 }),
  waking: {
    start: [
      { ...LOWERED_EARS, ms: 200, holdMs: 250, face: 'drowsy', stretch: 0.94 },
      {
        ms: 130,
        holdMs: 350,
        face: 'alert',
        stretch: 1.05,
        lift: 6,
        spread: -0.3,
      },
      { ms: 400, holdMs: 450, face: 'shy', hands: 'cheek', spread: 0.3 },
    ],
  },
} satisfies Partial<StateClips>;
