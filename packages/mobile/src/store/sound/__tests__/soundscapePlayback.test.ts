import { startSensorFeed } from '../../../../../../dev/simulator/sensorFeed';
import { SOUND_IDS } from '../../../config/settings';
import { SOUNDSCAPES } from '../../../config/sound';
import { HOUR_MS, MINUTE_MS } from '../../../config/units';
import { updateSettings } from '../../settings/settingsSlice';
import { selectIsSleepSession } from '../soundSelectors';
import { playSoundscape, stopSoundscape } from '../soundThunks';
import { DEFAULT_GAIN, startRain, startSoundRuntime } from './soundRuntime';

const RAIN_LAYERS = SOUNDSCAPES.rain.layers;

describe('a soundscape', () => {
  it.each(SOUND_IDS)('loops every layer of %s', async soundId => {
    const app = await startSoundRuntime();
    await app.playSound(soundId);
    expect(app.getLoopNames()).toEqual(SOUNDSCAPES[soundId].layers);
  });

  it('does not start at launch, although one was chosen before', async () => {
    const app = await startSoundRuntime({ soundId: 'rain', sleepTimerMin: 15 });
    await app.clock.advanceTimeAsync(5000);
    expect(app.getLoopNames()).toEqual([]);
  });

  it('ramps up from silence to the saved volume', async () => {
    const app = await startRain();
    expect(app.getGain()).toBe(0);
    app.clock.advanceTime(1000);
    expect(app.getGain()).toBe(DEFAULT_GAIN);
  });

  it.each([
    [0, 0],
    [50, 0.25],
    [100, 1],
  ])('plays volume %d at gain %d', async (volume, expectedGain) => {
    const app = await startRain();
    app.clock.advanceTime(1000);
    app.dispatch(updateSettings({ volume }));
    app.clock.advanceTime(1000);
    expect(app.getGain()).toBe(expectedGain);
  });

  it('is silent within a second of Stop', async () => {
    const app = await startRain();
    app.clock.advanceTime(1000);
    app.dispatch(stopSoundscape());
    app.clock.advanceTime(1000);
    expect(app.getLoopNames()).toEqual([]);
  });

  it('crossfades to the next one chosen', async () => {
    const app = await startRain();
    app.clock.advanceTime(1000);
    await app.playSound('pink');
    expect(app.getLoopNames()).toEqual([...RAIN_LAYERS, 'soundscape_pink_1']);
    app.clock.advanceTime(1000);
    expect(app.getLoopNames()).toEqual(['soundscape_pink_1']);
  });

  it('never sounds if it is stopped while loading', async () => {
    const app = await startSoundRuntime();
    app.audio.faults.loadDelayMs = 500;
    await app.playSound('rain');
    app.dispatch(stopSoundscape());
    await app.clock.advanceTimeAsync(1000);
    expect(app.audio.playedSounds).toEqual([]);
  });

  it('plays all night in the background without restarting', async () => {
    const app = await startRain({ reactionSounds: false });
    app.device.lifecycle.setState('background');
    app.clock.advanceTime(8 * HOUR_MS);
    expect(app.getGain()).toBe(DEFAULT_GAIN);
    expect(app.audio.playedSounds).toEqual(RAIN_LAYERS);
  });

  it('holds background playback from Play until Stop', async () => {
    const app = await startRain();
    expect(app.audio.backgroundTitle).toBe('Rain');
    app.dispatch(stopSoundscape());
    expect(app.audio.backgroundTitle).toBeNull();
  });
});

