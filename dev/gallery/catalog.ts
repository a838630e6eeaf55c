// Every clip that a buddy can play, with the conditions in which it plays.

import type { RoadForces } from '@nodkin/mobile/src/animation/types';
import { BUDDIES } from '@nodkin/mobile/src/buddies';
import type { Clip, ClipSet } from '@nodkin/mobile/src/buddies/clipTypes';
import {
  EXPRESSIONS,
  type ExpressionName,
} from '@nodkin/mobile/src/buddies/expressions';
import {
  OUTCOME_CLIPS,
  WORK_CLIPS,
} from '@nodkin/mobile/src/buddies/sharedClips/deskClips';
import {
  REST_CLIPS,
  REST_TRANSITIONS,
} from '@nodkin/mobile/src/buddies/sharedClips/restClips';
import {
  CRUISE_FIDGETS,
  ROAD_CLIPS,
  ROAD_TRANSITIONS,
} from '@nodkin/mobile/src/buddies/sharedClips/roadClips';
import type { Buddy, ReactionKind } from '@nodkin/mobile/src/buddies/types';
import { PASTIMES } from '@nodkin/mobile/src/pastimes';

export const GROUP_NAMES = [
  'expressions',
  'reactions',
  'gentle',
  'mannerisms',
  'road',
  'cruise',
  'rest',
  'desk',
  'pastimes',
] as const;

export type GroupName = (typeof GROUP_NAMES)[number];

export interface CatalogEntry {
  name: string;
  clip: Clip;
  hasWheel?: boolean;
  /** The state that the clip starts from. By default idle, or cruising. */
  previous?: { clip: Clip; hasWheel: boolean };
  /** Applies until the clip's `end`. */
  forces?: Partial<RoadForces>;
  isMirrored?: boolean;
}

const FORCES_G = { full: 0.42, gentle: 0.19 };

function listClips(
  clips: ClipSet,
  conditions: Partial<CatalogEntry> = {},
  prefix = ''
) {
  return Object.entries(clips).map(([name, clip]) => ({
    name: prefix + name,
    clip,
    ...conditions,
  }));
}

function listReactions(buddy: Buddy, level: 'full' | 'gentle'): CatalogEntry[] {
  const forceG = FORCES_G[level];
  const forcesByKind: [ReactionKind, Partial<RoadForces>][] = [
    ['turn', { lateralG: forceG }],
    ['brake', { longitudinalG: -forceG }],
    ['accel', { longitudinalG: forceG }],
    ['bump', {}],
  ];
  return forcesByKind.flatMap(([kind, forces]) =>
    listClips(
      buddy.reactions[level][kind],
      { hasWheel: true, forces },
      `${kind}: `
    ).map((entry, index) => ({
      ...entry,
      isMirrored: kind === 'turn' && index % 2 === 1,
    }))
  );
}

export function listEntries(buddy: Buddy, group: GroupName): CatalogEntry[] {
  const { fidgets, taps, petted, greeting } = buddy.mannerisms;
  const { expectant, ...wheelClips } = ROAD_CLIPS;
  const { dizzy, arriving } = ROAD_TRANSITIONS;
  const { fallingAsleep, ...fromSleep } = REST_TRANSITIONS;
  const groups: Record<GroupName, CatalogEntry[]> = {
    expressions: (Object.keys(EXPRESSIONS) as ExpressionName[]).map(face => ({
      name: face,
      clip: { start: [{ ms: 250, holdMs: 1000, face, gazeWander: 0 }] },
    })),
    reactions: listReactions(buddy, 'full'),
    gentle: listReactions(buddy, 'gentle'),
    mannerisms: [
      ...listClips(fidgets, {}, 'fidget: '),
      ...listClips(taps, {}, 'tap: '),
      ...listClips({ petted }),
      ...listClips(
        { greeting },
        { hasWheel: true, previous: { clip: expectant, hasWheel: false } }
      ),
    ],
    road: [
      ...listClips({ expectant }),
      ...listClips({ ...wheelClips, dizzy }, { hasWheel: true }),
      ...listClips(
        { arriving },
        { previous: { clip: ROAD_CLIPS.stopped, hasWheel: true } }
      ),
    ],
    cruise: listClips(CRUISE_FIDGETS, { hasWheel: true }),
    rest: [
      ...listClips(REST_CLIPS),
      ...listClips(
        { fallingAsleep },
        { previous: { clip: REST_CLIPS.drowsy, hasWheel: true } }
      ),
      ...listClips(fromSleep, {
        previous: { clip: REST_CLIPS.dozing, hasWheel: false },
      }),
    ],
    desk: listClips({ ...WORK_CLIPS, ...OUTCOME_CLIPS }),
    pastimes: PASTIMES.map(({ name, clip }) => ({ name, clip })),
  };
  return groups[group];
}

/** The entry at `index` for each buddy that has one. */
export function listSideBySide(group: GroupName, index: number) {
  return Object.values(BUDDIES).flatMap(buddy => {
    const entry = listEntries(buddy, group)[index];
    return entry ? [{ buddy, entry }] : [];
  });
}
