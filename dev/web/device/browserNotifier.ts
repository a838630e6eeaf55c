import type { Notifier } from '@nodkin/mobile/src/device/notifier';

// SCAFFOLD
export function createBrowserNotifier(): Notifier {
  return { show: () => Promise.resolve(), cancel: () => Promise.resolve() };
}
