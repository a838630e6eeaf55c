// Knitting a scarf. `propMove` clicks the needles; `propProgress` lengthens it.

import { attachToHand } from '../buddies/art/heldProp';
import { createSprite, drawStroke } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const WOOL_COLOR = '#E8505B';

function createNeedle(side: 'left' | 'right') {
  const direction = side === 'left' ? 1 : -1;
  return attachToHand(side, {
    bounds: [-8, -78, 16, 122],
    svg: `${drawStroke('M0 34V-74', '#6B7490', 5)}<circle cy="36" r="7" fill="#4F8BFF"/>`,
    motion: { rotation: { base: direction * 74, propMove: 8 } },
  });
}

export const knitting: Pastime = {
  id: 'knitting',
  name: 'Knitting a scarf',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [
      {
        bounds: [216, 300, 134, 78],
        svg: drawStroke('M222 306C250 380 300 380 344 362', WOOL_COLOR, 3),
      },
      {
        ...createSprite(
          [358, 340],
          30,
          `<circle r="28" fill="${WOOL_COLOR}"/>${drawStroke('M-24-10Q0-14 18 18M-16-21Q10-18 25 8M-26 4Q-8 0 6 25M-3-26Q16-22 26-6', '#A82F3B', 2.5)}`
        ),
        motion: { rotation: { propMove: 9 } },
      },
      {
        bounds: [170, 300, 60, 94],
        svg: `<rect x="173" y="302" width="54" height="76" rx="5" fill="${WOOL_COLOR}"/>
          <path d="M173 322H227M173 344H227M173 366H227" stroke="#FFF1DC" stroke-width="9"/>
          ${drawStroke('M178 378v12M189 378v12M200 378v12M211 378v12M222 378v12', WOOL_COLOR, 4)}`,
        pivot: [200, 302],
        motion: {
          rotation: { propMove: 3 },
          scaleY: { base: 0.5, propProgress: 0.65 },
        },
      },
      createNeedle('left'),
      createNeedle('right'),
    ],
    pose: { propProgress: 0.7, hands: [152, 324] },
    start: [
      { ms: 500, face: 'pleased', gazeY: 0.8, propProgress: 0 },
      { ms: 900, face: 'reading' },
    ],
    loop: [
      { ms: 280, face: 'reading', propMove: 1, leftHand: [156, 318] },
      { ms: 280, propMove: -1, rightHand: [244, 318] },
      { ms: 280, propMove: 1, leftHand: [156, 318] },
      { ms: 280, propMove: -1, rightHand: [244, 318] },
      { ms: 400, holdMs: 400, face: 'content', rightHand: [262, 316], lean: 2 },
    ],
    end: [
      {
        ms: 500,
        holdMs: 1100,
        face: 'beaming',
        hands: [144, 322],
        propProgress: 1,
        sparkles: 1,
      },
    ],
  },
};
