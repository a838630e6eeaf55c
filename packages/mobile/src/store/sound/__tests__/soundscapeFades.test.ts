import { HOUR_MS, MINUTE_MS } from '../../../config/units';
import { loadSettings } from '../../../services/settings/settingsStorage';
import { recordInteraction, selectIsPetDozing } from '../../pet/petSlice';
import { updateSettings } from '../../settings/settingsSlice';
import { selectIsSleepSession } from '../soundSelectors';
import { chooseSleepTimer } from '../soundThunks';
import { DEFAULT_GAIN, startRain, startSoundRuntime } from './soundRuntime';

/** Plays until the soundscape stops, and returns how long that took. */
function measureTimeToStopMs(app) {
  let elapsedMs = 0;
  while (app.getLoopNames().length > 0 && elapsedMs < 2 * HOUR_MS) {
    app.clock.advanceTime(1000);
    elapsedMs += 1000;
  }
  return elapsedMs;
}

describe('the sleep timer', () => {
  it.each([15, 30, 60, 90])('stops 30 s after %d minutes', async minutes => {
    const app = await startRain({ sleepTimerMin: minutes });
    expect(measureTimeToStopMs(app)).toBe(minutes * MINUTE_MS + 30_000);
  });

  it('keeps the full volume until its deadline', async () => {
    const app = await startRain({ sleepTimerMin: 15 });
    app.clock.advanceTime(15 * MINUTE_MS);
    expect(app.getGain()).toBe(DEFAULT_GAIN);
  });

  it('lowers the gain in small steps throughout the fade', async () => {
    const app = await startRain({ sleepTimerMin: 15 });
    app.clock.advanceTime(15 * MINUTE_MS);
    for (let elapsedMs = 100; elapsedMs < 30_000; elapsedMs += 100) {
      const previousGain = app.getGain();
      app.clock.advanceTime(100);
      expect(previousGain - app.getGain()).toBeGreaterThan(0);
      expect(previousGain - app.getGain()).toBeLessThan(DEFAULT_GAIN / 100);
    }
  });

  it('leaves the saved volume as it was', async () => {
    const app = await startRain({ sleepTimerMin: 15, volume: 80 });
    await app.clock.advanceTimeAsync(16 * MINUTE_MS);
    const settings = await loadSettings(app.device.settingsStore, null);
    expect(settings.volume).toBe(80);
  });

  it('stops on return if the app was suspended past the deadline', async () => {
    const app = await startRain({ sleepTimerMin: 15 });
    app.device.lifecycle.setState('background');
    app.clock.suspendTimers(20 * MINUTE_MS);
    app.device.lifecycle.setState('active');
    expect(app.getLoopNames()).toEqual([]);
  });

  it('counts time spent suspended', async () => {
    const app = await startRain({ sleepTimerMin: 15 });
    app.device.lifecycle.setState('background');
    app.clock.suspendTimers(15 * MINUTE_MS + 10_000);
    app.device.lifecycle.setState('active');
    expect(measureTimeToStopMs(app)).toBe(20_000);
  });

  it('does not resume after a call that outlasts it', async () => {
    const app = await startRain({ sleepTimerMin: 15 });
    app.clock.advanceTime(14 * MINUTE_MS);
    app.audio.emitSessionEvent('callStarted');
    app.clock.suspendTimers(2 * MINUTE_MS);
    app.audio.emitSessionEvent('callEnded');
    await app.clock.advanceTimeAsync(0);
    expect(app.getLoopNames()).toEqual([]);
  });

  it('ignores a change of the date', async () => {
    const app = await startRain({ sleepTimerMin: 15 });
    app.clock.shiftEpoch(HOUR_MS);
    expect(measureTimeToStopMs(app)).toBe(15.5 * MINUTE_MS);
  });

  it.each([15, 30])('restarts when %d minutes is chosen', async minutes => {
    const app = await startRain({ sleepTimerMin: 15 });
    app.clock.advanceTime(12 * MINUTE_MS);
    app.dispatch(chooseSleepTimer(minutes));
    expect(measureTimeToStopMs(app)).toBe((minutes + 0.5) * MINUTE_MS);
  });

  it('keeps its deadline when another sound is chosen', async () => {
    const app = await startRain({ sleepTimerMin: 15 });
    app.clock.advanceTime(12 * MINUTE_MS);
    await app.playSound('hush');
    expect(measureTimeToStopMs(app)).toBe(3.5 * MINUTE_MS);
  });

  it('restarts when a sound is chosen during the fade', async () => {
    const app = await startRain({ sleepTimerMin: 15 });
    app.clock.advanceTime(15 * MINUTE_MS + 20_000);
    await app.playSound('rain');
    expect(measureTimeToStopMs(app)).toBe(15.5 * MINUTE_MS);
  });

  it('restores the volume when it is turned off during the fade', async () => {
    const app = await startRain({ sleepTimerMin: 15 });
    app.clock.advanceTime(15 * MINUTE_MS + 20_000);
    app.dispatch(chooseSleepTimer(null));
    app.clock.advanceTime(MINUTE_MS);
    expect(app.getGain()).toBe(DEFAULT_GAIN);
  });
});

