// Looking at the night sky through a telescope, which `propMove` raises.

import type { Point } from '../animation/stage';
import { createTwinkle } from '../buddies/art/effects';
import { createSprite, drawStroke } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const STAR_CENTERS: Point[] = [
  [396, 84],
  [330, 36],
  [110, 10],
  [16, 130],
  [268, -8],
  [392, 4],
];
const AT_TELESCOPE = { x: -22, zoom: 0.95, gazeX: 1 };

export const stargazing: Pastime = {
  id: 'stargazing',
  name: 'Stargazing',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [
      createSprite(
        [40, 44],
        32,
        '<path d="M8-29A30 30 0 1 0 28 12A24 24 0 0 1 8-29Z" fill="#FFF0C9"/>'
      ),
      ...STAR_CENTERS.map((center, index) =>
        createTwinkle(center, 13 - index, index * 0.37, 2400)
      ),
      {
        bounds: [302, 200, 88, 168],
        svg: drawStroke(
          'M344 208L310 362M344 208L382 362M344 208V350',
          '#B98A5A',
          7
        ),
      },
      {
        bounds: [262, 180, 156, 48],
        svg: `<rect x="264" y="196" width="34" height="16" rx="3" fill="#F2AE2B"/>
          <rect x="292" y="190" width="50" height="28" rx="4" fill="#3559B8"/>
          <rect x="334" y="185" width="72" height="38" rx="5" fill="#4F7BE8"/>
          <rect x="400" y="182" width="15" height="44" rx="5" fill="#F2AE2B"/><circle cx="344" cy="206" r="6" fill="#FFD23F"/>`,
        pivot: [344, 206],
        motion: { rotation: { base: -22, propMove: -6 } },
      },
    ],
    pose: { ...AT_TELESCOPE, rightHand: [330, 244] },
    start: [{ ms: 600, holdMs: 700, face: 'amazed', gazeX: 0, gazeY: -1 }],
    loop: [
      {
        ms: 600,
        holdMs: 500,
        face: 'neutral',
        wink: -1,
        mouthWidth: 0.5,
        lean: 3,
      },
      {
        ms: 1100,
        holdMs: 400,
        wink: -1,
        mouthWidth: 0.5,
        lean: 3,
        propMove: 1,
        stretch: 0.96,
      },
      {
        ms: 400,
        holdMs: 1200,
        face: 'thrilled',
        gazeX: 0.5,
        gazeY: -1,
        lean: -4,
      },
    ],
    end: [
      {
        ...AT_TELESCOPE,
        ms: 500,
        holdMs: 1200,
        face: 'content',
        gazeX: -0.4,
        gazeY: -0.7,
        hands: 'chest',
        lean: -4,
      },
    ],
  },
};