describe('calls and headphones', () => {
  it.each([
    [['callStarted'], []],
    [['callStarted', 'callEnded'], RAIN_LAYERS],
    [['headphonesDisconnected'], []],
    [['headphonesDisconnected', 'callStarted', 'callEnded'], []],
    [['callStarted', 'headphonesDisconnected', 'callEnded'], []],
  ])('after %j, the loops are %j', async (events, expectedLoopNames) => {
    const app = await startRain();
    events.forEach(app.audio.emitSessionEvent);
    await app.clock.advanceTimeAsync(0);
    expect(app.getLoopNames()).toEqual(expectedLoopNames);
  });

  it('do not restart a soundscape that was stopped', async () => {
    const app = await startRain();
    app.audio.emitSessionEvent('callStarted');
    app.dispatch(stopSoundscape());
    app.audio.emitSessionEvent('callEnded');
    await app.clock.advanceTimeAsync(1000);
    expect(app.getLoopNames()).toEqual([]);
  });

  it('keep a soundscape chosen during a call silent', async () => {
    const app = await startSoundRuntime();
    app.audio.emitSessionEvent('callStarted');
    await app.playSound('rain');
    expect(app.audio.playedSounds).toEqual([]);
  });

  it('leave a soundscape off after a call of over 10 minutes', async () => {
    const app = await startRain();
    app.audio.emitSessionEvent('callStarted');
    app.clock.suspendTimers(11 * MINUTE_MS);
    app.audio.emitSessionEvent('callEnded');
    await app.clock.advanceTimeAsync(1000);
    expect(app.getLoopNames()).toEqual([]);
  });

  it.each([
    ['callStarted', 'Rain'],
    ['headphonesDisconnected', null],
  ])('after %s, background playback is %s', async (event, expectedTitle) => {
    const app = await startRain();
    app.audio.emitSessionEvent(event);
    expect(app.audio.backgroundTitle).toBe(expectedTitle);
  });

  it('let the user resume without headphones', async () => {
    const app = await startRain();
    app.audio.emitSessionEvent('headphonesDisconnected');
    await app.playSound('rain');
    expect(app.getLoopNames()).toEqual(RAIN_LAYERS);
  });
});

describe('a drive', () => {
  it('fades the soundscape out once it is confirmed', async () => {
    const app = await startRain({ mode: 'auto' });
    startSensorFeed(app.device, { speedKmh: 40 });
    app.clock.advanceTime(9000);
    expect(app.getGain()).toBe(DEFAULT_GAIN);
    app.clock.advanceTime(4000);
    expect(app.getGain()).toBeLessThan(DEFAULT_GAIN / 2);
    app.clock.advanceTime(4000);
    expect(app.getLoopNames()).toEqual([]);
  });

  it('ends the sleep session at once, so that the pet can react', async () => {
    const app = await startRain({ mode: 'auto', sleepTimerMin: 30 });
    startSensorFeed(app.device, { speedKmh: 40 });
    app.clock.advanceTime(11_000);
    expect(selectIsSleepSession(app.getState())).toBe(false);
  });

  it('fades out a soundscape started at a red light on pulling away', async () => {
    const app = await startSoundRuntime({ mode: 'auto' });
    const feed = startSensorFeed(app.device, { speedKmh: 40 });
    app.clock.advanceTime(15_000);
    feed.setInput({ speedKmh: 0 });
    app.clock.advanceTime(10_000);
    await app.playSound('rain');
    app.clock.advanceTime(10_000);
    expect(app.getGain()).toBe(DEFAULT_GAIN);
    feed.setInput({ speedKmh: 30 });
    app.clock.advanceTime(7000);
    expect(app.getLoopNames()).toEqual([]);
  });
});

describe('a failing audio device', () => {
  const FAULTS = [
    { failsToLoad: true },
    { failsToPlay: true },
    { loadDelayMs: 20_000 },
  ];

  it.each(FAULTS)('ends the soundscape with %j', async fault => {
    const app = await startSoundRuntime();
    Object.assign(app.audio.faults, fault);
    app.dispatch(playSoundscape('rain'));
    await app.clock.advanceTimeAsync(30_000);
    expect(app.getState().sound).toEqual({ session: null, hasFailed: true });
    expect(app.getLoopNames()).toEqual([]);
    expect(app.audio.backgroundTitle).toBeNull();
  });

  it('shows one message, however many sounds fail', async () => {
    const app = await startSoundRuntime();
    app.audio.faults.failsToLoad = true;
    app.device.speech.speakText = () => Promise.reject(new Error('no_engine'));
    await app.playSound('rain');
    const firstNotice = app.getState().notices.latest;
    app.services.sound.alerts.playChime();
    app.services.sound.alerts.speakInputNeeded();
    await app.playSound('hush');
    expect(firstNotice.text).toMatch(/trouble playing sound/);
    expect(app.getState().notices.latest).toBe(firstNotice);
  });

  it('plays again once it has recovered', async () => {
    const app = await startSoundRuntime();
    app.audio.faults.failsToLoad = true;
    await app.playSound('rain');
    app.audio.faults.failsToLoad = false;
    await app.playSound('rain');
    expect(app.getLoopNames()).toEqual(RAIN_LAYERS);
    expect(app.getState().sound.hasFailed).toBe(false);
  });

  it('still plays if only background playback is refused', async () => {
    const app = await startSoundRuntime();
    app.audio.setBackgroundPlayback = () =>
      Promise.reject(new Error('refused'));
    await app.playSound('rain');
    expect(app.getLoopNames()).toEqual(RAIN_LAYERS);
  });
});
