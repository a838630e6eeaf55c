// Holding a balloon that almost carries the buddy off.

import { attachToHand } from '../buddies/art/heldProp';
import { defineShading, drawStroke } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

/** Leaves the balloon clear of a fin or an ear. */
const BESIDE_BALLOON = { x: -22, zoom: 0.95, sway: -0.7 };

export const balloon: Pastime = {
  id: 'balloon',
  name: 'Holding a balloon',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [
      attachToHand('right', {
        bounds: [-26, -196, 88, 232],
        svg: `${defineShading('#FF9A96', '#F0524F', '#B92F36')}${drawStroke('M-4 32Q6 14 0 0C-6-34 22-58 18-92', '#DCE6FF', 2.5)}
          <path d="M18-98L10-86H26Z" fill="#B92F36"/>
          <path d="M18-194C44-194 60-174 60-150C60-122 36-96 18-96C0-96-24-122-24-150C-24-174-8-194 18-194Z" fill="url(#shade)"/>
          ${drawStroke('M-9-158Q-7-175 8-180', '#FFFFFF', 5)}`,
        // Tilts outward only as the body moves aside, so it stays on the stage.
        motion: { rotation: { x: -0.64 } },
        cycle: { periodMs: 3000, rotation: [0, 5, 0] },
      }),
    ],
    pose: { ...BESIDE_BALLOON, rightHand: [338, 266] },
    start: [{ ms: 600, holdMs: 500, face: 'happy', gazeX: 0.8, gazeY: -1 }],
    loop: [
      {
        ms: 300,
        face: 'pleased',
        gazeX: 0.8,
        gazeY: -1,
        rightHand: [338, 290],
      },
      { ms: 450, holdMs: 400, gazeX: 0.8, gazeY: -1 },
      {
        ms: 1200,
        holdMs: 300,
        face: 'amazed',
        gazeY: 0.9,
        rightHand: [338, 222],
        lift: 22,
        lean: -4,
        stretch: 1.03,
      },
      {
        ms: 700,
        holdMs: 300,
        face: 'beaming',
        rightHand: [338, 222],
        leftHand: 'out',
        lift: 20,
        lean: -1,
      },
      { ms: 900, holdMs: 500, face: 'content' },
    ],
    end: [
      {
        ...BESIDE_BALLOON,
        ms: 600,
        holdMs: 700,
        face: 'happy',
        gazeX: 0.8,
        gazeY: -1,
        rightHand: [338, 200],
        leftHand: 'waving',
      },
    ],
  },
};
