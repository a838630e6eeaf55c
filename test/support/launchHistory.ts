// The real runtime, with its device and history services side by side.

import { createRuntime } from '../../packages/mobile/src/store/runtime';
import { createTestDevice, startTestRuntime } from './testRuntime';

async function finishLaunch(runtime) {
  const { device, services, store } = runtime;
  await runtime.ready;
  await device.sqlite.getRawDatabase();
  await device.clock.advanceTimeAsync(0);
  return {
    ...device,
    ...services.history,
    store,
    async relaunchAfter(closedMs) {
      await runtime.dispose();
      device.clock.advanceTime(closedMs);
      return finishLaunch(createRuntime(device));
    },
  };
}

/** Resolves once the archiving, purge and sync at launch have run. */
export async function launchHistory(settings = {}, deviceOverrides = {}) {
  const device = createTestDevice(deviceOverrides);
  return finishLaunch(
    await startTestRuntime({ mode: 'standby', ...settings }, device)
  );
}
