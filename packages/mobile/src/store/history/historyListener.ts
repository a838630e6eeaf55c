// Keeps stored history up to date while the app runs.

import type { Unsubscribe } from '../../device/subscription';
import type { ListenerContext } from '../types';

export function startHistoryListener({
  services,
}: ListenerContext): Unsubscribe {
  void services.history.storage.expirePendingRequests();
  return () => {};
}
