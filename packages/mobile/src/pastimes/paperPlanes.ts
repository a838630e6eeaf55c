// Throwing a paper plane, which loops overhead and comes back.

import { createSprite } from '../buddies/art/svgParts';
import { PASTIME_IDLE_SEC } from '../config/pet';
import type { Pastime } from './types';

const PLANE_SVG = `<path d="M44 0L-30 22L-22 3Z" fill="#8FA3CF"/>
  <path d="M44 0L-38-24L-24-1Z" fill="#FFFFFF"/><path d="M44 0L-42 12L-22 1Z" fill="#DCE6FF"/>`;
const THROWING_HAND = [352, 272] as const;
/** In step with the start of the plane's cycle. */
const THROW = [
  {
    ms: 380,
    face: 'determined',
    gazeX: 0.8,
    gazeY: -0.4,
    rightHand: [346, 286],
    lean: -3,
  },
  {
    ms: 400,
    holdMs: 200,
    face: 'happy',
    gazeX: 1,
    gazeY: -0.7,
    rightHand: [346, 212],
    lean: 3,
  },
] as const;

export const paperPlanes: Pastime = {
  id: 'paperPlanes',
  name: 'Flying paper planes',
  minIdleSec: PASTIME_IDLE_SEC,
  clip: {
    props: [
      createSprite(
        [52, 356],
        46,
        `<g transform="rotate(-12) scale(-0.85 0.85)">${PLANE_SVG}</g>`
      ),
      {
        ...createSprite([364, 248], 46, PLANE_SVG),
        cycle: {
          periodMs: 4400,
          isSynced: true,
          x: [0, -6, 20, 8, -68, -192, -308, -350, -292, -178, -54, 0],
          y: [0, 10, -58, -152, -220, -240, -200, -68, 64, 116, 86, 0],
          rotation: [
            -40, -40, -70, -112, -152, -188, -232, -272, -312, -358, -394, -400,
          ],
        },
      },
    ],
    start: [
      {
        ms: 500,
        holdMs: 600,
        face: 'pleased',
        gazeX: 1,
        rightHand: THROWING_HAND,
      },
    ],
    loop: [
      ...THROW,
      { ms: 1400, face: 'amazed', gazeX: -0.8, gazeY: -1, lean: -2 },
      { ms: 800, gazeX: -1, gazeY: 0.5, lean: -3 },
      {
        ms: 900,
        holdMs: 320,
        face: 'happy',
        gazeX: 1,
        gazeY: 0.4,
        rightHand: THROWING_HAND,
      },
    ],
    end: [
      ...THROW,
      { ms: 350, holdMs: 300, face: 'beaming', rightHand: 'raised' },
    ],
  },
};
