// Stacking toy blocks. `propProgress` lifts the top one; `propMove` wobbles them.

import type { Layer } from '../animation/layer';
import { createSprite, drawStroke } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const LETTER_PATHS = {
  a: 'M-10 12L0-12L10 12M-6 4H6',
  b: 'M-7 0H2A6 6 0 0 0 2-12H-7V12H3A6 6 0 0 0 3 0',
  c: 'M8-8A12 12 0 1 0 8 8',
};
const AT_TOWER = { x: -22, zoom: 0.96, gazeX: 1 };

function createBlock(
  x: number,
  y: number,
  color: string,
  letterPath: string
): Layer {
  const svg = `<rect x="-25" y="-25" width="50" height="50" rx="7" fill="${color}"/>${drawStroke(letterPath, '#FFFFFF', 5)}`;
  return {
    ...createSprite([x, y], 26, svg),
    pivot: [x, y + 25],
    motion: { rotation: { propMove: 3.5 } },
  };
}

const topBlock: Layer = {
  ...createBlock(358, 238, '#F0524F', LETTER_PATHS.a),
  motion: {
    rotation: { propMove: 4 },
    x: { propProgress: -10 },
    y: { propProgress: -52 },
  },
};

export const blocks: Pastime = {
  id: 'blocks',
  name: 'Stacking blocks',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [
      {
        ...createBlock(360, 338, '#35A85B', LETTER_PATHS.c),
        children: [
          {
            ...createBlock(366, 288, '#4F8BFF', LETTER_PATHS.b),
            children: [topBlock],
          },
        ],
      },
    ],
    pose: AT_TOWER,
    start: [{ ms: 600, holdMs: 300, face: 'curious', gazeY: 0.4 }],
    loop: [
      { ms: 400, holdMs: 100, face: 'focused', rightHand: [348, 240] },
      {
        ms: 500,
        holdMs: 400,
        rightHand: [338, 186],
        propProgress: 1,
        gazeY: -0.4,
      },
      { ms: 1000, holdMs: 150, rightHand: [348, 240], tongueOut: 0.6 },
      { ms: 240, face: 'surprised', hands: 'cheek', propMove: 1 },
      { ms: 280, hands: 'cheek', propMove: -0.8 },
      { ms: 280, face: 'peeking', wink: -1, hands: 'cheek', propMove: 0.5 },
      { ms: 350, holdMs: 700, face: 'relieved' },
    ],
    end: [
      {
        ...AT_TOWER,
        ms: 350,
        holdMs: 1100,
        face: 'beaming',
        gazeX: 0,
        hands: 'raised',
        sparkles: 1,
      },
    ],
  },
};
