// Shows the app's notifications in the browser tab's title.

import type { Notifier } from '@nodkin/mobile/src/device/notifier';

export function createBrowserNotifier(): Notifier {
  const pageTitle = document.title;
  return {
    show({ title }) {
      document.title = `${title} · ${pageTitle}`;
      return Promise.resolve();
    },
    cancel() {
      document.title = pageTitle;
      return Promise.resolve();
    },
  };
}
