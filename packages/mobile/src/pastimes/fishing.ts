// Fishing in a puddle. `propProgress` lifts the catch out of the water.

import { attachToHand } from '../buddies/art/heldProp';
import { createSprite, drawStroke } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const FISH_SVG = `<path d="M0-22C16-14 15 8 3 15L13 27H-13L-3 15C-15 8-16-14 0-22Z" fill="#FF9433"/>
  <circle cx="-4" cy="-10" r="2.8" fill="#2B2230"/>${drawStroke('M-8-1Q0 4 8-1', '#FFD9A8', 2.5)}`;
const AT_POND = { x: -22, zoom: 0.95, gazeX: 1, gazeY: 0.7 };

export const fishing: Pastime = {
  id: 'fishing',
  name: 'Gone fishing',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [
      {
        bounds: [296, 340, 128, 48],
        svg: `<ellipse cx="360" cy="364" rx="62" ry="22" fill="#2E6FD0"/>${drawStroke('M318 364q8 5 16 0M346 376q8 5 16 0', '#8FC7FF', 3)}`,
      },
      {
        bounds: [346, 346, 68, 26],
        svg: '<ellipse cx="380" cy="359" rx="30" ry="10" fill="none" stroke="#CFE6FF" stroke-width="2.5"/>',
        cycle: { periodMs: 1800, scale: [0.3, 1], opacity: [0, 1, 0.5, 0] },
      },
      attachToHand('right', {
        bounds: [-22, -162, 120, 216],
        svg: `${drawStroke('M82-156V36', '#DCE6FF', 2)}${drawStroke('M-10 22L32-72Q56-126 82-156', '#B98A5A', 7)}
          <circle cx="22" cy="-24" r="10" fill="#8F97AF"/><circle cx="22" cy="-24" r="3.5" fill="#2A2E3C"/>
          <circle cx="82" cy="40" r="11" fill="#FFFFFF"/><path d="M71 40A11 11 0 0 1 93 40Z" fill="#F0524F"/>`,
        children: [
          {
            ...createSprite([82, 74], 29, FISH_SVG),
            pivot: [82, 52],
            motion: {
              opacity: { propProgress: 1.5 },
              scale: { propProgress: 1 },
            },
            cycle: { periodMs: 400, rotation: [-14, 14, -14] },
          },
        ],
      }),
    ],
    pose: { ...AT_POND, rightHand: [326, 308] },
    start: [
      { ms: 500, holdMs: 200, face: 'determined', rightHand: [322, 262] },
      { ms: 350, holdMs: 300 },
    ],
    loop: [
      { ms: 700, holdMs: 1700, face: 'serene' },
      { ms: 140, holdMs: 250, face: 'surprised', rightHand: [328, 318] },
      {
        ms: 300,
        holdMs: 1300,
        face: 'happy',
        gazeY: 0.3,
        rightHand: [330, 244],
        propProgress: 1,
      },
      { ms: 700, holdMs: 300, face: 'content' },
    ],
    end: [
      {
        ...AT_POND,
        ms: 300,
        holdMs: 1200,
        face: 'thrilled',
        rightHand: [326, 236],
        leftHand: 'raised',
        propProgress: 1,
      },
    ],
  },
};
