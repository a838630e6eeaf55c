// The list of buddies.

export const BUDDIES = {
  classic: { name: 'Classic', accent: '#FFB23E', accentOnLight: '#955600' },
  neon: { name: 'Neon', accent: '#3DF2FF', accentOnLight: '#00707A' },
  sakura: { name: 'Sakura', accent: '#FF7FAE', accentOnLight: '#B92660' },
  baby: { name: 'Baby', accent: '#7FD6FF', accentOnLight: '#0A699B' },
};

export type BuddyId = keyof typeof BUDDIES;

export const BUDDY_IDS = Object.keys(BUDDIES) as BuddyId[];
export const DEFAULT_BUDDY_ID: BuddyId = 'classic';
