// A phone for Jest: React Native and the device libraries run their real
// JavaScript, on fake native modules that answer as each platform's source does.

import { createFakeLocation, createFakeSensors } from './motionModules';
import { createFakeNetInfo, createFakeZeroconf } from './networkModules';
import {
  createFakeNotifee,
  createFakeSound,
  createFakeTts,
} from './outputModules';
import { createFakePermissions } from './permissionModule';
import {
  createFakeAsyncStorage,
  createFakeKeychain,
  createFakeSqlite,
} from './storageModules';
import { createFakeCoreModules, createFakeTimer } from './systemModules';

export const PLATFORMS = ['ios', 'android'] as const;

/** Jest resolves `.ios` files. These are redirected as Metro would resolve them. */
const PLATFORM_FILES = [
  'react-native/Libraries/Utilities/Platform',
  'react-native/Libraries/Utilities/BackHandler',
  '../../../../node_modules/react-native-permissions/dist/commonjs/methods',
  '../../../../node_modules/react-native-permissions/dist/commonjs/permissions',
];

// These hold no platform state and are slow to load, so they survive a reset.
for (const name of ['@nodkin/shared', 'rxjs']) {
  const loadedModule = jest.requireActual(name);
  jest.doMock(name, () => loadedModule);
}

/** Resets the module registry. The test file must use fake timers. */
export function installPhone(platform) {
  jest.clearAllTimers();
  jest.resetModules();
  jest.dontMock('react-native/Libraries/AppState/AppState');
  for (const path of PLATFORM_FILES) {
    jest.doMock(path, () => jest.requireActual(`${path}.${platform}`));
  }

  const ReactNative = jest.requireActual('react-native');
  const emit = (name, payload) =>
    ReactNative.DeviceEventEmitter.emit(name, payload);
  const context = { isIos: platform === 'ios', emit };
  const location = createFakeLocation(context);
  const modules = {
    ...createFakeCoreModules(context),
    ...createFakeSensors(context),
    CloudStorageCloudKit: { isCloudAvailable: async () => false },
    NotifeeApiModule: createFakeNotifee(),
    RNAsyncStorage: createFakeAsyncStorage(),
    RNBackgroundTimer: createFakeTimer(context),
    RNCNetInfo: createFakeNetInfo(context),
    RNFusedLocation: location,
    RNKeychainManager: createFakeKeychain(),
    RNPermissions: createFakePermissions(context, location),
    RNSound: createFakeSound(context),
    RNZeroconf: createFakeZeroconf(context),
    SQLite: createFakeSqlite(),
    TextToSpeech: createFakeTts(),
  };
  Object.assign(ReactNative.NativeModules, modules);

  return {
    /** React Native's own NativeModules object, so deleting an entry unlinks it. */
    modules: ReactNative.NativeModules as typeof modules,
    emit,
    loadDevice: () =>
      jest.requireActual('../../src/device/native').createNativeDevice(),
  };
}

export function startPhone(platform) {
  const phone = installPhone(platform);
  const { device, failureMessage } = phone.loadDevice();
  expect(failureMessage).toBeNull();
  return { ...phone, device };
}

export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Awaits `promise` while the fake timers run. */
export async function awaitWithTimers(promise) {
  await Promise.all([Promise.allSettled([promise]), advanceTime(20_000)]);
  return promise;
}
