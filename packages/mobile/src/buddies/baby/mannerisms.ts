// How Baby fidgets, answers a touch and greets a drive.

import type { Mannerisms } from '../types';
import { SHELL_RIM } from './art';

export const mannerisms: Mannerisms = {
  fidgets: {
    rock: {
      pose: { hands: 'out' },
      start: [
        { ms: 300, face: 'happy', lean: 6 },
        { ms: 300, face: 'beaming', lean: -6 },
        { ms: 300, lean: 6 },
        { ms: 200, holdMs: 1000, face: 'giggling' },
      ],
    },
    practiseFlying: {
      start: [
        { ms: 320, holdMs: 150, face: 'determined', sink: 0.2 },
        { ms: 130, face: 'bracing', hands: 'raised', sink: -0.2 },
        { ms: 130, hands: 'out', sink: -0.3 },
        { ms: 130, hands: 'raised', sink: -0.4, particles: 1 },
        { ms: 130, hands: 'out', sink: -0.4, particles: 1 },
        { ms: 160, holdMs: 700, face: 'proud', particles: 1 },
      ],
    },
    hideAndSeek: {
      start: [
        { ms: 300, holdMs: 400, face: 'content', sink: 1, hands: SHELL_RIM },
        {
          ms: 350,
          holdMs: 500,
          face: 'neutral',
          sink: 0.65,
          gazeX: 0.8,
          hands: SHELL_RIM,
        },
        { ms: 130, holdMs: 600, face: 'beaming', hands: 'raised' },
      ],
    },
    peckShell: {
      start: [
        { ms: 350, holdMs: 350, face: 'curious', gazeY: 1 },
        { ms: 110, holdMs: 60, face: 'content', gazeY: 1, sink: 0.35 },
        { ms: 200, gazeY: 0.3 },
        { ms: 110, holdMs: 60, gazeY: 1, sink: 0.35 },
        { ms: 250, holdMs: 500, face: 'pleased' },
      ],
    },
    chirp: {
      pose: { notes: 1, hands: 'chest', gazeY: -0.6 },
      start: [
        { ms: 280, face: 'beaming', lean: 3, sink: -0.1 },
        { ms: 220, mouthOpen: 0.1 },
        { ms: 220, lean: -3, sink: -0.1 },
        { ms: 220, mouthOpen: 0.1 },
        { ms: 220, holdMs: 600, sink: -0.2, special: 1 },
      ],
    },
  },
  taps: {
    boo: {
      start: [
        {
          ms: 100,
          holdMs: 320,
          face: 'giggling',
          sink: 0.95,
          hands: SHELL_RIM,
        },
        {
          ms: 110,
          holdMs: 550,
          face: 'happy',
          sink: -0.2,
          hands: 'raised',
          sparkles: 1,
        },
      ],
    },
    topple: {
      start: [
        { ms: 80, holdMs: 160, face: 'amazed', lean: 14, hands: 'waving' },
        { ms: 80, holdMs: 1000, face: 'laughing', hands: 'out' },
      ],
    },
    flap: {
      start: [
        { ms: 120, face: 'cheeky', hands: 'raised', special: 1 },
        { ms: 130, hands: 'rest' },
        { ms: 130, hands: 'raised', lift: 10, particles: 1 },
        { ms: 160, holdMs: 500, face: 'beaming', particles: 1 },
      ],
    },
  },
  petted: {
    pose: { hearts: 1, spread: 0.6 },
    start: [{ ms: 220, face: 'giggling', sink: -0.15, hands: 'out' }],
    loop: [
      { ms: 520, lean: 5, sink: -0.22, hands: 'waving' },
      { ms: 520, lean: -5, sink: -0.1, hands: 'out' },
    ],
    end: [
      { ms: 220, face: 'pleading', hands: 'raised', mouthOpen: 0.4 },
      { ms: 180, hands: 'waving', sink: -0.2 },
      { ms: 180, hands: 'raised', mouthOpen: 0.4 },
      { ms: 180, holdMs: 500, face: 'expectant', hands: 'waving' },
    ],
  },
  greeting: {
    start: [
      { ms: 160, holdMs: 220, face: 'thrilled', hands: 'raised', sink: -0.35 },
      { ms: 220, holdMs: 120, face: 'beaming' },
      { ms: 180, steer: 24, lean: 3 },
      { ms: 220, steer: -24, lean: -3 },
      { ms: 240, holdMs: 300, face: 'happy' },
    ],
  },
};
