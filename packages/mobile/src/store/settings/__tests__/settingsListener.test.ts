import {
  createTestDevice,
  startTestRuntime,
} from '../../../../../../test/support/testRuntime';
import { STARTUP_QUERY_TIMEOUT_MS } from '../../../config/startup';
import {
  loadSettings,
  saveSettings,
} from '../../../services/settings/settingsStorage';
import { createRuntime } from '../../runtime';
import { updateSettings } from '../settingsSlice';

const STORED_SETTINGS = { buddyId: 'neon', retentionDays: 30, volume: 10 };

let runtime;
afterEach(() => runtime.dispose());

async function changeSettings(changes) {
  runtime.store.dispatch(updateSettings(changes));
  await runtime.device.clock.advanceTimeAsync(0);
}

const loadStoredSettings = () =>
  loadSettings(runtime.device.settingsStore, null);
const getNoticeText = () => runtime.store.getState().notices.latest?.text;

describe('with working storage', () => {
  it('saves a change', async () => {
    runtime = await startTestRuntime();
    await changeSettings({ mode: 'code' });
    expect(await loadStoredSettings()).toMatchObject({ mode: 'code' });
  });

  it('saves the last of several rapid changes', async () => {
    runtime = await startTestRuntime();
    runtime.store.dispatch(updateSettings({ volume: 5 }));
    await changeSettings({ volume: 60 });
    expect(await loadStoredSettings()).toMatchObject({ volume: 60 });
  });
});

describe.each([
  ['rejects', () => Promise.reject(new Error('I/O error'))],
  ['never settles', () => new Promise(() => {})],
])('when reading the settings %s', (_description, readSetting) => {
  beforeEach(async () => {
    const device = createTestDevice({ regionCode: 'US' });
    await saveSettings(device.settingsStore, STORED_SETTINGS);
    const { getItem } = device.settingsStore;
    device.settingsStore.getItem = key =>
      key.startsWith('settings.') ? readSetting() : getItem(key);
    runtime = createRuntime(device);
    await device.clock.advanceTimeAsync(STARTUP_QUERY_TIMEOUT_MS);
    await runtime.ready;
    device.settingsStore.getItem = getItem;
  });

  it('starts with the defaults for the region', () => {
    expect(runtime.store.getState().settings).toMatchObject({
      buddyId: 'classic',
      units: 'imperial',
      retentionDays: null,
    });
  });

  it('shows an error', () => {
    expect(getNoticeText()).toContain('settings could not be read');
  });

  it('overwrites only the setting that the user changes', async () => {
    await changeSettings({ volume: 80 });
    expect(await loadStoredSettings()).toMatchObject({
      ...STORED_SETTINGS,
      volume: 80,
    });
  });
});

describe('when a write fails', () => {
  beforeEach(async () => {
    runtime = await startTestRuntime();
    jest
      .spyOn(runtime.device.settingsStore, 'setItem')
      .mockRejectedValueOnce(new Error('Disk full'));
    await changeSettings({ buddyId: 'baby' });
  });

  it('shows an error', () => {
    expect(getNoticeText()).toContain('settings could not be saved');
  });

  it('keeps the change in the store', () => {
    expect(runtime.store.getState().settings.buddyId).toBe('baby');
  });

  it('retries it with the next change', async () => {
    await changeSettings({ volume: 20 });
    expect(await loadStoredSettings()).toMatchObject({
      buddyId: 'baby',
      volume: 20,
    });
  });
});
