// Classic at the desk: its antenna lights up with each idea.

import type { StateClips } from '../sharedClips';
import { WORK_CLIPS } from '../sharedClips/deskClips';

export const deskClips = {
  thinking: {
    ...WORK_CLIPS.thinking,
    loop: [
      ...WORK_CLIPS.thinking.loop,
      {
        ms: 200,
        holdMs: 800,
        face: 'expectant',
        gazeY: -0.7,
        leftHand: 'raised',
        stretch: 1.05,
        special: 1,
      },
      { ms: 500, holdMs: 600, face: 'thinking', rightHand: 'chin' },
    ],
  },
} satisfies Partial<StateClips>;
