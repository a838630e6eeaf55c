// Neon stays composed: it banks, narrows its eyes and sweeps its fins back.

import type { ReactionClips } from '../types';

export const fullReactions: ReactionClips = {
  turn: {
    bank: {
      pose: { swooshLeft: 1 },
      start: [
        {
          ms: 160,
          holdMs: 450,
          face: 'focused',
          eyeOpen: 0.3,
          lean: 5,
          lift: 5,
        },
      ],
      end: [
        { ms: 380, face: 'watchful' },
        { ms: 250, holdMs: 450, face: 'cool' },
      ],
    },
    oneHanded: {
      pose: { swooshLeft: 1, leftHand: 'rest' },
      start: [{ ms: 200, holdMs: 450, face: 'cool', lean: 4, sway: 0.5 }],
      end: [
        { ms: 320, face: 'cool' },
        { ms: 180, holdMs: 450, face: 'winking', mouthOpen: 0 },
      ],
    },
    trackApex: {
      pose: { swooshLeft: 1, lean: 4, browWeight: 0 },
      start: [
        { ms: 150, holdMs: 350, face: 'determined', mouthOpen: 0, wink: 0.6 },
      ],
      loop: [
        { ms: 500, gazeX: -0.4, mouthOpen: 0, wink: 0.6, sway: 0.5 },
        { ms: 500, gazeX: 0.2, mouthOpen: 0, wink: 0.6 },
      ],
      end: [
        { ms: 300, face: 'content', gazeY: 0.6, lift: -4 },
        { ms: 300, holdMs: 300, face: 'neutral' },
      ],
    },
  },
  brake: {
    slowBlink: {
      pose: { shock: 1, zoom: 1.05, spread: -0.4 },
      start: [
        { ms: 110, holdMs: 500, face: 'surprised', browWeight: 0, eyeWhite: 1 },
      ],
      end: [
        { ms: 450, holdMs: 250, face: 'asleep', gazeY: 0 },
        { ms: 450, holdMs: 200, face: 'watchful' },
      ],
    },
    airBrakes: {
      pose: { shock: 1, zoom: 1.06, hands: [118, 312], spread: -0.6 },
      start: [{ ms: 120, holdMs: 500, face: 'startled', mouthOpen: 0.4 }],
      end: [
        { ms: 350, holdMs: 450, face: 'relieved', dust: 0.8, lift: -5 },
        { ms: 350, face: 'watchful' },
      ],
    },
    recalculate: {
      pose: { shock: 1, zoom: 1.05, sweat: 1, spread: -0.5 },
      start: [
        {
          ms: 110,
          holdMs: 500,
          face: 'startled',
          mouthOpen: 0,
          mouthWidth: 1.2,
        },
      ],
      end: [
        { ms: 220, holdMs: 120, face: 'focused', gazeX: -0.8 },
        { ms: 320, holdMs: 120, gazeX: 0.8 },
        { ms: 280, holdMs: 300, face: 'content' },
      ],
    },
  },
  accel: {
    finsBack: {
      pose: { rush: 1, zoom: 0.92, spread: 0.8 },
      start: [{ ms: 180, holdMs: 480, face: 'cool', mouthSlant: 0 }],
      end: [{ ms: 450, holdMs: 400, face: 'content' }],
    },
    warpSpeed: {
      pose: { rush: 1, zoom: 0.9, spread: 0.8, particles: 1 },
      start: [{ ms: 200, holdMs: 480, face: 'thrilled', mouthOpen: 0.3 }],
      end: [
        { ms: 350, face: 'neutral' },
        { ms: 250, holdMs: 350, face: 'cool' },
      ],
    },
    lockOn: {
      pose: { rush: 1, zoom: 0.92, spread: 0.9 },
      start: [
        { ms: 170, holdMs: 480, face: 'determined', eyeOpen: 0.45, lift: -6 },
      ],
      end: [
        { ms: 300, face: 'watchful', spread: -0.4 },
        { ms: 250, holdMs: 400, face: 'pleased' },
      ],
    },
  },
  bump: {
    glitch: {
      start: [
        {
          ms: 60,
          holdMs: 260,
          face: 'bracing',
          lift: 30,
          special: 1,
          sparkles: 1,
          dust: 1,
        },
        {
          ms: 180,
          holdMs: 100,
          special: 0.8,
          gazeX: 0.5,
          sparkles: 1,
          lift: -5,
        },
        { ms: 250, holdMs: 350, face: 'neutral' },
      ],
    },
    reboot: {
      start: [
        {
          ms: 60,
          holdMs: 240,
          face: 'jolted',
          lift: 30,
          special: 1,
          sparkles: 1,
          dust: 1,
        },
        {
          ms: 200,
          holdMs: 250,
          face: 'asleep',
          eyeArc: 0,
          lift: -7,
          spread: 0.8,
        },
        { ms: 160, holdMs: 120, face: 'neutral', wink: 1, eyeArc: 0 },
        { ms: 160, holdMs: 350, face: 'pleased', spread: -0.3 },
      ],
    },
    percussiveRepair: {
      start: [
        {
          ms: 60,
          holdMs: 240,
          face: 'surprised',
          lift: 28,
          special: 1,
          sparkles: 1,
          dust: 1,
        },
        {
          ms: 220,
          holdMs: 100,
          face: 'dizzy',
          special: 1,
          rightHand: [338, 128],
        },
        {
          ms: 90,
          holdMs: 80,
          face: 'bracing',
          rightHand: [304, 136],
          lean: -4,
        },
        { ms: 280, holdMs: 300, face: 'cool' },
      ],
    },
  },
};
