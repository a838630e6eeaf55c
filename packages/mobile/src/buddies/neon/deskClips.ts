// Neon at the desk: it computes, inspects, and glitches on an error.

import type { Layer } from '../../animation/layer';
import { createSprite } from '../art/svgParts';
import type { StateClips } from '../sharedClips';
import {
  BOOK,
  BROKEN_LAPTOP,
  CONFETTI,
  QUESTION_SIGN,
  TEST_FLASK,
} from '../sharedClips/deskProps';
import { LED_COLOR } from './art';

const spinnerDots = Array.from(
  { length: 8 },
  (_, index) =>
    `<circle transform="rotate(${45 * index})" cy="-24" r="${3 + 0.45 * index}" fill="${LED_COLOR}" opacity="${(index + 2) / 9}"/>`
);

const SPINNER: Layer[] = [
  {
    ...createSprite([200, 54], 32, spinnerDots.join('')),
    cycle: { periodMs: 1600, rotation: [0, 360] },
  },
];

const LINE_START = { gazeX: -0.9, x: -6, sway: -0.7 };
const LINE_END = { gazeX: 0.9, x: 6, sway: 0.7 };

export const deskClips = {
  thinking: {
    props: SPINNER,
    pose: { hands: 'chest' },
    start: [{ ms: 400, face: 'thinking' }],
    loop: [
      { ms: 500, holdMs: 1200, face: 'thinking', lean: 4, sway: 0.6 },
      { ms: 500, holdMs: 1200, gazeX: -0.6, wink: 0.5, lean: -4, sway: -0.6 },
      { ms: 500, holdMs: 900, face: 'focused', eyeOpen: 0, eyeArc: 0, lift: 5 },
    ],
  },
  reading: {
    props: BOOK,
    pose: { hands: [122, 328] },
    start: [{ ...LINE_START, ms: 400, face: 'reading' }],
    loop: [
      { ...LINE_END, ms: 950 },
      { ...LINE_START, ms: 350, gazeY: 0.9 },
      { ...LINE_END, ms: 950, gazeY: 0.9 },
      { ms: 450, holdMs: 450, face: 'content', spread: 0.5 },
      { ms: 350, face: 'cool', gazeY: 0.6, rightHand: [268, 292] },
      { ...LINE_START, ms: 500, face: 'reading' },
    ],
  },
  testing: {
    props: TEST_FLASK,
    pose: { x: -22, zoom: 0.95, gazeX: 0.9, gazeY: 0.6, hands: 'chest' },
    start: [{ ms: 400, face: 'worried' }],
    loop: [
      { ms: 700, holdMs: 1300, face: 'curious', lean: 6 },
      { ms: 900, holdMs: 500, gazeY: -0.4, lean: 3 },
      {
        ms: 500,
        holdMs: 1500,
        face: 'worried',
        gazeX: 0,
        gazeY: 0,
        sweat: 1,
        spread: 0.4,
      },
    ],
  },
  waiting_approval: {
    props: QUESTION_SIGN,
    // The sign is held beside the fin, which the shared clip would cover.
    pose: {
      x: -22,
      zoom: 0.95,
      lean: -4,
      sway: -0.8,
      leftHand: 'chest',
      rightHand: [370, 272],
      propMove: 0.45,
    },
    start: [{ ms: 260, holdMs: 600, face: 'worried' }],
    loop: [
      { ms: 600, lift: 10 },
      { ms: 600, lean: -6 },
      { ms: 600, holdMs: 900, face: 'pleading', lift: 10 },
      { ms: 600, face: 'worried', gazeX: 0.7, gazeY: -0.5 },
    ],
  },
  error: {
    props: BROKEN_LAPTOP,
    start: [
      {
        ms: 120,
        holdMs: 600,
        face: 'surprised',
        browWeight: 0,
        shock: 1,
        spread: -0.4,
      },
      { ms: 150, holdMs: 900, face: 'dizzy', special: 1, lean: 5 },
      { ms: 300, holdMs: 500, face: 'asleep', eyeArc: 0, lift: -8, spread: 1 },
      {
        ms: 500,
        holdMs: 1300,
        face: 'sad',
        hands: [118, 330],
        spread: 0.7,
        sweat: 1,
      },
    ],
  },
  done: {
    props: CONFETTI,
    start: [
      { ms: 250, holdMs: 400, face: 'thrilled', spread: -0.4 },
      {
        ms: 700,
        face: 'content',
        hands: 'out',
        lift: 28,
        lean: -7,
        x: -10,
        spread: 0.6,
      },
      { ms: 900, hands: 'out', lift: 28, lean: 7, x: 10, spread: 0.6 },
      { ms: 600, holdMs: 300, face: 'cool' },
      {
        ms: 250,
        holdMs: 1000,
        face: 'winking',
        rightHand: 'raised',
        lean: -4,
        sparkles: 1,
      },
    ],
  },
} satisfies Partial<StateClips>;
