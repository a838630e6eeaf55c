// What the pet director works from, and what it publishes.

import type { Layer } from '../../animation/layer';
import type { Sequence } from '../../animation/types';
import type { Clip } from '../../buddies/clipTypes';
import type { Buddy } from '../../buddies/types';
import type { PetActivity } from './petActivity';

export interface PetContext {
  buddy: Buddy;
  activity: PetActivity;
  isDrowsy: boolean;
  isDriveConfirmed: boolean;
  isForeground: boolean;
  arePastimesAllowed: boolean;
  isVoiceEnabled: boolean;
}

export interface Labels {
  caption: string;
  /** For screen readers, after the buddy's name: "turning left". */
  description: string;
}

export interface Playback {
  clip: Clip;
  /** Without labels, those of the underlying activity stay. */
  labels?: Labels;
  isMirrored?: boolean;
  intensity?: number;
  pastimeId?: string;
}

export interface PetPresentation extends Labels {
  buddy: Buddy;
  sequence: Sequence;
  hasWheel: boolean;
  /** The latest props. They stay after their clip, so that they can fade out. */
  props: readonly Layer[] | undefined;
  pastimeId: string | undefined;
}
