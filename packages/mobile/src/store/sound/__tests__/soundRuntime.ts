// The real store and services, with shortcuts for the soundscape tests.

import { createManualClock } from '../../../../../../test/support/manualClock';
import {
  createTestDevice,
  startTestRuntime,
} from '../../../../../../test/support/testRuntime';
import { playSoundscape } from '../soundThunks';

/** The gain of the default volume, 60. */
export const DEFAULT_GAIN = 0.36;

function createSuspendableClock() {
  const clock = createManualClock();
  let suspendedMs = 0;
  return {
    ...clock,
    getMonotonicMs: () => clock.getMonotonicMs() + suspendedMs,
    /** Time passes and no timer fires, as in a suspended app. */
    suspendTimers(durationMs) {
      suspendedMs += durationMs;
    },
  };
}

export async function startSoundRuntime(settings = {}) {
  const clock = createSuspendableClock();
  const device = createTestDevice({ clock });
  const runtime = await startTestRuntime(
    { mode: 'standby', ...settings },
    device
  );
  const { audio } = device;
  const { dispatch, getState } = runtime.store;
  return {
    ...runtime,
    audio,
    clock,
    dispatch,
    getState,
    async playSound(soundId) {
      dispatch(playSoundscape(soundId));
      await clock.advanceTimeAsync(0);
    },
    getLoopNames: () => audio.getPlayingLoops().map(loop => loop.soundName),
    getGain: () => audio.getPlayingLoops()[0]?.volume,
  };
}

/** Rain has just started, and no time has passed. */
export async function startRain(settings = {}) {
  const app = await startSoundRuntime(settings);
  await app.playSound('rain');
  return app;
}
