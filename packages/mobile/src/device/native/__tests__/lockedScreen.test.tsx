import { advanceTime, PLATFORMS, startPhone } from '../../../../test/phone';
import { MINUTE_MS, SECOND_MS } from '../../../config/units';

jest.useFakeTimers();

it.each(PLATFORMS)(
  'plays Rain under the locked screen until its timer ends, on %s',
  async platform => {
    const { device, modules } = startPhone(platform);
    const { createRuntime } = jest.requireActual('../../../store/runtime');
    const { chooseSleepTimer, playSoundscape } = jest.requireActual(
      '../../../store/sound/soundThunks'
    );
    const { ready, store } = createRuntime(device);
    await ready;
    store.dispatch(playSoundscape('rain'));
    store.dispatch(chooseSleepTimer(15));
    modules.AppState.leaveApp();

    await advanceTime(15 * MINUTE_MS);
    expect(modules.RNSound.getPlaying()).not.toEqual([]);

    await advanceTime(32 * SECOND_MS);
    expect(modules.RNSound.getPlaying()).toEqual([]);
    expect(modules.NotifeeApiModule.notifications.size).toBe(0);
    expect(modules.RNBackgroundTimer.hasWakeLock).toBe(false);
  }
);
