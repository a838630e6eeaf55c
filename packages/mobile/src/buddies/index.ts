// The list of buddies, in the picker's order.

import { baby } from './baby';
import { classic } from './classic';
import { neon } from './neon';
import { sakura } from './sakura';

export const BUDDIES = { classic, neon, sakura, baby };

export type BuddyId = keyof typeof BUDDIES;

export const BUDDY_IDS = Object.keys(BUDDIES) as BuddyId[];
export const DEFAULT_BUDDY_ID: BuddyId = 'classic';
