// The default clip for each state and transition. A buddy may replace any.

import type { Clip } from '../clipTypes';
import { OUTCOME_CLIPS, WORK_CLIPS } from './deskClips';
import { REST_CLIPS, REST_TRANSITIONS } from './restClips';
import { ROAD_CLIPS, ROAD_TRANSITIONS } from './roadClips';

export const DEFAULT_CLIPS = {
  ...REST_CLIPS,
  ...REST_TRANSITIONS,
  ...ROAD_CLIPS,
  ...ROAD_TRANSITIONS,
  ...WORK_CLIPS,
  ...OUTCOME_CLIPS,
};

export type StateClips = Record<keyof typeof DEFAULT_CLIPS, Clip>;
