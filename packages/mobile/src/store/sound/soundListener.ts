import type { Unsubscribe } from '../../device/subscription';
import type { ListenerContext } from '../types';

// SCAFFOLD
export function startSoundListener(_context: ListenerContext): Unsubscribe {
  return () => {};
}
