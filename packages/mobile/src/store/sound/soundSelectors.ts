// What the soundscape means for the pet, and the pet and the drive for it.

import { selectIsLockedOnDrive } from '../drive/driveSlice';
import { selectIsPetDozing } from '../pet/petSlice';
import type { RootState } from '../types';
import { selectSoundscapeSession } from './soundSlice';

/**
 * True while a soundscape runs under a sleep timer or Fade with doze. That
 * includes a pause, as a sleeper's headphones can disconnect, but not a drive.
 */
export function selectIsSleepSession(state: RootState): boolean {
  const session = selectSoundscapeSession(state);
  if (session === null || session.fades.some(fade => fade.kind === 'drive')) {
    return false;
  }
  return state.settings.sleepTimerMin !== null || state.settings.fadeWithDoze;
}

export function selectIsDozeFadeDue(state: RootState): boolean {
  return state.settings.fadeWithDoze && selectIsPetDozing(state);
}

/** True when a soundscape that was started at a stop would play into the drive. */
export function selectIsPlayingUnderDriveLock(state: RootState): boolean {
  return (
    selectIsLockedOnDrive(state) && selectSoundscapeSession(state) !== null
  );
}
