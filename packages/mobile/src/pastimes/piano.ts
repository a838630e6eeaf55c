// Playing a toy piano.

import { createStream, NOTE_SVG } from '../buddies/art/effects';
import { createSprite } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const whiteKeys = Array.from(
  { length: 12 },
  (_, index) =>
    `<rect x="${81 + 20 * index}" y="326" width="18" height="46" rx="3" fill="#FFFFFF"/>`
);
const blackKeys = [1, 2, 4, 5, 6, 8, 9, 11].map(
  index =>
    `<rect x="${74 + 20 * index}" y="324" width="12" height="29" rx="2" fill="#1B1D28"/>`
);

export const piano: Pastime = {
  id: 'piano',
  name: 'Playing piano',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [
      {
        bounds: [66, 314, 268, 88],
        svg: `<path d="M84 378h16l-3 22h-10zM300 378h16l-3 22h-10z" fill="#9E2F36"/>
          <rect x="68" y="316" width="264" height="66" rx="11" fill="#D9474F"/>
          ${whiteKeys.join('')}${blackKeys.join('')}`,
      },
      {
        motion: { opacity: { notes: 1 } },
        children: createStream(
          [
            createSprite([44, 290], 16, NOTE_SVG),
            createSprite([28, 300], 16, NOTE_SVG),
          ],
          2200,
          [-12, -100],
          14
        ),
      },
    ],
    pose: { notes: 1 },
    start: [
      { ms: 500, holdMs: 300, face: 'expectant', gazeY: 1, notes: 0 },
      {
        ms: 350,
        holdMs: 250,
        face: 'proud',
        hands: 'out',
        stretch: 1.04,
        notes: 0,
      },
    ],
    loop: [
      {
        ms: 260,
        face: 'reading',
        leftHand: [134, 322],
        rightHand: [240, 298],
        lean: -2,
      },
      { ms: 260, leftHand: [146, 300], rightHand: [234, 322] },
      { ms: 260, leftHand: [162, 322], rightHand: [256, 298] },
      { ms: 260, leftHand: [150, 300], rightHand: [276, 322], lean: 3 },
      { ms: 320, face: 'content', hands: [128, 294], stretch: 1.03 },
      { ms: 180, holdMs: 380, hands: [120, 322], stretch: 0.97, lean: -3 },
      { ms: 320, hands: [140, 294], stretch: 1.03 },
      { ms: 180, holdMs: 380, hands: [152, 322], stretch: 0.97, lean: 3 },
    ],
    end: [
      { ms: 300, holdMs: 400, face: 'beaming', hands: 'raised', sparkles: 1 },
      {
        ms: 450,
        holdMs: 450,
        face: 'content',
        gazeY: 1,
        stretch: 0.9,
        leftHand: 'chest',
        rightHand: 'out',
      },
    ],
  },
};
