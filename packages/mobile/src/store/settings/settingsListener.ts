// Loads the stored settings, then saves each one that changes.

import { pickBy } from 'es-toolkit/object/pickBy';

import { createSettingsSchema, type Settings } from '../../config/settings';
import { STARTUP_QUERY_TIMEOUT_MS } from '../../config/startup';
import type { Unsubscribe } from '../../device/subscription';
import { awaitWithTimeout } from '../../helpers/awaitWithTimeout';
import {
  loadSettings,
  saveSettings,
} from '../../services/settings/settingsStorage';
import { showError } from '../notices/noticesSlice';
import { observeStore } from '../observeStore';
import type { ListenerContext } from '../types';
import { selectSettings, updateSettings } from './settingsSlice';

function getChanges(current: Settings, previous: Settings): Partial<Settings> {
  return pickBy(current, (value, name) => value !== previous[name]);
}

async function loadSettingsOrDefaults({
  store,
  device,
}: ListenerContext): Promise<Settings> {
  try {
    return await awaitWithTimeout(
      loadSettings(device.settingsStore, device.regionCode),
      device.clock,
      STARTUP_QUERY_TIMEOUT_MS
    );
  } catch {
    store.dispatch(
      showError(
        'Your settings could not be read, so Nodkin is using its defaults. Restart it to try again.'
      )
    );
    return createSettingsSchema(device.regionCode).parse({});
  }
}

export async function startSettingsListener(
  context: ListenerContext
): Promise<Unsubscribe> {
  const { store, device } = context;
  store.dispatch(updateSettings(await loadSettingsOrDefaults(context)));

  // Changes stay here until a write succeeds, so the next write retries them.
  let unsavedChanges: Partial<Settings> = {};

  async function saveChanges(changes: Partial<Settings>) {
    const batch = { ...unsavedChanges, ...changes };
    unsavedChanges = batch;
    try {
      await saveSettings(device.settingsStore, batch);
      if (unsavedChanges === batch) unsavedChanges = {};
    } catch {
      store.dispatch(
        showError(
          'Your settings could not be saved. Check that your phone has free storage.'
        )
      );
    }
  }

  return observeStore(store, selectSettings, (settings, previous) => {
    if (previous !== undefined)
      void saveChanges(getChanges(settings, previous));
  });
}
