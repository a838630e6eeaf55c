// The settings of a user who has accepted every step of onboarding.

import type { Settings } from '@nodkin/mobile/src/config/settings';

export const ONBOARDED_SETTINGS = {
  safetyAcked: true,
  onboardingComplete: true,
  motionConsent: true,
} satisfies Partial<Settings>;
