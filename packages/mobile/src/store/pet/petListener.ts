import type { Unsubscribe } from '../../device/subscription';
import type { ListenerContext } from '../types';

// SCAFFOLD
export function startPetListener(_context: ListenerContext): Unsubscribe {
  return () => {};
}
