// Everything that makes one buddy.

import type { FaceSet } from '../animation/face/faceSet';
import type { Layer } from '../animation/layer';
import type { Point } from '../animation/stage';
import type { Physique } from '../animation/types';
import type { Clip, ClipSet, HandAnchor } from './clipTypes';
import type { Expression, ExpressionName } from './expressions';
import type { StateClips } from './sharedClips';
import type { VoicePack } from './voiceTypes';

export type ReactionKind = 'turn' | 'brake' | 'accel' | 'bump';

/** Turn clips show a left turn. A right turn mirrors them. */
export type ReactionClips = Record<ReactionKind, ClipSet>;

export interface BuddyArt {
  /** Stays on the floor when the body moves. */
  ground: readonly Layer[];
  /** Includes the layer from createFaceLayer. */
  body: readonly Layer[];
  /** SVG within 24 units of the origin, pointing up. */
  handSvg: string;
  armColor: string;
  /** From createEffectLayers. */
  effects: readonly Layer[];
  /** For the hand on the screen's left. */
  handAnchors: Record<HandAnchor, Point>;
  faceSet: FaceSet;
}

export interface Mannerisms {
  fidgets: ClipSet;
  taps: ClipSet;
  petted: Clip;
  /** Plays as the buddy picks up the wheel. */
  greeting: Clip;
}

export type CaptionKey =
  | 'idle'
  | 'cruising'
  | 'content'
  | 'rough'
  | 'stopped'
  | 'tunnel'
  | 'left'
  | 'right'
  | 'brake'
  | 'accel'
  | 'bump'
  | 'dizzy'
  | 'greeting'
  | 'arriving'
  | 'waking'
  | 'tapped'
  | 'petted';

export interface Buddy {
  name: string;
  personality: 'cheerful' | 'calm' | 'shy' | 'playful';
  voiceDescription: string;
  accent: string;
  /** The accent as text on a light background, at 4.5:1 contrast. */
  accentOnLight: string;
  art: BuddyArt;
  physique: Physique;
  /** Changes to the shared expressions, where this face needs them. */
  expressions: Partial<Record<ExpressionName, Expression>>;
  reactions: { full: ReactionClips; gentle: ReactionClips };
  mannerisms: Mannerisms;
  /** DEFAULT_CLIPS, with this buddy's replacements. */
  clips: StateClips;
  /** CRUISE_FIDGETS, and this buddy's own. */
  cruiseFidgets: ClipSet;
  /** At most three words each. */
  captions: Record<CaptionKey, string>;
  voicePack: VoicePack;
}
