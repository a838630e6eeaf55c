// The real store and services on stand-in devices, without any screen.

import { createStandIns } from '../../dev/standIns';
import { ONBOARDED_SETTINGS } from '../../dev/standIns/onboardedSettings';
import { saveSettings } from '../../packages/mobile/src/services/settings/settingsStorage';
import { createRuntime } from '../../packages/mobile/src/store/runtime';
import { createManualClock } from './manualClock';
import { createRecordingAudio, createRecordingSpeech } from './recordingAudio';
import { createRecordingNotifier } from './recordingNotifier';
import { createTestSockets } from './testSockets';
import { createTestSqlite } from './testSqlite';

export function createTestDevice({ seed = 1, ...overrides } = {}) {
  const clock = overrides.clock ?? createManualClock();
  const standIns = createStandIns(seed);
  standIns.permissions.statuses.location = 'granted';
  return {
    ...standIns,
    audio: createRecordingAudio(clock),
    clock,
    notifier: createRecordingNotifier(),
    sockets: createTestSockets(),
    speech: createRecordingSpeech(),
    sqlite: createTestSqlite(),
    ...overrides,
  };
}

/** Starts past onboarding, with location and motion allowed. */
export async function startTestRuntime(
  settings = {},
  device = createTestDevice()
) {
  await saveSettings(device.settingsStore, {
    ...ONBOARDED_SETTINGS,
    ...settings,
  });
  const runtime = createRuntime(device);
  await runtime.ready;
  return runtime;
}
