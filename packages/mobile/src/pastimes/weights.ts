// Lifting a pair of dumbbells.

import { mirrorPoint } from '../animation/stage';
import { attachToHand } from '../buddies/art/heldProp';
import { drawStroke } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const DUMBBELL = {
  bounds: [-52, -28, 104, 56],
  svg: `${drawStroke('M-46 0H46', '#AEB8D0', 8)}
    <g fill="#4F8BFF"><rect x="-34" y="-26" width="14" height="52" rx="5"/><rect x="20" y="-26" width="14" height="52" rx="5"/></g>
    <g fill="#3559B8"><rect x="-44" y="-18" width="10" height="36" rx="4"/><rect x="34" y="-18" width="10" height="36" rx="4"/></g>`,
} as const;
const LOWERED = [52, 306] as const;
const LIFTED = [44, 208] as const;

export const weights: Pastime = {
  id: 'weights',
  name: 'Lifting weights',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [attachToHand('left', DUMBBELL), attachToHand('right', DUMBBELL)],
    pose: { hands: LOWERED },
    start: [{ ms: 500, holdMs: 500, face: 'determined', stretch: 0.95 }],
    loop: [
      { ms: 550, holdMs: 150, face: 'focused', leftHand: LIFTED, lean: 3 },
      { ms: 550, holdMs: 150, rightHand: mirrorPoint(LIFTED), lean: -3 },
      { ms: 450, holdMs: 150, face: 'tense', stretch: 0.9 },
      {
        ms: 800,
        holdMs: 500,
        face: 'bracing',
        hands: LIFTED,
        stretch: 1.06,
        sweat: 1,
      },
      { ms: 450, holdMs: 600, face: 'relieved', stretch: 0.95, sweat: 1 },
    ],
    end: [
      {
        ms: 400,
        holdMs: 1100,
        face: 'proud',
        hands: LIFTED,
        stretch: 1.05,
        sparkles: 1,
      },
    ],
  },
};
