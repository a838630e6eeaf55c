// Connects the sound services to the settings, the pet, the drive and the
// notices.

import { once } from 'es-toolkit/function/once';

import type { Unsubscribe } from '../../device/subscription';
import { combineSubscriptions } from '../../helpers/combineSubscriptions';
import { showError } from '../notices/noticesSlice';
import { observeStore } from '../observeStore';
import { selectIsForeground } from '../system/systemSlice';
import type { ListenerContext } from '../types';
import {
  selectIsDozeFadeDue,
  selectIsPlayingUnderDriveLock,
} from './soundSelectors';
import { recordSoundscapeFailure, setSoundscapeSession } from './soundSlice';

const DEVICE_ERROR_MESSAGE =
  'Nodkin is having trouble playing sound. Everything else still works.';

export function startSoundListener({
  store,
  services,
}: ListenerContext): Unsubscribe {
  const { events, soundscape } = services.sound;

  function handleDriveChange(isDriving: boolean) {
    if (isDriving) soundscape.startDriveFade();
  }

  return combineSubscriptions([
    services.sound.startAudioSession(),
    events.on('sessionChange', session =>
      store.dispatch(setSoundscapeSession(session))
    ),
    events.on('soundscapeError', () =>
      store.dispatch(recordSoundscapeFailure())
    ),
    events.on(
      'deviceError',
      once(() => store.dispatch(showError(DEVICE_ERROR_MESSAGE)))
    ),
    observeStore(
      store,
      state => state.settings.volume,
      volume => soundscape.setVolume(volume)
    ),
    observeStore(
      store,
      state => state.settings.sleepTimerMin,
      minutes => soundscape.setSleepTimer(minutes)
    ),
    observeStore(store, selectIsDozeFadeDue, isDue =>
      soundscape.setDozeFade(isDue)
    ),
    observeStore(
      store,
      state => state.drive.drivingConfirmed,
      handleDriveChange
    ),
    observeStore(store, selectIsPlayingUnderDriveLock, handleDriveChange),
    // A deadline may have passed while the app was suspended.
    observeStore(store, selectIsForeground, soundscape.updateOutput),
  ]);
}
