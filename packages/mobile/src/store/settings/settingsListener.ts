// Loads the stored settings, then saves each change.

import type { Unsubscribe } from '../../device/subscription';
import {
  loadSettings,
  saveSettings,
} from '../../services/settings/settingsStorage';
import { showError } from '../notices/noticesSlice';
import { observeStore } from '../observeStore';
import type { ListenerContext } from '../types';
import { selectSettings, updateSettings } from './settingsSlice';

export async function startSettingsListener({
  store,
  device,
}: ListenerContext): Promise<Unsubscribe> {
  const stored = await loadSettings(device.settingsStore, device.regionCode);
  store.dispatch(updateSettings(stored));
  return observeStore(store, selectSettings, (settings, previous) => {
    if (previous === undefined) return;
    saveSettings(device.settingsStore, settings).catch(() =>
      store.dispatch(showError('Your settings could not be saved.'))
    );
  });
}
