// Reads and writes the user's settings. Each has its own key, so damage to one
// costs no other, and saving one never overwrites another that was unreadable.

import { attempt } from 'es-toolkit/util/attempt';

import { createSettingsSchema, type Settings } from '../../config/settings';
import type { KeyValueStore } from '../../device/storage';

export function getSettingKey(name: string): string {
  return `settings.v1.${name}`;
}

/** Returns undefined, which selects the default, if `json` is absent or invalid. */
function parseStoredValue(json: string | null): unknown {
  const [error, value] = attempt((): unknown => JSON.parse(json ?? ''));
  return error === null ? value : undefined;
}

export async function loadSettings(
  storage: KeyValueStore,
  regionCode: string | null
): Promise<Settings> {
  const schema = createSettingsSchema(regionCode);
  const entries = await Promise.all(
    Object.keys(schema.shape).map(async name => {
      const json = await storage.getItem(getSettingKey(name));
      return [name, parseStoredValue(json)] as const;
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
