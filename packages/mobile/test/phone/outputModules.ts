// Fakes of the native modules for sound, speech and notifications.

import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { createEmitterMethods } from './eventEmitterModule';

export const SOUND_DURATION_MS = 10_000;
const IOS_BUNDLE_PATH = '/private/var/containers/Bundle/Nodkin.app';
const ASSETS_DIRECTORY = join(__dirname, '../../assets');

export function createFakeSound({ isIos, emit }) {
  const players = new Map();
  const assetPrefix = isIos ? `${IOS_BUNDLE_PATH}/` : 'asset:/';
  const isBundled = path =>
    path.startsWith(assetPrefix) &&
    existsSync(join(ASSETS_DIRECTORY, path.slice(assetPrefix.length)));
  let category = null;

  return {
    ...createEmitterMethods(),
    players,
    getDirectories: () => ({ MainBundlePath: IOS_BUNDLE_PATH }),
    setCategory: (name, mixWithOthers) => (category = { name, mixWithOthers }),
    async prepare(path, key, _options, callback) {
      await Promise.resolve();
      if (!isBundled(path)) {
        return callback({ code: -1, message: 'resource not found' }, null);
      }
      players.set(key, {
        path,
        category,
        volume: 1,
        isLooping: false,
        startMs: null,
      });
      callback(null, { duration: SOUND_DURATION_MS / 1000 });
    },
    play: key => (players.get(key).startMs ??= Date.now()),
    stop: key => (players.get(key).startMs = null),
    release: key => players.delete(key),
    setVolume: (key, left) => (players.get(key).volume = left),
    ...(isIos
      ? {
          setNumberOfLoops: (key, count) =>
            (players.get(key).isLooping = count < 0),
        }
      : {
          setLooping: (key, isLooping) =>
            (players.get(key).isLooping = isLooping),
        }),
    getPlaying: () =>
      [...players.values()].filter(({ startMs }) => startMs !== null),
    emitSessionEvent: event => emit('onSessionChange', event),
  };
}

export function createFakeTts() {
  return {
    ...createEmitterMethods(),
    getInitStatus: jest.fn(async () => 'success'),
    setDefaultLanguage: jest.fn(async () => 'success'),
    setDucking: jest.fn(),
    setIgnoreSilentSwitch: jest.fn(),
    speak: jest.fn(async () => 1),
  };
}

export function createFakeNotifee() {
  const channels = new Map();
  const notifications = new Map();
  return {
    ...createEmitterMethods(),
    ANDROID_API_LEVEL: 36,
    channels,
    notifications,
    createChannel: async channel => channels.set(channel.id, channel),
    displayNotification: jest.fn(async notification => {
      notifications.set(notification.id, notification);
    }),
    cancelNotification: async id => notifications.delete(id),
    cancelAllNotificationsWithIds: async ([id]) => notifications.delete(id),
    async stopForegroundService() {
      notifications.forEach(({ android }, id) => {
        if (android.asForegroundService) notifications.delete(id);
      });
    },
  };
}
