// Resolves a clip's keyframes into whole poses for one buddy.

import { sumBy } from 'es-toolkit/math/sumBy';

import { type Pose, REST_POSE } from '../animation/channels';
import { CENTER_X, mirrorPoint, type Point } from '../animation/stage';
import type { Sequence } from '../animation/types';
import { lerp } from '../helpers/math';
import type { Clip, HandPosition, Keyframe, PoseChanges } from './clipTypes';
import { type ExpressionName, EXPRESSIONS } from './expressions';
import type { Buddy } from './types';

const SCALED_CHANNELS = [
  'x',
  'lift',
  'lean',
  'stretch',
  'zoom',
  'sway',
] as const;
const SIGNED_CHANNELS = [
  'x',
  'lean',
  'sway',
  'steer',
  'gazeX',
  'wink',
  'browSkew',
  'mouthSlant',
] as const;

/** Where a hand waits for the wheel, so that it reaches straight for it. */
const WHEEL_HAND_POINT: Point = [150, 326];

export interface ClipOptions {
  hasWheel?: boolean;
  isMirrored?: boolean;
  /** Scales the body's movement. 1 by default. */
  intensity?: number;
}

/** `sustained` is start then loop; `whole` is start, one loop and end. */
export type ClipPart = 'sustained' | 'end' | 'whole';

export function resolvePose(buddy: Buddy, changes: PoseChanges): Pose {
  const { face = 'neutral', hands, leftHand, rightHand, ...channels } = changes;
  const defaultPosition = channels.wheel ? WHEEL_HAND_POINT : 'rest';
  const getLeftPoint = (position: HandPosition = defaultPosition): Point =>
    typeof position === 'string' ? buddy.art.handAnchors[position] : position;
  const [leftHandX, leftHandY] = getLeftPoint(leftHand ?? hands);
  const [rightHandX, rightHandY] =
    typeof rightHand === 'object'
      ? rightHand
      : mirrorPoint(getLeftPoint(rightHand ?? hands));
  return {
    ...REST_POSE,
    ...EXPRESSIONS[face],
    ...buddy.expressions[face],
    ...channels,
    leftHandX,
    leftHandY,
    leftGrip: (leftHand ?? hands) ? 0 : 1,
    rightHandX,
    rightHandY,
    rightGrip: (rightHand ?? hands) ? 0 : 1,
  };
}

function mirrorPose(pose: Pose): Pose {
  const mirrored = {
    ...pose,
    leftHandX: 2 * CENTER_X - pose.rightHandX,
    leftHandY: pose.rightHandY,
    leftGrip: pose.rightGrip,
    rightHandX: 2 * CENTER_X - pose.leftHandX,
    rightHandY: pose.leftHandY,
    rightGrip: pose.leftGrip,
    swooshLeft: pose.swooshRight,
    swooshRight: pose.swooshLeft,
  };
  for (const name of SIGNED_CHANNELS) mirrored[name] = -pose[name];
  return mirrored;
}

function getKeyframes(clip: Clip, part: ClipPart): readonly Keyframe[] {
  const { start, loop = [], end = [] } = clip;
  if (part === 'end') return end;
  const sustained = [...start, ...loop].map(keyframe => ({
    ...clip.pose,
    ...keyframe,
  }));
  return part === 'whole' ? [...sustained, ...end] : sustained;
}

export function sumDurationsMs(keyframes: readonly Keyframe[] = []): number {
  return sumBy(keyframes, ({ ms, holdMs = 0 }) => ms + holdMs);
}

export function getClipDurationMs(clip: Clip, part: ClipPart): number {
  return sumDurationsMs(getKeyframes(clip, part));
}

export function compileClip(
  buddy: Buddy,
  clip: Clip,
  part: ClipPart,
  { hasWheel = false, isMirrored = false, intensity = 1 }: ClipOptions = {}
): Sequence {
  let face: ExpressionName = 'neutral';
  const steps = getKeyframes(clip, part).map(
    ({ ms, holdMs = 0, ...changes }) => {
      face = changes.face ?? face;
      const pose = resolvePose(buddy, {
        wheel: hasWheel ? 1 : 0,
        propPresence: clip.props ? 1 : 0,
        // A clip directs the eyes, unless it asks for them to wander.
        gazeWander: 0.2,
        ...changes,
        face,
      });
      for (const name of SCALED_CHANNELS) {
        pose[name] = lerp(REST_POSE[name], pose[name], intensity);
      }
      return {
        pose: isMirrored ? mirrorPose(pose) : pose,
        easeMs: ms,
        durationMs: ms + holdMs,
      };
    }
  );
  const isLooping = part === 'sustained' && clip.loop !== undefined;
  const startsProps = part !== 'end' && clip.props !== undefined;
  return {
    steps,
    loopIndex: isLooping ? clip.start.length : steps.length - 1,
    startLoopTimeMs: startsProps ? -sumDurationsMs(clip.start) : null,
  };
}
