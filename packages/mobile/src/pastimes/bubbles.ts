// Blowing soap bubbles. `propMove` lets them fly.

import { attachToHand } from '../buddies/art/heldProp';
import { createSprite, drawStroke } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const BUBBLE_SVG = `<circle r="26" fill="#7FD6FF" fill-opacity="0.18" stroke="#8FD0FF" stroke-width="2.5"/>
  ${drawStroke('M-17-7A18 18 0 0 1-6-17', '#FFFFFF', 3.5)}${drawStroke('M18 7A19 19 0 0 1 8 18', '#FF9BD8', 2.5)}`;
const WAND_COLOR = '#FF6F9C';
/** The wand is held beside the body, where it covers no part of the face. */
const HOLDING_WAND = {
  x: -22,
  zoom: 0.95,
  leftHand: [128, 322],
  rightHand: [350, 306],
} as const;
const BUBBLE_SIZES = [1, 0.6, 0.85, 0.5, 1.15, 0.7];

const floatingBubbles = BUBBLE_SIZES.map((size, index) => ({
  ...createSprite([328, 254], 29, BUBBLE_SVG),
  cycle: {
    periodMs: 4200,
    phase: index / BUBBLE_SIZES.length,
    x: [0, 50, 92 - 34 * size, 110 - 80 * size],
    y: [0, -40, -130, -230],
    scale: [0.3, size, size, size],
    opacity: [0, 1, 1, 1, 1, 1, 0],
  },
}));

export const bubbles: Pastime = {
  id: 'bubbles',
  name: 'Blowing bubbles',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [
      attachToHand('left', {
        bounds: [2, -30, 42, 60],
        svg: `<rect x="11" y="-28" width="24" height="12" rx="3" fill="#7E5BD6"/>
          <rect x="4" y="-19" width="38" height="47" rx="9" fill="#A583FF"/><circle cx="26" cy="5" r="9" fill="#EFE8FF"/>`,
      }),
      attachToHand('right', {
        bounds: [-20, -72, 40, 86],
        svg: `${drawStroke('M0 10V-36', WAND_COLOR, 6)}
          <circle cy="-52" r="15" fill="#7FD6FF" fill-opacity="0.3" stroke="${WAND_COLOR}" stroke-width="5.5"/>`,
      }),
      { motion: { opacity: { propMove: 1 } }, children: floatingBubbles },
    ],
    pose: { ...HOLDING_WAND, propMove: 1 },
    start: [
      {
        ms: 500,
        holdMs: 500,
        face: 'expectant',
        gazeX: 1,
        gazeY: 0.3,
        propMove: 0,
      },
    ],
    loop: [
      { ms: 450, face: 'content', stretch: 1.05, gazeX: 0.5, lean: -3 },
      {
        ms: 300,
        holdMs: 1200,
        face: 'blowing',
        stretch: 0.97,
        gazeX: 1,
        mouthSlant: 1,
        lean: 6,
        rightHand: [340, 292],
      },
      {
        ms: 500,
        holdMs: 1300,
        face: 'happy',
        gazeX: 0.8,
        gazeY: -0.9,
      },
    ],
    end: [
      { ...HOLDING_WAND, ms: 400, holdMs: 900, face: 'giggling', sparkles: 1 },
    ],
  },
};
