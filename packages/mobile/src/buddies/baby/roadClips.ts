// Baby between reactions: it plays at driving, and cannot sit still at a red light.

import type { ClipSet } from '../clipTypes';
import type { StateClips } from '../sharedClips';
import { ROAD_CLIPS } from '../sharedClips/roadClips';

export const roadClips = {
  rough: {
    pose: { sink: 0.3, spread: 0.4 },
    start: [{ ms: 350, face: 'tense' }],
    loop: [
      { ms: 500, holdMs: 2000, face: 'tense', gazeWander: 0.6 },
      { ms: 500, holdMs: 1200, face: 'peeking', sink: 0.4 },
    ],
  },
  stopped: {
    pose: { gazeWander: 0.6 },
    start: [{ ms: 400, holdMs: 1000, face: 'neutral' }],
    loop: [
      {
        ms: 300,
        holdMs: 1100,
        face: 'curious',
        gazeX: -1,
        lean: -8,
        sink: -0.25,
      },
      {
        ms: 400,
        holdMs: 1100,
        face: 'amazed',
        gazeX: 1,
        gazeY: 0,
        lean: 8,
        sink: -0.25,
      },
      { ms: 300, holdMs: 1800, face: 'neutral' },
      { ms: 250, face: 'determined', steer: 34, lean: 4 },
      { ms: 280, steer: -34, lean: -4 },
      { ms: 280, steer: 34, lean: 4 },
      { ms: 280, holdMs: 1100, face: 'curious', gazeY: 1, question: 1 },
      { ms: 400, holdMs: 2000, face: 'neutral' },
      {
        ms: 400,
        holdMs: 1500,
        face: 'expectant',
        gazeY: -1,
        sink: -0.3,
        special: 1,
      },
      {
        ms: 1100,
        holdMs: 1200,
        face: 'cool',
        mouthSlant: 0,
        sink: 0.4,
        spread: 0.7,
      },
      { ms: 200, holdMs: 600, face: 'happy' },
      { ms: 500, holdMs: 3600, face: 'neutral' },
    ],
  },
  tunnel: { ...ROAD_CLIPS.tunnel, pose: { sink: 0.32 } },
  arriving: {
    start: [
      { ms: 350, holdMs: 250, face: 'expectant', sink: 0.35 },
      {
        ms: 160,
        holdMs: 150,
        face: 'beaming',
        sink: -0.75,
        hands: [88, 150],
        sparkles: 1,
      },
      { ms: 140, sink: -0.75, hands: [86, 200], sparkles: 1 },
      { ms: 140, holdMs: 100, sink: -0.75, hands: [88, 150], sparkles: 1 },
      { ms: 220, holdMs: 500, face: 'laughing', hands: 'out', particles: 1 },
      { ms: 300, holdMs: 500, face: 'pleased' },
    ],
  },
} satisfies Partial<StateClips>;

export const cruiseFidgets: ClipSet = {
  pretendToRace: {
    pose: { sink: 0.14 },
    start: [
      { ms: 400, face: 'determined', steer: 12 },
      { ms: 380, steer: -12, mouthOpen: 0.2 },
      { ms: 380, steer: 10 },
      { ms: 350, holdMs: 350, face: 'pleased', sink: 0 },
    ],
  },
  blowTuft: {
    start: [
      {
        ms: 500,
        holdMs: 450,
        face: 'curious',
        gazeY: -1,
        gazeX: -0.3,
        spread: 0.9,
      },
      {
        ms: 200,
        holdMs: 250,
        face: 'blowing',
        gazeY: -0.8,
        special: 1,
        blush: 0.8,
      },
      { ms: 350, holdMs: 350, face: 'pleased' },
    ],
  },
  snuggleIntoShell: {
    start: [
      { ms: 500, face: 'content', sink: 0.22, lean: 2 },
      { ms: 420, holdMs: 350, sink: 0.26, lean: -2 },
      { ms: 500, holdMs: 200, face: 'pleased' },
    ],
  },
  standOnTiptoe: {
    pose: { sink: -0.22 },
    start: [
      { ms: 550, holdMs: 350, face: 'expectant', gazeX: 0.6 },
      { ms: 450, holdMs: 350, gazeX: -0.6 },
      { ms: 400, holdMs: 250, face: 'neutral', sink: 0 },
    ],
  },
};
