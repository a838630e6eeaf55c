// Random sequences of user actions, device events and faults.

import fc from 'fast-check';

import babyVoice from '../../../buddies/baby/voicePack.json';
import { SLEEP_TIMER_OPTIONS_MIN, SOUND_IDS } from '../../../config/settings';
import { SOUNDSCAPES } from '../../../config/sound';
import { recordInteraction } from '../../pet/petSlice';
import { updateSettings } from '../../settings/settingsSlice';
import { selectPlayingSoundId, selectSoundscapeSession } from '../soundSlice';
import {
  chooseSleepTimer,
  playSoundscape,
  stopSoundscape,
} from '../soundThunks';
import { startSoundRuntime } from './soundRuntime';

/** Each step's possible values, and how it acts on the app. */
const STEPS = {
  play: [SOUND_IDS, (app, soundId) => app.dispatch(playSoundscape(soundId))],
  stop: [[null], app => app.dispatch(stopSoundscape())],
  touch: [[null], app => app.dispatch(recordInteraction())],
  chime: [[null], app => app.services.sound.alerts.playChime()],
  line: [
    Object.values(babyVoice).flat(),
    (app, line) => app.services.sound.voice.playLine(line, { interrupt: true }),
  ],
  timer: [
    [null, ...SLEEP_TIMER_OPTIONS_MIN],
    (app, minutes) => app.dispatch(chooseSleepTimer(minutes)),
  ],
  settings: [
    [
      { volume: 0 },
      { volume: 100 },
      { fadeWithDoze: true },
      { fadeWithDoze: false },
      { buddyId: 'baby' },
      { buddyId: 'neon' },
    ],
    (app, changes) => app.dispatch(updateSettings(changes)),
  ],
  sessionEvent: [
    ['callStarted', 'callEnded', 'headphonesDisconnected'],
    (app, event) => app.audio.emitSessionEvent(event),
  ],
  lifecycle: [
    ['active', 'background'],
    (app, state) => app.device.lifecycle.setState(state),
  ],
  faults: [
    [
      { loadDelayMs: 300 },
      { failsToLoad: true },
      { failsToPlay: true },
      { failsToLoad: false, failsToPlay: false },
    ],
    (app, faults) => Object.assign(app.audio.faults, faults),
  ],
  advance: [
    [50, 400, 30_000, 610_000, 910_000],
    (app, durationMs) => app.clock.advanceTime(durationMs),
  ],
};

const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, [values]]) =>
    fc.tuple(fc.constant(name), fc.constantFrom(...values))
  )
);

function checkRandomRuns({ afterStep = () => {}, afterRun = () => {} }) {
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 40,
    size: 'max',
  });
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const app = await startSoundRuntime();
    for (const [name, value] of steps) {
      const previousState = app.getState();
      const [, applyStep] = STEPS[name];
      applyStep(app, value);
      await new Promise(setImmediate);
      afterStep(app, name, previousState);
    }
    await afterRun(app);
  });
  return fc.assert(property, { seed: 21, numRuns: 40 });
}

function getStartedNames(app) {
  return [...app.audio.players]
    .filter(player => player.isStarted)
    .map(player => player.soundName);
}

it('starts a soundscape only on Play', () =>
  checkRandomRuns({
    afterStep(app, stepName, previousState) {
      if (stepName !== 'play' && !selectSoundscapeSession(previousState)) {
        expect(selectSoundscapeSession(app.getState())).toBeNull();
      }
    },
  }));

it('plays nothing during a call', () =>
  checkRandomRuns({
    afterStep(app) {
      if (app.audio.isInCall) expect(getStartedNames(app)).toEqual([]);
    },
  }));

it('plays at most one voice line', () =>
  checkRandomRuns({
    afterStep(app) {
      const lineNames = getStartedNames(app).filter(
        name => !/^(soundscape|chime)/.test(name)
      );
      expect(lineNames.length).toBeLessThanOrEqual(1);
    },
  }));

it('holds at most 18 players', () =>
  checkRandomRuns({
    afterStep: app => expect(app.audio.players.size).toBeLessThanOrEqual(18),
  }));

it('settles on playing exactly what the store shows', () =>
  checkRandomRuns({
    async afterRun(app) {
      await app.clock.advanceTimeAsync(1500);
      const soundId = selectPlayingSoundId(app.getState());
      expect(app.getLoopNames()).toEqual(SOUNDSCAPES[soundId]?.layers ?? []);
    },
  }));

it('leaves no player, listener or timer after disposal', () =>
  checkRandomRuns({
    async afterRun(app) {
      await app.dispose();
      await app.clock.advanceTimeAsync(300);
      expect(app.audio).toMatchObject({
        players: new Set(),
        listeners: new Set(),
        backgroundTitle: null,
      });
      expect(app.clock.countTimers()).toBe(0);
    },
  }));
