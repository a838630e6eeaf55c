// The lasting clip for each activity and mood.

import type { Clip } from '../../buddies/clipTypes';
import type { Buddy } from '../../buddies/types';
import type { PetActivity } from './petActivity';
import { getLabels } from './petLabels';
import type { RoadMood } from './roadHistory';
import type { Labels } from './types';

export type ActivityState = PetActivity | RoadMood | 'drowsy';

export function getActivityPlayback(
  buddy: Buddy,
  state: ActivityState
): { clip: Clip; labels: Labels } {
  const labelKey = state === 'worriedOnRoad' ? 'waiting_approval' : state;
  const clip = buddy.clips[state === 'parked' ? 'idle' : state];
  return { clip, labels: getLabels(buddy, labelKey) };
}
