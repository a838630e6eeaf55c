// Solving a puzzle cube. `propMove` tilts it, and `propProgress` solves it.

import { createSprite } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const COLORS = [
  '#FFD23F',
  '#F0524F',
  '#4F8BFF',
  '#4ADE80',
  '#FFFFFF',
  '#FF9433',
];
/** Map a 3 by 3 grid to the top, left and right faces. */
const FACE_MATRICES = [
  '15 8 -15 8 0 -48',
  '15 8 0 17 -45 -24',
  '15 -8 0 17 0 0',
];

function createCube(
  getColorIndex: (faceIndex: number, tileIndex: number) => number
) {
  const faces = FACE_MATRICES.map((matrix, faceIndex) => {
    const tiles = Array.from({ length: 9 }, (_, tileIndex) => {
      const color = COLORS[getColorIndex(faceIndex, tileIndex) % COLORS.length];
      return `<rect x="${(tileIndex % 3) + 0.07}" y="${Math.floor(tileIndex / 3) + 0.07}" width="0.86" height="0.86" fill="${color}"/>`;
    });
    return `<g transform="matrix(${matrix})">${tiles.join('')}</g>`;
  });
  const casing =
    '<path d="M0-48L45-24V27L0 51L-45 27V-24Z" fill="#14161E" stroke="#14161E" stroke-width="4" stroke-linejoin="round"/>';
  return createSprite([200, 340], 55, casing + faces.join(''));
}

export const puzzleCube: Pastime = {
  id: 'puzzleCube',
  name: 'Solving a cube',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [
      {
        ...createCube((face, tile) => face + tile * tile + (tile >> 1)),
        motion: { rotation: { propMove: 22 } },
        children: [
          {
            ...createCube((face, tile) => 2 * face + 5 * tile + (tile >> 2)),
            motion: { opacity: { propMove: 3 } },
          },
          {
            ...createCube(face => face),
            motion: { opacity: { propProgress: 1.2 } },
          },
        ],
      },
    ],
    pose: { gazeY: 0.7 },
    start: [{ ms: 500, holdMs: 600, face: 'curious', hands: [146, 328] }],
    loop: [
      {
        ms: 220,
        holdMs: 260,
        face: 'focused',
        propMove: 1,
        leftHand: [148, 310],
        rightHand: [250, 346],
      },
      {
        ms: 220,
        holdMs: 260,
        propMove: -1,
        leftHand: [150, 346],
        rightHand: [252, 310],
      },
      {
        ms: 220,
        holdMs: 260,
        propMove: 1,
        leftHand: [148, 310],
        rightHand: [250, 346],
        tongueOut: 0.5,
      },
      {
        ms: 400,
        holdMs: 900,
        face: 'thinking',
        gazeX: 0,
        leftHand: [146, 328],
        rightHand: 'cheek',
        lean: 3,
        question: 1,
      },
    ],
    end: [
      {
        ms: 220,
        holdMs: 150,
        face: 'determined',
        gazeY: 0.7,
        propMove: -1,
        hands: [146, 328],
      },
      {
        ms: 200,
        holdMs: 500,
        face: 'amazed',
        gazeY: 0.7,
        propProgress: 1,
        hands: [146, 328],
      },
      {
        ms: 250,
        holdMs: 900,
        face: 'beaming',
        propProgress: 1,
        hands: 'raised',
        sparkles: 1,
      },
    ],
  },
};
