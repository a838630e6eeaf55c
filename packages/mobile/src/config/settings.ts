// The user's settings: their values, limits and defaults.

import { z } from 'zod';

import { BUDDY_IDS, DEFAULT_BUDDY_ID } from '../buddies';

export const MODES = ['auto', 'standby', 'drive', 'code'] as const;
export const SOUND_IDS = [
  'purr',
  'rain',
  'drift',
  'hush',
  'white',
  'pink',
] as const;
export const SLEEP_TIMER_OPTIONS_MIN = [15, 30, 60, 90] as const;
export const RETENTION_OPTIONS_DAYS = [7, 30, 90, 365] as const;
export const MAX_VOLUME = 100;

/** Regions whose road signs show miles per hour. */
const IMPERIAL_REGION_CODES = ['US', 'GB', 'PR', 'GU', 'VI', 'AS', 'MP', 'LR'];

/** Each field falls back to its own default, so one bad value loses no other. */
export function createSettingsSchema(regionCode: string | null) {
  const isImperial = IMPERIAL_REGION_CODES.includes(regionCode ?? '');
  return z.object({
    mode: z.enum(MODES).catch('auto'),
    buddyId: z.enum(BUDDY_IDS).catch(DEFAULT_BUDDY_ID),
    units: z
      .enum(['metric', 'imperial'])
      .catch(isImperial ? 'imperial' : 'metric'),
    soundId: z.enum(SOUND_IDS).nullable().catch(null),
    volume: z.int().min(0).max(MAX_VOLUME).catch(60),
    sleepTimerMin: z.literal(SLEEP_TIMER_OPTIONS_MIN).nullable().catch(null),
    fadeWithDoze: z.boolean().catch(false),
    retentionDays: z.literal(RETENTION_OPTIONS_DAYS).nullable().catch(null),
    syncEnabled: z.boolean().catch(false),
    pastimesEnabled: z.boolean().catch(true),
    reactionSounds: z.boolean().catch(true),
    safetyAcked: z.boolean().catch(false),
    motionConsent: z.boolean().catch(false),
    onboardingComplete: z.boolean().catch(false),
  });
}

export type Settings = z.infer<ReturnType<typeof createSettingsSchema>>;
export type Mode = Settings['mode'];
export type Units = Settings['units'];
export type SoundId = (typeof SOUND_IDS)[number];
