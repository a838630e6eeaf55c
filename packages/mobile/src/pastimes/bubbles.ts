// Blowing soap bubbles. `propMove` lets them fly.

import { attachToHand } from '../buddies/art/heldProp';
import { createSprite, drawStroke } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const BUBBLE_SVG = `<circle r="26" fill="#7FD6FF" fill-opacity="0.18" stroke="#8FD0FF" stroke-width="2.5"/>
  ${drawStroke('M-17-7A18 18 0 0 1-6-17', '#FFFFFF', 3.5)}${drawStroke('M18 7A19 19 0 0 1 8 18', '#FF9BD8', 2.5)}`;
const BUBBLE_SIZES = [1, 0.6, 0.85, 0.5, 1.15, 0.7];

const floatingBubbles = BUBBLE_SIZES.map((size, index) => ({
  ...createSprite([268, 262], 29, BUBBLE_SVG),
  cycle: {
    periodMs: 4200,
    phase: index / BUBBLE_SIZES.length,
    x: [0, 84, 124 - 40 * size, 150 - 90 * size],
    y: [0, -44, -130, -230],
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
        svg: `${drawStroke('M0 10V-36', '#7E5BD6', 6)}
          <circle cy="-52" r="15" fill="#7FD6FF" fill-opacity="0.3" stroke="#7E5BD6" stroke-width="5.5"/>`,
      }),
      { motion: { opacity: { propMove: 1 } }, children: floatingBubbles },
    ],
    pose: { leftHand: [128, 318], rightHand: [256, 322], propMove: 1 },
    start: [
      {
        ms: 500,
        holdMs: 500,
        face: 'expectant',
        gazeX: 0.6,
        gazeY: 0.6,
        propMove: 0,
      },
    ],
    loop: [
      { ms: 450, face: 'content', stretch: 1.05, gazeX: 0.4 },
      { ms: 300, holdMs: 1200, face: 'blowing', stretch: 0.97, gazeX: 0.9 },
      {
        ms: 500,
        holdMs: 1300,
        face: 'happy',
        gazeX: 0.8,
        gazeY: -0.9,
        rightHand: [290, 326],
      },
    ],
    end: [
      {
        ms: 400,
        holdMs: 900,
        face: 'giggling',
        leftHand: [128, 318],
        rightHand: 'out',
        sparkles: 1,
      },
    ],
  },
};
