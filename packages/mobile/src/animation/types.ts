// What the animator takes in and gives out.

import type { Channel, ChannelSpec, Pose } from './channels';
import type { Point } from './stage';

interface SpringConstants {
  frequencyHz: number;
  /** 1 settles without overshoot. Lower values wobble for longer. */
  dampingRatio: number;
}

/** How one buddy's body moves. */
export interface Physique {
  bodySpring: SpringConstants;
  looseSpring: SpringConstants;
  /** The point that the body leans and squashes about. */
  pivot: Point;
  /** From the pivot to the highest point that any part can reach. */
  height: number;
  /** Hands pass around this region, which is centred on CENTER_X. */
  eyeRegion: { y: number; halfWidth: number };
  maxLeanDeg: number;
  /** The share of a lean that is shear: 0 is rigid, 0.5 keeps the base flat. */
  softness: number;
  /** The share of squash and stretch that the body shows. */
  elasticity: number;
  /** The largest responses to the car's forces. */
  forceResponse: {
    leanDeg: number;
    slide: number;
    squash: number;
    hop: number;
  };
  breath: { periodMs: number; stretch: number; lift: number };
}

interface SequenceStep {
  pose: Pose;
  /** Time to ease into `pose`. */
  easeMs: number;
  /** Time until the next step, including `easeMs`. */
  durationMs: number;
}

export interface Sequence {
  steps: readonly SequenceStep[];
  /** The step that follows the last one. */
  loopIndex: number;
  /** If set, `loopTimeMs` restarts from this value. */
  startLoopTimeMs: number | null;
}

export interface RoadForces {
  longitudinalG: number;
  lateralG: number;
  verticalG: number;
  speedMps: number;
}

/** A new `sequence` or `mouthEnvelope` object starts from its beginning. */
export interface AnimatorInput {
  sequence: Sequence;
  forces: RoadForces;
  mouthEnvelope: readonly number[];
  /** Where a finger is, from -1 to 1 on both axes. */
  pointer: Point | null;
  isMotionReduced: boolean;
}

export interface ChannelState extends ChannelSpec, SpringConstants {
  name: Channel;
  /** The sequence's value, and the two values that it eases between. */
  keyed: number;
  keyedFrom: number;
  keyedTo: number;
  /** What breath, gaze, voice and forces add to `keyed`. */
  offset: number;
  value: number;
  velocity: number;
  drawnValue: number;
}

export type ChannelStates = Record<Channel, ChannelState>;

export const NO_FORCES: RoadForces = {
  longitudinalG: 0,
  lateralG: 0,
  verticalG: 0,
  speedMps: 0,
};
