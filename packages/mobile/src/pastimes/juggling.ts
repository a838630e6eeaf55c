// Juggling three balls in a circle. `propProgress` shows them.

import { createSprite, drawStroke } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const THROW_INTERVAL_MS = 700;

const balls = ['#F0524F', '#4ADE80', '#4F8BFF'].map((color, index) => ({
  ...createSprite(
    [200, 0],
    22,
    `<circle r="20" fill="${color}"/>${drawStroke('M-12-5A13 13 0 0 1-4-12', '#FFFFFF', 4)}`
  ),
  cycle: {
    periodMs: 3 * THROW_INTERVAL_MS,
    phase: index / 3,
    isSynced: true,
    x: [136, 190, 148, 54, -54, -148, -190, -136, 0, 136],
    y: [254, 136, 42, 2, 2, 42, 136, 254, 316, 254],
  },
}));

export const juggling: Pastime = {
  id: 'juggling',
  name: 'Juggling',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [{ motion: { opacity: { propProgress: 1 } }, children: balls }],
    pose: { propProgress: 1, gazeY: -0.9 },
    start: [
      {
        ms: 400,
        holdMs: 200,
        face: 'determined',
        gazeY: 0,
        hands: 'chest',
        propProgress: 0,
      },
      { ms: 250, hands: [66, 282], stretch: 0.95 },
    ],
    loop: [
      {
        ms: THROW_INTERVAL_MS / 2,
        face: 'expectant',
        leftHand: [62, 256],
        rightHand: [340, 240],
        gazeX: 0.4,
        lean: -1.5,
      },
      {
        ms: THROW_INTERVAL_MS / 2,
        leftHand: [76, 290],
        rightHand: [332, 286],
        gazeX: -0.4,
        lean: 1.5,
      },
    ],
    end: [
      { ms: 300, holdMs: 500, face: 'beaming', hands: 'waving', sparkles: 1 },
      {
        ms: 400,
        holdMs: 400,
        face: 'content',
        gazeY: 1,
        stretch: 0.9,
        hands: 'out',
      },
    ],
  },
};
