import fc from 'fast-check';

import { createMemoryStore } from '../../../../../../dev/standIns/memoryStore';
import { createSettingsSchema } from '../../../config/settings';
import { getSettingKey, loadSettings, saveSettings } from '../settingsStorage';

const DEFAULT_SETTINGS = {
  mode: 'auto',
  buddyId: 'classic',
  units: 'metric',
  soundId: null,
  volume: 60,
  sleepTimerMin: null,
  fadeWithDoze: false,
  retentionDays: null,
  syncEnabled: false,
  pastimesEnabled: true,
  reactionSounds: true,
  safetyAcked: false,
  motionConsent: false,
  onboardingComplete: false,
};

const CUSTOM_SETTINGS = {
  mode: 'code',
  buddyId: 'sakura',
  units: 'imperial',
  soundId: 'rain',
  volume: 0,
  sleepTimerMin: 30,
  fadeWithDoze: true,
  retentionDays: 90,
  syncEnabled: true,
  pastimesEnabled: false,
  reactionSounds: false,
  safetyAcked: true,
  motionConsent: true,
  onboardingComplete: true,
};

async function loadWithStoredText(name, text) {
  const storage = createMemoryStore();
  await saveSettings(storage, CUSTOM_SETTINGS);
  await storage.setItem(getSettingKey(name), text);
  return loadSettings(storage, null);
}

describe('loadSettings', () => {
  it('returns the defaults on a first launch', async () => {
    expect(await loadSettings(createMemoryStore(), null)).toEqual(
      DEFAULT_SETTINGS
    );
  });

  it.each([
    ['US', 'imperial'],
    ['GB', 'imperial'],
    ['CA', 'metric'],
    ['DE', 'metric'],
  ])(
    'defaults the units in region %s to %s',
    async (regionCode, expectedUnits) => {
      const { units } = await loadSettings(createMemoryStore(), regionCode);
      expect(units).toBe(expectedUnits);
    }
  );

  it('returns every saved value', async () => {
    const storage = createMemoryStore();
    await saveSettings(storage, CUSTOM_SETTINGS);
    expect(await loadSettings(storage, 'DE')).toEqual(CUSTOM_SETTINGS);
  });

  it('reads version 1 of the stored format', async () => {
    const storage = createMemoryStore();
    await storage.setItem('settings.v1.buddyId', '"neon"');
    expect(await loadSettings(storage, null)).toMatchObject({
      buddyId: 'neon',
    });
  });

  it.each([
    ['buddyId', '"dragon"'],
    ['mode', '"cod'],
    ['volume', '101'],
    ['volume', '12.5'],
    ['retentionDays', '0'],
    ['sleepTimerMin', '"15"'],
    ['safetyAcked', '"true"'],
    ['pastimesEnabled', ''],
  ])('resets only %s when it is stored as %s', async (name, text) => {
    expect(await loadWithStoredText(name, text)).toEqual({
      ...CUSTOM_SETTINGS,
      [name]: DEFAULT_SETTINGS[name],
    });
  });

  it('returns valid settings and keeps the others for any stored text', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.keys(CUSTOM_SETTINGS)),
        fc.oneof(fc.string({ unit: 'binary' }), fc.json()),
        async (name, text) => {
          const settings = await loadWithStoredText(name, text);
          expect(createSettingsSchema(null).parse(settings)).toEqual(settings);
          expect(settings).toEqual({
            ...CUSTOM_SETTINGS,
            [name]: settings[name],
          });
        }
      ),
      { seed: 1, numRuns: 200 }
    );
  });
});
