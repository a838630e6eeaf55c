// Reads and writes the user's settings.

import { createSettingsSchema, type Settings } from '../../config/settings';
import type { KeyValueStore } from '../../device/storage';

const SETTINGS_KEY = 'settings';

export async function loadSettings(
  storage: KeyValueStore,
  regionCode: string | null
): Promise<Settings> {
  const schema = createSettingsSchema(regionCode);
  const json = await storage.getItem(SETTINGS_KEY);
  try {
    return schema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return schema.parse({});
  }
}

export function saveSettings(
  storage: KeyValueStore,
  settings: Partial<Settings>
): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
