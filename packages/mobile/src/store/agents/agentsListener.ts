import type { Unsubscribe } from '../../device/subscription';
import type { ListenerContext } from '../types';

// SCAFFOLD
export function startAgentsListener(_context: ListenerContext): Unsubscribe {
  return () => {};
}
