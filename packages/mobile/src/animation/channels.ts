// The numbers that describe a pose. A spring drives each one toward its target,
// so any pose blends into any other, from any frame.

type SpringGroup =
  'face' | 'gaze' | 'body' | 'loose' | 'hand' | 'fade' | 'slow';

export interface ChannelSpec {
  group: SpringGroup;
  rest: number;
  /** Limits of the target. A spring may overshoot them. */
  min: number;
  max: number;
  /** About how far the picture moves, in stage units, for a change of 1. */
  travel: number;
}

function defineChannel(
  group: SpringGroup,
  [min, rest, max]: readonly [number, number, number],
  travel: number
): ChannelSpec {
  return { group, min, rest, max, travel };
}

const FACE_CHANNELS = {
  eyeOpen: defineChannel('face', [0, 1, 1], 25),
  eyeSize: defineChannel('face', [0.7, 1, 1.3], 25),
  /** Raises the lower lids. */
  eyeSmile: defineChannel('face', [0, 0, 1], 25),
  /** Shows the whites and shrinks the pupils. */
  eyeWhite: defineChannel('face', [0, 0, 1], 15),
  /** Curve of a closed eye: 1 arches up, -1 hangs down. */
  eyeArc: defineChannel('face', [-1, -0.3, 1], 12),
  /** Turns a closed eye into a chevron. */
  eyeSqueeze: defineChannel('face', [0, 0, 1], 25),
  /** Positive lowers the inner corners, negative the outer ones. */
  lidTilt: defineChannel('face', [-1, 0, 1], 10),
  /** Positive closes the eye on the screen's right, negative the other. */
  wink: defineChannel('face', [-1, 0, 1], 25),
  heartEyes: defineChannel('face', [0, 0, 1], 25),
  starEyes: defineChannel('face', [0, 0, 1], 25),
  spiralEyes: defineChannel('face', [0, 0, 1], 25),
  browWeight: defineChannel('face', [0, 0, 1], 12),
  browLift: defineChannel('face', [-1, 0, 1], 6),
  /** Positive lowers the inner ends. */
  browTilt: defineChannel('face', [-1, 0, 1], 6),
  /** Positive lifts the brow on the screen's right and lowers the other. */
  browSkew: defineChannel('face', [-1, 0, 1], 6),
  mouthOpen: defineChannel('face', [0, 0, 1.2], 28),
  mouthWidth: defineChannel('face', [0.2, 1, 1.6], 15),
  /** 1 smiles, -1 frowns. */
  mouthCurve: defineChannel('face', [-1, 0.85, 1.2], 9),
  mouthWave: defineChannel('face', [0, 0, 1], 5),
  mouthSlant: defineChannel('face', [-1, 0, 1], 7),
  tongueOut: defineChannel('face', [0, 0, 1], 14),
  blush: defineChannel('fade', [0, 0.6, 1], 12),
  sweat: defineChannel('fade', [0, 0, 1], 30),
  gazeX: defineChannel('gaze', [-1, 0, 1], 24),
  gazeY: defineChannel('gaze', [-1, 0, 1], 17),
};

const BODY_CHANNELS = {
  x: defineChannel('body', [-22, 0, 22], 1),
  lift: defineChannel('body', [-10, 0, 36], 1),
  /** Degrees, clockwise. */
  lean: defineChannel('body', [-19, 0, 19], 4),
  /** Height factor. The width changes to keep the volume. */
  stretch: defineChannel('body', [0.76, 1, 1.16], 230),
  zoom: defineChannel('body', [0.82, 1, 1.13], 230),
  /** Ducks the head. Negative pops it up. */
  sink: defineChannel('body', [-1, 0, 1], 60),
  /** The buddy's own feature: a glowing antenna, a glitch or folded ears. */
  special: defineChannel('hand', [0, 0, 1], 120),
  /** Swings the loose parts the same way. Positive is clockwise. */
  sway: defineChannel('loose', [-1, 0, 1], 45),
  /** Opens or droops the loose parts. Negative pricks them up. */
  spread: defineChannel('loose', [-1, 0, 1], 80),
  /** 1 while the steering wheel is held. */
  wheel: defineChannel('slow', [0, 0, 1], 100),
  /** Degrees, clockwise. */
  steer: defineChannel('gaze', [-46, 0, 46], 0.8),
  /** How far the eyes dart about by themselves. */
  gazeWander: defineChannel('slow', [0, 1, 1], 0),
  /** Slows and deepens the breath, and lowers the frame rate. */
  sleepDepth: defineChannel('slow', [0, 0, 1], 0),
};

/** Left and right are the screen's. A grip of 0 lets go of the wheel. */
const HAND_CHANNELS = {
  leftHandX: defineChannel('hand', [30, 80, 370], 1),
  leftHandY: defineChannel('hand', [90, 280, 380], 1),
  leftGrip: defineChannel('hand', [0, 1, 1], 150),
  rightHandX: defineChannel('hand', [30, 320, 370], 1),
  rightHandY: defineChannel('hand', [90, 280, 380], 1),
  rightGrip: defineChannel('hand', [0, 1, 1], 150),
};

/** A clip's props give `propMove` and `propProgress` their meaning. */
const PROP_CHANNELS = {
  propPresence: defineChannel('fade', [0, 0, 1], 40),
  propMove: defineChannel('hand', [-1, 0, 1], 60),
  propProgress: defineChannel('hand', [0, 0, 1], 60),
};

const EFFECT = defineChannel('fade', [0, 0, 1], 30);
const EFFECT_CHANNELS = {
  swooshLeft: EFFECT,
  swooshRight: EFFECT,
  shock: EFFECT,

  rush: EFFECT,
  sparkles: EFFECT,
  dust: EFFECT,
  puff: EFFECT,
  hearts: EFFECT,
  notes: EFFECT,
  question: EFFECT,
  orbit: EFFECT,
  snore: EFFECT,
  /** The buddy's own particle, such as petals. */
  particles: EFFECT,
};

export const CHANNELS = {
  ...FACE_CHANNELS,
  ...BODY_CHANNELS,
  ...HAND_CHANNELS,
  ...PROP_CHANNELS,
  ...EFFECT_CHANNELS,
};

export type FaceChannel = keyof typeof FACE_CHANNELS;
export type HandChannel = keyof typeof HAND_CHANNELS;
export type EffectChannel = keyof typeof EFFECT_CHANNELS;
export type Channel = keyof typeof CHANNELS;
export type Pose = Record<Channel, number>;

export const CHANNEL_NAMES = Object.keys(CHANNELS) as Channel[];

export const REST_POSE = Object.fromEntries(
  CHANNEL_NAMES.map(name => [name, CHANNELS[name].rest])
) as Pose;
