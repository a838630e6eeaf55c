// Merges several subscriptions into one.

import type { Unsubscribe } from '../device/subscription';

export function combineSubscriptions(
  subscriptions: readonly Unsubscribe[]
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
