import { advanceTime, PLATFORMS, startPhone } from '../../../../test/phone';
import { SOUND_DURATION_MS } from '../../../../test/phone/outputModules';

jest.useFakeTimers();

async function loadPlayer(platform) {
  const { device, modules } = startPhone(platform);
  const player = await device.audio.loadSound('chime');
  return { audio: device.audio, modules, native: modules.RNSound, player };
}

describe.each(PLATFORMS)('audio on %s', platform => {
  it('plays a bundled file on the media channel, mixed with other apps', async () => {
    const { native, player } = await loadPlayer(platform);
    player.play({ volume: 0.7, loop: false });
    expect(native.getPlaying()).toMatchObject([
      {
        volume: 0.7,
        isLooping: false,
        category: { name: 'Playback', mixWithOthers: true },
      },
    ]);
  });

  it('reports the duration in milliseconds', async () => {
    const { player } = await loadPlayer(platform);
    expect(player.durationMs).toBe(SOUND_DURATION_MS);
  });

  it('names the file that it cannot load', async () => {
    const { audio } = await loadPlayer(platform);
    await expect(audio.loadSound('absent')).rejects.toThrow('absent.wav');
  });

  it('restarts a sound that is still playing', async () => {
    const { native, player } = await loadPlayer(platform);
    player.play({ volume: 1, loop: false });
    await advanceTime(300);
    player.play({ volume: 1, loop: false });
    expect(native.getPlaying()).toMatchObject([{ startMs: Date.now() }]);
  });

  it('frees every native player, even if released twice right after the start', async () => {
    const { native, player } = await loadPlayer(platform);
    player.play({ volume: 1, loop: true });
    player.release();
    player.release();
    await advanceTime(SOUND_DURATION_MS);
    expect(native.players.size).toBe(0);
  });

  it('reports each change of the call state once, and lost headphones', async () => {
    const { audio, native } = await loadPlayer(platform);
    const events = [];
    audio.subscribe(event => events.push(event));
    [
      'callEnded',
      'callStarted',
      'callStarted',
      'callEnded',
      'headphonesDisconnected',
    ].forEach(native.emitSessionEvent);
    expect(events).toEqual([
      'callStarted',
      'callEnded',
      'headphonesDisconnected',
    ]);
  });

  it('tells a new subscriber of a call in progress', async () => {
    const { audio, native } = await loadPlayer(platform);
    native.emitSessionEvent('callStarted');
    const listener = jest.fn();
    audio.subscribe(listener);
    expect(listener).toHaveBeenCalledWith('callStarted');
  });
});

describe('an interruption on iOS, such as Siri or an alarm', () => {
  async function startInterruption() {
    const context = await loadPlayer('ios');
    const events = [];
    context.audio.subscribe(event => events.push(event));
    context.native.emitSessionEvent('interruptionStarted');
    return { ...context, events };
  }

  it('counts as a call', async () => {
    const { native, events } = await startInterruption();
    native.emitSessionEvent('interruptionEnded');
    expect(events).toEqual(['callStarted', 'callEnded']);
  });

  it('ends on a return to the app, if iOS never reported its end', async () => {
    const { modules, events } = await startInterruption();
    modules.AppState.leaveApp();
    modules.AppState.returnToApp();
    expect(events).toEqual(['callStarted', 'callEnded']);
  });

  it('goes on through a return to the app while a real call lasts', async () => {
    const { modules, native, events } = await startInterruption();
    native.emitSessionEvent('callStarted');
    modules.AppState.leaveApp();
    modules.AppState.returnToApp();
    expect(events).toEqual(['callStarted']);
  });
});

describe('a loop on Android', () => {
  const MID_CROSSFADE_MS = SOUND_DURATION_MS - 750;
  const getTotalGain = native =>
    Math.hypot(...native.getPlaying().map(({ volume }) => volume));

  async function startLoop() {
    const context = await loadPlayer('android');
    context.player.play({ volume: 0.5, loop: true });
    return context;
  }

  async function sampleThreeLoops(measure) {
    const values = [];
    for (let timeMs = 0; timeMs < 3 * SOUND_DURATION_MS; timeMs += 100) {
      await advanceTime(100);
      values.push(measure());
    }
    return values.flat();
  }

  it('never lets a player reach the end of the file, where the gap is', async () => {
    const { native } = await startLoop();
    const positionsMs = await sampleThreeLoops(() =>
      native.getPlaying().map(({ startMs }) => Date.now() - startMs)
    );
    expect(Math.max(...positionsMs)).toBeLessThan(SOUND_DURATION_MS);
  });

  it('keeps a constant power through each crossfade', async () => {
    const { native } = await startLoop();
    const gains = await sampleThreeLoops(() => getTotalGain(native));
    expect(Math.min(...gains)).toBeCloseTo(0.5, 5);
    expect(Math.max(...gains)).toBeCloseTo(0.5, 5);
  });

  it('applies a volume change to both players of a crossfade', async () => {
    const { native, player } = await startLoop();
    await advanceTime(MID_CROSSFADE_MS);
    player.setVolume(0.2);
    expect(native.getPlaying()).toHaveLength(2);
    expect(getTotalGain(native)).toBeCloseTo(0.2, 5);
  });

  it('stays silent when stopped during a crossfade', async () => {
    const { native, player } = await startLoop();
    await advanceTime(MID_CROSSFADE_MS);
    player.stop();
    await advanceTime(2 * SOUND_DURATION_MS);
    expect(native.getPlaying()).toEqual([]);
  });

  it('uses the native loop if a second player cannot be loaded', async () => {
    const { native, player } = await loadPlayer('android');
    native.prepare = (_path, _key, _options, callback) =>
      callback({ what: 1, extra: -19 }, null);
    player.play({ volume: 0.5, loop: true });
    await advanceTime(2 * SOUND_DURATION_MS);
    expect(native.getPlaying()).toMatchObject([
      { volume: 0.5, isLooping: true },
    ]);
  });
});
