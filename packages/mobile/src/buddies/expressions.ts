// The expressions, as changes to the resting face.

import type { FaceChannel } from '../animation/channels';

export type Expression = Partial<Record<FaceChannel, number>>;

const HAPPY_EYES = { eyeOpen: 0, eyeArc: 1 };
const RESTING_EYES = { eyeOpen: 0, eyeArc: -0.8 };
const SQUEEZED_EYES = { eyeOpen: 0, eyeArc: 0.5, eyeSqueeze: 1 };
const WORRIED_BROWS = { browWeight: 1, browTilt: -1 };
const ROUND_MOUTH = { mouthCurve: 0, mouthWidth: 0.6 };
const WAVY_MOUTH = { mouthCurve: -0.1, mouthWave: 1, mouthWidth: 1.25 };

export const EXPRESSIONS = {
  neutral: {},
  happy: { mouthOpen: 0.7, mouthWidth: 1.3, mouthCurve: 1, blush: 0.75 },
  pleased: {
    eyeSmile: 0.28,
    eyeSize: 1.1,
    mouthWidth: 1.25,
    mouthCurve: 1.2,
    blush: 0.8,
  },
  beaming: {
    ...HAPPY_EYES,
    mouthOpen: 0.85,
    mouthWidth: 1.4,
    mouthCurve: 1,
    blush: 0.85,
  },
  laughing: {
    ...SQUEEZED_EYES,
    mouthOpen: 1.1,
    mouthWidth: 1.55,
    mouthCurve: 1,
    blush: 1,
  },
  giggling: {
    ...HAPPY_EYES,
    mouthOpen: 0.4,
    mouthWidth: 0.95,
    mouthCurve: 1,
    blush: 1,
  },
  content: {
    ...HAPPY_EYES,
    eyeArc: 0.75,
    mouthWidth: 1.15,
    mouthCurve: 1.1,
    blush: 0.8,
  },
  thrilled: {
    starEyes: 1,
    eyeSize: 1.22,
    mouthOpen: 1,
    mouthWidth: 1.4,
    mouthCurve: 1,
    blush: 0.9,
  },

  // The road
  watchful: { mouthWidth: 0.95, gazeY: -0.1 },
  serene: {
    eyeOpen: 0.7,
    lidTilt: -0.45,
    mouthWidth: 1.2,
    mouthCurve: 1.15,
    blush: 0.85,
  },
  focused: { eyeOpen: 0.78, lidTilt: 0.25, mouthWidth: 0.6, mouthCurve: 0.35 },
  determined: {
    eyeOpen: 0.72,
    lidTilt: 0.7,
    browWeight: 1,
    browTilt: 0.9,
    browLift: -0.9,
    mouthOpen: 0.4,
    mouthWidth: 1.35,
    mouthCurve: 1,
    mouthSlant: 0.3,
  },
  cool: {
    eyeOpen: 0.36,
    eyeArc: 0,
    mouthSlant: 0.9,
    mouthCurve: 0.7,
    blush: 0.45,
  },
  curious: {
    eyeSize: 1.08,
    browWeight: 1,
    browSkew: 0.9,
    ...ROUND_MOUTH,
    mouthWidth: 0.35,
    mouthOpen: 0.3,
  },
  expectant: {
    eyeSize: 1.2,
    browWeight: 0.85,
    browLift: 0.7,
    mouthOpen: 0.35,
    mouthWidth: 0.8,
    mouthCurve: 1,
    blush: 0.8,
  },
  amazed: {
    eyeSize: 1.28,
    ...ROUND_MOUTH,
    mouthOpen: 0.7,
    gazeY: -0.5,
    blush: 0.75,
  },
  surprised: {
    eyeWhite: 0.62,
    browWeight: 1,
    browLift: 0.8,
    ...ROUND_MOUTH,
    mouthWidth: 0.45,
    mouthOpen: 0.5,
  },
  startled: {
    eyeWhite: 1,
    eyeSize: 1.06,
    ...WORRIED_BROWS,
    browLift: 0.3,
    ...ROUND_MOUTH,
    mouthWidth: 0.72,
    mouthOpen: 1.1,
    blush: 0.45,
  },
  relieved: {
    ...RESTING_EYES,
    ...WORRIED_BROWS,
    browLift: -0.7,
    mouthCurve: 0.5,
    mouthWidth: 0.6,
    mouthOpen: 0.4,
  },
  bracing: { ...SQUEEZED_EYES, ...WAVY_MOUTH, blush: 0.85 },
  tense: {
    eyeOpen: 0.85,
    eyeSmile: 0.2,
    lidTilt: 0.3,
    browWeight: 1,
    browTilt: 0.45,
    browLift: -0.6,
    ...WAVY_MOUTH,
  },
  jolted: { ...SQUEEZED_EYES, ...ROUND_MOUTH, mouthOpen: 0.85 },
  dizzy: { spiralEyes: 1, ...WAVY_MOUTH, mouthWidth: 1.3, mouthOpen: 0.25 },
  peeking: {
    wink: 1,
    eyeSqueeze: 1,
    ...WORRIED_BROWS,
    mouthWidth: 0.5,
    mouthCurve: -0.2,
    blush: 0.85,
  },

  // Touch
  shy: {
    eyeOpen: 0.85,
    lidTilt: -0.5,
    mouthWidth: 0.7,
    blush: 1,
    gazeX: -0.7,
    gazeY: 0.5,
  },
  loving: {
    heartEyes: 1,
    mouthOpen: 0.45,
    mouthWidth: 1.1,
    mouthCurve: 1,
    blush: 1,
  },
  winking: {
    wink: 1,
    eyeArc: 0.9,
    mouthOpen: 0.45,
    mouthWidth: 1.2,
    mouthCurve: 1,
    mouthSlant: 0.5,
    blush: 0.8,
  },
  cheeky: {
    wink: -1,
    eyeSqueeze: 1,
    tongueOut: 1,
    mouthWidth: 1.2,
    blush: 0.9,
  },

  // The desk
  thinking: {
    eyeOpen: 0.8,
    browWeight: 1,
    browSkew: 0.7,
    browLift: -0.4,
    mouthWidth: 0.6,
    mouthCurve: -0.25,
    mouthSlant: 0.6,
    gazeX: 0.6,
    gazeY: -0.75,
  },
  reading: {
    eyeOpen: 0.72,
    lidTilt: -0.2,
    mouthWidth: 0.7,
    mouthCurve: 0.6,
    gazeY: 0.6,
  },
  worried: { ...WORRIED_BROWS, eyeOpen: 0.9, lidTilt: -0.6, ...WAVY_MOUTH },
  pleading: {
    ...WORRIED_BROWS,
    eyeSize: 1.26,
    eyeSmile: 0.15,
    mouthWidth: 0.6,
    mouthCurve: -0.6,
    blush: 0.85,
  },
  sad: {
    ...WORRIED_BROWS,
    browLift: -0.8,
    eyeOpen: 0.6,
    lidTilt: -0.9,
    mouthWidth: 0.9,
    mouthCurve: -1,
    blush: 0.3,
    gazeY: 0.45,
  },
  proud: {
    ...RESTING_EYES,
    browWeight: 0.9,
    browLift: 0.2,
    browTilt: 0.4,
    mouthWidth: 1.3,
    mouthCurve: 1.2,
    mouthSlant: 0.4,
    gazeY: -0.6,
    blush: 0.85,
  },
  blowing: {
    ...HAPPY_EYES,
    eyeArc: 0.5,
    ...ROUND_MOUTH,
    mouthWidth: 0.36,
    mouthOpen: 0.4,
    blush: 1,
  },

  // Sleep
  drowsy: {
    eyeOpen: 0.2,
    eyeArc: -0.6,
    lidTilt: -0.7,
    ...ROUND_MOUTH,
    mouthWidth: 0.35,
    mouthOpen: 0.2,
    gazeY: 0.3,
  },
  yawning: {
    ...RESTING_EYES,
    ...WORRIED_BROWS,
    browLift: -0.3,
    mouthCurve: 0,
    mouthWidth: 0.95,
    mouthOpen: 1.2,
    gazeY: -0.45,
  },
  asleep: {
    ...RESTING_EYES,
    ...ROUND_MOUTH,
    mouthWidth: 0.24,
    mouthOpen: 0.12,
    gazeY: 0.5,
  },
} as const satisfies Record<string, Expression>;

export type ExpressionName = keyof typeof EXPRESSIONS;
