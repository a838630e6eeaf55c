// The clip and the voice that mark a change of state.

import type { Clip } from '../../buddies/clipTypes';
import { WORK_CLIPS } from '../../buddies/sharedClips/deskClips';
import { REST_TRANSITIONS } from '../../buddies/sharedClips/restClips';
import { ROAD_TRANSITIONS } from '../../buddies/sharedClips/roadClips';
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
          clip: ROAD_TRANSITIONS.arriving,
          labelKey: 'arriving',
          cue: 'arrive',
        };
  }
  if (next.activity === previous.activity) return null;
  if (next.activity === 'dozing') {
    // Off the road nobody has touched the phone for minutes, and may be asleep.
    const cue = next.isDriveConfirmed ? 'yawn' : null;
    return { clip: REST_TRANSITIONS.fallingAsleep, labelKey: 'dozing', cue };
  }
  if (previous.activity !== 'dozing') return null;
  const cue = next.activity in WORK_CLIPS ? null : 'wake';
  return { clip: REST_TRANSITIONS.waking, labelKey: 'waking', cue };
}
