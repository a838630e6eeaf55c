// The format of an animation clip.

import type { Channel, HandChannel } from '../animation/channels';
import type { Layer } from '../animation/layer';
import type { Point } from '../animation/stage';
import type { ExpressionName } from './expressions';

export type HandAnchor =
  'rest' | 'out' | 'raised' | 'waving' | 'chest' | 'mouth' | 'cheek' | 'chin';

/** A named point on the buddy's own body, or a point on the stage. */
export type HandPosition = HandAnchor | Point;

/** Changes to the resting pose. A hand with a position lets go of the wheel. */
export interface PoseChanges extends Partial<
  Record<Exclude<Channel, HandChannel>, number>
> {
  /** Carries over to the following keyframes. Nothing else does. */
  face?: ExpressionName;
  leftHand?: HandPosition;
  rightHand?: HandPosition;
  /** The left hand's position, mirrored for the right hand. */
  hands?: HandPosition;
}

export interface Keyframe extends PoseChanges {
  /** Time to reach this pose. */
  ms: number;
  /** Time to stay in it. */
  holdMs?: number;
}

export interface Clip {
  /** Applies to every keyframe of `start` and `loop`. */
  pose?: PoseChanges;
  start: readonly Keyframe[];
  /** Repeats while the cause lasts. Without it, the last of `start` holds. */
  loop?: readonly Keyframe[];
  end?: readonly Keyframe[];
  /** Drawn in front of the body and behind the hands. */
  props?: readonly Layer[];
}

/** Variants by name. The same one never plays twice running. */
export type ClipSet = Readonly<Record<string, Clip>>;
