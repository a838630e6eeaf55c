// Every clip that a buddy can play, with the conditions in which it plays.

import type { RoadForces } from '@nodkin/mobile/src/animation/types';
import { BUDDIES } from '@nodkin/mobile/src/buddies';
import type { Clip, ClipSet } from '@nodkin/mobile/src/buddies/clipTypes';
import {
  EXPRESSIONS,
  type ExpressionName,
} from '@nodkin/mobile/src/buddies/expressions';
import type { StateClips } from '@nodkin/mobile/src/buddies/sharedClips';
import type { Buddy, ReactionKind } from '@nodkin/mobile/src/buddies/types';
import { PASTIMES } from '@nodkin/mobile/src/pastimes';
import { pick } from 'es-toolkit';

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
  const { expectant, stopped, drowsy, dozing } = buddy.clips;
  const listStates = (
    names: (keyof StateClips)[],
    conditions?: Partial<CatalogEntry>
  ) => listClips(pick(buddy.clips, names), conditions);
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
      ...listStates(['expectant']),
      ...listStates(
        [
          'cruising',
          'content',
          'rough',
          'stopped',
          'tunnel',
          'worriedOnRoad',
          'dizzy',
        ],
        { hasWheel: true }
      ),
      ...listStates(['arriving'], {
        previous: { clip: stopped, hasWheel: true },
      }),
    ],
    cruise: listClips(buddy.cruiseFidgets, { hasWheel: true }),
    rest: [
      ...listStates(['idle', 'drowsy', 'dozing']),
      ...listStates(['fallingAsleep'], {
        previous: { clip: drowsy, hasWheel: true },
      }),
      ...listStates(['waking', 'stirring'], {
        previous: { clip: dozing, hasWheel: false },
      }),
    ],
    desk: listStates([
      'thinking',
      'typing',
      'reading',
      'testing',
      'waiting_approval',
      'error',
      'done',
    ]),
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
