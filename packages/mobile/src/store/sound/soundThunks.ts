// What the user can do with a soundscape.

import type { Settings, SoundId } from '../../config/settings';
import { recordInteraction } from '../pet/petSlice';
import { updateSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

export function playSoundscape(soundId: SoundId): AppThunk {
  return (dispatch, _getState, { services }) => {
    // A screen reader presses without a touch, which would leave the pet dozing
    // and start the doze fade at once.
    dispatch(recordInteraction());
    dispatch(updateSettings({ soundId }));
    services.sound.soundscape.playSoundscape(soundId);
  };
}

export function stopSoundscape(): AppThunk {
  return (_dispatch, _getState, { services }) =>
    services.sound.soundscape.stopSoundscape();
}

/** Choosing the current duration again restarts the countdown. */
export function chooseSleepTimer(
  sleepTimerMin: Settings['sleepTimerMin']
): AppThunk {
  return (dispatch, getState, { services }) => {
    if (sleepTimerMin === getState().settings.sleepTimerMin) {
      services.sound.soundscape.setSleepTimer(sleepTimerMin);
    } else {
      dispatch(updateSettings({ sleepTimerMin }));
    }
  };
}
