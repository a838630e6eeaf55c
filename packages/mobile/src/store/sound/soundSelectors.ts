import type { RootState } from '../types';

// SCAFFOLD
/** True while a soundscape plays under a sleep timer or Fade with doze. */
export const selectIsSleepSession = (_state: RootState): boolean => false;
