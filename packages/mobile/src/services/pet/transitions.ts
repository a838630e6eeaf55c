// The clip and the voice that mark a change of state.

import type { Clip } from '../../buddies/clipTypes';
import { WORK_CLIPS } from '../../buddies/sharedClips/deskClips';
import type { VoiceCue } from '../../buddies/voiceTypes';
import type { LabelKey } from './petLabels';
import type { PetContext } from './types';

interface Transition {
  clip: Clip;
  labelKey: LabelKey;
  cue: VoiceCue | null;
}

export function getTransition(
  previous: PetContext,
  next: PetContext
): Transition | null {
  if (next.isDriveConfirmed !== previous.isDriveConfirmed) {
    return next.isDriveConfirmed
      ? {
          clip: next.buddy.mannerisms.greeting,
          labelKey: 'greeting',
          cue: 'greeting',
        }
      : {
          clip: next.buddy.clips.arriving,
          labelKey: 'arriving',
          cue: 'arrive',
        };
  }
  if (next.activity === previous.activity) return null;
  if (next.activity === 'dozing') {
    // Off the road nobody has touched the phone for minutes, and may be asleep.
    const cue = next.isDriveConfirmed ? 'yawn' : null;
    return { clip: next.buddy.clips.fallingAsleep, labelKey: 'dozing', cue };
  }
  if (previous.activity !== 'dozing') return null;
  const isWokenByAgent =
    next.activity in WORK_CLIPS || next.activity === 'worriedOnRoad';
  const cue = isWokenByAgent ? null : 'wake';
  return { clip: next.buddy.clips.waking, labelKey: 'waking', cue };
}
