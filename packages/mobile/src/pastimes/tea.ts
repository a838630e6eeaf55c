// Having a cup of tea. `propMove` tips the cup.

import { createStream } from '../buddies/art/effects';
import { attachToHand } from '../buddies/art/heldProp';
import { createSprite, drawStroke } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const CHINA_COLOR = '#3FB6A8';
const STEAM_SVG = drawStroke('M0 14Q-8 7 0 0Q8-7 0-14', '#AEB8D0', 4);
const CUP_LOWERED = [250, 328] as const;

export const tea: Pastime = {
  id: 'tea',
  name: 'Having tea',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [
      {
        bounds: [-18, 290, 126, 84],
        svg: `${drawStroke('M12 322C-20 314-20 358 12 354', CHINA_COLOR, 7)}${drawStroke('M70 352Q90 350 98 320', CHINA_COLOR, 11)}
          <path d="M20 314H60C84 330 80 362 62 372H18C0 362-4 330 20 314Z" fill="${CHINA_COLOR}"/>
          <path d="M19 315Q40 296 61 315Z" fill="#8FE3D8"/><circle cx="40" cy="300" r="6" fill="#8FE3D8"/>
          <g fill="#FFFFFF"><circle cx="22" cy="342" r="4"/><circle cx="40" cy="348" r="4"/><circle cx="58" cy="342" r="4"/></g>`,
      },
      ...createStream(
        [
          createSprite([32, 274], 18, STEAM_SVG),
          createSprite([50, 274], 18, STEAM_SVG),
        ],
        2400,
        [-8, -36]
      ),
      attachToHand('right', {
        bounds: [-82, -26, 88, 52],
        svg: `${drawStroke('M-24-10C2-14 2 14-28 12', CHINA_COLOR, 6)}
          <path d="M-80-18H-20C-20 8-30 23-50 23C-70 23-80 8-80-18Z" fill="${CHINA_COLOR}"/>
          <ellipse cx="-50" cy="-18" rx="29" ry="6" fill="#9A5B2E" stroke="#8FE3D8" stroke-width="3"/>
          ${drawStroke('M-60-13V0', '#FFFFFF', 1.5)}<rect x="-66" y="0" width="12" height="12" rx="2" fill="#FFD23F"/>`,
        motion: { rotation: { propMove: 10 } },
      }),
    ],
    pose: { rightHand: CUP_LOWERED, leftHand: [134, 312] },
    start: [{ ms: 500, holdMs: 500, face: 'pleased', gazeY: 0.9 }],
    loop: [
      {
        ms: 500,
        holdMs: 800,
        face: 'blowing',
        gazeY: 0.6,
        rightHand: [246, 320],
      },
      {
        ms: 500,
        holdMs: 1000,
        face: 'content',
        rightHand: 'chin',
        propMove: 1,
        stretch: 1.02,
      },
      {
        ms: 600,
        holdMs: 900,
        face: 'relieved',
        browWeight: 0,
        blush: 1,
        stretch: 0.96,
        spread: 0.4,
      },
      { ms: 500, holdMs: 900, face: 'serene' },
    ],
    end: [
      {
        ms: 500,
        holdMs: 900,
        face: 'content',
        rightHand: [300, 324],
        leftHand: 'chest',
        hearts: 1,
      },
    ],
  },
};
