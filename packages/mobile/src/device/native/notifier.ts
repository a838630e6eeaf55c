// Local notifications on notifee. They are silent while the app is on screen,
// where the banner and the chime already alert.

import notifee, { AndroidImportance } from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';

import type { AppLifecycle } from '../lifecycle';
import type { Notifier } from '../notifier';
import { createAndroidOptions } from './androidNotification';

const ALERT_CHANNEL = {
  id: 'requests',
  name: 'Agent requests',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const SILENT_CHANNEL = {
  id: 'requests-silent',
  name: 'Agent requests while Nodkin is open',
  importance: AndroidImportance.LOW,
  vibration: false,
};

/** On Android, notifee parses the title and the body as HTML. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

export function createNativeNotifier(lifecycle: AppLifecycle): Notifier {
  // In order, or a cancel could overtake the notification that it is meant for.
  const mutex = new Mutex();
  // A tap only opens the app, but notifee warns unless a handler is set.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    show: ({ id, title, body }) =>
      mutex.runExclusive(async () => {
        const isOnScreen = lifecycle.getState() !== 'background';
        const channel = isOnScreen ? SILENT_CHANNEL : ALERT_CHANNEL;
        await notifee.displayNotification({
          id,
          title: formatText(title),
          body: formatText(body),
          android: await createAndroidOptions(channel),
          ios: {
            sound: 'default',
            foregroundPresentationOptions: {
              alert: false,
              badge: false,
              banner: false,
              sound: false,
              list: true,
            },
          },
        });
      }),
    cancel: id => mutex.runExclusive(() => notifee.cancelNotification(id)),
  };
}
