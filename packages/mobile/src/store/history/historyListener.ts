import type { Unsubscribe } from '../../device/subscription';
import type { ListenerContext } from '../types';

// SCAFFOLD
export function startHistoryListener(_context: ListenerContext): Unsubscribe {
  return () => {};
}
