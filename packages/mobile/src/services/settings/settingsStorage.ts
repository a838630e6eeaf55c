// Reads and writes the user's settings. Each has its own key, so damage to one
// costs no other, and saving one never overwrites another that was unreadable.

import { z } from 'zod';

import { createSettingsSchema, type Settings } from '../../config/settings';
import type { KeyValueStore } from '../../device/storage';
import { parseJson } from '../../helpers/parseJson';

export function getSettingKey(name: string): string {
  return `settings.v1.${name}`;
}

export async function loadSettings(
  storage: KeyValueStore,
  regionCode: string | null
): Promise<Settings> {
  const schema = createSettingsSchema(regionCode);
  const entries = await Promise.all(
    Object.keys(schema.shape).map(async name => {
      const json = await storage.getItem(getSettingKey(name));
      return [name, parseJson(z.unknown(), json)] as const;
    })
  );
  return schema.parse(Object.fromEntries(entries));
}

export async function saveSettings(
  storage: KeyValueStore,
  changes: Partial<Settings>
): Promise<void> {
  await Promise.all(
    Object.entries(changes).map(([name, value]) =>
      storage.setItem(getSettingKey(name), JSON.stringify(value))
    )
  );
}
