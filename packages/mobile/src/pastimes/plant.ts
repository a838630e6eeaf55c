// Watering a plant. `propMove` pours, and `propProgress` opens the flower.

import { createStream } from '../buddies/art/effects';
import { attachToHand } from '../buddies/art/heldProp';
import { createSprite, drawStroke } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const petals = [0, 60, 120, 180, 240, 300].map(
  angle =>
    `<ellipse transform="rotate(${angle})" cy="-14" rx="8" ry="11" fill="#FF6F9C"/>`
);
const drops = [0, 8, -6, 4].map(offset =>
  createSprite(
    [386 + offset, 246],
    7,
    '<ellipse rx="3.5" ry="6" fill="#7FD6FF"/>'
  )
);
const WATERING = {
  x: -22,
  zoom: 0.95,
  gazeX: 1,
  rightHand: [342, 209],
} as const;

export const plant: Pastime = {
  id: 'plant',
  name: 'Watering a plant',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [
      {
        bounds: [330, 280, 84, 100],
        svg: `${drawStroke('M372 342Q368 314 372 288', '#35A85B', 6)}
          <path d="M370 332C350 334 334 322 332 304C354 302 368 314 370 332ZM372 326C374 308 390 300 411 302C408 320 392 329 372 326Z" fill="#4ADE80"/>
          <path d="M345 348H399L393 378H351Z" fill="#C8643C"/><rect x="339" y="336" width="66" height="16" rx="5" fill="#E07B4F"/>`,
      },
      {
        ...createSprite(
          [372, 286],
          27,
          `${petals.join('')}<circle r="8" fill="#FFD23F"/>`
        ),
        motion: {
          scale: { base: 0.55, propProgress: 0.65 },
          rotation: { propProgress: 60 },
        },
      },
      {
        motion: { opacity: { base: -1.5, propMove: 2.5 } },
        children: createStream(drops, 700, [-12, 38]),
      },
      attachToHand('right', {
        bounds: [-8, -44, 100, 72],
        svg: `${drawStroke('M16-22C-6-24-8 10 16 10', '#2F9BB5', 6)}${drawStroke('M50 12L78-24', '#2F9BB5', 9)}
          ${drawStroke('M72-34L86-22', '#8FE3F2', 8)}<path d="M16-28H52L56 20Q56 25 51 25H17Q12 25 12 20Z" fill="#46C2DB"/>`,
        motion: { rotation: { base: -8, propMove: 48 } },
      }),
    ],
    pose: WATERING,
    start: [{ ms: 600, holdMs: 500, face: 'curious', gazeY: 0.6 }],
    loop: [
      { ms: 500, holdMs: 1700, face: 'pleased', propMove: 1, gazeY: 0.3 },
      {
        ms: 500,
        holdMs: 1100,
        face: 'expectant',
        gazeY: 0.7,
        propProgress: 0.2,
        stretch: 0.97,
      },
    ],
    end: [
      {
        ...WATERING,
        ms: 500,
        holdMs: 500,
        face: 'amazed',
        gazeY: 0.4,
        propProgress: 1,
      },
      {
        ...WATERING,
        ms: 300,
        holdMs: 900,
        face: 'loving',
        propProgress: 1,
        leftHand: 'cheek',
      },
    ],
  },
};
