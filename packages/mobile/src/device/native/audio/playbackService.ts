// Android's foreground service and wake lock, which keep a soundscape and its
// timers running under the locked screen.

import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import BackgroundTimer from 'react-native-background-timer';

import type { AudioOutput } from '../../audio';
import { createAndroidOptions } from '../androidNotification';

const CHANNEL = {
  id: 'soundscape',
  name: 'Soundscape playing',
  importance: AndroidImportance.LOW,
  badge: false,
  vibration: false,
};

export function createPlaybackService(): AudioOutput['setBackgroundPlayback'] {
  const mutex = new Mutex();
  let isRunning = false;
  let finishTask: (() => void) | undefined;
  notifee.registerForegroundService(
    () => new Promise(resolve => (finishTask = resolve))
  );

  async function startService(title: string) {
    isRunning = true;
    BackgroundTimer.start();
    await notifee.displayNotification({
      id: CHANNEL.id,
      title,
      body: 'Tap to open Nodkin',
      android: {
        ...(await createAndroidOptions(CHANNEL)),
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
        ],
        ongoing: true,
        autoCancel: false,
      },
    });
  }

  async function stopService() {
    if (!isRunning) return;
    isRunning = false;
    BackgroundTimer.stop();
    await notifee.stopForegroundService();
    finishTask?.();
  }

  // In order, or a quick stop could overtake the start and leave the service on.
  return title =>
    mutex.runExclusive(() =>
      title === null ? stopService() : startService(title)
    );
}