describe('Fade with doze', () => {
  async function startDozing(settings) {
    const app = await startRain(settings);
    app.clock.advanceTime(10 * MINUTE_MS);
    expect(selectIsPetDozing(app.getState())).toBe(true);
    return app;
  }

  it('stops the sound 60 s after the pet dozes', async () => {
    const app = await startDozing({ fadeWithDoze: true });
    expect(measureTimeToStopMs(app)).toBe(60_000);
  });

  it('has halved the level 30 s after the pet dozes', async () => {
    const app = await startDozing({ fadeWithDoze: true });
    app.clock.advanceTime(30_000);
    expect(app.getGain()).toBeCloseTo(DEFAULT_GAIN / 4);
  });

  it('ends a longer sleep timer early, with the screen off too', async () => {
    const app = await startRain({ fadeWithDoze: true, sleepTimerMin: 60 });
    app.device.lifecycle.setState('background');
    expect(measureTimeToStopMs(app)).toBe(11 * MINUTE_MS);
  });

  it('does nothing while it is off', async () => {
    const app = await startDozing({ fadeWithDoze: false });
    app.clock.advanceTime(5 * MINUTE_MS);
    expect(app.getGain()).toBe(DEFAULT_GAIN);
  });

  it.each([
    ['the pet is woken', recordInteraction()],
    ['it is turned off', updateSettings({ fadeWithDoze: false })],
  ])('restores the volume if %s during the fade', async (_name, action) => {
    const app = await startDozing({ fadeWithDoze: true });
    app.clock.advanceTime(50_000);
    app.dispatch(action);
    app.clock.advanceTime(20_000);
    expect(app.getGain()).toBe(DEFAULT_GAIN);
  });

  it.each(['advanceTime', 'suspendTimers'])(
    'stays off if the pet is woken after the fade (%s)',
    async clockMethod => {
      const app = await startDozing({ fadeWithDoze: true });
      app.clock[clockMethod](60_000);
      app.dispatch(recordInteraction());
      await app.clock.advanceTimeAsync(5000);
      expect(app.getLoopNames()).toEqual([]);
    }
  );
});

describe('a sleep session', () => {
  it.each([
    [{}, false],
    [{ sleepTimerMin: 15 }, true],
    [{ fadeWithDoze: true }, true],
  ])('while Rain plays with %j is %s', async (settings, expected) => {
    const app = await startRain(settings);
    expect(selectIsSleepSession(app.getState())).toBe(expected);
  });

  it('needs a soundscape', async () => {
    const app = await startSoundRuntime({
      sleepTimerMin: 15,
      fadeWithDoze: true,
    });
    expect(selectIsSleepSession(app.getState())).toBe(false);
  });

  it('continues after the headphones disconnect', async () => {
    const app = await startRain({ sleepTimerMin: 15 });
    app.audio.emitSessionEvent('headphonesDisconnected');
    expect(selectIsSleepSession(app.getState())).toBe(true);
  });

  it.each([{ sleepTimerMin: 15 }, { fadeWithDoze: true }])(
    'has no voice line during or after it with %j',
    async settings => {
      const app = await startRain(settings);
      await app.clock.advanceTimeAsync(20 * MINUTE_MS);
      expect(app.audio.playedSounds).toEqual([
        'soundscape_rain_1',
        'soundscape_rain_2',
      ]);
    }
  );
});
