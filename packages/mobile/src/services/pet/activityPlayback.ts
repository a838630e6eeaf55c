// The lasting clip for each activity and mood.

import type { Clip } from '../../buddies/clipTypes';
import { WORK_CLIPS } from '../../buddies/sharedClips/deskClips';
import { REST_CLIPS } from '../../buddies/sharedClips/restClips';
import { ROAD_CLIPS } from '../../buddies/sharedClips/roadClips';
import type { Buddy } from '../../buddies/types';
import type { PetActivity } from './petActivity';
import { getLabels } from './petLabels';
import type { RoadMood } from './roadMemory';
import type { Labels } from './types';

export type ActivityState = PetActivity | RoadMood | 'drowsy';

const ACTIVITY_CLIPS: Record<ActivityState, Clip> = {
  ...REST_CLIPS,
  ...ROAD_CLIPS,
  ...WORK_CLIPS,
  parked: REST_CLIPS.idle,
};

export function getActivityPlayback(
  buddy: Buddy,
  state: ActivityState
): { clip: Clip; labels: Labels } {
  const labelKey = state === 'worriedOnRoad' ? 'waiting_approval' : state;
  return { clip: ACTIVITY_CLIPS[state], labels: getLabels(buddy, labelKey) };
}
