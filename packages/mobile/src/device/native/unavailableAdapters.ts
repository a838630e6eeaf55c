// What replaces an adapter whose library failed to load: each operation reports
// the failure in the way that its interface defines.

import { noop } from 'es-toolkit/function/noop';

import type { Device } from '..';
import type { KeyValueStore } from '../storage';
import { createQueuedClock } from './timerQueue';

declare const performance: { now(): number };

const createError = () => new Error('The native module failed to load');
const rejectOperation = () => Promise.reject(createError());

const unavailableStore: KeyValueStore = {
  getItem: rejectOperation,
  setItem: rejectOperation,
  removeItem: rejectOperation,
  getAllKeys: rejectOperation,
};

export type LibraryAdapters = Omit<
  Device,
  'lifecycle' | 'settingsStore' | 'sockets' | 'regionCode' | 'getRandom'
>;

export const UNAVAILABLE_ADAPTERS: LibraryAdapters = {
  audio: {
    loadSound: rejectOperation,
    setBackgroundPlayback: () => Promise.resolve(),
    subscribe: () => noop,
  },
  // React Native's own timers are correct while the app is on screen.
  clock: createQueuedClock({
    getMonotonicMs: () => performance.now(),
    setTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
  }),
  cloud: null,
  discovery: { subscribe: () => noop },
  keepAwake: { setEnabled: noop },
  location: {
    subscribe({ onError }) {
      onError('unavailable');
      return noop;
    },
  },
  motion: {
    getCapabilities: () =>
      Promise.resolve({ hasAccelerometer: false, hasGyroscope: false }),
    subscribe({ onError }) {
      onError(createError());
      return noop;
    },
  },
  notifier: { show: rejectOperation, cancel: () => Promise.resolve() },
  permissions: {
    getStatus: () => Promise.resolve('undetermined'),
    requestAccess: rejectOperation,
    openSystemSettings: rejectOperation,
  },
  secureStore: unavailableStore,
  speech: { speakText: rejectOperation },
  sqlite: { openDatabase: rejectOperation },
  wifi: { subscribe: () => noop },
};
