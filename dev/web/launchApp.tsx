// Starts the real app on the browser's stand-ins. Every scene calls this.

import { App } from '@nodkin/mobile/App';
import { BUDDY_IDS } from '@nodkin/mobile/src/buddies';
import { MODES, type Settings } from '@nodkin/mobile/src/config/settings';
import {
  loadSettings,
  saveSettings,
} from '@nodkin/mobile/src/services/settings/settingsStorage';
import { createRuntime, type Runtime } from '@nodkin/mobile/src/store/runtime';
import type { InitialState } from '@react-navigation/native';
import type { Root } from 'react-dom/client';
import { z } from 'zod';

import {
  type SensorFeed,
  type SensorInput,
  startSensorFeed,
} from '../simulator/sensorFeed';
import { ONBOARDED_SETTINGS } from '../standIns/onboardedSettings';
import {
  type BrowserDevice,
  createBrowserDevice,
} from './device/browserDevice';
import { parseQuery } from './parseQuery';

export interface LaunchedApp {
  device: BrowserDevice;
  runtime: Runtime;
  /** Feeds an exact speed and force to the sensors. Omitted fields are kept. */
  feedSensors: (input: Partial<SensorInput>) => void;
}

declare global {
  interface Window {
    /** How the workbench and the browser tests reach the stand-ins. */
    nodkin?: LaunchedApp;
  }
}

interface LaunchOptions {
  /** Settings to store first. Passing any also completes onboarding. */
  settings?: Partial<Settings>;
  /** Keeps stored data across reloads, under this name. */
  storageName?: string;
  /** Runs before the app starts. */
  prepareDevice?: (device: BrowserDevice) => Promise<void> | void;
  initialNavigationState?: InitialState;
}

const querySchema = z.object({
  buddy: z.enum(BUDDY_IDS).optional(),
  mode: z.enum(MODES).optional(),
  seed: z.coerce.number().int().default(1),
});

function createLazyFeed(device: BrowserDevice): LaunchedApp['feedSensors'] {
  let feed: SensorFeed | null = null;
  return input => {
    if (feed === null) feed = startSensorFeed(device, input);
    else feed.setInput(input);
  };
}

export async function launchApp(
  root: Root,
  options: LaunchOptions
): Promise<LaunchedApp> {
  const { buddy, mode, seed } = parseQuery(querySchema);
  const device = createBrowserDevice(seed, options.storageName ?? null);
  if (options.settings) {
    device.permissions.statuses.location = 'granted';
    await saveSettings(device.settingsStore, {
      ...(await loadSettings(device.settingsStore, device.regionCode)),
      ...ONBOARDED_SETTINGS,
      ...options.settings,
      ...(buddy && { buddyId: buddy }),
      ...(mode && { mode }),
    });
  }
  await options.prepareDevice?.(device);
  const runtime = createRuntime(device);
  await runtime.ready;
  root.render(
    <App
      runtime={runtime}
      initialNavigationState={options.initialNavigationState}
    />
  );
  window.nodkin = { device, runtime, feedSensors: createLazyFeed(device) };
  // The workbench waits for this event on its iframe.
  window.frameElement?.dispatchEvent(new Event('applaunch'));
  return window.nodkin;
}
