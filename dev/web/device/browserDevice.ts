// The Device that the browser entry passes to the app.

import type { Device } from '@nodkin/mobile/src/device';
import { createWebSocketConnector } from '@nodkin/mobile/src/device/webSocketConnector';

import { createStandIns } from '../../standIns';
import { createMemoryStore } from '../../standIns/memoryStore';
import { createBrowserAudio } from './browserAudio';
import { createBrowserClock } from './browserClock';
import { createBrowserNotifier } from './browserNotifier';
import { createBrowserSpeech } from './browserSpeech';
import { createBrowserSqlite } from './browserSqlite';
import { createPersistentRecord } from './browserStorage';
import { createLocalStorageStore } from './localStorageStore';

/** With a `storageName`, stored data survives a reload under that name. */
export function createBrowserDevice(seed: number, storageName: string | null) {
  const createStore = (storeName: string) =>
    storageName === null
      ? createMemoryStore()
      : createLocalStorageStore(`${storageName}/${storeName}/`);
  const standIns = createStandIns(seed);
  if (storageName !== null) {
    standIns.permissions.statuses = createPersistentRecord(
      `${storageName}/permissions`,
      standIns.permissions.statuses
    );
  }
  return {
    ...standIns,
    audio: createBrowserAudio(),
    clock: createBrowserClock(),
    notifier: createBrowserNotifier(),
    secureStore: createStore('secure'),
    settingsStore: createStore('settings'),
    sockets: createWebSocketConnector(),
    speech: createBrowserSpeech(),
    sqlite: createBrowserSqlite(storageName),
  } satisfies Device;
}

export type BrowserDevice = ReturnType<typeof createBrowserDevice>;
