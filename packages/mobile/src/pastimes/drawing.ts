// Drawing at an easel. `propProgress` adds the colours.

import { attachToHand } from '../buddies/art/heldProp';
import { drawStroke } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const HOUSE_PATH = 'M338 286V258H374V286ZM332 258L356 236L380 258Z';
const AT_EASEL = { x: -22, zoom: 0.94, gazeX: 1 };

export const drawing: Pastime = {
  id: 'drawing',
  name: 'Drawing a picture',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [
      {
        bounds: [308, 166, 112, 202],
        svg: `${drawStroke('M360 172L326 362M368 172L402 362', '#B98A5A', 8)}
          <rect x="316" y="190" width="96" height="110" rx="4" fill="#FFFDF7"/>
          <rect x="310" y="298" width="108" height="10" rx="4" fill="#D2A36F"/>`,
      },
      {
        bounds: [320, 196, 90, 100],
        svg: `<path d="M322 280Q364 268 406 280V294H322Z" fill="#7ADB8F"/>
          <path d="M338 286V258H374V286Z" fill="#8FC7FF"/><path d="M332 258L356 236L380 258Z" fill="#F0524F"/>
          <circle cx="390" cy="214" r="10" fill="#FFD23F"/>`,
        motion: { opacity: { base: 0.3, propProgress: 0.7 } },
      },
      {
        bounds: [328, 200, 76, 90],
        svg: `${drawStroke(`${HOUSE_PATH}M351 286V271H361V286`, '#545C73', 3)}
          <circle cx="390" cy="214" r="10" fill="none" stroke="#F2AE2B" stroke-width="3"/>`,
      },
      attachToHand('right', {
        bounds: [-32, -9, 90, 18],
        svg: `<rect x="-30" y="-7" width="14" height="14" rx="4" fill="#FF8FB8"/><path d="M-20-7H38V7H-20Z" fill="#FF9433"/>
          <path d="M38-7L56 0L38 7Z" fill="#E4CBAB"/><path d="M49-3L56 0L49 3Z" fill="#2B2230"/>`,
        motion: { rotation: { base: -32 } },
      }),
    ],
    pose: AT_EASEL,
    start: [{ ms: 600, holdMs: 600, face: 'thinking', rightHand: [322, 300] }],
    loop: [
      { ms: 300, face: 'focused', rightHand: [338, 296] },
      { ms: 200, rightHand: [352, 284], tongueOut: 0.5 },
      { ms: 200, rightHand: [336, 288], tongueOut: 0.5 },
      { ms: 200, rightHand: [350, 272], tongueOut: 0.5 },
      { ms: 200, rightHand: [334, 274], tongueOut: 0.5 },
      { ms: 300, rightHand: [356, 252], lean: 2 },
      {
        ms: 500,
        holdMs: 900,
        face: 'curious',
        rightHand: [322, 300],
        leftHand: 'chest',
        lean: -4,
      },
    ],
    end: [
      {
        ...AT_EASEL,
        ms: 400,
        holdMs: 300,
        face: 'happy',
        rightHand: [346, 280],
        propProgress: 1,
      },
      {
        ...AT_EASEL,
        ms: 400,
        holdMs: 1000,
        face: 'proud',
        gazeX: 0,
        rightHand: [270, 322],
        propProgress: 1,
        sparkles: 1,
      },
    ],
  },
};
