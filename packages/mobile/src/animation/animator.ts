// Adds up the sequence, the ambient motion, the road and the voice, and runs the
// result through springs. The step is fixed, so every frame rate moves alike.

import { MOUTH_ENVELOPE_STEP_MS } from '../buddies/voiceTypes';
import { clamp, lerp, smoothstep } from '../helpers/math';
import {
  type AmbientState,
  applyAmbientMotion,
  createAmbientState,
} from './ambientMotion';
import { CHANNEL_NAMES, CHANNELS } from './channels';
import { applyRoadMotion } from './roadMotion';
import {
  advanceTrack,
  getFirstPose,
  type SequenceTrack,
} from './sequenceTrack';
import { createSignals, type Signals, updateDerivedSignals } from './signals';
import type {
  AnimatorInput,
  ChannelState,
  ChannelStates,
  Physique,
  Sequence,
} from './types';

const STEP_SECONDS = 1 / 120;
const STEP_MS = 1000 * STEP_SECONDS;
/** After a longer gap the motion resumes where it was, instead of jumping. */
const MAX_FRAME_MS = 50;
/** The share of body movement that remains under Reduce Motion. */
const REDUCED_MOTION_GAIN = 0.35;

const SHARED_SPRINGS = {
  face: { frequencyHz: 7, dampingRatio: 0.9 },
  gaze: { frequencyHz: 4, dampingRatio: 0.85 },
  hand: { frequencyHz: 4.6, dampingRatio: 0.85 },
  fade: { frequencyHz: 3.6, dampingRatio: 0.95 },
  slow: { frequencyHz: 1.5, dampingRatio: 0.9 },
};

export interface Animator {
  physique: Physique;
  /** `channelList` and `channels` hold the same objects. */
  channelList: ChannelState[];
  channels: ChannelStates;
  track: SequenceTrack;
  ambient: AmbientState;
  mouthEnvelope: readonly number[] | null;
  voiceStartMs: number;
  timeMs: number;
  /** Frame time that is not yet a whole step. */
  remainderMs: number;
  signals: Signals;
}

/** Starts at rest in the first pose of `sequence`. */
export function createAnimator(
  physique: Physique,
  sequence: Sequence,
  seed: number
): Animator {
  'worklet';
  const pose = getFirstPose(sequence);
  const springs = {
    ...SHARED_SPRINGS,
    body: physique.bodySpring,
    loose: physique.looseSpring,
  };
  const channelList = CHANNEL_NAMES.map(name => {
    const { group, rest, min, max, travel } = CHANNELS[name];
    const { frequencyHz, dampingRatio } = springs[group];
    const value = pose[name];
    return {
      name,
      group,
      rest,
      min,
      max,
      travel,
      frequencyHz,
      dampingRatio,
      keyed: value,
      keyedFrom: value,
      keyedTo: value,
      offset: 0,
      value,
      velocity: 0,
      drawnValue: Infinity,
    };
  });
  return {
    physique,
    channelList,
    channels: Object.fromEntries(
      channelList.map(channel => [channel.name, channel])
    ) as ChannelStates,
    track: { sequence: null, stepIndex: 0, stepTimeMs: 0, loopTimeMs: 0 },
    ambient: createAmbientState(seed),
    mouthEnvelope: null,
    voiceStartMs: 0,
    timeMs: 0,
    remainderMs: 0,
    signals: createSignals(pose, physique),
  };
}

function applyVoice(animator: Animator, envelope: readonly number[]): void {
  'worklet';
  if (envelope !== animator.mouthEnvelope) {
    animator.mouthEnvelope = envelope;
    animator.voiceStartMs = animator.timeMs;
  }
  const voiceTimeMs = animator.timeMs - animator.voiceStartMs;
  const level = envelope[Math.floor(voiceTimeMs / MOUTH_ENVELOPE_STEP_MS)];
  if (level === undefined) return;
  // An open mouth also closes between syllables, so that it is seen to speak.
  const { mouthOpen } = animator.channels;
  mouthOpen.offset += 0.6 * level - 0.5 * mouthOpen.keyed;
}

/** Loose parts lag behind the body. */
function applyInertia({ sway, spread, lean, x, lift, stretch }: ChannelStates) {
  'worklet';
  sway.offset -= 0.006 * lean.velocity + 0.002 * x.velocity;
  spread.offset += 0.0016 * lift.velocity + 0.25 * stretch.velocity;
}

function stepAnimator(animator: Animator, input: AnimatorInput): void {
  'worklet';
  const { channels, channelList, physique, ambient, track } = animator;
  animator.timeMs += STEP_MS;
  const ease = advanceTrack(track, input.sequence, channelList, STEP_MS);
  applyAmbientMotion(
    ambient,
    channels,
    physique,
    input.pointer,
    animator.timeMs,
    STEP_MS
  );
  applyRoadMotion(channels, physique, input.forces, animator.timeMs);
  applyVoice(animator, input.mouthEnvelope);
  applyInertia(channels);

  // The face leads the body, and spends less time between two expressions.
  const faceEase = smoothstep(0, 0.5, ease);
  for (const channel of channelList) {
    channel.keyed = lerp(
      channel.keyedFrom,
      channel.keyedTo,
      channel.group === 'face' ? faceEase : ease
    );
    let target = clamp(
      channel.keyed + channel.offset,
      channel.min,
      channel.max
    );
    let { frequencyHz, dampingRatio } = channel;
    if (
      input.isMotionReduced &&
      (channel.group === 'body' || channel.group === 'loose')
    ) {
      target = lerp(channel.rest, target, REDUCED_MOTION_GAIN);
      frequencyHz = 0.8;
      dampingRatio = 1;
    }
    const angularFrequency = 2 * Math.PI * frequencyHz;
    const pull = angularFrequency * (target - channel.value);
    const drag = 2 * dampingRatio * channel.velocity;
    channel.velocity += angularFrequency * (pull - drag) * STEP_SECONDS;
    channel.value += channel.velocity * STEP_SECONDS;
    channel.offset = 0;
  }
}

/** Advances by one display frame, and updates `animator.signals` in place. */
export function advanceAnimator(
  animator: Animator,
  input: AnimatorInput,
  frameMs: number
): void {
  'worklet';
  animator.remainderMs += clamp(frameMs, 0, MAX_FRAME_MS);
  // Rounding to the nearest step keeps the extrapolation within half a step.
  while (animator.remainderMs > STEP_MS / 2) {
    animator.remainderMs -= STEP_MS;
    stepAnimator(animator, input);
  }
  const { signals, remainderMs } = animator;
  for (const channel of animator.channelList) {
    signals[channel.name] =
      channel.value + (channel.velocity * remainderMs) / 1000;
  }
  signals.eyeOpen *= 1 - animator.ambient.blink;
  signals.timeMs = animator.timeMs + remainderMs;
  signals.loopTimeMs = animator.track.loopTimeMs + remainderMs;
  updateDerivedSignals(signals, animator.physique);
}
