// Builds the phone's Device. A library that fails to load costs only its own
// feature.

/* eslint-disable @typescript-eslint/no-require-imports -- Most device libraries
   throw on load when their native module is broken, and only a require call can
   be caught. */

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Device } from '..';
import { createWebSocketConnector } from '../webSocketConnector';
import { createNativeLifecycle } from './lifecycle';
import { getRegionCode } from './region';
import {
  UNAVAILABLE_ADAPTERS,
  type LibraryAdapters,
} from './unavailableAdapters';

const FEATURE_LABELS: Record<keyof LibraryAdapters, string> = {
  audio: 'sound',
  clock: 'timers under the locked screen',
  cloud: 'sync',
  discovery: 'finding computers',
  keepAwake: 'keeping the screen on',
  location: 'location',
  motion: 'motion',
  notifier: 'notifications',
  permissions: 'permissions',
  secureStore: 'pairing',
  speech: 'speech',
  sqlite: 'history',
  wifi: 'the Wi-Fi check',
};

const modules = {
  audio: () => require('./audio') as typeof import('./audio'),
  clock: () => require('./clock') as typeof import('./clock'),
  cloud: () => require('./cloud') as typeof import('./cloud'),
  discovery: () => require('./discovery') as typeof import('./discovery'),
  keepAwake: () => require('./keepAwake') as typeof import('./keepAwake'),
  location: () => require('./location') as typeof import('./location'),
  motion: () => require('./motion') as typeof import('./motion'),
  notifier: () => require('./notifier') as typeof import('./notifier'),
  permissions: () => require('./permissions') as typeof import('./permissions'),
  secureStore: () => require('./secureStore') as typeof import('./secureStore'),
  speech: () => require('./speech') as typeof import('./speech'),
  sqlite: () => require('./sqlite') as typeof import('./sqlite'),
  wifi: () => require('./wifi') as typeof import('./wifi'),
};

export interface NativeDeviceResult {
  device: Device;
  /** For the user, if any adapter failed to load. */
  failureMessage: string | null;
}

export function createNativeDevice(): NativeDeviceResult {
  const failedLabels: string[] = [];

  function loadAdapter<Name extends keyof LibraryAdapters>(
    name: Name,
    createAdapter: () => LibraryAdapters[Name]
  ): LibraryAdapters[Name] {
    try {
      return createAdapter();
    } catch (error) {
      console.error(`The ${name} adapter failed to load`, error);
      failedLabels.push(FEATURE_LABELS[name]);
      return UNAVAILABLE_ADAPTERS[name];
    }
  }

  const lifecycle = createNativeLifecycle();
  const clock = loadAdapter('clock', () => modules.clock().createNativeClock());
  const wifi = loadAdapter('wifi', () => modules.wifi().createNativeWifi());
  const device: Device = {
    clock,
    lifecycle,
    wifi,
    audio: loadAdapter('audio', () =>
      modules.audio().createNativeAudio(clock, lifecycle)
    ),
    cloud: loadAdapter('cloud', () => modules.cloud().createPlatformCloud()),
    discovery: loadAdapter('discovery', () =>
      modules.discovery().createNativeDiscovery(wifi)
    ),
    keepAwake: loadAdapter('keepAwake', () =>
      modules.keepAwake().createNativeKeepAwake(lifecycle)
    ),
    location: loadAdapter('location', () =>
      modules.location().createNativeLocation(clock)
    ),
    motion: loadAdapter('motion', () =>
      modules.motion().createNativeMotion(clock)
    ),
    notifier: loadAdapter('notifier', () =>
      modules.notifier().createNativeNotifier(lifecycle)
    ),
    permissions: loadAdapter('permissions', () =>
      modules.permissions().createNativePermissions(AsyncStorage)
    ),
    secureStore: loadAdapter('secureStore', () =>
      modules.secureStore().createNativeSecureStore()
    ),
    speech: loadAdapter('speech', () => modules.speech().createNativeSpeech()),
    sqlite: loadAdapter('sqlite', () => modules.sqlite().createNativeSqlite()),
    // The default store stays out of iOS backups, like the pairing tokens that
    // its host records refer to.
    settingsStore: AsyncStorage,
    sockets: createWebSocketConnector(),
    regionCode: getRegionCode(),
    getRandom: Math.random,
  };
  const failureMessage =
    failedLabels.length > 0
      ? `Not working on this phone: ${failedLabels.join(', ')}.`
      : null;
  return { device, failureMessage };
}
