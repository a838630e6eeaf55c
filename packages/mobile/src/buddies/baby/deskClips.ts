// Baby at the desk: it slaps the keys, and watches the tests from its shell.

import type { Layer } from '../../animation/layer';
import type { StateClips } from '../sharedClips';
import {
  BOOK,
  BROKEN_LAPTOP,
  CONFETTI,
  LAPTOP,
  TEST_FLASK,
  THOUGHT_BUBBLE,
} from '../sharedClips/deskProps';
import { SHELL_RIM } from './art';

const KEY_SLAP = [
  { ms: 200, hands: [100, 276], sink: -0.06 },
  { ms: 150, hands: [124, 326], sink: 0.06 },
] as const;
const WING_FLAP = [
  { ms: 140, sink: -0.75, hands: [88, 150] },
  { ms: 140, sink: -0.75, hands: [86, 204] },
] as const;

/** Rotates about the body's pivot, so that the wings stay on its covers. */
const ROCKING_BOOK: Layer[] = [
  {
    pivot: [200, 318],
    motion: { rotation: { bodyRotation: 1 } },
    children: BOOK,
  },
];

export const deskClips = {
  thinking: {
    props: THOUGHT_BUBBLE,
    start: [{ ms: 400, face: 'thinking' }],
    loop: [
      { ms: 400, holdMs: 1100, face: 'thinking', lean: -11, rightHand: 'chin' },
      { ms: 450, face: 'curious', gazeY: -0.6, lean: 9, leftHand: [122, 152] },
      { ms: 170, gazeY: -0.6, lean: 9, leftHand: [138, 138] },
      { ms: 170, gazeY: -0.6, lean: 9, leftHand: [122, 152] },
      {
        ms: 170,
        holdMs: 900,
        gazeY: -0.6,
        lean: 9,
        leftHand: [138, 138],
        special: 1,
      },
    ],
  },
  typing: {
    props: LAPTOP,
    pose: { gazeY: 0.6, gazeWander: 0.7 },
    start: [{ ms: 300, face: 'happy', hands: [124, 322] }],
    loop: [
      ...KEY_SLAP,
      ...KEY_SLAP,
      ...KEY_SLAP,
      { ms: 300, holdMs: 500, face: 'curious', hands: [124, 322], sink: -0.15 },
      {
        ms: 130,
        holdMs: 80,
        face: 'content',
        hands: [124, 322],
        gazeY: 1,
        sink: 0.3,
      },
      { ms: 250, holdMs: 250, face: 'pleased', hands: [124, 322] },
    ],
  },
  reading: {
    props: ROCKING_BOOK,
    pose: { hands: [124, 322] },
    start: [{ ms: 350, face: 'reading', gazeX: -0.7, lean: -7 }],
    loop: [
      { ms: 1300, gazeX: 0.7, lean: 7 },
      { ms: 450, gazeX: -0.7, lean: -7 },
      { ms: 1400, gazeX: 0.7, lean: 7 },
      { ms: 350, face: 'expectant', gazeY: 0.6, rightHand: [268, 292] },
      { ms: 500, face: 'reading', gazeX: -0.5 },
      { ms: 1300, face: 'curious', gazeX: 0.5, gazeY: 1, sink: 0.3 },
      { ms: 150, holdMs: 600, face: 'thrilled', sink: -0.25, special: 1 },
      { ms: 280, face: 'laughing', lean: 6 },
      { ms: 280, lean: -6 },
      { ms: 280, holdMs: 260, face: 'giggling' },
      { ms: 350, face: 'happy', gazeY: 0.6, rightHand: [268, 292] },
      { ms: 500, face: 'reading', gazeX: -0.7, lean: -7 },
    ],
  },
  testing: {
    props: TEST_FLASK,
    pose: { x: -14, gazeX: 0.9, hands: SHELL_RIM },
    start: [{ ms: 300, face: 'worried', sweat: 1 }],
    loop: [
      { ms: 900, holdMs: 900, face: 'curious', gazeY: 0.5, lean: 10 },
      { ms: 150, holdMs: 600, face: 'bracing', gazeX: 0, sink: 0.8, lean: -5 },
      { ms: 700, holdMs: 1600, face: 'worried', sink: 0.42, sweat: 1 },
    ],
  },
  error: {
    props: BROKEN_LAPTOP,
    start: [
      {
        ms: 100,
        holdMs: 700,
        face: 'startled',
        hands: 'raised',
        sink: -0.3,
        special: 1,
        shock: 1,
      },
      {
        ms: 180,
        holdMs: 1100,
        face: 'bracing',
        hands: SHELL_RIM,
        sink: 1,
        particles: 1,
      },
      {
        ms: 800,
        holdMs: 1500,
        face: 'pleading',
        hands: SHELL_RIM,
        sink: 0.3,
        spread: 0.9,
      },
    ],
  },
  done: {
    props: CONFETTI,
    start: [
      { ms: 250, holdMs: 300, face: 'thrilled', sink: 0.3, hands: SHELL_RIM },
      { ms: 140, face: 'beaming', sink: -0.6, hands: 'waving' },
      ...WING_FLAP,
      ...WING_FLAP,
      ...WING_FLAP,
      ...WING_FLAP,
      { ms: 260, face: 'laughing', hands: 'out', lean: 9 },
      { ms: 300, hands: 'out', lean: -9 },
      { ms: 300, holdMs: 400, hands: 'out' },
      {
        ms: 300,
        holdMs: 1000,
        face: 'winking',
        rightHand: 'raised',
        special: 1,
        sparkles: 1,
      },
    ],
  },
} satisfies Partial<StateClips>;
