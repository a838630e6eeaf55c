// Plays a sequence of poses into the channels' keyed values.

import { smoothstep } from '../helpers/math';
import { type Pose, REST_POSE } from './channels';
import type { ChannelState, Sequence } from './types';

export interface SequenceTrack {
  sequence: Sequence | null;
  stepIndex: number;
  stepTimeMs: number;
  /** Time since the loop first began, for props that move in step with it. */
  loopTimeMs: number;
}

export function getFirstPose(sequence: Sequence): Pose {
  'worklet';
  return sequence.steps[0]?.pose ?? REST_POSE;
}

function startStep(
  track: SequenceTrack,
  stepIndex: number,
  channels: readonly ChannelState[]
): void {
  'worklet';
  track.stepIndex = stepIndex;
  const step = track.sequence?.steps[stepIndex];
  if (step === undefined) return;
  for (const channel of channels) {
    channel.keyedFrom = channel.keyed;
    channel.keyedTo = step.pose[channel.name];
  }
}

/** Returns how far the current step has eased, from 0 to 1. */
export function advanceTrack(
  track: SequenceTrack,
  sequence: Sequence,
  channels: readonly ChannelState[],
  deltaMs: number
): number {
  'worklet';
  if (sequence !== track.sequence) {
    track.sequence = sequence;
    track.stepTimeMs = 0;
    track.loopTimeMs = sequence.startLoopTimeMs ?? track.loopTimeMs;
    startStep(track, 0, channels);
  }
  const durationMs = sequence.steps[track.stepIndex]?.durationMs ?? Infinity;
  if (track.stepTimeMs >= durationMs) {
    track.stepTimeMs -= durationMs;
    const nextIndex = track.stepIndex + 1;
    const isFinished = nextIndex === sequence.steps.length;
    startStep(track, isFinished ? sequence.loopIndex : nextIndex, channels);
  }
  track.stepTimeMs += deltaMs;
  track.loopTimeMs += deltaMs;
  const easeMs = sequence.steps[track.stepIndex]?.easeMs ?? 1;
  return smoothstep(0, easeMs, track.stepTimeMs);
}
